import { first } from '../db/sql.js';

/** A stranger can found a company and invite anyone, so only one with an awarded request vouches. */
export async function isKnownNumber(db, phone, now) {
  const [{ isKnown }] = await db.query(
    `select exists (select from users where phone = $1 and removed_at is null) or exists (
       select from invites i
       where phone = $1 and used_at is null and revoked_at is null and expires_at > $2
         and (exists (select from awards where shipper_company_id = i.company_id)
           or exists (select from awards where transporter_company_id = i.company_id))
     ) as is_known`,
    [phone, now],
  );
  return isKnown;
}

export const findAsked = async (db, day) =>
  (await first(db.query('select asked from new_number_messages where day = $1', [day])))?.asked ??
  0;

export async function countAsked(db, day) {
  const [{ asked }] = await db.query(
    `insert into new_number_messages as old values ($1, 1)
     on conflict (day) do update set asked = old.asked + 1 returning asked`,
    [day],
  );
  return asked;
}
