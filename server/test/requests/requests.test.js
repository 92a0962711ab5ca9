import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, HOUR, instantOn, later, MINUTE } from '#domain/time.js';
import { refused } from '../support/client.js';
import { inboxOf, outcomesOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, dispatch, quote, report } from '../support/world.js';

const server = serverForFile();

const edit = (world, request, changes) => world.director.patch(`/requests/${request.id}`, changes);

test('a draft may be incomplete, is hidden from transporters, and is checked on publishing', async () => {
  const world = await createWorld(server);
  const [transporter] = world.transporters;
  const draft = await world.director.post('/requests', {
    weightKg: '9.5 टन',
    invitedIds: [transporter.companyId],
  });
  assert.deepEqual([draft.state, draft.weightKg], ['draft', 9500]);
  await refused(world.detail(draft, transporter), 'not_found');
  await refused(edit(world, draft, { publish: true }), 'required', { field: 'pickup' });

  const published = await edit(
    world,
    draft,
    world.form({ weightKg: undefined, invitedIds: undefined }),
  );
  assert.deepEqual(
    [published.state, published.weightKg, published.invitedIds],
    ['open', 9500, [transporter.companyId]],
  );
  assert.equal(published.expectedDelivery, instantOn(addDays(published.loadDate, 2), '18:00'));
});

test('a field sent empty is cleared from a draft, but never from an open request', async () => {
  const world = await createWorld(server);
  const blanks = { weightKg: null, drop: null, truckType: '' };
  const draft = await edit(world, await world.publish({ publish: false }), blanks);
  assert.deepEqual(
    [draft.weightKg, draft.drop, draft.truckType, draft.expectedDelivery, draft.pickup.town],
    [null, null, null, null, 'Vapi'],
  );
  const open = await edit(world, await world.publish(), blanks);
  assert.deepEqual([open.weightKg, open.drop.town], [10000, 'Indore']);
});

test('a draft keeps an address with no town and half of its terms, but is not published so', async () => {
  const world = await createWorld(server);
  const unfinished = { drop: { text: 'Xyzkheda' }, terms: { advancePct: '', balanceDays: '20' } };
  const draft = await world.detail(
    await world.publish({ ...unfinished, truckCount: '', publish: false }),
  );
  assert.deepEqual(draft.drop, { text: 'Xyzkheda' });
  assert.deepEqual(draft.terms, { balanceDays: 20, note: '' });
  assert.deepEqual([draft.distanceKm, draft.truckCount], [null, 1]);

  await refused(edit(world, draft, { publish: true }), 'required', { field: 'drop.placeId' });
  const { drop } = world.form();
  await refused(edit(world, draft, { drop, publish: true }), 'required', {
    field: 'terms.advancePct',
  });
  const open = await world.publish();
  await refused(edit(world, open, { drop: unfinished.drop }), 'required', {
    field: 'drop.placeId',
  });
});

test('an edit of an older revision is refused with the request as it is now', async () => {
  const world = await createWorld(server);
  const request = await world.publish();
  const { revision } = request;
  await quote(world.transporters[0], request, '50000');
  assert.equal((await edit(world, request, { weightKg: 10000, revision })).revision, revision);

  const edits = ['A', 'B'].map((instructions) => edit(world, request, { instructions, revision }));
  assert.deepEqual(await outcomesOf(edits), { succeeded: 1, codes: ['changed_meanwhile'] });
  const now = await world.detail(request);
  const { params } = await edit(world, request, { weightKg: 9000, revision }).catch((e) => e);
  assert.deepEqual(
    [params.current.revision, params.current.instructions],
    [revision + 1, now.instructions],
  );
  assert.equal((await world.detail(request)).quoteCount, 1);
  assert.equal((await world.detail(request, world.transporters[0])).revision, undefined);
});

