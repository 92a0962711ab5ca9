import { allow, listOf, open, priced, pricedShipperSide, shipperSide } from './allow.js';
import { place, ROUTE } from './company.js';
import { BALANCE } from './dues.js';
import { ledger } from './jobs.js';
import { transfer } from './transfers.js';

export const payables = listOf(
  priced(
    'id requestId number transporterCompanyId transporterName billNumber ₹cost ₹paid deliveredAt endKind',
    { pickup: place, drop: place, ledger },
  ),
);

export const payableTotals = priced(`${BALANCE} openClaimCount`, {
  transporters: open(`id name ${BALANCE}`),
  missingTransfers: transfer,
});

const SHEET = '₹carryOver ₹freight ₹paid ₹overpaid ₹balance';

export const monthSheet = allow(
  [shipperSide, 'month choice isFirstMonth'],
  [
    pricedShipperSide,
    `${SHEET} ₹leftover ₹owedOffSheet nextCursor`,
    { items: open(`id requestId number transporterName ${SHEET}`, ROUTE) },
  ],
);
