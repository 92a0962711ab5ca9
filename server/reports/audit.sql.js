import { AUDIT_KINDS, INVITED_ROLE_OF_KIND } from '#domain/audit.js';
import { addDays, instantOn } from '#domain/time.js';
import { below, run, sql, when } from '../db/sql.js';

function conditions(companyId, { actorId, requestId, number, from, to, cursor }) {
  return sql`company_id = ${companyId}
    ${when(actorId, sql`and actor_id = ${actorId}`)}
    ${when(requestId, sql`and request_id = ${requestId}`)}
    ${when(number !== undefined, sql`and request_id = (select id from requests where company_id = ${companyId} and number = ${number})`)}
    ${when(from, from && sql`and at >= ${instantOn(from)}`)}
    ${when(to, to && sql`and at < ${instantOn(addDays(to, 1))}`)}
    ${when(cursor, sql`and (at, seq) < ((select at from audit_entries where seq = ${below(cursor)} and company_id = ${companyId}), ${below(cursor)})`)}`;
}

const INVITED_ROLE = sql`(select role from invites where entity = 'invite' and id = entity_id)`;

const nameBefore = (renaming) => sql`(select before ->> 'name' from audit_entries
    where action = ${renaming} and before ->> 'name' is not null
      and entity_id = e.actor_id and seq >= e.seq order by seq limit 1)`;

/** An actor is a user, or a driver by its link. */
const NAME_OF_THE_TIME = sql`coalesce(
  ${nameBefore(sql`'user.profile_changed'`)}, (select name from users where id = e.actor_id),
  ${nameBefore(sql`'driver.edited'`)}, (select name from drivers where id = e.actor_id))`;

/** `sealed` is the quote's state now, not when the entry was written. */
export function findAuditEntries(tx, companyId, filter) {
  const newest = (also) => sql`
    select * from audit_entries where ${conditions(companyId, filter)} ${also}
    order by at desc, seq desc limit ${filter.limit + 1}`;
  const invitedRole = INVITED_ROLE_OF_KIND[filter.kind] ?? null;
  // Each entity's newest are read by themselves, since no one index holds several in order.
  const entries = filter.kind
    ? sql`select newest.* from unnest(${AUDIT_KINDS[filter.kind]}::text[]) wanted,
        lateral (${newest(sql`and entity = wanted and (wanted <> 'invite' or ${INVITED_ROLE} = ${invitedRole})`)}) newest`
    : newest(sql``);
  return run(
    tx,
    sql`select e.*,
        ${NAME_OF_THE_TIME} as actor_name, ${INVITED_ROLE} as invited_role,
        (select number from requests where id = e.request_id) as request_number,
        (select sealed from quotes where e.entity = 'quote' and id = e.entity_id) as sealed
      from (${entries}) e order by at desc, seq desc limit ${filter.limit + 1}`,
  );
}

/** Those who appear in a company's log: its own people, and those of its transporters who acted. */
export const findActors = (tx, companyId) =>
  tx.query(
    `select u.id, u.name, c.name as company_name
     from users u join companies c on c.id = u.company_id,
       lateral (select 1 from audit_entries where company_id = $1 and actor_id = u.id limit 1) acted
     where u.company_id = any(
       array(select transporter_company_id from transporter_links where shipper_company_id = $1) || $1::uuid
     )
     order by u.company_id <> $1, lower(c.name), lower(u.name)`,
    [companyId],
  );
