import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import sharp from 'sharp';
import { MEGABYTE } from '#domain/limits.js';
import { DAY } from '#domain/time.js';
import { papersFolder } from '../../config/dataFolder.js';
import { createUploads, incomingFolder } from '../../middleware/upload.js';
import { refused } from '../support/client.js';
import { eventually, temporaryFolder } from '../support/processes.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, paperForm, quote, SAMPLE_PNG } from '../support/world.js';

const server = serverForFile();

const upload = (who, { id }, bytes, headers) =>
  who.post(`/requests/${id}/documents`, paperForm({ kind: 'photo' }, bytes), headers);
const ofSize = (bytes) => Buffer.concat([SAMPLE_PNG], bytes);
const incoming = () => fs.readdirSync(incomingFolder(server.config.dataDir), { recursive: true });
const partFiles = () => incoming().filter((name) => name.includes(path.sep));
const stored = () => fs.readdirSync(papersFolder(server.config.dataDir));

const HEAD = Buffer.concat([
  Buffer.from('--x\r\nContent-Disposition: form-data; name="kind"\r\n\r\nphoto\r\n'),
  Buffer.from('--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n'),
  SAMPLE_PNG,
]);

/** An upload on a weak signal: its first bytes are sent, and the rest only by `finish`. */
function beginUpload(who, { id }, headers) {
  const call = http.request(`${server.url}/api/requests/${id}/documents`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${who.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      ...headers,
    },
  });
  const answer = once(call, 'response').then(
    ([response]) => json(response),
    () => null,
  );
  call.write(HEAD);
  return { answer, finish: () => call.end('\r\n--x--'), hangUp: () => call.destroy() };
}

/** Makes the company's papers count as that large, which would take too long to send. */
const inflate = (paper, bytes) =>
  server.db.query('update documents set size = $2 where id = $1', [paper.id, bytes]);

test('an upload to no record, or of a stated size past the limit, is refused unread', async () => {
  const world = await createWorld(server);
  const [winner, loser] = world.transporters;
  const request = await world.awarded(['50000', '52000']);
  await refused(upload(winner, { id: randomUUID() }, ofSize(15 * MEGABYTE)), 'not_found');
  for (const [code, call] of [
    ['not_found', beginUpload(world.director, { id: randomUUID() })],
    ['not_found', beginUpload(loser, request)],
    ['file_too_large', beginUpload(winner, request, { 'Content-Length': 16 * MEGABYTE })],
  ]) {
    assert.equal((await call.answer).error.code, code);
    assert.deepEqual(incoming(), []);
    call.hangUp();
  }
});

test("a company's uploads stream to disk four at a time, and hold up no other's", async () => {
  const [busy, calm] = [await createWorld(server), await createWorld(server)];
  const [request, other] = [await busy.publish(), await calm.publish()];
  const calls = Array.from({ length: 129 }, () => beginUpload(busy.director, request));
  const first = await Promise.race(calls.map(({ answer }) => answer));
  assert.equal(first.error.code, 'rate_limited');
  await eventually(() => assert.equal(partFiles().length, 4));
  await upload(calm.director, other);
  assert.equal(partFiles().length, 4);

  calls.forEach(({ hangUp }) => hangUp());
  await eventually(() => upload(busy.director, request));
  await eventually(() => assert.deepEqual(incoming(), []));
  assert.equal((await busy.detail(request)).documents.length, 1);
  assert.doesNotMatch(server.logs.join(), /internal/);
});

test('a refused or repeated upload leaves no file behind', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const request = await world.awarded();
  const key = { 'Idempotency-Key': 'once' };
  const paper = await upload(winner, request, SAMPLE_PNG, key);
  const before = stored();

  assert.deepEqual(await upload(winner, request, SAMPLE_PNG, key), paper);
  await refused(upload(winner, request, ofSize(500), key), 'idempotency_key_reused');
  await refused(upload(winner, request, Buffer.alloc(0)), 'empty_file');
  await refused(upload(winner, request, ofSize(15 * MEGABYTE + 1)), 'file_too_large');
  const late = beginUpload(winner, request);
  await eventually(() => assert.equal(partFiles().length, 1));
  await world.director.post(`/requests/${request.id}/take-back`, { reason: 'No truck came' });
  late.finish();
  assert.equal((await late.answer).error.code, 'job_ended');
  assert.deepEqual([incoming(), stored()], [[], before]);
});

test('below the floor of free space a paper is refused and leaves nothing, and quotes go on', async (t) => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.publish();
  const { statfs } = fs.promises;
  t.mock.method(fs.promises, 'statfs', async (folder) => ({
    ...(await statfs(folder)),
    bavail: 9,
  }));
  await refused(upload(world.director, request), 'disk_full', { status: 503 });
  assert.deepEqual(incoming(), []);
  await quote(world.transporters[0], request, '50000');
});

