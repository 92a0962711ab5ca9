import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => path.join(ROOT, ...parts);

/** Runs a program to its end, and tells whether it succeeded. It does not outlive this one. */
export async function run(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const endChild = () => child.kill();
  process.once('exit', endChild);
  const [code] = await once(child, 'close');
  process.off('exit', endChild);
  return code === 0;
}

export const EXPO = {
  cli: inProject('node_modules/expo/bin/cli'),
  options: { cwd: inProject('mobile'), env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
};

export function runExpo(args, { env, ...options } = {}) {
  const settings = { ...EXPO.options, ...options, env: { ...EXPO.options.env, ...env } };
  return run(process.execPath, [EXPO.cli, ...args], settings);
}

/** Every file under a folder, in a fixed order, without the entries that `skip` matches. */
export function filesUnder(folder, skip = /^\./) {
  return fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file, skip) : [file];
    })
    .sort();
}

export function hashOfFiles(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

export const readStamp = (file) => (fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : null);

export function fail(message) {
  console.error(message);
  process.exit(1);
}

// `npm pack` prints its result on stdout, so the steps that run before it report on stderr.
export const TO_STDERR = { stdio: ['ignore', 2, 2] };
