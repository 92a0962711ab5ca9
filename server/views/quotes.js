import {
  allow,
  everyone,
  orAuthor,
  priceAccess,
  pricedTransporterSide,
  shipperSide,
} from './allow.js';
import { invite } from './company.js';

const isOwn = (viewer, quote) => quote.transporterCompanyId === viewer.companyId;

/** A record that does not say that it is unsealed counts as sealed. */
const mayReadAmounts = (viewer, quote) =>
  priceAccess(viewer) && (isOwn(viewer, quote) || (shipperSide(viewer) && quote.sealed === false));

const AMOUNTS = 'basis ₹amountTotal ₹ratePerTonne ₹ratePerKg ₹revisedFrom';

export const quote = allow(
  [everyone, 'id requestId transporterCompanyId status outdated createdAt'],
  [mayReadAmounts, `${AMOUNTS} truckCount`],
  [isOwn, 'createdBy createdByName'],
  [orAuthor(priceAccess, 'setAsideBy'), 'setAsideReason'],
);

export const rankingRow = allow(
  [
    shipperSide,
    `quoteId transporterCompanyId transporterName rank status revised isOffer isLowestAnyway
     createdAt truckCount spareCount lotRank`,
  ],
  [mayReadAmounts, AMOUNTS],
);

export const autoBid = allow([pricedTransporterSide, 'requestId ₹floor ₹step state']);

export const offer = allow(
  [everyone, 'requestId quoteId state madeAt'],
  [priceAccess, 'basis ₹amountTotal ₹ratePerTonne ₹ratePerKg'],
);

export const decline = allow(
  [everyone, 'id requestId transporterCompanyId reason createdAt'],
  [priceAccess, 'note'],
);

export const invitee = allow([
  shipperSide,
  'transporterCompanyId transporterName hasJoined isBlocked isLeftOut seenAt messagedAt phone requoteUntil',
  { decline, quote, offer, invite },
]);

export const invitation = allow(
  [everyone, 'transporterCompanyId seenAt declineReason', { offer }],
  [priceAccess, 'declineNote'],
);
