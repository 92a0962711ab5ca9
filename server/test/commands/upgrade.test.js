import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';

import { OUTAGE } from '#domain/outage.js';
import { DAY, later } from '#domain/time.js';
import { advanceSequences, listTables, readParts, writePart } from '../../backup/tables.js';
import { withDatabase } from '../../commands/storedData.js';
import { migrate, storedVersion } from '../../db/migrate.js';
import { assertSound } from '../faults/support.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { signIn } from '../support/people.js';
import { afterTest, createStorage, temporaryFolder } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { quote, SAMPLE_PNG } from '../support/world.js';

// A data folder that release 1.0.0 wrote, with `answers.json`: what it answered to each person.
const FOLDER = new URL('../fixtures/data-folder-1.0.0.tar.br', import.meta.url);

/** The same records on PostgreSQL, in the schema of their own release. */
async function moveToPostgres(t, dataDir) {
  const { databaseUrl } = await createStorage(t);
  async function copy(from, to) {
    await migrate(to, { upTo: await storedVersion(from) });
    for (const table of await listTables(from)) {
      for await (const { json } of readParts(from, table))
        await writePart(to, table, JSON.parse(json));
      await advanceSequences(to, table);
    }
  }
  const inTransaction = (storage, work) => withDatabase(storage, (db) => db.transaction(work));
  await inTransaction({ dataDir }, (from) =>
    inTransaction({ databaseUrl }, (to) => copy(from, to)),
  );
  return databaseUrl;
}

async function idsByTable(db) {
  const ids = {};
  for (const { name, columns } of await listTables(db)) {
    if (!columns.some((column) => column.name === 'id')) continue;
    ids[name] = (await db.query(`select id from ${name}`)).map(({ id }) => id);
  }
  return ids;
}

/** The parts of `value` that `shape` has too. */
function cutTo(shape, value) {
  if (Array.isArray(value)) return value.map((item, index) => cutTo(shape?.[index], item));
  if (!(shape instanceof Object && value instanceof Object)) return value;
  return Object.fromEntries(Object.keys(shape).map((key) => [key, cutTo(shape[key], value[key])]));
}

test('a data folder of 1.0.0 opens whole, answers as it did, and work goes on', async (t) => {
  const dataDir = temporaryFolder(t);
  execFileSync('tar', ['-x', '-C', dataDir], {
    input: brotliDecompressSync(fs.readFileSync(FOLDER)),
  });
  const { stoppedAt, paperId, answers } = JSON.parse(
    fs.readFileSync(path.join(dataDir, 'answers.json')),
  );
  const storage = { dataDir, databaseUrl: TEST_DATABASE_URL && (await moveToPostgres(t, dataDir)) };
  const before = await withDatabase(storage, idsByTable);

  // Its one open auction ended while the server was down for the upgrade.
  const startsAt = later(stoppedAt, DAY);
  const server = await startTestServer({ storage, startsAt });
  afterTest(t, server.close);
  const after = await idsByTable(server.db);
  for (const [table, ids] of Object.entries(before)) {
    assert.deepEqual([table, ids.filter((id) => !after[table].includes(id))], [table, []]);
  }

  const people = [];
  for (const { phone, replies } of answers) {
    people.push(await signIn(server, { phone }));
    for (const [call, reply] of Object.entries(replies)) {
      assert.deepEqual(cutTo(reply, await people.at(-1).get(call)), reply);
    }
  }
  const [director, transporter] = people;
  assert.deepEqual(await director.get(`/documents/${paperId}/file`), SAMPLE_PNG);

  const [auction] = await director.all('/requests?state=open');
  assert.ok(auction.closesAt >= later(startsAt, OUTAGE.timeGiven));
  await quote(transporter, auction, '45000', { confirmLow: true });
  assert.equal((await transporter.get(`/requests/${auction.id}`)).myRank, 1);
  await assertSound(server.db, dataDir);
});
