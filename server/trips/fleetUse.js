import { fleetOf } from '../directory/index.js';

const RECENT_JOBS = 100;

const findOtherJobs = (tx, { id, transporterCompanyId }) =>
  tx.query(
    `select a.truck_id, a.driver_id, (select number from requests where id = a.request_id),
       (select name from companies where id = a.shipper_company_id) as shipper_name
     from awards a
     where transporter_company_id = $1 and id <> $2
       and truck_id is not null and delivered_at is null and ended_at is null
     order by seq`,
    [transporterCompanyId, id],
  );

const findLastPairs = (tx, { transporterCompanyId }) =>
  tx.query(
    `select truck_id, driver_id from (
       select truck_id, driver_id, seq from awards
       where transporter_company_id = $1 and truck_id is not null
       order by seq desc limit ${RECENT_JOBS}
     ) recent
     group by truck_id, driver_id order by max(seq) desc`,
    [transporterCompanyId],
  );

/** What a job's pickers need: the fleet, who is on another job, and who last went together. */
export async function fleetForJob(context, job) {
  const [fleet, otherJobs, lastPairs] = await Promise.all([
    fleetOf(context),
    findOtherJobs(context.tx, job),
    findLastPairs(context.tx, job),
  ]);
  return { fleet, otherJobs, lastPairs };
}
