import { useTranslation } from 'react-i18next';
import { isPositive } from '#domain/money.js';
import { Button, dataOf, Inline, Screen } from '../../../components';
import { useServerList, useUser } from '../../../hooks';
import { shareOnWhatsApp } from '../../common/contact';
import { StatementButton } from '../../common/money/StatementButton';
import { Account } from './Account';
import { JobBalanceCard } from './BalanceCards';
import { ageText, reminderText } from './balanceText';

export function ShipperMoneyScreen({ route }) {
  const { t } = useTranslation();
  const { shipperId } = route.params;
  const { companyName } = useUser();
  const money = useServerList('/money', { shipperId });
  const balance = dataOf(money) && money.summary;
  const owed = { items: balance?.jobs, renderItem: (job) => <JobBalanceCard job={job} /> };
  const remind = () =>
    shareOnWhatsApp(reminderText(balance, companyName, t), balance.contact.phone);
  const footer = balance && (
    <Inline align="stretch">
      <StatementButton grow partyId={shipperId} />
      {isPositive(balance.owed) && (
        <Button grow icon="whatsapp" label={t('owed.remind')} onPress={remind} />
      )}
    </Inline>
  );
  return (
    <Screen
      scroll={false}
      title={balance?.shipper.name ?? t('money.title')}
      subtitle={balance && ageText(balance, t)}
      footer={footer}
    >
      <Account money={money} shipperId={shipperId} owed={owed} />
    </Screen>
  );
}
