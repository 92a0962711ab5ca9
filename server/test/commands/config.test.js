import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { readConfig, readStorage } from '../../config/index.js';
import { temporaryFolder } from '../support/processes.js';

const JWT_SECRET = 'a secret for these tests';

test('with nothing set, it serves this computer only and trusts no proxy', () => {
  const config = readConfig({ JWT_SECRET, PORT: '', DATABASE_URL: ' ' });
  assert.deepEqual(
    [config.host, config.port, config.trustProxy, config.databaseUrl, config.dataDir],
    ['127.0.0.1', 4000, false, undefined, path.resolve('data')],
  );
  assert.equal(readStorage({}, { demo: true }).dataDir, path.resolve('demo-data'));
});

test('TRUST_PROXY takes what Express does', () => {
  const read = (TRUST_PROXY) => readConfig({ JWT_SECRET, TRUST_PROXY }).trustProxy;
  const given = ['1', 'true', 'off', 'loopback, 10.0.0.0/8'];
  assert.deepEqual(given.map(read), [1, true, false, 'loopback, 10.0.0.0/8']);
});

for (const [name, value] of [
  ['PORT', '40OO'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@db/freight'],
  ['PUBLIC_URL', 'freight.example'],
  ['OTP_SENDER_URL', 'ftp://gateway.example'],
  ['TRUST_PROXY', 'my proxy'],
  ['JWT_SECRET', 'tiny'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
]) {
  test(`${name}=${value} is refused by name, without repeating the value`, () => {
    assert.throws(
      () => readConfig({ JWT_SECRET, [name]: value }),
      ({ message }) =>
        message.startsWith(`The setting ${name} must be`) && !message.includes(value),
    );
  });
}

test('each data folder gets a secret of its own, once, that only its owner can read', (t) => {
  const secretOf = (DATA_DIR) => readConfig({ DATA_DIR }).jwtSecret;
  const folder = temporaryFolder(t);
  assert.equal(secretOf(folder), secretOf(folder));
  assert.notEqual(secretOf(folder), secretOf(temporaryFolder(t)));
  assert.deepEqual(fs.readdirSync(folder), ['jwt-secret']);
  assert.equal(fs.statSync(path.join(folder, 'jwt-secret')).mode & 0o777, 0o600);
});
