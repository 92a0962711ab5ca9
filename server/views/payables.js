import { allow, listOf, pricedShipperSide, shipperSide } from './allow.js';
import { place } from './company.js';
import { ledger } from './jobs.js';

const priced = (fields, nested) => allow([pricedShipperSide, fields, nested]);

export const payables = listOf(
  priced(
    'id requestId number transporterCompanyId transporterName ₹cost ₹paid deliveredAt endKind',
    {
      pickup: place,
      drop: place,
      ledger,
    },
  ),
);

const TOTAL = '₹owed ₹toReturn ₹due ₹overdue unpaidSince ageDays jobCount';
export const payableTotals = priced(TOTAL, { transporters: priced(`id name ${TOTAL}`) });

export const monthSheet = allow(
  [shipperSide, 'month choice isFirstMonth'],
  [pricedShipperSide, '₹leftover ₹carryOver ₹freight ₹paid ₹overpaid ₹balance ₹owedOffSheet'],
);
