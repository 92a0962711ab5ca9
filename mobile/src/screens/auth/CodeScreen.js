import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '#domain/schemas/account.js';
import { formatPhone } from '#domain/formatPhone.js';
import {
  Card,
  FailureNotice,
  FormNotice,
  Notice,
  Screen,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components';
import { requestCode, signIn } from '../../services/signIn';
import { ResendButton } from '../common/ResendButton';
import { useServerFacts } from '../common/useServerFacts';

/** `lapsed` and `draft` come back from the new-account screen when the code ran out there. */
export function CodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, resendAt, lapsed, draft } = route.params;
  const { codeDelivery = 'sms' } = useServerFacts();
  const form = useSchemaForm(signInSchema, { phone, code: '' });
  const resend = useMutation({
    mutationFn: () => requestCode(phone),
    onSuccess(next) {
      form.reset();
      navigation.setParams({ resendAt: next, lapsed: undefined });
    },
  });

  async function verify({ code }) {
    try {
      await signIn({ phone, code });
    } catch (failure) {
      if (failure.code !== 'signup_required') throw failure;
      navigation.navigate('NewAccount', { phone, code, draft, ...failure.params });
    }
  }

  const wholeCode = signInSchema.safeParse(useWatch({ control: form.control })).data?.code;
  const submit = useEffectEvent(form.submit(verify));
  useEffect(() => {
    if (wholeCode) submit();
  }, [wholeCode]);

  const problem = resend.error ?? (lapsed && { code: lapsed });
  return (
    <Screen title={t('auth.enterCode')} subtitle={formatPhone(phone)}>
      <Notice icon="message-text-outline" text={t(`auth.delivered.${codeDelivery}`)} />
      <Card gap="md">
        <TextField
          form={form}
          name="code"
          kind="otp"
          large
          autoFocus
          label={t('auth.code')}
          onSubmitEditing={form.submit(verify)}
        />
        <FormNotice form={form} />
        <FailureNotice failure={problem} />
        <SubmitButton form={form} label={t('auth.signIn')} onSubmit={verify} />
        <ResendButton resendAt={resendAt} busy={resend.isPending} onPress={resend.mutate} />
      </Card>
    </Screen>
  );
}
