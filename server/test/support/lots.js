import { quote } from './world.js';

/** A closed request for several trucks. The transporter at each position offers `[amount, trucks]`. */
export async function closedLot(world, truckCount, offers, changes) {
  const request = await world.publish({ truckCount, ...changes });
  const quotes = [];
  for (const [index, [amount, trucks]] of offers.entries()) {
    const extra = { truckCount: trucks, confirmLow: true };
    quotes.push(await quote(world.transporters[index], request, amount, extra));
  }
  await world.close(request);
  return { ...request, quotes };
}

/** Gives the transporter at each position that many trucks. */
export function awardTrucks({ director }, { id, quotes }, counts, extra) {
  const lines = counts
    .map((truckCount, index) => ({ quoteId: quotes[index].id, truckCount }))
    .filter(({ truckCount }) => truckCount > 0);
  return director.post(`/requests/${id}/award-trucks`, { lines, ...extra });
}

/** The lot's requests as the Director sees them, in order of number. */
export async function requestsOf({ detail }, lot) {
  const first = await detail(lot);
  const linked = first.linkedRequests.map(({ requestId }) => detail({ id: requestId }));
  return [first, ...(await Promise.all(linked))];
}
