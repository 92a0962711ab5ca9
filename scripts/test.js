// Runs the named suites side by side, and ends with one line of totals.
import fs from 'node:fs';

import { StartupError } from '../server/config/startupError.js';
import { fail, inProject } from './lib/project.js';
import { SUITES } from './lib/suites.js';

const names = process.argv.slice(2);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) fail(`There is no suite "${unknown}". The suites: ${Object.keys(SUITES).join(', ')}.`);

async function runSuite(name) {
  try {
    return [await SUITES[name]()];
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    return [{ title: `${name}. ${error.message}`, passed: 0, failed: 1 }];
  }
}

const totalsOf = (checks) => ({
  passed: checks.reduce((sum, { passed }) => sum + passed, 0),
  failed: checks.reduce((sum, { failed }) => sum + failed, 0),
});

fs.mkdirSync(inProject('.cache'), { recursive: true });
const wanted = Object.keys(SUITES).filter((name) => names.includes(name));
console.log(`Running ${wanted.join(', ')}. Each part prints when it ends.`);
const results = await Promise.all(wanted.map(runSuite));

console.table(Object.fromEntries(wanted.map((name, index) => [name, totalsOf(results[index])])));
for (const { title, failed } of results.flat()) if (failed) console.log(`Failed: ${title}`);
const { passed, failed } = totalsOf(results.flat());
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
