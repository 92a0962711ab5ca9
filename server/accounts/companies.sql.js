import { first } from '../db/sql.js';

/** Writes that are not about one request take turns on their company's row. */
export const lockCompany = (tx, id) =>
  tx.query('select 1 from companies where id = $1 for no key update', [id]);

const FOUNDING_LOCK = 7_410_004;

/** Founders take turns, so that two cannot both be the first. */
export async function isFirstCompany(tx) {
  await tx.query('select pg_advisory_xact_lock($1)', [FOUNDING_LOCK]);
  return !(await first(tx.query('select 1 from companies where closed_at is null limit 1')));
}

const USER = `
  u.id, u.company_id, u.role, u.name, u.phone, u.language, u.can_see_prices, u.is_founder,
  u.wants_messages, u.read_notifications_to, c.name as company_name, c.revision`;
const COMPANY = 'lateral (select name, revision from companies where id = u.company_id limit 1) c';

export const findUserByPhone = (tx, phone) =>
  first(
    tx.query(`select ${USER} from users u, ${COMPANY} where phone = $1 and removed_at is null`, [
      phone,
    ]),
  );

export const findTeam = (tx, companyId) =>
  tx.query(
    `select ${USER} from users u, ${COMPANY} where company_id = $1 and removed_at is null
     order by created_at, id`,
    [companyId],
  );

/** The users behind those sign-ins that still hold. */
export const findViewers = (tx, sessionIds) =>
  tx.query(
    `select s.id as session_id, ${USER}
     from sessions s, lateral (select * from users where id = s.user_id limit 1) u, ${COMPANY}
     where s.id = any($1::uuid[]) and s.ended_at is null and u.removed_at is null`,
    [sessionIds],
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
