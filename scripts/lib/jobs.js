import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import pLimit from 'p-limit';

import { inProject, run } from './project.js';

const JOB_LIMIT_MS = 30 * 60_000;
// One job of each kind runs at a time. The second kind fills the cores while tests are waiting.
const inTurn = { everyCore: pLimit(1), oneCore: pLimit(1) };

/**
 * Runs a program when its turn comes, and prints all that it wrote once it ends, so that jobs that
 * run side by side stay readable. Takes `run`'s options, and gives `{ succeeded, output }`.
 */
export const runJob = (title, [command, ...args], { takesEveryCore, ...options }) =>
  inTurn[takesEveryCore ? 'everyCore' : 'oneCore'](async () => {
    const startedAt = Date.now();
    const log = inProject(`.cache/job-${randomUUID()}.log`);
    const descriptor = fs.openSync(log, 'w');
    const stdio = ['ignore', descriptor, descriptor];
    const succeeded = await run(command, args, { ...options, stdio, timeout: JOB_LIMIT_MS });
    fs.closeSync(descriptor);
    const output = fs.readFileSync(log, 'utf8');
    fs.rmSync(log);

    const seconds = Math.round((Date.now() - startedAt) / 1000);
    console.log(`\n== ${title}: ${succeeded ? 'passed' : 'FAILED'} in ${seconds} s ==\n${output}`);
    return { succeeded, output };
  });
