import { setTimeout as sleep } from 'node:timers/promises';
import { ensure, Refusal } from '#domain/errors.js';
import { MEGABYTE } from '#domain/limits.js';
import { SECOND } from '#domain/time.js';
import { spaceIn } from './config/freeSpace.js';
import { fulfilled, inBatches } from './writes/batches.js';

const PATIENCE = 4 * SECOND;

// Anyone may ask, as often as they like, so callers share a write and the writes are spaced.
const BETWEEN_WRITES = 50;

// The embedded database stops when it cannot make its next log file.
const LOG_FILE_BYTES = 16 * MEGABYTE;

/** Raises or clears the alert for a disk at its floor, and gives the bytes that are free. */
export async function watchDisk({ config, alerts }) {
  const { free, spare } = await spaceIn(config);
  const left = `${config.dataDir} has ${Math.floor(free / MEGABYTE)} MB free`;
  if (spare < 0) alerts.raise('disk_low', `${left}, so papers and backups are refused.`);
  else alerts.clear('disk_low');
  return free;
}

/** Gives the check that refuses with a 503 unless a quote could be stored now. */
export function createHealthCheck(app) {
  let writtenAt = -Infinity;

  async function check(callers) {
    const rest = writtenAt + BETWEEN_WRITES - performance.now();
    if (rest > 0) await sleep(rest);
    const free = await watchDisk(app);
    ensure(app.db.engine !== 'embedded' || free >= LOG_FILE_BYTES, 'disk_full');
    writtenAt = performance.now();
    await app.scheduler.beat().catch(() => ensure(false, 'database_unavailable'));
    return callers.map(fulfilled);
  }
  const nextCheck = inBatches(check, { keyOf: () => 'check', lanes: 1, largest: Infinity });

  return () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Refusal('database_unavailable')), PATIENCE);
      nextCheck()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
}
