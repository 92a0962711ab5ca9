import { first } from '../db/sql.js';

// Everything here is read from one transporter's own records.

const QUOTES_SHOWN = 100;
const INVITATIONS_SEARCHED = 2000;

export const findOwnQuotes = (tx, requestId, companyId) =>
  tx.query(
    `select *, (select name from users where id = recent.created_by) as created_by_name from (
       select * from quotes where request_id = $1 and transporter_company_id = $2
       order by turn desc limit ${QUOTES_SHOWN}
     ) recent order by turn`,
    [requestId, companyId],
  );

/** Each truck's last job, among those that are under way or were delivered since that day. */
export const findLastTrips = (tx, companyId, since) =>
  tx.query(
    `select distinct on (a.truck_number) a.truck_number, a.delivered_at, r.drop, r.expected_delivery
     from awards a join requests r on r.id = a.request_id
     where a.transporter_company_id = $1 and (a.earned_on is null or a.earned_on >= $2)
       and a.ended_at is null and a.truck_number is not null
     order by a.truck_number, a.delivered_at desc nulls first, r.expected_delivery desc`,
    [companyId, since],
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
