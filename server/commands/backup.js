import fs from 'node:fs';

import { latestDailyBackup } from '../backup/daily.js';
import { restoreBackup } from '../backup/restore.js';
import { writeBackup } from '../backup/write.js';
import { readStorage } from '../config/index.js';
import { FolderLockedError, StartupError } from '../config/startupError.js';
import { withDatabase, withExistingDatabase } from './storedData.js';

const PROGRESS_EVERY_MS = 1000;

function progressPrinter() {
  let printedAt = 0;
  return (done, total) => {
    if (done < total && Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.log(`${Math.floor((100 * done) / total)}% (${done} of ${total} records and papers)`);
  };
}

export async function backup(env, file) {
  const storage = readStorage(env);
  const write = (db) => writeBackup(db, { ...storage, file, onProgress: progressPrinter() });
  const { records, papers, missingPapers } = await withExistingDatabase(storage, write).catch(
    (error) => {
      if (error instanceof FolderLockedError) throw pointToDailyBackup(error, storage.dataDir);
      throw error.syscall ? new StartupError(`Cannot write ${file}: ${error.message}.`) : error;
    },
  );
  for (const id of missingPapers) console.error(`Left out paper ${id}: its file is missing.`);
  console.log(`Backed up ${records} records and ${papers} papers to ${file}`);
}

function pointToDailyBackup(error, dataDir) {
  const latest = latestDailyBackup(dataDir);
  const daily = latest
    ? `, or copy its latest daily backup, ${latest}, and the folder "papers" beside it.`
    : '.';
  return new StartupError(`${error.message} Stop it first${daily}`);
}

export async function restore(env, file) {
  if (!fs.existsSync(file)) throw new StartupError(`There is no file ${file}.`);
  const storage = readStorage(env);
  const { records, papers, createdAt, lostPapers } = await withDatabase(storage, (db) =>
    restoreBackup(db, { ...storage, file, onProgress: progressPrinter() }),
  );
  for (const id of lostPapers) console.error(`Left out paper ${id}: its file is missing.`);
  const restored = papers - lostPapers.length;
  console.log(`Restored ${records} records and ${restored} papers, as they stood at ${createdAt}.`);
}
