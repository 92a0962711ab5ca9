import { partyFilterSchema } from '#domain/schemas/history.js';
import {
  transferChoiceSchema,
  transferSchema,
  voidTransferSchema,
} from '#domain/schemas/transfer.js';
import { read, write } from '../http/declare.js';
import { listOf } from '../views/allow.js';
import * as views from '../views/transfers.js';
import { listInAccount } from './bothSides.js';
import {
  describeTransfer,
  markNotReceived,
  markReceived,
  recordTransfer,
  voidTransfer,
} from './transfers.js';
import { transferChoices } from './transferChoices.js';
import { findTransfers } from './transfers.sql.js';

export const transferRoutes = [
  read('GET /transfer-choices', {
    summary:
      'The transporters that are owed, or the loads that a transfer to one or for a bill can pay',
    permission: 'managePayments',
    input: transferChoiceSchema,
    run: transferChoices,
    view: views.transferChoices,
  }),
  write('POST /transfers', {
    summary: 'Record one payment over many loads, less TDS',
    permission: 'managePayments',
    input: transferSchema,
    run: recordTransfer,
    view: views.transfer,
  }),
  read('GET /transfers', {
    summary: 'Transfers, newest first',
    permission: 'readStatements',
    input: partyFilterSchema,
    run: listInAccount(findTransfers),
    view: listOf(views.transfer),
  }),
  read('GET /transfers/:id', {
    summary: 'A transfer with its loads',
    permission: 'readStatements',
    run: describeTransfer,
    view: views.transfer,
  }),
  write('POST /transfers/:id/void', {
    summary: 'Undo all of a transfer, or with a `replacement` correct it',
    permission: 'managePayments',
    input: voidTransferSchema,
    run: voidTransfer,
    view: views.transfer,
  }),
  write('POST /transfers/:id/not-received', {
    summary: 'Tell the shipper that a transfer has not come. No figure changes',
    permission: 'billAndClaim',
    run: markNotReceived,
    view: views.transfer,
  }),
  write('DELETE /transfers/:id/not-received', {
    summary: 'Tell the shipper that it has come after all',
    permission: 'billAndClaim',
    run: markReceived,
    view: views.transfer,
  }),
];
