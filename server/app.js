import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { apiRouter } from './http/router.js';
import { serveMapData } from './map/index.js';
import { answerErrors } from './middleware/errors.js';
import { serveWebApp } from './middleware/webApp.js';
import { routes } from './routes/index.js';

function neverCache(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  next();
}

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

// Calls carry a bearer token and no cookies, so another origin gains nothing by being let in.
const anyOrigin = cors({ exposedHeaders: ['Server-Time', 'Content-Disposition'], maxAge: 7200 });

export function createExpressApp(app) {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', app.config.trustProxy)
    .use('/api', anyOrigin, neverCache, apiRouter(app, routes))
    .use(pageHeaders)
    .use('/map', serveMapData())
    .use(serveWebApp(app.config))
    .use(answerErrors(app));
}
