import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { signUpDirector } from '../server/test/support/people.js';
import { startApp } from './support/app.js';

const MOST_KB = 1100;
const { server, open } = await startApp();

test(`the first load takes at most ${MOST_KB} kB of gzipped JavaScript`, async (t) => {
  const phone = await open('/', { as: await signUpDirector(server) });
  await phone.control('More').waitFor();
  const loaded = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );

  let bytes = 0;
  for (const url of loaded.filter((name) => /\.m?js$/.test(name))) {
    bytes += gzipSync(await (await fetch(url)).arrayBuffer(), { level: 9 }).length;
  }
  t.diagnostic(`${Math.round(bytes / 1000)} kB`);
  assert.ok(bytes > 0 && bytes <= MOST_KB * 1000, `${bytes} bytes`);
});
