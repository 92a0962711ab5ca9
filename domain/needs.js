import { can } from './access.js';

/** Why a request waits for the shipper, the most pressing first, and who can do something about it. */
const PERMISSION_OF_NEED = {
  award: 'award',
  confirmation: 'watchShipments',
  truck: 'watchShipments',
  late: 'watchShipments',
  claim: 'managePayments',
  payment: 'managePayments',
};

export const NEEDS = Object.keys(PERMISSION_OF_NEED);
export const ANY_NEED = 'any';

export const needsOf = (user) => NEEDS.filter((need) => can(user, PERMISSION_OF_NEED[need]));
