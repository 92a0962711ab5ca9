import { createHmac, createSecretKey } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { Refusal } from '#domain/errors.js';
import { SECOND } from '#domain/time.js';
import jwt from 'jsonwebtoken';

const LIFETIME = { access: '30m', refresh: '180d' };

export function createTokens(secret) {
  // jsonwebtoken is many times quicker with a key object than with a string.
  const key = createSecretKey(Buffer.from(secret));

  // A phone sends the same token with every call, so its signature is checked once.
  const verified = new LRUCache({ max: 10_000 });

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
    readAccess(token) {
      const known = verified.get(token);
      if (known?.exp * SECOND > Date.now()) return known;
      const claims = verify('access', token);
      verified.set(token, claims);
      return claims;
    },
    readRefresh: (token) => verify('refresh', token),
    /** Keyed, because a plain hash of six digits is undone by trying them all. */
    hashCode: (phone, code) => createHmac('sha256', key).update(`${phone} ${code}`).digest('hex'),
  };
}
