import { workerPool } from '../workers/pool.js';

/** `print(name, record)` gives the bytes that the writer of that name in writers.js makes. */
export const print = workerPool(new URL('./writers.js', import.meta.url));
