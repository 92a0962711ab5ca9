import { Refusal } from '#domain/errors.js';
import { isUnavailable } from '../db/index.js';
import { discardBody } from '../http/paced.js';
import { loggable } from '../logging.js';
import { stampTime } from './serverTime.js';

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (isUnavailable(error)) return new Refusal('database_unavailable');
  if (error.status === 413) return new Refusal('body_too_large');
  if (error.status >= 400 && error.status < 500) return new Refusal('malformed_request');
  return new Refusal('internal');
}

export const answerErrors = (app) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    app.logger.error(
      { route: `${req.method} ${req.route?.path}`, error: loggable(error) },
      refusal.code,
    );
  }
  if (refusal.status === 429 && refusal.params) res.set('Retry-After', refusal.params.seconds);
  if (!req.complete && !req.destroyed) discardBody(req);
  stampTime(app, res);
  return res.status(refusal.status).json({ error: refusal });
};
