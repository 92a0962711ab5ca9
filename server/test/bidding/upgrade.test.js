import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upgradedFrom } from '../support/upgrade.js';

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
  const db = await upgradedFrom(t, ROWS_OF_THE_FIRST_RELEASE, { upTo: 7 });

  assert.deepEqual(await db.query('select rate_per_tonne from quotes order by turn'), [
    { ratePerTonne: '5000.00' },
    { ratePerTonne: '5555.56' },
  ]);
  assert.deepEqual(await db.query('select min_step from requests'), [{ minStep: '100.00' }]);
});

// Four loads, each with one invitation: cancelled by a tap, cancelled in words, set aside and then
// changed, and paid in full with its papers still to send.
const LOADS_OF_THE_FIRST_RELEASE = `
  set local session_replication_role = replica;
  create temporary table loads on commit drop as
    select md5(number::text)::uuid as id, * from (values
      (1, 'cancelled', 'माल तैयार नहीं है', 'cancelled', '{}'::text[], '[]'::jsonb),
      (2, 'cancelled', 'Another offered 41234', 'cancelled', '{}', '[]'),
      (3, 'open', null, 'set_aside', '{weight}', '[]'),
      (4, 'delivered', null, 'won', '{}', '[{"type": "upload", "paperKind": "pod"}]')
    ) one (number, state, reason, outcome, changed, tasks);
  insert into companies (id, name, type, created_at) select id, '', 'transporter', now() from loads;
  insert into requests (id, company_id, number, state, cancel_reason, product_id, consignee_id, pickup,
      "drop", route_key, weight_kg, truck_type, load_date, expected_delivery, terms, mode, deadline,
      published_at, instructions, draft_invited_ids, draft_group_ids, quote_count, last_turn, version,
      created_by, created_at)
    select id, id, number, state, reason, id, id, '{}', '{}', '', 9000, '', now(), now(), '{}', 'sealed',
      now(), now(), '', '{}', '{}', 0, 1, 0, id, now() from loads;
  insert into invitations (id, request_id, shipper_company_id, transporter_company_id, created_at,
      changed, comparisons, outcome, tasks)
    select id, id, id, id, now(), changed, '{}', outcome, tasks from loads;
  insert into quotes (id, request_id, transporter_company_id, basis, amount_total, rate_per_kg, status,
      sealed, outdated, is_latest, turn, reached_turn, created_by, created_at)
    select id, id, id, 'truck', 45000, 5, outcome, false, false, true, 1, 1, id, now()
    from loads where number > 2;
  insert into awards (id, request_id, quote_id, shipper_company_id, transporter_company_id, route_key,
      amount, rate_per_kg, advance_pct, balance_days, cost, paid, awarded_at, delivered_at, paper_kinds)
    select id, id, id, id, id, '', 45000, 5, 0, 0, 45000, 45000, now(), now(), '{}'
    from loads where number = 4;`;

test('stored loads gain their tapped cause, and lose void quotes and papers that nobody waits for', async (t) => {
  const db = await upgradedFrom(t, LOADS_OF_THE_FIRST_RELEASE);

  const rows = await db.query(
    `select r.cancel_cause, i.outcome, q.outdated, i.tasks from requests r
     join invitations i on i.request_id = r.id left join quotes q on q.request_id = r.id order by r.number`,
  );
  assert.deepEqual(rows.map(Object.values), [
    ['notReady', 'cancelled', null, []],
    [null, 'cancelled', null, []],
    [null, 'open', true, []],
    [null, 'won', false, []],
  ]);
});
