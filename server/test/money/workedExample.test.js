import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '#domain/money.js';
import { findFaults } from '../../check/index.js';
import { pdfText } from '../access/support/pdfText.js';
import { amountsOf, only, statementLines } from '../support/accounts.js';
import { serverForFile } from '../support/suite.js';
import { playWorkedExample } from '../support/workedExample.js';

const server = serverForFile();

async function exported(viewer, what, query = '') {
  const file = await viewer.get(`/exports/${what}?language=en&${query}`);
  return String(file).split('\r\n').slice(1, -1);
}

/** The sums of the last `count` columns. */
const sumsOf = (rows, count) =>
  Array.from({ length: count }, (_, at) =>
    sum(rows.map((row) => row.split(',').at(at - count) || 0)),
  );

async function assertPrints(viewer, path, parts) {
  const text = pdfText(await viewer.get(path));
  assert.deepEqual(
    parts.filter((part) => !text.includes(part)),
    [],
    path,
  );
}

test('24 loads give the same figures on both sides, the bill, the statement and the exports', async () => {
  const { mills, agro, me, issued, sent } = await playWorkedExample(server, 2030);
  const { director } = mills;

  const money = await me.get('/money');
  assert.deepEqual(
    money.shippers.map(({ owed }) => owed),
    ['148838.88', '27253.50'],
  );
  assert.deepEqual(money.ages, {
    notDue: '0.00',
    upTo30: '176092.38',
    upTo60: '0.00',
    older: '0.00',
  });
  assert.deepEqual(
    money.items.map((row) => [row.reference, row.net ?? row.amount, row.state]),
    [
      ['UTR 3', '99049.00', 'valid'],
      ['UTR 2', '392000.00', 'valid'],
      ['UTR 1', '418708.50', 'voided'],
      ['ADV 1', '14000.00', 'valid'],
    ],
  );
  assert.equal((await director.get('/payments/totals')).owed, '27253.50');
  assert.equal((await agro.director.get('/payments/totals')).owed, '148838.88');
  const { lines } = await me.get(`/transfers/${sent.id}`);
  assert.deepEqual(
    ['amount', 'tds'].map((name) => sum(lines.map((line) => line[name]))),
    ['400000.00', '8000.00'],
  );

  const sheet = await director.get('/month-sheet');
  const figures = {
    carryOver: '426004.00',
    freight: '1249.50',
    paid: '400000.00',
    balance: '27253.50',
  };
  const rows = await director.all('/month-sheet?limit=5');
  for (const [name, amount] of Object.entries(figures)) {
    assert.deepEqual([sheet[name], sum(rows.map((row) => row[name]))], [amount, amount], name);
  }

  const earnings = await me.get('/earnings');
  const earned = {
    earned: '690142.38',
    received: '514050.00',
    pending: '176092.38',
    tds: '9001.00',
  };
  assert.deepEqual(only(earnings, 'earned received pending tds'), earned);
  assert.deepEqual(
    earnings.withholders.map(({ name, quarters }) => [name, quarters]),
    [
      ['Sample Agro', [{ quarter: 2, tds: '1001.00' }]],
      ['Sample Mills', [{ quarter: 2, tds: '8000.00' }]],
    ],
  );

  for (const viewer of [me, director]) {
    const seen = only(await viewer.get(`/bills/${issued.id}`), 'total received balance owed');
    assert.deepEqual(Object.values(seen), ['441253.50', '14000.00', '427253.50', '27253.50']);
    await assertPrints(viewer, `/bills/${issued.id}/file`, [
      '₹4,41,253.50',
      '₹14,000',
      '₹4,27,253.50',
    ]);
  }

  const statement = await statementLines(me, director);
  assert.deepEqual(await statementLines(director, me), statement);
  assert.deepEqual(statement.slice(-5).map(amountsOf), [
    ['', '', '427253.50'],
    ['', '', '427253.50'],
    ['', '392000.00', '35253.50'],
    ['', '8000.00', '27253.50'],
    ['', '', '27253.50'],
  ]);
  const later = await statementLines(me, director, 'from=2030-08-01&to=2030-08-31');
  assert.deepEqual(amountsOf(later[0]), ['', '', '27253.50']);
  await assertPrints(me, `/statements/${director.companyId}`, [
    '₹4,41,253.50',
    '₹4,14,000',
    '₹27,253.50',
  ]);

  const withMills = `partyId=${director.companyId}`;
  for (const what of ['loads', 'payments']) {
    assert.deepEqual(await exported(me, what, withMills), await exported(director, what));
  }
  const [loads, payments] = [await exported(me, 'loads'), await exported(me, 'payments')];
  assert.equal(loads.length, 24);
  assert.deepEqual(sumsOf(loads, 5), [
    earned.earned,
    earned.received,
    earned.tds,
    earned.pending,
    '0.00',
  ]);
  assert.match(loads[0], /,1001,,Bill 30-31\/0001,Vapi to Indore,.*"Ref. ADV 1, Ref. UTR 2"/);
  assert.deepEqual(
    [payments.length, ...sumsOf(payments, 3)],
    [4, '514050.00', '9001.00', '505049.00'],
  );
  await assertPrints(me, '/exports/payments?format=pdf', ['₹5,14,050', '₹9,001', '₹5,05,049']);

  // One of Agro's loads was awarded in June and delivered in July.
  const july = await me.get('/earnings?month=2030-07');
  assert.equal(july.earned, '248888.88');
  await assertPrints(me, `/exports/loads?format=pdf&from=${july.from}&to=${july.to}`, [
    '₹2,48,888.88',
  ]);

  const results = await findFaults(server.db, server.config.dataDir);
  assert.deepEqual(
    results.flatMap(({ faults }) => faults),
    [],
  );
});
