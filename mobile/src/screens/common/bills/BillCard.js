import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { RecordCard } from '../../../components';
import { dotted, formatDay } from '../../../format';

export function billStatus({ cancelledAt, owed }, t) {
  if (cancelledAt) return { tone: 'neutral', icon: 'close', label: t('bills.cancelled') };
  return isPositive(owed)
    ? {
        tone: 'info',
        icon: 'clock-outline',
        label: t('owed.amount', { amount: formatRupees(owed) }),
      }
    : { tone: 'good', icon: 'check', label: t('money.status.settled') };
}

export function BillCard({ bill, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordCard
      number={bill.number}
      status={{ soft: true, ...billStatus(bill, t) }}
      title={title}
      figure={formatRupees(bill.total)}
      note={dotted(t('money.loads', { count: bill.lineCount }), formatDay(bill.issuedOn))}
      onPress={() => navigation.navigate('Bill', { id: bill.id })}
    />
  );
}
