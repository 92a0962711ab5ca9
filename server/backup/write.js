import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import tar from 'tar-stream';

import { paperFile, papersFolder, syncToDisk } from '../config/dataFolder.js';
import { spaceIn } from '../config/freeSpace.js';
import { storedVersion } from '../db/migrate.js';
import { countRows, listTables, readParts } from './tables.js';

export const MANIFEST = 'freight-bidding.json';

const ignore = () => {};

/** Fails as a full disk would, once writing that much in `folder` would leave the data no floor. */
export async function ensureRoomIn(folder, storage, bytes) {
  const [target, data] = [folder, storage.dataDir].map((one) =>
    fs.statSync(one, { throwIfNoEntry: false }),
  );
  if (target.dev !== data?.dev || (await spaceIn(storage)).spare >= bytes) return;
  const message = 'the disk is at its floor of free space, which is kept for the database';
  throw Object.assign(new Error(message), { code: 'ENOSPC', syscall: 'write' });
}

/** Has `write(draft)` make the file, which takes its name only once it is whole and on disk. */
async function writeWhole(file, write) {
  const draft = `${file}.partial`;
  try {
    const result = await write(draft);
    await syncToDisk(draft);
    fs.renameSync(draft, file);
    return result;
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

/**
 * Writes a .tar.gz of the manifest, `records/<table>/<part>.json` from one snapshot, and
 * `papers/<id>`. With `papersBeside`, the papers go into a folder beside the file instead, which
 * the backups there share.
 */
export async function writeBackup(db, options) {
  const { file, signal } = options;
  const summary = await writeWhole(file, async (draft) => {
    const output = await fs.promises.open(draft, 'w', 0o600);
    const archive = tar.pack();
    const saving = pipeline(archive, createGzip({ level: 3 }), output.createWriteStream(), {
      signal,
    });

    async function add(name, content) {
      await ensureRoomIn(path.dirname(file), options, content.length);
      await new Promise((resolve, reject) => {
        const entry = archive.entry({ name }, content, (error) =>
          error ? reject(error) : resolve(),
        );
        entry.on('error', reject);
      });
    }

    saving.catch(ignore);
    try {
      const filled = await fillArchive(db, add, options);
      archive.finalize();
      await saving;
      return filled;
    } catch (error) {
      archive.destroy(error);
      // The first failure is the cause: a full disk, say, and not the archive that it destroyed.
      await saving;
      throw error;
    }
  });
  await syncToDisk(path.dirname(file));
  return summary;
}

async function copyPapers(ids, options) {
  const folder = path.dirname(options.file);
  fs.mkdirSync(papersFolder(folder), { recursive: true, mode: 0o700 });
  for (const id of ids.filter((one) => !fs.existsSync(paperFile(folder, one)))) {
    const paper = paperFile(options.dataDir, id);
    await ensureRoomIn(folder, options, fs.statSync(paper).size);
    await writeWhole(paperFile(folder, id), (draft) =>
      fs.promises.copyFile(paper, draft, fs.constants.COPYFILE_FICLONE),
    );
  }
  await syncToDisk(papersFolder(folder));
}

async function fillArchive(db, add, options) {
  const { dataDir, papersBeside, onProgress = ignore } = options;
  const summary = { records: 0 };
  let paperIds;
  let done = 0;
  const advance = (count) => onProgress((done += count), summary.records + summary.papers);

  async function addRecords(tx) {
    const tables = await listTables(tx);
    for (const table of tables) summary.records += await countRows(tx, table);
    const documents = await tx.query('select id from documents');
    const hasFile = ({ id }) => fs.existsSync(paperFile(dataDir, id));
    paperIds = documents.filter(hasFile).map(({ id }) => id);
    summary.papers = paperIds.length;
    summary.missingPapers = documents.filter((row) => !hasFile(row)).map(({ id }) => id);

    const schemaVersion = await storedVersion(tx);
    const createdAt = new Date().toISOString();
    const beside = papersBeside && { papersBeside: paperIds };
    await add(MANIFEST, JSON.stringify({ schemaVersion, createdAt, ...summary, ...beside }));
    for (const table of tables) {
      let part = 0;
      for await (const { count, json } of readParts(tx, table)) {
        await add(`records/${table.name}/${(part += 1)}.json`, json);
        advance(count);
      }
    }
  }

  await db.transaction(addRecords, { readOnlySnapshot: true });
  // A paper's file is written before its record and never changes, so it needs no snapshot.
  if (papersBeside) await copyPapers(paperIds, options);
  for (const id of papersBeside ? [] : paperIds) {
    await add(`papers/${id}`, await fs.promises.readFile(paperFile(dataDir, id)));
    advance(1);
  }
  return summary;
}
