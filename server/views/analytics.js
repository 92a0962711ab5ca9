import { allow, open, pricedShipperSide, shipperSide } from './allow.js';
import { place } from './company.js';

const ON_TIME = 'deliveredCount onTimeCount';
const FIGURES = [
  [shipperSide, `month ${ON_TIME} closedCount quoteCount unquotedCount quotesPerRequest`],
  [pricedShipperSide, '₹spend loadCount'],
];

export const analytics = allow(
  ...FIGURES,
  [
    shipperSide,
    '',
    { months: allow(...FIGURES), transporters: allow([shipperSide, `id name ${ON_TIME}`]) },
  ],
  [
    pricedShipperSide,
    '',
    { routes: open('routeKey loadCount ₹ratePerKg', { pickup: place, drop: place }) },
  ],
);
