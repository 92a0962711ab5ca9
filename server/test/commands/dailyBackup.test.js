import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { latestDailyBackup, makeDailyBackup } from '../../backup/daily.js';
import { restoreBackup } from '../../backup/restore.js';
import { withDatabase } from '../../commands/storedData.js';
import { paperFile } from '../../config/dataFolder.js';
import { assertSound } from '../faults/support.js';
import { createClient, refused } from '../support/client.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { makeHistory } from '../support/history.js';
import {
  afterTest,
  createStorage,
  eventually,
  startProcess,
  temporaryFolder,
} from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { createWorld, paperForm, quote } from '../support/world.js';

const workInProgress = (dataDir) =>
  fs.readdirSync(dataDir, { recursive: true }).filter((name) => /partial$|progress$/.test(name));

describe('the daily backup', { skip: Boolean(TEST_DATABASE_URL) }, () => {
  test('is made while writes go on, keeps seven days and one copy of each paper', async (t) => {
    const server = await startTestServer();
    afterTest(t, server.close);
    const { dataDir } = server.config;
    const history = await makeHistory(server);
    const backups = path.join(dataDir, 'backups');
    fs.mkdirSync(backups);
    for (let day = 1; day <= 8; day += 1) {
      fs.writeFileSync(path.join(backups, `daily-2027-01-0${day}.tar.gz`), '');
    }

    const auction = await history.auction();
    const bid = (count) =>
      quote(history.transporters[0], auction, String(9_000_000 - 100 * count), {
        confirmLow: true,
      });
    const { id: bidBefore } = await bid(0);
    let isDone = false;
    let bids = 0;
    const backingUp = makeDailyBackup(server.db, { dataDir, day: '2027-01-09' });
    backingUp.finally(() => (isDone = true)).catch(() => {});
    while (!isDone) await bid((bids += 1));
    await backingUp;
    assert.ok(bids > 5);

    const kept = fs.readdirSync(backups).sort();
    assert.deepEqual([kept.length, kept[0], kept[7]], [8, 'daily-2027-01-03.tar.gz', 'papers']);
    assert.deepEqual(workInProgress(dataDir), []);
    const file = latestDailyBackup(dataDir);
    const alone = path.join(temporaryFolder(t), 'daily.tar.gz');
    fs.copyFileSync(file, alone);

    const storage = await createStorage(t, { isBlank: true });
    await withDatabase(storage, async (db) => {
      await assert.rejects(restoreBackup(db, { ...storage, file: alone }), /needs the folder/);
      const { papers, lostPapers } = await restoreBackup(db, { ...storage, file });
      assert.deepEqual([papers, lostPapers], [2, []]);
      assert.equal((await db.query('select from quotes where id = $1', [bidBefore])).length, 1);
      await assertSound(db, storage.dataDir);
    });
    const [copy, original] = [storage.dataDir, dataDir].map((folder) =>
      fs.readFileSync(paperFile(folder, history.paper.id)),
    );
    assert.deepEqual(copy, original);
  });

  test('gives way to SIGTERM, and is made at the next start', async (t) => {
    const storage = await createStorage(t);
    const isCopied = () => fs.statSync(path.join(storage.dataDir, 'backup-in-progress/lock'));
    const server = await startProcess(t, storage);
    await eventually(() => latestDailyBackup(storage.dataDir) ?? isCopied());
    const { code, stderr } = await server.stop();
    assert.deepEqual([code, stderr, workInProgress(storage.dataDir)], [0, '', []]);

    await startProcess(t, storage);
    await eventually(() => assert.ok(latestDailyBackup(storage.dataDir)));
  });

  test('is refused at the floor of free space, as papers are, and quotes go on', async (t) => {
    const storage = await createStorage(t);
    const server = await startProcess(t, { ...storage, env: { FREE_SPACE_FLOOR_MB: '999999999' } });
    const alerts = async () => (await createClient(server.url).get('/health')).alerts;
    await eventually(async () => assert.deepEqual(await alerts(), ['backup_failed', 'disk_low']));

    const world = await createWorld(server);
    const request = await world.publish();
    const paper = paperForm({ kind: 'other' });
    await refused(world.director.post(`/requests/${request.id}/documents`, paper), 'disk_full');
    assert.equal((await quote(world.transporters[0], request, '50000')).status, 'active');
    assert.match((await server.stop()).stdout, /daily backup failed.*floor of free space/);
    assert.deepEqual(workInProgress(storage.dataDir), []);
  });

  test('health is a 503 once the disk has no room for the database', async (t) => {
    const server = await startTestServer();
    afterTest(t, server.close);
    t.mock.method(fs.promises, 'statfs', async () => ({ bavail: 1, blocks: 1e6, bsize: 4096 }));
    await refused(createClient(server.url).get('/health'), 'disk_full', { status: 503 });
  });
});
