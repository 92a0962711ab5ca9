import { DAY, instantOn } from '#domain/time.js';
import {
  adjust,
  answer,
  bill,
  claim,
  SAMPLE_BILLING,
  secondShipper,
  transfer,
} from './accounts.js';
import { createWorld } from './world.js';

/**
 * One transporter's 24 loads for two shippers, across a month's end. The figures were worked out
 * apart from the product's arithmetic.
 *
 * Sample Mills: 16 loads at 20,000.25 + 1,000 × n make 4,40,004.00. A claim of 3,000 is accepted for
 * 2,000 and 750.50 is deducted, so the freight is 4,41,253.50, of which 14,000 was paid ahead. Its
 * bill's balance of 4,27,253.50 is sent less 2% TDS and bounces. Then 4,00,000 is sent less 8,000.
 * Sample Agro: 8 loads at 31,111.11 make 2,48,888.88. It sends 1,00,050 less 1% TDS, which is 1,001.
 */
export async function playWorkedExample(server, year) {
  server.clock.set(instantOn(`${year}-06-30`, '00:00'));
  const mills = await createWorld(server, { transporters: 1 });
  const agro = await secondShipper(server, mills);
  const [me] = mills.transporters;
  await me.put('/billing', SAMPLE_BILLING);
  const requests = [];
  for (let n = 0; n < 16; n += 1) requests.push(await mills.delivered([`${20000 + 1000 * n}.25`]));
  const awardedInJune = await agro.awarded(['31111.11']);
  server.clock.advance(DAY);
  await agro.director.post(`/requests/${awardedInJune.id}/deliver`, { reason: 'It has come' });
  for (let n = 1; n < 8; n += 1) await agro.delivered(['31111.11']);

  await mills.pay(requests[0], '14000', { reference: 'ADV 1', paidOn: `${year}-06-30` });
  await answer(mills, await claim(me, requests[1], '3000'), { accept: true, amount: '2000' });
  await adjust(mills, requests[2], 'shortage', '-750.50');
  const issued = await bill(me, requests);

  server.clock.advance(20 * DAY);
  const bounced = await transfer(mills, '427253.50', { tdsPct: 2, reference: 'UTR 1' });
  await me.post(`/transfers/${bounced.id}/not-received`);
  await mills.director.post(`/transfers/${bounced.id}/void`, { reason: 'It bounced' });
  const sent = await transfer(mills, '400000', { tdsPct: 2, reference: 'UTR 2' });
  await transfer(agro, '100050', { tdsPct: 1, reference: 'UTR 3' });
  return { mills, agro, me, issued, sent };
}
