import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { signInAs } from '../../server/demo/index.js';
import { awardInRealTime } from '../../server/test/support/history.js';
import {
  failsInOneLine,
  runCommand,
  startProcess,
  temporaryFolder,
} from '../../server/test/support/processes.js';
import { createWorld } from '../../server/test/support/world.js';
import { filesUnder, inProject, ROOT } from '../lib/project.js';

const npm = (args, cwd) => promisify(execFile)('npm', args, { cwd, maxBuffer: Infinity });

async function installAndUse(t, source) {
  const home = temporaryFolder(t);
  await npm(['install', '--prefix', home, '--no-audit', '--no-fund', source], home);
  const command = path.join(home, 'node_modules/.bin/freight-bidding');
  const options = { command, dataDir: path.join(home, 'data') };
  const server = await startProcess(t, options);

  const get = (file) => fetch(`${server.url}/${file}`);
  const page = await (await get('jobs')).text();
  const assets = page.match(/static\/[\w-]+\.(js|woff2)/g);
  assert.ok(assets.length > 0);
  for (const file of assets) assert.equal((await get(file)).status, 200, file);

  const world = await createWorld(server);
  await awardInRealTime(world, '50000');
  const [bid] = await world.transporters[0].all('/bids');
  assert.deepEqual([bid.outcome, bid.amountTotal], ['won', '50000.00']);

  assert.equal((await server.stop()).code, 0);
  assert.equal((await runCommand(['check'], options)).code, 0);
  const demoOptions = { command, dataDir: path.join(home, 'demo') };
  const demo = await startProcess(t, demoOptions, 'demo');
  assert.ok((await (await signInAs(demo, 'transporter')).get('/jobs')).count > 0);
  await demo.stop();
  await failsInOneLine(['serve'], demoOptions, /the demo's sample data/);
  return path.join(home, 'node_modules/freight-bidding');
}

test('installed from a tarball, it serves the app and does the main job', async (t) => {
  const folder = temporaryFolder(t);
  await npm(['pack', '--pack-destination', folder], ROOT);
  const installed = await installAndUse(t, path.join(folder, fs.readdirSync(folder)[0]));
  const webFiles = (root) =>
    filesUnder(path.join(root, 'web')).map((file) => path.relative(root, file));
  assert.deepEqual(webFiles(installed), webFiles(ROOT));
});

// npm installs the app's packages and builds it in a clone of its own, which takes minutes.
const skip = !process.env.TEST_GIT_INSTALL && 'set TEST_GIT_INSTALL=1';

test('installed from a git URL, it does the same', { skip }, async (t) => {
  await installAndUse(t, `git+${pathToFileURL(inProject())}`);
});
