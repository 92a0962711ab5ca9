import { PHONE_OF_COMPANY } from '../db/namesakes.js';
import { countInSlices } from '../db/slices.js';
import { run, sql, when } from '../db/sql.js';
import { digitsIn, hasWords, pageByName } from './byName.sql.js';

// A transporter is its link `r` with its company `c`, which is a stand-in until it joins.

const COLUMNS = sql`c.id, r.id as link_id, r.transporter_company_id, r.name, r.status, r.group_ids,
  r.stand_in_id, r.created_at, c.invited_phone is null as has_joined, ${PHONE_OF_COMPANY} as phone`;

// `offset 0` keeps the planner from a shipper's index, which looks as good until its lists are long.
const invitesTo = (phone) => sql`(select * from invites where phone = ${phone} offset 0)`;

const usableInvites = (shipperId, now, phone) => sql`from ${invitesTo(phone)} i
  where i.company_id = ${shipperId} and i.role = 'transporter'
    and i.used_at is null and i.revoked_at is null and i.expires_at > ${now}`;

const LINKS = sql`from transporter_links r, lateral (
  select * from companies where id = r.transporter_company_id offset 0
) c`;

/** A stand-in counts only while its invitation can be used. */
const listed = (shipperId, now) => sql`${LINKS}
  where r.shipper_company_id = ${shipperId} and (
    c.invited_phone is null
    or exists (select ${usableInvites(shipperId, now, sql`c.invited_phone`)})
  )`;

export function findTransporters(tx, shipperId, { q, all, status, now, ...page }) {
  const digits = q && digitsIn(q);
  const byPhone = when(digits, sql`or strpos(${PHONE_OF_COMPANY}, ${digits}) > 0`);
  const rows = sql`${listed(shipperId, now)}
    ${when(!all, sql`and c.invited_phone is null`)}
    ${when(status, sql`and r.status = ${status}`)}
    ${when(q, q && sql`and (${hasWords(sql`r.name`, q)} ${byPhone})`)}`;
  const id = sql`r.transporter_company_id`;
  return pageByName(tx, { columns: COLUMNS, id, rows, namedIn: sql`companies` }, page);
}

/**
 * The id of a stand-in that has joined since means the company that joined. With `hold`, one that
 * is joining waits, and so finds the seat that it is being given.
 */
export const findTransportersById = (tx, shipperId, ids, { hold = false } = {}) =>
  run(
    tx,
    sql`select asked.id as asked_id, found.*
        from unnest(${ids}::uuid[]) with ordinality asked (id, place), lateral (
          select id, shipper_company_id from transporter_links where transporter_company_id =
            (select coalesce(joined_as, id) from companies where id = asked.id) offset 0
        ) link, lateral (
          select ${COLUMNS} ${LINKS} where r.id = link.id
          offset 0 ${when(hold, sql`for key share of r`)}
        ) found
        where link.shipper_company_id = ${shipperId} order by asked.place`,
  );

/** A `from` clause whose rows are the groups' members. */
export const membersOf = (shipperId, groupIds, { now, columns = COLUMNS, hold }) => sql`from (
  select found.* from (
    select id from transporter_links where group_ids && ${groupIds}::uuid[] offset 0
  ) member, lateral (
    select ${columns} ${listed(shipperId, now)} and r.id = member.id
    offset 0 ${when(hold, sql`for key share of r`)}
  ) found
) members`;

/** By name. `hold` is as above. */
export const findMembers = (tx, shipperId, groupIds, options) =>
  run(tx, sql`select * ${membersOf(shipperId, groupIds, options)} order by lower(name), id`);

export const findStandIns = (tx, ids) =>
  tx.query(
    'select id, invited_phone from companies where id = any($1::uuid[]) and invited_phone is not null and joined_as is null',
    [ids],
  );

export const findInvitesToPhones = (tx, shipperId, phones, now) =>
  run(
    tx,
    sql`select found.* from unnest(${phones}::text[]) wanted (phone), lateral (
          select i.* ${usableInvites(shipperId, now, sql`wanted.phone`)}
          order by i.expires_at desc limit 1
        ) found`,
  );

/** A transporter's record with one shipper. Nothing of its work for others is read. */
export async function findTransporterRecord(tx, shipperId, transporterId) {
  const pair = sql`x.transporter_company_id = ${transporterId} and x.shipper_company_id = ${shipperId}`;
  const [bids, jobs] = await Promise.all([
    countInSlices(
      tx,
      { rows: sql`from invitations x where ${pair}`, by: sql`x.seq`, size: 2500 },
      (slice) => sql`select count(*) as invited_count, count(*) filter (
          where decided_rate is not null or (select true from quotes where request_id = x.request_id
            and transporter_company_id = x.transporter_company_id and is_latest)) as quote_count
        from invitations x
        where ${pair} and ${slice}`,
    ),
    countInSlices(
      tx,
      { rows: sql`from awards x where ${pair}`, by: sql`x.seq`, size: 2500 },
      (slice) => sql`select count(*) as win_count, count(x.delivered_at) as delivered_count,
          count(*) filter (where x.on_time) as on_time_count
        from awards x
        where ${pair} and ${slice} and x.ended_at is null`,
    ),
  ]);
  return { ...bids, ...jobs };
}
