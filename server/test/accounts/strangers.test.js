import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { LIMITS } from '#domain/limits.js';
import { DAY, HOUR, MINUTE } from '#domain/time.js';
import { createClient, refused } from '../support/client.js';
import { addTransporter, newPhone, signIn, signUpDirector } from '../support/people.js';
import { failsInOneLine, runCommand } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { outcomesOf, serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const askForCode = ({ url }, phone) => createClient(url).post('/auth/otp/request', { phone });
const verify = ({ url }, body) => createClient(url).post('/auth/otp/verify', body);
const wrongCodeFor = (at, phone) => (at.codeFor(phone) === '000000' ? '111111' : '000000');
const answerTo = (call) => call.catch(({ status, code }) => ({ status, code }));

async function ownServer(t, env) {
  const started = await startTestServer({ env });
  t.after(() => started.close());
  return started;
}

async function guessWrong(phone, rounds) {
  let judged = 0;
  for (let round = 0; round < rounds; round += 1) {
    server.clock.advance(MINUTE);
    await askForCode(server, phone).catch(() => {});
    const guess = () => answerTo(verify(server, { phone, code: wrongCodeFor(server, phone) }));
    const answers = await Promise.all(Array.from({ length: 6 }, guess));
    judged += answers.filter(({ code }) => code === 'wrong_code').length;
  }
  return judged;
}

test('15 wrong codes are judged for a phone in a day, and its sign-ins stay', async () => {
  const director = await signUpDirector(server);
  const { phone } = director.user;
  assert.equal(await guessWrong(phone, 5), 15);
  const code = server.codeFor(phone);
  await refused(verify(server, { phone, code }), 'phone_locked', { status: 429 });
  await director.get('/me');
  server.clock.advance(23 * HOUR);
  await refused(askForCode(server, phone), 'phone_locked');
  server.clock.advance(HOUR);
  await signIn(server, { phone });
});

test('the operator lifts a lock while the server runs, once', async () => {
  const { phone } = (await signUpDirector(server)).user;
  await guessWrong(phone, 3);
  const { dataDir } = server.config;
  await failsInOneLine(['unlock', '12345'], { dataDir }, /not an Indian mobile number/);
  assert.equal((await runCommand(['unlock', `0${phone.slice(3)}`], { dataDir })).code, 0);
  await signIn(server, { phone });
  assert.equal(await guessWrong(phone, 4), 15);
});

test('a phone is sent 10 codes in a day, whether or not they are used', async () => {
  const { phone } = (await signUpDirector(server)).user;
  for (let sent = 1; sent < 10; sent += 1) await signIn(server, { phone });
  await refused(askForCode(server, phone), 'too_many_codes', { status: 429 });
  server.clock.advance(DAY);
  await signIn(server, { phone });
});

test('a sign-in whose reply was lost can be repeated, by its sender alone', async () => {
  const phone = newPhone();
  await askForCode(server, phone);
  const body = { phone, code: server.codeFor(phone), companyName: 'A', attemptId: randomUUID() };
  const { user } = await verify(server, body);
  server.clock.advance(10 * MINUTE);
  assert.deepEqual((await verify(server, body)).user, user);
  await refused(verify(server, { ...body, attemptId: randomUUID() }), 'code_expired');
  await refused(verify(server, { ...body, attemptId: undefined }), 'code_expired');
  server.clock.advance(HOUR);
  await refused(verify(server, body), 'code_expired');
});

test('a flood of new numbers spends only their budget, and shows nobody who has an account', async (t) => {
  const at = await ownServer(t, { NEW_NUMBER_CODES_PER_DAY: '10', SIGN_IN_LIMIT_PER_HOUR: '30' });
  const world = await createWorld(at, { transporters: 1 });
  await world.awarded();
  const newcomer = await signUpDirector(at, 'Sample Newcomer');
  at.clock.advance(DAY);

  const flood = Array.from({ length: 100 }, newPhone);
  assert.equal((await outcomesOf(flood.map((phone) => askForCode(at, phone)))).succeeded, 100);
  assert.equal(flood.filter(at.codeFor).length, 10);
  assert.equal(at.logs.filter((line) => line.includes('NEW_NUMBER_CODES_PER_DAY')).length, 1);

  const answersFor = async (phone) => [
    await answerTo(askForCode(at, phone)),
    await answerTo(askForCode(at, phone)),
    await answerTo(verify(at, { phone, code: wrongCodeFor(at, phone) })),
  ];
  const { phone } = newcomer.user;
  assert.deepEqual(await answersFor(newPhone()), await answersFor(phone));
  await verify(at, { phone, code: at.codeFor(phone) });

  await addTransporter(at, world.director);
  const { phone: unvouched } = await newcomer.post('/invites', {
    phone: newPhone(),
    role: 'staff',
  });
  await askForCode(at, unvouched);
  assert.equal(at.codeFor(unvouched), undefined);
  at.clock.advance(DAY);
  await signUpDirector(at);
});

test('a user gets in from an address that strangers have used up, by the same answers', async (t) => {
  const at = await ownServer(t, { SIGN_IN_LIMIT_PER_HOUR: '5' });
  const { phone } = (await signUpDirector(at)).user;
  await outcomesOf(Array.from({ length: 20 }, () => askForCode(at, newPhone())));
  const { sendCode } = at.app;
  const sent = new Promise((resolve) => (at.app.sendCode = (one) => resolve(sendCode(one))));
  const stranger = newPhone();
  for (const one of [stranger, phone]) await refused(askForCode(at, one), 'rate_limited');
  await sent;
  for (const one of [stranger, phone]) {
    await refused(verify(at, { phone: one, code: wrongCodeFor(at, one) }), 'rate_limited');
  }
  assert.equal(at.codeFor(stranger), undefined);
  assert.equal((await verify(at, { phone, code: at.codeFor(phone) })).user.phone, phone);
});

test('with SIGN_UP=invited only the first company is founded without a code', async (t) => {
  const at = await ownServer(t, { SIGN_UP: 'invited' });
  const tries = await Promise.allSettled([signUpDirector(at), signUpDirector(at)]);
  assert.deepEqual(
    tries.flatMap(({ reason }) => reason?.code ?? []),
    ['sign_up_closed'],
  );
  await refused(signIn(at), 'signup_required', { params: { needsInvitation: true } });
  await addTransporter(at, tries.find(({ value }) => value).value, 'Sample Roadlines');
});

test('only so many sockets wait to sign in: the oldest makes room, and users are untouched', async (t) => {
  const director = await signUpDirector(server);
  const before = await director.connect();
  const silent = [];
  t.after(() => silent.forEach((socket) => socket.terminate()));
  const openSilently = () => {
    silent.push(new WebSocket(`${server.url.replace('http', 'ws')}/api/ws`));
    return once(silent.at(-1), 'open');
  };
  // Few enough to open well within the ten seconds that a socket has to sign in.
  const { socketsNotSignedIn } = LIMITS;
  LIMITS.socketsNotSignedIn = 20;
  t.after(() => Object.assign(LIMITS, { socketsNotSignedIn }));
  await openSilently();
  const closed = once(silent[0], 'close');
  await Promise.all(Array.from({ length: 19 }, openSilently));
  await director.connect();
  assert.equal((await closed)[0], 1006);
  assert.equal(silent.filter(({ readyState }) => readyState === WebSocket.OPEN).length, 19);
  assert.equal(before.socket.readyState, WebSocket.OPEN);
});
