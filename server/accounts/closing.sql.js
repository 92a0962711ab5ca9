// Nobody can withdraw a quote after the close, so one that is never awarded counts as live only
// until its load date.
const IS_LIVE = `(r.state = 'open' or (r.state = 'closed' and r.quote_count > 0 and r.load_date >= $2))`;

const UNDER_WAY = {
  shipper: `select number from requests r
    where company_id = $1 and state in ('open', 'closed', 'awarded', 'in_transit')
      and (state in ('awarded', 'in_transit') or ${IS_LIVE})`,
  transporter: `select r.number from invitations i
      join requests r on r.id = i.request_id
      join quotes q on q.request_id = r.id and q.transporter_company_id = $1 and q.is_latest
    where i.transporter_company_id = $1 and i.outcome = 'open' and q.status = 'active' and ${IS_LIVE}
    union all
    select r.number from awards a join requests r on r.id = a.request_id
    where a.transporter_company_id = $1 and a.ended_at is null and a.delivered_at is null`,
};

/** The number of a request on which the company has a live quote or a running trip. */
export const findNumberUnderWay = async (tx, { id, type }, today) =>
  (await tx.query(`${UNDER_WAY[type]} limit 1`, [id, today]))[0]?.number;

export const findLinksToShippers = (tx, transporterId) =>
  tx.query('select * from transporter_links where transporter_company_id = $1', [transporterId]);

export const findLeftQuotes = (db, companyId) =>
  db.query(
    `select i.request_id from invitations i
     where i.transporter_company_id = $1 and i.outcome = 'open'
       and (select closed_at from companies where id = $1) is not null
       and (select state from requests where id = i.request_id) = 'closed'`,
    [companyId],
  );

/** The user's own company, the shippers that it works for, and those whose codes the phone used. */
const findCompaniesOf = async (tx, { companyId, phone }) =>
  (
    await tx.query(
      `select $1::uuid as id
       union select shipper_company_id from transporter_links where transporter_company_id = $1
       union select company_id from invites where phone = $2 and used_at is not null`,
      [companyId, phone],
    )
  ).map(({ id }) => id);

/**
 * Takes a user's number out of those companies' records. Where it stood as a name, or in the log or
 * the inbox, its `ending` takes the place of each of its `spellings`. Another company's invitation
 * that can still be used is kept, so that the phone can join by it.
 */
export async function forgetPhone(tx, user, { spellings, ending, now }) {
  const { id, phone, companyId } = user;
  const companyIds = await findCompaniesOf(tx, user);
  const masking = [companyIds, spellings, ending];
  await Promise.all([
    tx.query(
      `update invites set phone = null, revoked_at = case when used_at is null then coalesce(revoked_at, $4) end
       where phone = $1 and company_id = any($2::uuid[])
         and (company_id = $3 or used_at is not null or revoked_at is not null or expires_at <= $4)`,
      [phone, companyIds, companyId, now],
    ),
    tx.query(
      `update companies set invited_phone = '', name = masked(name, $2::text[], $3)
       where invited_phone = $1 and joined_as is not null`,
      [phone, spellings, ending],
    ),
    tx.query(
      `update users set phone = null, name = masked(name, $2::text[], $3)
       where company_id = any($1::uuid[]) and removed_at is not null and phone = any($2::text[])`,
      masking,
    ),
    tx.query(
      `update notifications set params = masked(params::text, $2::text[], $3)::jsonb
       where company_id = any($1::uuid[]) and params::text like '%+91%'
         and params::text <> masked(params::text, $2::text[], $3)`,
      masking,
    ),
    tx.query('select mask_in_audit($1::uuid[], $2::text[], $3)', masking),
    tx.query('update messages set phone = null where phone = $1', [phone]),
    tx.query('delete from sign_in_codes where phone = $1', [phone]),
    tx.query('delete from idempotency_records where user_id = $1', [id]),
  ]);
}
