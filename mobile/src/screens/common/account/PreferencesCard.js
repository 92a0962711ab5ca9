import { useTranslation } from 'react-i18next';
import { Card, Field, Segmented } from '../../../components';
import { optionsOf } from '../../../format';
import { useWrite } from '../../../hooks';
import { updateUser } from '../../../state/session';
import { useSettings } from '../../../state/settings';
import { LanguageSwitch } from '../LanguageSwitch';
import { MessagesSwitch } from './MessagesSwitch';

const THEME_MODES = ['system', 'light', 'dark'];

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
