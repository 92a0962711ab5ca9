import assert from 'node:assert/strict';
import { test } from 'node:test';

import { withDatabase } from '../../commands/storedData.js';
import { TEST_DATABASE_URL } from '../support/database.js';
import { awardInRealTime } from '../support/history.js';
import { freePort, startPostgresCluster } from '../support/postgresCluster.js';
import { afterTest, createStorage, eventually, startProcess } from '../support/processes.js';
import { createWorld } from '../support/world.js';
import {
  assertSound,
  assertStored,
  bidOf,
  followRank,
  insist,
  sized,
  storedRanks,
} from './support.js';

const BIDDERS = 6;

/** Bids and payments stream in, each retried until answered, while `crash` strikes again and again. */
async function survive(t, { storage, rounds, crash }) {
  const options = { ...storage, env: { PORT: String(await freePort()) } };
  let server = await startProcess(t, options);
  const restart = async () => {
    await server.stop('SIGKILL');
    server = await startProcess(t, options);
  };
  const world = await createWorld(server, { transporters: BIDDERS });
  const { director, transporters } = world;
  const job = await awardInRealTime(world, '900000');
  const auction = await world.auction({ minStep: '1' });
  const screens = transporters.map((bidder) => followRank(t, bidder, auction));

  const [bids, payments, refusals] = [[], [], []];
  let isOver = false;
  async function keepSending(person, path, bodyOf, acknowledged) {
    for (let count = 0; !isOver; count += 1) {
      const { status, body } = await insist(person, path, bodyOf(count));
      (status < 300 ? acknowledged : refusals).push(body);
    }
  }
  const fallingBid = (seat) => (count) => bidOf(900_000 - count * 7 - ((count * seat) % 7));
  const payment = () => ({ amount: '1', paidOn: world.today() });
  const sending = Promise.all([
    keepSending(director, `/requests/${job.id}/payments`, payment, payments),
    ...transporters.map((bidder, seat) =>
      keepSending(bidder, `/requests/${auction.id}/quotes`, fallingBid(seat), bids),
    ),
  ]);
  afterTest(t, () => (isOver = true));

  for (let round = 0; round < rounds; round += 1) {
    const [bidsDue, paymentsDue] = [bids.length + 20 + ((round * 37) % 60), payments.length + 2];
    await eventually(() => assert.ok(bids.length >= bidsDue && payments.length >= paymentsDue));
    await crash(restart);
  }
  isOver = true;
  await sending;
  assert.deepEqual(refusals, []);

  const { ranking } = await eventually(() => world.detail(auction));
  const rankOf = ({ companyId }) =>
    ranking.find((row) => row.transporterCompanyId === companyId).rank;
  const ranks = transporters.map(rankOf);
  await eventually(() =>
    assert.deepEqual(
      screens.map(({ rank }) => rank),
      ranks,
    ),
  );

  await server.stop('SIGKILL');
  await withDatabase(storage, async (db) => {
    await assertStored(db, 'quotes', auction, bids);
    await assertStored(db, 'payments', job, payments);
    assert.deepEqual(await storedRanks(db, auction, transporters), ranks);
    await assertSound(db, storage.dataDir);
  });
  t.diagnostic(`${rounds} crashes, ${bids.length} bids, ${payments.length} payments`);
}

test('kill -9 of the server loses and doubles nothing', async (t) => {
  const storage = await createStorage(t);
  await survive(t, { storage, rounds: sized(3, 50), crash: (restart) => restart() });
});

test(
  'a crash of PostgreSQL loses nothing, and the server carries on',
  { skip: !TEST_DATABASE_URL },
  async (t) => {
    const cluster = await startPostgresCluster();
    afterTest(t, cluster.remove);
    const storage = await createStorage(t, { postgresUrl: cluster.url });
    await survive(t, {
      storage,
      rounds: sized(3, 50),
      crash: () => cluster.crash().then(cluster.start),
    });
  },
);
