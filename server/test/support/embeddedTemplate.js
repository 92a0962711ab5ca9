import fs from 'node:fs';
import path from 'node:path';

import { waitForLock } from 'fs-native-extensions';

import { filesUnder, hashOfFiles, inProject } from '../../../scripts/lib/project.js';
import { connect, openDatabase } from '../../db/index.js';

/** Changes with the version of PGlite and with any migration. */
function templatesFolder() {
  const sources = [inProject('package-lock.json'), ...filesUnder(inProject('server/migrations'))];
  return inProject('.cache', `pglite-${hashOfFiles(sources).slice(0, 12)}`);
}

function copyDatabase(from, to) {
  fs.cpSync(path.join(from, 'database'), path.join(to, 'database'), { recursive: true });
}

async function makeTemplates(folder) {
  const draft = `${folder}.new`;
  const [blank, migrated] = [path.join(draft, 'blank'), path.join(draft, 'migrated')];
  fs.rmSync(draft, { recursive: true, force: true });

  const db = await connect({ dataDir: blank });
  const unused = await db.query('select oid from pg_database where datname <> current_database()');
  await db.close();
  // PostgreSQL's own template databases are two thirds of the files, and nothing opens them.
  for (const { oid } of unused) {
    fs.rmSync(path.join(blank, 'database/base', String(oid)), { recursive: true });
  }

  copyDatabase(blank, migrated);
  // Clearing the default 128 MB would take a third of each start.
  fs.appendFileSync(path.join(migrated, 'database/postgresql.conf'), 'shared_buffers = 16MB\n');
  await (await openDatabase({ dataDir: migrated })).close();
  fs.renameSync(draft, folder);
}

/**
 * Puts a `blank` or a `migrated` embedded database in `dataDir`. Making one takes seconds, so it is
 * copied from a template, which the first process to need it makes while the others wait.
 */
export async function copyTemplate(kind, dataDir) {
  const folder = templatesFolder();
  fs.mkdirSync(path.dirname(folder), { recursive: true });
  const lock = fs.openSync(`${folder}.lock`, 'a');
  try {
    await waitForLock(lock);
    if (!fs.existsSync(folder)) await makeTemplates(folder);
  } finally {
    fs.closeSync(lock);
  }
  copyDatabase(path.join(folder, kind), dataDir);
}
