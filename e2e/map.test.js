import assert from 'node:assert/strict';
import { test } from 'node:test';
import { later, MINUTE } from '#domain/time.js';
import { addStaff } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld, report } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

// The light theme's sea, route and town names.
const DRAWN = { sea: [227, 242, 253], route: [105, 106, 143], names: [102, 102, 102] };
const NEAR_VAPI = { lat: 20.9, lon: 73.5 };
const NEAR_INDORE = { lat: 22.2, lon: 75.2 };

/** How many pixels of each of those colours the map shows, above its credits. */
async function pixelsOnMap({ page }) {
  const box = await page.getByTestId('map').boundingBox();
  const png = await page.screenshot({ clip: { ...box, height: box.height - 30 } });
  return page.evaluate(
    async ([bytes, colours]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new Uint32Array(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      const count = (rgb) => {
        const [wanted] = new Uint32Array(new Uint8Array([...rgb, 255]).buffer);
        return pixels.filter((pixel) => pixel === wanted).length;
      };
      return Object.fromEntries(Object.entries(colours).map(([name, rgb]) => [name, count(rgb)]));
    },
    [[...png], DRAWN],
  );
}

const untilDrawn = (phone) =>
  eventually(async () => {
    const { sea, route, names } = await pixelsOnMap(phone);
    // Until a tile comes the whole map is sea.
    assert.ok(sea > 500 && sea < 50_000, `${sea} pixels of sea`);
    assert.ok(route > 200, `${route} pixels of route`);
    assert.ok(names > 0, 'no town names');
  });

async function worldWithTruck() {
  const world = await createWorld(server);
  const request = await world.inTransit();
  const move = (position) =>
    world.transporters[0].put(`/requests/${request.id}/position`, position);
  return { ...world, request, move };
}

test('the map draws tiles and a route, and a position moves live, all from our own server', async () => {
  const { director, request, move, now } = await worldWithTruck();
  server.clock.advance(10 * MINUTE);
  const phone = await open('/map', { as: await addStaff(server, director) });
  await phone.see('1 on the road · 1 with no position');
  await untilDrawn(phone);
  await phone.untilLive();
  const calls = [];
  phone.page.on('request', (call) => calls.push(new URL(call.url()).pathname));

  await move({ ...NEAR_VAPI, at: later(now(), -5.5 * MINUTE) });
  const truck = phone.control(/#1001/);
  await phone.see('5 min ago');
  const first = await truck.boundingBox();
  await move(NEAR_INDORE);
  await phone.see('just now');
  const second = await truck.boundingBox();
  assert.ok(second.x > first.x + 50 && second.y < first.y - 50, 'it moves to the north-east');
  assert.ok(!calls.includes('/api/shipments'));

  await truck.click();
  await phone.page.waitForURL(`/requests/${request.id}`);
});

test('a tap on a route opens its request, which can be followed alone', async () => {
  const { director, request, inTransit } = await worldWithTruck();
  const phone = await open('/map', { as: await addStaff(server, director) });
  await untilDrawn(phone);
  await phone.page.getByTestId('map').click();
  await phone.page.waitForURL(`/requests/${request.id}`);
  await inTransit();
  await phone.tap('Follow on the map');
  await phone.tap('List');
  await phone.see('#1001');
  await phone.seeNo('#1002');
  await phone.tap('Back');
  await phone.page.waitForURL(`/requests/${request.id}`);
  await phone.tap('Back');
  await untilDrawn(phone);
});

test('trucks at one plant share a flag that lists them, and a followed one says that it has reached', async () => {
  const { director, transporters, request, move, inTransit } = await worldWithTruck();
  const [owner] = transporters;
  const others = [await inTransit(), await inTransit(), await inTransit()];
  await move(NEAR_VAPI);
  for (const [index, place] of [NEAR_VAPI, { lat: 20.91, lon: 73.52 }, NEAR_INDORE].entries()) {
    await owner.put(`/requests/${others[index].id}/position`, place);
  }
  const phone = await open('/map', { as: await addStaff(server, director) });
  await phone.control(/#1004/).waitFor();
  await phone.screenshot('map-shared-flag');
  await phone.tap(/3 trucks/);
  for (const number of ['#1001', '#1002', '#1003']) await phone.see(number);
  await phone.screenshot('map-trucks-at-one-place');
  await phone.tap(/#1001/);
  await phone.page.waitForURL(`/requests/${request.id}`);

  await phone.tap('Follow on the map');
  await phone.control(/#1001/).waitFor();
  await report(owner, request, 'reached');
  await phone.see('The truck has reached Indore');
  await phone.screenshot('map-followed-truck-reached');
  await phone.tap('Open the load');
  await phone.page.waitForURL(`/requests/${request.id}`);
});

test('without WebGL the same shipments show as a list, and the map is not downloaded', async () => {
  const { director, request, move } = await worldWithTruck();
  const phone = await open('/more', { as: director });
  await phone.page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  const files = [];
  phone.page.on('request', (call) => files.push(call.url()));
  await phone.page.goto('/map');
  await phone.see("The map can't be shown here");
  await phone.see('No position yet');
  await phone.untilLive();
  await move(NEAR_VAPI);
  await phone.see('Position sent just now');
  assert.deepEqual(
    files.filter((url) => /browserMap|\/map\//.test(url)),
    [],
  );

  await phone.tap(/Vapi → Indore/);
  await phone.page.waitForURL(`/requests/${request.id}`);
});

test('a map that failed to download leaves the list, and Retry draws it', async () => {
  const { director } = await worldWithTruck();
  const phone = await open('/more', { as: director });
  await phone.page.route(/browserMap/, (route) => route.abort(), { times: 1 });
  await phone.tap('Map');
  await phone.see('Vapi → Indore');
  await phone.tap('Retry');
  await untilDrawn(phone);
});

test('with nothing in transit the map says when a shipment will show', async () => {
  const { director } = await createWorld(server);
  const phone = await open('/map', { as: director });
  await phone.see('No trucks on the road');
  await phone.tap('See requests');
  await phone.see('No requests yet');
});

test('the map names a font that the page has, since the browser draws its Hindi', async () => {
  const { director } = await worldWithTruck();
  const phone = await open('/map', { as: director });
  await untilDrawn(phone);
  const { urls, families } = await phone.page.evaluate(() => ({
    urls: performance.getEntriesByType('resource').map(({ name }) => name),
    families: [...document.fonts].map(({ family }) => family),
  }));
  const font = /\/map\/glyphs\/(\w+)/.exec(urls.join())?.[1];
  assert.ok(families.includes(font), `${font} is none of ${families}`);
});
