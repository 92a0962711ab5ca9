import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later } from '#domain/time.js';
import { only } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { join } from '../support/people.js';
import { inboxOf, serverForFile, types } from '../support/suite.js';
import { createWorld, dispatch, quote } from '../support/world.js';

const server = serverForFile();

const COUNTS = 'quoteCount tripCount paperCount overduePaperCount';

/** Two overdue papers, a trip on the road with its LR to send, a job to confirm, a bid and two invitations. */
async function busyWorld() {
  const world = await createWorld(server, { transporters: 1 });
  await world.delivered();
  server.clock.advance(4 * DAY);
  await world.inTransit();
  await world.awarded();
  await quote(world.transporters[0], await world.auction(), '50000');
  for (const hours of [1, 3]) await world.publish({ deadline: later(world.now(), hours * HOUR) });
  return world;
}

test('Jobs gives one kind or all, soonest first, with the counts of every kind', async () => {
  const [me] = (await busyWorld()).transporters;
  for (const [query, tasks, underWay] of [
    ['', 'upload upload quote confirm quote upload', 'auction trip'],
    ['kind=quotes', 'quote quote', 'auction'],
    ['kind=trips', 'confirm', 'trip'],
    ['kind=papers', 'upload upload upload', ''],
    ['overduePapers=last', 'quote confirm quote upload upload upload', 'auction trip'],
  ]) {
    const page = await me.get(`/jobs?${query}`);
    const listed = [page.items, page.ongoing].map((jobs) => types(jobs).join(' '));
    assert.deepEqual([...listed, page.count], [tasks, underWay, page.items.length], query);
    assert.deepEqual(Object.values(only(page, COUNTS)), [2, 2, 3, 2], query);
    const first = await me.get(`/jobs?${query}&limit=1`);
    const rest =
      first.nextCursor && `/jobs?${query}&cursor=${encodeURIComponent(first.nextCursor)}`;
    assert.deepEqual([...first.items, ...(rest ? (await me.get(rest)).items : [])], page.items);
  }
  await refused(me.get('/jobs?kind=money'), 'invalid', { field: 'kind' });
});

test("a dispatcher's Jobs has trips and papers, and nothing to quote on", async () => {
  const [owner] = (await busyWorld()).transporters;
  const dispatcher = await join(server, owner, 'transporter');
  await owner.patch(`/team/${dispatcher.user.id}`, { canSeePrices: false });
  const page = await dispatcher.get('/jobs');
  assert.deepEqual(types([...page.items, ...page.ongoing]), [
    'upload',
    'upload',
    'confirm',
    'upload',
    'trip',
  ]);
  assert.deepEqual([page.count, page.quoteCount], [4, 0]);
  assert.deepEqual((await dispatcher.get('/jobs?kind=quotes')).items, []);
});

test("a job's stamp changes with the load or its progress, and not with a rival's quote", async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const stamp = async () => (await me.get('/jobs')).items[0].stamp;
  const request = await world.publish();
  const stamps = [await stamp()];
  await quote(rival, request, '51000');
  assert.equal(await stamp(), stamps[0]);

  await world.director.patch(`/requests/${request.id}`, { instructions: 'Bring a tarpaulin' });
  stamps.push(await stamp());
  const { id: quoteId } = await quote(me, request, '50000');
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  stamps.push(await stamp());
  await dispatch(me, request);
  assert.equal(new Set([...stamps, await stamp()]).size, 4);
});

test('the bell counts each load once, until it is answered, over, opened or old', async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const colleague = await join(server, me, 'transporter');
  const bell = async (who = me) => {
    const { unreadCount, unreadIds } = await who.get('/jobs');
    assert.equal(unreadCount, unreadIds.length);
    return unreadIds.sort();
  };
  const ids = (...requests) => requests.map(({ id }) => id).sort();

  const [won, lost, missed] = [await world.publish(), await world.publish(), await world.publish()];
  await world.director.patch(`/requests/${missed.id}`, { weightKg: 9000 });
  assert.deepEqual(await bell(), ids(won, lost, missed));
  const winners = [await quote(colleague, won, '50000'), await quote(rival, lost, '50000')];
  await quote(me, lost, '51000');
  assert.deepEqual(await bell(), ids(missed));

  await world.close(missed);
  for (const { id: quoteId, requestId } of winners)
    await world.director.post(`/requests/${requestId}/award`, { quoteId });
  assert.deepEqual(await bell(), ids(won));

  assert.equal((await me.post('/notifications/read', { topicId: won.id })).unreadCount, 0);
  assert.ok((await inboxOf(me, won)).every(({ read }) => read));
  assert.ok((await inboxOf(me, lost)).every(({ read }) => !read));
  assert.deepEqual(await bell(colleague), ids(won));

  await world.pay(won, '1000');
  assert.deepEqual(await bell(), ids(won));
  await me.post('/notifications/read');
  assert.deepEqual(await bell(), []);
  server.clock.advance(8 * DAY);
  assert.deepEqual(await bell(colleague), []);
});
