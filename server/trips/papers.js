import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import { canMarkPaper, canOpenPaper, canRemovePaper, isShipper } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { PAPER_TYPES, paperKindsOf, showsPriceByDefault } from '#domain/papers.js';
import { runningAward } from '#domain/tender.js';
import { clampTripTime, isRunning } from '#domain/trip.js';
import { runningJob } from '../bidding/index.js';
import { paperFile, papersFolder, syncToDisk } from '../config/dataFolder.js';
import { findRecord } from '../db/records.js';
import { ownAwards, ownTender } from '../writes/ownership.js';
import { findTender } from '../writes/tenders.sql.js';
import { findDocuments } from './jobRecords.sql.js';

/** The file and its name are on disk before the row commits, so no row ever lacks its file. */
async function store({ config: { dataDir } }, id, bytes) {
  await mkdir(papersFolder(dataDir), { recursive: true });
  await writeFile(paperFile(dataDir, id), bytes, { flush: true, mode: 0o600 });
  await syncToDisk(papersFolder(dataDir));
}

/**
 * A transporter has the papers of its own jobs. One that the shipper added before any award may be
 * about a rival, so the winner gets it only if it shows no price.
 */
export function isPaperFor(viewer, awards, paper) {
  if (isShipper(viewer)) return true;
  if (paper.awardId) return awards.some(({ id }) => id === paper.awardId);
  return !paper.showsPrice && awards.some(isRunning);
}

async function ownPaper(context) {
  const paper = await findRecord(context.tx, 'documents', context.id);
  const awards = ownAwards(context);
  found(isPaperFor(context.viewer, awards, paper));
  const award = awards.find(({ id }) => id === paper.awardId);
  return { paper, award, seat: award && context.tender.seatOf(award) };
}

/** Upload tasks follow from the kinds of paper that a job has. */
function noteKinds(tender, award, papers) {
  const own = papers.filter((paper) => paper.awardId === award.id);
  tender.changeAward(award, { paperKinds: paperKindsOf(own) });
}

export async function addPaper(context) {
  const { app, tender, tx, viewer, input, file, now } = context;
  const award = isShipper(viewer) ? runningAward(ownTender(context)) : runningJob(context);
  ensure(file, 'required', { field: 'file' });
  const type = await fileTypeFromBuffer(file.buffer).catch(() => undefined);
  ensure(PAPER_TYPES.includes(type?.mime), 'unsupported_file', { field: 'file' });
  const papers = await findDocuments(tx, tender.request.id);
  const limit = LIMITS.papersPerRequest;
  ensure(papers.length < limit, 'too_many', { field: 'file', params: { limit } });

  const id = randomUUID();
  await store(app, id, file.buffer);
  const seat = award && tender.seatOf(award);
  const values = {
    id,
    awardId: award?.id ?? null,
    kind: input.kind,
    contentType: type.mime,
    size: file.size,
    showsPrice: input.showsPrice ?? showsPriceByDefault(input.kind),
    uploadedBy: viewer.id,
    uploaderCompanyId: viewer.companyId,
    senderRef: input.senderRef ?? null,
    createdAt: clampTripTime(input.at, award?.awardedAt ?? tender.request.createdAt, now),
    removed: false,
  };
  const paper = tender.create('documents', seat, values, 'document.added');
  if (!award) return paper;
  noteKinds(tender, award, [...papers, paper]);
  if (isShipper(viewer)) tender.tell(seat, 'paper_added', { kind: paper.kind });
  else tender.tellShipper('paper_added', seat, { kind: paper.kind });
  return paper;
}

export async function markPaper(context) {
  const { tender, viewer, input } = context;
  const { paper, seat } = await ownPaper(context);
  ensure(!paper.removed, 'paper_removed');
  ensure(canMarkPaper(viewer, paper), 'forbidden');
  return tender.change('documents', seat, paper, { kind: paper.kind, ...input }, 'document.marked');
}

export async function removePaper(context) {
  const { tender, tx, viewer, input } = context;
  const { paper, award, seat } = await ownPaper(context);
  ensure(!paper.removed, 'paper_removed');
  ensure(canRemovePaper(viewer, paper), 'forbidden');
  const patch = { kind: paper.kind, removed: true, removedReason: input.reason };
  tender.change('documents', seat, paper, patch, 'document.removed');
  if (!award) return paper;
  const papers = await findDocuments(tx, paper.requestId);
  noteKinds(
    tender,
    award,
    papers.filter(({ id }) => id !== paper.id),
  );
  if (isShipper(viewer))
    tender.tell(seat, 'paper_removed', { kind: paper.kind, reason: input.reason });
  return paper;
}

export async function openPaper(context) {
  const { app, tx, viewer, id } = context;
  const paper = found(await findRecord(tx, 'documents', id));
  const tender = await findTender(tx, paper.requestId);
  found(isPaperFor(viewer, ownAwards({ viewer, tender }), paper));
  ensure(canOpenPaper(viewer, paper), isShipper(viewer) ? 'forbidden' : 'not_found');
  const extension = paper.contentType.split('/')[1];
  const name = `${tender.request.number}-${paper.kind}.${extension}`;
  return { paper, name, content: await readFile(paperFile(app.config.dataDir, paper.id)) };
}
