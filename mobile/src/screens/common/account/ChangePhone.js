import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema, newPhoneSchema } from '#domain/schemas/account.js';
import { formatPhone } from '#domain/formatPhone.js';
import { FormSheet, Row, Text, TextField, toast } from '../../../components';
import { useWrite } from '../../../hooks';
import { sendCode } from '../../../services/signIn';
import { updateUser } from '../../../state/session';
import { ResendButton } from '../ResendButton';
import { toastFailure } from '../toastFailure';

function CodeSheet({ sent: { phone, resendAt }, onResend, onClose }) {
  const { t } = useTranslation();
  const shown = { phone: formatPhone(phone) };
  const change = useWrite('POST', '/me/phone', {
    onSuccess(user) {
      updateUser(user);
      toast(t('account.phone.done', shown));
    },
  });
  return (
    <FormSheet
      title={t('account.phone.title')}
      schema={newPhoneSchema}
      defaults={{ phone, code: '' }}
      submitLabel={t('account.phone.submit')}
      onSubmit={change.send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text>{t('account.phone.codeHint', shown)}</Text>
          <TextField form={form} name="code" kind="otp" label={t('auth.code')} large autoFocus />
          <ResendButton
            resendAt={resendAt}
            onPress={() => onResend({ phone }).catch(toastFailure)}
          />
        </>
      )}
    </FormSheet>
  );
}

function ChangePhoneSheet({ onClose }) {
  const { t } = useTranslation();
  const [sent, setSent] = useState(null);
  async function send({ phone }) {
    setSent({ phone, resendAt: await sendCode(phone) });
    return false;
  }
  if (sent) return <CodeSheet sent={sent} onResend={send} onClose={onClose} />;
  return (
    <FormSheet
      title={t('account.phone.title')}
      schema={codeRequestSchema}
      defaults={{ phone: '' }}
      submitLabel={t('auth.sendCode')}
      onSubmit={send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t('account.phone.hint')}</Text>
          <TextField
            form={form}
            name="phone"
            kind="phone"
            label={t('account.phone.label')}
            autoFocus
          />
        </>
      )}
    </FormSheet>
  );
}

export function ChangePhoneRow() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row icon="cellphone-cog" title={t('account.phone.title')} onPress={() => setOpen(true)} />
      {isOpen && <ChangePhoneSheet onClose={() => setOpen(false)} />}
    </>
  );
}
