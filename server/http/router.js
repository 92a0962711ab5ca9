import { promisify } from 'node:util';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { can } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { id as idSchema } from '#domain/schemas/fields.js';
import { validate } from '#domain/schemas/validate.js';
import { merged } from '../merged.js';
import { stampTime } from '../middleware/serverTime.js';
import { findRecord } from '../db/records.js';
import { show } from '../views/priceViews.js';
import { idempotencyOf } from '../writes/idempotency.js';
import { sendFile } from './sendFile.js';

const JSON_TYPE = 'application/json; charset=utf-8';
const readJson = promisify(express.json({ limit: LIMITS.bodyBytes, type: () => true }));

async function identify({ admission }, route, req) {
  if (route.permission === 'public') return undefined;
  const admit = route.permission === 'drive' ? admission.admitDriver : admission.admitUser;
  const viewer = await admit(/^Bearer (.+)$/i.exec(req.headers.authorization)?.[1]);
  ensure(can(viewer, route.permission), 'forbidden');
  return viewer;
}

async function readInput(route, req, res, body) {
  if (route.method === 'GET') return validate(route.input, req.query);
  await (body ?? readJson(req, res));
  return validate(route.input, req.body ?? {});
}

const NO_REQUEST = '00000000-0000-0000-0000-000000000000';

/** A record that does not exist takes the same steps as another company's, so both answer alike. */
async function requestIdOf({ db }, table, id) {
  if (table === 'requests') return id;
  return (await findRecord(db, table, id))?.requestId ?? NO_REQUEST;
}

const RUN = {
  plain: (_app, route, call, req) => route.run({ ...call, address: req.ip }),

  async read(app, route, call) {
    if (call.viewer?.companyId) await app.scheduler.catchUp(call.viewer);
    const run = (tx) => route.run(merged(call, { tx, now: app.clock.now() }));
    const isHeavy = route.heavy === true || route.heavy?.(call.input);
    const record = await (isHeavy
      ? run(app.heavyRead(call.viewer.companyId))
      : app.inSnapshot(call.viewer?.companyId, run));
    await route.afterwards?.(call, record);
    return record;
  },

  async write(app, route, call, req) {
    const { viewer, id, input } = call;
    const requestId = route.about && (await requestIdOf(app, route.about, id));
    const sameCall = [route.method, route.path, id, input, call.fileDigest];
    const idempotency = viewer && idempotencyOf(req.headers['idempotency-key'], sameCall);
    return (route.inParts ?? app.write)(merged(call, { action: route, requestId, idempotency }));
  },
};

/** Every call takes the same steps, in this order: who, may they, what, do it, what may they see. */
async function answer(app, route, req, res, { body, arrivedAt } = {}) {
  const viewer = await identify(app, route, req);
  const input = route.upload ? undefined : await readInput(route, req, res, body);
  // A driver's routes name no record: its link does.
  const id = req.params.id ? found(idSchema.safeParse(req.params.id).data) : viewer?.requestId;
  const call = { app, viewer, id, input, arrivedAt };
  const run = (whole) => RUN[route.kind](app, route, whole, req);
  const record = await (route.upload ? app.withUpload(route, call, { req, res }, run) : run(call));
  const shown = await show(app, route.view, viewer, record);
  stampTime(app, res);
  if (route.download) return sendFile(res, shown);
  return res.setHeader('Content-Type', JSON_TYPE).end(JSON.stringify(shown));
}

/** The time is taken when the last byte has come, and before any wait for the database. */
async function answerAsOfArrival(app, route, req, res) {
  const body = readJson(req, res);
  await Promise.allSettled([body]);
  const requestId = idSchema.safeParse(req.params.id).data;
  await app.arrivals.track(requestId, (arrivedAt) =>
    answer(app, route, req, res, { body, arrivedAt }),
  );
}

const handlerOf = (app, route) => (req, res) =>
  (route.inTime ? answerAsOfArrival : answer)(app, route, req, res);

// Calls carry a bearer token and no cookies, so another origin gains nothing by being let in.
const anyOrigin = cors({ exposedHeaders: ['Server-Time', 'Content-Disposition'], maxAge: 7200 });

function setHeaders(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  return req.headers.origin ? anyOrigin(req, res, next) : next();
}

export function apiRouter(app, routes) {
  const router = express.Router().use(setHeaders);
  const compress = compression();
  for (const route of routes) {
    const middleware = route.method === 'GET' ? [compress] : [];
    router[route.method.toLowerCase()](route.path, ...middleware, handlerOf(app, route));
  }
  return router.use(() => found(null));
}
