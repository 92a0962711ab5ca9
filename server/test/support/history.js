import { later, SECOND } from '#domain/time.js';
import { answer, bill, claim, refund, SAMPLE_BILLING, transfer } from './accounts.js';
import { eventually } from './processes.js';
import { createWorld, paperForm, quote } from './world.js';

/** Gives a test server a short past with auctions, revisions, payments, corrections and papers. */
export async function makeHistory(server) {
  const world = await createWorld(server, { companyName: 'नमूना "Sample" Mills \\ 1' });
  const { director, transporters } = world;
  const [first, second] = transporters;
  const reason = 'Sample reason';

  const auction = await world.auction();
  await quote(first, auction, '52000');
  await quote(first, auction, '51000');
  const slip = await quote(second, auction, '5000');
  await director.post(`/quotes/${slip.id}/set-aside`, { reason });
  await quote(second, auction, '50000');

  const revised = await world.closed(['4800', '49000']);
  await director.post(`/quotes/${revised.quotes[0].id}/set-aside`, { reason });
  await quote(first, revised, '48000');

  const backedOut = await world.awarded(['47000', '47500']);
  await world.pay(backedOut, '10000');
  await first.post(`/requests/${backedOut.id}/back-out`, { reason });

  const cancelled = await world.awarded(['46000']);
  await director.post(`/requests/${cancelled.id}/cancel`, { reason });

  const delivered = await world.delivered(['50000.55', '53000']);
  const papers = `/requests/${delivered.id}/documents`;
  const paper = await first.post(papers, paperForm({ kind: 'lr' }));
  const misplaced = await first.post(papers, paperForm({ kind: 'other' }));
  await director.post(`/documents/${misplaced.id}/remove`, { reason });
  const payment = await world.pay(delivered, '20000');
  const replacement = { amount: '25000', paidOn: world.today() };
  await director.post(`/payments/${payment.id}/void`, { reason, replacement });
  const detention = { kind: 'detention', amount: '1500', reason };
  await director.post(`/requests/${delivered.id}/adjustments`, detention, {
    'Idempotency-Key': 'detention',
  });

  await refund(world, backedOut, '4000');
  await answer(world, await claim(first, delivered, '900'), { accept: true, amount: '700' });
  await first.put('/billing', SAMPLE_BILLING);
  await first.post(`/bills/${(await bill(first, [delivered])).id}/cancel`, { reason });
  await bill(first, [delivered]);
  const sent = await transfer(world, '9000', { tdsPct: 2 });
  await director.post(`/transfers/${sent.id}/void`, {
    reason,
    replacement: { ...replacement, amount: '9500' },
  });

  return { ...world, delivered, paper };
}

/** For a server whose clock cannot be moved: quotes just before a near deadline, and waits for it. */
export async function awardInRealTime(world, amount) {
  const { id: quoteId, requestId } = await eventually(async () => {
    const request = await world.publish({ deadline: later(world.now(), 2 * SECOND) });
    return quote(world.transporters[0], request, amount);
  });
  await eventually(() => world.director.post(`/requests/${requestId}/award`, { quoteId }));
  return { id: requestId };
}
