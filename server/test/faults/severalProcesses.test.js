import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { REMINDER_LEAD } from '#domain/requests.js';
import { later, SECOND } from '#domain/time.js';
import { callingAt, createClient, refused } from '../support/client.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { addStaff, newPhone, signUpDirector } from '../support/people.js';
import { startPostgresCluster } from '../support/postgresCluster.js';
import { afterTest, createStorage, eventually, startProcess } from '../support/processes.js';
import { createWorld, paperForm, quote, SAMPLE_PNG } from '../support/world.js';

/** They start together on a blank database and folder, so they also race to set those up. */
async function startThree(t, { postgresUrl, env } = {}) {
  const options = { ...(await createStorage(t, { postgresUrl })), env };
  return Promise.all([1, 2, 3].map(() => startProcess(t, options)));
}

describe('several processes on one PostgreSQL', { skip: !TEST_DATABASE_URL }, () => {
  test('share sign-ins, events, papers and changes of access, and stop cleanly', async (t) => {
    const servers = await startThree(t);
    const [one, two, three] = servers;
    const world = await createWorld(one);
    const { director, transporters } = world;
    const auction = await world.auction();

    const leader = await callingAt(two.url, transporters[0]).connect();
    await quote(transporters[0], auction, '50000');
    await quote(callingAt(three.url, transporters[1]), auction, '49000');
    await leader.next('rank.updated', ({ rank }) => rank === 2);

    const paper = await director.post(
      `/requests/${auction.id}/documents`,
      paperForm({ kind: 'other' }),
    );
    assert.deepEqual(
      await callingAt(two.url, director).get(`/documents/${paper.id}/file`),
      SAMPLE_PNG,
    );

    const staff = callingAt(two.url, await addStaff(one, director, { canSeePrices: true }));
    const staffSocket = await staff.connect();
    const seesPrices = async () =>
      JSON.stringify(await world.detail(auction, staff)).includes('49000.00');
    assert.equal(await seesPrices(), true);
    await director.patch(`/team/${staff.user.id}`, { canSeePrices: false });
    assert.equal(await seesPrices(), false);
    await director.delete(`/team/${staff.user.id}`);
    await refused(staff.get('/me'), 'unauthenticated');
    assert.equal(await staffSocket.closed, 4401);

    for (const server of servers) assert.equal((await server.stop()).code, 0);
  });

  test('send each reminder and close each request once', async (t) => {
    const [one] = await startThree(t);
    const world = await createWorld(one);
    const soon = (lead) => ({ deadline: later(world.now(), lead + 3 * SECOND) });
    for (const lead of [0, 0, REMINDER_LEAD, REMINDER_LEAD]) await world.publish(soon(lead));

    const told = async (person, type) =>
      (await person.all('/notifications')).filter((notice) => notice.type === type).length;
    const counts = () =>
      Promise.all([
        told(world.director, 'request_closed'),
        told(world.transporters[0], 'deadline_soon'),
      ]);
    await eventually(async () => assert.ok((await counts()).every((count) => count >= 2)));
    assert.deepEqual(await counts(), [2, 2]);
  });

  test('count calls against one limit', async (t) => {
    const env = { RATE_LIMIT_PER_MINUTE: '10', SIGN_IN_LIMIT_PER_HOUR: '7' };
    const servers = await startThree(t, { env });
    const director = await signUpDirector(servers[0]);
    const admitted = async (call) => {
      const calls = Array.from({ length: 30 }, (_, n) => call(servers[n % 3].url));
      return (await Promise.all(calls)).filter(({ status }) => status !== 429).length;
    };
    const askForCode = (url) =>
      createClient(url).call('POST', '/auth/otp/request', { phone: newPhone() });
    assert.equal(await admitted((url) => callingAt(url, director).call('GET', '/me')), 10);
    assert.equal(await admitted(askForCode), 5);
  });

  test('answer 503 while the database is down, and recover by themselves', async (t) => {
    const cluster = await startPostgresCluster();
    afterTest(t, cluster.remove);
    const [one, two] = await startThree(t, { postgresUrl: cluster.url });
    const world = await createWorld(one);
    const bidder = callingAt(two.url, world.transporters[0]);
    const before = await bidder.connect();

    await cluster.crash();
    assert.equal(await before.closed, 1013);
    await refused(bidder.get('/jobs'), 'database_unavailable', { status: 503 });
    await cluster.start();

    const after = await eventually(bidder.connect);
    const request = await world.publish();
    await after.next('notification.new', ({ requestId }) => requestId === request.id);
  });
});
