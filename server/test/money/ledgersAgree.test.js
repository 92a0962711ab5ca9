import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { instantOn } from '#domain/time.js';
import { findFaults } from '../../check/index.js';
import { amountsOf, only, secondShipper, statementLines } from '../support/accounts.js';
import { anyStep, awardNew, paidOn, paise, takeStep } from '../support/ledgerModel.js';
import { serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

// The sequences start late in March, so that most of them cross into a new financial year.
const FIRST_DAY = '2027-03-20';
const YEARS = [2026, 2027, 2028];

const total = (items, figureOf) => items.reduce((sum, item) => sum + figureOf(item), 0);
const totalOfField = (rows, name) => total(rows, (row) => paise(row[name]));
const balanceOf = (job) => job.cost - paidOn(job);

async function checkJob(job) {
  const seenBy = async (viewer) => {
    const { award, payments, adjustments, claims, earlierAwards } = await job.world.detail(
      job.request,
      viewer,
    );
    const all = [{ ...award, payments, adjustments, claims }, ...earlierAwards];
    return only(
      all.find(({ id }) => id === job.id),
      'cost paid ledger payments adjustments claims',
    );
  };
  const seen = await seenBy(job.world.director);
  assert.deepEqual(await seenBy(job.transporter), seen);
  const figures = [seen.cost, seen.paid, seen.ledger.owed].map(paise);
  assert.deepEqual(figures, [job.cost, paidOn(job), balanceOf(job)]);
  return seen.ledger;
}

async function checkMoney(transporter, jobs) {
  const ledgers = await Promise.all(jobs.map(checkJob));
  const money = await transporter.get('/money');
  const expected = {
    owed: total(jobs, (job) => Math.max(0, balanceOf(job))),
    toReturn: total(jobs, (job) => Math.max(0, -balanceOf(job))),
    due: totalOfField(ledgers, 'due'),
    overdue: totalOfField(ledgers, 'overdue'),
  };
  for (const [name, amount] of Object.entries(expected)) {
    assert.deepEqual(
      [paise(money[name]), totalOfField(money.shippers, name)],
      [amount, amount],
      name,
    );
  }
  assert.equal(total(Object.values(money.ages), paise), expected.owed);
  const received = (await transporter.all('/money')).filter(({ state }) => state === 'valid');
  assert.equal(totalOfField(received, 'amount'), total(jobs, paidOn));
}

async function checkEarnings(transporter, jobs) {
  const years = await Promise.all(YEARS.map((year) => transporter.get(`/earnings?year=${year}`)));
  const counted = jobs.filter(({ stage }) => stage === 'delivered' || stage === 'ended');
  const earned = total(counted, (job) => job.cost);
  const received = total(counted, (job) => Math.min(job.cost, paidOn(job)));
  const splits = ['months', 'shippers', 'routes'].map((by) => years.flatMap((year) => year[by]));
  for (const rows of [years, ...splits]) {
    const figures = ['earned', 'received', 'pending'].map((name) => totalOfField(rows, name));
    assert.deepEqual(figures, [earned, received, earned - received]);
  }
}

async function checkStatement(transporter, director, jobs) {
  const lines = await statementLines(transporter, director);
  assert.deepEqual(await statementLines(director, transporter), lines);
  const [opening, ...rest] = lines.map((line) => amountsOf(line).map(paise));
  let balance = opening[2];
  for (const [charged, paid, shown] of rest) {
    balance += charged - paid;
    assert.equal(shown, balance);
  }
  assert.equal(balance, total(jobs, balanceOf));
}

test("both sides' ledgers, Money, earnings and the statement agree to the paisa after any steps", async () => {
  const steps = fc.array(anyStep, { minLength: 8, maxLength: 24, size: 'max' });
  const property = fc.asyncProperty(steps, async (sequence) => {
    server.clock.set(instantOn(FIRST_DAY));
    const first = await createWorld(server);
    const worlds = [first, await secondShipper(server, first)];
    const jobs = [];
    for (const world of worlds) await awardNew(jobs, world, 5_000_055);
    for (const step of sequence) await takeStep(step, jobs, server);

    for (const transporter of first.transporters) {
      const own = jobs.filter((job) => job.transporter === transporter);
      await checkMoney(transporter, own);
      await checkEarnings(transporter, own);
      for (const world of worlds.filter(({ transporters }) => transporters.includes(transporter))) {
        await checkStatement(
          transporter,
          world.director,
          own.filter((job) => job.world === world),
        );
      }
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 12 });
  const results = await findFaults(server.db, server.config.dataDir);
  assert.deepEqual(
    results.flatMap(({ faults }) => faults),
    [],
  );
});
