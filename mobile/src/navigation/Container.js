import { NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme';

export function Container(props) {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={useTheme().navigation}
      documentTitle={{ formatter: () => t('app.appName') }}
      {...props}
    />
  );
}
