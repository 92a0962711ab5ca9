import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/time.js';
import { refused } from '../support/client.js';
import { importFile } from '../support/importFiles.js';
import {
  addStaff,
  addTransporter,
  join,
  newPhone,
  signIn,
  signUpDirector,
} from '../support/people.js';
import { outcomesOf, serverForFile, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

test('an invitation is for one phone, one use and fourteen days, and can be revoked', async () => {
  const director = await signUpDirector(server);
  const invite = async () => {
    const phone = newPhone();
    return { phone, ...(await director.post('/invites', { phone, role: 'staff' })) };
  };
  const accept = ({ phone, code }) => signIn(server, { phone, inviteCode: code });
  const [good, revoked, old] = [await invite(), await invite(), await invite()];

  await refused(accept({ ...good, phone: newPhone() }), 'invite_invalid');
  const staff = await accept({ ...good, code: `Join us: ${good.link}` });
  assert.deepEqual([staff.user.role, staff.user.canSeePrices], ['staff', false]);
  await director.delete(`/team/${staff.user.id}`);
  await refused(accept(good), 'invite_invalid');

  await director.delete(`/invites/${revoked.id}`);
  await refused(accept(revoked), 'invite_invalid');
  assert.deepEqual(
    (await director.get('/team')).invites.map(({ id }) => id),
    [old.id],
  );
  server.clock.advance(14 * DAY + MINUTE);
  await refused(accept(old), 'invite_invalid');
});

test('only those still expected are listed as invited, once each, and nobody invites themselves', async () => {
  const director = await signUpDirector(server);
  for (const [role, list] of [
    ['staff', '/team'],
    ['transporter', '/transporters'],
  ]) {
    const invite = (phone) => director.post('/invites', { phone, role });
    const listed = async () => (await director.get(list)).invites.map(({ phone }) => phone).sort();
    await refused(invite(director.user.phone), 'own_number', { field: 'phone' });
    const [joins, revoked, expires] = [newPhone(), newPhone(), newPhone()];
    const first = await Promise.all([joins, revoked, expires].map(invite));
    const second = await Promise.all([joins, revoked].map(invite));
    assert.deepEqual(await listed(), [joins, revoked, expires]);

    await signIn(server, { phone: joins, inviteCode: first[0].code });
    await invite(joins);
    await director.delete(`/invites/${second[1].id}`);
    await refused(signIn(server, { phone: revoked, inviteCode: first[1].code }), 'invite_invalid');
    assert.deepEqual(await listed(), [expires]);
    server.clock.advance(14 * DAY);
    assert.deepEqual(await listed(), []);
  }
});

test('inviting a colleague again without prices ends the code that gave them', async () => {
  const founder = await addTransporter(server, await signUpDirector(server));
  const invitation = { phone: newPhone(), role: 'transporter' };
  const use = ({ phone, code }) => signIn(server, { phone, inviteCode: code });
  const priced = await founder.post('/invites', invitation);
  const unpriced = await founder.post('/invites', { ...invitation, canSeePrices: false });
  await refused(use(priced), 'invite_invalid');
  server.clock.advance(MINUTE);
  assert.equal((await use(unpriced)).user.canSeePrices, false);
});

test('a new phone learns that it is invited but not by whom, and starts with nothing unread', async () => {
  const director = await signUpDirector(server);
  await addTransporter(server, director);
  for (const [role, invitedAs] of [
    ['staff', 'member'],
    ['transporter', 'owner'],
  ]) {
    const phone = newPhone();
    await director.post('/invites', { phone, role });
    await refused(signIn(server, { phone }), 'signup_required', { params: { invitedAs } });
  }
  const { items, unreadCount } = await (await addStaff(server, director)).get('/notifications');
  assert.deepEqual([items.length, unreadCount], [1, 0]);
});

test("only its owner renames a transporter, and its shipper's log says so", async () => {
  const director = await signUpDirector(server);
  const owner = await addTransporter(server, director, 'Sample Roadlnes');
  const colleague = await join(server, owner, 'transporter', { name: 'Sample Clerk' });
  const companyName = 'Sample Roadlines';
  await refused(colleague.patch('/me', { companyName }), 'forbidden');
  assert.equal((await owner.patch('/me', { companyName })).companyName, companyName);
  assert.equal((await colleague.get('/me')).companyName, companyName);
  const [{ action, subject }] = (await director.get('/audit')).items;
  assert.deepEqual([action, subject], ['company.renamed', 'Sample Roadlnes → Sample Roadlines']);
});

test('a transporter joins a second shipper, and neither shipper learns of the other', async () => {
  const [first, second] = [
    await signUpDirector(server, 'Sample One'),
    await signUpDirector(server, 'Sample Two'),
  ];
  const transporter = await addTransporter(server, first, 'Sample Roadlines');
  const { phone } = transporter.user;
  const { code } = await second.post('/invites', { phone, role: 'transporter' });
  const preview = `/invites/preview?code=${code}`;
  assert.deepEqual(await transporter.get(preview), { companyName: 'Sample Two', usedAt: null });
  assert.deepEqual(await (await addTransporter(server, first)).get(preview), {});
  assert.equal(
    (await transporter.post('/invites/accept', { code: code.toLowerCase() })).companyName,
    'Sample Two',
  );
  await refused(transporter.post('/invites/accept', { code }), 'invite_used');
  assert.equal((await signIn(server, { phone, inviteCode: code })).user.id, transporter.user.id);

  const seen = await Promise.all(
    ['/audit', '/notifications', `/transporters/${transporter.companyId}`].map((path) =>
      first.get(path),
    ),
  );
  assert.doesNotMatch(JSON.stringify(seen), new RegExp(`Sample Two|${second.companyId}`));

  const asStaff = await second.post('/invites', { phone, role: 'staff' });
  await refused(transporter.post('/invites/accept', { code: asStaff.code }), 'already_in_company');
});

test('only the founder manages colleagues, and cannot be removed', async () => {
  const founder = await addTransporter(server, await signUpDirector(server), 'Sample Roadlines');
  const colleague = await join(server, founder, 'transporter', { companyName: 'Ignored' });
  assert.equal(colleague.companyId, founder.companyId);
  await refused(
    colleague.post('/invites', { phone: newPhone(), role: 'transporter' }),
    'forbidden',
  );
  await refused(founder.post('/invites', { phone: newPhone(), role: 'staff' }), 'forbidden');
  await refused(founder.delete(`/team/${founder.user.id}`), 'founder_stays');

  const socket = await colleague.connect();
  await founder.delete(`/team/${colleague.user.id}`);
  assert.equal(await socket.closed, 4401);
  await refused(colleague.get('/jobs'), 'unauthenticated');
  const reborn = await signIn(server, { phone: colleague.user.phone, companyName: 'Sample Mills' });
  assert.equal(reborn.user.role, 'director');
});

test("a removed member's invitations end, as do those that a former Director could no longer make", async () => {
  const director = await signUpDirector(server);
  const member = await addStaff(server, director);
  const setRole = (role) => director.patch(`/team/${member.user.id}`, { role });
  const invite = (by, role, phone = newPhone()) => by.post('/invites', { phone, role });
  const use = ({ phone, code }) => signIn(server, { phone, inviteCode: code });
  await setRole('director');
  const toTeam = await invite(member, 'staff');
  const [used, unused] = [await invite(member, 'transporter'), await invite(member, 'transporter')];
  const toMember = await invite(director, 'transporter', member.user.phone);

  await setRole('staff');
  await refused(use(toTeam), 'invite_invalid');
  await use(used);
  await director.delete(`/team/${member.user.id}`);
  await refused(use(unused), 'invite_invalid');
  await refused(use(toMember), 'invite_invalid');
});

test('hundreds of invitations stop working with their maker, and are revoked in short writes', async (t) => {
  const director = await signUpDirector(server);
  const member = await addStaff(server, director);
  const phones = Array.from({ length: 250 }, newPhone);
  await importFile(member, 'transporters', ['Mobile', ...phones].join('\n'));
  const kept = await director.post('/invites', { phone: newPhone(), role: 'transporter' });
  const [, { phone, code }] = (await director.get('/transporters')).invites;

  const { write } = server.app;
  const left = [];
  t.mock.method(server.app, 'write', async (command) => {
    const record = await write(command);
    if (command.viewer?.id !== director.user.id) return record;
    const pending = await server.db.query(
      'select from invites where created_by = $1 and revoked_at is null',
      [member.user.id],
    );
    if (left.push(pending.length) === 1) {
      await refused(signIn(server, { phone, inviteCode: code }), 'invite_invalid');
    }
    return record;
  });
  await director.delete(`/team/${member.user.id}`);
  assert.deepEqual(left, [250, 150, 50, 0]);
  assert.deepEqual(
    (await director.get('/transporters')).invites.map(({ id }) => id),
    [kept.id],
  );
});

test('a company always keeps a Director, even when two remove each other at once', async () => {
  const first = await signUpDirector(server);
  await refused(first.delete(`/team/${first.user.id}`), 'last_director');
  await refused(first.patch(`/team/${first.user.id}`, { role: 'staff' }), 'last_director');
  const second = await addStaff(server, first);
  assert.equal(
    (await first.patch(`/team/${second.user.id}`, { role: 'director' })).canSeePrices,
    true,
  );
  const { succeeded } = await outcomesOf([
    first.delete(`/team/${second.user.id}`),
    second.delete(`/team/${first.user.id}`),
  ]);
  assert.equal(succeeded, 1);
});

test('a change of access holds from the next call and on an open socket', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [bidder],
  } = world;
  const member = await addStaff(server, director);
  const socket = await member.connect();
  const auction = await world.auction();
  const change = async (access) => {
    await director.patch(`/team/${member.user.id}`, access);
    return (await socket.next('access.changed')).user;
  };

  await change({ role: 'director' });
  await quote(bidder, auction, '50000');
  assert.equal((await socket.next('rank.updated')).ranking[0].amountTotal, '50000.00');

  assert.equal((await change({ role: 'staff' })).canSeePrices, false);
  await quote(bidder, auction, '49000');
  assert.equal((await socket.next('rank.updated')).ranking, undefined);
  assert.equal((await world.detail(auction, member)).ranking[0].amountTotal, undefined);

  await change({ canSeePrices: true });
  assert.equal((await world.detail(auction, member)).ranking[0].amountTotal, '49000.00');
});

