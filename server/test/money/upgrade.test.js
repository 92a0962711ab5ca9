import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upgradedFrom } from '../support/upgrade.js';

// Without the records that they refer to, which the migration does not read.
const PAYMENTS_OF_THE_FIRST_RELEASE = `
  set local session_replication_role = replica;
  insert into payments (id, request_id, award_id, payer_company_id, payee_company_id, amount,
      paid_on, method, state, recorded_by, created_at)
    select id, id, id, id, id, 500.25, '2027-01-06', method, 'valid', id, now()
    from unnest('{bank,tds}'::text[]) method, lateral (select md5(method)::uuid as id) made`;

test('TDS that was a payment of its own still counts as TDS, and stays in the passbook', async (t) => {
  const db = await upgradedFrom(t, PAYMENTS_OF_THE_FIRST_RELEASE);
  assert.deepEqual(await db.query('select method, tds, line from payments order by method'), [
    { method: 'bank', tds: '0.00', line: 1 },
    { method: 'tds', tds: '500.25', line: 1 },
  ]);
});
