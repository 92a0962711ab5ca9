import { addDays, instantOn } from '#domain/time.js';
import { indianDay, sumOf } from '../db/ledgerParts.js';
import { NAMES_OF_REQUEST, OWN_JOB } from '../db/requestParts.js';
import { inSlices } from '../db/slices.js';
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

export const findInvitedRequest = (tx, companyId, id) =>
  first(
    tx.query(
      `select r.pickup, r.drop from invitations i join requests r on r.id = i.request_id
       where i.request_id = $1 and i.transporter_company_id = $2`,
      [id, companyId],
    ),
  );

const GROUPINGS = {
  route: sql`r.route_key`,
  month: sql`to_char(${indianDay(sql`i.created_at`)}, 'YYYY-MM')`,
};

/**
 * The figures of the loads quoted on, by route or month, in rows to be joined, oldest first. Rates
 * are per tonne, so that loads of different weights compare.
 */
export function findQuoteFigures(tx, companyId, filter, by) {
  const own = invitationsOf(companyId, filter);
  const slicing = { rows: sql`from invitations i where ${own}`, by: sql`i.seq`, size: 1500 };
  return inSlices(tx, slicing, (slice) =>
    run(
      tx,
      sql`select part.*, r.pickup, r.drop from (
          select key, min(request_id::text)::uuid as request_id, count(*) as quote_count,
            count(won_rate) as won, count(*) filter (where outcome in ('won', 'lost')) as decided,
            count(final_rank) as ranked, coalesce(sum(final_rank), 0) as rank_sum,
            ${sumOf(sql`rate`)} as quoted_sum, ${sumOf(sql`won_rate`)} as won_sum,
            min(won_rate) as lowest_won, max(won_rate) as highest_won,
            (array_agg(won_rate order by seq desc) filter (where outcome = 'won'))[1] as last_won
          from (
            select ${GROUPINGS[by]} as key, i.seq, i.request_id, i.outcome, i.final_rank,
              q.rate_per_tonne as rate, case i.outcome when 'won' then q.rate_per_tonne end as won_rate
            from invitations i join requests r on r.id = i.request_id
            join quotes q on (q.request_id, q.transporter_company_id) = (i.request_id, i.transporter_company_id)
              and q.is_latest and not q.outdated
            where ${own} and ${slice} and i.outcome not in ('set_aside', 'withdrawn', 'declined')
              ${filter.searched ?? sql``}
          ) quoted group by key
        ) part join requests r on r.id = part.request_id`,
    ),
  );
}
