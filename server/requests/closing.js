import { setTimeout as sleep } from 'node:timers/promises';
import { OUTAGE } from '#domain/outage.js';
import { later, SECOND } from '#domain/time.js';
import { isUnavailable } from '../db/index.js';
import { loggable } from '../logging.js';
import { fulfilled, inBatches } from '../writes/batches.js';
import { settleClock } from '../writes/clockwork.js';
import { findDueRequests } from '../writes/tenders.sql.js';

const LOOK_AGAIN_AFTER = 20;
const RETRY_AFTER = 2 * SECOND;
const STUCK_AFTER = 15 * SECOND;

// A request that someone else has locked is left for the next round, so it holds up no other.
const tick = {
  together: true,
  settlesClock: true,
  run: ({ tender, now, hearing }) => ({ isDone: !!tender && settleClock(tender, now, hearing) }),
};

/** Brings requests up to the clock, in rounds that all who wait share. */
export function createClosing({ db, clock, write, logger, alerts }, uptime) {
  /** The requests that the last round left undone: `{ dueAt, since, failedAt? }` by id. */
  let undone = new Map();
  let stretchChecked;
  let isStopped = false;

  const isStuck = ({ since, failedAt }) => failedAt || performance.now() - since > STUCK_AFTER;
  const isAwaited = (entry, at) => entry && !isStuck(entry) && entry.dueAt <= at;

  /** Gives what to remember of the request, if it is still undone. */
  async function settle({ id, dueAt, closesAt }, now, hearing) {
    const { since = performance.now(), failedAt } = undone.get(id) ?? {};
    const entry = { since, dueAt: closesAt <= now ? closesAt : dueAt };
    if (performance.now() - failedAt < RETRY_AFTER) return { ...entry, failedAt };
    // The write would only find the same, and would take a turn from the quotes that it waits for.
    if (closesAt <= now && hearing.heardUntil < closesAt) return entry;
    try {
      const { isDone } = await write({ action: tick, requestId: id, hearing });
      return isDone ? undefined : entry;
    } catch (error) {
      if (isUnavailable(error)) throw error;
      if (!failedAt) logger.error({ requestId: id, error: loggable(error) }, 'The clock failed');
      return { ...entry, failedAt: performance.now() };
    }
  }

  async function round() {
    const now = uptime.noteAwake();
    const stretchId = uptime.stretchId();
    // After an outage, a close that it will move is moved at once, so that countdowns are right.
    const until = stretchId === stretchChecked ? now : later(now, OUTAGE.lastStretch);
    const due = await findDueRequests(db, until);
    const hearingOf = due.length > 0 && (await uptime.beat());
    const entries = await Promise.all(due.map((one) => settle(one, now, hearingOf(one.id))));
    undone = new Map(due.map(({ id }, index) => [id, entries[index]]).filter(([, left]) => left));
    stretchChecked = stretchId;

    const [stuckId] = [...undone].find(([, entry]) => isStuck(entry)) ?? [];
    if (stuckId)
      alerts.raise('request_stuck', `The clock cannot close or change request ${stuckId}.`);
    else alerts.clear('request_stuck');
  }

  async function roundFor(callers) {
    await round().catch((error) => {
      if (isUnavailable(error)) uptime.interrupt();
      undone.clear();
      throw error;
    });
    return callers.map(fulfilled);
  }
  const nextRound = inBatches(roundFor, { keyOf: () => 'round', lanes: 1, largest: Infinity });

  /** Waits until the requests have been brought up to `at`. False if one cannot be. */
  async function waitFor(ids, at) {
    while (!isStopped) {
      await nextRound();
      const left = ids.map((id) => undone.get(id)).filter(Boolean);
      if (!left.some((entry) => isAwaited(entry, at))) return !left.some(isStuck);
      await sleep(LOOK_AGAIN_AFTER);
    }
    return false;
  }

  /** Reads wait for this, so a request is closed from the instant that its time passes. */
  async function catchUp({ companyId, nextDueAt } = {}) {
    const now = clock.now();
    if (nextDueAt === null || nextDueAt > now) return;
    const due = await findDueRequests(db, now, companyId);
    const ids = due.map(({ id }) => id);
    if (ids.length > 0) await waitFor(ids, now);
  }

  return { nextRound, waitFor, catchUp, stop: () => (isStopped = true) };
}
