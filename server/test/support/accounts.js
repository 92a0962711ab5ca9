import { link } from './people.js';
import { createWorld } from './world.js';

/** Another shipper's world, whose only transporter is the first of `world`. */
export async function secondShipper(server, world, companyName = 'Sample Agro') {
  const other = await createWorld(server, { transporters: 0, companyName });
  await link(other.director, world.transporters[0]);
  other.transporters.push(world.transporters[0]);
  return other;
}

export const adjust = ({ director }, request, kind, amount, extra) =>
  director.post(`/requests/${request.id}/adjustments`, {
    kind,
    amount,
    reason: 'Agreed',
    ...extra,
  });

/** With `amount` it corrects the payment, and without it undoes it. */
export const voidPayment = ({ director }, payment, reason, amount) =>
  director.post(`/payments/${payment.id}/void`, {
    reason,
    replacement: amount && { amount, paidOn: payment.paidOn },
    confirmOver: true,
  });

/** The lines of the CSV statement with another company, without its heading. */
export async function statementLines(viewer, other, query = '') {
  const file = await viewer.get(`/statements/${other.companyId}?format=csv&language=en&${query}`);
  return String(file).split('\r\n').slice(1, -1);
}

/** A line's freight, paid and balance. */
export const amountsOf = (line) => line.split(',').slice(-3);

export const only = (record, names) =>
  Object.fromEntries(names.split(' ').map((name) => [name, record[name]]));

export const transfer = ({ director, transporters, today }, amount, extra) =>
  director.post('/transfers', {
    transporterId: transporters[0].companyId,
    amount,
    paidOn: today(),
    ...extra,
  });

export const refund = ({ director, today }, request, amount, extra) =>
  director.post(`/requests/${request.id}/refunds`, { amount, paidOn: today(), ...extra });

export const claim = (transporter, request, amount, extra) =>
  transporter.post(`/requests/${request.id}/claims`, {
    kind: 'detention',
    amount,
    reason: 'Waited two days',
    ...extra,
  });

export const answer = ({ director }, { id }, body) => director.post(`/claims/${id}/answer`, body);

export const bill = (transporter, requests, extra) =>
  transporter.post('/bills', { requestIds: requests.map(({ id }) => id), ...extra });

/** Made up, with a right check character. */
export const SAMPLE_BILLING = {
  address: 'Sample Transport Nagar, Vapi 396195',
  gstin: '24AAAAA0000A1Z8',
  bank: { accountName: 'Sample Roadlines', accountNumber: '000012345678', ifsc: 'SAMP0000001' },
};
