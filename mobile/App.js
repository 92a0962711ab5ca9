import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import './src/locales';

export function App() {
  const { t } = useTranslation();
  return <Text>{t('shell.appName')}</Text>;
}
