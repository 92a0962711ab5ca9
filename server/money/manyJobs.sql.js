import { run, sql } from '../db/sql.js';
import { companyName } from './parts.sql.js';

/**
 * Locks the viewer's own among these requests, and gives a tender of each with one transporter's
 * seat and every award. A transfer or a bill needs no rival's seat, and there may be 500 of those.
 */
export async function lockJobs({ tx, viewer, adopt }, requestIds, transporterId) {
  const ids = sql`any(${requestIds}::uuid[])`;
  const ofSeat = sql`request_id = ${ids} and transporter_company_id = ${transporterId}`;
  const own = viewer.companyId;
  const [requests, invitations, quotes, awards] = await Promise.all([
    run(
      tx,
      sql`select r.*, ${companyName(sql`r.company_id`)} as shipper_name from requests r
        where r.id = ${ids} and (r.company_id = ${own} or (select true from awards
          where request_id = r.id and transporter_company_id = ${own} limit 1))
        order by r.id for no key update`,
    ),
    run(
      tx,
      sql`select *, ${companyName(transporterId)} as transporter_name from invitations where ${ofSeat}`,
    ),
    run(tx, sql`select * from quotes where ${ofSeat} and is_latest`),
    run(tx, sql`select * from awards where request_id = ${ids} order by seq`),
  ]);
  const tenders = new Map(
    requests.map((request) => [request.id, { request, seats: new Map(), awards: [] }]),
  );
  const quoteOf = new Map(quotes.map((quote) => [quote.requestId, quote]));
  for (const { transporterName, ...invitation } of invitations) {
    const seat = { invitation, transporterName, quote: quoteOf.get(invitation.requestId) ?? null };
    tenders.get(invitation.requestId)?.seats.set(transporterId, seat);
  }
  for (const award of awards) tenders.get(award.requestId)?.awards.push(award);
  return new Map([...tenders].map(([id, tender]) => [id, adopt({ ...tender, isOneOfMany: true })]));
}
