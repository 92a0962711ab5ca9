import { isDispatcher } from '#domain/access.js';
import { BELL, FOR_DISPATCHERS } from '#domain/notifications.js';
import { DAY, later } from '#domain/time.js';
import { below, first, run, sql, when } from '../db/sql.js';

const NEWEST_LOOKED_AT = 500;
const MOST_TOPICS = 100;

const TOPIC = sql`coalesce(notifications.request_id, notifications.id)`;

const readUpTo = (viewer, topic) =>
  sql`coalesce((select up_to from topics_read where user_id = ${viewer.id} and topic_id = ${topic}), 0)`;

const inboxOf = (viewer) =>
  sql`from notifications where company_id = ${viewer.companyId}
    ${when(viewer.role !== 'director', sql`and not directors_only`)}
    ${when(isDispatcher(viewer), sql`and type = any(${FOR_DISPATCHERS}::text[])`)}`;

export const findNotifications = (tx, viewer, { cursor, limit }) =>
  run(
    tx,
    sql`select *, (seq <= ${viewer.readNotificationsTo} or seq <= ${readUpTo(viewer, TOPIC)}) as read
      ${inboxOf(viewer)}
      and seq < ${below(cursor)} order by seq desc limit ${limit + 1}`,
  );

const isInvited = ({ companyId }, condition) => sql`topic in (
  select request_id from invitations where transporter_company_id = ${companyId} and ${condition})`;

export const findUnreadTopics = async (tx, viewer, now) =>
  (
    await run(
      tx,
      sql`select topic from (
          select ${TOPIC} as topic, seq, type, created_at ${inboxOf(viewer)}
            and seq > ${viewer.readNotificationsTo} order by seq desc limit ${NEWEST_LOOKED_AT}
        ) newest
        where created_at > ${later(now, -BELL.afterDays * DAY)} and type <> all(${BELL.never}::text[])
          and (type <> all(${[...BELL.onceAnswered, ...BELL.onceOver]}::text[])
            or ${isInvited(viewer, sql`tasks <> '[]' and tasks @> '[{"type": "quote"}]'`)}
            or (type = any(${BELL.onceOver}::text[]) and ${isInvited(viewer, sql`ongoing = 'auction'`)}))
        group by topic having max(seq) > ${readUpTo(viewer, sql`topic`)} limit ${MOST_TOPICS}`,
    )
  ).map(({ topic }) => topic);

export const noteTopicRead = (tx, viewer, topicId) =>
  run(
    tx,
    sql`insert into topics_read (user_id, topic_id, up_to)
      select ${viewer.id}, ${TOPIC}, seq ${inboxOf(viewer)}
        and seq > ${viewer.readNotificationsTo} and ${TOPIC} = ${topicId} order by seq desc limit 1
      on conflict (user_id, topic_id) do update set up_to = excluded.up_to`,
  );

export const forgetTopicsRead = (tx, { id, readNotificationsTo }) =>
  tx.query('delete from topics_read where user_id = $1 and up_to <= $2', [id, readNotificationsTo]);

export const findNewestSeq = async (tx, viewer) =>
  (await first(run(tx, sql`select coalesce(max(seq), 0) as seq ${inboxOf(viewer)}`))).seq;
