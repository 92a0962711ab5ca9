import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import Postgrator from 'postgrator';

import { StartupError } from '../config/startupError.js';

export const VERSION_TABLE = 'schema_version';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATION_LOCK = 7_410_001;

/** Reads `NNN_name.sql` files. Postgrator's own glob breaks on install paths such as `app[2]`. */
class Migrator extends Postgrator {
  async getMigrations() {
    const files = fs.readdirSync(MIGRATIONS_DIR).filter((name) => /^\d+_\w+\.sql$/.test(name));
    this.migrations = files.map((name) => {
      const sql = fs.readFileSync(path.join(MIGRATIONS_DIR, name), 'utf8').replaceAll('\r\n', '\n');
      const md5 = createHash('md5').update(sql).digest('hex');
      return { version: Number.parseInt(name, 10), action: 'do', name, md5, getSql: () => sql };
    });
    return this.migrations;
  }
}

/** Brings the schema up to date inside `tx`. Processes that start together take turns. */
export async function migrate(tx) {
  await tx.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  const [{ currentSchema }] = await tx.query('SELECT current_schema()');
  const migrator = new Migrator({
    driver: 'pg',
    currentSchema,
    schemaTable: VERSION_TABLE,
    execSqlScript: tx.script,
    async execQuery(sql) {
      const rows = await tx.query(sql);
      return { rows: rows.map((row) => ({ ...row, column_name: row.columnName })) };
    },
  });

  const [stored, known] = [await migrator.getDatabaseVersion(), await migrator.getMaxVersion()];
  if (stored > known) {
    throw new StartupError(
      `The database was made by a newer release (schema ${stored}; this one knows ${known}). Upgrade Freight Bidding.`,
    );
  }
  await migrator.migrate().catch((error) => {
    throw new StartupError(`The database was left as it was, not migrated: ${error.message}.`);
  });
}
