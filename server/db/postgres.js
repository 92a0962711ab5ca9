import pg from 'pg';

import { StartupError } from '../config/startupError.js';
import { CLIENT_OPTIONS, connectionOf, throwAsConnectionError } from './connection.js';
import { keepListening } from './listener.js';
import { SESSION_SETTINGS } from './session.js';
import { createStatements } from './statements.js';
import { runTransaction } from './transaction.js';
import { createWatchdog } from './watchdog.js';

const OLDEST_VERSION = 15;
const POOL_SIZE = 10;

// The timeout frees the row locks of a process that froze or was cut off in mid-transaction.
const SETTINGS = `${SESSION_SETTINGS}; SET idle_in_transaction_session_timeout = '60s'`;

const ignore = () => {};

export async function openPostgres(databaseUrl) {
  const options = {
    connectionString: databaseUrl,
    application_name: 'freight-bidding',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await checkServer(options);

  const pool = new pg.Pool({
    ...options,
    ...CLIENT_OPTIONS,
    max: POOL_SIZE,
    idleTimeoutMillis: 10 * 60_000,
  });
  const clients = new Set();
  // What they had under way may or may not commit, as with any lost connection.
  const dropAll = () => clients.forEach(({ connection }) => connection.stream.destroy());
  const watchdog = createWatchdog(options, dropAll);

  // A lost connection fails its own queries and leaves the pool; unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => {
    clients.add(client);
    client.on('error', ignore).once('end', () => clients.delete(client));
    client.connection.stream.on('data', watchdog.noteAnswer);
    client.query(SETTINGS).catch(ignore);
  });

  const statementFor = createStatements();
  const listeners = [];

  const withConnection = (use) =>
    watchdog.watch(async (call) => {
      const client = await pool.connect().catch(throwAsConnectionError);
      try {
        return call.hasFailed ? undefined : await use(connectionOf(client, statementFor));
      } finally {
        client.release();
      }
    });

  return {
    engine: 'postgres',
    query: (sql, params) => withConnection((connection) => connection.query(sql, params)),
    transaction: (work, mode) =>
      withConnection((connection) => runTransaction(connection, work, mode)),
    async listen(channel, handlers) {
      listeners.push(await keepListening(options, channel, handlers));
    },
    async close() {
      await Promise.all(listeners.splice(0).map((listener) => listener.stop()));
      if (!pool.ending) await pool.end();
      watchdog.stop();
    },
  };
}

async function checkServer(options) {
  let client;
  let server;
  try {
    client = new pg.Client(options).on('error', ignore);
    await client.connect();
    const { rows } = await client.query(`SELECT current_setting('server_encoding') AS encoding,
      current_setting('server_version_num')::int / 10000 AS version`);
    [server] = rows;
  } catch (error) {
    const where = client ? `at ${client.host}:${client.port}` : 'in DATABASE_URL';
    throw new StartupError(`Cannot reach the database ${where}: ${error.message || error.code}.`);
  } finally {
    await client?.end();
  }
  if (server.version < OLDEST_VERSION) {
    throw new StartupError(
      `PostgreSQL ${OLDEST_VERSION} or later is needed, and DATABASE_URL names version ${server.version}.`,
    );
  }
  if (server.encoding !== 'UTF8') {
    throw new StartupError(
      `The database must be encoded as UTF8 to hold Hindi, and this one is ${server.encoding}.`,
    );
  }
}
