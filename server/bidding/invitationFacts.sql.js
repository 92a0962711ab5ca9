import { first } from '../db/sql.js';

// Everything here is read from one transporter's own records.

const QUOTES_SHOWN = 100;
const INVITATIONS_SEARCHED = 2000;
const JOBS_AVERAGED = 10;

export const findOwnQuotes = (tx, requestId, companyId) =>
  tx.query(
    `select *, (select name from users where id = recent.created_by) as created_by_name from (
       select * from quotes where request_id = $1 and transporter_company_id = $2
       order by turn desc limit ${QUOTES_SHOWN}
     ) recent order by turn`,
    [requestId, companyId],
  );

export const findLastQuoteOnRoute = (tx, companyId, request) =>
  first(
    tx.query(
      `select q.basis, q.amount_total, q.rate_per_tonne, q.rate_per_kg, q.created_at, i.outcome,
         r.weight_kg, i.request_id
       from (
         select request_id, outcome, seq from invitations
         where transporter_company_id = $1 order by seq desc limit ${INVITATIONS_SEARCHED}
       ) i
       join requests r on r.id = i.request_id and r.route_key = $2 and r.id <> $3
       join quotes q on q.request_id = r.id and q.transporter_company_id = $1 and q.is_latest
       order by i.seq desc limit 1`,
      [companyId, request.routeKey, request.id],
    ),
  );

/** From delivery to the last payment, over the latest jobs that this shipper has paid in full. */
export const findDaysToPay = (tx, companyId, shipperId) =>
  first(
    tx.query(
      `select round(avg(days))::int as days, count(*) as jobs from (
         select greatest(0, (
           select max(paid_on) from payments
           where request_id = a.request_id and award_id = a.id and state = 'valid'
         ) - a.earned_on) as days
         from awards a
         where transporter_company_id = $1 and shipper_company_id = $2
           and delivered_at is not null and paid >= cost and paid > 0
         order by seq desc limit ${JOBS_AVERAGED}
       ) settled having count(*) > 0`,
      [companyId, shipperId],
    ),
  );
