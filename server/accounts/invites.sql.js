import { first } from '../db/sql.js';

const WITH_COMPANY = `select i.*, c.name as company_name, c.type as company_type,
    c.revision as company_revision
  from invites i join companies c on c.id = i.company_id`;
const BY_CODE = `${WITH_COMPANY} where i.code = $1 and i.phone = $2`;

export const findInvite = (tx, code, phone) => first(tx.query(BY_CODE, [code, phone]));

export const lockInvite = (tx, code, phone) =>
  first(tx.query(`${BY_CODE} for no key update of i`, [code, phone]));

export const findInvitesTo = (tx, phone) =>
  tx.query(`${WITH_COMPANY} where i.phone = $1 and i.used_at is null and i.revoked_at is null`, [
    phone,
  ]);

export const findPendingInvites = (tx, companyId, role, now) =>
  tx.query(
    `select * from invites
     where company_id = $1 and role = $2 and used_at is null and revoked_at is null and expires_at > $3
     order by created_at desc`,
    [companyId, role, now],
  );

export const findUsableInvites = (tx, companyId, now) =>
  tx.query(
    `select * from invites
     where company_id = $1 and used_at is null and revoked_at is null and expires_at > $2`,
    [companyId, now],
  );
