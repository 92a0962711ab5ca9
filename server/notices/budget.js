import { dayOf } from '#domain/time.js';
import { countAsked, findAsked, isKnownNumber } from './budget.sql.js';

// Every message is paid for, and anyone can have one sent to a number that we do not know. Those
// share one daily budget, which messages to users never touch.

const ALERT = 'new_number_budget_spent';

function tellOperator({ config, alerts }, asked) {
  const limit = config.newNumberCodesPerDay;
  if (asked === 0 || asked < limit) return alerts.clear(ALERT);
  return alerts.raise(
    ALERT,
    `Today's ${limit} messages to new numbers (NEW_NUMBER_CODES_PER_DAY) are spent. ` +
      'New numbers get none until midnight, Indian time. Users are not affected.',
  );
}

export async function isBudgetSpent(app) {
  const asked = await findAsked(app.db, dayOf(app.clock.now()));
  tellOperator(app, asked);
  return asked >= app.config.newNumberCodesPerDay;
}

/** Whether one message may go to this phone. Ask once for each, outside any transaction. */
export async function mayMessage(app, phone) {
  const now = app.clock.now();
  if (await isKnownNumber(app.db, phone, now)) return true;
  const asked = await countAsked(app.db, dayOf(now));
  tellOperator(app, asked);
  return asked <= app.config.newNumberCodesPerDay;
}
