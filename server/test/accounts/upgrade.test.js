import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upgradedFrom } from '../support/upgrade.js';

const ROWS_OF_THE_FIRST_RELEASE = `
  insert into companies (id, name, type, created_at)
    values (md5('mill')::uuid, 'Sample Mills', 'shipper', now());
  insert into users (id, company_id, role, name, phone, language, can_see_prices, is_founder, created_at, removed_at)
    select md5(name)::uuid, md5('mill')::uuid, 'director', name, phone, 'en', true, false, now(), removed_at
    from (values ('head', '+919800000001', null), ('gone', '+919800000002', now())) u (name, phone, removed_at);
  insert into invites (id, company_id, phone, role, code, created_by, created_at, expires_at, used_at)
    select gen_random_uuid(), md5('mill')::uuid, phone, 'transporter', code, md5(sender)::uuid,
      now() - interval '1 day', now() + interval '1 day', used_at
    from (values
      ('by the removed', 'gone', '+919800000003', null),
      ('to the removed', 'head', '+919800000002', null),
      ('used', 'head', '+919800000004', now()),
      ('spare', 'head', '+919800000004', null),
      ('awaited', 'head', '+919800000005', null)
    ) i (code, sender, phone, used_at);
  insert into requests (id, company_id, number, state, instructions, draft_invited_ids, draft_group_ids,
      quote_count, last_turn, version, created_by, created_at, cancel_reason)
    values (md5('request')::uuid, md5('mill')::uuid, 1001, 'cancelled', '', '{}', '{}', 0, 0, 0,
      md5('gone')::uuid, now(), 'Too dear');
  insert into audit_entries (id, company_id, actor_id, action, entity, entity_id, request_id, at)
    values (gen_random_uuid(), md5('mill')::uuid, md5('head')::uuid, 'request.cancelled', 'request',
      md5('request')::uuid, md5('request')::uuid, now());`;

test("an upgrade ends removed members' and spare invitations, and finds who gave each reason", async (t) => {
  const db = await upgradedFrom(t, ROWS_OF_THE_FIRST_RELEASE);

  assert.deepEqual(
    await db.query('select code from invites where used_at is null and revoked_at is null'),
    [{ code: 'awaited' }],
  );
  assert.deepEqual(
    await db.query('select u.name from requests r join users u on u.id = r.cancelled_by'),
    [{ name: 'head' }],
  );
});
