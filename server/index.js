import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { SECOND } from '#domain/time.js';
import { codeSenderFor, createFrontDoor, createTokens } from './accounts/index.js';
import { createAlerts } from './alerts.js';
import { createHttpServer } from './app.js';
import { systemClock } from './clock.js';
import { openDatabase } from './db/index.js';
import { createHeavyReads } from './db/slices.js';
import { createSnapshots } from './db/snapshots.js';
import { createHealthCheck } from './health.js';
import { createAdmission } from './middleware/admission.js';
import { createUploads } from './middleware/upload.js';
import { createChannel } from './realtime/channel.js';
import { serveSockets } from './realtime/sockets.js';
import { createScheduler } from './requests/index.js';
import { createArrivals } from './writes/arrivals.js';
import { createWriter } from './writes/writer.js';
import pino from 'pino';

const SHUTDOWN_GRACE = 5 * SECOND;

const addressOf = (http, { host }) =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${http.address().port}`;

/** Serves the API, the sockets and the web app. It closes the database, its own or one given. */
export async function startServer(config, options = {}) {
  const { clock = systemClock, logger = pino(), sendCode = codeSenderFor(config) } = options;
  const db = options.db ?? (await openDatabase(config));
  const app = { config, db, clock, logger, sendCode, tokens: createTokens(config.jwtSecret) };
  app.alerts = createAlerts(logger);
  app.inSnapshot = createSnapshots(app);
  app.heavyRead = createHeavyReads(app);
  app.arrivals = createArrivals(clock);
  app.channel = createChannel(db);
  app.write = createWriter(app);
  app.scheduler = createScheduler(app);
  app.checkHealth = createHealthCheck(app);
  app.admission = createAdmission(app);
  app.frontDoor = createFrontDoor(app);

  const http = createHttpServer(app).on('connection', app.arrivals.noteConnection);
  let sockets;
  try {
    app.withUpload = await createUploads(app);
    sockets = await serveSockets(app, http);
    await once(http.listen({ port: config.port, host: config.host, backlog: 4096 }), 'listening');
    app.publicUrl = (config.publicUrl ?? addressOf(http, config)).replace(/\/$/, '');
    await app.scheduler.start();
  } catch (error) {
    http.close();
    sockets?.close();
    await db.close();
    throw error;
  }

  /** Calls that are under way get a moment to finish. */
  async function close() {
    const closed = once(http.close(), 'close');
    sockets.close();
    const idle = setInterval(() => http.closeIdleConnections(), 50);
    const overdue = setTimeout(() => {
      sockets.terminate();
      http.closeAllConnections();
    }, SHUTDOWN_GRACE);
    await app.scheduler.stop(closed);
    clearInterval(idle);
    clearTimeout(overdue);
    await db.close();
  }

  let closing;
  return { url: addressOf(http, config), db, app, close: () => (closing ??= close()) };
}
