import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/time.js';
import { refused } from '../support/client.js';
import { importFile } from '../support/importFiles.js';
import { addStaff, addTransporter, newPhone, signIn, signUpDirector } from '../support/people.js';
import { serverForFile } from '../support/suite.js';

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
    const unrevoked = await server.db.query(
      'select from invites where created_by = $1 and revoked_at is null',
      [member.user.id],
    );
    if (left.push(unrevoked.length) === 1) {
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
