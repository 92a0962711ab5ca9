import { addDays, instantOn } from '#domain/time.js';
import { NAMES_OF_REQUEST, OWN_JOB } from '../db/requestParts.js';
import { inSlices, joinSlices, plus } from '../db/slices.js';
import { below, countUpToCap, first, run, sql, when } from '../db/sql.js';

// Everything here is read from one transporter's own invitations, quotes and awards.

const QUOTES_SHOWN = 4;
const RECENTLY_DECIDED = 100;

const invitationsOf = (companyId, { outcome, shipperId, from, to }) => sql`
  i.transporter_company_id = ${companyId} and i.outcome <> 'allotted'
  ${when(outcome, sql`and i.outcome = ${outcome}`)}
  ${when(shipperId, sql`and i.shipper_company_id = ${shipperId}`)}
  ${when(from, sql`and i.created_at >= ${from && instantOn(from)}`)}
  ${when(to, sql`and i.created_at < ${to && instantOn(addDays(to, 1))}`)}`;

export const findBids = (tx, companyId, filter) =>
  run(
    tx,
    sql`select i.seq, i.request_id, i.shipper_company_id, i.outcome, i.final_rank, i.decline_reason,
        i.decline_note, i.created_at as invited_at, r.number, r.pickup, r.drop, r.weight_kg,
        r.truck_type, r.load_date, r.mode, r.state, r.cancel_cause, ${NAMES_OF_REQUEST},
        job.truck_number, job.driver_name,
        (select end_reason from awards
          where request_id = r.id and transporter_company_id = i.transporter_company_id
            and end_kind = i.outcome and end_kind <> 'cancelled'
          order by seq desc limit 1) as end_reason
      from invitations i join requests r on r.id = i.request_id ${OWN_JOB}
      where ${invitationsOf(companyId, filter)} and i.seq < ${below(filter.cursor)}
        ${filter.searched}
      order by i.seq desc limit ${filter.limit + 1}`,
  );

export const countBids = (tx, companyId, filter) =>
  countUpToCap(tx, sql`from invitations i where ${invitationsOf(companyId, filter)}`);

/** The last few quotes on each request, oldest first, each with the `total` number sent. */
export const findLastQuotes = (tx, companyId, requestIds) =>
  tx.query(
    `select q.* from unnest($2::uuid[]) as page (request_id), lateral (
       select *, count(*) over () as total from quotes
       where request_id = page.request_id and transporter_company_id = $1
       order by turn desc limit ${QUOTES_SHOWN}
     ) q order by q.turn`,
    [companyId, requestIds],
  );

export const findRecentWinRate = (tx, companyId) =>
  first(
    tx.query(
      `select count(*) filter (where outcome = 'won') as won, count(*) as decided from (
         select i.outcome from unnest(array['won', 'lost']) as decided (outcome), lateral (
           select outcome, seq from invitations
           where transporter_company_id = $1 and outcome = decided.outcome
           order by seq desc limit ${RECENTLY_DECIDED}
         ) i order by i.seq desc limit ${RECENTLY_DECIDED}
       ) recent`,
      [companyId],
    ),
  );

export async function findWinsByRoute(tx, companyId, filter) {
  const own = invitationsOf(companyId, filter);
  const slicing = { rows: sql`from invitations i where ${own}`, by: sql`i.seq`, size: 2000 };
  const rows = await inSlices(tx, slicing, (slice) =>
    run(
      tx,
      sql`select route.*, r.pickup, r.drop from (
          select r.route_key, min(r.id::text)::uuid as example_id,
            count(*) filter (where i.outcome = 'won') as won, count(*) as decided
          from invitations i join requests r on r.id = i.request_id
          where ${own} and ${slice} and i.outcome in ('won', 'lost')
          group by r.route_key
        ) route join requests r on r.id = route.example_id`,
    ),
  );
  return joinSlices(rows, ({ routeKey }) => routeKey, { won: plus, decided: plus }).sort(
    (a, b) => b.decided - a.decided || b.won - a.won || a.routeKey.localeCompare(b.routeKey),
  );
}
