import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { makeStorage } from './database.js';
import { GENEROUS_LIMITS } from './server.js';

const COMMAND = fileURLToPath(new URL('../../../bin/freight-bidding.js', import.meta.url));
const PATIENCE_MS = 60_000;

const cleanUps = new WeakMap();

/** Like `t.after`, but last in, first out: a server must stop before its folder goes. */
export function afterTest(t, cleanUp) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      for (const step of cleanUps.get(t)) await step();
    });
  }
  cleanUps.get(t).unshift(cleanUp);
}

/** Tries `attempt` again and again, until it does not throw. */
export async function eventually(attempt) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(25);
    }
  }
}

export function temporaryFolder(t) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'freight-test-'));
  afterTest(t, () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Storage that lasts for one test. Takes `makeStorage`'s options. */
export async function createStorage(t, options) {
  const { storage, remove } = await makeStorage(options);
  afterTest(t, remove);
  return storage;
}

/** The setting that loads a file of this folder into each thread of a command's process. */
export const preloading = (name) => ({
  NODE_OPTIONS: `--import=${new URL(name, import.meta.url)}`,
});

function launch(args, { dataDir, databaseUrl, env, command = COMMAND }) {
  const settings = { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...GENEROUS_LIMITS };
  const child = spawn(process.execPath, [...process.execArgv, command, ...args], {
    env: { ...settings, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) child[name].on('data', (text) => (output[name] += text));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Runs `freight-bidding` to its end, and gives `{ code, stdout, stderr }`. */
export const runCommand = (args, options) => launch(args, options).ended;

export async function failsInOneLine(args, options, expected) {
  const { code, stderr } = await runCommand(args, options);
  assert.match(stderr, /^.+\n$/);
  assert.match(stderr, expected);
  assert.equal(code, 1);
  return stderr;
}

/** The server in a process of its own. `stop(signal)` gives what `runCommand` does. */
export async function startProcess(t, options, name = 'serve') {
  const { child, output, ended } = launch([name], options);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  afterTest(t, () => stop('SIGKILL'));

  const printed = (pattern) => eventually(() => [...output.stdout.matchAll(pattern)].at(-1)[1]);
  const url = await eventually(
    () => child.exitCode ?? output.stdout.match(/running at (\S+)\s/)[1],
  );
  if (child.exitCode !== null) throw new Error(`The server ended: ${(await ended).stderr}`);
  const codeFor = (phone) => printed(new RegExp(`code for \\${phone}: (\\d{6})`, 'g'));
  return { url, codeFor, stop, ended, pid: child.pid };
}
