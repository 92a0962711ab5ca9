import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Screen } from '../../../components';
import { Bell } from '../Bell';
import { ChangePhoneRow } from './ChangePhone';
import { CloseAccountRow } from './CloseAccount';
import { IdentityCard } from './IdentityCard';
import { MenuContext } from './MenuContext';
import { PreferencesCard } from './PreferencesCard';
import { SignOutButton, SignOutOthersRow } from './SignOut';

/** The transporter's Profile and the shipper's More. */
export function AccountScreen({ route, navigation }) {
  const { t } = useTranslation();
  const menu = useContext(MenuContext);
  return (
    <Screen
      hero
      title={t(route.name === 'More' ? 'account.more' : 'account.profile')}
      right={<Bell />}
    >
      <IdentityCard />
      {menu.length > 0 && (
        <Card title={t('account.yourWork')} gap="xs">
          {menu.map(({ name, icon, title }) => (
            <Row
              key={name}
              icon={icon}
              title={t(title)}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Card>
      )}
      <PreferencesCard />
      <Card title={t('account.privacy')} gap="xs">
        <Row
          icon="shield-account-outline"
          title={t('account.linked.title')}
          onPress={() => navigation.navigate('LinkedData')}
        />
        <ChangePhoneRow />
        <SignOutOthersRow />
        <CloseAccountRow />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
