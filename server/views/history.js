import { merged } from '../merged.js';
import { after, allow, listOf, pricedTransporterSide } from './allow.js';
import { partner, ROUTE } from './company.js';
import { quote } from './quotes.js';

// A transporter's own records. None of these names a rival or a rival's amount.

const own = (fields, nested) => allow([pricedTransporterSide, fields, nested]);

const bid = own(
  `requestId number shipperCompanyId shipperName productName weightKg truckType loadDate mode state
   invitedAt outcome finalRank basis ₹amountTotal ₹ratePerTonne ₹ratePerKg quotesSent
   declineReason declineNote endReason cancelCause truckNumber driverName`,
  { ...ROUTE, quotes: quote },
);

export const bids = listOf(bid, [
  pricedTransporterSide,
  '',
  { recentWinRate: own('won decided'), shippers: partner },
]);

const QUOTING = `quoteCount won decided averageRank ₹averageQuoted ₹averageWon ₹lowestWon ₹highestWon
  ₹lastWon`;

export const route = listOf(bid, [
  pricedTransporterSide,
  '',
  { ...ROUTE, overall: own(QUOTING), months: own(`month ${QUOTING}`) },
]);

export const winRates = own('won decided', {
  routes: own(`routeKey requestId ${QUOTING}`, ROUTE),
  shippers: partner,
});

/** The API calls what is owed on earned jobs `pending`. */
const earned = (fields, nested) =>
  after(
    (row) => merged(row, { pending: row.owed }),
    own(`₹earned ₹received ₹pending jobCount ${fields}`, nested),
  );

export const earnings = earned('₹tds from to year month firstYear', {
  months: earned('month'),
  shippers: earned('id name'),
  routes: earned('routeKey', ROUTE),
  withholders: own('id name ₹tds', { quarters: own('quarter ₹tds') }),
});
