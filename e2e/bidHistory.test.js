import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '#domain/time.js';
import { secondShipper } from '../server/test/support/accounts.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { repeatRequest, scrollerOf } from './support/longHistory.js';

const { server, open } = await startApp();

/** Waits until the list holds exactly the bids to these towns. */
async function seeOnly(phone, towns, all) {
  for (const town of all) await phone[towns.includes(town) ? 'see' : 'seeNo'](`→ ${town}`);
}

test('bid history is searched by town, shipper or number, and filtered by outcome, shipper and period', async () => {
  const world = await createWorld(server);
  const other = await secondShipper(server, world);
  const lost = await world.closed(['52000', '47311']);
  await world.director.post(`/requests/${lost.id}/award`, { quoteId: lost.quotes[1].id });
  server.clock.advance(70 * DAY);
  await world.awarded(['50000'], { drop: { placeId: 'mumbai-mh' } });
  await other.awarded(['30000'], { drop: { placeId: 'pune-mh' } });

  const viewport = { width: 360, height: 1000 };
  const phone = await open('/bids', { as: world.transporters[0], viewport });
  const listed = (...towns) => seeOnly(phone, towns, ['Indore', 'Mumbai', 'Pune']);
  await listed('Indore', 'Mumbai', 'Pune');
  await phone.control(/Not won.*Indore.*₹52,000.*Rank #2/).waitFor();
  await phone.seeNo('47,311');

  const search = (text) => phone.type('Town, shipper or truck', text);
  await search('इंदौर');
  await listed('Indore');
  await search('agro');
  await listed('Pune');
  await search('#1002');
  await listed('Mumbai');
  await search('Chennai');
  await phone.see('Nothing matches');
  await phone.tap('Clear search');

  await phone.tap('Won');
  await listed('Mumbai', 'Pune');
  await phone.tap('Filter');
  await phone.tap('Shipper: All shippers');
  await phone.tap('Sample Mills');
  await phone.tap('Show');
  await listed('Mumbai');
  await phone.tap('Clear filter');
  await phone.tap('All');
  await phone.tap('Filter');
  await phone.type('To', lost.loadDate);
  await phone.tap('Show');
  await listed('Indore');

  await phone.tap('Clear filter');
  await phone.tap(/Win rate.*Won 2 of the last 3.*67%/);
  await phone.control(/Vapi → Indore.*Won 0 of 1 · Average rank 2.*Not won yet/).waitFor();
  await phone.tap(/Vapi → Mumbai.*₹5,000\/tonne/);
  await phone.see('Won at ₹5,000/tonne');
  await listed('Mumbai');
});

test(
  '5,000 rows of bid history scroll to the end with only a screenful in the page',
  { timeout: 240_000 },
  async () => {
    const world = await createWorld(server, { transporters: 1 });
    // A read waits for the close. Copied before it, every copy would have to be closed too.
    const closed = await world.detail(await world.closed(['50000']));
    await repeatRequest(server.db, closed, 4999);
    const phone = await open('/bids', { as: world.transporters[0] });
    await phone.see('#6000');
    await phone.see('1,000+ invitations');

    const scroller = await scrollerOf(phone.control(/#6000/));
    const mostCards = await scroller.evaluate(async (list) => {
      let most = 0;
      while (!list.textContent.includes('#1001')) {
        list.scrollTop = list.scrollHeight;
        await new Promise((resolve) => setTimeout(resolve, 50));
        most = Math.max(most, list.textContent.split('→').length - 1);
      }
      return most;
    });
    assert.ok(mostCards > 0 && mostCards <= 60, `${mostCards} cards were in the page at once`);
  },
);
