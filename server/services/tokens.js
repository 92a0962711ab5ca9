import { createHmac, createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { Refusal } from '../../domain/errors.js';

const LIFETIME = { access: '30m', refresh: '180d' };

export function createTokens(secret) {
  // jsonwebtoken is many times quicker with a key object than with a string.
  const key = createSecretKey(Buffer.from(secret));

  const sign = (audience, claims) =>
    jwt.sign(claims, key, { audience, expiresIn: LIFETIME[audience] });

  function verify(audience, token) {
    try {
      return jwt.verify(token, key, { audience, algorithms: ['HS256'] });
    } catch {
      throw new Refusal('unauthenticated');
    }
  }

  return {
    issue: ({ userId, sessionId, generation }) => ({
      accessToken: sign('access', { userId, sessionId }),
      refreshToken: sign('refresh', { sessionId, generation }),
    }),
    readAccess: (token) => verify('access', token),
    readRefresh: (token) => verify('refresh', token),
    /** Keyed, because a plain hash of six digits is undone by trying them all. */
    hashCode: (phone, code) => createHmac('sha256', key).update(`${phone} ${code}`).digest('hex'),
  };
}
