import { addDays, dayOf, HOUR, later, toInstant } from '#domain/time.js';
import { addTransporter, signUpDirector } from './people.js';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const SAMPLE_PNG = Buffer.from(ONE_PIXEL_PNG, 'base64');

export function paperForm(fields, bytes = SAMPLE_PNG) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([bytes]), 'paper.png');
  return form;
}

export const quote = (transporter, request, amount, extra) =>
  transporter.post(`/requests/${request.id}/quotes`, { basis: 'truck', amount, ...extra });

export const report = (transporter, request, status, extra) =>
  transporter.post(`/requests/${request.id}/trip-events`, { status, ...extra });

/** Makes the job's driver link, and gives the code that the driver calls with. */
export const driverCode = async (transporter, request) =>
  (await transporter.put(`/requests/${request.id}/driver-link`)).driverUrl.split('#')[1];

let trucksMade = 0;

/** Confirms a won job and gives it a new truck and driver. */
export async function dispatch(transporter, request) {
  trucksMade += 1;
  const number = `MH12AB${1000 + (trucksMade % 9000)}`;
  const truck = await transporter.post('/trucks', {
    number,
    type: '22 ft open',
    capacityKg: 12000,
  });
  const driver = await transporter.post('/drivers', { name: 'Sample Driver', phone: '9800000001' });
  await transporter.post(`/requests/${request.id}/confirm`);
  await transporter.put(`/requests/${request.id}/assignment`, {
    truckId: truck.id,
    driverId: driver.id,
  });
}

/**
 * A shipper with its transporters ("Sample Roadlines A", "B", ...), and short cuts to a request in
 * each state. Those past `publish` move `server.clock`, so they need a test server.
 */
export async function createWorld(server, { transporters: count = 2, companyName } = {}) {
  const director = await signUpDirector(server, companyName);
  const transporters = [];
  for (let index = 0; index < count; index += 1) {
    const letter = index < 26 ? String.fromCharCode(65 + index) : index;
    transporters.push(await addTransporter(server, director, `Sample Roadlines ${letter}`));
  }
  const product = await director.post('/products', { name: 'Cotton' });
  const consignee = await director.post('/consignees', {
    name: 'Sample Traders',
    address: 'Godown 4',
  });
  const now = () => server.clock?.now() ?? toInstant(Date.now());
  const today = () => dayOf(now());

  /** 10,000 kg from Vapi to Indore, sealed, closing in an hour, to every transporter. */
  const form = (changes) => ({
    productId: product.id,
    consigneeId: consignee.id,
    pickup: { text: 'Plot 12, GIDC', placeId: 'vapi-gj' },
    drop: { text: 'Godown 4', placeId: 'indore-mp' },
    weightKg: 10000,
    truckType: '22 ft open',
    loadDate: addDays(today(), 2),
    mode: 'sealed',
    deadline: later(now(), HOUR),
    terms: { advancePct: 70, balanceDays: 15, note: '' },
    invitedIds: transporters.map(({ companyId }) => companyId),
    publish: true,
    ...changes,
  });

  const publish = (changes) => director.post('/requests', form(changes));
  const auction = (changes) => publish({ mode: 'auction', auctionMinutes: 24 * 60, ...changes });
  const detail = (request, viewer = director) => viewer.get(`/requests/${request.id}`);
  const close = async (request) => server.clock.set((await detail(request)).closesAt);

  /** Each amount is quoted by the transporter at its position. The result has `quotes` too. */
  async function closed(amounts = ['50000'], changes = {}) {
    const request = await publish(changes);
    const quotes = [];
    for (const [index, amount] of amounts.entries()) {
      quotes.push(await quote(transporters[index], request, amount, { confirmLow: true }));
    }
    await close(request);
    return { ...request, quotes };
  }

  /** Won by the first transporter. */
  async function awarded(amounts, changes) {
    const request = await closed(amounts, changes);
    const award = { quoteId: request.quotes[0].id, reason: 'Sample reason' };
    await director.post(`/requests/${request.id}/award`, award);
    return request;
  }

  async function inTransit(amounts, changes) {
    const request = await awarded(amounts, changes);
    await dispatch(transporters[0], request);
    await report(transporters[0], request, 'loaded');
    return request;
  }

  async function delivered(amounts, changes) {
    const request = await inTransit(amounts, changes);
    await report(transporters[0], request, 'reached');
    return request;
  }

  const pay = (request, amount, extra) =>
    director.post(`/requests/${request.id}/payments`, { amount, paidOn: today(), ...extra });

  return {
    ...{ director, transporters, product, consignee, now, today, form, detail, close, pay },
    ...{ publish, auction, closed, awarded, inTransit, delivered },
  };
}
