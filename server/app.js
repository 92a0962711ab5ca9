import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import express from 'express';
import helmet from 'helmet';
import { SECOND } from '#domain/time.js';
import { apiRouter } from './http/router.js';
import { serveMapData } from './map/index.js';
import { serveAppLinks } from './middleware/appLinks.js';
import { answerErrors } from './middleware/errors.js';
import { serveWebApp } from './middleware/webApp.js';
import { routes } from './routes.js';
import { serveDriverPage } from './trips/index.js';

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      workerSrc: ["'self'"],
      // The app is also served over plain HTTP, on a local network.
      upgradeInsecureRequests: null,
    },
  },
});

function createExpressApp(app) {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', app.config.trustProxy)
    .use('/api', apiRouter(app, routes))
    .use(pageHeaders)
    .use('/.well-known', serveAppLinks(app.config))
    .use('/map', serveMapData())
    .use('/driver', serveDriverPage())
    .use(serveWebApp(app.config))
    .use(answerErrors(app));
}

// Longer than the idle time of the usual proxies, so that they never reuse a closing connection.
const KEEP_ALIVE = 75 * SECOND;

// Express gives each request and response its own prototype, and V8 is slow with an object whose
// prototype has changed. Made with that prototype from the start, they need no change.
export function createHttpServer(app) {
  const handler = createExpressApp(app);
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  handler.request = Object.setPrototypeOf(Request.prototype, handler.request);
  handler.response = Object.setPrototypeOf(Response.prototype, handler.response);
  const options = {
    IncomingMessage: Request,
    ServerResponse: Response,
    keepAliveTimeout: KEEP_ALIVE,
  };
  return createServer(options, handler);
}
