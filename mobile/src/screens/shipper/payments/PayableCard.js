import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { Button, Card, Divider, Inline, Row, Stack, StatusPill, Text } from '../../../components';
import { dotted, formatDay, formatDays, formatRoute } from '../../../format';
import { useCan } from '../../../hooks';
import { dueStatus } from '../../common/money/dueStatus';

function ageText({ ledger: { ageDays }, deliveredAt, endKind }, t) {
  if (ageDays > 0) return t('money.unpaidFor', { days: formatDays(ageDays) });
  if (deliveredAt) return t('owed.delivered', { day: formatDay(deliveredAt) });
  return t(endKind ? 'money.kinds.award_ended' : 'owed.notDelivered');
}

function keyFigure({ ledger: { owed, toReturn }, cost }, t) {
  if (isPositive(owed)) return t('owed.amount', { amount: formatRupees(owed) });
  if (isPositive(toReturn)) return t('payments.toReturn', { amount: formatRupees(toReturn) });
  return formatRupees(cost);
}

/** The request that it opens holds the entries, to correct or undo. */
export function PayableCard({ job, onPay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestId, number, transporterName, cost, paid, ledger } = job;
  const canPay = useCan('managePayments') && isPositive(ledger.owed);
  const isPartPaid = isPositive(paid) && isPositive(ledger.owed);
  return (
    <Card dense gap="sm">
      <Row
        title={transporterName}
        hint={dotted(`#${number}`, formatRoute(job))}
        onPress={() => navigation.navigate('Request', { id: requestId })}
      />
      <Inline wrap justify="space-between">
        <Text>{ageText(job, t)}</Text>
        <StatusPill soft {...dueStatus(ledger, t)} />
      </Inline>
      <Divider />
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading">{keyFigure(job, t)}</Text>
          {isPartPaid && (
            <Text variant="meta" tone="muted">
              {t('owed.paidOf', { paid: formatRupees(paid), cost: formatRupees(cost) })}
            </Text>
          )}
        </Stack>
        {canPay && (
          <Button
            variant="tonal"
            label={t('payments.record')}
            aria-label={t('payments.recordFor', { number })}
            onPress={onPay}
          />
        )}
      </Inline>
    </Card>
  );
}
