import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { repeatRequest, scrollerOf } from './support/longHistory.js';

const { server, open } = await startApp();

test('a revisit fetches the first page and the rows in view, and the rest when scrolled to', async () => {
  const world = await createWorld(server, { transporters: 1 });
  // A read waits for the close. Copied before it, every copy would have to be closed too.
  const closed = await world.detail(await world.closed(['50000']));
  await repeatRequest(server.db, closed, 599);
  const phone = await open('/bids', { as: world.transporters[0] });
  await phone.untilLive();
  const list = await scrollerOf(phone.control(/#1600/));
  const scrollTo = (share) =>
    list.evaluate((element, to) => (element.scrollTop = element.scrollHeight * to), share);
  while (!(await phone.text('#1001').count())) await scrollTo(1);

  const cursors = [];
  phone.page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/api/bids') cursors.push(searchParams.get('cursor'));
  });
  await server.db.query("update products set name = 'Combed yarn'");
  await phone.tap('Profile');
  await phone.tap('Bids');
  await phone.control(/#1001.*Combed yarn/).waitFor();
  assert.equal(cursors[0], null);
  assert.equal(cursors.length, 2);

  await scrollTo(0.5);
  await phone
    .control(/#13\d\d.*Combed yarn/)
    .first()
    .waitFor();
});
