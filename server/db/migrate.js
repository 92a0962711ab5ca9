import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import Postgrator from 'postgrator';

import { StartupError } from '../config/startupError.js';

export const VERSION_TABLE = 'schema_version';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATION_LOCK = 7_410_001;

function readMigrations() {
  const files = fs.readdirSync(MIGRATIONS_DIR).filter((name) => /^\d+_\w+\.sql$/.test(name));
  return files.map((name) => {
    const sql = fs.readFileSync(path.join(MIGRATIONS_DIR, name), 'utf8').replaceAll('\r\n', '\n');
    const md5 = createHash('md5').update(sql).digest('hex');
    return { version: Number.parseInt(name, 10), action: 'do', name, md5, getSql: () => sql };
  });
}

/** Postgrator's own glob wants other file names, and breaks on install paths such as `app[2]`. */
class Migrator extends Postgrator {
  async getMigrations() {
    this.migrations = readMigrations();
    return this.migrations;
  }
}

async function migratorOn(tx) {
  const [{ currentSchema }] = await tx.query('SELECT current_schema()');
  return new Migrator({
    driver: 'pg',
    currentSchema,
    schemaTable: VERSION_TABLE,
    execSqlScript: tx.script,
    async execQuery(sql) {
      const rows = await tx.query(sql);
      return { rows: rows.map((row) => ({ ...row, column_name: row.columnName })) };
    },
  });
}

export const latestVersion = () => Math.max(...readMigrations().map(({ version }) => version));

/** The number of the last migration that the database has had, or 0 if it is blank. */
export async function storedVersion(tx) {
  const stored = await (await migratorOn(tx)).getDatabaseVersion();
  if (stored <= latestVersion()) return stored;
  throw new StartupError(
    `The database was made by a newer release (schema ${stored}; this one knows ${latestVersion()}). Upgrade Freight Bidding.`,
  );
}

/** Runs the missing migrations inside `tx`. Processes that start together take turns. */
export async function migrate(tx, { upTo = 'max' } = {}) {
  await tx.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  await storedVersion(tx);
  const migrator = await migratorOn(tx);
  await migrator.migrate(String(upTo)).catch((error) => {
    throw new StartupError(`The database was left as it was, not migrated: ${error.message}.`);
  });
}
