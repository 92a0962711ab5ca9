import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upgradedFrom } from '../support/upgrade.js';

const ROWS_OF_THE_FIRST_RELEASE = `
  insert into companies (id, name, type, created_at) values
    (md5('mill')::uuid, 'Sample Mills', 'shipper', now()),
    (md5('fleet')::uuid, 'Sample Roadlines', 'transporter', now());
  insert into users (id, company_id, role, name, phone, language, can_see_prices, is_founder, created_at)
    values (md5('head')::uuid, md5('mill')::uuid, 'director', 'A', '+919800000001', 'en', true, true, now());
  insert into transporter_links (id, shipper_company_id, transporter_company_id, status, created_at)
    values (gen_random_uuid(), md5('mill')::uuid, md5('fleet')::uuid, 'active', now());
  insert into invites (id, company_id, phone, role, code, created_by, created_at, expires_at)
    select gen_random_uuid(), md5('mill')::uuid, '+919800000002', 'transporter', code, md5('head')::uuid,
      now(), now() + '1 day' from unnest('{A,B}'::text[]) code;
  insert into trucks (id, company_id, number, type, capacity_kg)
    select md5(number)::uuid, md5('fleet')::uuid, number, 'Open', 9000 from unnest(
      '{HR55AN7,HR55AN0007,GJ5BT123,DL1LAB123,DL01LAB0123,HR551234,HR55123,22BH1234AA}'::text[]
    ) number;
  -- The jobs stand alone, with no requests or quotes behind them.
  set constraints all immediate;
  set local session_replication_role = replica;
  insert into awards (id, request_id, quote_id, shipper_company_id, transporter_company_id, route_key,
      amount, rate_per_kg, advance_pct, balance_days, cost, paid, awarded_at, paper_kinds, truck_id, truck_number)
    select gen_random_uuid(), gen_random_uuid(), gen_random_uuid(), md5('mill')::uuid, md5('fleet')::uuid, '',
      1, 1, 0, 0, 1, 0, now(), '{}', md5(number)::uuid, number
    from unnest('{HR55AN0007,HR55AN7}'::text[]) number;`;

test('trucks saved in two spellings become one, and open invitations get a stand-in', async (t) => {
  const db = await upgradedFrom(t, ROWS_OF_THE_FIRST_RELEASE);

  const column = async (sql) => (await db.query(sql)).map(({ value }) => value);
  assert.deepEqual(
    await column('select number as value from trucks where deleted_at is null order by 1'),
    ['22BH1234AA', 'DL1LAB0123', 'GJ05BT0123', 'HR055123', 'HR551234', 'HR55AN0007'],
  );
  assert.deepEqual(
    await column(`select truck_number as value from awards join trucks t on t.id = truck_id
      where t.deleted_at is null and t.number = truck_number`),
    ['HR55AN0007', 'HR55AN0007'],
  );
  assert.deepEqual(
    await column('select name as value from transporter_links order by name collate "C"'),
    ['+91 98000 00002', 'Sample Roadlines'],
  );
});
