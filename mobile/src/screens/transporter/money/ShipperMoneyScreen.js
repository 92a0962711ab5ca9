import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive } from '#domain/money.js';
import { Button, dataOf, Inline, Screen } from '../../../components';
import { useServerList } from '../../../hooks';
import { StatementButton } from '../../common/money/StatementButton';
import { Account } from './Account';
import { JobBalanceCard } from './BalanceCards';
import { ageText } from './balanceText';
import { RemindSheet } from './RemindSheet';

export function ShipperMoneyScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { shipperId } = route.params;
  const [isReminding, setReminding] = useState(false);
  const money = useServerList('/money', { shipperId });
  const balance = dataOf(money) && money.summary;
  const owed = { items: balance?.jobs, renderItem: (job) => <JobBalanceCard job={job} /> };
  const isOverdue = balance && isPositive(balance.overdue);
  const footer = balance && (
    <Inline align="stretch">
      <Button
        grow
        variant={isOverdue ? 'tonal' : 'filled'}
        icon="receipt-text-outline"
        label={t('bills.make')}
        onPress={() => navigation.navigate('NewBill', { shipperId })}
      />
      {isOverdue && (
        <Button grow icon="whatsapp" label={t('owed.remind')} onPress={() => setReminding(true)} />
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
      <Account
        money={money}
        shipperId={shipperId}
        owed={owed}
        actions={<StatementButton partyId={shipperId} />}
      />
      {isReminding && isOverdue && (
        <RemindSheet balance={balance} onClose={() => setReminding(false)} />
      )}
    </Screen>
  );
}
