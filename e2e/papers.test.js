import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addStaff } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld, paperForm } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { chooseFile, fileSavedBy } from './support/outside.js';
import { sheetsClosed } from './support/page.js';

const { server, open } = await startApp();

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

/** A camera-sized JPEG of noise, which compresses as badly as any photo can. */
async function largePhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 600 });
    const image = new ImageData(canvas.width, canvas.height);
    image.data.forEach((_, at) => (image.data[at] = at % 4 === 3 ? 255 : (at * at) % 251));
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('a photo is shrunk before it is sent, and the shipper opens it and removes it with a reason', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.delivered();
  const phone = await open(`/requests/${request.id}`, { as: world.transporters[0] });
  const buffer = await largePhoto(phone.page);
  await phone.tap('Send the proof of delivery');
  await chooseFile(phone, 'Take a photo', { name: 'pod.jpg', mimeType: 'image/jpeg', buffer });
  await phone.tap('Send');

  const desk = await open(`/requests/${request.id}`, { as: world.director });
  await desk.tap(/Proof of delivery/);
  const picture = desk.page.getByRole('dialog').locator('img');
  assert.equal(await picture.evaluate((img) => img.decode().then(() => img.naturalWidth)), 1800);
  const [paper] = (await world.detail(request)).documents;
  assert.ok(paper.size < buffer.length / 2);

  await desk.screenshot('paper-sheet');
  await desk.tap('Open full screen: Proof of delivery');
  const full = desk.page.getByTestId('picture').locator('> *');
  assert.equal((await full.boundingBox()).width, 360);
  await desk.tap('Zoom in');
  await desk.page.mouse.move(250, 300);
  await desk.page.mouse.down();
  await desk.page.mouse.move(150, 300, { steps: 4 });
  await desk.page.mouse.up();
  await eventually(async () => {
    const { x, width } = await full.boundingBox();
    assert.deepEqual([x, width], [-280, 720]);
  });
  await desk.screenshot('paper-full-screen');
  await desk.tap('Close');

  await desk.tap('Remove paper');
  await desk.tap('It belongs to another load');
  await phone.see('Removed by Sample Director · It belongs to another load');
  await phone.control('Send the proof of delivery').waitFor();
  assert.equal(await phone.control(/^\W*Proof of delivery/).count(), 0);
});

test('Staff without prices cannot open a paper that shows a price, until it is marked as showing none', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  const [owner] = world.transporters;
  const bill = await owner.post(
    `/requests/${request.id}/documents`,
    paperForm({ kind: 'freight_bill' }, PDF),
  );
  const staff = await addStaff(server, world.director);
  const desk = await open(`/requests/${request.id}`, { as: staff });
  await desk.see('Needs price access');
  await desk.tap(/Freight bill/);
  await desk.see('This paper shows a price.');
  assert.equal(await desk.control(/Save or share|Shows a price|Remove paper/).count(), 0);
  assert.equal((await staff.call('GET', `/documents/${bill.id}/file`)).status, 403);

  const phone = await open(`/requests/${request.id}`, { as: owner });
  await phone.tap(/Freight bill/);
  await phone.tap(/Shows a price/);
  const saved = await fileSavedBy(desk, 'Save or share');
  assert.match(saved.suggestedFilename(), /freight_bill.*\.pdf$/);
  assert.deepEqual(await readFile(await saved.path()), PDF);
});

test('Staff add a paper, and a file that is no photo or PDF is refused with the cause', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  const desk = await open(`/requests/${request.id}`, {
    as: await addStaff(server, world.director),
  });
  await desk.tap('Add a paper');
  const named = { name: 'bill.pdf', mimeType: 'application/pdf' };
  await chooseFile(desk, 'Choose a file', { ...named, buffer: Buffer.alloc(0) });
  await desk.see('This file is empty.');
  await chooseFile(desk, 'Choose a file', { ...named, buffer: Buffer.from('<html>') });
  await desk.see("This file can't be read. Send a photo, a scan or a PDF.");
  await chooseFile(desk, 'Choose a file', {
    name: 'eway.pdf',
    mimeType: 'application/pdf',
    buffer: PDF,
  });
  await desk.tap('Send');
  await desk.see('Fill this in.');
  await desk.tap('E-way bill');
  await desk.tap('Send');
  await sheetsClosed(desk);
  await desk.see('eway.pdf');

  await eventually(async () => {
    const { documents } = await world.detail(request, world.transporters[0]);
    assert.deepEqual(
      documents.map(({ kind, showsPrice }) => [kind, showsPrice]),
      [['eway_bill', true]],
    );
  });
});

test("an LR from an iPhone goes with its number, which Staff read, and shows in the Director's browser", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  const phone = await open(`/requests/${request.id}`, {
    as: world.transporters[0],
    language: 'hi',
  });
  const buffer = await readFile(
    new URL('../server/test/fixtures/red-and-blue.heic', import.meta.url),
  );
  await phone.tap('बिल्टी भेजें');
  await chooseFile(phone, 'फ़ाइल चुनें', { name: 'IMG_1.HEIC', mimeType: 'image/heic', buffer });
  await phone.type('बिल्टी नंबर', 'vp/४५१२');
  await phone.screenshot('paper-lr-number');
  await phone.tap('भेजें');

  const staff = await open(`/requests/${request.id}`, {
    as: await addStaff(server, world.director),
  });
  await staff.see('LR (bilty) · No. VP/4512');
  const desk = await open(`/requests/${request.id}`, { as: world.director });
  await desk.tap(/LR \(bilty\)/);
  const picture = desk.page.getByRole('dialog').locator('img');
  assert.equal(await picture.evaluate((img) => img.decode().then(() => img.naturalWidth)), 128);
  await desk.screenshot('paper-lr');
  await desk.tap('Change');
  await desk.type('LR number', 'VP/4521');
  await desk.tap('Save');
  await staff.see('LR (bilty) · No. VP/4521');
});
