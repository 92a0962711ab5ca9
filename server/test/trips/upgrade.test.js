import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { restoreBackup } from '../../backup/restore.js';
import { blankDatabase, upgradedFrom } from '../support/upgrade.js';

// Without the records that they refer to, which the migration does not read.
const ROWS_OF_THE_FIRST_RELEASE = `
  set local session_replication_role = replica;
  insert into documents (id, request_id, kind, content_type, size, shows_price, uploaded_by,
      uploader_company_id, created_at, removed)
    select id, id, kind, 'image/png', 1, kind in ('lr', 'freight_bill', 'other'), id, id, now(), false
    from unnest('{lr,pod,freight_bill,invoice,eway_bill,photo,other}'::text[]) kind,
      lateral (select md5(kind)::uuid as id) made;
  insert into trip_events (id, request_id, award_id, status, note, at, received_at, by_shipper, created_by)
    select id, id, id, 'delayed', note, now(), now(), false, id
    from unnest(array['Truck broke down', 'नाके पर रुकी है', 'Waiting for the 35,000 advance']) note,
      lateral (select md5(note)::uuid as id) made;`;

const rowsIn = (db) => async (sql) => (await db.query(sql)).map(Object.values);

test('stored invoices and e-way bills become priced, and a tapped delay keeps its reason in view', async (t) => {
  const rowsOf = rowsIn(await upgradedFrom(t, ROWS_OF_THE_FIRST_RELEASE));

  assert.deepEqual(await rowsOf('select kind from documents where not shows_price order by 1'), [
    ['photo'],
    ['pod'],
  ]);
  assert.deepEqual(await rowsOf('select reason, note from trip_events order by 1'), [
    ['breakdown', null],
    ['checkpost', null],
    [null, 'Waiting for the 35,000 advance'],
  ]);
});

test("the first release's backup gains who removed a paper, and which loads were on time", async (t) => {
  const { db, dataDir } = await blankDatabase(t);
  const rowsOf = rowsIn(db);
  const file = fileURLToPath(new URL('../fixtures/backup-1.0.0.tar.gz', import.meta.url));
  await restoreBackup(db, { dataDir, file });

  const removers = 'select u.role from documents d join users u on u.id = d.removed_by';
  assert.deepEqual(await rowsOf(removers), [['director']]);
  assert.deepEqual(await rowsOf('select on_time from awards order by 1'), [[true], [null], [null]]);
});
