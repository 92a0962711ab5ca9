import fs from 'node:fs';
import os from 'node:os';

import { startPostgresCluster } from '../../server/test/support/postgresCluster.js';
import { findChromium } from './chromium.js';
import { filesUnder, inProject, run, runExpo } from './project.js';
import { buildWebIfStale } from './webBuild.js';

const TEST_LIMIT_MS = 20 * 60_000;
const REPORT = inProject(`.cache/report-${process.pid}`);
// Each embedded database takes a few hundred megabytes.
const AT_ONCE = Math.min(os.availableParallelism(), 4);

const tally = (succeeded) => ({ passed: Number(succeeded), failed: Number(!succeeded) });

/** A runner that fails without a failing test, or leaves no report, still counts as a failure. */
async function counted(running, readCounts) {
  const succeeded = await running;
  if (!fs.existsSync(REPORT)) return tally(false);
  const { passed, failed } = readCounts(fs.readFileSync(REPORT, 'utf8'));
  fs.rmSync(REPORT);
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

// Node 20's runner takes no patterns, and given a folder it would run the support files too.
function nodeTests(folders, env) {
  const files = folders.flatMap((folder) => filesUnder(inProject(folder)));
  const args = [
    ...['--test', `--test-concurrency=${AT_ONCE}`, `--test-timeout=${TEST_LIMIT_MS}`],
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${REPORT}`],
    ...files.filter((file) => file.endsWith('.test.js')),
  ];
  return counted(run(process.execPath, args, { env }), (tap) => {
    const total = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
    return { passed: total('pass'), failed: total('fail') + total('cancelled') };
  });
}

function appTests() {
  const jest = inProject('node_modules/jest/bin/jest.js');
  const args = [jest, '--json', `--outputFile=${REPORT}`, `--maxWorkers=${AT_ONCE}`];
  return counted(run(process.execPath, args, { cwd: inProject('mobile') }), (json) => {
    const { numPassedTests, numFailedTests } = JSON.parse(json);
    return { passed: numPassedTests, failed: numFailedTests };
  });
}

async function postgresTests() {
  if (process.env.TEST_DATABASE_URL) return nodeTests(['server/test']);
  const cluster = await startPostgresCluster();
  return nodeTests(['server/test'], { TEST_DATABASE_URL: cluster.url }).finally(cluster.remove);
}

async function browserTests() {
  findChromium();
  await buildWebIfStale({ quick: false });
  return nodeTests(['e2e']);
}

// Hermes's compiler ships for x86 Linux but not for Arm, and a bundle shows missing imports anyway.
async function nativeBundles() {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  const output = ['--no-bytecode', '--output-dir', inProject('.cache/native')];
  return tally(await runExpo(['export', ...platforms, ...output]));
}

/** Each suite resolves to `{ passed, failed }`. */
export const SUITES = {
  lint: async () => tally(await run('npm', ['run', '--silent', 'lint'])),
  node: () => nodeTests(['domain/test', 'server/test'], { TEST_DATABASE_URL: '' }),
  app: appTests,
  postgres: postgresTests,
  browser: browserTests,
  native: nativeBundles,
  package: () => nodeTests(['scripts/test']),
};
