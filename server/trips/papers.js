import { canMarkPaper, canOpenPaper, canRemovePaper, isDriver, isShipper } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import {
  isTransportersPaper,
  lrNumberOf,
  paperKindsOf,
  reachesLinkedTruck,
  showsPriceByDefault,
  travelsWithTruck,
} from '#domain/papers.js';
import { runningAward } from '#domain/tender.js';
import { clampTripTime } from '#domain/trip.js';
import { runningJob } from '../bidding/index.js';
import { paperFile } from '../config/dataFolder.js';
import { findRecord } from '../db/records.js';
import { ownAwards, ownTender } from '../writes/ownership.js';
import {
  findAwardsTo,
  findDocuments,
  findLinkedAwardsTo,
  takesPapersFrom,
} from './jobRecords.sql.js';
import { extensionOf, keepPaper, preparePaper } from './paperFiles.js';
import { ensureWithinQuota } from './paperQuota.js';

const isPaperFor = (viewer, awards, paper) =>
  isShipper(viewer) || isTransportersPaper(awards, paper);

/** The request's papers that the viewer has, after those that came to it from its lot. */
export async function papersOf({ tx, viewer }, { id, lotId }, awards) {
  const [own, ofLot] = await Promise.all([
    findDocuments(tx, id),
    lotId && lotId !== id ? findDocuments(tx, lotId) : [],
  ]);
  return [
    ...ofLot.filter((paper) => reachesLinkedTruck(awards.at(-1), paper)),
    ...own.filter((paper) => isPaperFor(viewer, awards, paper)),
  ];
}

export const paperUpload = {
  bytes: LIMITS.paperBytes,
  admit: async ({ app, viewer, id }) => found(await takesPapersFrom(app.db, id, viewer.companyId)),
  prepare: preparePaper,
};

async function ownPaper(context) {
  const paper = await findRecord(context.tx, 'documents', context.id);
  const awards = ownAwards(context);
  found(isPaperFor(context.viewer, awards, paper));
  ensure(!paper.removed, 'paper_removed');
  const award = awards.find(({ id }) => id === paper.awardId);
  return { paper, award, seat: award && context.tender.seatOf(award) };
}

/** A job's upload tasks and LR number follow from its papers, of which `paper` has just changed. */
async function updateJob({ tx, tender }, award, paper) {
  const stored = await findDocuments(tx, paper.requestId);
  const papers = new Map([...stored, paper].map((one) => [one.id, one]));
  const own = [...papers.values()].filter(({ awardId }) => awardId === award.id);
  tender.changeAward(award, { paperKinds: paperKindsOf(own), lrNumber: lrNumberOf(own) });
}

function tellOtherSide({ tender, viewer }, seat, type, params) {
  if (isShipper(viewer)) tender.tell(seat, type, params);
  else tender.tellShipper(type, seat, params);
}

export async function addPaper(context) {
  const { app, tender, tx, viewer, input, file, now } = context;
  const { kind } = input;
  const award = isShipper(viewer) ? runningAward(ownTender(context)) : runningJob(context);
  const papers = await findDocuments(tx, tender.request.id);
  const limit = LIMITS.papersPerRequest;
  ensure(papers.length < limit, 'too_many', { field: 'file', params: { limit } });
  await ensureWithinQuota(context);

  await keepPaper(app, file);
  const seat = award && tender.seatOf(award);
  const values = {
    id: file.id,
    awardId: award?.id ?? null,
    kind,
    contentType: file.contentType,
    size: file.size,
    fileName: file.fileName,
    lrNumber: (kind === 'lr' && input.lrNumber) || null,
    showsPrice: travelsWithTruck(kind) || (input.showsPrice ?? showsPriceByDefault(kind)),
    uploadedBy: viewer.id,
    isByDriver: isDriver(viewer),
    uploaderCompanyId: viewer.companyId,
    senderRef: input.senderRef ?? null,
    createdAt: clampTripTime(input.at, award?.awardedAt ?? tender.request.createdAt, now),
    receivedAt: now,
    removed: false,
  };
  const paper = tender.create('documents', seat, values, 'document.added');
  if (!award) return paper;
  await updateJob(context, award, paper);
  tellOtherSide(context, seat, 'paper_added', { kind });
  return paper;
}

/** Changes whether the paper shows a price, its LR number, or both. */
export async function editPaper(context) {
  const { tender, viewer, input } = context;
  const { showsPrice, lrNumber } = input;
  const { paper, award, seat } = await ownPaper(context);
  const change = (patch, action) =>
    tender.change('documents', seat, paper, { kind: paper.kind, ...patch }, action);

  if (showsPrice !== undefined) {
    ensure(canMarkPaper(viewer, paper), 'forbidden');
    change({ showsPrice }, 'document.marked');
  }
  if (lrNumber !== undefined) {
    ensure(canRemovePaper(viewer, paper), 'forbidden');
    ensure(paper.kind === 'lr', 'invalid', { field: 'lrNumber' });
    change({ lrNumber }, 'document.numbered');
    if (award) await updateJob(context, award, paper);
  }
  return paper;
}

export async function removePaper(context) {
  const { tender, viewer, input, now } = context;
  const { paper, award, seat } = await ownPaper(context);
  ensure(canRemovePaper(viewer, paper), 'forbidden');
  const { kind } = paper;
  const removal = { removedReason: input.reason, removedBy: viewer.id, removedAt: now };
  tender.change('documents', seat, paper, { kind, removed: true, ...removal }, 'document.removed');
  if (award) {
    await updateJob(context, award, paper);
    tellOtherSide(context, seat, 'paper_removed', { kind, reason: input.reason });
  }
  return { ...paper, removedByName: viewer.name };
}

export async function openPaper(context) {
  const { app, tx, viewer, id } = context;
  const paper = found(await findRecord(tx, 'documents', id));
  const [request, awards, linkedAwards] = await Promise.all([
    findRecord(tx, 'requests', paper.requestId),
    isShipper(viewer) ? [] : findAwardsTo(tx, paper.requestId, viewer.companyId),
    isShipper(viewer) ? [] : findLinkedAwardsTo(tx, paper.requestId, viewer.companyId),
  ]);
  found(
    request.companyId === viewer.companyId ||
      isTransportersPaper(awards, paper) ||
      linkedAwards.some((award) => reachesLinkedTruck(award, paper)),
  );
  ensure(
    canOpenPaper(viewer, paper),
    paper.removed && !isShipper(viewer) ? 'not_found' : 'forbidden',
  );
  const name = `${request.number}-${paper.kind}.${extensionOf(paper.contentType)}`;
  return { paper, name, path: paperFile(app.config.dataDir, paper.id) };
}
