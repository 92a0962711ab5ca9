import { first } from '../db/sql.js';

const WITH_COMPANY = `select i.*, c.name as company_name, c.type as company_type,
    c.revision as company_revision,
    (select json_build_object('role', role, 'isFounder', is_founder, 'removedAt', removed_at)
      from users where id = i.created_by) as maker
  from invites i join companies c on c.id = i.company_id`;
const BY_CODE = `${WITH_COMPANY} where i.code = $1 and i.phone = $2`;

export const findInvite = (tx, code, phone) => first(tx.query(BY_CODE, [code, phone]));

export const lockInvite = (tx, code, phone) =>
  first(tx.query(`${BY_CODE} for no key update of i`, [code, phone]));

export const findInvitesTo = (tx, phone) =>
  tx.query(`${WITH_COMPANY} where i.phone = $1 and i.used_at is null and i.revoked_at is null`, [
    phone,
  ]);

/**
 * The company's invitations of one role that someone is still expected to use: each phone's newest,
 * unless that phone is in the team, or at a linked transporter, already.
 */
export const findAwaitedInvites = (tx, companyId, { role, now, limit = null }) =>
  tx.query(
    `select * from invites i
     where company_id = $1 and role = $2 and used_at is null and revoked_at is null and expires_at > $3
       and not exists (
         select from invites newer
         where phone = i.phone and company_id = $1 and role = $2 and used_at is null
           and revoked_at is null and (created_at, id) > (i.created_at, i.id)
       )
       and not exists (
         select from users u
         where phone = i.phone and removed_at is null and (role = 'transporter') = ($2 = 'transporter')
           and (company_id = $1 or exists (
             select from transporter_links
             where shipper_company_id = $1 and transporter_company_id = u.company_id
           ))
       )
     order by created_at desc limit $4`,
    [companyId, role, now, limit],
  );

/** This company's unused invitations to the same phone and role, the given one included. */
export const findCopiesOf = (tx, { companyId, phone, role }) =>
  tx.query(
    `select * from invites
     where phone = $1 and company_id = $2 and role = $3 and used_at is null and revoked_at is null`,
    [phone, companyId, role],
  );

/** Everyone who is or was in the company. */
export const findMakers = (tx, companyId) =>
  tx.query('select id, role, is_founder, removed_at from users where company_id = $1', [companyId]);

/** Usable invitations, by any of the `makers`, each a user's `id` with the invited `role`. */
export const findInvitesMadeBy = (tx, makers, { now, limit }) =>
  tx.query(
    `select i.* from unnest($1::uuid[], $2::text[]) maker (id, role), lateral (
       select * from invites
       where created_by = maker.id and role = maker.role and expires_at > $3
         and used_at is null and revoked_at is null
       order by expires_at limit $4
     ) i limit $4`,
    [makers.map(({ id }) => id), makers.map(({ role }) => role), now, limit],
  );
