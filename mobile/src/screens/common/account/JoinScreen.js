import { useTranslation } from 'react-i18next';
import { acceptInviteSchema } from '../../../../../domain/schemas/account.js';
import {
  FormNotice,
  Screen,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '../../../components';
import { useWrite } from '../../../hooks';

export function JoinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(acceptInviteSchema, { code: route.params?.code ?? '' });
  const accept = useWrite('POST', '/invites/accept');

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
