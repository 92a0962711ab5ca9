import { sql } from './sql.js';

// domain/ledger.js in SQL, for an award `a`: for sums and filters over more rows than can be read.

export const indianDay = (instant) => sql`(${instant} at time zone interval '05:30')::date`;

/** The sum of a money column, as money also where there are no rows. */
export const sumOf = (amounts) => sql`coalesce(sum(${amounts}), 0)::numeric(20, 2)`;

export const OWED = sql`greatest(a.cost - a.paid, 0)`;

/** What was paid beyond the cost is to be returned, so it is not received. */
export const RECEIVED = sql`least(a.paid, a.cost)`;

/** Something is owed, or is to be returned. The indexes of unsettled awards have this condition. */
export const IS_UNSETTLED = sql`a.cost <> a.paid`;

const BALANCE_DUE_ON = sql`coalesce(
  ${indianDay(sql`a.delivered_at`)} + a.balance_days, ${indianDay(sql`a.ended_at`)})`;

/** Something that was due by that day is unpaid. With yesterday, that is "overdue". */
export const isDueBy = (day) => sql`(${IS_UNSETTLED} and a.paid < case
  when ${BALANCE_DUE_ON} <= ${day}::date then a.cost
  when ${indianDay(sql`coalesce(a.loaded_at, a.delivered_at)`)} <= ${day}::date
    then least(a.cost, round(a.amount * a.advance_pct / 100, 2))
  else 0 end)`;
