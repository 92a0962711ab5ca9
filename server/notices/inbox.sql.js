import { isDispatcher } from '#domain/access.js';
import { FOR_DISPATCHERS } from '#domain/notifications.js';
import { below, countUpToCap, first, run, sql, when } from '../db/sql.js';

const inboxOf = (viewer) =>
  sql`from notifications where company_id = ${viewer.companyId}
    ${when(viewer.role !== 'director', sql`and not directors_only`)}
    ${when(isDispatcher(viewer), sql`and type = any(${FOR_DISPATCHERS}::text[])`)}`;

export const findNotifications = (tx, viewer, { cursor, limit }) =>
  run(
    tx,
    sql`select *, seq <= ${viewer.readNotificationsTo} as read ${inboxOf(viewer)}
      and seq < ${below(cursor)} order by seq desc limit ${limit + 1}`,
  );

export const countUnread = (tx, viewer) =>
  countUpToCap(tx, sql`${inboxOf(viewer)} and seq > ${viewer.readNotificationsTo}`);

export const findNewestSeq = async (tx, viewer) =>
  (await first(run(tx, sql`select coalesce(max(seq), 0) as seq ${inboxOf(viewer)}`))).seq;
