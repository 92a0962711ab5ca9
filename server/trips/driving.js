import { ensure, found } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { runningAward } from '#domain/tender.js';
import { canUndoOwnStatus, isUnderWay, statusesOffered } from '#domain/trip.js';
import { findRecord } from '../db/records.js';
import { findTender } from '../writes/tenders.sql.js';
import { findDocuments } from './jobRecords.sql.js';
import { addPaper } from './papers.js';
import { standingEvents, undoStatus } from './trips.js';

// What a driver does by its link. The viewer is the one that driverLinks.js finds.

/** The link is checked again, since it may have ended while the call waited or its photo came. */
function jobOfLink(tender, viewer) {
  const job = runningAward(found(tender?.request.id === viewer.requestId && tender));
  ensure(job?.driverLinkCode === viewer.linkCode, 'unauthenticated');
  return job;
}

/** One of the transporter's own services, on the link's job. */
export const onOwnJob = (run) => (context) =>
  run(context, jobOfLink(context.tender, context.viewer));

async function ownProofs({ tx, viewer }) {
  const papers = await findDocuments(tx, viewer.requestId);
  return papers.filter(({ uploadedBy }) => uploadedBy === viewer.id);
}

export async function describeTrip(context) {
  const { tx, viewer, now } = context;
  const tender = await findTender(tx, viewer.requestId);
  const job = jobOfLink(tender, viewer);
  const [events, proofs, consignee] = await Promise.all([
    standingEvents(tx, job),
    ownProofs(context),
    findRecord(tx, 'consignees', tender.request.consigneeId),
  ]);
  const last = events.at(-1);
  return {
    ...tender.request,
    consigneeName: consignee.name,
    truckNumber: job.truckNumber,
    driverName: job.driverName,
    tripStatus: job.tripStatus,
    nextStatuses: statusesOffered(job),
    lastEvent: last ?? null,
    canUndo: last?.createdBy === viewer.id && canUndoOwnStatus(last, now),
    isUnderWay: isUnderWay(job),
    canSendProof: Boolean(job.loadedAt ?? job.deliveredAt),
    proofCount: proofs.filter(({ removed }) => !removed).length,
  };
}

export async function undoOwnStatus(context, job) {
  const { tx, viewer, id } = context;
  const event = await findRecord(tx, 'trip_events', id);
  found(event.awardId === job.id && event.createdBy === viewer.id);
  return undoStatus(context);
}

export async function addProof(context, job) {
  ensure(job.loadedAt ?? job.deliveredAt, 'load_first');
  // A link that was passed on cannot use up the room that the job's other papers need.
  const limit = LIMITS.papersPerDriver;
  const sent = await ownProofs(context);
  ensure(sent.length < limit, 'too_many', { field: 'file', params: { limit } });
  return addPaper({ ...context, input: { ...context.input, kind: 'pod' } });
}
