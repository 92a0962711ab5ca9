import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/client.js';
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
