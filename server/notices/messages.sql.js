import { first } from '../db/sql.js';

const COURIER_LOCK = 16_011;

/** One process at a time chooses what to send, so that the pace and the caps hold across them all. */
export const takeTurn = async (tx) =>
  (await first(tx.query('select pg_try_advisory_xact_lock($1) as is_ours', [COURIER_LOCK]))).isOurs;

export async function findDueReader(db, now) {
  const [due] = await db.query(
    `select reader_id from messages where state <> 'sent' and due_at <= $1 order by due_at limit 1`,
    [now],
  );
  return due?.readerId;
}

/** What waits for one reader, due or not, with the facts that say whether it is still news. */
export const findWaiting = (tx, readerId, now) =>
  tx.query(
    `select m.*, (select name from companies where id = m.company_id) as company_name,
       r.pickup, r."drop", i.tasks, i.seen_at,
       exists (
         select from transporter_links where shipper_company_id = m.company_id
           and transporter_company_id = m.reader_id and status = 'blocked'
       ) as is_blocked,
       exists (
         select from notifications n, users u
         where n.id = m.notification_id and u.company_id = m.reader_id and u.can_see_prices
           and n.seq <= greatest(u.read_notifications_to,
             (select up_to from topics_read where user_id = u.id and topic_id = m.request_id))
       ) as is_read
     from messages m
       left join lateral (select * from requests where id = m.request_id limit 1) r on true
       left join lateral (
         select * from invitations
         where request_id = m.request_id and transporter_company_id = m.reader_id limit 1
       ) i on true
     where m.reader_id = $1 and m.state <> 'sent' and (m.state = 'waiting' or m.due_at <= $2)
     order by m.due_at`,
    [readerId, now],
  );

/**
 * Whose phone it goes to: a company's founder, else its oldest member who can quote, of those who
 * want messages. For one that has not joined it is the invited phone, with the code to join by.
 */
export const findAddressee = (tx, { readerId, companyId }, now) =>
  first(
    tx.query(
      `(select phone, language, null as code from users
        where company_id = $1 and removed_at is null and can_see_prices and wants_messages
        order by is_founder desc, created_at limit 1)
       union all
       (select i.phone, coalesce(u.language, (select language from users where id = i.created_by)), i.code
        from invites i left join users u on u.phone = i.phone and u.removed_at is null
        where i.phone = coalesce(
            (select invited_phone from companies where id = $1), (select phone from invites where id = $1)
          )
          and i.company_id = $2 and (i.id = $1 or i.role = 'transporter')
          and i.used_at is null and i.revoked_at is null and i.expires_at > $3
          and u.wants_messages is not false
        order by i.created_at desc limit 1)`,
      [readerId, companyId, now],
    ),
  );

/** What has gone to a phone since then, or is on its way. */
export const findRecent = (tx, phone, since) =>
  tx.query(
    `select id, kind, company_id, state, tried_at from messages
     where phone = $1 and tried_at > $2 and state <> 'waiting'`,
    [phone, since],
  );

export const findCapped = async (tx, companyIds, { since, cap }) =>
  (
    await tx.query(
      `select company from unnest($1::uuid[]) company where $3 <= (
         select count(distinct (phone, tried_at)) from messages
         where company_id = company and tried_at >= $2 and state <> 'waiting'
       )`,
      [companyIds, since, cap],
    )
  ).map(({ company }) => company);

const idsOf = (rows) => rows.map(({ id }) => id);

export const dropMessages = (db, rows) =>
  rows.length > 0 && db.query('delete from messages where id = any($1::uuid[])', [idsOf(rows)]);

export const putOff = (db, rows, until) =>
  db.query(`update messages set state = 'waiting', due_at = $2 where id = any($1::uuid[])`, [
    idsOf(rows),
    until,
  ]);

export const markSending = (tx, rows, { phone, now, until }) =>
  tx.query(
    `update messages set state = 'sending', phone = $2, tried_at = $3, due_at = $4,
       try_count = try_count + 1
     where id = any($1::uuid[])`,
    [idsOf(rows), phone, now, until],
  );

export const markSent = (tx, rows, { isTaken }) =>
  tx.query(`update messages set state = 'sent', is_taken = $2 where id = any($1::uuid[])`, [
    idsOf(rows),
    isTaken,
  ]);

export const dropSeen = (db, readerId, requestId) =>
  db.query(`delete from messages where reader_id = $1 and request_id = $2 and state = 'waiting'`, [
    readerId,
    requestId,
  ]);

export const forgetMessages = (db, before) =>
  db.query(`delete from messages where state = 'sent' and due_at < $1`, [before]);

/** By transporter, the phone to call and when the gateway last took a message about the request. */
export async function findReach(tx, requestId, companyIds) {
  const rows = await tx.query(
    `select c.id, sent.messaged_at, coalesce(
         (select phone from users where company_id = c.id and removed_at is null
           order by is_founder desc, created_at limit 1),
         (select nullif(invited_phone, '') from companies where id = c.id)
       ) as phone
     from unnest($2::uuid[]) c (id) left join (
       select reader_id, max(tried_at) as messaged_at from messages
       where request_id = $1 and state = 'sent' and is_taken group by reader_id
     ) sent on sent.reader_id = c.id`,
    [requestId, companyIds],
  );
  return new Map(rows.map(({ id, ...reach }) => [id, reach]));
}
