import { DAY, HOUR, later, MINUTE } from '#domain/time.js';
import { forgetSignInCodes } from '../accounts/index.js';
import { watchDisk } from '../health.js';
import { loggable } from '../logging.js';
import { forgetCallCounts } from '../middleware/callCounts.sql.js';
import { createCourier, forgetMessages } from '../notices/index.js';
import { forgetIdempotencyRecords } from '../writes/idempotency.sql.js';
import { createClosing } from './closing.js';
import { BEAT_EVERY, createUptime } from './uptime.js';
import { forgetStretches } from './uptime.sql.js';

const LOOK_EVERY = 250;

// Longer than a phone is likely to hold an unsent status or paper.
const IDEMPOTENCY_KEPT = 90 * DAY;
const MESSAGES_KEPT = 90 * DAY;

export function createScheduler(app) {
  const { db, clock, logger } = app;
  const uptime = createUptime(app);
  const closing = createClosing(app, uptime);
  const courier = createCourier(app);
  const stops = [];

  async function tidy() {
    const now = clock.now();
    await forgetCallCounts(db, now);
    await forgetStretches(db, later(now, -DAY));
    await forgetSignInCodes(db, later(now, -DAY));
    await forgetMessages(db, later(now, -MESSAGES_KEPT));
    let forgotten;
    do forgotten = await forgetIdempotencyRecords(db, later(now, -IDEMPOTENCY_KEPT));
    while (forgotten.length > 0);
  }

  function repeat(name, task, interval) {
    let running;
    let isFailing = false;
    function onError(error) {
      if (!isFailing) logger.error({ error: loggable(error) }, `${name} failed`);
      isFailing = true;
    }
    const timer = setInterval(() => {
      running ??= task()
        .then(() => (isFailing = false), onError)
        .finally(() => (running = undefined));
    }, interval);
    stops.push(() => {
      clearInterval(timer);
      return running;
    });
  }

  return {
    catchUp: closing.catchUp,
    waitFor: closing.waitFor,
    /** Shows that the database can be written. */
    beat: uptime.beat,

    async start() {
      await uptime.beat();
      repeat('Watching for a pause', async () => uptime.noteAwake(), LOOK_EVERY);
      repeat('The heartbeat', uptime.beat, BEAT_EVERY);
      repeat('The clock', closing.nextRound, LOOK_EVERY);
      repeat('Watching the disk', () => watchDisk(app), MINUTE);
      if (app.config.gateways.notice) repeat('Sending messages', courier.nextRound, 2 * LOOK_EVERY);
      repeat('Tidying', tidy, HOUR);
    },

    /** Other processes stop waiting for this one once the calls `underWay` have ended. */
    async stop(underWay) {
      closing.stop();
      await Promise.all([underWay, courier.stop(Promise.all(stops.map((stop) => stop())))]);
      await uptime.end().catch(() => {});
    },
  };
}