test('saving a draft that a colleague has published leaves its quotes alone', async () => {
  const world = await createWorld(server);
  const draft = await world.publish({ publish: false });
  await edit(world, draft, { publish: true });
  await quote(world.transporters[0], draft, '50000');
  for (const revision of [draft.revision, undefined]) {
    await refused(
      edit(world, draft, { weightKg: 9000, publish: false, revision }),
      'changed_meanwhile',
    );
  }
  assert.equal((await world.detail(draft)).quoteCount, 1);
});

test('a bad request is refused for its cause and uses up no number', async () => {
  const world = await createWorld(server);
  const other = await createWorld(server, { transporters: 1 });
  const cases = [
    [{ weightKg: 0 }, 'weight_zero', 'weightKg'],
    [{ deadline: later(world.now(), -MINUTE) }, 'deadline_passed', 'deadline'],
    [{ loadDate: addDays(world.today(), -1) }, 'load_date_passed', 'loadDate'],
    [{ expectedDelivery: world.now() }, 'delivery_before_loading', 'expectedDelivery'],
    [{ drop: { text: 'Nowhere', placeId: 'nowhere' } }, 'unknown_place', 'drop.placeId'],
    [{ terms: { advancePct: 101, balanceDays: 0 } }, 'too_large', 'terms.advancePct'],
    [{ invitedIds: [] }, 'no_invitees', 'invitedIds'],
    [{ invitedIds: [other.transporters[0].companyId] }, 'not_found', 'invitedIds'],
    [{ productId: other.product.id }, 'not_found', 'productId'],
  ];
  for (const [changes, code, field] of cases)
    await refused(world.publish(changes), code, { field });
  const made = await Promise.all([world.publish(), world.publish(), world.publish()]);
  assert.deepEqual(made.map(({ number }) => number).sort(), [1001, 1002, 1003]);
});

test('changing what was priced withdraws the quotes and asks again; other changes do not', async () => {
  const world = await createWorld(server);
  const [quoter, decliner] = world.transporters;
  const request = await world.publish();
  await quote(quoter, request, '50000');
  await decliner.post(`/requests/${request.id}/decline`, { reason: 'no_truck' });

  assert.equal((await edit(world, request, { instructions: 'Tarpaulin' })).quoteCount, 1);
  assert.equal((await edit(world, request, { weightKg: '12 MT' })).quoteCount, 0);
  for (const transporter of [quoter, decliner]) {
    const seen = await world.detail(request, transporter);
    assert.deepEqual(
      [seen.outcome, seen.changed, types(seen.tasks)],
      ['open', ['weight'], ['quote']],
    );
  }
  assert.deepEqual(types(await inboxOf(quoter, request)), [
    'invited',
    'request_changed',
    'quote_again',
  ]);
  await refused(edit(world, request, { mode: 'auction' }), 'mode_is_fixed');
});

test('a deadline can be extended and invitees added, but never the reverse', async () => {
  const world = await createWorld(server);
  const [first, second] = world.transporters;
  const request = await world.publish({ invitedIds: [first.companyId] });
  await refused(
    edit(world, request, { deadline: later(request.deadline, -MINUTE) }),
    'deadline_shortened',
  );
  const deadline = later(request.deadline, HOUR);
  const edited = await edit(world, request, { deadline, invitedIds: [second.companyId] });
  assert.deepEqual(edited.invitedIds, [first.companyId, second.companyId]);
  assert.equal((await tasksOf(first, request))[0].dueAt, deadline);
});

test('only a request whose quotes were never opened can reopen', async () => {
  const world = await createWorld(server);
  const reopen = (request) => edit(world, request, { deadline: later(world.now(), HOUR) });
  await refused(reopen(await world.closed(['50000'])), 'not_editable');

  const empty = await world.closed([]);
  assert.equal((await world.detail(empty, world.transporters[0])).outcome, 'missed');
  await reopen(empty);
  await quote(world.transporters[0], empty, '51234');
  assert.doesNotMatch(JSON.stringify(await world.detail(empty)), /51234|ranking/);
});

