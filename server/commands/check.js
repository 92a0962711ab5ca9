import { findFaults } from '../check/index.js';
import { readStorage } from '../config/index.js';
import { StartupError } from '../config/startupError.js';
import { withExistingDatabase } from './storedData.js';

const EXAMPLES = 10;

export async function check(env) {
  const storage = readStorage(env);
  const results = await withExistingDatabase(storage, (db) => findFaults(db, storage.dataDir));
  for (const { rule, faults } of results) {
    console.log(faults.length ? `FAILED  ${rule} (${faults.length})` : `ok      ${rule}`);
    for (const fault of faults.slice(0, EXAMPLES)) console.log(`          ${fault}`);
  }
  const failed = results.filter(({ faults }) => faults.length > 0).length;
  if (failed) throw new StartupError(`${failed} of ${results.length} checks failed.`);
  console.log(`All ${results.length} checks passed.`);
}
