import { sql } from './sql.js';

export const NAMES_OF_REQUEST = sql`
  (select name from companies where id = r.company_id) as shipper_name,
  (select name from products where id = r.product_id) as product_name,
  (select name from consignees where id = r.consignee_id) as consignee_name`;

/** Joins to an invitation `i` the running `job` of its own transporter, and never a rival's. */
export const OWN_JOB = sql`left join lateral (
  select * from awards where request_id = i.request_id and ended_at is null offset 0
) job on job.transporter_company_id = i.transporter_company_id`;
