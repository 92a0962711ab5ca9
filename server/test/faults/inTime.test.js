import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';

import { AUCTION_EXTENSION } from '#domain/quoting.js';
import { later, SECOND } from '#domain/time.js';
import { refused } from '../support/client.js';
import { eventually } from '../support/processes.js';
import { createWorld, quote } from '../support/world.js';
import { assertSound, bidOf, startServers } from './support.js';

const EARLY = -30 * SECOND;

test('a call counts by when it arrived', async (t) => {
  const { server, servers, via } = await startServers(t);
  const { clock, db } = server;
  const world = await createWorld(server, { transporters: 3 });
  const { director } = world;
  // On PostgreSQL the quotes go to one process, and the Director calls the other.
  const [first, second, third] = world.transporters.map((person) => via(person, 1));
  const { app: taker } = servers.at(-1);
  const arrivals = t.mock.method(taker.arrivals, 'track').mock;

  /** Sends a call, and waits until it has reached the server. */
  async function arrive(send) {
    const before = arrivals.callCount();
    const answer = send();
    answer.catch(() => {});
    await eventually(() => assert.ok(arrivals.callCount() > before));
    return { answer };
  }

  /** Holds that process's writes of quotes, as a slow database would. Gives their release. */
  function holdQuotes(subtest) {
    const gate = new EventTarget();
    const opened = once(gate, 'open');
    const { write } = taker;
    const { mock } = subtest.mock.method(taker, 'write', async (command) => {
      if (command.arrivedAt) await opened;
      return write(command);
    });
    return () => gate.dispatchEvent(new Event('open'), mock.restore());
  }

  /** Lets the Director's process try to close what is due. */
  const isStillOpen = async ({ id }) => {
    for (let count = 0; count < 3; count += 1) await server.app.scheduler.waitFor([], clock.now());
    return (await db.query('select state from requests where id = $1', [id]))[0].state === 'open';
  };

  await t.test('though the database is busy until after the close', async () => {
    const request = await world.publish();
    await quote(third, request, '40000');
    clock.set(later(request.deadline, EARLY));
    const calls = await db.transaction(async (tx) => {
      await tx.script('lock table sessions');
      const inTime = await arrive(() => quote(first, request, '50000'));
      const withdrawal = await arrive(() => third.post(`/requests/${request.id}/withdraw`));
      clock.set(request.deadline);
      return { inTime, withdrawal, late: await arrive(() => quote(second, request, '45000')) };
    });

    const { id, createdAt } = await calls.inTime.answer;
    assert.ok(createdAt < request.deadline);
    assert.equal((await calls.withdrawal.answer).status, 'withdrawn');
    await refused(calls.late.answer, 'quoting_closed');
    const { ranking } = await world.detail(request);
    assert.deepEqual(
      ranking.map(({ quoteId }) => quoteId),
      [id],
    );
  });

  await t.test('a read and an award wait for it, and other companies do not', async (subtest) => {
    const stranger = await createWorld(server, { transporters: 1 });
    const request = await world.publish();
    const dearer = await quote(second, request, '52000');
    clock.set(later(request.deadline, EARLY));
    const release = holdQuotes(subtest);
    const { answer } = await arrive(() => quote(first, request, '50000'));
    clock.set(request.deadline);

    const reading = world.detail(request);
    const award = { quoteId: dearer.id, reason: 'Sample reason' };
    const awarding = director.post(`/requests/${request.id}/award`, award);
    assert.deepEqual((await stranger.director.get('/requests')).items, []);
    assert.equal(await isStillOpen(request), true);
    release();

    assert.equal((await answer).status, 'active');
    assert.equal((await reading).quoteCount, 2);
    assert.equal((await awarding).awardedQuoteId, dearer.id);
  });

  await t.test(
    'it extends an auction, for a bid that came after the old end too',
    async (subtest) => {
      const auction = await world.auction();
      clock.set(later(auction.deadline, EARLY));
      const release = holdQuotes(subtest);
      const inTime = await arrive(() => quote(first, auction, '50000'));
      clock.set(later(auction.deadline, SECOND));
      const after = quote(via(second, 0), auction, '49000');
      assert.equal(await isStillOpen(auction), true);
      release();

      await Promise.all([inTime.answer, after]);
      const { state, closesAt } = await world.detail(auction);
      assert.deepEqual([state, closesAt], ['open', later(auction.deadline, 2 * AUCTION_EXTENSION)]);
    },
  );

  await t.test('one whose last byte comes after the close is late, and holds nothing', async () => {
    const request = await world.publish();
    const body = JSON.stringify(bidOf(50000));
    const call = http.request(`${server.url}/api/requests/${request.id}/quotes`, {
      method: 'POST',
      headers: { authorization: `Bearer ${first.accessToken}`, 'content-length': body.length },
    });
    await new Promise((resolve) => call.write(body.slice(0, -1), resolve));
    await world.close(request);
    assert.equal((await world.detail(request)).state, 'closed');
    const [response] = await once(call.end(body.slice(-1)), 'response');
    assert.equal(response.resume().statusCode, 409);
  });

  await t.test('a request that cannot be closed fails no read, and stays sealed', async () => {
    const [broken, sound] = [await world.publish(), await world.publish()];
    await quote(first, broken, '51234');
    await db.query(`alter table requests add constraint broken
      check (id <> '${broken.id}' or state = 'open') not valid`);
    await world.close(sound);

    assert.equal((await world.detail(sound)).state, 'closed');
    const detail = await world.detail(broken);
    assert.deepEqual([detail.state, JSON.stringify(detail).includes('51234')], ['open', false]);
    await refused(quote(second, broken, '50000'), 'database_unavailable');
    await eventually(async () =>
      assert.deepEqual((await director.get('/health')).alerts, ['request_stuck']),
    );

    await db.query('alter table requests drop constraint broken');
    await eventually(async () => assert.equal((await world.detail(broken)).state, 'closed'));
    await eventually(async () => assert.deepEqual((await director.get('/health')).alerts, []));
  });

  await assertSound(db, server.config.dataDir);
});
