import { Piscina } from 'piscina';
import { Refusal } from '#domain/errors.js';
import { SECOND } from '#domain/time.js';

/**
 * Runs a module's exports off the thread that takes calls: `run('exportName', input)`. Input and
 * result are copied, so they are plain data; a Buffer and a thrown Refusal come back as such.
 * Threads start at first use and end when idle, which gives their memory back. `options` are
 * Piscina's. Each kind of work has its own pool, so that a long one holds up no other.
 */
export function workerPool(moduleUrl, options) {
  const pool = new Piscina({
    filename: new URL('./runExport.js', import.meta.url).href,
    workerData: String(moduleUrl),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60 * SECOND,
    recordTiming: false,
    ...options,
  });
  return async function run(name, input) {
    const { result, refusal } = await pool.run({ name, input });
    if (refusal) throw new Refusal(refusal.code, refusal);
    return result instanceof Uint8Array
      ? Buffer.from(result.buffer, result.byteOffset, result.length)
      : result;
  };
}
