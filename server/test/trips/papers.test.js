import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAPER_KINDS } from '#domain/papers.js';
import { refused } from '../support/client.js';
import { awardTrucks, closedLot, requestsOf } from '../support/lots.js';
import { addStaff } from '../support/people.js';
import { inboxOf, serverForFile, tasksOf } from '../support/suite.js';
import { createWorld, paperForm, SAMPLE_PNG } from '../support/world.js';

const server = serverForFile();

const upload = (who, request, ...form) =>
  who.post(`/requests/${request.id}/documents`, paperForm(...form));
const remove = (who, paper, reason = 'Wrong load') =>
  who.post(`/documents/${paper.id}/remove`, { reason });

async function kindsOpenedBy(viewer, papers) {
  const opens = async ({ id }) =>
    (await viewer.call('GET', `/documents/${id}/file`)).status === 200;
  const answers = await Promise.all(papers.map(opens));
  return papers.filter((_, index) => answers[index]).map(({ kind }) => kind);
}

const uploadEveryKind = (who, request, fields) =>
  Promise.all(PAPER_KINDS.map((kind) => upload(who, request, { kind, ...fields })));

test('papers are taken by content, and a removed one brings its task back', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [winner],
  } = world;
  const request = await world.inTransit();
  await refused(upload(winner, request, { kind: 'lr' }, Buffer.from('<html>')), 'unsupported_file');
  const paper = await upload(winner, request, { kind: 'lr' });
  assert.deepEqual(await tasksOf(winner, request), []);

  await director.post(`/documents/${paper.id}/remove`, { reason: 'Wrong load' });
  assert.equal((await tasksOf(winner, request))[0].paperKind, 'lr');
  await refused(winner.get(`/documents/${paper.id}/file`), 'not_found');
  assert.deepEqual(await director.get(`/documents/${paper.id}/file`), SAMPLE_PNG);
  assert.equal((await world.detail(request, winner)).documents[0].removedReason, 'Wrong load');
});

test('a paper that shows a price is kept from Staff without prices and from the next winner', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [first, second],
  } = world;
  const staff = await addStaff(server, director);
  const request = await world.awarded(['50000', '52000']);
  const bill = await upload(first, request, { kind: 'freight_bill' });
  const file = `/documents/${bill.id}/file`;
  await refused(staff.get(file), 'forbidden');
  await refused(staff.patch(`/documents/${bill.id}`, { showsPrice: false }), 'forbidden');
  await first.patch(`/documents/${bill.id}`, { showsPrice: false });
  assert.deepEqual(await staff.get(file), SAMPLE_PNG);

  await director.post(`/requests/${request.id}/take-back`, { reason: 'No truck came' });
  await upload(director, request, { kind: 'other' });
  await director.post(`/requests/${request.id}/award`, { quoteId: request.quotes[1].id });
  await refused(second.get(file), 'not_found');
  assert.deepEqual((await world.detail(request, second)).documents, []);
});

test('Staff without prices open and remove only a proof of delivery, a photo and their own', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const staff = await addStaff(server, world.director);
  const request = await world.awarded();
  const papers = await uploadEveryKind(winner, request);
  assert.deepEqual(await kindsOpenedBy(staff, papers), ['pod', 'photo']);
  for (const paper of papers) {
    await (paper.showsPrice ? refused(remove(staff, paper), 'forbidden') : remove(staff, paper));
  }

  // The first release's app sends this by default, and its unsent papers still do.
  const fromOldApp = await upload(winner, request, { kind: 'invoice', showsPrice: false });
  const own = await upload(staff, request, { kind: 'eway_bill' });
  assert.deepEqual(await kindsOpenedBy(staff, [fromOldApp, own]), ['eway_bill']);
  await remove(staff, own);
});

test("of the papers added before the award, the winner gets the goods' own and plain photos", async () => {
  const world = await createWorld(server);
  const [winner, loser] = world.transporters;
  const request = await world.closed(['50000', '52000']);
  const byDefault = await uploadEveryKind(world.director, request);
  const priced = await uploadEveryKind(world.director, request, { showsPrice: true });
  const unpriced = await uploadEveryKind(world.director, request, { showsPrice: false });
  assert.deepEqual(await kindsOpenedBy(winner, byDefault), []);

  await world.director.post(`/requests/${request.id}/award`, { quoteId: request.quotes[0].id });
  const plain = ['pod', 'invoice', 'eway_bill', 'photo'];
  assert.deepEqual(await kindsOpenedBy(winner, byDefault), plain);
  assert.deepEqual(await kindsOpenedBy(winner, unpriced), plain);
  assert.deepEqual(await kindsOpenedBy(winner, priced), ['invoice', 'eway_bill']);
  assert.equal((await world.detail(request, winner)).documents.length, 10);
  assert.deepEqual(await kindsOpenedBy(loser, byDefault), []);
});

