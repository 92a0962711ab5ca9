import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { latestDailyBackup } from '../../backup/daily.js';
import { openDatabase } from '../../db/index.js';
import { runUpkeep, UPKEEP_EVERY_MS } from '../../db/upkeep.js';
import { callingAt } from '../support/client.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { signUpDirector } from '../support/people.js';
import {
  afterTest,
  createStorage,
  eventually,
  preloading,
  runCommand,
  startProcess,
} from '../support/processes.js';

async function openOnDisk(t) {
  const storage = await createStorage(t);
  const db = await openDatabase(storage);
  afterTest(t, db.close);
  await db.query('create table notes (id integer, text text)');
  return { db, storage };
}

describe('the embedded database', { skip: Boolean(TEST_DATABASE_URL) }, () => {
  test('syncs each commit to disk before it answers', async (t) => {
    const storage = await createStorage(t);
    const server = await startProcess(t, { ...storage, env: preloading('countSyncs.js') });
    const director = await signUpDirector(server);
    const syncs = () => fs.statSync(path.join(storage.dataDir, 'syncs')).size;
    for (let count = 0; count < 10; count += 1) {
      const before = syncs();
      await director.post('/products', { name: `Jute ${count}` });
      assert.ok(syncs() > before);
    }
  });

  test('leaves the calling thread free during a query', async (t) => {
    const { db } = await openOnDisk(t);
    let turns = 0;
    const timer = setInterval(() => (turns += 1), 1);
    await db.query('select count(*) from generate_series(1, 3000000)');
    clearInterval(timer);
    assert.ok(turns > 2);
  });

  test('keeps a second process out, also during a long query, and only while open', async (t) => {
    const { db, storage } = await openOnDisk(t);
    const second = runCommand(['serve'], storage);
    await db.query('select count(*) from generate_series(1, 5000000)');
    const { code, stderr } = await second;
    assert.equal(code, 1);
    assert.match(stderr, /^The data folder .* is locked.*\n$/);
    await db.close();
    await (await openDatabase(storage)).close();
  });

  test('stops with one line when the disk fails, and answers no write that it lost', async (t) => {
    const storage = await createStorage(t);
    const server = await startProcess(t, { ...storage, env: preloading('fullDisk.js') });
    const director = await signUpDirector(server);
    await eventually(() => assert.ok(latestDailyBackup(storage.dataDir)));
    fs.writeFileSync(path.join(storage.dataDir, 'disk-is-full'), '');
    await assert.rejects(director.post('/products', { name: 'Jute' }));
    const { code, stderr } = await server.ended;
    assert.equal(code, 1);
    assert.match(stderr, /^The embedded database stopped: .*No space left.*\n$/);

    const again = await startProcess(t, storage);
    assert.deepEqual(await callingAt(again.url, director).get('/me'), director.user);
  });

  test('refuses a folder of another PostgreSQL version', async (t) => {
    const storage = await createStorage(t);
    fs.writeFileSync(path.join(storage.dataDir, 'database/PG_VERSION'), '20\n');
    await assert.rejects(openDatabase(storage), /is of version 20/);
  });

  test('vacuums, analyses and checkpoints by itself', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const { db } = await openOnDisk(t);
    const state = async () => {
      const [row] = await db.query(`select vacuum_count, analyze_count, redo_lsn
        from pg_stat_user_tables, pg_control_checkpoint() where relname = 'notes'`);
      return row;
    };
    await db.query(
      `insert into notes select n, repeat('x', 1000) from generate_series(1, 20000) n`,
    );
    await db.query('delete from notes');
    const before = await state();

    t.mock.timers.tick(UPKEEP_EVERY_MS);
    await eventually(async () => assert.notEqual((await state()).redoLsn, before.redoLsn));
    const after = await state();
    assert.deepEqual([after.vacuumCount, after.analyzeCount], [1, 1]);
    await runUpkeep(db);
    assert.deepEqual(await state(), after);
  });
});
