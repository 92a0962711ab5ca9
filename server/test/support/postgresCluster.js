import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { StartupError } from '../../config/startupError.js';
import { runOn } from './database.js';

const DEBIAN_INSTALLS = '/usr/lib/postgresql';
const NOBODY = 65534;
const execute = promisify(execFile);

function findBinaries() {
  const versions = fs.existsSync(DEBIAN_INSTALLS) ? fs.readdirSync(DEBIAN_INSTALLS) : [];
  const debian = versions.sort((a, b) => b - a).map((v) => path.join(DEBIAN_INSTALLS, v, 'bin'));
  const folder = [...process.env.PATH.split(path.delimiter), ...debian].find((candidate) =>
    fs.existsSync(path.join(candidate, 'initdb')),
  );
  if (folder) return folder;
  throw new StartupError(
    'This needs PostgreSQL 15 or later. Install it (Debian: apt-get install postgresql), or put its initdb on the PATH.',
  );
}

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a PostgreSQL of its own in a temporary folder, with fsync on. `crash()` ends it without
 * a checkpoint, `start()` brings it back on the same port, and `remove()` ends and deletes it.
 * Between `freeze()` and `thaw()` its connections stay open and it answers nothing.
 */
export async function startPostgresCluster() {
  const binaries = findBinaries();
  const program = (name) => path.join(binaries, name);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'freight-postgres-'));
  const [data, passwordFile] = [path.join(folder, 'data'), path.join(folder, 'password')];
  const [port, password] = [String(await freePort()), randomUUID()];

  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (owner.uid) fs.chownSync(folder, NOBODY, NOBODY);
  const options = { ...owner, cwd: folder };
  fs.writeFileSync(passwordFile, password);
  const account = ['-U', 'freight', '-A', 'scram-sha-256', '--pwfile', passwordFile];
  const encoding = ['-E', 'UTF8', '--locale', 'C'];
  await execute(program('initdb'), [data, '--no-sync', ...account, ...encoding], options);

  let server;
  const isRunning = () => server.exitCode === null && server.signalCode === null;
  const url = `postgres://freight:${password}@127.0.0.1:${port}/postgres`;
  const isReady = () => runOn(url, 'SELECT 1').catch(() => false);

  async function start() {
    const args = ['-D', data, '-h', '127.0.0.1', '-p', port, '-k', '', '-N', '300'];
    server = spawn(program('postgres'), args, { ...options, stdio: 'ignore' });
    while (!(await isReady())) {
      if (!isRunning()) throw new Error(`PostgreSQL did not start in ${data}.`);
      await sleep(50);
    }
  }

  async function crash() {
    if (!isRunning()) return;
    server.kill('SIGQUIT');
    await once(server, 'exit');
  }

  let frozen = [];
  const signalFrozen = (signal) => frozen.forEach((pid) => process.kill(pid, signal));

  async function freeze() {
    const { rows } = await runOn(
      url,
      'SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()',
    );
    frozen = [server.pid, ...rows.map(({ pid }) => pid)];
    signalFrozen('SIGSTOP');
  }

  function thaw() {
    signalFrozen('SIGCONT');
    frozen = [];
  }

  function killOnExit() {
    thaw();
    server.kill('SIGQUIT');
  }
  process.once('exit', killOnExit);

  async function remove() {
    process.off('exit', killOnExit);
    thaw();
    await crash();
    fs.rmSync(folder, { recursive: true, force: true });
  }

  await start();
  return { url, start, crash, freeze, thaw, remove };
}
