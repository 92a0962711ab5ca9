import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import pino from 'pino';

import { findFaults } from '../../check/index.js';
import { startServer } from '../../index.js';
import { callingAt } from '../support/client.js';
import { afterTest, eventually } from '../support/processes.js';
import { startTestServer } from '../support/server.js';

/** `FAULTS=long` runs the fault tests at full length. */
export const sized = (short, long) => (process.env.FAULTS === 'long' ? long : short);

/**
 * A test server and, on PostgreSQL, a second one on the same database and clock.
 * `via(person, n)` is that person calling one or the other.
 */
export async function startServers(t) {
  const server = await startTestServer();
  afterTest(t, server.close);
  const servers = [server];
  if (server.databaseUrl) {
    const { config, databaseUrl, clock } = server;
    const peer = await startServer(
      { ...config, databaseUrl },
      { clock, logger: pino({ level: 'silent' }) },
    );
    afterTest(t, peer.close);
    servers.push(peer);
    // A process that is first heard of after the test's clock has jumped would seem long dead.
    await server.app.scheduler.beat();
  }
  const via = (person, n) => callingAt(servers[n % servers.length].url, person);
  return { server, servers, via };
}

/** Sends a write under one key until the server gives a verdict on it, as the app's Retry does. */
export function insist(person, path, body) {
  const headers = { 'Idempotency-Key': randomUUID() };
  return eventually(async () => {
    const answer = await person.call('POST', path, body, headers);
    assert.notEqual(answer.status, 503);
    return answer;
  });
}

export const bidOf = (amount) => ({ basis: 'truck', amount: String(amount), confirmLow: true });

/** Follows a rank as the app does: by events, fetching only on connecting, newest version first. */
export function followRank(t, bidder, request) {
  const shown = { version: -1, rank: null };
  const show = ({ version, rank }) =>
    version >= shown.version && Object.assign(shown, { version, rank });
  let isOver = false;
  let connection;

  async function follow() {
    connection = await bidder.connect();
    connection.socket.on('error', () => {});
    connection.socket.on('message', (data) => {
      const event = JSON.parse(data);
      if (event.type === 'rank.updated' && event.requestId === request.id) show(event);
    });
    const { version, myRank } = await bidder.get(`/requests/${request.id}`);
    show({ version, rank: myRank });
    if (!isOver) await connection.closed;
  }

  const following = (async () => {
    while (!isOver) {
      await follow().catch(() => sleep(50));
      connection?.socket.terminate();
    }
  })();
  afterTest(t, () => {
    isOver = true;
    connection?.socket.terminate();
    return following;
  });
  return shown;
}

/** The order is worked out here in SQL, apart from the server's own ranking. */
export async function storedRanks(db, request, bidders) {
  const rows = await db.query(
    `select transporter_company_id as id from quotes where request_id = $1 and status = 'active'
     order by amount_total, reached_turn`,
    [request.id],
  );
  return bidders.map(({ companyId }) => rows.findIndex(({ id }) => id === companyId) + 1);
}

/** What is stored is exactly what was acknowledged: none lost, none doubled. */
export async function assertStored(db, table, request, acknowledged) {
  const rows = await db.query(`select id from ${table} where request_id = $1`, [request.id]);
  const idsOf = (records) => records.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(rows), idsOf(acknowledged));
}

export async function assertSound(db, dataDir) {
  const results = await findFaults(db, dataDir);
  assert.deepEqual(
    results.filter(({ faults }) => faults.length > 0),
    [],
  );
}
