import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isLot } from '#domain/lots.js';
import { hasAuctionStarted, isAuction } from '#domain/requests.js';
import { HOUR, msBetween } from '#domain/time.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import {
  Divider,
  Icon,
  Inline,
  Stack,
  TableRow,
  Text,
  TimeLeft,
  Touchable,
  useIsTableRow,
} from '../../../components';
import {
  dotted,
  formatDay,
  formatDuration,
  formatRequestName,
  formatNearDay,
  formatRoute,
  formatTruckType,
  formatWeight,
} from '../../../format';
import { serverNow } from '../../../state/serverClock';
import { space, TOUCH_TARGET, useIsLargeText } from '../../../theme';
import { actionText } from './jobText';

function timingOf(job, now, t) {
  const { type, group, dueAt = job.closesAt } = job;
  if (type === 'trip') {
    if (job.tripStatus === 'delayed') return [t('trip.status.delayed'), 'amber'];
    const words = t('jobs.deliverBy', { day: formatDay(job.expectedDelivery) });
    return [words, job.expectedDelivery < now ? 'red' : 'muted'];
  }
  if (group === 'overdue') {
    return [t('jobs.late', { duration: formatDuration(msBetween(dueAt, now)) }), 'red'];
  }
  if (type === 'dispatch') return [formatNearDay(job.loadDate), 'muted'];
  if (type === 'auction' && group !== 'live') {
    const startsIn = <TimeLeft until={job.auctionStartsAt} sentence="auction.console.startsIn" />;
    return [startsIn, 'muted'];
  }
  return [<TimeLeft key="left" until={dueAt} />, msBetween(now, dueAt) < HOUR ? 'amber' : 'muted'];
}

/** One line of a row. In large text its two halves stand one above the other. */
function Line({ words, end }) {
  return useIsLargeText() ? (
    <Stack gap="none">
      {words}
      {end}
    </Stack>
  ) : (
    <Inline>
      <Stack grow>{words}</Stack>
      {end}
    </Inline>
  );
}

/**
 * A task, or an auction or a trip under way. `opensGroup` puts its group's title above it. The job's
 * fields are its props, so that a list draws it again only when one of them changes.
 */
export function JobRow({ opensGroup, ...job }) {
  const now = serverNow();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useIsLargeText() ? 2 : 1;
  const [timing, timingTone] = timingOf(job, now, t);
  const isBidding = isAuction(job) && ['quote', 'auction'].includes(job.type);
  const tone = isBidding && hasAuctionStarted(job, now) ? 'red' : 'primary';
  const times = job.type === 'quote' && isLot(job) ? `${job.truckCount} × ` : '';
  const truck = job.truckNumber
    ? formatTruckNumber(job.truckNumber)
    : formatTruckType(job.truckType);
  const open = () => navigation.navigate('Request', { id: job.requestId });
  const load = dotted(formatRoute(job), times + formatWeight(job.weightKg));
  const heading = opensGroup && (
    <Text role="heading" aria-level={2} bold tone="muted">
      {t(`jobs.groups.${job.group}`)}
    </Text>
  );
  if (useIsTableRow()) {
    const cells = [
      { share: 11, text: load, bold: true },
      { share: 10, text: formatRequestName(job), tone: 'muted' },
      { share: 6, text: truck, tone: 'muted', isMinor: true },
      { share: 7, text: timing, tone: timingTone, align: 'right' },
      { share: 8, text: actionText(job, t), bold: true, tone, align: 'right' },
    ];
    return (
      <Stack gap="none">
        {heading}
        <TableRow cells={cells} onPress={open} />
      </Stack>
    );
  }

  const route = (
    <Text bold lines={lines}>
      {load}
    </Text>
  );
  const name = (
    <Text variant="meta" tone="muted" lines={lines}>
      {dotted(formatRequestName(job), truck)}
    </Text>
  );
  const when = (
    <Text variant="meta" tone={timingTone}>
      {timing}
    </Text>
  );
  const action = (
    <Inline gap="xs">
      {isBidding && <Icon name="gavel" size={16} tone={tone} />}
      <Text bold tone={tone} style={styles.shrinks}>
        {actionText(job, t)}
      </Text>
    </Inline>
  );
  return (
    <Stack gap="none">
      {heading}
      <Touchable style={styles.twoLines} onPress={open}>
        <Line words={route} end={when} />
        <Line words={name} end={action} />
      </Touchable>
      <Divider />
    </Stack>
  );
}

export const opensGroup = (rows, index) => rows[index - 1]?.group !== rows[index].group;

const styles = StyleSheet.create({
  twoLines: { minHeight: TOUCH_TARGET, paddingTop: space.xs, paddingBottom: space.sm },
  shrinks: { flexShrink: 1 },
});
