import { NAMES_OF_REQUEST } from '../db/requestParts.js';
import { first, run, sql } from '../db/sql.js';

const LOAD = sql`
  r.id as request_id, r.number, r.pickup, r.drop, r.weight_kg, r.truck_type, r.load_date, r.mode,
  r.expected_delivery, r.auction_starts_at, coalesce(r.auction_ends_at, r.deadline) as closes_at,
  ${NAMES_OF_REQUEST}`;

// A quote task lapses when it falls due.
const tasksOf = (companyId, now) => sql`
  from invitations i, lateral (
    select task->>'type' as type, task->>'paperKind' as paper_kind, task->>'dueAt' as due_at,
      concat_ws(' ', task->>'dueAt', i.id, task->>'paperKind') collate "C" as position
    from jsonb_array_elements(i.tasks) task
  ) t
  where i.transporter_company_id = ${companyId} and i.tasks <> '[]'
    and (t.type <> 'quote' or t.due_at collate "C" > ${now})`;

export const findTasks = (tx, companyId, { now, cursor = '', limit }) =>
  run(
    tx,
    sql`select page.*, ${LOAD} from (
        select t.*, i.request_id as id, i.outcome ${tasksOf(companyId, now)}
          and t.position > ${cursor} order by t.position limit ${limit + 1}
      ) page join requests r on r.id = page.id order by page.position`,
  );

export const countTasks = async (tx, companyId, now) =>
  (await first(run(tx, sql`select count(*) ${tasksOf(companyId, now)}`))).count;

export const findOngoing = (tx, companyId) =>
  run(
    tx,
    sql`select i.ongoing as type, ${LOAD},
        (select trip_status from awards where request_id = r.id and ended_at is null) as trip_status
      from invitations i join requests r on r.id = i.request_id
      where i.transporter_company_id = ${companyId} and i.ongoing is not null
      order by i.ongoing, closes_at`,
  );
