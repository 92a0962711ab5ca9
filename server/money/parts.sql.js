import { isShipper } from '#domain/access.js';
import { sql, when } from '../db/sql.js';

export const userName = (id) => sql`(select name from users where id = ${id})`;
export const companyName = (id) => sql`(select name from companies where id = ${id})`;

// An account is `{ shipperId?, transporterId? }`: one company's dealings, with one other or with all.

export const accountOf = (viewer, partyId) =>
  isShipper(viewer)
    ? { shipperId: viewer.companyId, transporterId: partyId }
    : { shipperId: partyId, transporterId: viewer.companyId };

const between = (shipper, transporter) => (account) =>
  sql`true ${when(account.shipperId, sql`and ${shipper} = ${account.shipperId}`)}
    ${when(account.transporterId, sql`and ${transporter} = ${account.transporterId}`)}`;

/** For the query's one table that has both columns: awards, bills, claims or transfers. */
export const inAccount = between(sql`shipper_company_id`, sql`transporter_company_id`);

export const paidInAccount = between(sql`p.payer_company_id`, sql`p.payee_company_id`);

export const PARTY_NAMES = sql`${companyName(sql`shipper_company_id`)} as shipper_name,
  ${companyName(sql`transporter_company_id`)} as transporter_name`;

/** Of an award `a` and its request `r`: what names a job in a list. */
export const JOB = sql`r.number, r.pickup, r.drop,
  (select number from bills where id = a.bill_id) as bill_number`;
