import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../../domain/typed/phone.js';
import { Button, Card, confirm, Sheet, Text, toast } from '../../../components';
import { formatDay } from '../../../format';
import { useUser, useWrite } from '../../../hooks';
import { shareOnWhatsApp } from '../contact';
import { toastFailure } from '../toastFailure';
import { inviteWords } from './inviteWords';

/** An unused invitation: its code, to share or to revoke. */
export function InviteCodeSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const phone = formatPhone(invite.phone);
  const revoke = useWrite('DELETE', `/invites/${invite.id}`, {
    onSuccess() {
      onClose();
      toast(t('team.invite.revoked'));
    },
    onError: toastFailure,
  });

  function share() {
    const opening = t(`${inviteWords(user, invite.role)}.message`, { company: user.companyName });
    const howToJoin = t('team.invite.howToJoin', { link: invite.link, code: invite.code });
    shareOnWhatsApp(`${opening}\n${howToJoin}`, invite.phone);
  }
  async function askToRevoke() {
    const isSure = await confirm({
      title: t('team.invite.revokeQuestion', { phone }),
      message: t('team.invite.revokeHint'),
      confirmLabel: t('team.invite.revokeConfirm'),
      destructive: true,
    });
    if (isSure) revoke.send();
  }
  const footer = (
    <>
      <Button icon="whatsapp" label={t('team.invite.share')} onPress={share} />
      <Button
        variant="text"
        tone="red"
        label={t('team.invite.revoke')}
        busy={revoke.isPending}
        onPress={askToRevoke}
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
