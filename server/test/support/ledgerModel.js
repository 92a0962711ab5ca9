import fc from 'fast-check';
import { DAY } from '#domain/time.js';
import { adjust, voidPayment } from './accounts.js';
import { refused } from './client.js';
import { dispatch, report } from './world.js';

// What each award should hold, kept in whole paise and without the product's own arithmetic.

export const paise = (amount) => Number(amount.replace('.', ''));
const rupees = (count) => (count / 100).toFixed(2);

export const paidOn = (job) => job.payments.reduce((total, { amount }) => total + paise(amount), 0);

const isEndable = (job) => job.stage === 'awarded';
const hasPayments = (job) => job.payments.length > 0;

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
      const owed = job.cost - paidOn(job);
      const paying = pick % 3 === 0 && owed > 0 ? owed : amount;
      const method = pick % 2 ? 'bank' : 'tds';
      const extra = { awardId: job.id, method, confirmOver: paying > owed };
      job.payments.push(await job.world.pay(job.request, rupees(paying), extra));
    },
  ],
  correct: [
    hasPayments,
    async (job, { amount }) => {
      const voided = await voidPayment(job.world, job.payments.shift(), 'typo', rupees(amount));
      job.payments.push(voided.replacement);
    },
  ],
  undo: [hasPayments, (job) => voidPayment(job.world, job.payments.pop(), 'Entered twice')],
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
  name: fc.constantFrom(...Object.keys(STEPS), 'pay', 'pay', 'correct', 'adjust'),
  pick: fc.nat(23),
  amount: fc.integer({ min: 1, max: 9_000_000 }),
});

export async function takeStep(step, jobs, server) {
  const [canActOn, act] = STEPS[step.name];
  const candidates = jobs.filter(canActOn);
  if (candidates.length > 0)
    await act(candidates[step.pick % candidates.length], { ...step, jobs, server });
}
