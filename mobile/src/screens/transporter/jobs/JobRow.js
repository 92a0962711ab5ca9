import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLot } from '#domain/lots.js';
import { hasAuctionStarted, isAuction } from '#domain/requests.js';
import { HOUR, msBetween } from '#domain/time.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Divider, Icon, Inline, Stack, Text, TimeLeft, Touchable } from '../../../components';
import {
  dotted,
  formatDay,
  formatDuration,
  formatLoadName,
  formatNearDay,
  formatRoute,
  formatTruckType,
  formatWeight,
} from '../../../format';
import { serverNow } from '../../../state/serverClock';
import { PaneContext, space, TOUCH_TARGET, useIsLargeText } from '../../../theme';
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
  const isOnDesk = useContext(PaneContext) !== 'phone';
  const open = () => navigation.navigate('Request', { id: job.requestId });

  const route = (
    <Text bold lines={lines}>
      {dotted(formatRoute(job), times + formatWeight(job.weightKg))}
    </Text>
  );
  const load = (
    <Text variant="meta" tone="muted" lines={lines}>
      {dotted(formatLoadName(job), truck)}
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
      {opensGroup && (
        <Text role="heading" aria-level={2} bold tone="muted">
          {t(`jobs.groups.${job.group}`)}
        </Text>
      )}
      <Touchable style={isOnDesk ? styles.oneLine : styles.twoLines} onPress={open}>
        {isOnDesk ? (
          <>
            <View style={styles.route}>{route}</View>
            <View style={styles.load}>{load}</View>
            <View style={styles.timing}>{when}</View>
            <View style={styles.action}>{action}</View>
          </>
        ) : (
          <>
            <Line words={route} end={when} />
            <Line words={load} end={action} />
          </>
        )}
      </Touchable>
      <Divider />
    </Stack>
  );
}

export const opensGroup = (rows, index) => rows[index - 1]?.group !== rows[index].group;

const styles = StyleSheet.create({
  twoLines: { minHeight: TOUCH_TARGET, paddingTop: space.xs, paddingBottom: space.sm },
  oneLine: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: space.md },
  route: { flex: 5 },
  load: { flex: 5 },
  timing: { flex: 3, alignItems: 'flex-end' },
  action: { flex: 4 },
  shrinks: { flexShrink: 1 },
});
