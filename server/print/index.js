import { workerPool } from '../workers/pool.js';

/** `print(name, record)` gives the bytes that the writer of that name in writers.js makes. */
export const print = workerPool(new URL('./writers.js', import.meta.url), {
  // Layout makes much short-lived garbage, for which V8 would take some 25 MB more.
  resourceLimits: { maxYoungGenerationSizeMb: 8 },
});
