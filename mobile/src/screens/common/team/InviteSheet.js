import { useTranslation } from 'react-i18next';
import { inviteSchema } from '#domain/schemas/account.js';
import { FormSheet, Text, TextField } from '../../../components';
import { useUser, useWrite } from '../../../hooks';
import { InviteCodeSheet } from './InviteCodeSheet';
import { inviteWords } from './inviteWords';

/** Asks for a phone number, then shows the code to send to it. */
export function InviteSheet({ role, onClose }) {
  const { t } = useTranslation();
  const words = inviteWords(useUser(), role);
  const invite = useWrite('POST', '/invites');
  if (invite.data) return <InviteCodeSheet invite={invite.data} onClose={onClose} />;
  return (
    <FormSheet
      title={t(`${words}.title`)}
      schema={inviteSchema}
      defaults={{ phone: '', role }}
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
        </>
      )}
    </FormSheet>
  );
}
