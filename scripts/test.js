// Runs the named suites in turn, and ends with one line of totals.
import fs from 'node:fs';

import { StartupError } from '../server/config/startupError.js';
import { fail, inProject } from './lib/project.js';
import { SUITES } from './lib/suites.js';

const names = process.argv.slice(2);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) fail(`There is no suite "${unknown}". The suites: ${Object.keys(SUITES).join(', ')}.`);

function reportMissingTool(error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  return { passed: 0, failed: 1 };
}

fs.mkdirSync(inProject('.cache'), { recursive: true });
const results = {};
for (const name of names) {
  console.log(`\n== ${name} ==`);
  const startedAt = Date.now();
  const counts = await SUITES[name]().catch(reportMissingTool);
  results[name] = { ...counts, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

const total = (kind) => Object.values(results).reduce((sum, counts) => sum + counts[kind], 0);
console.table(results);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
