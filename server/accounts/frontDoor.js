import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Refusal } from '#domain/errors.js';
import { SECOND } from '#domain/time.js';
import { loggable } from '../logging.js';
import { isBudgetSpent, isKnownNumber, mayMessage } from '../notices/index.js';
import { codeDeliveryOf } from './codeSender.js';
import { findUserByPhone } from './companies.sql.js';
import { signIn } from './sessions.js';
import { dropSignInCode } from './signIn.sql.js';
import { makeCode, RESEND_AFTER } from './signInCodes.js';

/** Per address and hour, once the budget is spent. They cost nothing but a row each. */
const MOST_FREE_CALLS = 5000;

/**
 * The two sign-in calls, which any stranger can make. Whatever strangers do, a user still gets in,
 * and no answer tells a user's number from another.
 */
export function createFrontDoor(app) {
  const { db, clock, config, admission, logger } = app;
  const limit = config.signInLimitPerHour;
  let lastSend = { ms: 0 };
  // One at a time, so that a flood holds one connection and is counted against a true budget.
  const inTurn = pLimit(1);

  /** Known numbers have an allowance of their own, for when their address has used up the other. */
  const isLetThrough = async ({ input, address }) =>
    (await isKnownNumber(db, input.phone, clock.now())) &&
    !(await admission.countSignIn(`users at ${address}`, limit));

  async function send({ phone, code }, language) {
    const spoken = language ?? (await findUserByPhone(db, phone))?.language ?? 'en';
    const startedAt = performance.now();
    let failure;
    try {
      await app.sendCode({ phone, code, language: spoken });
    } catch (error) {
      logger.error({ error: loggable(error) }, 'A sign-in code was not sent');
      failure = error;
    }
    lastSend = { ms: performance.now() - startedAt, failure };
    return failure;
  }

  /** A withheld code takes as long, and ends the same way, as the last one that was sent. */
  const seemToSend = () => sleep(lastSend.ms, lastSend.failure);

  async function deliver({ made, isWithheld }, { language }) {
    const failure = await (isWithheld ? seemToSend() : send(made, language));
    if (!failure) return;
    // A gateway that was only slow may have sent it, so then it still counts.
    const sentTimes = made.sentTimes.slice(0, failure.name === 'TimeoutError' ? undefined : -1);
    await dropSignInCode(db, { ...made, sentTimes });
    throw new Refusal('code_not_sent');
  }

  async function prepareCode({ input: { phone } }) {
    const made = await makeCode(app, phone);
    return { made, isWithheld: !config.demo && !(await mayMessage(app, phone)) };
  }

  async function admit(call) {
    const crowded = await ((await isBudgetSpent(app))
      ? admission.countSignIn(`free at ${call.address}`, limit + MOST_FREE_CALLS)
      : admission.countSignIn(`from ${call.address}`, limit));
    return crowded ? { crowded } : prepareCode(call);
  }

  async function sendQuietly(call) {
    if (await isLetThrough(call)) await deliver(await prepareCode(call), call.input);
  }

  return {
    async requestCode(call) {
      const { crowded, ...prepared } = await inTurn(() => admit(call));
      if (crowded) {
        // Neither its time nor its refusals may show in the answer.
        sendQuietly(call).catch(() => {});
        throw crowded;
      }
      await deliver(prepared, call.input);
      return { codeDelivery: codeDeliveryOf(config), resendAfterSeconds: RESEND_AFTER / SECOND };
    },

    async verify(call) {
      const crowded = await admission.countSignIn(`from ${call.address}`, limit);
      if (crowded && !(await isLetThrough(call))) throw crowded;
      return app.write({ ...call, action: { run: signIn } }).catch((error) => {
        throw crowded && error.field === 'code' ? crowded : error;
      });
    },
  };
}
