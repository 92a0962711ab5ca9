import { first, idList, run, sql } from '../db/sql.js';

/** Writes that are not about one request take turns on their company's row. */
export const lockCompany = (tx, id) =>
  tx.query('select 1 from companies where id = $1 for no key update', [id]);

const FOUNDING_LOCK = 7_410_004;

/** Founders take turns, so that two cannot both be the first. */
export async function isFirstCompany(tx) {
  await tx.query('select pg_advisory_xact_lock($1)', [FOUNDING_LOCK]);
  return !(await first(tx.query('select 1 from companies where closed_at is null limit 1')));
}

const USER = sql`
  u.id, u.company_id, u.role, u.name, u.phone, u.language, u.can_see_prices, u.is_founder,
  u.wants_messages, u.read_notifications_to, c.name as company_name, c.revision`;
const COMPANY = sql`lateral (select name, revision from companies where id = u.company_id limit 1) c`;
const USERS = sql`select ${USER} from users u, ${COMPANY} where removed_at is null`;

export const findUserByPhone = (tx, phone) => first(run(tx, sql`${USERS} and phone = ${phone}`));

export const findTeam = (tx, companyId) =>
  run(tx, sql`${USERS} and company_id = ${companyId} order by created_at, id`);

/**
 * The users behind those sign-ins that still hold. `nextDueAt` is when any request is next to be
 * moved on by the clock, which spares most reads a query.
 */
export const findViewers = (tx, sessionIds) =>
  run(
    tx,
    sql`select s.id as session_id, ${USER}, (select min(due_at) from requests) as next_due_at
      from sessions s, lateral (select * from users where id = s.user_id limit 1) u, ${COMPANY}
      where s.id = any(${idList(sessionIds)}) and s.ended_at is null and u.removed_at is null`,
  );

/** Whom to ring at a company: the given user while they are there, or else its longest-serving head. */
export const findContact = (tx, companyId, preferredUserId) =>
  first(
    tx.query(
      `select name, phone from users where company_id = $1 and removed_at is null and role <> 'staff'
       order by id is not distinct from $2::uuid desc, is_founder desc, created_at limit 1`,
      [companyId, preferredUserId ?? null],
    ),
  );

export const findLink = (tx, shipperId, transporterId) =>
  first(
    tx.query(
      'select * from transporter_links where shipper_company_id = $1 and transporter_company_id = $2',
      [shipperId, transporterId],
    ),
  );

/** The companies that this one works with: a transporter's shippers, or a shipper's transporters. */
export const findPartners = (tx, companyId) =>
  tx.query(
    `select c.id, c.name from transporter_links l
     join companies c on c.id = case l.shipper_company_id
       when $1 then l.transporter_company_id else l.shipper_company_id end
     where $1 in (l.shipper_company_id, l.transporter_company_id) and c.invited_phone is null
     order by c.name, c.id`,
    [companyId],
  );
