import pg from 'pg';

import { ConnectionError } from './errors.js';

const LOOK_EVERY_MS = 250;
const SUSPECT_AFTER_MS = 500;
const PROBE_MS = 2500;

const ignore = () => {};

/** Any answer will do, a refusal too: only silence means that the server is frozen or cut off. */
async function isSilent(options) {
  const client = new pg.Client({ ...options, connectionTimeoutMillis: PROBE_MS });
  const startedAt = performance.now();
  const failure = await client
    .on('error', ignore)
    .connect()
    .then(ignore, (error) => error);
  client.end().catch(ignore);
  return Boolean(failure) && performance.now() - startedAt > PROBE_MS - LOOK_EVERY_MS;
}

/**
 * A frozen PostgreSQL keeps its connections open and answers nothing. A timeout on each query would
 * also end those that rightly wait for a lock, so a long wait is checked on a new connection.
 */
export function createWatchdog(options, onFrozen) {
  const waiting = new Set();
  let isFrozen = false;
  let isProbing = false;
  let answers = 0;

  async function look() {
    const [oldest] = waiting;
    const isSuspect = isFrozen || performance.now() - oldest?.since > SUSPECT_AFTER_MS;
    if (isProbing || !isSuspect) return;
    isProbing = true;
    const answersBefore = answers;
    isFrozen = (await isSilent(options)) && answers === answersBefore;
    isProbing = false;
    if (!isFrozen) return;
    for (const call of waiting) Object.assign(call, { hasFailed: true }).fail(frozen());
    onFrozen();
  }
  const timer = setInterval(look, LOOK_EVERY_MS).unref();
  const frozen = () => new ConnectionError('it does not answer');

  return {
    /** Fails while the server is frozen. `work(call)` must start nothing once `call.hasFailed`. */
    watch(work) {
      if (isFrozen) return Promise.reject(frozen());
      const call = { since: performance.now() };
      waiting.add(call);
      return new Promise((resolve, fail) => {
        call.fail = fail;
        work(call).then(resolve, fail);
      }).finally(() => waiting.delete(call));
    },
    noteAnswer: () => (answers += 1),
    stop: () => clearInterval(timer),
  };
}
