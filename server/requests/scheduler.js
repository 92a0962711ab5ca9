import { DAY, HOUR, later } from '#domain/time.js';
import { forgetSignInCodes } from '../accounts/index.js';
import { loggable } from '../logging.js';
import { forgetCallCounts } from '../middleware/callCounts.sql.js';
import { forgetIdempotencyRecords } from '../writes/idempotency.sql.js';
import { findDueRequestIds } from '../writes/tenders.sql.js';

const LOOK_EVERY = 250;

// Longer than a phone is likely to hold an unsent status or paper.
const IDEMPOTENCY_KEPT = 90 * DAY;

// The writer applies the clock to every request that it locks, so locking one is all it takes.
const justLock = { together: true, run: () => undefined };

export function startScheduler({ db, clock, write, logger }) {
  /** Reads wait for this, so a request is closed from the instant that its time passes. */
  async function catchUp() {
    const dueIds = await findDueRequestIds(db, clock.now());
    await Promise.all(dueIds.map((requestId) => write({ action: justLock, requestId })));
  }

  async function tidy() {
    const now = clock.now();
    await forgetCallCounts(db, now);
    await forgetSignInCodes(db, later(now, -DAY));
    await forgetIdempotencyRecords(db, later(now, -IDEMPOTENCY_KEPT));
  }

  function repeat(task, interval) {
    let running;
    let isFailing = false;
    function onError(error) {
      if (!isFailing) logger.error({ error: loggable(error) }, `${task.name} failed`);
      isFailing = true;
    }
    const timer = setInterval(() => {
      running ??= task()
        .then(() => (isFailing = false), onError)
        .finally(() => (running = undefined));
    }, interval);
    return () => {
      clearInterval(timer);
      return running;
    };
  }

  const stops = [repeat(catchUp, LOOK_EVERY), repeat(tidy, HOUR)];
  return { catchUp, stop: () => Promise.all(stops.map((stop) => stop())) };
}
