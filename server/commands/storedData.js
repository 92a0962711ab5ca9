import { StartupError } from '../config/startupError.js';
import { connect, isUnavailable } from '../db/index.js';
import { storedVersion } from '../db/migrate.js';

/** Runs `work` on the database as it stands, without migrating it. */
export async function withDatabase(storage, work) {
  const db = await connect(storage);
  try {
    return await work(db);
  } catch (error) {
    if (isUnavailable(error)) throw new StartupError(`Lost the database: ${error.message}.`);
    throw error;
  } finally {
    await db.close();
  }
}

/** A mistyped DATA_DIR or DATABASE_URL must not pass as a sound, empty database. */
export function withExistingDatabase(storage, work) {
  return withDatabase({ ...storage, mustExist: true }, async (db) => {
    if (await db.transaction(storedVersion)) return work(db);
    throw new StartupError('The database holds no Freight Bidding data.');
  });
}

const MARK = `insert into installation (is_demo)
  select $1::boolean and not exists (select from companies)
  on conflict do nothing`;

/** Marks a new database as real or as the demo's, and refuses one that is marked as the other. */
export async function claimDatabase(db, { demo, databaseUrl, dataDir }) {
  await db.query(MARK, [demo]);
  const [{ isDemo }] = await db.query('select is_demo from installation');
  if (isDemo === demo) return;
  const [place, setting] = databaseUrl
    ? ['The database', 'DATABASE_URL']
    : [`The data folder ${dataDir}`, 'DATA_DIR'];
  throw new StartupError(
    demo
      ? `${place} holds real data, so the demo will not use it. Unset ${setting}, or name a new one.`
      : `${place} holds the demo's sample data. Run the demo on it, or set ${setting} to another.`,
  );
}
