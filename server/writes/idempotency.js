import { hash } from 'node:crypto';
import { ensure } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { findIdempotencyRecords } from './idempotency.sql.js';

/** `call` is what makes two calls the same: the route, the record and the cleaned body. */
export function idempotencyOf(key, call) {
  if (!key) return undefined;
  const limit = LIMITS.idempotencyKeyLength;
  ensure(key.length <= limit, 'too_long', { field: 'Idempotency-Key', params: { limit } });
  return { key, fingerprint: hash('sha256', JSON.stringify(call), 'base64url') };
}

/** The earlier answers to these commands' keys, including those given earlier in the same batch. */
export async function loadReplays(tx, commands) {
  const keyed = commands.filter(({ idempotency }) => idempotency);
  const stored =
    keyed.length === 0
      ? []
      : await findIdempotencyRecords(
          tx,
          keyed.map(({ viewer }) => viewer.id),
          keyed.map(({ idempotency }) => idempotency.key),
        );
  const records = new Map(stored.map((record) => [record.userId + record.key, record]));

  return {
    find({ viewer, idempotency }) {
      const record = idempotency && records.get(viewer.id + idempotency.key);
      ensure(!record || record.fingerprint === idempotency.fingerprint, 'idempotency_key_reused');
      return record;
    },
    remember(unit, { viewer, idempotency }, result) {
      if (!idempotency) return;
      const record = { userId: viewer.id, ...idempotency, result, createdAt: unit.now };
      records.set(viewer.id + idempotency.key, record);
      unit.rows.insert('idempotency_records', record);
    },
  };
}
