import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { isRetryable, isUnavailable, openDatabase } from '../../db/index.js';
import { migrate } from '../../db/migrate.js';
import { createSnapshots } from '../../db/snapshots.js';
import { run, sql } from '../../db/sql.js';
import { TDS_OF_AWARD } from '../../money/statements.sql.js';
import { createChannel } from '../../realtime/channel.js';
import { forgetIdempotencyRecords } from '../../writes/idempotency.sql.js';
import { makeStorage } from '../support/database.js';
import { eventually } from '../support/processes.js';

const { storage, remove } = await makeStorage();
const db = await openDatabase(storage);
await db.query('create table notes (id integer primary key)');
after(() => db.close().then(remove));

const add = (tx, id) => tx.query('insert into notes values ($1)', [id]);
const has = async (id) => (await db.query('select from notes where id = $1', [id])).length === 1;
const explaining = (tx) => ({ query: (text, params) => tx.query(`explain ${text}`, params) });

test('rows and parameters have the same form on either engine', async () => {
  const ids = [randomUUID()];
  const texts = ['ट्रक', 'a "b", {c}\\', 'NULL', null];
  const rows = await db.query(
    `select 1234567.50::numeric as amount_total, '2027-03-31'::date as load_date,
       '2027-01-01 05:30+05:30'::timestamptz as whole, $1::timestamptz as part, count(*) as seq,
       $2::uuid[] as ids, $3::text[] as texts, array[0.10] as amounts, $4::text::jsonb as terms,
       $5::boolean as flag, null as nothing`,
    ['2027-01-06T06:01:15.120Z', ids, texts, '{"advance_pct":70}', false],
  );
  assert.deepEqual(rows, [
    {
      amountTotal: '1234567.50',
      loadDate: '2027-03-31',
      whole: '2027-01-01T00:00:00.000Z',
      part: '2027-01-06T06:01:15.120Z',
      seq: 1,
      ids,
      texts,
      amounts: ['0.10'],
      terms: { advance_pct: 70 },
      flag: false,
      nothing: null,
    },
  ]);
});

test('queries sent together run in order', async () => {
  const [, , found] = await db.transaction((tx) =>
    Promise.all([
      add(tx, 1),
      add(tx, 2),
      tx.query('select id from notes where id < 3 order by id'),
    ]),
  );
  assert.deepEqual(found, [{ id: 1 }, { id: 2 }]);
});

test('one failed query undoes those sent with it', async () => {
  await assert.rejects(
    db.transaction((tx) => Promise.all([add(tx, 10), add(tx, 10), add(tx, 11)])),
    (error) => isRetryable(error) && !isUnavailable(error),
  );
  assert.deepEqual([await has(10), await has(11)], [false, false]);
});

test('a transaction that hides a failed query is not reported as committed', async () => {
  const hiding = (tx) => add(tx, 20).then(() => add(tx, 20).catch(() => 'hidden'));
  await assert.rejects(db.transaction(hiding), /rolled back/);
  assert.equal(await has(20), false);
});

test('a failed query that the commit did not wait for is reported, and undoes the rest', async () => {
  const ending = async (tx) => tx.endWith(Promise.all([add(tx, 25), add(tx, 25)]));
  await assert.rejects(db.transaction(ending), isRetryable);
  assert.equal(await has(25), false);
});

test('a transaction takes no query after its end, and a snapshot no write', async () => {
  await assert.rejects(add(await db.transaction(async (tx) => tx), 30), /has ended/);
  const writing = db.transaction((tx) => add(tx, 30), { readOnlySnapshot: true });
  await assert.rejects(writing, /read-only/);
});

test('a company’s burst of reads lets another company’s go ahead, and a failed one frees its turn', async () => {
  const asked = [];
  function transaction(read, mode) {
    asked.push(read);
    return db.transaction(read, mode);
  }
  const inSnapshot = createSnapshots({ db: { transaction } });
  const failing = (tx) => tx.query('select 1 / 0');
  const other = (tx) => tx.query('select 1 as one');
  const burst = Array.from({ length: 20 }, () =>
    assert.rejects(inSnapshot('busy', failing), /division by zero/),
  );
  assert.deepEqual(await inSnapshot('other', other), [{ one: 1 }]);
  await Promise.all(burst);
  assert.equal(asked.indexOf(other), 4);
});

test('a message is heard only if its transaction commits', async () => {
  const heard = [];
  await db.listen('news', { onMessage: (text) => heard.push(text) });
  const say = (tx, text) => tx.query(`select pg_notify('news', $1)`, [text]);
  await assert.rejects(db.transaction((tx) => say(tx, 'undone').then(() => add(tx, null))));
  await db.transaction((tx) => say(tx, 'kept'));
  await eventually(() => assert.deepEqual(heard, ['kept']));
});

test('a database from a newer release, or with an edited migration, is refused', async () => {
  const migrateAfter = (sql) => db.transaction((tx) => tx.query(sql).then(() => migrate(tx)));
  await assert.rejects(migrateAfter('insert into schema_version values (999)'), /newer release/);
  await assert.rejects(migrateAfter(`update schema_version set md5 = 'x'`), /checksum/);
});

test('events reach every process whole, and one that misses some is told', async () => {
  async function startListener(database = db) {
    const channel = createChannel(database);
    const heard = [];
    await channel.subscribe({
      onEvents: (events) => heard.push(...events),
      onLost: () => heard.push('lost'),
      onBack: () => {},
    });
    return { heard, publish: (event) => db.transaction((tx) => channel.publish(tx, [event])) };
  }
  const hears = ({ heard }, expected) => eventually(() => assert.deepEqual(heard, expected));
  // The first one hears no greeting until `isDeaf` ends, as when the two start together.
  let isDeaf = true;
  const listen = (name, { onMessage }) =>
    db.listen(name, { onMessage: (text) => (isDeaf && text.includes('isNew')) || onMessage(text) });
  const first = await startListener({ ...db, listen });
  await first.publish('alone');
  await hears(first, ['alone']);

  const second = await startListener();
  await first.publish('unaware');
  await hears(second, ['lost']);
  isDeaf = false;
  const long = 'ट्रक '.repeat(5000);
  await second.publish(long);
  await hears(first, ['alone', 'unaware', long]);
  await first.publish('shared');
  await hears(second, ['lost', long, 'shared']);
});

test('the clean-up of idempotency keys takes only the old, by an index', async () => {
  await db.query(`insert into idempotency_records (user_id, key, fingerprint, result, created_at)
    select gen_random_uuid(), day, '', '{}', day::timestamptz
    from unnest(array['2026-12-31', '2027-01-02']) day`);
  await forgetIdempotencyRecords(db, '2027-01-01T00:00:00.000Z');
  assert.deepEqual(await db.query('select key from idempotency_records'), [{ key: '2027-01-02' }]);

  const plan = await forgetIdempotencyRecords(explaining(db), '2027-01-01T00:00:00.000Z');
  assert.match(JSON.stringify(plan), /idempotency_by_age/);
});

test('a job’s TDS is found by its award, never by reading all that was withheld', async () => {
  await db.transaction(async (tx) => {
    const plan = async () =>
      JSON.stringify(await run(explaining(tx), sql`select ${TDS_OF_AWARD} from awards a`));
    assert.match(await plan(), /payments_withholding/);

    // While both look empty the planner may take either index, so the other must be of no use.
    await tx.script('savepoint whole; drop index payments_withholding');
    assert.doesNotMatch(await plan(), /payments_with_tds/);
    await tx.script('rollback to whole');
  });
});
