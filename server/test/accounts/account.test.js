import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/time.js';
import { formatPhone } from '#domain/formatPhone.js';
import { refused } from '../support/client.js';
import { awardTrucks, closedLot } from '../support/lots.js';
import {
  addDispatcher,
  addStaff,
  addTransporter,
  join,
  newPhone,
  signIn,
  signUpDirector,
} from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, quote, report } from '../support/world.js';

const server = serverForFile();

async function codeFor(user, phone) {
  server.clock.advance(MINUTE);
  await user.post('/auth/otp/request', { phone });
  return { phone, code: server.codeFor(phone) };
}

test("of two Directors renaming the company, the second is shown the first's name", async () => {
  const first = await signUpDirector(server);
  const second = await addStaff(server, first);
  const { revision } = await first.patch(`/team/${second.user.id}`, { role: 'director' });
  await first.patch('/me', { companyName: 'Sample Yarns', revision });
  const { params } = await second.patch('/me', { companyName: 'Other', revision }).catch((e) => e);
  assert.equal(params.current.companyName, 'Sample Yarns');
  assert.equal((await second.patch('/me', { name: 'New', revision })).companyName, 'Sample Yarns');
  const again = { companyName: 'Other', revision: params.current.revision };
  assert.equal((await second.patch('/me', again)).revision, revision + 2);
});

test('a phone number changes by a code to the new one, and the old one is then free', async () => {
  const director = await signUpDirector(server);
  const sent = await codeFor(director, newPhone());
  const code = sent.code === '000000' ? '111111' : '000000';
  await refused(director.post('/me/phone', { ...sent, code }), 'wrong_code');
  const own = await codeFor(director, director.user.phone);
  await refused(director.post('/me/phone', { ...own, phone: newPhone() }), 'code_expired');
  assert.equal((await director.post('/me/phone', sent)).phone, sent.phone);
  assert.equal((await signIn(server, { phone: sent.phone })).user.id, director.user.id);
  server.clock.advance(MINUTE);
  await refused(signIn(server, { phone: director.user.phone }), 'signup_required');

  const taken = await codeFor(director, (await signUpDirector(server)).user.phone);
  await refused(director.post('/me/phone', taken), 'already_in_company', { field: 'phone' });
});

test('the founder hands the company over, even to a dispatcher, and can then leave', async () => {
  const founder = await addTransporter(server, await signUpDirector(server));
  const heir = await addDispatcher(server, founder);
  const spare = await founder.post('/invites', { phone: newPhone(), role: 'transporter' });
  const socket = await heir.connect();
  await refused(founder.delete('/me'), 'founder_stays');
  await refused(
    founder.patch(`/team/${founder.user.id}`, { canSeePrices: false }),
    'director_sees_prices',
  );
  await refused(founder.patch(`/team/${heir.user.id}`, { role: 'director' }), 'forbidden');

  await founder.post(`/team/${heir.user.id}/hand-over`);
  const { user } = await socket.next('access.changed');
  assert.deepEqual([user.isFounder, user.canSeePrices], [true, true]);
  await refused(founder.delete(`/team/${heir.user.id}`), 'forbidden');
  await refused(signIn(server, { phone: spare.phone, inviteCode: spare.code }), 'invite_invalid');
  await founder.delete('/me');
  assert.equal((await heir.get('/team')).items.length, 1);
});

test("closing an account takes its number and sign-ins, and leaves the other side's records", async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const [owner] = transporters;
  const { phone } = owner.user;
  const request = await world.inTransit();
  const isBusy = (user, { number }) =>
    refused(user.delete('/me'), 'work_under_way', { status: 409, params: { number } });
  await isBusy(owner, request);
  await isBusy(director, request);
  await report(owner, request, 'reached');
  await world.pay(request, '20000');
  const open = await world.publish();
  await quote(owner, open, '50000');
  await isBusy(owner, open);
  await world.close(open);
  await isBusy(owner, open);
  server.clock.advance(3 * DAY);

  const recordsOf = async () => {
    const { owed, payments, tripEvents, award } = await world.detail(request);
    const log = await director.all(`/audit?requestId=${request.id}`);
    return { owed, payments, tripEvents, award, log };
  };
  const before = await recordsOf();
  const socket = await owner.connect();
  await owner.delete('/me');
  assert.equal(await socket.closed, 4401);
  await refused(
    owner.post('/auth/refresh', { refreshToken: owner.refreshToken }),
    'unauthenticated',
  );
  assert.deepEqual(await recordsOf(), before);
  for (const table of ['users', 'companies', 'invites', 'sign_in_codes']) {
    const rows = await server.db.query(`select t::text from ${table} t`);
    assert.ok(!JSON.stringify(rows).includes(phone), table);
  }
  await refused(world.publish(), 'transporter_blocked');
  const unblock = director.patch(`/transporters/${owner.companyId}`, { status: 'active' });
  await refused(unblock, 'company_closed');
  const newest = (await director.get('/audit?limit=2')).items.map(({ action }) => action);
  assert.deepEqual(newest, ['quote.withdrawn', 'company.closed']);
});

