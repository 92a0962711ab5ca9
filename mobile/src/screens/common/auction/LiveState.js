import { useTranslation } from 'react-i18next';
import { AUCTION_EXTENSION } from '#domain/quoting.js';
import { IconLine, Notice, StatusPill } from '../../../components';
import { formatDuration, formatTime } from '../../../format';
import { useIsLive } from '../../../hooks';

/** True when bids may have come that the screen does not show. */
export function useIsStale(query) {
  const isLive = useIsLive();
  return !isLive || Boolean(query.error) || !query.isFetchedAfterMount;
}

export function LivePill({ isStale }) {
  const { t } = useTranslation();
  return isStale ? (
    <StatusPill soft tone="amber" icon="cloud-off-outline" label={t('auction.notLive')} />
  ) : (
    <StatusPill soft tone="good" icon="access-point" label={t('auction.live')} />
  );
}

/** The rule about late bids, and the new end once one has moved it. */
export function Extension({ request: { closesAt, deadline } }) {
  const { t } = useTranslation();
  if (closesAt > deadline) {
    const time = formatTime(closesAt, { seconds: true });
    return <Notice icon="timer-plus-outline" title={t('auction.extended', { time })} />;
  }
  return (
    <IconLine icon="timer-plus-outline" tone="muted">
      {t('auction.extensionRule', { duration: formatDuration(AUCTION_EXTENSION) })}
    </IconLine>
  );
}
