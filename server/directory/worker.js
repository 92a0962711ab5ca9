import { workerPool } from '../workers/pool.js';

/** Runs an export of work.js off the thread that takes calls. */
export const inWorker = workerPool(new URL('./work.js', import.meta.url), {
  resourceLimits: { maxOldGenerationSizeMb: 400 },
});
