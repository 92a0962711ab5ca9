import {
  earningsFilterSchema,
  exportSchema,
  moneyFilterSchema,
  statementSchema,
} from '#domain/schemas/history.js';
import { read } from '../http/declare.js';
import { listOf } from '../views/allow.js';
import { partner } from '../views/company.js';
import * as views from '../views/dues.js';
import { loadsFile, paymentsFile, statementFile } from '../views/files.js';
import { earnings } from '../views/history.js';
import { describeMoney, listAdjustments } from './dues.js';
import { describeEarnings } from './earnings.js';
import { exportLoads, exportPayments, listPartners, statementOf } from './statements.js';

export const earningsRoutes = [
  read('GET /money', {
    summary: 'What a transporter is owed by shipper, or with `shipperId` by job, and its payments',
    permission: 'readEarnings',
    input: moneyFilterSchema,
    run: describeMoney,
    view: views.money,
  }),
  read('GET /money/adjustments', {
    summary: "The changes made to a transporter's freight, newest first",
    permission: 'readEarnings',
    input: moneyFilterSchema,
    run: listAdjustments,
    view: views.adjustments,
  }),
  read('GET /earnings', {
    summary: "A transporter's earnings in a financial year or month, by month, shipper and route",
    permission: 'readEarnings',
    input: earningsFilterSchema,
    heavy: true,
    run: describeEarnings,
    view: earnings,
  }),
  read('GET /statements', {
    summary: 'The companies that the caller can get a statement for',
    permission: 'readStatements',
    run: listPartners,
    view: listOf(partner),
  }),
  read('GET /statements/:id', {
    summary: 'The statement of account with that company for a period, as PDF or CSV',
    permission: 'readStatements',
    input: statementSchema,
    download: true,
    heavy: true,
    run: statementOf,
    view: statementFile,
  }),
  read('GET /exports/loads', {
    summary: 'The loads delivered in a period, one row each, as CSV or PDF',
    permission: 'readStatements',
    input: exportSchema,
    download: true,
    heavy: true,
    run: exportLoads,
    view: loadsFile,
  }),
  read('GET /exports/payments', {
    summary: "A period's payments and transfers, one row each, as CSV or PDF",
    permission: 'readStatements',
    input: exportSchema,
    download: true,
    heavy: true,
    run: exportPayments,
    view: paymentsFile,
  }),
];
