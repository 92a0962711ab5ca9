import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '#domain/time.js';
import { gatewayFile, startGateway } from '../server/test/support/gateway.js';
import { newPhone } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { linkOpenedBy } from './support/outside.js';

const gateway = await startGateway({ after });
const notice = { url: `${gateway.url}/?to={phone}&text={text}` };
const { server, open } = await startApp({
  env: { GATEWAY_FILE: gatewayFile({ after }, { notice }) },
});

test('the Director sees who was reached, and chases the rest in one tap', async () => {
  const world = await createWorld(server, { transporters: 3 });
  const [looker, , optedOut] = world.transporters;
  const profile = await open('/profile', { as: optedOut });
  await profile.page.getByRole('switch', { name: /Message me what I miss/ }).click();
  await eventually(async () => assert.equal((await optedOut.get('/me')).wantsMessages, false));
  await profile.screenshot('reach-switch');

  const newcomer = { phone: newPhone(), role: 'transporter', name: 'Sample Carriers' };
  const invite = await world.director.post('/invites', newcomer);
  const invitedIds = [...world.form().invitedIds, invite.transporterCompanyId];
  const request = await world.publish({ invitedIds });
  await world.detail(request, looker);
  const director = await open(`/requests/${request.id}`, { as: world.director });
  await director.untilLive();
  server.clock.advance(3 * MINUTE);
  for (const words of [/^Seen /, /^Messaged /, 'Not opened']) await director.see(words);

  const chat = await linkOpenedBy(director, 'WhatsApp Sample Roadlines C');
  assert.equal(chat.pathname, `/${optedOut.user.phone.slice(1)}`);
  assert.ok(chat.searchParams.get('text').endsWith(`/requests/${request.id}`));
  const joining = await linkOpenedBy(director, 'WhatsApp Sample Carriers');
  assert.ok(joining.searchParams.get('text').includes(invite.link));
  assert.equal(await director.control('Call Sample Roadlines C').count(), 1);
  assert.equal(await director.control('Call Sample Roadlines A').count(), 0);
  await director.screenshot('reach-en');

  const inHindi = await open(`/requests/${request.id}`, { as: world.director, language: 'hi' });
  for (const words of [/^देखा: /, /^मैसेज गया: /, 'खोला नहीं']) await inHindi.see(words);
  await inHindi.text('बुलाए गए (4)').evaluate((title) => title.scrollIntoView());
  await inHindi.screenshot('reach-hi');
});

test("a link in a phone's browser offers the installed app", async () => {
  const phone = await open('/join/ABCD2345', { userAgent: 'Mozilla/5.0 (Linux; Android 14)' });
  const link = await linkOpenedBy(phone, /Open in the app/);
  assert.equal(link.href, 'freightbidding://join/ABCD2345');
  await phone.screenshot('reach-open-in-app');
});
