import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OUTAGE } from '#domain/outage.js';
import { later, MINUTE, msBetween, SECOND } from '#domain/time.js';
import { refused } from '../support/client.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { freePort, startPostgresCluster } from '../support/postgresCluster.js';
import { afterTest, createStorage, eventually, startProcess } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { inboxOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';
import { assertSound, startServers } from './support.js';

const ON_POSTGRES = { skip: !TEST_DATABASE_URL };

/** The close has moved to ten minutes after a return that fell between the two instants. */
async function assertMoved(world, request, [from, to]) {
  const { state, closesAt, ranking } = await world.detail(request);
  const returnedAt = later(closesAt, -OUTAGE.timeGiven);
  assert.equal(state, 'open');
  assert.ok(from <= returnedAt && returnedAt <= to, `${from} ${returnedAt} ${to}`);
  if (request.mode === 'sealed') assert.ok(!JSON.stringify(ranking ?? []).includes('50000'));

  for (const person of [world.director, ...world.transporters]) {
    const told = types(await inboxOf(person, request));
    assert.equal(told.filter((type) => type === 'close_postponed').length, 1);
  }
  const log = await world.director.all(`/audit?requestId=${request.id}`);
  const entry = log.find(
    ({ action, requestId }) => action === 'request.postponed' && requestId === request.id,
  );
  assert.equal(entry.after.auctionEndsAt ?? entry.after.deadline, closesAt);
  await quote(world.transporters[1], request, '49000');
}

/** A request with one quote, that closes in a few seconds of real time. */
const closingSoon = (world) =>
  eventually(async () => {
    const request = await world.publish({ deadline: later(world.now(), 4 * SECOND) });
    await quote(world.transporters[0], request, '50000');
    assert.ok(msBetween(world.now(), request.deadline) > 2 * SECOND);
    return request;
  });

const until = (world, instant) => eventually(() => assert.ok(world.now() > instant));

test('an outage moves the closes that it spoiled, and no others', async (t) => {
  const env = { PORT: String(await freePort()) };
  const server = await startTestServer({ env });
  afterTest(t, server.close);
  const world = await createWorld(server);
  const stopAt = later(world.now(), 60 * MINUTE);
  const returnAt = later(stopAt, 2 * MINUTE);
  const closing = async (from, ms, open = world.publish) => {
    const request = await open({ deadline: later(from, ms) });
    await quote(world.transporters[0], request, '50000');
    return request;
  };
  const before = await closing(stopAt, -SECOND);
  const spoiled = [
    await closing(stopAt, 83 * SECOND),
    await closing(stopAt, 83 * SECOND, world.auction),
    await closing(returnAt, 3 * MINUTE),
  ];
  const barelyTouched = await closing(returnAt, 4.5 * MINUTE);

  server.clock.set(stopAt);
  await world.director.get('/health');
  const again = await startTestServer({ env, storage: await server.stop(), startsAt: returnAt });
  afterTest(t, again.close);
  const { clock, config } = again;
  const backAt = clock.now();
  server.clock = clock;

  await again.app.scheduler.waitFor([], backAt);
  await eventually(() => world.director.get('/me'));
  for (const request of spoiled) await assertMoved(world, request, [returnAt, backAt]);
  const publishedSince = await closing(clock.now(), MINUTE);
  clock.set(barelyTouched.deadline);
  for (const request of [before, barelyTouched, publishedSince]) {
    const { state, closesAt } = await world.detail(request);
    assert.deepEqual([state, closesAt], ['closed', request.deadline]);
  }

  await world.close(spoiled[0]);
  assert.equal((await world.detail(spoiled[0])).ranking[0].amountTotal, '49000.00');
  await assertSound(again.db, config.dataDir);
});

test('a server that is killed or suspended over the close decides nothing', async (t) => {
  const options = { ...(await createStorage(t)), env: { PORT: String(await freePort()) } };
  let server = await startProcess(t, options);
  const world = await createWorld(server);

  const suspended = await closingSoon(world);
  process.kill(server.pid, 'SIGSTOP');
  await until(world, later(suspended.deadline, 2 * SECOND));
  const wokenAt = world.now();
  process.kill(server.pid, 'SIGCONT');
  await world.detail(suspended);
  await assertMoved(world, suspended, [wokenAt, world.now()]);

  const killed = await closingSoon(world);
  await server.stop('SIGKILL');
  await until(world, killed.deadline);
  server = await startProcess(t, options);
  await eventually(() => world.director.get('/me'));
  await assertMoved(world, killed, [killed.deadline, world.now()]);
});

test('one process of several going down is no outage', ON_POSTGRES, async (t) => {
  const { server, servers } = await startServers(t);
  const world = await createWorld(server);
  const request = await world.publish();
  await servers[1].close();
  await world.close(request);
  assert.equal((await world.detail(request)).state, 'closed');
});

test('a frozen or stopped PostgreSQL is a 503, and an outage', ON_POSTGRES, async (t) => {
  const cluster = await startPostgresCluster();
  afterTest(t, cluster.remove);
  const server = await startProcess(t, await createStorage(t, { postgresUrl: cluster.url }));
  const world = await createWorld(server);
  const isRefused = (call) => refused(call, 'database_unavailable', { status: 503 });

  for (const [fail, mend] of [
    [cluster.freeze, cluster.thaw],
    [cluster.crash, cluster.start],
  ]) {
    const request = await closingSoon(world);
    await fail();
    await Promise.all([
      isRefused(world.director.get('/health')),
      isRefused(world.detail(request)),
      isRefused(quote(world.transporters[1], request, '48000')),
    ]);
    await until(world, request.deadline);
    await mend();
    await eventually(() => world.director.get('/health'));
    await world.detail(request);
    await assertMoved(world, request, [request.deadline, world.now()]);
  }
});
