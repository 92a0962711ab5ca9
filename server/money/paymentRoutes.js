import { adjustmentSchema, paymentSchema, voidSchema } from '#domain/schemas/payment.js';
import { write } from '../http/declare.js';
import { adjustment, payment } from '../views/jobs.js';
import { adjustCost, recordPayment, voidPayment } from './payments.js';

export const paymentRoutes = [
  write('POST /requests/:id/payments', {
    summary: 'Record a payment, or TDS withheld',
    permission: 'managePayments',
    about: 'requests',
    input: paymentSchema,
    run: recordPayment,
    view: payment,
  }),
  write('POST /payments/:id/void', {
    summary: 'Undo a payment, or with a `replacement` correct it',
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
