import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createWorld } from '../support/world.js';
import { assertSound, assertStored, bidOf, sized, startServers } from './support.js';

const ROUNDS = sized(5, 100);
const reason = 'Sample reason';

test('racing writes', async (t) => {
  const { server, via } = await startServers(t);
  const world = await createWorld(server, { transporters: 3 });
  const { director, transporters } = world;

  /** Sends `[person, path, body, headers]` calls together, with a different one ahead each round. */
  async function race(round, calls) {
    const send = async ([person, ...call], index) => {
      await sleep((index + round) % calls.length);
      const { status, body } = await via(person, index).call('POST', ...call);
      assert.ok(status < 300 || status === 409, `${status} ${JSON.stringify(body)}`);
      return status < 300 ? body : null;
    };
    return Promise.all(calls.map(send));
  }
  const winners = (answers) => answers.filter(Boolean);
  const awarding = (request, { id }) => [
    director,
    `/requests/${request.id}/award`,
    { quoteId: id, reason },
  ];

  function inRounds(name, playRound) {
    return t.test(name, async () => {
      for (let round = 0; round < ROUNDS; round += 1) {
        // The rounds move the clock past the life of an access token.
        server.clock.set(new Date().toISOString());
        await playRound(round);
      }
      await assertSound(server.db, server.config.dataDir);
    });
  }

  await inRounds('of several awards, exactly one is made', async (round) => {
    const request = await world.closed(['50000', '51000', '52000']);
    const quotes = [...request.quotes, ...request.quotes];
    const answers = await race(
      round,
      quotes.map((quote) => awarding(request, quote)),
    );
    assert.equal(winners(answers).length, 1);
    assert.equal(
      (await world.detail(request)).awardedQuoteId,
      quotes[answers.findIndex(Boolean)].id,
    );
  });

  await inRounds(
    'a quote is awarded or set aside, and revised only if set aside',
    async (round) => {
      const request = await world.closed(['50000', '51000']);
      const [lowest] = request.quotes;
      const [awarded, setAside, ...revisions] = await race(round, [
        awarding(request, lowest),
        [director, `/quotes/${lowest.id}/set-aside`, { reason }],
        [transporters[0], `/requests/${request.id}/quotes`, bidOf(49000)],
        [transporters[0], `/requests/${request.id}/quotes`, bidOf(48000)],
      ]);
      assert.equal(winners([awarded, setAside]).length, 1);
      assert.ok(winners(revisions).length <= (setAside ? 1 : 0));
      await assertStored(server.db, 'quotes', request, [...request.quotes, ...winners(revisions)]);
    },
  );

  await inRounds('a payment is corrected or undone once', async (round) => {
    const request = await world.awarded(['50000']);
    const payment = await world.pay(request, '20000');
    const voiding = (replacement) => [
      director,
      `/payments/${payment.id}/void`,
      { reason, replacement },
    ];
    const paidOn = world.today();
    const owedAfter = ['50000.00', '25000.00', '20000.00'];
    const answers = await race(round, [
      voiding(),
      voiding({ amount: '25000', paidOn }),
      voiding({ amount: '30000', paidOn }),
    ]);
    assert.equal(winners(answers).length, 1);
    assert.equal((await world.detail(request)).owed, owedAfter[answers.findIndex(Boolean)]);
  });

  await inRounds(
    'payments never pass what is owed, and a repeated one counts once',
    async (round) => {
      const request = await world.awarded(['50000']);
      const body = { amount: '20000', paidOn: world.today() };
      const paying = (key) => [
        director,
        `/requests/${request.id}/payments`,
        body,
        { 'Idempotency-Key': `${key} ${round}` },
      ];
      const answers = await race(round, ['a', 'a', 'b', 'b', 'c', 'c'].map(paying));
      for (const index of [0, 2, 4]) assert.equal(answers[index]?.id, answers[index + 1]?.id);
      await assertStored(
        server.db,
        'payments',
        request,
        winners([answers[0], answers[2], answers[4]]),
      );
      assert.equal((await world.detail(request)).owed, '10000.00');
    },
  );
});
