// everyScreen.test.js is worth only as much as its detectors, so each is shown a planted fault.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { inspect } from './support/inspection/inspect.js';

const { server, open } = await startApp();
const { transporters } = await createWorld(server);

const PLANTED = [
  ['<p>Send quote</p>', /^untranslated: Send quote/],
  ['<button aria-label="Close" style="height: 48px"></button>', /^untranslated: Close/],
  ['<p>jobs.emptyTitle</p>', /^leaked code/],
  ['<p>वजह: no_truck</p>', /^leaked code/],
  ['<p>₹NaN</p>', /^leaked code/],
  ['<p>undefined किलो</p>', /^leaked code/],
  ['<p>{{count}} लोड</p>', /^leaked code/],
  ['<p style="height: 8px; overflow: hidden">भाड़ा</p>', /^clipped/],
  [
    '<p style="width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">भाड़ा भेजें अभी</p>',
    /^clipped/,
  ],
  ['<p style="margin-left: 350px; white-space: nowrap">भाड़ा भेजें</p>', /^clipped/],
  ['<p style="width: 30px; overflow-wrap: anywhere">₹1,04,500</p>', /^broken across lines/],
  ['<p>भाड़ा</p><p style="margin-top: -30px">गाड़ी</p>', /^overlapping/],
  ['<p style="color: #ccc">भाड़ा</p>', /^axe color-contrast/],
  ['<button style="width: 48px; height: 48px"></button>', /^axe button-name/],
];

function plant(html) {
  document.getElementById('planted')?.remove();
  const style =
    'position: fixed; inset: 300px 0 auto; background: white; font-family: NotoSansDevanagari_400Regular';
  document.body.insertAdjacentHTML('beforeend', `<div id="planted" style="${style}">${html}</div>`);
}

test('each detector finds its planted fault, and none on the screen without it', async () => {
  const phone = await open('/join', { as: transporters[0], language: 'hi' });
  const { faults } = await inspect(phone, 'hi');
  assert.deepEqual(await faults(), []);
  for (const [html, fault] of PLANTED) {
    await phone.page.evaluate(plant, html);
    assert.match((await faults()).join('\n'), new RegExp(fault, 'm'), html);
  }
});

test('Hindi is found on an English screen, and a console error is kept', async () => {
  const phone = await open('/join', { as: transporters[0] });
  const { faults } = await inspect(phone, 'en');
  await phone.page.evaluate(plant, '<p>भाड़ा</p>');
  await phone.page.evaluate(() => console.error('Planted'));
  assert.deepEqual(await faults(), ['untranslated: भाड़ा']);
  assert.match(phone.faults.splice(0).join(), /^Planted/);
});
