import { dayOf } from '#domain/time.js';
import { countAsked, findAsked, isKnownNumber } from './budget.sql.js';

// Every message is paid for, and anyone can have one sent to a number that we do not know. Those
// share one daily budget, which messages to users never touch.

export const isBudgetSpent = async ({ db, clock, config }) =>
  (await findAsked(db, dayOf(clock.now()))) >= config.newNumberCodesPerDay;

/** Whether one message may go to this phone. Ask once for each, outside any transaction. */
export async function mayMessage({ db, clock, config, logger }, phone) {
  const now = clock.now();
  if (await isKnownNumber(db, phone, now)) return true;
  const asked = await countAsked(db, dayOf(now));
  const limit = config.newNumberCodesPerDay;
  if (asked === limit + 1) {
    logger.error(
      `Today's budget of ${limit} messages to new numbers (NEW_NUMBER_CODES_PER_DAY) is spent. ` +
        'New numbers get none until midnight, Indian time. Users are not affected.',
    );
  }
  return asked <= limit;
}
