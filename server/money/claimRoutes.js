import { answerSchema, claimSchema } from '#domain/schemas/claim.js';
import { partyFilterSchema } from '#domain/schemas/history.js';
import { read, write } from '../http/declare.js';
import { openClaims } from '../views/dues.js';
import { claim } from '../views/jobs.js';
import { listInAccount } from './bothSides.js';
import { answerClaim, makeClaim, withdrawClaim } from './claims.js';
import { findOpenClaims } from './claims.sql.js';

export const claimRoutes = [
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
