import { queuesByKey } from '../queues.js';

const AT_ONCE = 4;

/** Runs a read in one snapshot. A company has few at once, so no quote queues behind its burst. */
export function createSnapshots({ db }) {
  const companies = queuesByKey(AT_ONCE);
  return (companyId, read) =>
    companies.run(companyId, () => db.transaction(read, { readOnlySnapshot: true }));
}
