import { answerSchema, claimSchema } from '#domain/schemas/claim.js';
import { page } from '#domain/schemas/fields.js';
import { partyFilterSchema } from '#domain/schemas/history.js';
import {
  adjustmentSchema,
  paymentFilterSchema,
  paymentSchema,
  refundSchema,
  sheetChoiceSchema,
  voidSchema,
} from '#domain/schemas/payment.js';
import { read, write } from '../http/declare.js';
import { openClaims } from '../views/dues.js';
import { adjustment, claim, payment } from '../views/jobs.js';
import * as views from '../views/payables.js';
import { listInAccount } from './bothSides.js';
import { answerClaim, makeClaim, withdrawClaim } from './claims.js';
import { findOpenClaims } from './ledger.sql.js';
import { chooseMonthSheet, describeMonthSheet } from './monthSheets.js';
import { listPayables, totalPayables } from './payables.js';
import { adjustCost, recordPayment, recordRefund, voidPayment } from './payments.js';

export const paymentRoutes = [
  write('POST /requests/:id/payments', {
    summary: 'Record a payment, or TDS withheld',
    permission: 'managePayments',
    about: 'requests',
    input: paymentSchema,
    run: recordPayment,
    view: payment,
  }),
  write('POST /requests/:id/refunds', {
    summary: 'Record money that came back from the transporter, as a payment below zero',
    permission: 'managePayments',
    about: 'requests',
    input: refundSchema,
    run: recordRefund,
    view: payment,
  }),
  write('POST /payments/:id/void', {
    summary: 'Undo a payment or refund, or with a `replacement` correct it',
    permission: 'managePayments',
    about: 'payments',
    input: voidSchema,
    run: voidPayment,
    view: payment,
  }),
  write('POST /requests/:id/adjustments', {
    summary: "Raise or lower a load's cost",
    permission: 'managePayments',
    about: 'requests',
    input: adjustmentSchema,
    run: adjustCost,
    view: adjustment,
  }),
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
  write('POST /requests/:id/claims', {
    summary: 'Ask for more than the freight, or with `deductionId` object to a deduction',
    permission: 'billAndClaim',
    about: 'requests',
    input: claimSchema,
    run: makeClaim,
    view: claim,
  }),
  read('GET /claims', {
    summary: 'The claims that await an answer, newest first',
    permission: 'readStatements',
    input: partyFilterSchema,
    run: listInAccount(findOpenClaims),
    view: openClaims,
  }),
  write('POST /claims/:id/answer', {
    summary: 'Accept all or part of a claim, or refuse it with a reason',
    permission: 'managePayments',
    about: 'claims',
    input: answerSchema,
    run: answerClaim,
    view: claim,
  }),
  write('POST /claims/:id/withdraw', {
    summary: 'Take back a claim that has no answer yet',
    permission: 'billAndClaim',
    about: 'claims',
    run: withdrawClaim,
    view: claim,
  }),
];
