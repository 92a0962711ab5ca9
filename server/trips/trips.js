import { isDriver, isShipper } from '#domain/access.js';
import { ensure, Refusal } from '#domain/errors.js';
import { earnedOn } from '#domain/ledger.js';
import { latenessHours } from '#domain/requests.js';
import { MINUTE, msBetween } from '#domain/time.js';
import {
  canUndoOwnStatus,
  clampTripTime,
  isUnderWay,
  progressOf,
  requestStateOf,
  statusesAllowed,
  timeOfStatus,
  tripStep,
} from '#domain/trip.js';
import { runningJob } from '../bidding/index.js';
import { findRecord } from '../db/records.js';
import { findOwn, ownAwardRecord } from '../writes/ownership.js';
import { NO_DRIVER_LINK } from './driverLinks.js';
import { findTripEvents } from './jobRecords.sql.js';

/** Positions come two minutes apart. One after this long a silence starts the sharing anew. */
const SHARING_ENDS_AFTER = 30 * MINUTE;

/** Why something cannot be done at each step of a trip. */
const REFUSAL_AT_STEP = {
  confirm: 'confirm_first',
  assign: 'assign_first',
  load: 'load_first',
  travel: 'already_loaded',
  delivered: 'already_delivered',
};

function ensureAtStep(isRightStep, job) {
  if (!isRightStep) throw new Refusal(REFUSAL_AT_STEP[tripStep(job)]);
}

export async function standingEvents(tx, job) {
  const events = await findTripEvents(tx, job.requestId);
  return events.filter((event) => event.awardId === job.id && !event.undoneAt);
}

function applyProgress(tender, job, events) {
  const progress = progressOf(events);
  const { deliveredAt } = progress;
  const onTime = deliveredAt && latenessHours({ ...tender.request, deliveredAt }) === 0;
  tender.changeAward(job, { ...progress, onTime, earnedOn: earnedOn({ ...job, ...progress }) });
  // Quietly, because the other invitees are told nothing of the winner's trip.
  tender.changeRequest({ state: requestStateOf(progress) }, undefined, { quietly: true });
  tender.emit({ type: 'trip.event', status: progress.tripStatus }, [tender.seatOf(job)]);
}

/** A position that waited on the phone never replaces a newer one. */
function movePosition({ unit, tender }, job, position) {
  if (job.position && job.position.at > position.at) return;
  unit.change('awards', job, { position });
  tender.emit({ type: 'position.updated', position });
}

async function addTripEvent(context, job, report, action) {
  const { tender, tx, viewer, now } = context;
  const { status, reason, note, lat, lon, senderRef } = report;
  const earlier = await standingEvents(tx, job);
  const values = {
    awardId: job.id,
    status,
    reason: (status === 'delayed' && reason) || null,
    note: note ?? null,
    lat: lat ?? null,
    lon: lon ?? null,
    at: timeOfStatus(report, job, earlier, now),
    receivedAt: now,
    senderRef: senderRef ?? null,
    byShipper: isShipper(viewer),
    isByDriver: isDriver(viewer),
    createdBy: viewer.id,
  };
  const event = tender.create('trip_events', tender.seatOf(job), values, action);
  applyProgress(tender, job, [...earlier, event]);
  if (lat !== undefined && lon !== undefined)
    movePosition(context, job, { lat, lon, at: event.at });
  return event;
}

/** A truck or driver that is on the job stays on it, though deleted from the fleet since. */
function findForJob(context, job, table, field) {
  const id = context.input[field] ?? job[field];
  ensure(id, 'required', { field });
  return id === job[field] ? findRecord(context.tx, table, id) : findOwn(context, table, id, field);
}

export async function assignTruck(context) {
  const { tender } = context;
  const job = runningJob(context);
  ensureAtStep(isUnderWay(job), job);
  const truck = await findForJob(context, job, 'trucks', 'truckId');
  const driver = await findForJob(context, job, 'drivers', 'driverId');
  const patch = {
    truckId: truck.id,
    truckNumber: truck.number,
    driverId: driver.id,
    driverName: driver.name,
    driverPhone: driver.phone,
  };
  const differs = (field) => patch[field] !== job[field];
  const isOtherDriver = ['driverId', 'driverPhone'].some(differs);
  if (isOtherDriver) tender.changeAward(job, NO_DRIVER_LINK);
  if (job.truckId && (isOtherDriver || differs('truckNumber'))) {
    tender.tellShipper('truck_changed', tender.seatOf(job));
  }
  return tender.changeAward(job, patch, 'award.assigned');
}

export function reportStatus(context) {
  const { tender, input } = context;
  const job = runningJob(context);
  ensureAtStep(statusesAllowed(job).includes(input.status), job);
  tender.tellShipper('trip_status', tender.seatOf(job), { status: input.status });
  return addTripEvent(context, job, input, 'trip.reported');
}

/** Only the start of sharing is audited, in the transporter's own log. */
export function reportPosition(context) {
  const { unit, input, now } = context;
  const job = runningJob(context);
  ensureAtStep(isUnderWay(job), job);
  const position = { ...input, at: clampTripTime(input.at, job.awardedAt, now) };
  if (!job.positionHeardAt || msBetween(job.positionHeardAt, now) > SHARING_ENDS_AFTER) {
    unit.audit('awards', job.id, { action: 'award.position_shared' });
  }
  unit.change('awards', job, { positionHeardAt: now });
  movePosition(context, job, position);
  return position;
}

export function markDelivered(context) {
  const { tender, input } = context;
  const job = runningJob(context);
  ensure(!job.deliveredAt, 'already_delivered');
  tender.tell(tender.seatOf(job), 'trip_corrected', { reason: input.reason });
  const event = { status: 'reached', note: input.reason, at: input.at };
  return addTripEvent(context, job, event, 'trip.marked_delivered');
}

/** The transporter may undo its own last status for a while; the Director at any time, with a reason. */
export async function undoStatus(context) {
  const { tender, tx, viewer, input, now } = context;
  const { record: event, award: job } = await ownAwardRecord(context, 'trip_events');
  ensure(!job.endedAt, 'job_ended');
  const events = await standingEvents(tx, job);
  ensure(events.at(-1)?.id === event.id, 'not_last_status');
  const seat = tender.seatOf(job);
  if (isShipper(viewer)) {
    ensure(input.reason, 'reason_required', { field: 'reason' });
    tender.tell(seat, 'trip_corrected', { reason: input.reason });
  } else {
    ensure(canUndoOwnStatus(event, now), 'undo_too_late');
    tender.tellShipper('trip_undone', seat, { status: event.status });
  }
  const patch = {
    status: event.status,
    undoneAt: now,
    undoneBy: viewer.id,
    undoReason: input.reason ?? null,
  };
  tender.change('trip_events', seat, event, patch, 'trip.undone');
  applyProgress(tender, job, events.slice(0, -1));
  return event;
}
