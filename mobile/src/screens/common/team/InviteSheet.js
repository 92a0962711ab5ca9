import { useTranslation } from 'react-i18next';
import { isShipper, isTransporter } from '#domain/access.js';
import { colleagueInviteSchema, inviteSchema } from '#domain/schemas/account.js';
import { ChoiceField, FormSheet, Text, TextField } from '../../../components';
import { useUser, useWrite } from '../../../hooks';
import { InviteCodeSheet, inviteWords } from './InviteCodeSheet';

/** Asks for a phone number, then shows the code to send to it. */
export function InviteSheet({ role, onInvited, onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const words = inviteWords(user, role);
  const invite = useWrite('POST', '/invites', { onSuccess: onInvited });
  if (invite.data) return <InviteCodeSheet invite={invite.data} onClose={onClose} />;
  return (
    <FormSheet
      title={t(`${words}.title`)}
      schema={isTransporter(user) ? colleagueInviteSchema : inviteSchema}
      defaults={{ phone: '', name: '', role }}
      submitLabel={t('team.invite.makeCode')}
      onSubmit={(values) => invite.send(values).then(() => false)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t(`${words}.hint`)}</Text>
          <TextField
            form={form}
            name="phone"
            kind="phone"
            label={t('team.invite.phone')}
            autoFocus
          />
          {isTransporter(user) && (
            <ChoiceField
              form={form}
              name="canSeePrices"
              label={t(`${words}.prices`)}
              options={[
                { value: true, label: t(`${words}.withPrices`) },
                { value: false, label: t(`${words}.withoutPrices`) },
              ]}
            />
          )}
          {isShipper(user) && role === 'transporter' && (
            <TextField form={form} name="name" kind="name" label={t('transporters.inviteName')} />
          )}
        </>
      )}
    </FormSheet>
  );
}
