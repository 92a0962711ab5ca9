import { isAuction } from '#domain/requests.js';
import { tellSeatsApart } from '../db/namesakes.js';
import { first } from '../db/sql.js';

const REQUESTS = `
  select r.*, (select name from companies where id = r.company_id) as shipper_name
  from requests r where r.id = any($1::uuid[]) order by r.id`;

const OF_REQUESTS = 'request_id = any($1::uuid[])';

const lockOf = ({ skipLocked } = {}) => `for no key update ${skipLocked ? 'skip locked' : ''}`;

// Setting one moves no version, so these are always read.
const RUNNING_AUTO_BIDS = `
  select a.*, u.name as set_by_name, u.removed_at is null and u.can_see_prices as owner_may_quote
  from auto_bids a join users u on u.id = a.set_by
  where a.request_id = any($1::uuid[]) and a.state = 'on'`;

export const findAutoBids = (tx, ids) => tx.query(RUNNING_AUTO_BIDS, [ids]);

// The lock is taken in a statement of its own: one that also read the quotes would see stale ones.
async function assemble(tx, requestsSql, ids) {
  const [requests, invitations, quotes, awards, autoBids] = await Promise.all([
    tx.query(requestsSql, [ids]),
    tx.query(
      `select i.*, c.name as transporter_name, c.closed_at is not null as has_closed
       from invitations i, lateral (select * from companies where id = i.transporter_company_id limit 1) c
       where ${OF_REQUESTS} order by i.seq`,
      [ids],
    ),
    tx.query(`select * from quotes where ${OF_REQUESTS} and is_latest`, [ids]),
    tx.query(`select * from awards where ${OF_REQUESTS} order by seq`, [ids]),
    findAutoBids(tx, ids),
  ]);
  const tenders = new Map(
    requests.map((request) => [
      request.id,
      { request, seats: new Map(), awards: [], autoBids: [] },
    ]),
  );
  for (const { transporterName, hasClosed, ...invitation } of invitations) {
    const seat = { invitation, transporterName, hasClosed, quote: null };
    tenders.get(invitation.requestId)?.seats.set(invitation.transporterCompanyId, seat);
  }
  for (const quote of quotes) {
    const seat = tenders.get(quote.requestId)?.seats.get(quote.transporterCompanyId);
    if (seat) seat.quote = quote;
  }
  for (const award of awards) tenders.get(award.requestId)?.awards.push(award);
  for (const autoBid of autoBids) tenders.get(autoBid.requestId)?.autoBids.push(autoBid);
  // Only an auction's writes send its ranking out.
  const isBidIn = ({ request }) => isAuction(request) && request.state === 'open';
  const all = [...tenders.values()];
  await Promise.all(all.filter(isBidIn).map((tender) => tellSeatsApart(tx, tender)));
  return all;
}

export const lockTenders = (tx, ids, options) =>
  assemble(tx, `${REQUESTS} ${lockOf(options)}`, ids);

export const lockVersions = (tx, ids, options) =>
  tx.query(
    `select id, version from requests where id = any($1::uuid[]) order by id ${lockOf(options)}`,
    [ids],
  );

export const findTenders = (tx, ids) => assemble(tx, REQUESTS, ids);

export const findTender = (tx, id) => first(findTenders(tx, [id]));

/** Those that the clock changes by then: all, or those that one company takes part in. */
export const findDueRequests = (db, until, companyId = null) =>
  db.query(
    `select id, due_at, coalesce(auction_ends_at, deadline) as closes_at from requests r
     where due_at <= $1 and ($2::uuid is null or company_id = $2 or (
       select true from invitations where request_id = r.id and transporter_company_id = $2))`,
    [until, companyId],
  );

/**
 * Per request: the median awarded rate on its route for its shipper, and how many loads that is.
 * The trucks of a lot count as one, at their mean.
 */
export const findRouteMedians = (tx, requestIds, since) =>
  tx.query(
    `select unnest(r.ids) as request_id, history.*
     from (
       select company_id, route_key, array_agg(id) as ids from requests
       where id = any($1::uuid[]) group by 1, 2
     ) r, lateral (
       select count(*) as samples,
         (percentile_disc(0.5) within group (order by rate_per_kg)
           + percentile_disc(0.5) within group (order by rate_per_kg desc)) / 2 as median
       from (
         select avg(rate_per_kg) as rate_per_kg from awards
         where shipper_company_id = r.company_id and route_key = r.route_key
           and ended_at is null and awarded_at >= $2
         group by coalesce(lot_id, id)
       ) loads
     ) history`,
    [requestIds, since],
  );
