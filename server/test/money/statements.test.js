import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { instantOn } from '#domain/time.js';
import { statementPdf } from '../../print/statementPdf.js';
import { printable } from '../../print/printable.js';
import {
  adjust,
  amountsOf,
  secondShipper,
  statementLines,
  voidPayment,
} from '../support/accounts.js';
import { refused } from '../support/client.js';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const pagesOf = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

test("a period's statement runs from its opening balance to its closing one, alike for both sides", async () => {
  server.clock.set(instantOn('2027-03-31', '09:00'));
  const world = await createWorld(server);
  const [me] = world.transporters;
  const request = await world.delivered(['50000', '51000']);
  await world.pay(request, '10000');
  server.clock.set(instantOn('2027-04-01', '00:10'));
  await adjust(world, request, 'shortage', '-500.25');
  await voidPayment(world, await world.pay(request, '20000'), 'typo', '25000');
  await (await secondShipper(server, world)).awarded(['77000']);

  const april = await statementLines(me, world.director);
  assert.deepEqual(april.map(amountsOf), [
    ['', '', '40000.00'],
    ['-500.25', '', '39499.75'],
    ['', '', '39499.75'],
    ['', '25000.00', '14499.75'],
    ['', '', '14499.75'],
  ]);
  assert.match(april[2], /"₹20,000 crossed out by Sample Director: typo"/);
  assert.deepEqual(await statementLines(world.director, me), april);
  const march = await statementLines(me, world.director, 'from=2027-03-01&to=2027-03-31');
  assert.deepEqual(
    march.map((line) => amountsOf(line)[2]),
    ['0.00', '50000.00', '40000.00', '40000.00'],
  );
  assert.equal((await statementLines(world.transporters[1], world.director)).length, 2);
});

test('in the CSV, formulas and long references stay text and amounts stay numbers', async () => {
  const world = await createWorld(server, { companyName: '=1+1' });
  const [me] = world.transporters;
  const request = await world.awarded(['50000']);
  await world.pay(request, '60000', { reference: '00123456789012345678', confirmOver: true });
  await adjust(world, request, 'other', '-1', { reason: '@SUM(A1), "x"' });

  const path = `/statements/${world.director.companyId}?format=csv&language=hi`;
  const { headers, body } = await me.call('GET', path);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  const lines = String(body).split('\r\n');
  assert.ok(lines[0].startsWith('\ufeffतारीख,पार्टी,'));
  assert.ok(lines[3].endsWith(',बैंक,रेफ़रेंस 00123456789012345678,,60000.00,-10000.00'));
  assert.equal(
    lines[4],
    `${world.today()},'=1+1,Sample Roadlines A,1001,वापी से इंदौर,,अन्य,"'@SUM(A1), ""x""",-1.00,,-10001.00`,
  );
});

test('a statement is only for the two companies, and counts as a look at its prices', async () => {
  const world = await createWorld(server);
  const stranger = await createWorld(server, { transporters: 1 });
  const [me, rival] = world.transporters;
  const request = await world.awarded(['50000']);
  const path = `/statements/${me.companyId}`;
  await refused(rival.get(path), 'not_found');
  await refused(stranger.director.get(path), 'not_found');
  await refused((await addStaff(server, world.director)).get(path), 'forbidden');
  await refused(world.director.get(`${path}?from=2099-01-01`), 'period_reversed');
  assert.deepEqual(await me.all('/statements'), [
    { id: world.director.companyId, name: 'Sample Mills' },
  ]);

  const accountant = await addStaff(server, world.director, { canSeePrices: true });
  const { headers, body } = await accountant.call('GET', path);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.match(body.toString('latin1'), /^%PDF-.*NotoSansDevanagari/s);
  const { priceViewers } = await world.detail(request);
  assert.ok(priceViewers.some(({ userId }) => userId === accountant.user.id));
});

test("the PDF's text keeps to what its font can shape", () => {
  assert.equal(printable('श्री बालाजी रोडलाइन्स 🚛'), 'श्री बालाजी रोडलाइन्स');
  assert.equal(printable('<b>A&B</b> =1+1'), '<b>A&B</b> =1+1');
  assert.equal(printable('M/sश्री'), 'M/s श्री');
  assert.equal(printable('શ્રી ગણેશ'), 'श्री गणेश');
});

test('a PDF takes any text in its notes, over as many pages as it needs', async () => {
  const devanagari = fc
    .integer({ min: 0x900, max: 0x97f })
    .map((code) => String.fromCharCode(code));
  const unit = fc.oneof(devanagari, fc.constantFrom(' ', '्', 'र', '\u200d', 'A', '\n', '🚛', '中'));
  const reasons = fc.sample(fc.string({ unit, maxLength: 120, size: 'max' }), {
    seed: 7,
    numRuns: 80,
  });
  const town = { town: 'Vapi' };
  const line = { type: 'adjustment', kind: 'other', day: '2027-01-01', number: 1001 };
  const amounts = { amount: '1.00', balance: '1.00', pickup: town, drop: town };
  const pdf = await statementPdf({
    ...{ language: 'hi', from: line.day, to: line.day, madeOn: line.day },
    ...{ shipperName: '🚛', transporterName: 'W'.repeat(120) },
    ...{ opening: '0.00', charged: '1.00', paid: '2.00', closing: '-1.00' },
    lines: [...reasons, 'W'.repeat(500)].map((reason) => ({ ...line, ...amounts, reason })),
  });
  assert.ok(pagesOf(pdf) >= 4 && pagesOf(pdf) <= 8, `${pagesOf(pdf)} pages`);
});
