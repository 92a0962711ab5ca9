import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Gathers items that arrive while others are being run, and runs them together.
 * `run(items)` answers as `Promise.allSettled` does. Items that share a key never run in two
 * lanes at once, so they keep their order and do not wait on each other's database locks.
 */
export function inBatches(run, { keyOf, lanes, largest, answersPerTurn }) {
  const keysInFlight = new Set();
  let waiting = [];
  let freeLanes = lanes;
  let isScheduled = false;

  function schedule() {
    if (isScheduled || freeLanes === 0 || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(startBatch);
  }

  async function startBatch() {
    isScheduled = false;
    const batch = [];
    const left = [];
    for (const job of waiting) {
      (batch.length < largest && !keysInFlight.has(job.key) ? batch : left).push(job);
    }
    waiting = left;
    if (batch.length === 0) return;

    freeLanes -= 1;
    for (const { key } of batch) keysInFlight.add(key);
    schedule();
    const results = await run(batch.map(({ item }) => item)).catch((reason) =>
      batch.map(() => rejected(reason)),
    );
    for (const { key } of batch) keysInFlight.delete(key);
    freeLanes += 1;
    // The next batch goes first, and is heard between answers, so that the database is kept busy.
    if (answersPerTurn) startBatch();
    else schedule();
    for (const [index, job] of batch.entries()) {
      if (index % answersPerTurn === 0 && freeLanes < lanes) await nextTurn();
      job.resolve(settledValue(results[index]));
    }
  }

  return (item) =>
    new Promise((resolve) => {
      waiting.push({ item, key: keyOf(item), resolve });
      schedule();
    });
}

export const fulfilled = (value) => ({ status: 'fulfilled', value });
export const rejected = (reason) => ({ status: 'rejected', reason });

export const settledValue = ({ status, value, reason }) =>
  status === 'fulfilled' ? value : Promise.reject(reason);
