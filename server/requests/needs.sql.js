import { LIMITS } from '#domain/limits.js';
import { ANY_NEED } from '#domain/needs.js';
import { dayOf } from '#domain/time.js';
import { isDueBy } from '../db/ledgerParts.js';
import { run, sql } from '../db/sql.js';

// A `desk` is `{ companyId, needs, now }`: one shipper, and the needs that the viewer attends to.

/** The ids of the requests with each need. Each starts from an index of what is unfinished, and may repeat an id. */
function idsByNeed({ companyId, now }) {
  const today = dayOf(now);
  const inState = (state) =>
    sql`select id from requests r where r.company_id = ${companyId} and r.state = ${state}`;
  const isConfirmed = sql`(select confirmed_at is not null from awards
    where request_id = r.id and ended_at is null)`;
  const isLate = sql`r.expected_delivery < ${now}`;
  return {
    // One with no quotes needs a decision too, until its day has passed.
    award: sql`${inState('closed')} and (r.quote_count > 0 or r.load_date >= ${today}::date)`,
    confirmation: sql`${inState('awarded')} and not ${isConfirmed}`,
    truck: sql`${inState('awarded')} and r.load_date <= ${today}::date and ${isConfirmed}`,
    late: sql`${inState('awarded')} and ${isLate} union all ${inState('in_transit')} and ${isLate}`,
    claim: sql`select request_id from claims
      where shipper_company_id = ${companyId} and state = 'open'`,
    payment: sql`select a.request_id from awards a
      where a.shipper_company_id = ${companyId} and ${isDueBy(today)}`,
  };
}

/** Rows of `(id, need)`, with `each` applied to those of one need. */
function needRows(desk, each = sql``) {
  const ids = idsByNeed(desk);
  return desk.needs.reduce(
    (rows, need) =>
      sql`${rows} union all (select id, ${need}::text from (${ids[need]}) one (id) ${each})`,
    sql`select null::uuid as id, null::text as need where false`,
  );
}

/** A condition on a request `r`. A need that is not the viewer's matches nothing. */
export function hasNeed(desk, wanted) {
  const needs = desk.needs.filter((need) => wanted === ANY_NEED || need === wanted);
  return sql`r.id = any(array(select id from (${needRows({ ...desk, needs })}) needing))`;
}

/** A row for each need that any request has, and one for all needs together. */
export const countNeeds = (tx, desk) =>
  run(
    tx,
    sql`select coalesce(need, ${ANY_NEED}) as kind, least(count(distinct id), ${LIMITS.countCap}) as count
      from (${needRows(desk, sql`limit ${LIMITS.countCap}`)}) needing group by rollup (need)`,
  );

export const findNeeds = (tx, desk, requestIds) =>
  run(tx, needRows(desk, sql`where id = any(${requestIds}::uuid[])`));
