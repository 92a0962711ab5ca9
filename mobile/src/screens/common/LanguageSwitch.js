import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components';
import { LANGUAGE_OPTIONS } from '../../locales';
import { useSettings } from '../../state/settings';

export function LanguageSwitch({ onChange }) {
  const { t } = useTranslation();
  const { language, setLanguage } = useSettings();
  function change(next) {
    setLanguage(next);
    onChange?.(next);
  }
  return (
    <Segmented
      label={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={change}
    />
  );
}
