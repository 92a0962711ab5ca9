import { useTranslation } from 'react-i18next';
import { Button, Inline, Screen } from '../../../components';
import { useServerList } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { StatementButton } from '../../common/money/StatementButton';
import { Account } from './Account';
import { ShipperCard } from './BalanceCards';

export function MoneyScreen({ navigation }) {
  const { t } = useTranslation();
  const money = useServerList('/money');
  const owed = {
    items: money.summary?.shippers,
    renderItem: (shipper) => <ShipperCard shipper={shipper} />,
  };
  const actions = (
    <Inline align="stretch">
      <Button
        grow
        variant="tonal"
        icon="chart-bar"
        label={t('earnings.title')}
        onPress={() => navigation.navigate('Earnings')}
      />
      <StatementButton grow />
    </Inline>
  );
  const bill = (
    <Button
      icon="receipt-text-outline"
      label={t('bills.make')}
      onPress={() => navigation.navigate('NewBill')}
    />
  );
  return (
    <Screen scroll={false} title={t('money.title')} right={<Bell />} footer={bill}>
      <Account money={money} owed={owed} actions={actions} />
    </Screen>
  );
}