test("a start removes a killed process's part-files, but not those another may be writing", async (t) => {
  const dataDir = temporaryFolder(t);
  const folder = incomingFolder(dataDir);
  for (const name of ['old', 'fresh']) fs.mkdirSync(path.join(folder, name), { recursive: true });
  const yesterday = new Date(Date.now() - DAY);
  fs.utimesSync(path.join(folder, 'old'), yesterday, yesterday);

  await createUploads({ config: { dataDir }, db: { engine: 'postgres' } });
  assert.deepEqual(fs.readdirSync(folder), ['fresh']);
  await createUploads({ config: { dataDir }, db: { engine: 'embedded' } });
  assert.deepEqual(fs.readdirSync(folder), []);
});

test('a company stores 100 MB until it has awarded a load, and then 2 GB a day', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director } = world;
  const drafts = [];
  for (let count = 0; count < 4; count += 1) drafts.push(await world.publish({ publish: false }));
  const first = await upload(director, drafts[0]);
  await inflate(first, 100 * MEGABYTE - 1000);
  const together = await Promise.allSettled(
    drafts.map((one) => upload(director, one, ofSize(1000))),
  );
  assert.equal(together.filter(({ value }) => value).length, 1);
  await director.post(`/documents/${first.id}/remove`, { reason: 'It stays on the disk' });
  await refused(upload(director, drafts[0]), 'paper_quota', {
    status: 413,
    params: { limit: 100 },
  });

  const request = await world.awarded();
  server.clock.advance(DAY);
  await inflate(await upload(director, request), 2048 * MEGABYTE - 1000);
  await upload(director, request, ofSize(1000));
  await refused(upload(director, request), 'daily_paper_quota', { status: 429 });
  await upload(world.transporters[0], request);
  server.clock.advance(DAY);
  await upload(director, request);
});

const HEIC = fs.readFileSync(new URL('../fixtures/red-and-blue.heic', import.meta.url));
const COLOURS = { red: [200, 30, 30], blue: [30, 30, 200], white: [255, 255, 255] };

async function scanOf(colours, compression = 'lzw') {
  const pageOf = ([r, g, b]) =>
    sharp({ create: { width: 40, height: 60, channels: 3, background: { r, g, b } } }).png();
  const pages = await Promise.all(colours.map((name) => pageOf(COLOURS[name]).toBuffer()));
  const scan = pages.length > 1 ? sharp(pages, { join: { animated: true } }) : sharp(pages[0]);
  return scan.tiff({ compression }).toBuffer();
}

/** The colours of a JPEG's left and right edge. */
async function coloursOf(jpeg) {
  const row = await sharp(jpeg).resize(8, 1, { fit: 'fill' }).raw().toBuffer();
  const nameOf = (pixel) =>
    Object.keys(COLOURS).find((name) =>
      COLOURS[name].every((v, at) => Math.abs(v - pixel[at]) < 30),
    );
  return [nameOf(row), nameOf(row.subarray(-3))];
}

test("an iPhone's photo and a scanner's pages become what any browser shows", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.awarded();
  async function asShipperGetsIt(bytes) {
    const { id, size } = await upload(world.transporters[0], request, bytes);
    const { body, headers } = await world.director.call('GET', `/documents/${id}/file`);
    assert.equal(body.length, size);
    return [headers.get('content-type'), body];
  }

  const [photoType, photo] = await asShipperGetsIt(HEIC);
  assert.deepEqual([photoType, await coloursOf(photo)], ['image/jpeg', ['red', 'blue']]);
  const [pageType, page] = await asShipperGetsIt(await scanOf(['blue'], 'jpeg'));
  assert.deepEqual([pageType, await coloursOf(page)], ['image/jpeg', ['blue', 'blue']]);

  const fax = sharp(await scanOf(['white'])).toColourspace('b-w');
  const [faxType, faxed] = await asShipperGetsIt(
    await fax.tiff({ compression: 'ccittfax4', bitdepth: 1 }).toBuffer(),
  );
  assert.deepEqual([faxType, await coloursOf(faxed)], ['image/png', ['white', 'white']]);

  const [type, pdf] = await asShipperGetsIt(await scanOf(['red', 'white', 'blue']));
  const pictures = [...pdf.toString('latin1').matchAll(/\xff\xd8\xff.*?\xff\xd9\nendstream/gs)];
  const pages = await Promise.all(pictures.map(([one]) => coloursOf(Buffer.from(one, 'latin1'))));
  assert.deepEqual(
    [type, pages.map(([left]) => left)],
    ['application/pdf', ['red', 'white', 'blue']],
  );
  assert.match(pdf.toString('latin1'), /\/Count 3\n/);
});

test('a photo or scan that is cut off, or has too many pages, is refused by its cause', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.publish();
  const send = (bytes) => upload(world.director, request, bytes);
  await refused(send(HEIC.subarray(0, 200)), 'unsupported_file', { field: 'file' });
  await refused(send((await scanOf(['red'])).subarray(0, 60)), 'unsupported_file');
  const long = await scanOf(Array(31).fill('white'));
  await refused(send(long), 'too_many_pages', { params: { limit: 30 } });
  assert.deepEqual(incoming(), []);
});
