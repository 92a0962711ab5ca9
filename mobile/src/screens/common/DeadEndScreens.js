import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Denied, EmptyState, Screen } from '../../components';
import { useUser } from '../../hooks';

function DeadEnd({ as: Explanation, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = { label: t('app.goHome'), onPress: navigation.popToTop };
  return (
    <Screen title={t('app.appName')}>
      <Explanation action={goHome} {...props} />
    </Screen>
  );
}

export const ForbiddenScreen = () => <DeadEnd as={Denied} code="forbidden" />;
export const UnknownLinkScreen = () => <DeadEnd as={Denied} code="not_found" />;

/** For someone at a shipper who opens an invitation, most often their own a second time. */
export function AlreadyJoinedScreen() {
  const { t } = useTranslation();
  const { companyName } = useUser();
  return (
    <DeadEnd
      as={EmptyState}
      icon="account-check-outline"
      title={t('account.join.alreadyTitle', { companyName })}
      hint={t('account.join.alreadyHint')}
    />
  );
}
