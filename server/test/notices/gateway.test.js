import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { readGateways } from '../../config/gatewayFile.js';
import { callGateway, messageOf } from '../../notices/index.js';
import { TEXTS } from '../../notices/texts.js';
import { gatewayFile, startGateway } from '../support/gateway.js';
import { failsInOneLine, runCommand, temporaryFolder } from '../support/processes.js';

const company = 'A&B "मिल" +%{code}\r\nX: $&';
const link = 'https://freight.example/join/AB?c=d#e';
const message = messageOf('join', { phone: '+919800000001', language: 'hi', company, link });

async function sentAs(t, callAt) {
  const gateway = await startGateway(t);
  const GATEWAY_FILE = gatewayFile(t, { notice: callAt(gateway.url) });
  await callGateway(readGateways({ GATEWAY_FILE }).notice, message);
  assert.ok(message.text.includes(company) && message.text.includes(link));
  return gateway.calls[0];
}

test('a form with Basic authentication', async (t) => {
  const { method, headers, body } = await sentAs(t, (url) => ({
    url: url.replace('//', '//sample:p%40ss@'),
    form: { To: '{phone}', Body: '{text}', Id: '{templateId}' },
    templateIds: { join_hi: 77 },
  }));
  assert.equal(method, 'POST');
  assert.equal(headers.authorization, `Basic ${btoa('sample:p@ss')}`);
  assert.match(headers['content-type'], /^application\/x-www-form-urlencoded/);
  const expected = { To: message.phone, Body: message.text, Id: '77' };
  assert.deepEqual(Object.fromEntries(new URLSearchParams(body)), expected);
});

test('a GET with a query', async (t) => {
  const { method, query } = await sentAs(t, (url) => ({
    url: `${url}/send?to={phone}&short={phone10}&text={text}`,
  }));
  assert.equal(method, 'GET');
  const expected = { to: message.phone, short: '9800000001', text: message.text };
  assert.deepEqual(Object.fromEntries(query), expected);
});

test('JSON with a key in a header', async (t) => {
  const { headers, body } = await sentAs(t, (url) => ({
    url,
    headers: { authkey: 'sample-key', 'x-from': '{company}' },
    json: { short: false, to: [{ mobile: '{phone12}', text: '{text}' }] },
  }));
  assert.equal(headers.authkey, 'sample-key');
  assert.equal(headers['content-type'], 'application/json');
  assert.equal(headers.x, undefined);
  const to = [{ mobile: '919800000001', text: message.text }];
  assert.deepEqual(JSON.parse(body), { short: false, to });
});

test('an answer of 200 without the expected text is a failure', async (t) => {
  const call = (url) => ({ url: `${url}?to={phone}`, expect: 'success' });
  await assert.rejects(sentAs(t, call), /200 without the expected text/);
});

test('a bad file is named in one line that does not quote its key', async (t) => {
  const url = 'https://sms.example/?key=sample-secret&to={phone}';
  for (const [content, expected] of [
    ['{"notice": sample-secret}', /not valid JSON/],
    [{ notices: { url } }, /notices/],
    [{ notice: { url: 'sample-secret' } }, /notice\.url/],
    [{ notice: { url: `${url}&m={mesage}` } }, /\{mesage\} is not one of/],
    [{ notice: { url: 'https://{company}.example/{phone}' } }, /host/],
    [{ notice: { url: 'https://sms.example' } }, /never uses \{phone\}/],
    [{ notice: { url, json: {}, form: {} } }, /not both/],
    [{ notice: { url, method: 'get', form: {} } }, /a GET cannot/],
    [{ notice: { url, headers: { key: 'sample-secret\nx' } } }, /header/],
    [{ code: { url } }, /never uses \{code\}/],
  ]) {
    assert.throws(
      () => readGateways({ GATEWAY_FILE: gatewayFile(t, content) }),
      (error) => expected.test(error.message) && !/sample-secret|\n/.test(error.message),
      String(expected),
    );
  }
  const dataDir = temporaryFolder(t);
  const env = { GATEWAY_FILE: `${dataDir}/none.json` };
  await failsInOneLine(['serve'], { dataDir, env }, /GATEWAY_FILE .* cannot be read/);
});

test('the command tries each gateway, and the older setting still carries codes', async (t) => {
  const [codes, notices] = [await startGateway(t), await startGateway(t)];
  notices.answer = (res) => res.writeHead(401).end('Wrong key');
  const notice = { url: notices.url, form: { to: '{phone}' } };
  const env = { OTP_SENDER_URL: codes.url, GATEWAY_FILE: gatewayFile(t, { notice }) };
  const options = { dataDir: temporaryFolder(t), env };
  const { code, stdout, stderr } = await runCommand(['test-message', '98000 00001'], options);
  const sample = { phone: '+919800000001', code: '000000', language: 'en' };
  assert.deepEqual(JSON.parse(codes.calls[0].body), sample);
  assert.match(stdout, /code gateway took/);
  assert.match(stderr, /notice gateway failed.*401.*Wrong key/);
  assert.equal(code, 1);
});

test('the manual lists every text, for registering', () => {
  const page = fs.readFileSync(new URL('../../../docs/messages.md', import.meta.url), 'utf8');
  for (const text of Object.values(TEXTS).flatMap(Object.values))
    assert.ok(page.includes(text), text);
});