test("each truck of a lot gets the goods' papers that were added before its own award", async () => {
  const world = await createWorld(server, { transporters: 3 });
  const { director, transporters } = world;
  const [first, last, loser] = transporters;
  const lot = await closedLot(world, 2, [
    ['50000', 1],
    ['51000', 1],
    ['52000', 1],
  ]);
  const early = await uploadEveryKind(director, lot, { showsPrice: true });
  await awardTrucks(world, lot, [1, 0, 0]);
  server.clock.advance(1000);
  const forTheRest = await uploadEveryKind(director, lot);
  await awardTrucks(world, lot, [0, 1, 0]);

  const [, linked] = await requestsOf(world, lot);
  const kinds = ['invoice', 'eway_bill'];
  for (const { documents } of [linked, await world.detail(linked, first)]) {
    assert.deepEqual(documents.map(({ kind }) => kind).sort(), kinds.toSorted());
  }
  for (const winner of [first, last]) assert.deepEqual(await kindsOpenedBy(winner, early), kinds);
  assert.deepEqual(await kindsOpenedBy(first, forTheRest), []);
  assert.deepEqual(await kindsOpenedBy(loser, early), []);
  await director.post(`/requests/${linked.id}/take-back`, { reason: 'No truck' });
  assert.deepEqual(await kindsOpenedBy(first, early), []);
});

test('a removed paper names who removed it, who sees their own reason, and the other side is told', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const staff = await addStaff(server, world.director);
  const request = await world.inTransit();
  await remove(staff, await upload(winner, request, { kind: 'photo' }), 'Blurred');
  await remove(winner, await upload(winner, request, { kind: 'lr' }), 'It says 48,000');

  const { documents } = await world.detail(request, staff);
  assert.deepEqual(
    documents.map(({ removedByName, removedReason }) => [removedByName, removedReason]),
    [
      [staff.user.name, 'Blurred'],
      [winner.user.name, undefined],
    ],
  );
  const entries = await staff.all(`/audit?requestId=${request.id}`);
  assert.deepEqual(
    entries.flatMap(({ after }) => after?.removedReason ?? []),
    ['Blurred'],
  );
  const { type, params } = (await inboxOf(staff, request)).at(-1);
  assert.deepEqual([type, params.kind, params.reason], ['paper_removed', 'lr', undefined]);
});

test("a job has its latest LR's number, which Staff without prices read and its sender corrects", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const staff = await addStaff(server, world.director);
  const request = await world.inTransit();
  const numberNow = async () => (await world.detail(request, staff)).award.lrNumber;
  const correct = (who, { id }, lrNumber) => who.patch(`/documents/${id}`, { lrNumber });

  await upload(winner, request, { kind: 'lr', lrNumber: ' vp/४५१२ ' });
  await upload(winner, request, { kind: 'lr' });
  const photo = await upload(winner, request, { kind: 'photo', lrNumber: '1' });
  assert.equal(await numberNow(), 'VP/4512');
  const second = await upload(winner, request, { kind: 'lr', lrNumber: '4531' });
  await correct(winner, second, '4513');
  assert.equal(await numberNow(), '4513');
  await refused(correct(staff, second, '1'), 'forbidden');
  await refused(correct(winner, photo, '1'), 'invalid', { field: 'lrNumber' });
  await refused(correct(winner, second, '1'.repeat(31)), 'too_long', { field: 'lrNumber' });
  await remove(winner, second);
  assert.equal(await numberNow(), 'VP/4512');
});

test('a PDF keeps its name, for those who may open it', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const staff = await addStaff(server, world.director);
  const request = await world.publish();
  const fields = { kind: 'photo', fileName: 'भाड़ा 35000.PDF' };
  const paper = await upload(world.director, request, fields, Buffer.from('%PDF-1.4\n%%EOF\n'));
  assert.equal(paper.fileName, 'भाड़ा 35000.pdf');
  await world.director.patch(`/documents/${paper.id}`, { showsPrice: true });
  const seen = [await world.detail(request, staff), await staff.all('/audit')];
  assert.doesNotMatch(JSON.stringify(seen), /35000\.pdf/);
});
