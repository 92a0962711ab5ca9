import { NAMES_OF_REQUEST, OWN_JOB } from '../db/requestParts.js';
import { run, sql } from '../db/sql.js';

// `stamp` changes with whatever makes a phone's saved copy of the request out of date, money aside.
const REQUEST = sql`
  r.id as request_id, r.number, r.pickup, r.drop, r.weight_kg, r.truck_type, r.truck_count, r.load_date, r.mode,
  r.expected_delivery, r.auction_starts_at, coalesce(r.auction_ends_at, r.deadline) as closes_at,
  ${NAMES_OF_REQUEST}, i.outcome, job.truck_number, job.driver_name, job.trip_status,
  left(md5(row(r.revision, i.outcome, i.tasks, job.truck_number, job.driver_phone, job.trip_status,
    job.paper_kinds)::text), 8) as stamp`;

// A quote task lapses when it falls due.
const tasksOf = (companyId, { now, searched }) => sql`
  select i.id, t.*, t.type = 'upload' and t.due_at <= ${now} as is_overdue_paper
  from invitations i left join requests r on r.id = i.request_id, lateral (
    select task->>'type' as type, task->>'paperKind' as paper_kind, task->>'dueAt' collate "C" as due_at
    from jsonb_array_elements(i.tasks) task
  ) t
  where i.transporter_company_id = ${companyId} and i.tasks <> '[]'
    and (t.type <> 'quote' or t.due_at > ${now}) ${searched}`;

export const findTasks = (tx, companyId, filter) =>
  run(
    tx,
    sql`select page.*, ${REQUEST} from (
        select * from (
          select *, concat_ws(' ', case when is_overdue_paper and ${filter.overduePapers === 'last'} then '~' end,
            due_at, id, paper_kind) collate "C" as position
          from (${tasksOf(companyId, filter)}) task where type = any(${filter.types}::text[])
        ) placed where position > ${filter.cursor ?? ''} order by position limit ${filter.limit + 1}
      ) page
      join invitations i on i.id = page.id join requests r on r.id = i.request_id ${OWN_JOB}
      order by page.position`,
  );

export const countTasksByType = (tx, companyId, filter) =>
  run(
    tx,
    sql`select type, count(*), count(*) filter (where is_overdue_paper) as overdue_papers
      from (${tasksOf(companyId, filter)}) task group by type`,
  );

export const findOngoing = (tx, companyId, { searched }) =>
  run(
    tx,
    sql`select i.ongoing as type, ${REQUEST}
      from invitations i join requests r on r.id = i.request_id ${OWN_JOB}
      where i.transporter_company_id = ${companyId} and i.ongoing is not null ${searched}
      order by i.ongoing, case i.ongoing when 'trip' then r.expected_delivery end, closes_at`,
  );
