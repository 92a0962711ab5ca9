import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RULES } from '../../check/rules.js';
import { refused } from '../support/client.js';
import { addStaff } from '../support/people.js';
import { inboxOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

/** A has quoted 50,000 and B 52,000, and quoting has closed. */
async function opened(changes) {
  const world = await createWorld(server);
  const {
    director,
    transporters: [a, b],
  } = world;
  const request = await world.closed(['50000', '52000'], changes);
  const offer = (index, amount, basis) =>
    director.put(`/quotes/${request.quotes[index].id}/offer`, { amount, basis });
  const answer = (who, accept, amountTotal) =>
    who.post(`/requests/${request.id}/answer-offer`, { accept, amountTotal });
  const awardFirst = async (reason) =>
    director.post(`/requests/${request.id}/award`, {
      quoteId: (await world.detail(request)).ranking[0].quoteId,
      reason,
    });
  return { world, director, a, b, request, offer, answer, awardFirst };
}

test('an accepted offer is a revised quote that no rival learns of, and passing over the first takes a reason', async () => {
  const { world, a, b, request, offer, answer, awardFirst } = await opened({ mode: 'auction' });
  const rival = await a.connect();
  const rivalSees = () =>
    Promise.all([world.detail(request, a), a.all('/bids'), inboxOf(a, request)]);
  await rivalSees();
  const before = await rivalSees();
  const heard = rival.events.length;

  await offer(1, '4,900', 'tonne');
  assert.deepEqual(types(await tasksOf(b, request)), ['offer']);
  assert.equal((await world.detail(request)).ranking[1].amountTotal, '52000.00');
  await answer(b, true, '49000');
  const [first] = (await world.detail(request)).ranking;
  assert.deepEqual(
    [first.transporterCompanyId, first.ratePerTonne, first.revised, first.revisedFrom],
    [b.companyId, '4900.00', true, '52000.00'],
  );
  assert.equal(first.lotRank ?? first.rank, 1);
  assert.deepEqual(await tasksOf(b, request), []);
  assert.deepEqual(await rivalSees(), before);
  assert.equal(rival.events.length, heard);

  await refused(awardFirst(), 'reason_required');
  await awardFirst('Agreed on the phone');
  assert.equal((await world.detail(request, b)).award.amount, '49000.00');
  assert.equal((await world.detail(request, a)).myRank, 1);
  for (const [rule, faults] of Object.entries(RULES))
    assert.deepEqual(await server.db.query(faults), [], rule);
});

test('the lowest needs no reason after it has come down further', async () => {
  const { a, offer, answer, awardFirst } = await opened();
  await offer(0, '48000');
  await answer(a, true, '48000');
  assert.equal((await awardFirst()).purchaseCost, '48000.00');
});

test('a declined, changed, withdrawn or overtaken offer leaves the quote as it was', async () => {
  const { world, director, a, b, request, offer, answer, awardFirst } = await opened();
  await refused(offer(1, '52000'), 'offer_not_lower', { field: 'amount' });
  await offer(1, '49000');
  await refused(answer(a, true, '49000'), 'offer_not_open');
  await answer(b, false, '49000');
  await refused(answer(b, true, '49000'), 'offer_not_open');
  assert.equal(types(await inboxOf(director, request)).at(-1), 'offer_declined');

  await offer(1, '51000');
  await offer(1, '47000');
  await refused(answer(b, true, '51000'), 'offer_changed');
  const staff = await addStaff(server, director);
  assert.doesNotMatch(
    JSON.stringify([await world.detail(request, staff), await staff.all('/audit')]),
    /47000\.00/,
  );
  await director.delete(`/quotes/${request.quotes[1].id}/offer`);
  await refused(answer(b, true, '47000'), 'offer_not_open');

  await offer(1, '49500');
  await awardFirst();
  await refused(answer(b, true, '49500'), 'offer_not_open');
  assert.deepEqual(await tasksOf(b, request), []);
  assert.equal((await world.detail(request, b)).myQuote.amountTotal, '52000.00');
});

test('no offer can probe a quote that is still sealed', async () => {
  const world = await createWorld(server);
  const { id } = await quote(world.transporters[0], await world.publish(), '50000');
  for (const amount of ['40000', '60000']) {
    await refused(world.director.put(`/quotes/${id}/offer`, { amount }), 'not_closed');
  }
});
