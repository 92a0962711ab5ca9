import { keepDailyBackups } from '../backup/daily.js';
import { readConfig } from '../config/index.js';
import { StartupError } from '../config/startupError.js';
import { openDatabase } from '../db/index.js';
import { startServer } from '../index.js';
import { claimDatabase } from './storedData.js';

const SHUTDOWN_LIMIT_MS = 15_000;

export async function serve(env) {
  const config = readConfig(env);
  const { server, onStop } = await launch(config);
  if (server.db.engine === 'embedded') onStop(keepDailyBackups(server.app));
  console.log(`Freight Bidding is running at ${server.url}`);
  if (config.publicUrl) console.log(`Its public address is ${config.publicUrl}`);
  return server;
}

export async function demo(env) {
  // Loaded only here, so that a real server does not carry it.
  const { runSampleRivals, seedIfNew } = await import('../demo/index.js');
  const { server, onStop } = await launch(readConfig(env, { demo: true }), seedIfNew);
  onStop(runSampleRivals(server));
  console.log(`The Freight Bidding demo is running at ${server.url} (sign-in code 123456)`);
}

/** Starts the server. At SIGINT or SIGTERM, what was given to `onStop` stops first. */
async function launch(config, prepareData) {
  const db = await openDatabase(config);
  let server;
  try {
    await claimDatabase(db, config);
    await prepareData?.(db, config);
    server = await startServer(config, { db });
  } catch (error) {
    await db.close();
    throw explainListenError(error, config);
  }
  const stops = [server.close];
  stopOnSignal(stops);
  return { server, onStop: (stop) => stops.push(stop) };
}

function explainListenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE') {
    return new StartupError(`Port ${port} is in use. Stop what uses it, or set PORT to another.`);
  }
  if (!['listen', 'getaddrinfo'].includes(error.syscall)) return error;
  return new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
}

function stopOnSignal(stops) {
  let stopping;
  async function stop() {
    setTimeout(() => {
      console.error('Stopped without waiting any longer for the calls under way.');
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS);
    while (stops.length > 0) await stops.pop()();
    process.exit(0);
  }
  // Ctrl-C under npm arrives twice, from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}
