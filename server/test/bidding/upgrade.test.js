import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connect } from '../../db/index.js';
import { migrate } from '../../db/migrate.js';
import { afterTest, createStorage } from '../support/processes.js';

// A load of 9,000 kg, with one quote on that weight and one on the 10,000 kg that it was before.
const ROWS_OF_THE_FIRST_RELEASE = `
  set local session_replication_role = replica;
  insert into requests (id, company_id, number, state, weight_kg, instructions, draft_invited_ids,
      draft_group_ids, quote_count, last_turn, version, created_by, created_at)
    select id, id, 1001, 'cancelled', 9000, '', '{}', '{}', 1, 2, 0, id, now()
    from (select md5('request')::uuid as id) made;
  insert into quotes (id, request_id, transporter_company_id, basis, amount_total, rate_per_kg, status,
      sealed, outdated, is_latest, turn, reached_turn, created_by, created_at)
    select id, md5('request')::uuid, id, 'truck', 50000, rate, 'withdrawn', true, false, true, turn, turn, id, now()
    from (values (1, 5.00), (2, 5.56)) sent (turn, rate), lateral (select md5(turn::text)::uuid as id) made;`;

test('a stored quote gains the rate per tonne of the weight that it was priced on', async (t) => {
  const db = await connect(await createStorage(t, { isBlank: true }));
  afterTest(t, () => db.close());
  await db.transaction(async (tx) => {
    await migrate(tx, { upTo: 2 });
    await tx.script(ROWS_OF_THE_FIRST_RELEASE);
  });
  await db.transaction((tx) => migrate(tx, { upTo: 7 }));

  assert.deepEqual(await db.query('select rate_per_tonne from quotes order by turn'), [
    { ratePerTonne: '5000.00' },
    { ratePerTonne: '5555.56' },
  ]);
  assert.deepEqual(await db.query('select min_step from requests'), [{ minStep: '100.00' }]);
});
