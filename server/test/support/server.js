import pino from 'pino';
import { movableClock } from '../../clock.js';
import { readConfig } from '../../config/index.js';
import { openDatabase } from '../../db/index.js';
import { startServer } from '../../index.js';
import { makeStorage } from './database.js';

export const GENEROUS_LIMITS = {
  RATE_LIMIT_PER_MINUTE: '1000000',
  NEW_NUMBER_CODES_PER_DAY: '1000000',
  SIGN_IN_LIMIT_PER_HOUR: '1000000',
};

/**
 * The real server on a database of its own. `codeFor(phone)` is the last sign-in code that it sent,
 * and `logs` its log lines. With `OTP_SENDER_URL` in `env`, codes go there instead. It can be given
 * the `storage` of an earlier one, and the instant at which its clock `startsAt`.
 */
export async function startTestServer({ env = {}, demo = false, webDir, startsAt, ...given } = {}) {
  const { storage, remove } = given.storage ? given : await makeStorage();
  const settings = { PORT: '0', DATA_DIR: storage.dataDir, ...GENEROUS_LIMITS, ...env };
  // Tiny slices, so that every test of a report also tests how its slices are joined.
  const config = { ...readConfig(settings, { demo }), rowsPerSlice: 2, ...(webDir && { webDir }) };
  const db = await openDatabase(storage);
  // It never crashes, so it need not wait for the disk. The fault tests run servers that do.
  if (db.engine === 'embedded') await db.query('set synchronous_commit = off');
  const clock = movableClock();
  if (startsAt) clock.set(startsAt);
  const codes = new Map();
  const logs = [];
  const server = await startServer(config, {
    db,
    clock,
    logger: pino({}, { write: (line) => logs.push(line) }),
    sendCode: config.gateways.code ? undefined : async ({ phone, code }) => codes.set(phone, code),
  });
  return {
    ...server,
    config,
    databaseUrl: storage.databaseUrl,
    /** Stops it, and gives its data to a command to open. */
    stop: () => server.close().then(() => storage),
    clock,
    logs,
    codeFor: (phone) => codes.get(phone),
    async close() {
      await server.close();
      await remove?.();
    },
  };
}
