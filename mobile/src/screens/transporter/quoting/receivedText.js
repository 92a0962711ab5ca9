import { dayOf } from '#domain/time.js';
import { dotted, formatInstant, formatTime, today } from '../../../format';

/** 'Received 14:02', by the server's clock, with the day when that is not today, and a colleague who sent it. */
export function receivedText({ createdAt, createdBy, createdByName: name }, user, t, timeOptions) {
  const isToday = dayOf(createdAt) === today();
  const time = isToday ? formatTime(createdAt, timeOptions) : formatInstant(createdAt);
  const isColleagues = name && createdBy !== user.id;
  return dotted(t('common.received', { time }), isColleagues && t('invitation.sentBy', { name }));
}
