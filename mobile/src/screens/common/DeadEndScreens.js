import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Denied, Screen } from '../../components';

function DeadEnd({ code }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('shell.appName')}>
      <Denied code={code} action={{ label: t('shell.goHome'), onPress: navigation.popToTop }} />
    </Screen>
  );
}

export const ForbiddenScreen = () => <DeadEnd code="forbidden" />;
export const UnknownLinkScreen = () => <DeadEnd code="not_found" />;
