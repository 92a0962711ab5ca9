import { allow, listOf, pricedShipperSide, shipperSide } from './allow.js';
import { place } from './company.js';
import { ledger } from './jobs.js';

const priced = (fields, nested) => allow([pricedShipperSide, fields, nested]);
const ROUTE = { pickup: place, drop: place };

export const payables = listOf(
  priced('id requestId number transporterCompanyId transporterName cost paid deliveredAt endKind', {
    ...ROUTE,
    ledger,
  }),
);

const TOTAL = 'owed toReturn due overdue unpaidSince ageDays jobCount';
export const payableTotals = priced(TOTAL, { transporters: priced(`id name ${TOTAL}`) });

export const monthSheet = allow(
  [shipperSide, 'month choice isFirstMonth'],
  [pricedShipperSide, 'leftover carryOver freight paid overpaid balance owedOffSheet'],
);

const ON_TIME = 'deliveredCount onTimeCount';
const FIGURES = [
  [shipperSide, `month ${ON_TIME} closedCount quoteCount unquotedCount quotesPerRequest`],
  [pricedShipperSide, 'spend loadCount'],
];

export const analytics = allow(
  ...FIGURES,
  [
    shipperSide,
    '',
    { months: allow(...FIGURES), transporters: allow([shipperSide, `id name ${ON_TIME}`]) },
  ],
  [pricedShipperSide, '', { routes: priced('routeKey loadCount ratePerKg', ROUTE) }],
);
