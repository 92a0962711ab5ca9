import { addDays, instantOn } from '#domain/time.js';
import { indianDay, sumOf } from '../db/ledgerParts.js';
import { NAMES_OF_REQUEST, OWN_JOB } from '../db/requestParts.js';
import { inSlices } from '../db/slices.js';
import { below, countUpToCap, first, run, sql, when } from '../db/sql.js';

// Everything here is read from one transporter's own invitations, quotes and awards.

const QUOTES_SHOWN = 4;
const RECENTLY_DECIDED = 100;

const askedFor = (companyId, { outcome, shipperId, from, to }) => sql`
  i.transporter_company_id = ${companyId}
  ${when(outcome, sql`and i.outcome = ${outcome}`)}
  ${when(shipperId, sql`and i.shipper_company_id = ${shipperId}`)}
  ${when(from, sql`and i.created_at >= ${from && instantOn(from)}`)}
  ${when(to, sql`and i.created_at < ${to && instantOn(addDays(to, 1))}`)}`;

const invitationsOf = (...asked) => sql`${askedFor(...asked)} and i.outcome <> 'allotted'`;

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

// Nearly all of a long history is decided, and needs no other table.
const RATE_QUOTED = sql`coalesce(i.decided_rate, (select rate_per_tonne from quotes
  where (request_id, transporter_company_id) = (i.request_id, i.transporter_company_id)
    and is_latest and not outdated))`;

const GROUPINGS = {
  route: sql`coalesce(i.decided_route, (select route_key from requests where id = i.request_id))`,
  month: sql`to_char(${indianDay(sql`i.created_at`)}, 'YYYY-MM')`,
};

/**
 * The figures of the requests quoted on, by route or month, in rows to be joined, oldest first. Rates
 * are per tonne, so that loads of different weights compare.
 */
export function findQuoteFigures(tx, companyId, filter, by) {
  const own = invitationsOf(companyId, filter);
  const slicing = {
    rows: sql`from invitations i where ${askedFor(companyId, filter)}`,
    by: sql`i.seq`,
    size: 5000,
  };
  return inSlices(tx, slicing, (slice) =>
    run(
      tx,
      sql`select part.*, r.id as request_id, r.pickup, r.drop from (
          select key, max(seq) as latest, count(*) as quote_count,
            count(won_rate) as won, count(*) filter (where outcome in ('won', 'lost')) as decided,
            count(final_rank) as ranked, coalesce(sum(final_rank), 0) as rank_sum,
            ${sumOf(sql`rate`)} as quoted_sum, ${sumOf(sql`won_rate`)} as won_sum,
            min(won_rate) as lowest_won, max(won_rate) as highest_won,
            (max(array[seq, won_rate]) filter (where outcome = 'won'))[2] as last_won
          from (
            select ${GROUPINGS[by]} as key, i.seq, i.outcome, i.final_rank, ${RATE_QUOTED} as rate,
              case i.outcome when 'won' then i.decided_rate end as won_rate
            from invitations i ${when(filter.searched, sql`join requests r on r.id = i.request_id`)}
            where ${own} and ${slice} ${filter.searched ?? sql``}
              and i.outcome not in ('set_aside', 'withdrawn', 'declined', 'missed') offset 0
          ) quoted where rate is not null group by key
        ) part join requests r on r.id = (
          select request_id from invitations where transporter_company_id = ${companyId} and seq = latest
        )`,
    ),
  );
}
