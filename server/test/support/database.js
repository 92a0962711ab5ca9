import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { openDatabase } from '../../db/index.js';

export const { TEST_DATABASE_URL } = process.env;

const fromRoot = (file) => fileURLToPath(new URL(`../../../${file}`, import.meta.url));

// Setting up a new PGlite takes seconds, so tests start from a blank one that is kept on disk.
export async function blankImage() {
  const { dependencies } = JSON.parse(fs.readFileSync(fromRoot('package.json'), 'utf8'));
  const file = fromRoot(`.cache/pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (!fs.existsSync(file)) {
    const pglite = await PGlite.create();
    const image = await pglite.dumpDataDir('none');
    await pglite.close();
    const draft = `${file}.${randomUUID()}`;
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(draft, Buffer.from(await image.arrayBuffer()));
    fs.renameSync(draft, file);
  }
  return new Blob([fs.readFileSync(file)]);
}

export async function runOn(databaseUrl, sql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

/** Makes an empty database, with no tables, on a PostgreSQL server. */
export async function createPostgresDatabase(serverUrl = TEST_DATABASE_URL) {
  const name = `freight_test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `CREATE DATABASE ${name}`);
  const databaseUrl = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { databaseUrl, drop: () => runOn(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** An open, migrated database of its own: on TEST_DATABASE_URL if that is set, else in memory. */
export async function createTestDatabase() {
  if (!TEST_DATABASE_URL) {
    const db = await openDatabase({ inMemory: true, image: await blankImage() });
    return { db, drop: db.close };
  }
  const { databaseUrl, drop } = await createPostgresDatabase();
  const db = await openDatabase({ databaseUrl });
  return { db, databaseUrl, drop: () => db.close().then(drop) };
}
