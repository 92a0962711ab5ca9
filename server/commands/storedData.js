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
