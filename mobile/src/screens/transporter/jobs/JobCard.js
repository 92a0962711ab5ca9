import { useTranslation } from 'react-i18next';
import { hasAuctionStarted, isAuction } from '#domain/requests.js';
import { HOUR, msBetween } from '#domain/time.js';
import { RecordCard, TimeLeft } from '../../../components';
import {
  dotted,
  formatDay,
  formatDuration,
  formatLoad,
  formatNearDay,
  formatRoute,
} from '../../../format';
import { requestStatus } from '../../common/request/requestStatus';
import { outcomeStatus } from '../outcomeStatus';
import { actionText } from './jobText';

function statusOf(job, now, t) {
  const { type, outcome, tripStatus } = job;
  if (type === 'trip') {
    return { ...requestStatus({ state: 'in_transit', tripStatus }, t), icon: 'truck-outline' };
  }
  if (outcome === 'won' || outcome === 'set_aside') return outcomeStatus(outcome, t);
  if (!isAuction(job)) {
    return { label: t('jobs.sealed'), tone: 'primary', icon: 'lock-outline', soft: true };
  }
  return hasAuctionStarted(job, now)
    ? requestStatus({ live: true }, t)
    : { label: t('requests.modes.auction'), tone: 'primary', icon: 'gavel', soft: true };
}

function timingOf(job, now, t) {
  const { type, group, dueAt = job.closesAt } = job;
  if (type === 'trip') {
    const note = t('jobs.deliverBy', { day: formatDay(job.expectedDelivery) });
    return { note, noteTone: job.expectedDelivery < now ? 'red' : 'muted' };
  }
  if (group === 'overdue') {
    const duration = formatDuration(msBetween(dueAt, now));
    return { note: t('jobs.late', { duration }), noteTone: 'red' };
  }
  if (type === 'dispatch') return { note: formatNearDay(job.loadDate) };
  if (type === 'auction' && group !== 'live') {
    return { note: <TimeLeft until={job.auctionStartsAt} sentence="auction.console.startsIn" /> };
  }
  const noteTone = msBetween(now, dueAt) < HOUR ? 'amber' : 'muted';
  return { note: <TimeLeft until={dueAt} />, noteTone };
}

export function JobCard({ job, now, onPress }) {
  const { t } = useTranslation();
  const isBeforeLoading = job.type !== 'upload' && job.type !== 'trip';
  const loading = t('load.loadingOn', { day: formatNearDay(job.loadDate) });
  return (
    <RecordCard
      number={dotted(`#${job.number}`, job.shipperName)}
      status={statusOf(job, now, t)}
      title={formatRoute(job)}
      rows={[
        { icon: 'truck-outline', text: formatLoad(job) },
        isBeforeLoading && { icon: 'calendar-outline', text: loading },
      ]}
      figure={actionText(job, t)}
      figureTone="primary"
      {...timingOf(job, now, t)}
      onPress={onPress}
    />
  );
}
