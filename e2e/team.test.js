import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInviteCode } from '#domain/typed/inviteCode.js';
import { refused } from '../server/test/support/client.js';
import { addStaff, join, signIn } from '../server/test/support/people.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { linkOpenedBy } from './support/outside.js';

const { server, open } = await startApp();

const AMOUNT = /47,?391/;

test('price access changes an open Staff screen at once, and leaves no amount on the phone', async () => {
  const world = await createWorld(server, { transporters: 1 });
  await world.awarded(['47391']);
  const staff = await open('/requests', { as: await addStaff(server, world.director) });
  const director = await open('/team', { as: world.director });
  await staff.see('Vapi → Indore');
  await staff.untilLive();
  assert.equal(await staff.text(AMOUNT).count(), 0);

  await director.tap('Price access for Sample Staff');
  await director.tap('Give access');
  await staff.see(AMOUNT);
  await staff.tap(/More/);
  await staff.tap(/Payments/);
  await staff.see('₹47,391 owed');
  assert.equal(await staff.control(/Record payment/).count(), 0);
  await staff.page.waitForFunction(() => localStorage.serverData?.includes('47391'));
  await staff.untilLive();

  await director.tap('Price access for Sample Staff');
  await staff.seeNo(AMOUNT);
  await staff.see("You don't have access to this");
  await staff.page.waitForFunction(() => !localStorage.serverData?.includes('47391'));
  await staff.page.goto('/requests');
  await staff.see('Vapi → Indore');
  assert.doesNotMatch(await staff.storedText(), AMOUNT);
  assert.doesNotMatch(await staff.page.content(), AMOUNT);
});

test('a Director invites Staff by WhatsApp, revokes, makes a second Director and removes', async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  const phone = await open('/team', { as: director });
  async function invite(number) {
    await phone.tap('Invite Staff');
    await phone.type('Their mobile number', number);
    await phone.tap('Create invitation');
  }
  await invite('98000 00011');
  await phone.tap('Revoke invitation');
  await phone.tap('Revoke');
  await phone.see('Invitation revoked');
  assert.deepEqual((await director.get('/team')).invites, []);

  await invite('098000-00022');
  const chat = await linkOpenedBy(phone, 'Send on WhatsApp');
  const message = chat.searchParams.get('text');
  assert.equal(chat.pathname, '/919800000022');
  assert.ok(message.includes(`${server.url}/join/${parseInviteCode(message)}`));
  await phone.tap('Close');

  const staff = await signIn(server, {
    phone: '+919800000022',
    name: 'Sample Staff',
    inviteCode: message,
  });
  await phone.tap('Manage Sample Staff');
  await phone.tap('Make a Director');
  await phone.see('Make Sample Staff a Director?');
  await phone.tap('Make a Director');
  await phone.see('Sample Staff is now a Director.');
  assert.equal((await staff.get('/me')).role, 'director');

  await phone.tap('Manage Sample Staff');
  await phone.tap('Remove');
  await phone.see('Remove Sample Staff?');
  await phone.tap('Remove');
  await phone.see('1 person');
  await assert.rejects(staff.get('/me'), { status: 401 });
  assert.equal(await phone.control(/^Manage/).count(), 0);
});

test("only a transporter's owner is offered its colleagues' controls", async () => {
  const [owner] = (await createWorld(server, { transporters: 1 })).transporters;
  const colleague = await join(server, owner, 'transporter', { name: 'Sample Colleague' });
  const theirs = await open('/colleagues', { as: colleague });
  await theirs.see('Sample Colleague (you)');
  assert.equal(await theirs.control(/^(Manage|Invite)/).count(), 0);

  const owners = await open('/colleagues', { as: owner });
  await owners.tap('Manage Sample Colleague');
  await owners.tap('Remove');
  await owners.see('Remove Sample Colleague?');
  await owners.tap('Remove');
  await theirs.field('Mobile number').waitFor();
});

test('Staff group transporters and block one, which stops its invitations', async () => {
  const world = await createWorld(server);
  await world.delivered();
  const phone = await open('/transporters', { as: await addStaff(server, world.director) });
  await phone.tap('Groups');
  await phone.tap('New group');
  await phone.type('Group name', 'Indore lane');
  await phone.tap(/^Members/);
  await phone.tap(/Sample Roadlines A/);
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.see('1 transporter');

  await phone.page.getByRole('radio', { name: 'Transporters' }).click();
  await phone.tap(/Sample Roadlines A.*Indore lane/);
  await phone.see('1 of 1 delivery');
  await phone.tap('Block');
  await phone.see('Block Sample Roadlines A?');
  await phone.tap('Block');
  await phone.control('Unblock').waitFor();
  const [group] = (await world.director.get('/groups')).items;
  await refused(world.publish({ invitedIds: [], groupIds: [group.id] }), 'no_invitees');
});
