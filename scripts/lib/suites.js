import os from 'node:os';
import { stripVTControlCharacters } from 'node:util';

import { startPostgresCluster } from '../../server/test/support/postgresCluster.js';
import { findChromium } from './chromium.js';
import { runJob } from './jobs.js';
import { EXPO, filesUnder, inProject } from './project.js';

// A test process is too short-lived to earn back the optimising of PGlite's WebAssembly, or the
// slow growth of its heap. The servers and commands that it starts inherit these.
const TEST_NODE = [
  process.execPath,
  ...['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'],
  ...['--min-semi-space-size=32', '--max-semi-space-size=64'],
];

// Each takes up to 1 GB.
const AT_ONCE = Math.min(os.availableParallelism(), 6);

const NODE_TOTALS = { passed: /^ℹ pass (\d+)$/gm, failed: /^ℹ (?:fail|cancelled) (\d+)$/gm };
const JEST_TOTALS = { passed: /^Tests:.* (\d+) passed/gm, failed: /^Tests: +(\d+) failed/gm };

/** A job with no `totals` is one check. One that ends badly, or prints no totals, has failed. */
async function check(title, command, { totals, ...options } = {}) {
  const { succeeded, output } = await runJob(title, command, options);
  if (!totals) return { title, passed: Number(succeeded), failed: Number(!succeeded) };
  const text = stripVTControlCharacters(output);
  const sumOf = (pattern) => [...text.matchAll(pattern)].reduce((sum, [, n]) => sum + Number(n), 0);
  const isSound = succeeded && text.search(totals.passed) >= 0;
  const failed = Math.max(sumOf(totals.failed), Number(!isSound));
  return { title, passed: sumOf(totals.passed), failed };
}

/** Each test file of those folders runs in a process of its own, one for each core at a time. */
function nodeTests(suite, folders, env) {
  const files = folders
    .flatMap((folder) => filesUnder(inProject(folder)))
    .filter((file) => file.endsWith('.test.js'));
  const runner = ['--test', '--test-reporter=spec', `--test-concurrency=${AT_ONCE}`];
  const options = { totals: NODE_TOTALS, env, takesEveryCore: true };
  return check(suite, [...TEST_NODE, ...runner, ...files], options);
}

// In one process, so that each library is compiled once.
const appTests = () =>
  check('app', [...TEST_NODE, inProject('node_modules/jest/bin/jest.js'), '--runInBand'], {
    totals: JEST_TOTALS,
    cwd: inProject('mobile'),
  });

async function postgresTests() {
  const testsOn = (url) => nodeTests('postgres', ['server/test'], { TEST_DATABASE_URL: url });
  if (process.env.TEST_DATABASE_URL) return testsOn(process.env.TEST_DATABASE_URL);
  const cluster = await startPostgresCluster();
  return testsOn(cluster.url).finally(cluster.remove);
}

let webBuild;

async function onWebBuild(tests) {
  webBuild ??= check('web build', [process.execPath, inProject('scripts/prepare.js'), '--web']);
  const built = await webBuild;
  return built.failed ? built : tests();
}

async function browserTests() {
  findChromium();
  return onWebBuild(() => nodeTests('browser', ['e2e']));
}

// Hermes's compiler ships for x86 Linux but not for Arm, and a bundle shows missing imports anyway.
// A build for Hermes is not minified either.
function nativeBundles() {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const output = ['--no-bytecode', '--no-minify', '--output-dir', inProject('.cache/native')];
  const command = [process.execPath, EXPO.cli, 'export', ...platforms, ...output];
  return check('Android and iOS bundles', command, EXPO.options);
}

/** Each suite resolves to a `{ title, passed, failed }`. They start in this order. */
export const SUITES = {
  node: () => nodeTests('node', ['server/test', 'domain/test'], { TEST_DATABASE_URL: '' }),
  browser: browserTests,
  app: appTests,
  native: nativeBundles,
  lint: () => check('lint', ['npm', 'run', '--silent', 'lint']),
  package: () => onWebBuild(() => nodeTests('package', ['scripts/test'])),
  postgres: postgresTests,
};
