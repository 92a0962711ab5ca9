import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY } from '#domain/time.js';
import { adjust, answer, claim, refund, voidPayment } from './accounts.js';
import { refused } from './client.js';
import { dispatch, report } from './world.js';

// What each award should hold, kept in whole paise and without the product's own arithmetic.

export const paise = (amount) => Number(amount.replace('.', ''));
const rupees = (count) => (count / 100).toFixed(2);

export const paidOn = (job) => job.payments.reduce((total, { amount }) => total + paise(amount), 0);

const isEndable = (job) => job.stage === 'awarded';
const standsAlone = ({ transfer }) => !transfer;
const hasPayments = (job) => job.payments.some(standsAlone);
const owedOn = (job) => job.cost - paidOn(job);

/** Takes those payments off the job, unless a refund would then be more than was paid. */
function remove(job, payments, added = 0) {
  const rest = job.payments.filter((one) => !payments.includes(one));
  if (paidOn({ payments: rest }) + added < 0) return false;
  job.payments = rest;
  return true;
}

async function payMany(job, { amount, pick, jobs }) {
  const { world, transporter } = job;
  const unpaid = jobs.filter(
    (one) => one.world === world && one.transporter === transporter && owedOn(one) > 0,
  );
  const shares = unpaid.map((one) => Math.min(amount, owedOn(one)));
  const total = shares.reduce((a, b) => a + b);
  const lines = unpaid.map(({ request, id }, at) => ({
    requestId: request.id,
    awardId: id,
    amount: rupees(shares[at]),
  }));
  const transfer = await world.director.post('/transfers', {
    ...{ transporterId: transporter.companyId, paidOn: world.today(), tdsPct: pick % 3 },
    ...{ amount: rupees(total), lines: pick % 2 ? lines : undefined },
  });
  assert.equal(paise(transfer.tds), 100 * Math.round((total * (pick % 3)) / 10_000));
  assert.equal(paidOn({ payments: transfer.lines }), total);
  for (const line of transfer.lines) {
    const paid = unpaid.find(({ id }) => id === line.awardId);
    paid.payments.push({ ...line, transfer });
    assert.ok(owedOn(paid) >= 0);
  }
}

async function undoTransfer(job, { jobs }) {
  const { transfer } = job.payments.find((one) => one.transfer);
  const linesOn = (one) => one.payments.filter((payment) => payment.transfer === transfer);
  const call = job.world.director.post(`/transfers/${transfer.id}/void`, { reason: 'It bounced' });
  if (!jobs.every((one) => remove({ ...one }, linesOn(one)))) return refused(call, 'refund_stands');
  for (const one of jobs) remove(one, linesOn(one));
  return call;
}

function end(job) {
  Object.assign(job, { stage: 'ended', cost: 0 });
}

async function noteAward(jobs, world, request, transporter, cost) {
  const { award } = await world.detail(request);
  jobs.push({ id: award.id, world, request, transporter, cost, stage: 'awarded', payments: [] });
}

export async function awardNew(jobs, world, amount) {
  const amounts = world.transporters.map((_, index) => rupees(amount + index));
  await noteAward(jobs, world, await world.awarded(amounts), world.transporters[0], amount);
}

const post = (who, job, action, body) =>
  who.post(`/requests/${job.request.id}/${action}`, { reason: 'Sample reason', ...body });

/** Each step is `[which jobs it can act on, what it does]`. */
const STEPS = {
  award: [() => true, (job, { amount, jobs }) => awardNew(jobs, job.world, amount)],
  wait: [() => true, (_job, { pick, server }) => server.clock.advance(pick * DAY)],
  pay: [
    () => true,
    async (job, { amount, pick }) => {
      const owed = owedOn(job);
      const paying = pick % 3 === 0 && owed > 0 ? owed : amount;
      const method = pick % 2 ? 'bank' : 'tds';
      const extra = { awardId: job.id, method, confirmOver: paying > owed };
      job.payments.push(await job.world.pay(job.request, rupees(paying), extra));
    },
  ],
  correct: [
    (job) => job.payments.some((one) => standsAlone(one) && one.method !== 'refund'),
    async (job, { amount }) => {
      const wrong = job.payments.find((one) => standsAlone(one) && one.method !== 'refund');
      const call = voidPayment(job.world, wrong, 'typo', rupees(amount));
      if (!remove(job, [wrong], amount)) return refused(call, 'refund_stands');
      job.payments.push((await call).replacement);
    },
  ],
  undo: [
    hasPayments,
    (job) => {
      const last = job.payments.findLast(standsAlone);
      const call = voidPayment(job.world, last, 'Entered twice');
      return remove(job, [last]) ? call : refused(call, 'refund_stands');
    },
  ],
  refund: [
    (job) => paidOn(job) > 0,
    async (job, { amount, pick }) => {
      const back = pick % 2 ? amount : Math.ceil(paidOn(job) / 2);
      const call = refund(job.world, job.request, rupees(back), { awardId: job.id });
      if (back > paidOn(job)) return refused(call, 'refund_above_paid');
      job.payments.push(await call);
    },
  ],
  transfer: [(job) => owedOn(job) > 0, payMany],
  undoTransfer: [(job) => !job.payments.every(standsAlone), undoTransfer],
  claim: [
    () => true,
    async (job, { amount, pick }) => {
      const made = await claim(job.transporter, job.request, rupees(amount), { awardId: job.id });
      const accepted = [0, amount, Math.ceil(amount / 3), undefined][pick % 4];
      if (accepted === undefined) return;
      const body = accepted
        ? { accept: true, amount: rupees(accepted) }
        : { accept: false, reason: 'No' };
      await answer(job.world, made, body);
      job.cost += accepted;
    },
  ],
  adjust: [
    () => true,
    async (job, { amount, pick }) => {
      const change = pick % 2 ? amount : -amount;
      const call = adjust(job.world, job.request, 'other', rupees(change), { awardId: job.id });
      if (job.cost + change < 0) return refused(call, 'cost_below_zero');
      job.cost += change;
      return call;
    },
  ],
  deliver: [
    isEndable,
    async (job) => {
      await dispatch(job.transporter, job.request);
      await report(job.transporter, job.request, 'loaded');
      job.reached = await report(job.transporter, job.request, 'reached');
      job.stage = 'delivered';
    },
  ],
  takeBackDelivery: [
    (job) => job.stage === 'delivered',
    async (job) => {
      await job.world.director.post(`/trip-events/${job.reached.id}/undo`, { reason: 'Not yet' });
      job.stage = 'in_transit';
    },
  ],
  cancel: [isEndable, (job) => post(job.world.director, job, 'cancel').then(() => end(job))],
  passOn: [
    isEndable,
    async (job, { pick, jobs }) => {
      const { world, request } = job;
      await (pick % 2
        ? post(job.transporter, job, 'back-out')
        : post(world.director, job, 'take-back'));
      end(job);
      const [next] = (await world.detail(request)).ranking;
      if (!next) return;
      await post(world.director, job, 'award', { quoteId: next.quoteId });
      await noteAward(jobs, world, request, world.transporters[1], paise(next.amountTotal));
    },
  ],
};

export const anyStep = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS),
    'pay',
    'pay',
    'correct',
    'adjust',
    'transfer',
    'transfer',
    'refund',
  ),
  pick: fc.nat(23),
  amount: fc.integer({ min: 1, max: 9_000_000 }),
});

export async function takeStep(step, jobs, server) {
  const [canActOn, act] = STEPS[step.name];
  const candidates = jobs.filter(canActOn);
  if (candidates.length > 0)
    await act(candidates[step.pick % candidates.length], { ...step, jobs, server });
}
