import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { dayOf, HOUR } from '#domain/time.js';
import { copyLiveDatabase, removeCopy } from './liveCopy.js';

const KEPT = 7;
const WHOLE = /^daily-[\d-]{10}\.tar\.gz$/;
const INTERRUPTED = /^daily-.*\.partial$/;

const remove = (file) => fs.promises.rm(file, { force: true });

function backupsIn(dataDir, pattern) {
  const folder = path.join(dataDir, 'backups');
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  const matching = names.filter((name) => pattern.test(name)).sort();
  return matching.map((name) => path.join(folder, name));
}

export const latestDailyBackup = (dataDir) => backupsIn(dataDir, WHOLE).at(-1);

async function writeFromCopy(options, signal) {
  signal?.throwIfAborted();
  const child = fork(new URL('fromCopy.js', import.meta.url), [JSON.stringify(options)], {
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const kill = () => child.kill('SIGKILL');
  signal?.addEventListener('abort', kill);
  const [complaint, [code, cause]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  signal?.removeEventListener('abort', kill);
  if (code !== 0) throw new Error(complaint.trim() || `its process ended (${cause ?? code})`);
}

/** Backs up the embedded database if that day has no backup, and then keeps the newest few. */
export async function makeDailyBackup(db, { dataDir, freeSpaceFloor, day, signal }) {
  const storage = { dataDir, freeSpaceFloor };
  const file = path.join(dataDir, 'backups', `daily-${day}.tar.gz`);
  const copyDir = path.join(dataDir, 'backup-in-progress');
  const tidy = () =>
    Promise.all([removeCopy(copyDir), ...backupsIn(dataDir, INTERRUPTED).map(remove)]);
  await tidy();
  if (fs.existsSync(file)) return;
  try {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    await copyLiveDatabase(db, storage, { copyDir, signal });
    await writeFromCopy({ ...storage, copyDir, file }, signal);
  } finally {
    await tidy();
  }
  await Promise.all(backupsIn(dataDir, WHOLE).slice(0, -KEPT).map(remove));
}

/** No other process can open an embedded database, so the server backs it up. Returns `stop`. */
export function keepDailyBackups({ db, config, clock, alerts }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running = Promise.resolve();

  async function attempt() {
    try {
      await makeDailyBackup(db, { ...config, day: dayOf(clock.now()), signal });
      alerts.clear('backup_failed');
    } catch (error) {
      if (signal.aborted) return;
      alerts.raise(
        'backup_failed',
        `The daily backup failed, and is tried each hour: ${error.message}`,
      );
    }
  }
  const backUp = () => (running = running.then(attempt));

  backUp();
  const timer = setInterval(backUp, HOUR);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
