import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import {
  Button,
  Captioned,
  Card,
  Divider,
  Inline,
  Row,
  RowButton,
  StatusPill,
  TableRow,
  Text,
  useIsTableRow,
} from '../../../components';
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
  const paidText =
    isPartPaid && t('owed.paidOf', { paid: formatRupees(paid), cost: formatRupees(cost) });
  const requestName = dotted(`#${number}`, formatRoute(job));
  const figure = keyFigure(job, t);
  const status = <StatusPill soft {...dueStatus(ledger, t)} />;
  const open = () => navigation.navigate('Request', { id: requestId });
  const pay = { label: t('payments.record'), 'aria-label': t('payments.recordFor', { number }) };
  if (useIsTableRow()) {
    const cells = [
      { share: 16, text: transporterName, bold: true },
      { share: 18, text: requestName, tone: 'muted' },
      { share: 28, text: dotted(ageText(job, t), paidText), tone: 'muted', isMinor: true },
      { share: 19, node: status, isMinor: true },
      { share: 12, text: figure, bold: true, align: 'right' },
    ];
    const button = <RowButton {...pay} onPress={canPay && onPay} />;
    return <TableRow cells={cells} right={button} onPress={open} />;
  }
  return (
    <Card dense gap="sm">
      <Row title={transporterName} hint={requestName} onPress={open} />
      <Inline wrap justify="space-between">
        <Text>{ageText(job, t)}</Text>
        {status}
      </Inline>
      <Divider />
      <Inline>
        <Captioned variant="heading" title={figure} meta={paidText} style={{ flex: 1 }} />
        {canPay && <Button variant="tonal" {...pay} onPress={onPay} />}
      </Inline>
    </Card>
  );
}
