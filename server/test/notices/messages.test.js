import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, instantOn, later, MINUTE, SECOND } from '#domain/time.js';
import { createCourier } from '../../notices/index.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { gatewayFile, startGateway } from '../support/gateway.js';
import { addStaff, join, newPhone, signIn } from '../support/people.js';
import { afterTest, createStorage, eventually, startProcess } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { inboxOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const DELAY = 2 * MINUTE;

async function noticeGateway(t, settings) {
  const gateway = await startGateway(t);
  const json = { phone: '{phone}', text: '{text}', template: '{template}' };
  const GATEWAY_FILE = gatewayFile(t, { notice: { url: gateway.url, json } });
  const take = () => gateway.calls.splice(0).map(({ body }) => JSON.parse(body));
  return { gateway, take, env: { GATEWAY_FILE, ...settings } };
}

async function setUp(t, { settings, transporters = 1 } = {}) {
  const { gateway, take, env } = await noticeGateway(t, settings);
  const storage = await createStorage(t);
  const stage = { gateway, take };
  stage.start = async (startsAt) => {
    const server = await startTestServer({ env, storage, startsAt });
    afterTest(t, server.close);
    return (stage.server = server);
  };
  stage.world = await createWorld(await stage.start(instantOn('2031-03-04', '09:00')), {
    transporters,
  });
  /** Moves the clock, and gives what the gateway got once nothing is due or on its way. */
  stage.after = async (ms) => {
    const { clock, db, app } = stage.server;
    clock.advance(ms);
    const courier = createCourier(app);
    await courier.stop(await courier.nextRound());
    const busy = `select id from messages where state = 'sending' or state = 'waiting' and due_at <= $1`;
    await eventually(async () => assert.deepEqual(await db.query(busy, [clock.now()]), []));
    return take();
  };
  return stage;
}

const templates = (messages) => messages.map(({ template }) => template);

test('an unseen invitation goes once, in its language, and the shipper sees who was reached', async (t) => {
  const { server, world, after } = await setUp(t, { transporters: 5 });
  const [away, looker, reader, decliner, optedOut] = world.transporters;
  await away.patch('/me', { language: 'hi' });
  assert.equal((await optedOut.patch('/me', { wantsMessages: false })).wantsMessages, false);
  const request = await world.publish({
    deadline: instantOn('2031-03-04', '18:30'),
    instructions: 'Last time 47,000',
  });
  await away.get(`/requests/${request.id}?prefetch=true`);
  await world.detail(request, looker);
  await reader.post('/notifications/read', {});
  await decliner.post(`/requests/${request.id}/decline`, { reason: 'no_truck' });
  assert.deepEqual(await after(DELAY / 2), []);

  const link = `${server.url}/requests/${request.id}`;
  const text = `Sample Mills ने भाड़ा पूछा है: वापी - इंदौर, 04/03 18:30 तक। ${link}`;
  assert.deepEqual(await after(DELAY), [{ phone: away.user.phone, text, template: 'invited_hi' }]);
  assert.deepEqual(await after(HOUR), []);
  const { invitees } = await world.detail(request);
  const states = invitees.map((one) => (one.seenAt ? 'seen' : one.messagedAt ? 'messaged' : ''));
  assert.deepEqual([states[0], states[1], states[4]], ['messaged', 'seen', '']);
  assert.equal(invitees[4].phone, optedOut.user.phone);

  const colleague = await join(server, optedOut, 'transporter', { name: 'Sample Clerk' });
  await world.publish({ invitedIds: [optedOut.companyId] });
  assert.deepEqual(
    (await after(DELAY)).map(({ phone }) => phone),
    [colleague.user.phone],
  );
});

test('asking again and an award go without an amount, and what is seen or moot does not', async (t) => {
  const { world, after } = await setUp(t);
  const [transporter] = world.transporters;
  const cancelled = await world.publish();
  await world.director.post(`/requests/${cancelled.id}/cancel`, { reason: 'Sample reason' });
  await world.publish({ deadline: later(world.now(), MINUTE) });
  const request = await world.publish();
  await quote(transporter, request, '47000');
  assert.deepEqual(await after(DELAY), []);

  await world.director.patch(`/requests/${request.id}`, { weightKg: 9000 });
  assert.deepEqual(templates(await after(DELAY)), ['quote_again_en']);
  const { id: quoteId } = await quote(transporter, request, '47000');
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  const [won, ...more] = await after(DELAY);
  assert.match(won.text, /^You won the load of Sample Mills: Vapi - Indore. Confirm the job: \S+$/);
  assert.deepEqual(more, []);

  await world.detail(await world.awarded(), transporter);
  assert.deepEqual(await after(HOUR), []);
});

test('a phone gets one message in 15 minutes, unless a close would pass first', async (t) => {
  const { world, after } = await setUp(t);
  await world.publish({ truckCount: 3 });
  assert.deepEqual(templates(await after(DELAY)), ['invited_en']);
  await world.publish();
  await world.publish();
  assert.deepEqual(await after(14 * MINUTE), []);
  const [several, ...more] = await after(MINUTE + SECOND);
  assert.match(several.text, /^2 loads are waiting .*\/jobs$/);
  assert.deepEqual(more, []);
  await world.publish({ deadline: later(world.now(), 10 * MINUTE) });
  assert.deepEqual(templates(await after(DELAY)), ['invited_en']);
});

test('someone who has not joined gets the code, and joining sets no pace', async (t) => {
  const { server, world, after } = await setUp(t);
  const phone = newPhone();
  const invite = await world.director.post('/invites', { phone, role: 'transporter' });
  const [joining] = await after(DELAY);
  assert.equal(joining.text, `Sample Mills invites you to Freight Bidding. Join: ${invite.link}`);
  const { code } = await world.director.post('/invites', { phone, role: 'transporter' });
  assert.deepEqual(await after(DELAY), []);

  const request = await world.publish({ invitedIds: [invite.transporterCompanyId] });
  const [load] = await after(DELAY);
  assert.equal(load.phone, phone);
  assert.match(load.text, new RegExp(`asks for your quote: .*/join/${code}$`));
  assert.ok((await world.detail(request)).invitees[0].messagedAt);

  await world.publish({ invitedIds: [invite.transporterCompanyId] });
  await (await signIn(server, { phone, inviteCode: code })).post('/notifications/read', {});
  const staff = await world.director.post('/invites', { phone: newPhone(), role: 'staff' });
  const revoked = await world.director.post('/invites', { phone: newPhone(), role: 'staff' });
  await world.director.delete(`/invites/${revoked.id}`);
  assert.deepEqual(
    (await after(20 * MINUTE)).map((message) => message.phone),
    [staff.phone],
  );
});

test("new numbers share the day's budget, and a company has a daily cap", async (t) => {
  // Four sign-ins spend four of the five.
  const settings = { NEW_NUMBER_CODES_PER_DAY: '5', NOTICES_PER_COMPANY_PER_DAY: '3' };
  const { world, after } = await setUp(t, { settings, transporters: 3 });
  for (const phone of [newPhone(), newPhone(), newPhone()]) {
    await world.director.post('/invites', { phone, role: 'transporter' });
  }
  assert.equal((await after(DELAY)).length, 1);
  const request = await world.publish();
  assert.equal((await after(DELAY)).length, 2);
  const { invitees } = await world.detail(request);
  assert.equal(invitees.filter(({ messagedAt }) => messagedAt).length, 2);
  await after(DAY);
  await world.publish();
  assert.equal((await after(DELAY)).length, 3);
});

test('a failed message is tried again after a restart, and a silent gateway holds up nothing', async (t) => {
  const { gateway, server, world, after, start, take } = await setUp(t, { transporters: 2 });
  const [away, quoter] = world.transporters;
  const request = await world.publish({ invitedIds: [away.companyId] });
  const other = await world.publish({ invitedIds: [quoter.companyId] });
  await world.detail(other, quoter);
  const held = [];
  gateway.answer = (res) => held.push(res);
  server.clock.advance(DELAY);
  await eventually(() => assert.equal(held.length, 1));
  await quote(quoter, other, '50000');
  held[0].writeHead(503).end();
  await eventually(() => assert.deepEqual(server.app.alerts.list(), ['notice_gateway_failing']));
  assert.equal((await world.detail(request)).invitees[0].messagedAt, null);

  const failed = take();
  await server.close();
  gateway.answer = (res) => res.end();
  await start(server.clock.now());
  assert.deepEqual(templates(await after(MINUTE)), templates(failed));
  assert.deepEqual(await after(MINUTE), []);
});

test('a gateway that stays silent is not sent the message again, and nobody counts as messaged', async (t) => {
  const { gateway, server, world, after } = await setUp(t);
  const request = await world.publish();
  gateway.answer = () => {};
  server.clock.advance(DELAY);
  await eventually(() => assert.equal(gateway.calls.length, 1));
  assert.deepEqual(templates(await after(25 * SECOND)), ['invited_en']);
  assert.deepEqual(server.app.alerts.list(), ['notice_gateway_failing']);

  gateway.answer = (res) => res.end();
  await world.publish();
  assert.deepEqual(await after(DELAY), []);
  assert.deepEqual(templates(await after(15 * MINUTE)), ['invited_en']);
  assert.equal((await world.detail(request)).invitees[0].messagedAt, null);
  assert.deepEqual(server.app.alerts.list(), []);
});

test('a message that a stop cuts short is not lost', async (t) => {
  const { gateway, server, world, after, start, take } = await setUp(t);
  await world.publish();
  gateway.answer = () => {};
  server.clock.advance(DELAY);
  await eventually(() => assert.equal(take().length, 1));
  await server.close();
  gateway.answer = (res) => res.end();
  await start(server.clock.now());
  assert.deepEqual(templates(await after(MINUTE)), ['invited_en']);
});

test('several processes send each message once', { skip: !TEST_DATABASE_URL }, async (t) => {
  const { gateway, take, env } = await noticeGateway(t, { NOTICE_DELAY_SECONDS: '0' });
  // A slow gateway, so that the other processes look for due messages while these are under way.
  gateway.answer = (res) => setTimeout(() => res.end(), 700);
  const options = { ...(await createStorage(t)), env };
  const servers = await Promise.all([1, 2, 3].map(() => startProcess(t, options)));
  const world = await createWorld(servers[0], { transporters: 8 });
  const request = await world.publish();
  await eventually(async () => {
    assert.ok((await world.detail(request)).invitees.every(({ messagedAt }) => messagedAt));
  });
  await Promise.all(servers.map((server) => server.stop()));
  const told = take().filter(({ template }) => template === 'invited_en');
  const phones = world.transporters.map(({ user }) => user.phone);
  assert.deepEqual(told.map(({ phone }) => phone).sort(), phones);
});

test('with no gateway nothing is queued, and the shipper hears of a deadline and an award', async (t) => {
  const env = {
    ANDROID_APP: `app.sample, ${'ab:'.repeat(31)}ab`,
    IOS_APP: 'ABCDE12345.app.sample',
  };
  const server = await startTestServer({ env });
  afterTest(t, server.close);
  const world = await createWorld(server);
  const staff = await addStaff(server, world.director);
  const request = await world.publish();
  const { id: quoteId } = await quote(world.transporters[0], request, '50000');
  server.clock.advance(31 * MINUTE);
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  const inbox = await inboxOf(staff, request);
  assert.deepEqual(types(inbox), ['quote_received', 'deadline_near', 'request_closed', 'awarded']);
  assert.equal(inbox[1].params.quoteCount, 1);
  assert.deepEqual(await server.db.query('select id from messages'), []);

  await t.test('and it names the apps that may open its links', async () => {
    const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
    const [{ target }] = await read('assetlinks.json');
    assert.equal(target.package_name, 'app.sample');
    assert.deepEqual(target.sha256_cert_fingerprints, [`${'AB:'.repeat(31)}AB`]);
    const [app] = (await read('apple-app-site-association')).applinks.details;
    assert.deepEqual(app.appIDs, [env.IOS_APP]);
    assert.deepEqual(app.components, [
      { '/': '/join/*' },
      { '/': '/requests/*' },
      { '/': '/jobs*' },
    ]);
  });
});
