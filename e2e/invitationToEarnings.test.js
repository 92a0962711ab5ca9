import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { chooseFile } from './support/outside.js';
import { sheetsClosed } from './support/page.js';

const { server, open } = await startApp();

async function sendPaper(phone, button) {
  await phone.tap(button);
  await chooseFile(phone, 'फ़ोटो खींचें');
  await phone.tap('भेजें');
  await sheetsClosed(phone);
}

async function addInPlace(phone, button, fields) {
  await phone.tap(button);
  for (const [label, text] of Object.entries(fields)) await phone.type(label, text);
  await phone.tap('सेव करें');
  await sheetsClosed(phone);
}

test('a transporter goes from invitation to settled earnings in Hindi, with the network cut on the road', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const phone = await open('/jobs', { as: world.transporters[0], language: 'hi' });
  await phone.untilLive();
  const request = await world.publish();

  await phone.tap(/भाड़ा बताएँ.*#|#.*भाड़ा बताएँ/s);
  await phone.type('आपका भाड़ा', '५० हज़ार');
  await phone.tap('भाड़ा भेजें');
  await phone.see('दर्ज हो गया');

  await world.close(request);
  const { ranking } = await world.detail(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId: ranking[0].quoteId });
  await phone.see('भाड़ा ₹50,000');
  await phone.tap('काम पक्का करें');
  await addInPlace(phone, 'गाड़ी जोड़ें', { 'गाड़ी नंबर': 'mh-12 ab 1234', 'कितना माल आता है': '12 टन' });
  await addInPlace(phone, 'ड्राइवर जोड़ें', {
    'ड्राइवर का नाम': 'Sample Driver 1',
    'ड्राइवर का मोबाइल नंबर': '09876543210',
  });
  await phone.tap('गाड़ी की जानकारी भेजें');
  await phone.tap('लोड हो गई');
  await phone.see('दर्ज हो गया');
  await world.pay(request, '35000');
  await phone.see('₹15,000');

  await phone.goOffline();
  await sendPaper(phone, 'बिल्टी भेजें');
  await phone.tap('रास्ते में');
  await phone.tap('पहुँच गई');
  await sendPaper(phone, 'पहुँच की रसीद भेजें');
  await phone.see('भेजना बाकी');
  assert.equal((await world.detail(request)).tripStatus, 'loaded');

  await phone.goOnline();
  await phone.seeNo(/भेजना बाकी|जा रहा है/);
  const { tripEvents, documents } = await world.detail(request);
  assert.deepEqual(
    tripEvents.map(({ status }) => status),
    ['loaded', 'on_way', 'reached'],
  );
  assert.deepEqual(
    documents.map(({ kind }) => kind),
    ['lr', 'pod'],
  );

  await world.pay(request, '14500');
  await world.pay(request, '500', { method: 'tds' });
  await phone.see('हिसाब चुकता');
  await phone.tap('वापस');
  await phone.see('सब काम निपट गए');
  await phone.tap(/प्रोफ़ाइल/);
  await phone.tap('कमाई');
  await phone.see(/की कमाई/);
  await phone.see(/मिल गया\s*₹50,000|₹50,000\s*मिल गया/);
  await phone.see('₹500 TDS मिलाकर');
  await phone.see(/लेना है\s*₹0|₹0\s*लेना है/);
});
