import { bill, claim, SAMPLE_BILLING, transfer } from '../../support/accounts.js';

// The calls of examples.js that are about refunds, transfers, claims and bills.

const reason = 'Sample reason';

const requestThatIs = (state) => (cast) => cast.beforeBlocking(() => cast.world[state](['50000']));
const [awarded, delivered] = ['awarded', 'delivered'].map(requestThatIs);

const entry = ({ world }, request) => ({
  amount: '2000',
  paidOn: world.today(),
  tdsPct: 1,
  lines: [{ requestId: request.id, amount: '2000' }],
});

async function onTransfer(cast) {
  const request = await awarded(cast);
  const { id } = await transfer(cast.world, '2000', entry(cast, request));
  return { id, request };
}

const onClaim = (input) => async (cast) => ({
  id: (await claim(cast.winner, await awarded(cast), '900')).id,
  input,
});
const onBill = (input) => async (cast) => ({
  id: (await bill(cast.winner, [await delivered(cast)])).id,
  input,
});

const withOtherSide = ({ director, winner }, { user }) => ({
  input: { partyId: (user.role === 'transporter' ? director : winner).companyId },
});

export const moneyExamples = {
  async 'POST /requests/:id/refunds'(cast) {
    const request = await awarded(cast);
    await cast.world.pay(request, '30000');
    return { id: request.id, input: { amount: '500', paidOn: cast.world.today(), reason } };
  },

  'GET /transfer-choices': ({ winner }) => ({ input: { transporterId: winner.companyId } }),
  'POST /transfers': async (cast) => ({
    input: { ...entry(cast, await awarded(cast)), transporterId: cast.winner.companyId },
  }),
  'GET /transfers/:id': onTransfer,
  async 'POST /transfers/:id/void'(cast) {
    const { id, request } = await onTransfer(cast);
    return { id, input: { reason, replacement: entry(cast, request) } };
  },
  'POST /transfers/:id/not-received': onTransfer,
  async 'DELETE /transfers/:id/not-received'(cast) {
    const { id } = await onTransfer(cast);
    await cast.winner.post(`/transfers/${id}/not-received`);
    return { id };
  },

  'POST /requests/:id/claims': async (cast) => ({
    id: (await awarded(cast)).id,
    input: { kind: 'unloading', amount: '900', reason },
  }),
  'POST /claims/:id/answer': onClaim({ accept: true, amount: '700' }),
  'POST /claims/:id/withdraw': onClaim(),

  'PUT /billing': () => ({ input: { ...SAMPLE_BILLING, bank: undefined } }),
  'GET /bill-choices': ({ director }) => ({ input: { shipperId: director.companyId } }),
  'POST /bills': async (cast) => ({ input: { requestIds: [(await delivered(cast)).id] } }),
  'GET /bills/:id': onBill(),
  'GET /bills/:id/file': onBill(),
  'POST /bills/:id/cancel': onBill({ reason }),

  'GET /exports/loads': withOtherSide,
  'GET /exports/payments': withOtherSide,
};
