import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { latestDailyBackup } from '../../backup/daily.js';
import { restoreBackup } from '../../backup/restore.js';
import { listTables } from '../../backup/tables.js';
import { writeBackup } from '../../backup/write.js';
import { withDatabase } from '../../commands/storedData.js';
import { paperFile } from '../../config/dataFolder.js';
import { assertSound } from '../faults/support.js';
import { callingAt } from '../support/client.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { makeHistory } from '../support/history.js';
import {
  createStorage,
  eventually,
  failsInOneLine,
  runCommand,
  startProcess,
  temporaryFolder,
} from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { SAMPLE_PNG } from '../support/world.js';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));
const BLANK = { isBlank: true };

let server;
let history;
let file;
let original;

async function everyRow(db) {
  const rows = {};
  for (const { name } of await listTables(db)) {
    rows[name] = (await db.query(`select t::text from ${name} t`)).map(({ t }) => t).sort();
  }
  return rows;
}

async function succeeds(args, storage) {
  const { code, stdout, stderr } = await runCommand(args, storage);
  assert.deepEqual([code, stderr], [0, '']);
  return stdout;
}

async function restoresSoundly(t, backup) {
  const storage = await createStorage(t, BLANK);
  return withDatabase(storage, async (db) => {
    await restoreBackup(db, { ...storage, file: backup });
    await assertSound(db, storage.dataDir);
    return everyRow(db);
  });
}

before(async () => {
  server = await startTestServer();
  history = await makeHistory(server);
  await server.app.scheduler.catchUp();
  file = path.join(server.config.dataDir, 'backup.tar.gz');
  await writeBackup(server.db, { ...server.config, file });
  original = await everyRow(server.db);
});
after(() => server.close());

// On PostgreSQL this goes from PostgreSQL to the embedded database, and back.
test('every record and paper survives a move there and back, and work goes on', async (t) => {
  const there = await createStorage(t, { ...BLANK, postgresUrl: '' });
  const back = await createStorage(t, BLANK);
  const again = path.join(there.dataDir, 'again.tar.gz');
  await succeeds(['restore', file], there);
  assert.match(await succeeds(['backup', again], there), /100%.*\n.* and 2 papers/);
  assert.equal(fs.statSync(again).mode & 0o777, 0o600);
  await succeeds(['restore', again], back);
  assert.deepEqual(await withDatabase(back, everyRow), original);

  const env = { JWT_SECRET: server.config.jwtSecret };
  const moved = await startProcess(t, { ...back, env });
  const director = callingAt(moved.url, history.director);
  assert.deepEqual(await director.get(`/documents/${history.paper.id}/file`), SAMPLE_PNG);
  const product = await director.post('/products', { name: 'Jute' });
  if (!TEST_DATABASE_URL) {
    const daily = await eventually(() => fs.realpathSync(latestDailyBackup(back.dataDir)));
    assert.ok((await runCommand(['backup', again], back)).stderr.includes(path.basename(daily)));
  }
  await moved.stop();
  const newest = 'select entity_id from audit_entries order by seq desc limit 1';
  assert.deepEqual(await withDatabase(back, (db) => db.query(newest)), [{ entityId: product.id }]);

  assert.match(await succeeds(['check'], back), /All \d+ checks passed/);
  fs.rmSync(paperFile(back.dataDir, history.paper.id));
  const { code, stdout } = await runCommand(['check'], back);
  assert.deepEqual([code, stdout.includes(history.paper.id)], [1, true]);
});

test('a damaged file restores nothing, and a restore never overwrites', async (t) => {
  const storage = await createStorage(t, BLANK);
  const bytes = fs.readFileSync(file);
  const flipped = Buffer.from(bytes);
  flipped[bytes.length - 6] ^= 1;
  const bad = path.join(temporaryFolder(t), 'bad');

  await withDatabase(storage, async (db) => {
    const restore = (from) => restoreBackup(db, { ...storage, file: from });
    for (const content of ['', 'not a backup', bytes.subarray(0, -200), flipped]) {
      fs.writeFileSync(bad, content);
      await assert.rejects(restore(bad), /Nothing was restored/);
      assert.deepEqual(await everyRow(db), {});
      assert.equal(fs.existsSync(paperFile(storage.dataDir, history.paper.id)), false);
    }
    await restore(file);
    await assert.rejects(restore(file), /already holds data/);
    assert.deepEqual(await everyRow(db), original);
  });
});

test('a backup made during payments is consistent', async (t) => {
  const busy = path.join(temporaryFolder(t), 'busy.tar.gz');
  let isDone = false;
  const writing = writeBackup(server.db, { ...server.config, file: busy });
  const paying = (async () => {
    while (!isDone) await history.pay(history.delivered, '1');
  })();
  await Promise.all([writing.finally(() => (isDone = true)), paying]);
  await restoresSoundly(t, busy);
});

test('a backup that is interrupted leaves the earlier file as it was', async () => {
  const earlier = fs.readFileSync(file);
  const stopping = new AbortController();
  const options = { file, signal: stopping.signal, onProgress: () => stopping.abort() };
  await assert.rejects(writeBackup(server.db, { ...server.config, ...options }));
  assert.deepEqual([fs.readFileSync(file), fs.existsSync(`${file}.partial`)], [earlier, false]);
  await history.director.get('/me');
});

test('a backup that runs out of room says so in one line, and leaves nothing', async (t) => {
  const folder = temporaryFolder(t);
  const storage = await createStorage(t, BLANK);
  await succeeds(['restore', file], storage);
  const target = path.join(folder, 'full.tar.gz');
  const env = { FREE_SPACE_FLOOR_MB: '999999999' };
  await failsInOneLine(['backup', target], { ...storage, env }, /floor of free space/);
  if (fs.existsSync('/dev/full')) {
    fs.symlinkSync('/dev/full', `${target}.partial`);
    await failsInOneLine(['backup', target], storage, /ENOSPC/);
  }
  assert.deepEqual(fs.readdirSync(folder), []);
});

const PAYMENTS_IN = {
  'backup-1.0.0.tar.gz': 3,
  'backup-1.1.0.tar.gz': 6,
  'backup-1.1.1.tar.gz': 6,
};

for (const name of fs.readdirSync(FIXTURES).filter((one) => one.startsWith('backup-'))) {
  test(`${name} still restores`, async (t) => {
    const { requests, payments, documents } = await restoresSoundly(t, path.join(FIXTURES, name));
    assert.deepEqual(
      [requests.length, payments.length, documents.length],
      [5, PAYMENTS_IN[name], 2],
    );
  });
}
