import { randomBytes } from 'node:crypto';
import { ensure } from '#domain/errors.js';
import { canHaveDriverLink } from '#domain/trip.js';
import { runningJob } from '../bidding/index.js';
import { findRecord } from '../db/records.js';
import { first } from '../db/sql.js';

// In hex, since chat apps cut a link short at a closing dash or underscore.
const newCode = () => randomBytes(16).toString('hex');
const CODE = /^[\da-f]{32}$/;

export const NO_DRIVER_LINK = { driverLinkCode: null, driverLinkBy: null };

/** Like an invitation, a link ends with the membership of whoever made it. */
async function hasStandingLink(tx, job, now) {
  if (!job?.driverLinkCode || !canHaveDriverLink(job, now)) return false;
  return !(await findRecord(tx, 'users', job.driverLinkBy)).removedAt;
}

// The code follows the #, so it reaches no proxy's log and no chat app's preview.
const urlOf = (app, job) => `${app.publicUrl}/driver/#${job.driverLinkCode}`;

export const driverLinkOf = async ({ app, tx, now }, job) =>
  (await hasStandingLink(tx, job, now)) ? urlOf(app, job) : null;

/** The viewer whom a link's code stands for, or nothing. */
export async function findDriver(db, code, now) {
  if (!CODE.test(code)) return undefined;
  const job = await first(db.query('select * from awards where driver_link_code = $1', [code]));
  if (!(await hasStandingLink(db, job, now))) return undefined;
  const { driverId: id, driverName: name, transporterCompanyId: companyId, requestId } = job;
  return { role: 'driver', id, name, companyId, requestId, linkCode: code };
}

/** Audited in the transporter's own log, and without the code. */
function changeLink({ unit, tender }, job, patch, action) {
  tender.changeAward(job, patch);
  unit.audit('awards', job.id, { action, subject: job.driverName });
}

/** Gives the link that stands, so that a second tap does not end the one already sent. */
export async function makeDriverLink(context) {
  const { app, tx, viewer, now } = context;
  const job = runningJob(context);
  ensure(job.driverId, 'assign_first');
  ensure(canHaveDriverLink(job, now), 'already_delivered');
  if (!(await hasStandingLink(tx, job, now))) {
    const link = { driverLinkCode: newCode(), driverLinkBy: viewer.id };
    changeLink(context, job, link, 'award.driver_link_made');
  }
  return { driverUrl: urlOf(app, job) };
}

export function endDriverLink(context) {
  const job = runningJob(context);
  if (job.driverLinkCode) changeLink(context, job, NO_DRIVER_LINK, 'award.driver_link_ended');
  return { driverUrl: null };
}
