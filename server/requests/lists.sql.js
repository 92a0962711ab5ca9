import { REQUEST_STATES, stateSeenByTransporter } from '#domain/requests.js';
import { NAMES_OF_REQUEST } from '../db/requestParts.js';
import { below, countUpToCap, first, run, sql, when } from '../db/sql.js';
import { hasNeed } from './needs.sql.js';

/** A filter must not tell a loser what the record itself keeps from it. */
function inStateSeenByTransporter(state) {
  const lookAlikes = (isWinner) =>
    REQUEST_STATES.filter((real) => stateSeenByTransporter(real, { isWinner }) === state);
  return sql`and r.state = any(case i.outcome
    when 'won' then ${lookAlikes(true)}::text[] else ${lookAlikes(false)}::text[] end)`;
}

export async function findShipperRequests(tx, desk, filter) {
  const rows = sql`from requests r where r.company_id = ${desk.companyId}
    ${when(filter.need, filter.need && sql`and ${hasNeed(desk, filter.need)}`)}
    ${when(filter.state, sql`and r.state = ${filter.state}`)} ${filter.searched}`;
  return Promise.all([
    run(
      tx,
      sql`select r.*, ${NAMES_OF_REQUEST}, r.number as position ${rows}
        and r.number < ${below(filter.cursor)}::bigint order by r.number desc limit ${filter.limit + 1}`,
    ),
    filter.cursor ? undefined : countUpToCap(tx, rows),
  ]);
}

export const findInvitedRequests = (tx, companyId, filter) =>
  run(
    tx,
    sql`select r.*, ${NAMES_OF_REQUEST}, i.seq as position
      from invitations i join requests r on r.id = i.request_id
      where i.transporter_company_id = ${companyId} and i.outcome <> 'allotted' and i.seq < ${below(filter.cursor)}
        ${when(filter.state, inStateSeenByTransporter(filter.state))} ${filter.searched}
      order by i.seq desc limit ${filter.limit + 1}`,
  );

/** Of each request, the latest award that the company is a party to. */
export const findLatestAwards = (tx, requestIds, companyId) =>
  tx.query(
    `select distinct on (request_id) a.*,
       (select name from companies where id = a.transporter_company_id) as transporter_name
     from awards a
     where request_id = any($1::uuid[]) and $2 in (shipper_company_id, transporter_company_id)
     order by request_id, seq desc`,
    [requestIds, companyId],
  );

export const findRequestNames = (tx, id) =>
  first(run(tx, sql`select ${NAMES_OF_REQUEST} from requests r where r.id = ${id}`));

export const findRequestsInTransit = (tx, companyId) =>
  tx.query(
    `select r.id, r.number, r.pickup, r.drop, r.expected_delivery, a.truck_number, a.trip_status, a.position,
       a.transporter_company_id,
       (select name from companies where id = a.transporter_company_id) as transporter_name
     from requests r join awards a on a.request_id = r.id and a.ended_at is null
     where r.company_id = $1 and r.state = 'in_transit' order by r.number desc`,
    [companyId],
  );

export const findTruckTypesUsed = async (tx, companyId) =>
  (
    await tx.query(
      `select truck_type from (
         select truck_type, number from requests
         where company_id = $1 and truck_type is not null order by number desc limit 100
       ) recent group by truck_type order by max(number) desc`,
      [companyId],
    )
  ).map(({ truckType }) => truckType);

export const findLastPublished = (tx, companyId) =>
  first(
    tx.query(
      `select pickup, terms from requests
       where company_id = $1 and published_at is not null order by number desc limit 1`,
      [companyId],
    ),
  );
