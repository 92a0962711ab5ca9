import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { callingAt } from '../support/client.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { signUpDirector } from '../support/people.js';
import { freePort } from '../support/postgresCluster.js';
import {
  createStorage,
  failsInOneLine,
  startProcess,
  temporaryFolder,
} from '../support/processes.js';

// It is about the embedded database, whichever the other tests use.
test(
  'a first start makes its data folder, stops cleanly, and keeps users signed in',
  { skip: Boolean(TEST_DATABASE_URL) },
  async (t) => {
    const storage = { dataDir: path.join(temporaryFolder(t), 'new folder/data') };
    const first = await startProcess(t, storage);
    const director = await signUpDirector(first);
    const { closed } = await director.connect();
    const { code, stderr } = await first.stop('SIGINT');
    assert.deepEqual([code, stderr, await closed], [0, '', 1001]);

    const second = await startProcess(t, storage);
    assert.equal((await callingAt(second.url, director).get('/me')).id, director.user.id);
    await failsInOneLine(['backup', path.join(storage.dataDir, 'copy')], storage, /is locked/);
    assert.equal((await second.stop('SIGTERM')).code, 0);
  },
);

test('a port in use is named, and the demo refuses real data', async (t) => {
  const storage = await createStorage(t);
  const server = await startProcess(t, storage);
  const env = { PORT: new URL(server.url).port };
  await failsInOneLine(['serve'], { ...(await createStorage(t)), env }, /Port \d+ is in use/);
  await server.stop();
  await failsInOneLine(['demo'], storage, /holds real data/);
});

test('an unreachable database is named without its password', async (t) => {
  const databaseUrl = `postgres://freight:hunter2@127.0.0.1:${await freePort()}/freight`;
  const storage = { dataDir: temporaryFolder(t), databaseUrl };
  const line = await failsInOneLine(['serve'], storage, /Cannot reach the database at 127.0.0.1/);
  assert.doesNotMatch(line, /hunter2/);
});

test('a mistyped command, setting or folder is explained, and makes nothing', async (t) => {
  const storage = { dataDir: path.join(temporaryFolder(t), 'typo') };
  await Promise.all([
    failsInOneLine(['sevre'], storage, /no command "sevre"/),
    failsInOneLine(['backup'], storage, /backup FILE/),
    failsInOneLine(['serve'], { ...storage, env: { PORT: 'http' } }, /PORT must be/),
    failsInOneLine(['check'], storage, /no database in/),
    failsInOneLine(['restore', path.join(storage.dataDir, 'gone')], storage, /no file/),
  ]);
  assert.equal(fs.existsSync(storage.dataDir), false);
});

test('an old Node is told which version is needed', async () => {
  const pretend = `Object.defineProperty(process.versions,'node',{value:'20.18.3'})`;
  const env = { NODE_OPTIONS: `--import=data:text/javascript,${pretend}` };
  await failsInOneLine(['--version'], { env }, /needs Node 20.19 or later, and this is 20.18.3/);
});
