import { page } from '#domain/schemas/fields.js';
import { paymentFilterSchema, sheetChoiceSchema } from '#domain/schemas/payment.js';
import { read, write } from '../http/declare.js';
import * as views from '../views/payables.js';
import { chooseMonthSheet, describeMonthSheet } from './monthSheets.js';
import { listPayables, totalPayables } from './payables.js';

export const payableRoutes = [
  read('GET /payments', {
    summary: 'Loads that are unpaid (the default) or overdue, oldest first, or paid, newest first',
    permission: 'readPayments',
    input: paymentFilterSchema,
    run: listPayables,
    view: views.payables,
  }),
  read('GET /payments/totals', {
    summary: 'What is owed, due and overdue, in all and to each transporter',
    permission: 'readPayments',
    run: totalPayables,
    view: views.payableTotals,
  }),
  read('GET /month-sheet', {
    summary: "This month's freight and payments, last month's leftover, and the loads behind them",
    permission: 'readPayments',
    input: page,
    run: describeMonthSheet,
    view: views.monthSheet,
  }),
  write('PUT /month-sheet', {
    summary: "Carry last month's leftover over, or start this month on a new sheet",
    permission: 'managePayments',
    input: sheetChoiceSchema,
    run: chooseMonthSheet,
    view: views.monthSheet,
  }),
];
