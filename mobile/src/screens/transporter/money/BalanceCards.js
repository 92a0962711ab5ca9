import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive, subtract } from '#domain/money.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { RecordCard } from '../../../components';
import { dotted, formatDay, formatRoute, formatSigned } from '../../../format';
import { dueStatus } from '../../common/money/dueStatus';
import { outcomeStatus } from '../outcomeStatus';
import { ageText } from './balanceText';

const figureOf = ({ owed, toReturn }, t) =>
  isPositive(owed)
    ? t('owed.amountToGet', { amount: formatRupees(owed) })
    : t('owed.amountToReturn', { amount: formatRupees(toReturn) });

export function ShipperCard({ shipper }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { owed, toReturn } = shipper;
  const alsoToReturn = isPositive(owed) && isPositive(toReturn);
  return (
    <RecordCard
      number={t('earnings.jobs', { count: shipper.jobCount })}
      status={{ soft: true, ...dueStatus(shipper, t) }}
      title={shipper.name}
      rows={[
        { icon: 'calendar-clock-outline', text: ageText(shipper, t) },
        alsoToReturn && {
          icon: 'cash-refund',
          text: t('owed.amountToReturn', { amount: formatRupees(toReturn) }),
        },
      ]}
      figure={figureOf(shipper, t)}
      onPress={() => navigation.navigate('ShipperMoney', { shipperId: shipper.id })}
    />
  );
}

function progressText({ deliveredAt, endKind, ledger }, t) {
  if (endKind) return dotted(outcomeStatus(endKind, t).label, ageText(ledger, t));
  if (!deliveredAt) return t('owed.notDelivered');
  return ageText(ledger, t) || t('owed.delivered', { day: formatDay(deliveredAt) });
}

export function JobBalanceCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amount, cost, paid, ledger } = job;
  const change = subtract(cost, amount);
  const dueOn = isPositive(ledger.owed) && ledger.balanceDueOn;
  return (
    <RecordCard
      number={`#${job.number}`}
      status={{ soft: true, ...dueStatus(ledger, t) }}
      title={formatRoute(job)}
      rows={[
        {
          icon: 'truck-outline',
          text: dotted(job.truckNumber && formatTruckNumber(job.truckNumber), progressText(job, t)),
        },
        {
          icon: 'cash',
          text: t('owed.paidOf', { paid: formatRupees(paid), cost: formatRupees(cost) }),
        },
        cost !== amount && {
          icon: 'plus-minus-variant',
          text: t('owed.adjustedBy', {
            amount: formatRupees(amount),
            change: formatSigned(change),
          }),
        },
        job.billNumber && {
          icon: 'receipt-text-outline',
          text: t('bills.named', { number: job.billNumber }),
        },
        dueOn && {
          icon: 'calendar-clock-outline',
          text: t('money.balanceDueOn', { day: formatDay(dueOn) }),
        },
      ]}
      figure={figureOf(ledger, t)}
      onPress={() => navigation.navigate('Request', { id: job.requestId })}
    />
  );
}
