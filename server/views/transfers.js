import { open, priced } from './allow.js';
import { bank } from './bills.js';
import { partner, ROUTE } from './company.js';
import { ledger } from './jobs.js';

const FIELDS = `id shipperCompanyId shipperName transporterCompanyId transporterName ₹amount tdsPct
  ₹tds ₹net lineCount paidOn method reference state replacesId replacementId recordedByName
  createdAt notReceivedAt voidedByName voidedAt voidReason`;

const lines = open('id requestId awardId number billNumber ₹amount ₹tds', ROUTE);

export const transfer = priced(FIELDS, { lines, replacement: open(FIELDS, { lines }) });

export const transferChoices = priced('tdsPct bankChangedAt', {
  transporters: open('id name ₹owed ₹due'),
  transporter: partner,
  bill: open('id number'),
  replaces: open(FIELDS),
  bank,
  items: open('id requestId number billNumber deliveredAt endKind ₹suggested', {
    ...ROUTE,
    ledger,
  }),
});
