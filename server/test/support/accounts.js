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
