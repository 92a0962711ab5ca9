import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { MINUTE, SECOND } from '#domain/time.js';
import { createClient, refused } from '../support/client.js';
import { newPhone, signIn, signUpDirector } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { outcomesOf, serverForFile } from '../support/suite.js';

const server = serverForFile();

async function codeSentTo(phone = newPhone()) {
  const visitor = createClient(server.url);
  await visitor.post('/auth/otp/request', { phone });
  const code = server.codeFor(phone);
  const wrong = code === '123456' ? '654321' : '123456';
  const verify = (more) =>
    visitor.post('/auth/otp/verify', { phone, code, companyName: 'Sample Mills', ...more });
  return { visitor, phone, code, wrong, verify };
}

const refresh = (refreshToken) => createClient(server.url).post('/auth/refresh', { refreshToken });

test('a code is stored hashed and works once, even when two calls race', async () => {
  const { code, verify } = await codeSentTo();
  const stored = await server.db.query('select * from sign_in_codes');
  assert.ok(!Object.values(stored[0]).includes(code));
  assert.deepEqual(await outcomesOf([verify(), verify()]), {
    succeeded: 1,
    codes: ['code_expired'],
  });
});

test('five wrong tries kill a code, and the demo code is just a wrong one', async () => {
  const { wrong, verify } = await codeSentTo();
  const tries = Array.from({ length: 5 }, () => verify({ code: wrong }));
  assert.deepEqual(await outcomesOf(tries), { succeeded: 0, codes: ['wrong_code'] });
  await refused(verify(), 'too_many_tries', { status: 429 });
});

test('a code lasts five minutes, and the next can be sent after thirty seconds', async () => {
  const { visitor, phone, verify } = await codeSentTo();
  await refused(visitor.post('/auth/otp/request', { phone }), 'code_too_soon');
  server.clock.advance(5 * MINUTE + SECOND);
  await refused(verify(), 'code_expired');
  assert.equal((await (await codeSentTo(phone)).verify()).user.role, 'director');
});

test('a missing or wrong invitation code does not use up the sign-in code', async () => {
  const { verify } = await codeSentTo();
  await refused(verify({ companyName: undefined }), 'signup_required', { status: 409 });
  await refused(verify({ inviteCode: 'ABCD-2345' }), 'invite_invalid', { field: 'inviteCode' });
  assert.equal((await verify()).user.companyName, 'Sample Mills');
});

test('one phone is one account, however it is typed', async () => {
  const first = await signIn(server, { phone: '+919876543210', companyName: 'Sample Mills' });
  const visitor = createClient(server.url);
  await visitor.post('/auth/otp/request', { phone: '098765 43210' });
  const code = server.codeFor('+919876543210');
  const again = await visitor.post('/auth/otp/verify', {
    phone: '९८७६५-४३२१०',
    code,
    companyName: 'Other',
  });
  assert.deepEqual(again.user, first.user);
});

test('a refresh token works until its successor is used; an older one ends the sign-in', async () => {
  const director = await signUpDirector(server);
  const socket = await director.connect();
  await refresh(director.refreshToken);
  const second = await refresh(director.refreshToken);
  const third = await refresh(second.refreshToken);
  await refused(refresh(director.refreshToken), 'unauthenticated', { status: 401 });
  await refused(refresh(third.refreshToken), 'unauthenticated');
  await refused(createClient(server.url, third).get('/me'), 'unauthenticated');
  assert.equal(await socket.closed, 4401);
});

test('neither token can stand in for the other', async () => {
  const { accessToken, refreshToken } = await signUpDirector(server);
  await refused(refresh(accessToken), 'unauthenticated');
  await refused(
    createClient(server.url, { accessToken: refreshToken }).get('/me'),
    'unauthenticated',
  );
});

test('signing out the other phones leaves this one', async () => {
  const lost = await signUpDirector(server);
  const kept = await signIn(server, { phone: lost.user.phone });
  assert.deepEqual(await kept.post('/auth/sign-out-others'), { ended: 1 });
  await refused(lost.get('/me'), 'unauthenticated');
  await kept.post('/auth/sign-out');
  await refused(refresh(kept.refreshToken), 'unauthenticated');
});

test("codes go to the operator's gateway, and its failure is said plainly", async (t) => {
  const messages = [];
  let status = 500;
  const gateway = createServer(async (req, res) => {
    messages.push({ ...(await json(req)), authorization: req.headers.authorization });
    res.writeHead(status).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const env = { OTP_SENDER_URL: `http://sample:secret@127.0.0.1:${gateway.address().port}/sms` };
  const sending = await startTestServer({ env });
  t.after(() => Promise.all([sending.close(), once(gateway.close(), 'close')]));
  const visitor = createClient(sending.url);
  const request = () => visitor.post('/auth/otp/request', { phone: '9876543210', language: 'hi' });

  await refused(request(), 'code_not_sent', { status: 503 });
  status = 200;
  assert.equal((await request()).codeDelivery, 'sms');
  const { code, ...rest } = messages[1];
  assert.deepEqual(rest, {
    phone: '+919876543210',
    language: 'hi',
    authorization: `Basic ${btoa('sample:secret')}`,
  });
  assert.doesNotMatch(sending.logs.join(), new RegExp(`secret|"${messages[0].code}"`));
  assert.ok(
    (await visitor.post('/auth/otp/verify', { phone: '9876543210', code, companyName: 'Sample' }))
      .accessToken,
  );
});

for (const trustProxy of [undefined, '1']) {
  test(`a forwarded address ${trustProxy ? 'counts behind a trusted proxy' : 'is ignored by default'}`, async (t) => {
    const limited = await startTestServer({
      env: { SIGN_IN_LIMIT_PER_HOUR: '2', TRUST_PROXY: trustProxy },
    });
    t.after(() => limited.close());
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']) {
      const headers = { 'X-Forwarded-For': address };
      const body = { phone: newPhone() };
      statuses.push(
        (await createClient(limited.url).call('POST', '/auth/otp/request', body, headers)).status,
      );
    }
    assert.deepEqual(statuses, [200, 200, 429, trustProxy ? 200 : 429]);
  });
}
