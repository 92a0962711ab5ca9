import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptInviteSchema } from '#domain/schemas/account.js';
import {
  FormNotice,
  Notice,
  Screen,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '../../../components';
import { useServerData, useWrite } from '../../../hooks';

export function JoinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const code = route.params?.code ?? '';
  const form = useSchemaForm(acceptInviteSchema, { code });
  const accept = useWrite('POST', '/invites/accept', { refetch: false });
  const linked = useServerData('/invites/preview', { code }, { enabled: Boolean(code) }).data;

  // People keep opening the app by their first WhatsApp link.
  const isOldLink = Boolean(linked?.usedAt);
  useEffect(() => {
    if (isOldLink && navigation.isFocused()) navigation.goBack();
  }, [isOldLink, navigation]);

  async function join(values) {
    await accept.send(values);
    toast(t('account.join.done'));
    navigation.goBack();
  }
  return (
    <Screen
      title={t('account.join.title')}
      footer={<SubmitButton form={form} label={t('account.join.submit')} onSubmit={join} />}
    >
      {linked?.companyName && (
        <Notice icon="email-outline" text={t('account.join.invitedBy', linked)} />
      )}
      <Text>{t('account.join.hint')}</Text>
      <TextField
        form={form}
        name="code"
        kind="code"
        label={t('auth.inviteCode')}
        hint={t('auth.inviteCodeHint')}
        onSubmitEditing={form.submit(join)}
      />
      <FormNotice form={form} />
    </Screen>
  );
}
