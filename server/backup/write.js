import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip } from 'node:zlib';

import tar from 'tar-stream';

import { paperFile, syncToDisk } from '../config/dataFolder.js';
import { storedVersion } from '../db/migrate.js';
import { countRows, listTables, readParts } from './tables.js';

export const MANIFEST = 'freight-bidding.json';

/**
 * Writes a .tar.gz of the manifest, `records/<table>/<part>.json` from one snapshot, and
 * `papers/<id>`. The file takes its name only once it is whole and on disk.
 */
export async function writeBackup(db, { dataDir, file, onProgress = () => {}, signal }) {
  const draft = `${file}.partial`;
  const output = await fs.promises.open(draft, 'w', 0o600);
  const archive = tar.pack();
  const add = (name, content) => promisify(archive.entry).call(archive, { name }, content);

  const saving = pipeline(archive, createGzip({ level: 3 }), output.createWriteStream(), {
    signal,
  });
  const filling = fillArchive(db, { dataDir, add, onProgress }).then(
    (summary) => {
      archive.finalize();
      return summary;
    },
    (error) => {
      archive.destroy(error);
      throw error;
    },
  );
  try {
    const [, summary] = await Promise.all([saving, filling]);
    await syncToDisk(draft);
    fs.renameSync(draft, file);
    await syncToDisk(path.dirname(file));
    return summary;
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

async function fillArchive(db, { dataDir, add, onProgress }) {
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
    await add(MANIFEST, JSON.stringify({ schemaVersion, createdAt, ...summary }));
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
  for (const id of paperIds) {
    await add(`papers/${id}`, await fs.promises.readFile(paperFile(dataDir, id)));
    advance(1);
  }
  return summary;
}
