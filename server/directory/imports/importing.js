import { Refusal } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { placeAt } from '../../places/index.js';
import { queuesByKey } from '../../queues.js';
import { loadReplays } from '../../writes/idempotency.js';
import { inWorker } from '../worker.js';
import { KINDS, roomInGroups } from './adding.js';
import { recordSet } from './sameness.js';

// The embedded database runs one transaction at a time, so a quote waits for at most one part.
const ROWS_IN_A_PART = 100;
const ROWS_SHOWN = 100;

// A workbook of a few bytes can claim billions of cells, and the thread that reads it then ends.
export const readFileOf = (kind, { viewer, file }) =>
  inWorker('readImport', { kind, path: file.path, ownPhone: viewer.phone }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    const params = { limit: LIMITS.importUnpackedBytes / MEGABYTE };
    throw new Refusal('import_too_large', { field: 'file', params });
  });

/** Gives the records that are `added`, `existing` or `bad`, and with a `unit` stages the first. */
async function sortOut(context, { kind, takeRoom }, records) {
  const { findSaved, add } = KINDS[kind];
  const readable = records.filter(({ isUnread }) => !isUnread);
  const saved = recordSet(kind, await findSaved(context, readable));
  const sorted = { added: [], existing: [], bad: [] };
  for (const record of records) {
    const exists = record.isRepeat || (!record.isUnread && saved.find(record));
    const fault = !exists && (record.fault ?? takeRoom(record));
    if (fault) sorted.bad.push({ ...record, fault });
    else sorted[exists ? 'existing' : 'added'].push(record);
  }
  if (context.unit) await add(context, sorted.added);
  return sorted;
}

async function reportOn(records, sortOutPart) {
  const parts = [];
  for (let start = 0; start < records.length; start += ROWS_IN_A_PART) {
    parts.push(await sortOutPart(records.slice(start, start + ROWS_IN_A_PART)));
  }
  const [added, existing, bad] = ['added', 'existing', 'bad'].map((name) =>
    parts.flatMap((part) => part[name]),
  );
  const shown = ({ fault: _, ...record }) => ({
    ...record,
    place: record.placeId && placeAt({ placeId: record.placeId, text: record.address }),
  });
  return {
    addedCount: added.length,
    existingCount: existing.length,
    badCount: bad.length,
    addedRows: added.slice(0, ROWS_SHOWN).map(shown),
    existingRows: existing.slice(0, ROWS_SHOWN).map(shown),
    badRows: bad.map((record) => ({ ...record, error: record.fault })),
  };
}

// A company's imports run one after another, so that each reports what it alone has added.
const turns = queuesByKey(1);

/** Adds the file's rows in many short writes. The route's own write ends it, and keeps the report. */
export async function importInParts(kind, command) {
  const { app, viewer, input, file: records } = command;
  const reading = { tx: app.heavyRead(viewer.companyId), viewer, now: app.clock.now() };
  const plan = async () => ({ kind, takeRoom: await roomInGroups(reading, records) });
  if (input.preview) {
    const planned = await plan();
    return reportOn(records, (part) => sortOut(reading, planned, part));
  }
  return turns.run(viewer.companyId, async () => {
    const replay = (await loadReplays(app.db, [command])).find(command);
    if (replay) return replay.result;
    const planned = await plan();
    const report = await reportOn(records, (part) =>
      app.write({ app, viewer, action: { run: (context) => sortOut(context, planned, part) } }),
    );
    return app.write({ ...command, report });
  });
}

export function endImport(kind, { unit, viewer, report }) {
  if (kind === 'transporters' && viewer.role === 'staff' && report.addedCount > 0) {
    unit.notify(viewer.companyId, 'staff_imported_transporters', { actorName: viewer.name });
  }
  return report;
}
