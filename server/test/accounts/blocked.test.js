import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later } from '#domain/time.js';
import { refused } from '../support/client.js';
import { addStaff, newPhone } from '../support/people.js';
import { inboxOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

async function withOneToBlock() {
  const world = await createWorld(server);
  const { director } = world;
  const [blocked, other] = world.transporters;
  const setStatus = (status) => director.patch(`/transporters/${blocked.companyId}`, { status });
  const edit = (request, changes) => director.patch(`/requests/${request.id}`, changes);
  return { world, director, blocked, other, setStatus, edit };
}

for (const kind of ['publish', 'auction']) {
  test(`a reopened request does not ask a blocked transporter again (${kind})`, async () => {
    const { world, blocked, other, setStatus, edit } = await withOneToBlock();
    const request = await world[kind]();
    await world.close(request);
    await setStatus('blocked');
    const toldBefore = await inboxOf(blocked, request);
    await edit(request, { deadline: later(world.now(), HOUR) });
    server.clock.advance(0.75 * HOUR);

    assert.deepEqual(await inboxOf(blocked, request), toldBefore);
    assert.deepEqual(await tasksOf(blocked, request), []);
    const { state, outcome } = await world.detail(request, blocked);
    assert.deepEqual([state, outcome], ['closed', 'missed']);
    await refused(quote(blocked, request, '50000'), 'quoting_closed');
    assert.deepEqual(types(await tasksOf(other, request)), ['quote']);

    await setStatus('active');
    await edit(request, { invitedIds: [blocked.companyId] });
    assert.equal((await quote(blocked, request, '50000')).status, 'active');
  });
}

test('a changed load does not ask it again either, but says that its quote has gone', async () => {
  const { world, blocked, setStatus, edit } = await withOneToBlock();
  const request = await world.publish();
  await quote(blocked, request, '50000');
  await setStatus('blocked');
  await edit(request, { instructions: 'Gate 2', invitedIds: request.invitedIds });
  assert.equal((await world.detail(request)).quoteCount, 1);
  await edit(request, { weightKg: 12000 });
  assert.equal(types(await inboxOf(blocked, request)).at(-1), 'quote_voided');
  await refused(quote(blocked, request, '60000'), 'quoting_closed');
});

test('the Director is shown that a quote is from a blocked transporter', async () => {
  const { world, setStatus } = await withOneToBlock();
  const request = await world.closed(['50000', '51000']);
  await setStatus('blocked');
  const { invitees } = await world.detail(request);
  assert.deepEqual(
    invitees.map(({ isBlocked }) => isBlocked),
    [true, false],
  );
});

test('a new invitation does not tell a blocked transporter that it has joined', async () => {
  const { director, blocked, setStatus } = await withOneToBlock();
  await setStatus('blocked');
  const invitation = { phone: blocked.user.phone, role: 'transporter' };
  const { code } = await director.post('/invites', invitation);
  await refused(blocked.post('/invites/accept', { code }), 'blocked_by_shipper');
  await setStatus('active');
  await blocked.post('/invites/accept', { code });
});

test('blocking stops invitations and nothing else, and Directors hear what Staff did', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [blocked, other],
  } = world;
  const staff = await addStaff(server, director);
  const group = await staff.post('/groups', {
    name: 'West',
    memberIds: [blocked.companyId, other.companyId],
  });
  const earlier = await world.publish();
  await staff.post('/invites', { phone: newPhone(), role: 'transporter' });
  await staff.patch(`/transporters/${blocked.companyId}`, { status: 'blocked' });

  assert.equal((await quote(blocked, earlier, '50000')).status, 'active');
  await refused(world.publish(), 'transporter_blocked', {
    params: { name: 'Sample Roadlines A', ids: [blocked.companyId] },
  });
  assert.deepEqual((await world.publish({ invitedIds: [], groupIds: [group.id] })).invitedIds, [
    other.companyId,
  ]);

  const byStaff = async (client) =>
    types(await client.all('/notifications')).filter((type) => type.startsWith('staff_'));
  assert.deepEqual(await byStaff(director), [
    'staff_blocked_transporter',
    'staff_invited_transporter',
  ]);
  assert.deepEqual(await byStaff(staff), []);
});
