import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitedAccountSchema, shipperAccountSchema } from '#domain/schemas/account.js';
import {
  Card,
  FormNotice,
  Notice,
  OptionRow,
  Screen,
  Stack,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components';
import { openingLink } from '../../platform/openingLink';
import { signIn } from '../../services/signIn';
import { useLinkedInvite } from './useLinkedInvite';

const KINDS = { invited: 'truck-outline', shipper: 'factory' };
const CODE_FAILURES = ['wrong_code', 'code_expired', 'too_many_tries'];

export function NewAccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, code, draft, invitedAs, needsInvitation } = route.params;
  const linkedInvite = useLinkedInvite();
  const [kind, setKind] = useState(
    draft?.kind ?? ((linkedInvite || invitedAs || needsInvitation) && 'invited'),
  );
  const isInvited = kind === 'invited';
  const form = useSchemaForm(isInvited ? invitedAccountSchema : shipperAccountSchema, {
    name: '',
    companyName: '',
    inviteCode: linkedInvite ?? '',
    ...draft?.answers,
  });

  function choose(next) {
    setKind(next);
    form.reset(undefined, { keepValues: true });
  }
  async function create(answers) {
    try {
      // The invitation in the link is dealt with here, and must not be offered again.
      await signIn({ phone, code, ...answers }, linkedInvite && openingLink.forget);
    } catch (failure) {
      if (!CODE_FAILURES.includes(failure.code)) throw failure;
      navigation.popTo('Code', { lapsed: failure.code, draft: { kind, answers } }, { merge: true });
    }
  }
  const footer = kind && (
    <>
      <FormNotice form={form} />
      <SubmitButton form={form} label={t('auth.createAccount')} onSubmit={create} />
    </>
  );
  return (
    <Screen
      title={t('auth.newAccount')}
      subtitle={t(needsInvitation ? 'auth.byInvitationOnly' : 'auth.whoAreYou')}
      footer={footer}
    >
      {!needsInvitation && (
        <Card dense gap="xs" role="radiogroup" aria-label={t('auth.whoAreYou')}>
          {Object.entries(KINDS).map(([value, icon]) => (
            <OptionRow
              key={value}
              icon={icon}
              title={t(`auth.kinds.${value}`)}
              hint={t(`auth.kinds.${value}Hint`)}
              chosen={kind === value}
              onPress={() => choose(value)}
            />
          ))}
        </Card>
      )}
      {kind && (
        <Stack>
          {invitedAs && !isInvited && <Notice tone="amber" text={t('auth.invitedElsewhere')} />}
          {isInvited && (
            <TextField
              form={form}
              name="inviteCode"
              kind="code"
              label={t('auth.inviteCode')}
              hint={!linkedInvite && t('auth.inviteCodeHint')}
            />
          )}
          <TextField
            form={form}
            name="name"
            kind="name"
            autoComplete="name"
            label={t('auth.yourName')}
          />
          {!(isInvited && invitedAs === 'member') && (
            <TextField
              form={form}
              name="companyName"
              kind="name"
              label={isInvited ? t('auth.transportName') : t('auth.companyName')}
              hint={isInvited && t('auth.transportNameHint')}
            />
          )}
        </Stack>
      )}
    </Screen>
  );
}
