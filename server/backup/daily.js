import fs from 'node:fs';
import path from 'node:path';

import { dayOf, HOUR } from '#domain/time.js';
import { writeBackup } from './write.js';

const KEPT = 7;
const WHOLE = /^daily-[\d-]{10}\.tar\.gz$/;
const INTERRUPTED = /^daily-.*\.partial$/;

function backupsIn(dataDir, pattern) {
  const folder = path.join(dataDir, 'backups');
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  const matching = names.filter((name) => pattern.test(name)).sort();
  return matching.map((name) => path.join(folder, name));
}

export const latestDailyBackup = (dataDir) => backupsIn(dataDir, WHOLE).at(-1);

/** Makes that day's backup if it is missing, and then drops all but the newest few. */
export async function makeDailyBackup(db, { dataDir, day, signal }) {
  const file = path.join(dataDir, 'backups', `daily-${day}.tar.gz`);
  if (fs.existsSync(file)) return;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  for (const leftover of backupsIn(dataDir, INTERRUPTED)) fs.rmSync(leftover);
  await writeBackup(db, { dataDir, file, signal });
  for (const old of backupsIn(dataDir, WHOLE).slice(0, -KEPT)) fs.rmSync(old);
}

/** No other process can open an embedded database, so the server backs it up. Returns `stop`. */
export function keepDailyBackups(db, dataDir) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running = Promise.resolve();

  function backUp() {
    running = running
      .then(() => makeDailyBackup(db, { dataDir, day: dayOf(new Date().toISOString()), signal }))
      .catch((error) => {
        if (!signal.aborted) console.error(`The daily backup failed: ${error.message}`);
      });
  }

  backUp();
  const timer = setInterval(backUp, HOUR);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
