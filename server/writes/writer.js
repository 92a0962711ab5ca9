import { ensure, Refusal } from '#domain/errors.js';
import { lockCompany } from '../accounts/index.js';
import { runAutoBids } from '../bidding/index.js';
import { isRetryable, isUnavailable } from '../db/index.js';
import { merged } from '../merged.js';
import { createAuctionCache } from './auctionCache.js';
import { fulfilled, inBatches, rejected, settledValue } from './batches.js';
import { applyClock, isOverdue } from './clockwork.js';
import { loadReplays } from './idempotency.js';
import { EditableTender } from './tender.js';
import { lockTenders } from './tenders.sql.js';
import { Unit } from './unit.js';

const MOST_ATTEMPTS = 3;
const BATCHES = { keyOf: ({ requestId }) => requestId, lanes: 2, largest: 200, answersPerTurn: 5 };
const AWAITS_CLOSE = Symbol('awaits the close');

/**
 * The one way to change data. A command is `{ action, viewer?, requestId?, idempotency?, ... }`,
 * and its action is `{ run, together?, prepare?, audited? }`:
 * - `run(context)` checks, then changes things through `unit` or `tender`. A refusal that it throws
 *   keeps nothing; one that it returns keeps the changes (a wrong try must be counted).
 * - `together` lets waiting commands of that action share one transaction. Such an action changes
 *   only through `unit` or `tender`, and reads the database only in `prepare`, once per batch.
 * - A command with `arrivedAt` is judged as of that instant. Any other on a request whose time has
 *   passed first waits for the action that `settlesClock` to close it.
 * - `audited: false` is for the few changes that no log needs; any other must write an entry.
 */
export function createWriter(app) {
  const { db, clock } = app;
  const auctions = createAuctionCache();

  async function lock(tx, { requestId, viewer, action }, requestIds) {
    const lockAll = action.together ? auctions.lock : lockTenders;
    if (requestId) return lockAll(tx, requestIds, { skipLocked: action.settlesClock });
    if (viewer) await lockCompany(tx, viewer.companyId);
    return [];
  }

  async function transact(tx, commands) {
    const requestIds = [...new Set(commands.map(({ requestId }) => requestId))];
    // Sent in this order, so that a repeated call finds the record of the one that it waited for.
    const [locked, replays, prepared] = await Promise.all([
      lock(tx, commands[0], requestIds),
      loadReplays(tx, commands),
      commands[0].action.prepare?.(tx, requestIds, clock.now()),
    ]);
    const lockedAt = clock.now();
    const unit = new Unit(tx, lockedAt, app.config);
    const tenders = new Map(locked.map((one) => [one.request.id, new EditableTender(unit, one)]));
    for (const tender of tenders.values()) applyClock(tender, lockedAt);

    const results = [];
    for (const command of commands) {
      const stagedBefore = unit.rows.count;
      unit.now = command.arrivedAt ?? lockedAt;
      try {
        results.push(await perform(command, { unit, tenders, replays, prepared }));
      } catch (error) {
        const leftNoTrace = command.action.together && unit.rows.count === stagedBefore;
        if (!(error instanceof Refusal && leftNoTrace)) throw error;
        results.push(rejected(error));
      }
    }
    Object.assign(unit, { actor: null, now: lockedAt });
    for (const tender of tenders.values()) runAutoBids({ unit, tender, now: unit.now });
    for (const tender of tenders.values()) tender.finish();
    tx.endWith(unit.flush(app.channel));
    return { results, tenders };
  }

  /** If a shared transaction fails, its commands run alone, so that only the bad one fails. */
  async function commit(commands, attempt = 1) {
    const { together } = commands[0].action;
    try {
      const work = (tx) => transact(tx, commands);
      const { results, tenders } = await db.transaction(work, { keepsPlans: together });
      if (together) auctions.keepCommitted(tenders.values());
      return results;
    } catch (error) {
      if (commands.length > 1 && !isUnavailable(error)) {
        const results = [];
        for (const command of commands) results.push(...(await commit([command])));
        return results;
      }
      if (isRetryable(error) && attempt < MOST_ATTEMPTS) return commit(commands, attempt + 1);
      return commands.map(() => rejected(error));
    }
  }

  const queues = new Map();

  async function submit(command) {
    const { action } = command;
    if (!action.together) return settledValue((await commit([command]))[0]);
    if (!queues.has(action)) queues.set(action, inBatches(commit, BATCHES));
    return queues.get(action)(command);
  }

  return async function write(command) {
    for (;;) {
      const record = await submit(command);
      if (record !== AWAITS_CLOSE) return record;
      const at = command.arrivedAt ?? clock.now();
      ensure(await app.scheduler.waitFor([command.requestId], at), 'database_unavailable');
    }
  };
}

async function perform(command, { unit, tenders, replays, prepared }) {
  const { action, viewer, requestId } = command;
  const replay = replays.find(command);
  if (replay) return fulfilled(replay.result);
  const tender = tenders.get(requestId);
  if (tender && isOverdue(tender, unit.now) && !action.settlesClock) return fulfilled(AWAITS_CLOSE);

  const { count: stagedBefore } = unit.rows;
  const { auditCount } = unit;
  unit.actor = viewer ?? null;
  const result = await action.run(
    merged(command, {
      unit,
      tx: unit.tx,
      now: unit.now,
      prepared,
      tender,
      adopt: (made) =>
        tenders.set(made.request.id, new EditableTender(unit, made)).get(made.request.id),
    }),
  );
  if (result instanceof Refusal) return rejected(result);

  const changedUnseen = unit.rows.count > stagedBefore && unit.auditCount === auditCount;
  if (changedUnseen && action.audited !== false) {
    throw new Error(`${action.run.name} changed data without an audit entry`);
  }
  // A copy, because a later command of the batch may change the same record.
  const record = { ...result };
  replays.remember(unit, command, record);
  return fulfilled(record);
}
