import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, dayOf, instantOn } from '#domain/time.js';
import { seedDemo, signInAs } from '../server/demo/index.js';
import { LANES } from '../server/demo/lanes.js';
import { eventually } from '../server/test/support/processes.js';
import { startApp } from './support/app.js';
import { chooseFile } from './support/outside.js';
import { sheetsClosed } from './support/page.js';

const { server, open } = await startApp({ demo: true });
server.clock.set(instantOn(addDays(dayOf(server.clock.now()), 1), '09:00'));
const requests = await seedDemo(server);
const as = await signInAs(server, 'transporter');

const TABS_HEIGHT = 60;
const usualPriceTo = ({ placeId }) =>
  Object.values(LANES).find(({ drop }) => drop.placeId === placeId).usualRupees;

/** Counted in the page, so that none is missed. Typing is by the keyboard, into the focused field. */
async function tapsIn({ page }, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    addEventListener('pointerdown', window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

async function quoteOnAll(phone, invitations) {
  await phone
    .control(/भाड़ा बताएँ$/)
    .first()
    .click();
  await phone.field('आपका भाड़ा').click();
  for (const [index, { drop }] of invitations.entries()) {
    await phone.see(`${invitations.length} में से ${index + 1}`);
    await phone.field('आपका भाड़ा').and(phone.page.locator(':focus')).waitFor();
    await phone.page.keyboard.type(String(usualPriceTo(drop)));
    await phone.tap(index + 1 < invitations.length ? 'भेजें और अगला' : /^(भाड़ा|बोली) भेजें$/);
  }
  await phone.see('दर्ज हो गया');
}

test('an invitation names the truck that could take it as a return load, and what is overdue', async () => {
  const phone = await open(`/requests/${requests.open}`, { as, language: 'hi' });
  await phone.see(/आपकी GJ 15 XX \d{4} वापी पहुँचेगी/);
  await phone.see(/₹[\d,]+ लेना है, तारीख निकल गई/);
});

test(
  "a transporter works through the demo's day in Hindi, in few taps",
  { timeout: 240_000 },
  async () => {
    const phone = await open('/jobs', { as, language: 'hi' });
    await phone.control('बोली 21').waitFor();
    await phone.control('ट्रिप 10').waitFor();
    const bottoms = await phone
      .control(/→/)
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().bottom));
    const { height } = phone.page.viewportSize();
    assert.ok(bottoms.filter((bottom) => bottom <= height - TABS_HEIGHT).length >= 5, `${bottoms}`);
    await phone.seeNo('बिल्टी भेजें');

    // The twenty-first is an offer to answer.
    const invitations = (await as.get('/jobs?kind=quotes')).items.filter(
      ({ type }) => type === 'quote',
    );
    assert.equal(invitations.length, 20);
    assert.ok((await tapsIn(phone, () => quoteOnAll(phone, invitations))) <= 22);
    const bids = await as.get('/bids?outcome=open&limit=100');
    for (const { requestId, drop } of invitations) {
      const { amountTotal } = bids.items.find((bid) => bid.requestId === requestId);
      assert.equal(amountTotal, `${usualPriceTo(drop)}.00`);
    }
    await phone.tap('वापस');
    await phone.control('बोली 1').waitFor();

    const toConfirm = await tapsIn(phone, async () => {
      await phone.tap('ट्रिप 10');
      for (const town of ['सूरत', 'बेंगलुरु']) {
        await phone.tap(new RegExp(`${town}.*काम पक्का करें$`));
        await phone.tap('काम पक्का करें');
        await phone.see('गाड़ी और ड्राइवर चुनें');
        await phone.tap('वापस');
      }
    });
    assert.equal(toConfirm, 7);

    const { ongoing } = await as.get('/jobs?kind=trips');
    const arriving = ongoing.find(({ drop }) => drop.placeId === 'vapi-gj');
    const toReportArrival = await tapsIn(phone, async () => {
      await phone.tap('खोजें');
      await phone.page.locator('input:focus').waitFor();
      await phone.page.keyboard.type(`वापी ${arriving.truckNumber.slice(-4)}`);
      await phone.tap(/राजकोट → वापी.*गाड़ी की खबर दें$/);
      await phone.tap('पहुँच गई');
      await phone.see('माल पहुँच गया');
    });
    assert.equal(toReportArrival, 3);

    await phone.tap('खर्च लिखें');
    await phone.type('गाड़ी का किराया', '२० हज़ार');
    await phone.tap('सेव करें');
    await phone.see(/मुनाफ़ा\s*₹4,300/);
    await sheetsClosed(phone);
    await phone.tap('वापस');
    await phone.tap('वापस');

    await phone.tap('सभी');
    const { items: papers } = await as.get('/jobs?kind=papers');
    await eventually(async () =>
      assert.ok((await phone.storedText()).includes(`/requests/${papers[0].requestId}`)),
    );
    await phone.goOffline();
    const toSendPaper = await tapsIn(phone, async () => {
      await phone.tap('10 कागज़ों की तारीख निकल गई');
      await phone
        .control(/बिल्टी भेजें$/)
        .first()
        .click();
      await phone.tap('बिल्टी भेजें');
      await chooseFile(phone, 'फ़ोटो खींचें');
      await phone.tap('भेजें');
      await sheetsClosed(phone);
    });
    assert.equal(toSendPaper, 5);
    await phone.goOnline();
    await eventually(async () => assert.equal((await as.get('/jobs')).overduePaperCount, 9));

    await phone.tap('वापस');
    await phone.tap(/^हिसाब/);
    await phone.see('कुल लेना है');
    await phone.tap(/^प्रोफ़ाइल/);
    await phone.tap('कमाई');
    await phone.control(/राजकोट → वापी.*Sample Agro.*₹4,300/).waitFor();
  },
);
