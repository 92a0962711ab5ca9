import { useTranslation } from 'react-i18next';
import { Card, Field, Segmented, SwitchRow } from '../../../components';
import { optionsOf } from '../../../format';
import { useCan, useUser, useWrite } from '../../../hooks';
import { updateUser } from '../../../state/session';
import { useSettings } from '../../../state/settings';
import { LanguageSwitch } from '../LanguageSwitch';
import { toastFailure } from '../toastFailure';
import { useServerFacts } from '../useServerFacts';

const THEME_MODES = ['system', 'light', 'dark'];

/** Only for those whom this server would message. */
function MessagesSwitch() {
  const { t } = useTranslation();
  const { wantsMessages = true } = useUser();
  const canQuote = useCan('quote');
  const { hasNoticeGateway } = useServerFacts();
  const save = useWrite('PATCH', '/me', { onSuccess: updateUser });
  if (!hasNoticeGateway || !canQuote) return null;
  return (
    <SwitchRow
      title={t('account.messages')}
      hint={t('account.messagesHint')}
      value={wantsMessages}
      onChange={(value) => save.send({ wantsMessages: value }).catch(toastFailure)}
    />
  );
}

export function PreferencesCard() {
  const { t } = useTranslation();
  const { themeMode, setThemeMode } = useSettings();
  const save = useWrite('PATCH', '/me', { onSuccess: updateUser });
  const themes = optionsOf(t, 'account.themes', THEME_MODES);
  return (
    <Card title={t('account.settings')} gap="md">
      <Field label={t('account.language')} hint={save.error && t('account.languageOnlyHere')}>
        <LanguageSwitch onChange={(language) => save.send({ language })} />
      </Field>
      <Field label={t('account.theme')}>
        <Segmented
          label={t('account.theme')}
          options={themes}
          value={themeMode}
          onChange={setThemeMode}
        />
      </Field>
      <MessagesSwitch />
    </Card>
  );
}
