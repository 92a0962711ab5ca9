import { isShipper } from '#domain/access.js';
import { found } from '#domain/errors.js';
import { awardsOf } from '#domain/tender.js';
import { findRecord } from '../db/records.js';

// Every record that a caller names is reached through here, and answers 404 unless it is theirs.

export async function findOwn({ tx, viewer, id: pathId }, table, id = pathId, field = undefined) {
  const record = await findRecord(tx, table, id);
  const ownerId = record?.companyId ?? record?.shipperCompanyId;
  return found(ownerId === viewer.companyId && !record.deletedAt && record, field);
}

export function ownTender({ tender, viewer }) {
  return found(tender?.request.companyId === viewer.companyId && tender);
}

export const ownSeat = ({ tender, viewer }) => found(tender?.seats.get(viewer.companyId));

/** The awards that the viewer may know of, oldest first: a shipper's all, a transporter's own. */
export function ownAwards(context) {
  if (isShipper(context.viewer)) return ownTender(context).awards;
  ownSeat(context);
  return awardsOf(context.tender, context.viewer.companyId);
}

/** A payment, trip status or paper, with the award that it belongs to. */
export async function ownAwardRecord(context, table) {
  const awards = ownAwards(context);
  const record = await findRecord(context.tx, table, context.id);
  return { record, award: found(awards.find(({ id }) => id === record.awardId)) };
}
