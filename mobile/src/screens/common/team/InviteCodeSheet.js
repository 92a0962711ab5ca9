import { useTranslation } from 'react-i18next';
import { isTransporter } from '#domain/access.js';
import { formatPhone } from '#domain/formatPhone.js';
import { Button, Card, Sheet, Text, toast } from '../../../components';
import { formatDay } from '../../../format';
import { useUser } from '../../../hooks';
import { shareOnWhatsApp } from '../contact';
import { DeleteButton } from '../DeleteButton';

/** The sentences' key. A transporter's `transporter` invitation is for a colleague. */
export const inviteWords = (user, role) =>
  `team.invite.${isTransporter(user) ? 'colleague' : role}`;

/** An unused invitation: its code, to share or to revoke. */
export function InviteCodeSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const phone = formatPhone(invite.phone);

  function share() {
    const opening = t(`${inviteWords(user, invite.role)}.message`, { company: user.companyName });
    const howToJoin = t('team.invite.howToJoin', { link: invite.link, code: invite.code });
    shareOnWhatsApp(`${opening}\n${howToJoin}`, invite.phone);
  }
  function onRevoked() {
    onClose();
    toast(t('team.invite.revoked'));
  }
  const footer = (
    <>
      <Button icon="whatsapp" label={t('team.invite.share')} onPress={share} />
      <DeleteButton
        path={`/invites/${invite.id}`}
        label={t('team.invite.revoke')}
        question={t('team.invite.revokeQuestion', { phone })}
        hint={t('team.invite.revokeHint')}
        confirmLabel={t('team.invite.revokeConfirm')}
        onDeleted={onRevoked}
      />
    </>
  );
  return (
    <Sheet title={t('team.invite.codeFor', { phone })} footer={footer} onClose={onClose}>
      <Card tone="primary">
        <Text variant="hero" align="center" selectable>
          {invite.code}
        </Text>
      </Card>
      <Text tone="muted">{t('team.invite.codeHint', { day: formatDay(invite.expiresAt) })}</Text>
    </Sheet>
  );
}
