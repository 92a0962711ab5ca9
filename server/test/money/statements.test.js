import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { instantOn } from '#domain/time.js';
import { runsOf } from '../../print/scripts.js';
import { statementPdf } from '../../print/statement.js';
import { pdfText } from '../access/support/pdfText.js';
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

test("a one-tap reason for undoing a payment prints in the statement's language", async () => {
  const world = await createWorld(server);
  await voidPayment(world, await world.pay(await world.awarded(), '20000'), 'Entered twice');
  const path = `/statements/${world.director.companyId}?format=csv&language=hi`;
  assert.match(String(await world.transporters[0].get(path)), /ने काटी: दो बार दर्ज हो गया/);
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

const NAMES = {
  Gujarati: 'શ્રી રામ રોડવેઝ',
  Tamil: 'முருகன் டிரான்ஸ்போர்ட்',
  Gurmukhi: 'ਗੁਰੂ ਰੋਡਲਾਈਨਜ਼',
  Malayalam: 'കേരള കാരിയേഴ്സ്',
  Bengali: 'মা দুর্গা ট্রান্সপোর্ট',
  Kannada: 'ಶ್ರೀ ಲಕ್ಷ್ಮಿ ಟ್ರಾನ್ಸ್‌ಪೋರ್ಟ್',
  Telugu: 'శ్రీ వెంకటేశ్వర ట్రాన్స్‌పోర్ట్',
  Oriya: 'ଜଗନ୍ନାଥ ପରିବହନ',
  Arabic: 'نیو کشمیر ٹرانسپورٹ',
  OlChiki: 'ᱥᱟᱱᱛᱟᱲᱤ',
  MeeteiMayek: 'ꯃꯅꯤꯄꯨꯔ',
};

const DAY = '2027-01-01';

function statementWith(reasons, names) {
  const town = { town: 'Vapi' };
  const line = { type: 'adjustment', kind: 'other', day: DAY, number: 1001, amount: '-1.00' };
  return statementPdf({
    ...{ language: 'hi', from: DAY, to: DAY, madeOn: DAY, opening: '0.00', ...names },
    lines: reasons.map((reason) => ({ ...line, pickup: town, drop: town, reason })),
  });
}

for (const [script, name] of Object.entries(NAMES)) {
  test(`a name in ${script} is drawn in that script's font, with no letter missing`, async () => {
    const pdf = await statementWith([], { transporterName: `M/s${name} 🚛 & <b>Co</b>` });
    assert.match(pdf.toString('latin1'), new RegExp(`NotoSans${script}-Bold`));
    const text = pdfText(pdf);
    // A letter that the font lacks is drawn as glyph 0.
    assert.ok(!text.includes('\0') && text.includes('<b>Co</b>'), text);
  });
}

test('a PDF takes any text in its notes, over as many pages as it needs', async () => {
  const lettersFrom = (min) =>
    fc.oneof(
      { weight: 6, arbitrary: fc.integer({ min, max: min + 0x7f }).map(String.fromCharCode) },
      fc.constantFrom(' ', String.fromCharCode(min + 0x4d), '\u200d', 'A', '\n', '🚛', '中'),
    );
  const blocks = [0x600, 0x900, 0x980, 0xa00, 0xa80, 0xb00, 0xb80, 0xc00, 0xc80, 0xd00];
  const reasons = blocks.flatMap((first) =>
    fc.sample(fc.string({ unit: lettersFrom(first), maxLength: 120, size: 'max' }), {
      seed: 7,
      numRuns: 8,
    }),
  );
  const names = { shipperName: '🚛', transporterName: 'W'.repeat(120) };
  const pdf = await statementWith([...reasons, 'W'.repeat(500)], names);
  assert.ok(pagesOf(pdf) >= 4 && pagesOf(pdf) <= 8, `${pagesOf(pdf)} pages`);
});

test('an emoji in a PDF parts its neighbours, and a trade mark stays', () => {
  const [{ text }] = runsOf('Sample™ 2🚚5000 👨‍👩‍👧 1️⃣0️⃣');
  assert.deepEqual(text.split(/ +/), ['Sample™', '2', '5000', '10']);
});
