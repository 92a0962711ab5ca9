import { StartupError } from '../config/startupError.js';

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
