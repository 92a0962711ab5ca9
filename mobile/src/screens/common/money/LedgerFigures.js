import { useTranslation } from 'react-i18next';
import { partsUnpaid } from '#domain/ledger.js';
import { formatRupees, isPositive, subtract } from '#domain/money.js';
import { IconLine, LabelValue, Stack } from '../../../components';
import { formatDay, formatDays, formatSigned } from '../../../format';
import { useCan } from '../../../hooks';

/** When the advance and the balance fall due, for as long as something is owed. */
function Schedule({ award, terms }) {
  const { t } = useTranslation();
  const { advance, advanceDueOn, balanceDueOn, ageDays } = award.ledger;
  const { awaitsAdvance, hasBalance } = partsUnpaid(award);
  const amount = formatRupees(advance);
  const lines = [
    awaitsAdvance &&
      (advanceDueOn
        ? t('money.advanceDueOn', { amount, day: formatDay(advanceDueOn) })
        : t('money.advanceAtLoading', { amount })),
    hasBalance &&
      (balanceDueOn
        ? t('money.balanceDueOn', { day: formatDay(balanceDueOn) })
        : t('money.balanceAfterDelivery', { days: formatDays(terms.balanceDays) })),
    ageDays > 0 && t('money.unpaidFor', { days: formatDays(ageDays) }),
  ];
  return lines.filter(Boolean).map((line) => (
    <IconLine key={line} icon="calendar-clock-outline" tone="muted">
      {line}
    </IconLine>
  ));
}

export function LedgerFigures({ award, terms }) {
  const { t } = useTranslation();
  const { amount, cost, paid, ledger } = award;
  const costLabel = useCan('readPayments') ? t('money.purchaseCost') : t('money.cost');
  const isOverpaid = isPositive(ledger.toReturn);
  return (
    <Stack gap="xs">
      {cost !== amount && (
        <>
          <LabelValue label={t('money.agreed')} value={formatRupees(amount)} />
          <LabelValue label={t('money.adjustments')} value={formatSigned(subtract(cost, amount))} />
        </>
      )}
      <LabelValue label={costLabel} value={formatRupees(cost)} />
      <LabelValue label={t('money.paid')} value={formatRupees(paid)} />
      <LabelValue
        variant="section"
        label={isOverpaid ? t('money.toReturn') : t('money.owed')}
        value={formatRupees(isOverpaid ? ledger.toReturn : ledger.owed)}
      />
      {isPositive(ledger.owed) && <Schedule award={award} terms={terms} />}
    </Stack>
  );
}
