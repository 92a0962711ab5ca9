import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { MINUTE } from '#domain/time.js';
import { paperFile } from '../../config/dataFolder.js';
import { refused } from '../support/client.js';
import { addStaff, newPhone, signIn, signUpDirector } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, paperForm, SAMPLE_PNG } from '../support/world.js';

// Rules that depend on the record or the body, which a table of routes cannot state.

const server = serverForFile();

const addPaper = (uploader, { id }, kind) =>
  uploader.post(`/requests/${id}/documents`, paperForm({ kind }));

test('Staff can neither invite Staff, revoke such an invitation, nor read its code', async () => {
  const director = await signUpDirector(server);
  const staff = await addStaff(server, director, { canSeePrices: true });
  const invitation = { phone: newPhone(), role: 'staff' };
  const { id, code } = await director.post('/invites', invitation);
  await refused(staff.post('/invites', invitation), 'forbidden');
  await refused(staff.delete(`/invites/${id}`), 'forbidden');
  const seen = [await staff.get('/transporters'), await staff.get('/audit')];
  assert.ok(!JSON.stringify(seen).includes(code));
});

test('someone removed cannot come back with a spare code, sent to them or made by them', async () => {
  const director = await signUpDirector(server);
  const inviteBy = (inviter, phone) => inviter.post('/invites', { phone, role: 'staff' });
  const joinWith = ({ phone, code }) => signIn(server, { phone, inviteCode: code });
  const phone = newPhone();
  const spare = await inviteBy(director, phone);
  const member = await joinWith(await inviteBy(director, phone));
  await director.patch(`/team/${member.user.id}`, { role: 'director' });
  const toOtherPhone = await inviteBy(member, newPhone());
  const unrelated = await inviteBy(director, newPhone());

  await director.delete(`/team/${member.user.id}`);
  await refused(joinWith(spare), 'invite_invalid');
  await refused(joinWith(toOtherPhone), 'invite_invalid');
  await joinWith(unrelated);
  server.clock.advance(MINUTE);
  await joinWith(await inviteBy(director, phone));
});

test('the audit log claims no change of access where there was none', async () => {
  const director = await signUpDirector(server);
  const staff = await addStaff(server, director, { canSeePrices: true });
  await director.patch(`/team/${staff.user.id}`, { canSeePrices: true });
  await director.patch(`/team/${director.user.id}`, {});
  const entries = await director.all('/audit?kind=team');
  assert.equal(entries.filter(({ action }) => action === 'user.prices_granted').length, 1);
});

test("neither Staff without prices nor the winner can open the Director's priced paper to Staff", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const staff = await addStaff(server, world.director);
  const request = await world.awarded();
  const unmark = (viewer, { id }) => viewer.patch(`/documents/${id}`, { showsPrice: false });

  const directors = await addPaper(world.director, request, 'freight_bill');
  await refused(unmark(staff, directors), 'forbidden');
  await refused(unmark(winner, directors), 'forbidden');
  await refused(staff.get(`/documents/${directors.id}/file`), 'forbidden');

  const winners = await addPaper(winner, request, 'lr');
  await unmark(world.director, winners);
  assert.deepEqual(await staff.get(`/documents/${winners.id}/file`), SAMPLE_PNG);
});

test("a repeated call passes through the caller's access of today", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const staff = await addStaff(server, world.director, { canSeePrices: true });
  const { id } = await addPaper(world.director, await world.publish(), 'other');
  const remove = () =>
    staff.post(`/documents/${id}/remove`, { reason: 'Wrong load' }, { 'Idempotency-Key': 'k' });
  assert.equal((await remove()).fileUrl, `/api/documents/${id}/file`);
  await world.director.patch(`/team/${staff.user.id}`, { canSeePrices: false });
  assert.equal((await remove()).fileUrl, undefined);
});

test("a used or overlong key does not tell a stranger's record from one that does not exist", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const payment = await world.pay(await world.awarded(), '1000');
  const stranger = await signUpDirector(server);
  await stranger.post('/products', { name: 'Yarn' }, { 'Idempotency-Key': 'used' });
  for (const key of ['used', 'k'.repeat(201)]) {
    const answerTo = async (id) =>
      (
        await stranger.call(
          'POST',
          `/payments/${id}/void`,
          { reason: 'x' },
          { 'Idempotency-Key': key },
        )
      ).body;
    assert.deepEqual(await answerTo(payment.id), await answerTo(randomUUID()));
  }
});

test("a paper whose file is gone is the server's fault, logged and not blamed on the caller", async () => {
  const { director, publish } = await createWorld(server, { transporters: 1 });
  const { id } = await addPaper(director, await publish(), 'photo');
  await rm(paperFile(server.config.dataDir, id));
  await refused(director.get(`/documents/${id}/file`), 'internal');
  assert.match(server.logs.at(-1), /ENOENT/);
});
