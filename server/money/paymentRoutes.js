import {
  adjustmentSchema,
  paymentSchema,
  refundSchema,
  voidSchema,
} from '#domain/schemas/payment.js';
import { write } from '../http/declare.js';
import { adjustment, payment } from '../views/jobs.js';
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
];
