import { can } from './access.js';
import { isPositive } from './money.js';
import { canCancel, isAuction } from './requests.js';

// A request here is as the API gives it to the shipper's side.

const isIn =
  (...states) =>
  ({ state }) =>
    states.includes(state);
const hasQuotes = ({ quoteCount }) => quoteCount > 0;
const canBeAwarded = (request) => request.state === 'closed' && hasQuotes(request);

function hasPaymentToMake({ state, award }) {
  if (!award?.ledger) return false;
  if (state === 'in_transit') return isPositive(award.ledger.due);
  return state === 'delivered' && isPositive(award.ledger.owed);
}

/** Each step with who may take it and when, the most pressing first. */
const STEPS = [
  ['publish', 'manageRequests', isIn('draft')],
  ['watch', 'watchShipments', ({ live }) => live],
  ['share', 'watchShipments', isIn('open')],
  ['awardTrucks', 'award', (request) => canBeAwarded(request) && request.unawardedCount > 1],
  ['award', 'award', (request) => canBeAwarded(request) && !(request.unawardedCount > 1)],
  ['awardAgain', 'award', (request) => !hasQuotes(request) && request.takenBack?.length > 0],
  ['reopen', 'manageRequests', ({ canReopen }) => canReopen],
  ['call', 'watchShipments', isIn('awarded')],
  ['pay', 'managePayments', hasPaymentToMake],
  ['track', 'watchShipments', isIn('in_transit')],
  ['console', 'watchShipments', (r) => r.state === 'open' && isAuction(r) && !r.live],
  ['edit', 'manageRequests', isIn('open')],
  ['extend', 'manageRequests', isIn('open')],
  ['invite', 'manageRequests', isIn('open')],
  ['repeat', 'manageRequests', ({ publishedAt }) => Boolean(publishedAt)],
  ['takeBack', 'award', isIn('awarded')],
  ['cancel', 'manageRequests', canCancel],
];

export const mayTakeStep = (user, step) => can(user, STEPS.find(([name]) => name === step)[1]);

/** What this user can do with the request now. The first is its next step. */
export const stepsOn = (request, user) =>
  STEPS.filter(([, permission, applies]) => can(user, permission) && applies(request)).map(
    ([name]) => name,
  );
