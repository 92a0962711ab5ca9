import { standingOf } from '#domain/ranking.js';
import { findRecord } from '../db/records.js';
import { first } from '../db/sql.js';

const JOBS_IN_RECORD = 50;

/** The tender with one transporter's seat and awards alone, so that its read costs the same at any size. */
export async function findOwnTender(tx, requestId, { companyId, companyName }) {
  const own = (table, rest = '') =>
    tx.query(
      `select * from ${table} where request_id = $1 and transporter_company_id = $2 ${rest}`,
      [requestId, companyId],
    );
  const [request, [invitation], [quote = null], awards] = await Promise.all([
    findRecord(tx, 'requests', requestId),
    own('invitations'),
    own('quotes', 'and is_latest'),
    own('awards', 'order by seq'),
  ]);
  const seat = { invitation, quote, transporterName: companyName };
  return invitation && { request, seats: new Map([[companyId, seat]]), awards };
}

/** The groups and then the transporters that a draft names, of those that can still be invited. */
export const findDraftInvitees = (tx, { companyId, draftGroupIds, draftInvitedIds }) =>
  tx.query(
    `(select name from groups where id = any($2::uuid[]) and deleted_at is null order by name)
     union all
     (select c.name from transporter_links l join companies c on c.id = l.transporter_company_id
       where l.shipper_company_id = $1 and l.status = 'active' and l.transporter_company_id =
         any(array(select coalesce(joined_as, id) from companies where id = any($3::uuid[])))
       order by c.name)`,
    [companyId, draftGroupIds, draftInvitedIds],
  );

/** The ids of this request's invitees that its shipper has blocked. */
export async function findBlockedIds(tx, { request, seats }) {
  const links = await tx.query(
    `select transporter_company_id from transporter_links
     where shipper_company_id = $1 and transporter_company_id = any($2::uuid[]) and status = 'blocked'`,
    [request.companyId, [...seats.keys()]],
  );
  return new Set(links.map(({ transporterCompanyId }) => transporterCompanyId));
}

/** A ranked quote's place, in the order of domain/ranking.js. */
export async function findRank(tx, quote) {
  const { amountTotal, reachedTurn } = standingOf(quote);
  const { rank } = await first(
    tx.query(
      `select count(*) + 1 as rank from quotes
       where request_id = $1 and is_latest and status in ('active', 'won', 'lost')
         and (case when turn_before_offer is null then amount_total else revised_from end,
           coalesce(turn_before_offer, reached_turn)) < ($2::numeric, $3::int)`,
      [quote.requestId, amountTotal, reachedTurn],
    ),
  );
  return rank;
}

/** For each ranking row: how its transporter's latest jobs for this shipper went, and whom to call. */
export const findBidders = (tx, shipperId, rows) =>
  tx.query(
    `select q.transporter_company_id, jobs.*,
       (select phone from users where company_id = q.transporter_company_id and removed_at is null
         order by id = q.created_by desc, is_founder desc, created_at limit 1) as contact_phone
     from quotes q, lateral (
       select count(on_time) as delivered_count, count(*) filter (where on_time) as on_time_count,
         count(*) filter (where end_kind = 'backed_out') as back_out_count
       from (
         select on_time, end_kind from awards
         where transporter_company_id = q.transporter_company_id and shipper_company_id = $1
         order by seq desc limit ${JOBS_IN_RECORD}
       ) latest
     ) jobs
     where q.id = any($2::uuid[])`,
    [shipperId, rows.map(({ quoteId }) => quoteId)],
  );