test('a last Director hands over first, and a company founded by mistake frees its phone', async () => {
  const director = await signUpDirector(server);
  const staff = await join(server, director, 'staff');
  await refused(director.delete('/me'), 'last_director');
  await staff.delete('/me');
  const [{ action, subject }] = (await director.get('/audit')).items;
  assert.deepEqual([action, subject], ['user.left', `…${staff.user.phone.slice(-4)}`]);

  const mistaken = await signUpDirector(server, 'Sample Roadlines');
  const { phone } = mistaken.user;
  const { code } = await director.post('/invites', { phone, role: 'transporter' });
  await mistaken.delete('/me');
  assert.equal((await signIn(server, { phone, inviteCode: code })).user.role, 'transporter');
});

test("a closed account's number is in no table, and its entries stay with its last digits", async () => {
  const world = await createWorld(server, { transporters: 0 });
  const { director } = world;
  const staff = await addStaff(server, director);
  const phone = newPhone();
  const { code, transporterCompanyId } = await staff.post('/invites', {
    phone,
    role: 'transporter',
  });
  await director.post('/groups', { name: 'West', memberIds: [transporterCompanyId] });
  await world.publish({ invitedIds: [transporterCompanyId] });
  const nameless = await signIn(server, { phone, inviteCode: code });
  await nameless.patch('/me', { name: 'Sample Owner' });
  const spare = await director.post('/invites', { phone, role: 'staff' });
  await director.delete(`/invites/${spare.id}`);
  const entries = await director.all('/audit');

  await nameless.delete('/me');
  const tables = await server.db.query(
    'select tablename from pg_tables where schemaname = current_schema()',
  );
  for (const { tablename } of tables) {
    const rows = JSON.stringify(await server.db.query(`select t::text from ${tablename} t`));
    assert.ok(!rows.includes(phone) && !rows.includes(formatPhone(phone)), tablename);
  }
  const ending = `…${phone.slice(-4)}`;
  const expected = JSON.stringify(entries).replaceAll(phone, ending);
  assert.deepEqual(
    (await director.all('/audit')).slice(1),
    JSON.parse(expected.replaceAll(formatPhone(phone), ending)),
  );
  assert.equal((await director.all('/notifications')).at(-1).params.phone, ending);
  await assert.rejects(server.db.query("update audit_entries set subject = ''"), /append-only/);
});

test("a closed transporter's quotes cannot be awarded, whichever way they would come back", async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const act = ({ id }, action, body) =>
    director.post(`/requests/${id}/${action}`, { reason: 'Sample reason', ...body });
  const undecided = await world.closed(['50000', '51000']);
  const takenBack = await world.awarded(['50000', '51000']);
  await act(takenBack, 'take-back');
  const lost = await world.closed(['50000', '51000']);
  await act(lost, 'award', { quoteId: lost.quotes[1].id });
  const lot = await closedLot(world, 2, [
    ['50000', 2],
    ['51000', 2],
  ]);
  await awardTrucks(world, lot, [0, 2], { reason: 'Sample reason' });
  server.clock.advance(4 * DAY);
  await transporters[0].delete('/me');
  const linked = { id: (await world.detail(lot)).linkedRequests[0].requestId };
  for (const request of [lost, linked, lot]) await act(request, 'take-back');

  for (const request of [undecided, takenBack, lost, linked, lot]) {
    const { ranking, takenBack: awardable } = await world.detail(request);
    const names = [...ranking, ...awardable].map(({ transporterName }) => transporterName);
    assert.deepEqual(names, ['Sample Roadlines B']);
  }
  for (const request of [undecided, takenBack, lost]) {
    await refused(act(request, 'award', { quoteId: request.quotes[0].id }), 'quote_not_active');
  }
  await act(undecided, 'award', { quoteId: undecided.quotes[1].id, reason: undefined });
});