test('a colleague whose price access is taken hears nothing more of the bidding', async () => {
  const world = await createWorld(server);
  const [founder, rival] = world.transporters;
  const colleague = await join(server, founder, 'transporter');
  const socket = await colleague.connect();
  const auction = await world.auction();
  const bid = await quote(colleague, auction, '50000');
  await socket.next('rank.updated');
  await founder.patch(`/team/${colleague.user.id}`, { canSeePrices: false });
  await socket.next('access.changed');
  const heardBefore = socket.events.length;

  await refused(quote(colleague, auction, '49000'), 'forbidden');
  await quote(rival, auction, '49000');
  const invitation = await world.publish();
  assert.deepEqual((await world.detail(invitation, colleague)).tasks, []);
  assert.deepEqual(await colleague.all('/jobs'), []);
  const { myQuote, myRank } = await world.detail(auction, colleague);
  assert.deepEqual([myQuote, myRank], [undefined, undefined]);

  await world.close(auction);
  await world.director.post(`/requests/${auction.id}/award`, { quoteId: bid.id, reason: 'Known' });
  assert.equal(
    (await socket.next('notification.new', (e) => e.notification.type === 'won')).requestId,
    auction.id,
  );
  assert.deepEqual(types(await colleague.all('/notifications')), ['won']);
  const heard = JSON.stringify(socket.events.slice(heardBefore));
  assert.doesNotMatch(heard, /rank\.updated|outbid|invited|\d\.00"/);
});

test('the Director sees who has looked at prices, by whichever screen', async () => {
  const world = await createWorld(server);
  const { director } = world;
  const reader = await addStaff(server, director, { canSeePrices: true, name: 'Sample Reader' });
  const blind = await addStaff(server, director);
  const request = await world.publish();
  const { id: quoteId } = await quote(world.transporters[0], request, '50000');
  const viewers = async () => (await world.detail(request)).priceViewers.map(({ name }) => name);

  await world.detail(request, reader);
  assert.deepEqual(await viewers(), []);
  await world.close(request);
  await world.detail(request, blind);
  await reader.get('/audit');
  await director.post(`/requests/${request.id}/award`, { quoteId });
  assert.deepEqual(await viewers(), ['Sample Reader', 'Sample Director']);
  assert.equal((await world.detail(request, reader)).priceViewers, undefined);
});

test('a card that shows no amount is not a look at the prices', async () => {
  const world = await createWorld(server);
  const reader = await addStaff(server, world.director, {
    name: 'Sample Reader',
    canSeePrices: true,
  });
  const request = await world.publish();
  const { id: quoteId } = await quote(world.transporters[0], request, '50000');
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  await world.director.post(`/requests/${request.id}/take-back`, { reason: 'Wrong transporter' });

  const { items } = await reader.get('/requests');
  assert.equal(items[0].purchaseCost, undefined);
  const { priceViewers } = await world.detail(request);
  assert.deepEqual(
    priceViewers.map(({ name }) => name),
    ['Sample Director'],
  );
});

test('counting the bell is no look at the price in its newest news, and reading that news is', async () => {
  const world = await createWorld(server);
  const reader = await addStaff(server, world.director, { canSeePrices: true });
  const request = await world.closed();
  await world.director.put(`/quotes/${request.quotes[0].id}/offer`, { amount: '48000' });
  const answer = { accept: true, amountTotal: '48000.00' };
  await world.transporters[0].post(`/requests/${request.id}/answer-offer`, answer);
  const hasLooked = async () =>
    (await world.detail(request)).priceViewers.some(({ userId }) => userId === reader.user.id);
  assert.equal((await reader.get('/notifications?brief=true')).unreadCount, 1);
  assert.equal(await hasLooked(), false);
  await reader.get('/notifications?limit=1');
  assert.equal(await hasLooked(), true);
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
