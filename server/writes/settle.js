import * as z from 'zod';
import { LIMITS } from '#domain/limits.js';
import { write } from '../http/declare.js';
import { open } from '../views/allow.js';
import { findIdempotencyRecords, insertUnlessKeyIsUsed } from './idempotency.sql.js';

// No call has this fingerprint, so one that arrives late is refused as a reuse of its key.
const GIVEN_UP = 'given up';

async function settle({ tx, viewer, input: { key }, now }) {
  await insertUnlessKeyIsUsed(tx, { userId: viewer.id, key, fingerprint: GIVEN_UP, now });
  const [{ fingerprint }] = await findIdempotencyRecords(tx, [viewer.id], [key]);
  return { isStored: fingerprint !== GIVEN_UP };
}

export const settleRoute = write('POST /writes/settle', {
  summary: 'Whether your write with this Idempotency-Key is stored. If it is not, it never will be',
  permission: 'useAccount',
  input: z.object({
    key: z
      .string()
      .regex(/^[ -~]+$/)
      .max(LIMITS.idempotencyKeyLength),
  }),
  audited: false,
  run: settle,
  view: open('isStored'),
});
