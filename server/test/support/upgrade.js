import { connect } from '../../db/index.js';
import { migrate } from '../../db/migrate.js';
import { afterTest, createStorage } from './processes.js';

const SCHEMA_OF_THE_FIRST_RELEASE = 2;

export async function blankDatabase(t) {
  const storage = await createStorage(t, { isBlank: true });
  const db = await connect(storage);
  afterTest(t, () => db.close());
  return { db, dataDir: storage.dataDir };
}

/** A database that ran `script` under the first release's schema, and then the later migrations. */
export async function upgradedFrom(t, script, { upTo } = {}) {
  const { db } = await blankDatabase(t);
  await db.transaction(async (tx) => {
    await migrate(tx, { upTo: SCHEMA_OF_THE_FIRST_RELEASE });
    await tx.script(script);
  });
  await db.transaction((tx) => migrate(tx, { upTo }));
  return db;
}
