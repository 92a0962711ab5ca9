import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import zlib from 'node:zlib';

import express from 'express';

import { serveWebApp } from '../../middleware/webApp.js';
import { afterTest, temporaryFolder } from '../support/processes.js';

const SCRIPT = 'main-7f3a09c4e1b2.js';
const BUILD = {
  'index.html': '<title>page</title>',
  'worker.mjs': 'worker',
  [SCRIPT]: 'plain',
  [`${SCRIPT}.gz`]: zlib.gzipSync('gzip'),
  [`${SCRIPT}.br`]: zlib.brotliCompressSync('brotli'),
};

async function serveBuild(t, files) {
  // npx installs under a folder whose name starts with a dot.
  const webDir = path.join(temporaryFolder(t), '.npm');
  fs.mkdirSync(webDir);
  for (const [name, bytes] of Object.entries(files))
    fs.writeFileSync(path.join(webDir, name), bytes);
  const server = express().use(serveWebApp({ webDir })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterTest(t, () => server.close().closeAllConnections());
  return async (file, encodings = 'identity') => {
    const response = await fetch(`http://127.0.0.1:${server.address().port}/${file}`, {
      headers: { 'Accept-Encoding': encodings },
    });
    const cache = response.headers.get('cache-control');
    return { status: response.status, cache, text: await response.text() };
  };
}

test('a hashed file is cached for good, in the smallest form that the browser takes', async (t) => {
  const get = await serveBuild(t, BUILD);
  const cache = 'public, max-age=31536000, immutable';
  assert.deepEqual(await get(SCRIPT, 'gzip, br'), { status: 200, cache, text: 'brotli' });
  assert.deepEqual(await get(SCRIPT, 'gzip'), { status: 200, cache, text: 'gzip' });
  assert.deepEqual(await get(SCRIPT), { status: 200, cache, text: 'plain' });
  assert.equal((await get('worker.mjs')).cache, 'no-cache');
});

test('a link to a screen gets the page, uncached; a missing file or route does not', async (t) => {
  const get = await serveBuild(t, BUILD);
  const page = { status: 200, cache: 'no-cache', text: BUILD['index.html'] };
  for (const link of ['', 'requests/42?tab=a.b', 'join/ABCD'])
    assert.deepEqual(await get(link), page);
  for (const file of ['index-old.js', 'api/nothing']) assert.equal((await get(file)).status, 404);
});

test('with no build it says how to make one', async (t) => {
  const get = await serveBuild(t, {});
  assert.match((await get('')).text, /npm run build:web/);
});
