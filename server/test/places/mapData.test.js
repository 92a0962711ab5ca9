import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.close);

const get = (path) => fetch(`${server.url}/map/${path}`);

test("a tile of western India holds land, states and towns in both languages, and no country's border", async () => {
  const tile = await (await get('tiles/5/22/14.pbf')).text();
  for (const name of ['land', 'states', 'Mumbai', 'मुंबई']) assert.ok(tile.includes(name), name);
  assert.ok(!tile.includes('countries'));
});

test('a tile that is not bundled is empty, not an error', async () => {
  for (const path of ['7/0/0', '30/1/1', 'a/b/c']) {
    assert.equal((await get(`tiles/${path}.pbf`)).status, 204);
  }
});

test('the Latin glyphs are served', async () => {
  assert.match(await (await get('glyphs/any/0-255.pbf')).text(), /Noto Sans Devanagari/);
});
