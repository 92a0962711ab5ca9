import { Refusal } from '#domain/errors.js';
import { HOUR, later, MINUTE, msBetween, SECOND } from '#domain/time.js';
import { findViewers } from '../accounts/index.js';
import { findDriver } from '../trips/index.js';
import { fulfilled, inBatches, rejected } from '../writes/batches.js';
import { countCalls } from './callCounts.sql.js';

/**
 * Decides who is calling, and whether they are within their rate limit. It asks the database on
 * every call, so that a removal or a change of access holds at once on every server process;
 * calls that arrive together share the queries.
 */
export function createAdmission({ db, clock, config, tokens }) {
  /** For each key given, in order: a refusal if that call is over the limit. */
  async function refusalsFor(keys, limit, window) {
    const now = clock.now();
    const rows = await countCalls(db, keys, { now, resetsAt: later(now, window) });
    const counts = new Map(rows.map((row) => [row.key, row]));
    // A count includes the whole batch, so it is the last call's number.
    const refusalOfLast = (key) => {
      const count = counts.get(key);
      if (count.calls-- <= limit) return null;
      const seconds = Math.ceil(msBetween(now, count.resetsAt) / SECOND);
      return new Refusal('rate_limited', { params: { seconds } });
    };
    return keys.toReversed().map(refusalOfLast).reverse();
  }

  async function admitAll(callers) {
    const [viewers, refusals] = await Promise.all([
      findViewers(
        db,
        callers.map(({ sessionId }) => sessionId),
      ),
      refusalsFor(
        callers.map(({ userId }) => userId),
        config.rateLimitPerMinute,
        MINUTE,
      ),
    ]);
    const bySession = new Map(viewers.map((viewer) => [viewer.sessionId, viewer]));
    return callers.map(({ sessionId }, index) => {
      const viewer = bySession.get(sessionId);
      if (!viewer) return rejected(new Refusal('unauthenticated'));
      return refusals[index] ? rejected(refusals[index]) : fulfilled({ ...viewer });
    });
  }

  const admit = inBatches(admitAll, { keyOf: ({ userId }) => userId, lanes: 1, largest: 500 });

  return {
    admitUser: (accessToken) => admit(tokens.readAccess(accessToken)),
    async admitDriver(linkCode) {
      const driver = await findDriver(db, linkCode, clock.now());
      if (!driver) throw new Refusal('unauthenticated');
      const [refusal] = await refusalsFor([driver.id], config.rateLimitPerMinute, MINUTE);
      if (refusal) throw refusal;
      return driver;
    },
    /** Counts a sign-in call under `key`, and gives a refusal if it is over the hour's limit. */
    countSignIn: async (key, limit) => (await refusalsFor([key], limit, HOUR))[0],
  };
}
