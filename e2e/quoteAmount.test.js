import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApp } from './support/app.js';
import { giveRouteAHistory, inviterOn, quotesOf, sendQuote } from './support/quoting.js';

const { server, open } = await startApp();
const invited = inviterOn(server, open);

test('the field reads amounts as people type them, and explains those it cannot', async () => {
  const { world, request, phone } = await invited();
  for (const [typed, words] of [
    ['50,000', 'Fifty thousand rupees ·'],
    ['50000.5', 'Fifty thousand rupees and fifty paise'],
    [' 50 000 ', 'Fifty thousand rupees ·'],
    ['₹1,25,000/-', 'One lakh twenty-five thousand rupees'],
    ['Rs. 48500', 'Forty-eight thousand five hundred rupees'],
    ['125,000', 'One lakh twenty-five thousand rupees'],
    ['४५०००', 'Forty-five thousand rupees'],
    ['1.2 lakh', 'One lakh twenty thousand rupees'],
    ['45k', 'Forty-five thousand rupees'],
    ['45 हज़ार', 'Forty-five thousand rupees'],
  ]) {
    await phone.type('Your price', typed);
    await phone.see(words);
  }
  for (const [typed, cause] of [
    ['45000+toll', 'with toll and other charges included'],
    ['-500', "can't be below zero"],
    ['0', "can't be zero"],
    ['', 'Fill this in'],
    ['5,50', 'Did you mean 5.50?'],
    ['50.000', 'Did you mean 50,000?'],
  ]) {
    await sendQuote(phone, typed);
    await phone.see(cause);
  }
  await phone.tap('Use 50,000');
  await phone.see('= ₹5.00/kg');

  await phone.tap('Per kg');
  await sendQuote(phone, '1.565');
  await phone.tap('Use ₹1,565/tonne');
  await phone.see('= ₹15,650');

  await phone.tap('Whole truck');
  await phone.type('Your price', '1500/ton');
  await phone.see('= ₹15,000');
  await sendQuote(phone, '3500');
  await phone.see('Did you mean ₹3,500/tonne (₹35,000)?');
  await phone.tap('Change to ₹3,500/tonne');
  await phone.see('= ₹35,000');
  await phone.tap('Whole truck');

  await sendQuote(phone, '45');
  await phone.tap('Change to ₹45,000');
  await phone.see('= ₹4.50/kg');
  await phone.tap('Per kg');
  await sendQuote(phone, '50000');
  await phone.tap('Change to ₹50,000');
  assert.deepEqual(await quotesOf(world, request), []);
  await phone.tap('Send quote');
  await phone.see(/Received/);
  assert.deepEqual(await quotesOf(world, request), [['50000.00', 'active']]);
});

test('3.50 a kg against a median of 6.00 asks first, and cancelling sends nothing', async () => {
  const { world, request, phone } = await invited(giveRouteAHistory);
  await phone.tap('Per kg');
  await sendQuote(phone, '3.50');
  await phone.see('This is far below the usual rate');
  await phone.tap('Cancel');
  assert.equal(await phone.field('Your price').inputValue(), '3.50');
  assert.deepEqual(await quotesOf(world, request), []);

  await phone.tap('Send quote');
  await phone.tap('Send ₹35,000');
  await phone.see(/Received/);
  assert.deepEqual(await quotesOf(world, request), [['35000.00', 'active']]);
});

test('a dialog that is answered after the close sends nothing, and says so', async () => {
  const { world, request, phone } = await invited(giveRouteAHistory);
  await sendQuote(phone, '35000');
  await phone.see('This is far below the usual rate');
  await world.close(request);
  await phone.tap('Send ₹35,000');
  await phone.see('Missed');
  await phone.see('Not sent: ₹35,000');
  await phone.see('Quoting has closed for this load.');
  assert.deepEqual(await quotesOf(world, request), []);
});
