import { later, SECOND } from '#domain/time.js';
import { loggable } from '../logging.js';
import { mayMessage } from './budget.js';
import { callGateway } from './gateway.js';
import {
  dropMessages,
  findDueReader,
  markSending,
  markSent,
  putOff,
  takeTurn,
} from './messages.sql.js';
import { nextMessageFor } from './nextMessage.js';

const MOST_AT_ONCE = 20;
const MOST_READERS_A_ROUND = 50;
const GATEWAY_TIMEOUT = 25 * SECOND;
const RETRY_AFTER = 30 * SECOND;
const DEAD_AFTER = 50 * SECOND;
const SHUTDOWN_GRACE = 4 * SECOND;
const ALERT = 'notice_gateway_failing';
const SILENCE = new Error('No answer');

/** Hands queued messages to the gateway. No transaction is open, and no call waits, while it answers. */
export function createCourier(app) {
  const { db, clock, config, alerts, logger } = app;
  /** Each send under way, with its `controller` and the time at which it `endsAt`. */
  const underWay = new Map();
  let isStopping = false;

  async function claim(tx, readerId) {
    if (!(await takeTurn(tx))) return { isOthersTurn: true };
    const now = clock.now();
    const next = await nextMessageFor(app, tx, readerId, now);
    if (!next) return {};
    const { phone } = next.message;
    await markSending(tx, next.rows, { phone, now, until: later(now, DEAD_AFTER) });
    return next;
  }

  function noteSent(rows) {
    const events = rows
      .filter(({ requestId }) => requestId)
      .map(({ companyId, requestId }) => ({ to: [companyId], type: 'request.changed', requestId }));
    return db.transaction((tx) =>
      Promise.all([markSent(tx, rows, { isTaken: true }), app.channel.publish(tx, events)]),
    );
  }

  async function send({ rows, message }, signal) {
    const isPaidFor = rows.some(({ tryCount }) => tryCount > 0);
    if (!isPaidFor && !(await mayMessage(app, message.phone))) return dropMessages(db, rows);
    try {
      await callGateway(config.gateways.notice, message, signal);
    } catch (error) {
      // It has the message and may well have sent it, so another try could tell the reader twice.
      if (signal.reason === SILENCE) {
        alerts.raise(ALERT, 'The notice gateway did not answer. That message is not sent again.');
        return markSent(db, rows, { isTaken: false });
      }
      alerts.raise(ALERT, `The notice gateway failed, and will be tried again: ${error.message}.`);
      return putOff(db, rows, later(clock.now(), RETRY_AFTER));
    }
    alerts.clear(ALERT);
    return noteSent(rows);
  }

  function start(claimed) {
    const controller = new AbortController();
    const sending = send(claimed, controller.signal)
      .catch((error) => logger.error({ error: loggable(error) }, 'A message was not recorded'))
      .finally(() => underWay.delete(sending));
    underWay.set(sending, { controller, endsAt: later(clock.now(), GATEWAY_TIMEOUT) });
  }

  return {
    async nextRound() {
      for (const { controller, endsAt } of underWay.values()) {
        if (endsAt <= clock.now()) controller.abort(SILENCE);
      }
      for (let turn = 0; turn < MOST_READERS_A_ROUND; turn += 1) {
        if (isStopping || underWay.size >= MOST_AT_ONCE) return;
        const readerId = await findDueReader(db, clock.now());
        if (!readerId) return;
        const claimed = await db.transaction((tx) => claim(tx, readerId));
        if (claimed.isOthersTurn) return;
        if (claimed.message) start(claimed);
      }
    },

    /** `rounds` ends once no round is running. */
    async stop(rounds) {
      isStopping = true;
      await rounds;
      for (const { controller } of underWay.values()) {
        setTimeout(() => controller.abort(), SHUTDOWN_GRACE).unref();
      }
      await Promise.all(underWay.keys());
    },
  };
}
