import {
  billChoiceSchema,
  billFileSchema,
  billingSchema,
  billSchema,
} from '#domain/schemas/bill.js';
import { withReason } from '#domain/schemas/fields.js';
import { partyFilterSchema } from '#domain/schemas/history.js';
import { read, write } from '../http/declare.js';
import { listOf } from '../views/allow.js';
import * as views from '../views/bills.js';
import { billFile } from '../views/files.js';
import { describeBilling, saveBilling } from './billing.js';
import { billChoices, cancelBill, describeBill, issueBill } from './bills.js';
import { findBills } from './bills.sql.js';
import { listInAccount } from './bothSides.js';

export const billRoutes = [
  read('GET /billing', {
    summary: "The company's address, PAN, GSTIN and bank account, as its bills print them",
    permission: 'manageBilling',
    run: describeBilling,
    view: views.billing,
  }),
  write('PUT /billing', {
    summary: "Change those details. Only a transporter's founder may change its bank account",
    permission: 'manageBilling',
    input: billingSchema,
    run: saveBilling,
    view: views.billing,
  }),
  read('GET /bill-choices', {
    summary: 'The shippers with loads to bill, or with `shipperId` those loads and the next number',
    permission: 'billAndClaim',
    input: billChoiceSchema,
    run: billChoices,
    view: views.billChoices,
  }),
  write('POST /bills', {
    summary: "Issue a freight bill for one shipper's delivered loads",
    permission: 'billAndClaim',
    input: billSchema,
    run: issueBill,
    view: views.bill,
  }),
  read('GET /bills', {
    summary: 'Bills, newest first, with what is owed on each',
    permission: 'readStatements',
    input: partyFilterSchema,
    run: listInAccount(findBills),
    view: listOf(views.bill),
  }),
  read('GET /bills/:id', {
    summary: 'A bill with its parties and lines',
    permission: 'readStatements',
    run: describeBill,
    view: views.wholeBill,
  }),
  read('GET /bills/:id/file', {
    summary: 'A bill as a PDF',
    permission: 'readStatements',
    input: billFileSchema,
    download: true,
    run: describeBill,
    view: billFile,
  }),
  write('POST /bills/:id/cancel', {
    summary: 'Cancel a bill, so that its loads can be billed again',
    permission: 'billAndClaim',
    input: withReason,
    run: cancelBill,
    view: views.bill,
  }),
];
