import { dayOf } from '#domain/time.js';
import { formatInstant, formatTime } from '../../../format';
import { serverNow } from '../../../state/serverClock';

/** 'Received 14:02', by the server's clock, with the day when that is not today. */
export function receivedText({ createdAt }, t, timeOptions) {
  const isToday = dayOf(createdAt) === dayOf(serverNow());
  const time = isToday ? formatTime(createdAt, timeOptions) : formatInstant(createdAt);
  return t('common.received', { time });
}