test('cancelling before the deadline never unseals', async () => {
  const world = await createWorld(server);
  const request = await world.publish();
  await quote(world.transporters[0], request, '51234');
  await world.director.post(`/requests/${request.id}/cancel`);
  await world.close(request);
  const seen = [await world.detail(request), await world.director.all('/audit')];
  assert.doesNotMatch(JSON.stringify(seen), /51234\.00|ranking/);
  assert.equal((await world.detail(request, world.transporters[0])).outcome, 'cancelled');
  assert.deepEqual(await tasksOf(world.transporters[1], request), []);
  await refused(
    world.director.post(`/requests/${(await world.inTransit()).id}/cancel`),
    'cannot_cancel',
  );
});

test('those who have not answered are reminded once, and the shipper hears of the close', async () => {
  const world = await createWorld(server);
  const [quoter, silent] = world.transporters;
  const request = await world.publish();
  await quote(quoter, request, '50000');
  server.clock.advance(31 * MINUTE);
  await outcomesOf([silent.get('/jobs'), silent.get('/jobs'), quoter.get('/jobs')]);
  await world.close(request);
  assert.deepEqual(types(await inboxOf(silent, request)), ['invited', 'deadline_soon']);
  assert.deepEqual(types(await inboxOf(quoter, request)), ['invited']);
  assert.deepEqual(types(await inboxOf(world.director, request)), [
    'quote_received',
    'deadline_near',
    'request_closed',
  ]);
});

test('the list pages, filters and searches, and treats wildcards as text', async () => {
  const world = await createWorld(server);
  await world.closed();
  await world.publish({ drop: { placeId: 'gurugram-hr' } });
  await world.publish({ publish: false });
  const numbers = async (query) =>
    (await world.director.all(`/requests?limit=2&${query}`)).map(({ number }) => number);
  assert.deepEqual(await numbers(''), [1003, 1002, 1001]);
  assert.deepEqual(await numbers('state=closed'), [1001]);
  for (const q of ['Gurgaon', 'gurug', 'गुड़गांव', '#1002', '१००२']) {
    assert.deepEqual(await numbers(`q=${encodeURIComponent(q)}`), [1002], q);
  }
  assert.deepEqual(await numbers('q=%25'), []);
});

test('a merge moves every request to the keeper, keeps their addresses, and is logged', async () => {
  const world = await createWorld(server);
  const { director, consignee: duplicate } = world;
  const request = await world.publish();
  const keeper = await director.post('/consignees', {
    name: 'Sample Traders Ltd',
    placeId: 'pune-mh',
  });
  const merge = () =>
    director.post('/consignees/merge', { keeperId: keeper.id, duplicateId: duplicate.id });
  assert.equal((await merge()).movedRequests, 1);
  await refused(merge(), 'already_merged');

  const moved = await world.detail(request);
  assert.deepEqual([moved.consigneeId, moved.drop], [keeper.id, request.drop]);
  assert.equal((await world.publish()).consigneeId, keeper.id);
  assert.deepEqual(
    (await director.all('/consignees')).map(({ id }) => id),
    [keeper.id],
  );
  assert.equal((await director.all('/audit?kind=masters'))[0].action, 'consignee.merged');
});

test('a loser can tell nothing of the winner’s trip, by the record or by a filter', async () => {
  const world = await createWorld(server);
  const [winner, loser] = world.transporters;
  const request = await world.awarded(['50000', '52000'], { mode: 'auction' });
  const before = await world.detail(request, loser);
  await dispatch(winner, request);
  await report(winner, request, 'loaded');
  await world.pay(request, '35000');
  assert.deepEqual(await world.detail(request, loser), before);

  const count = async (who, query) => (await who.all(`/requests?${query}`)).length;
  assert.equal(await count(winner, 'state=in_transit&q=Indore'), 1);
  assert.equal(await count(winner, 'q=Pune'), 0);
  assert.equal(await count(loser, 'state=in_transit'), 0);
  assert.equal(await count(loser, 'state=awarded'), 1);
});
