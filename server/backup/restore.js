import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import tar from 'tar-stream';

import { ensureDataFolder, paperFile, papersFolder, syncToDisk } from '../config/dataFolder.js';
import { StartupError } from '../config/startupError.js';
import { isUnavailable } from '../db/index.js';
import { latestVersion, migrate, storedVersion } from '../db/migrate.js';
import { advanceSequences, countRows, listTables, writePart } from './tables.js';
import { MANIFEST } from './write.js';

const RECORDS = /^records\/(\w+)\/\d+\.json$/;
const PAPER = /^papers\/([0-9a-f-]{36})$/;

/** Fills an empty database of either engine in one transaction, so a bad file changes nothing. */
export async function restoreBackup(db, { dataDir, file, onProgress = () => {} }) {
  ensureDataFolder(dataDir);
  const staging = fs.mkdtempSync(path.join(dataDir, 'restoring-'));
  const entries = readEntries(file);
  try {
    const manifest = await readManifest(entries);
    const lostPapers = await stagePapersBeside(manifest, { file, dataDir, staging });
    await db.transaction(async (tx) => {
      await tx.script('set local idle_in_transaction_session_timeout = 0');
      await prepareSchema(tx, manifest.schemaVersion);
      await loadEntries(tx, { entries, manifest, staging, onProgress });
      await tx.script('set constraints all immediate');
      await migrate(tx);
      await tx.script('analyze');
      await movePapers(staging, dataDir);
    });
    return { ...manifest, lostPapers };
  } catch (error) {
    if (error instanceof StartupError || isUnavailable(error)) throw error;
    throw new StartupError(`Nothing was restored from ${file}: ${error.message}.`);
  } finally {
    await entries.return();
    fs.rmSync(staging, { recursive: true, force: true });
  }
}

async function* readEntries(file) {
  const archive = tar.extract();
  // A failure of any stage destroys the archive, and so is thrown by the loop.
  pipeline(fs.createReadStream(file), createGunzip(), archive, () => {});
  try {
    for await (const entry of archive)
      yield { name: entry.header.name, bytes: await buffer(entry) };
  } catch (error) {
    if (error.syscall) throw error;
    throw new Error(`it is damaged, or is not a backup (${error.message})`);
  }
}

async function readManifest(entries) {
  const { value: first } = await entries.next();
  if (first?.name !== MANIFEST) throw new Error('it is not a Freight Bidding backup');
  const manifest = JSON.parse(first.bytes);
  if (manifest.schemaVersion > latestVersion()) throw new Error('a newer release made it');
  return manifest;
}

/** The daily backups share one folder of papers. Gives the ids of any that it has lost. */
async function stagePapersBeside({ papersBeside = [] }, { file, dataDir, staging }) {
  const folder = path.dirname(file);
  const wanted = papersBeside.filter((id) => !fs.existsSync(paperFile(dataDir, id)));
  if (wanted.length > 0 && !fs.existsSync(papersFolder(folder))) {
    throw new Error('a daily backup needs the folder "papers" that was beside it');
  }
  const lost = [];
  for (const id of wanted) {
    if (!PAPER.test(`papers/${id}`)) throw new Error(`it names an unknown paper, ${id}`);
    if (fs.existsSync(paperFile(folder, id))) {
      fs.copyFileSync(paperFile(folder, id), path.join(staging, id));
      await syncToDisk(path.join(staging, id));
    } else lost.push(id);
  }
  return lost;
}

// Records go into the schema that they came from; later migrations then run on them as usual.
async function prepareSchema(tx, schemaVersion) {
  for (const table of await listTables(tx)) {
    if (table.name === 'installation' || (await countRows(tx, table)) === 0) continue;
    throw new StartupError(
      'The database already holds data, and restore never overwrites any. Set DATA_DIR or DATABASE_URL to a new one.',
    );
  }
  if ((await storedVersion(tx)) > schemaVersion) {
    throw new Error('an earlier release made it, so it needs a database that was never started');
  }
  await migrate(tx, { upTo: schemaVersion });
  await tx.script('delete from installation');
}

async function loadEntries(tx, { entries, manifest, staging, onProgress }) {
  const tables = await listTables(tx);
  const total = manifest.records + (manifest.papersBeside ? 0 : manifest.papers);
  let done = 0;
  for await (const { name, bytes } of entries) {
    const table = tables.find((known) => known.name === name.match(RECORDS)?.[1]);
    const paperId = name.match(PAPER)?.[1];
    if (table) {
      const part = JSON.parse(bytes);
      await writePart(tx, table, part);
      done += part.rows.length;
    } else if (paperId) {
      fs.writeFileSync(path.join(staging, paperId), bytes, { mode: 0o600, flush: true });
      done += 1;
    } else {
      throw new Error(`it holds an unknown entry, ${name}`);
    }
    onProgress(done, total);
  }
  if (done !== total) throw new Error(`it holds ${done} of its ${total} records and papers`);
  for (const table of tables) await advanceSequences(tx, table);
}

// A paper is already there when the records move to another engine and the data folder stays.
async function movePapers(staging, dataDir) {
  fs.mkdirSync(papersFolder(dataDir), { recursive: true });
  for (const id of fs.readdirSync(staging)) {
    const file = paperFile(dataDir, id);
    if (!fs.existsSync(file)) fs.renameSync(path.join(staging, id), file);
  }
  await syncToDisk(papersFolder(dataDir));
}
