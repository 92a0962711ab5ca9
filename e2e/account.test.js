import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '#domain/formatPhone.js';
import { addStaff, newPhone, signIn, signUpDirector } from '../server/test/support/people.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

async function secondDirectorOf(director) {
  const second = await addStaff(server, director);
  second.user = await director.patch(`/team/${second.user.id}`, { role: 'director' });
  return second;
}

test('a founder invites a dispatcher, who runs the job in Hindi with no amount, then hands over', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [founder] = world.transporters;
  await world.awarded(['47391'], { instructions: 'Advance 33,000 at gate 2' });
  const invitation = await world.publish();
  const owners = await open('/colleagues', { as: founder });
  const number = newPhone();
  await owners.tap('Invite a colleague');
  await owners.type('Their mobile number', number);
  await owners.tap('Create invitation');
  await owners.see('Fill this in');
  await owners.tap('No, trips only');
  await owners.screenshot('invite-colleague');
  await owners.tap('Create invitation');
  await owners.see('Send on WhatsApp');
  await owners.tap('Close');

  const [{ code }] = (await founder.get('/team')).invites;
  const as = await signIn(server, { phone: number, inviteCode: code, name: 'Sample Dispatcher' });
  const phone = await open(`/requests/${invitation.id}`, { as, language: 'hi' });
  await phone.see('यह काम अभी आपकी कंपनी के पास नहीं है');
  await phone.screenshot('dispatcher-invitation');
  await phone.page.goto('/jobs');
  await phone.see('वापी → इंदौर');
  await phone.screenshot('dispatcher-jobs');
  assert.equal(await phone.page.getByRole('tab').count(), 2);
  await phone.tap(/वापी → इंदौर/);
  await phone.see('Advance ₹••• at gate 2');
  await phone.screenshot('dispatcher-job');
  await phone.tap('काम पक्का करें');
  await phone.seeNo('यह काम आपको मिला');
  assert.doesNotMatch(
    `${await phone.page.content()} ${await phone.storedText()}`,
    /47,?391|33,000/,
  );

  await owners.see('Runs trips only');
  await owners.screenshot('colleagues');
  await owners.tap('Manage Sample Dispatcher');
  await owners.tap('Make the owner');
  await owners.see('Hand the company to Sample Dispatcher?');
  await owners.tap('Make the owner');
  await phone.see(/47,391/);
  await owners.control('Invite a colleague').waitFor({ state: 'detached' });
});

test('a Director changes their number, and closes the account once nothing is under way', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.publish();
  const phone = await open('/more', { as: world.director });
  const number = newPhone();
  await phone.tap('Change my mobile number');
  await phone.type('New mobile number', number);
  await phone.tap('Send code');
  await phone.field('6-digit code').waitFor();
  await phone.type('6-digit code', server.codeFor(number));
  await phone.screenshot('change-phone');
  await phone.tap('Change number');
  await phone.see(`Your number is now ${formatPhone(number)}`);

  await phone.tap('Close my account');
  await phone.see('You are the last person in Sample Mills');
  await phone.screenshot('close-account');
  await phone.tap('Close account');
  await phone.see(`Load #${request.number} has a live quote or a running trip`);
  await phone.screenshot('close-account-refused');
  await world.director.post(`/requests/${request.id}/cancel`);
  await phone.tap('Close my account');
  await phone.tap('Close account');
  await phone.field('Mobile number').waitFor();
  assert.doesNotMatch(await phone.storedText(), /Token|Sample/);
});

test("a second save of the company's name shows the first, and keeps what was typed", async () => {
  const director = await signUpDirector(server);
  const phone = await open('/more', { as: await secondDirectorOf(director) });
  await phone.tap('Change your name');
  await phone.type('Company name', 'Sample Yarns');
  await director.patch('/me', { companyName: 'Sample Cottons' });
  await phone.tap('Save');
  await phone.see(/Company name.*Sample Cottons/);
  await phone.tap('Save');
  await phone.field('Company name').waitFor({ state: 'detached' });
  assert.equal((await director.get('/me')).companyName, 'Sample Yarns');
});

test('a question with an amount goes when its user is removed', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.awarded(['47391']);
  const second = await secondDirectorOf(world.director);
  const phone = await open(`/requests/${request.id}`, { as: second });
  await phone.tap('Add payment');
  await phone.type('Amount', '60000');
  await phone.tap('Save');
  await phone.see('₹47,391 is owed');
  await phone.untilLive();
  await world.director.delete(`/team/${second.user.id}`);
  await phone.field('Mobile number').waitFor();
  assert.doesNotMatch(await phone.page.locator('body').innerText(), /₹/);
});

test('a transporter blocked meanwhile leaves an open form, and is not awarded without a warning', async () => {
  const world = await createWorld(server);
  const { director } = world;
  const [blocked] = world.transporters;
  const earlier = await world.publish();
  await quote(blocked, earlier, '50000');
  const draft = await world.publish({ publish: false });
  const phone = await open(`/requests/${draft.id}/edit`, { as: director });
  await phone.see('Sample Roadlines A');
  await director.patch(`/transporters/${blocked.companyId}`, { status: 'blocked' });
  await phone.tap('Publish');
  await phone.see('Sample Roadlines A is blocked, and has been taken off the list');
  await phone.tap('Publish');
  await phone.see('Invited (1)');

  await world.close(earlier);
  await phone.page.goto(`/requests/${earlier.id}`);
  await phone.tap(/^Award to Sample Roadlines A/);
  await phone.see('Sample Roadlines A is blocked. Its quote still stands');
});

test("each side's records open after the other has closed its account", async () => {
  for (const leaver of ['transporter', 'shipper']) {
    const world = await createWorld(server, { transporters: 1 });
    const { director, transporters } = world;
    const request = await world.delivered(['50000']);
    const [gone, as] =
      leaver === 'shipper' ? [director, transporters[0]] : [transporters[0], director];
    await gone.delete('/me');
    const phone = await open(`/requests/${request.id}`, { as });
    await phone.see('₹50,000');
    await phone.page.goto(`/${leaver === 'shipper' ? 'money' : 'transporters'}/${gone.companyId}`);
    await phone.see(leaver === 'shipper' ? '₹50,000' : 'This company has closed its account.');
  }
});
