import { create, isAxiosError, isCancel } from 'axios';
import { SECOND } from '#domain/time.js';
import { serverUrl } from '../platform/serverUrl';
import { hearServerTime } from '../state/serverClock';

const CODE_OF_STATUS = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
};

/** Why a call failed. `code` has a sentence in `errors`, and is `unreachable` for no answer. */
export class CallFailure extends Error {
  constructor({ code, field, params }, status) {
    super(code);
    this.name = 'CallFailure';
    Object.assign(this, { code, field, params, status });
  }
}

// The app has no cookies, and in a browser each call would wait while axios looked for one.
const client = create({ timeout: 15 * SECOND, validateStatus: null, withXSRFToken: false });

export const apiUrl = (path) => `${serverUrl()}/api${path}`;

function failureOf({ status, data, headers }) {
  // Without our header the reply is a proxy's or a wifi sign-in page's, whatever its status.
  if (!headers['server-time'] && status !== 413) return new CallFailure({ code: 'unreachable' });
  if (status < 300) return null;
  return new CallFailure(data?.error ?? { code: CODE_OF_STATUS[status] ?? 'internal' }, status);
}

/** One call without a token. Takes axios's options, and gives the body or throws a CallFailure. */
export async function callPublic(path, options) {
  const sentAt = performance.now();
  const response = await client.request({ url: apiUrl(path), ...options }).catch((error) => {
    throw isAxiosError(error) && !isCancel(error)
      ? new CallFailure({ code: 'unreachable' })
      : error;
  });
  if (response.headers['server-time']) hearServerTime(response.headers['server-time'], sentAt);
  const failure = failureOf(response);
  if (failure) throw failure;
  return response.data;
}
