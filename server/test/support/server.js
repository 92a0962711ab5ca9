import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { movableClock } from '../../clock.js';
import { readConfig } from '../../config/index.js';
import { startServer } from '../../index.js';
import { createTestDatabase } from './database.js';

export const GENEROUS_LIMITS = {
  RATE_LIMIT_PER_MINUTE: '1000000',
  SIGN_IN_LIMIT_PER_HOUR: '1000000',
};

/**
 * The real server on a database of its own. `codeFor(phone)` is the last sign-in code that it sent,
 * and `logs` its log lines. With `OTP_SENDER_URL` in `env`, codes go there instead.
 */
export async function startTestServer({ env = {}, demo = false } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'freight-test-'));
  const database = await createTestDatabase();
  const config = readConfig({ PORT: '0', DATA_DIR: dataDir, ...GENEROUS_LIMITS, ...env }, { demo });
  const clock = movableClock();
  const codes = new Map();
  const logs = [];
  const server = await startServer(config, {
    db: database.db,
    clock,
    logger: pino({}, { write: (line) => logs.push(line) }),
    sendCode: config.otpSenderUrl ? undefined : async ({ phone, code }) => codes.set(phone, code),
  });
  return {
    ...server,
    config,
    databaseUrl: database.databaseUrl,
    clock,
    logs,
    codeFor: (phone) => codes.get(phone),
    async close() {
      await server.close();
      await database.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}
