import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { copyTemplate } from './embeddedTemplate.js';

export const { TEST_DATABASE_URL } = process.env;

export async function runOn(databaseUrl, sql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

/** Makes an empty database, with no tables, on a PostgreSQL server. */
async function createPostgresDatabase(serverUrl) {
  const name = `freight_test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `CREATE DATABASE ${name}`);
  const databaseUrl = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { databaseUrl, drop: () => runOn(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/**
 * A data folder and a database: on `postgresUrl`, or embedded if that is empty. Unless it `isBlank`,
 * an embedded one has had its migrations, and has a cache too small for benchmarks.
 */
export async function makeStorage({ postgresUrl = TEST_DATABASE_URL, isBlank = false } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'freight-test-'));
  const { databaseUrl, drop } = postgresUrl ? await createPostgresDatabase(postgresUrl) : {};
  if (!postgresUrl) await copyTemplate(isBlank ? 'blank' : 'migrated', dataDir);
  async function remove() {
    await drop?.();
    await rm(dataDir, { recursive: true, force: true });
  }
  return { storage: { dataDir, databaseUrl }, remove };
}
