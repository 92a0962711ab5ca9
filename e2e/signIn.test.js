import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '#domain/time.js';
import { addTransporter, newPhone, signUpDirector } from '../server/test/support/people.js';
import { startApp } from './support/app.js';
import { enterCode, signUp } from './support/signIn.js';

const { server, open } = await startApp();

async function invite(director, number) {
  const { code } = await director.post('/invites', { phone: number, role: 'transporter' });
  return code;
}

test('a new install set to Hindi is in Hindi, and Profile switches it to English at once', async () => {
  const number = newPhone();
  const inviteCode = await invite(await signUpDirector(server), number);
  const phone = await open('/', { language: null });
  await phone.tap('हिन्दी');
  await signUp(phone, server, {
    number,
    inviteCode,
    name: 'नमूना मालिक',
    companyName: 'नमूना रोडलाइन्स',
    language: 'hi',
  });

  for (const tab of await phone.page.getByRole('tab').all()) {
    await tab.click();
    await phone.page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    const shown = await phone.page.locator('#root').innerText();
    assert.doesNotMatch(
      shown.replace(/English|Sample Mills|WhatsApp|PDF|CSV|TDS/g, ''),
      /[a-z]{3}/i,
    );
  }
  const saved = phone.page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await phone.tap('English');
  await phone.see('Sign out my other phones');
  await phone.control('Profile').waitFor();
  assert.equal((await (await saved).json()).language, 'en');

  await phone.page.reload();
  await phone.see('Sign out my other phones');
  assert.equal(await phone.page.getAttribute('html', 'lang'), 'en');
});

test('a new shipper becomes a Director, after being told what was mistyped', async () => {
  const number = newPhone();
  const phone = await open('/more');
  await phone.type('Mobile number', '98765 4321');
  await phone.tap('Send code');
  await phone.see('Some digits are missing');

  await phone.type('Mobile number', number);
  await phone.tap('Send code');
  await phone.see(/New code in 0:\d\d/);
  await phone.type('6-digit code', server.codeFor(number) === '000000' ? '111111' : '000000');
  await phone.see('That code is wrong');

  // The phone closes the app while its owner reads the SMS.
  await phone.page.reload();
  await phone.type('6-digit code', server.codeFor(number));
  await phone.tap(/I send goods/);
  await phone.type('Your name', 'Sample Director');
  await phone.type('Company name', '<b>A&B</b>');
  await phone.tap('Create account');
  await phone.see('<b>A&B</b>');
  await phone.see(/^Director$/);

  await phone.tap('Change your name');
  await phone.type('Company name', 'Sample Mills');
  await phone.tap('Save');
  await phone.see('Sample Mills');
});

test('an invitation link fills in its code, and a lapsed sign-in code loses nothing typed', async () => {
  const number = newPhone();
  const code = await invite(await signUpDirector(server), number);
  const phone = await open(`/join/${code}`);
  await phone.see('You have an invitation');
  await enterCode(phone, server, number);
  assert.equal(await phone.field('Invitation code').inputValue(), code);
  await phone.type('Your name', 'Sample Owner');

  server.clock.advance(6 * MINUTE);
  await phone.tap('Create account');
  await phone.see('That code has run out');
  await phone.tap('Send a new code');
  await phone.see(/New code in/);
  await phone.type('6-digit code', server.codeFor(number));
  await phone.tap('Create account');
  await phone.see('New invitations from Sample Mills');
  await phone.tap('Profile');
  await phone.see('Sample Owner');
  await phone.see(/^Transporter$/);

  // The old WhatsApp message is how many will open the app again.
  await phone.page.goto(`/join/${code}`);
  await phone.see('You are all caught up');
});

test('a lost reply to Create account is mended by tapping it again', async () => {
  const phone = await open('/more');
  await enterCode(phone, server, newPhone());
  await phone.tap(/I send goods/);
  await phone.type('Your name', 'Sample Director');
  await phone.type('Company name', 'Sample Mills');
  await phone.loseNextReply('/auth/otp/verify');
  await phone.tap('Create account');
  await phone.see("Couldn't reach the server");
  await phone.tap('Create account');
  await phone.see(/^Director$/);
});

test("a transporter with an account signs in by a new shipper's link and accepts it", async () => {
  const transporter = await addTransporter(
    server,
    await signUpDirector(server),
    'Sample Roadlines',
  );
  const newShipper = await signUpDirector(server, 'Sample Foods');
  const phone = await open(`/join/${await invite(newShipper, transporter.user.phone)}`);
  await enterCode(phone, server, transporter.user.phone);
  await phone.see('Sample Foods has invited you');
  await phone.tap('Join');
  await phone.see('You have joined');
  assert.match(JSON.stringify(await newShipper.get('/transporters')), /Sample Roadlines/);
});

test('a forbidden or unknown link explains itself, and Back leads home', async () => {
  const phone = await open('/profile', { as: await signUpDirector(server) });
  await phone.see("You don't have access to this");
  await phone.page.goto('/no/such/screen');
  await phone.see("This isn't available");
  await phone.tap('Back');
  await phone.control('More').waitFor();
});

test('signing out leaves nothing of the account on the phone', async () => {
  const phone = await open('/more', { as: await signUpDirector(server) });
  await phone.untilLive();
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out', exact: true })
    .click();
  await phone.field('Mobile number').waitFor();
  await phone.seeNo('You were signed out');
  assert.equal(new URL(phone.page.url()).pathname, '/');
  assert.doesNotMatch(await phone.storedText(), /Token|Sample/);
});
