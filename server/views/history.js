import { print } from '../print/index.js';
import { allow, listOf, open, priceAccess, pricedTransporterSide } from './allow.js';
import { contact } from './company.js';
import { adjustmentFields, ledger, paymentFields } from './jobs.js';
import { quote } from './quotes.js';

// A transporter's own records. None of these names a rival or a rival's amount.

const own = (fields, nested) => allow([pricedTransporterSide, fields, nested]);
const town = open('town townHi');
const ROUTE = { pickup: town, drop: town };

export const partner = open('id name');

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

export const winRates = own('won decided', {
  routes: own('routeKey won decided', ROUTE),
  shippers: partner,
});

const BALANCE = '₹owed ₹toReturn ₹due ₹overdue unpaidSince ageDays jobCount';

export const money = listOf(
  allow(paymentFields, [pricedTransporterSide, 'number shipperName corrected', ROUTE]),
  [
    pricedTransporterSide,
    BALANCE,
    {
      shippers: own(`id name ${BALANCE}`),
      shipper: partner,
      contact,
      jobs: own('id requestId number truckNumber ₹amount ₹cost ₹paid deliveredAt endKind', {
        ...ROUTE,
        ledger,
      }),
    },
  ],
);

export const adjustments = listOf(
  allow(adjustmentFields, [pricedTransporterSide, 'number shipperName', ROUTE]),
);

const EARNED = '₹earned ₹received ₹pending jobCount';

export const earnings = own(`${EARNED} ₹tds from to year month firstYear`, {
  months: own(`month ${EARNED}`),
  shippers: own(`id name ${EARNED}`),
  routes: own(`routeKey ${EARNED}`, ROUTE),
});

const statement = allow([
  priceAccess,
  'language from to madeOn shipperName transporterName ₹opening ₹charged ₹paid ₹closing',
  {
    lines: open(
      `requestId number truckNumber day type kind ₹amount weightKg ₹ratePerTonne reference reason
       voidedByName ₹balance`,
      ROUTE,
    ),
  },
]);

const WRITERS = { pdf: 'statementPdf', csv: 'statementCsv' };

export async function statementFile(viewer, record) {
  const shown = statement(viewer, record);
  return {
    type: record.format,
    name: `statement-${shown.from}-to-${shown.to}.${record.format}`,
    content: await print(WRITERS[record.format], shown),
  };
}
