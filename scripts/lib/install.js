import fs from 'node:fs';

import { fail, hashOfFiles, inProject, readStamp, ROOT, run, TO_STDERR } from './project.js';

const STAMP = inProject('node_modules/.installed-lock-hash');

// The last four undo what an outer `npm install -g`, `npm pack --dry-run` or NODE_ENV passes down.
const NPM_INSTALL = [
  ...['install', '--no-save', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'],
  ...['--global=false', '--dry-run=false', '--include=dev', `--prefix=${ROOT}`],
];

const npmJustInstalled = () =>
  ['ci', 'install'].includes(process.env.npm_command) &&
  fs.existsSync(inProject('node_modules/expo'));

export async function installIfStale() {
  const hash = hashOfFiles([inProject('package-lock.json')]);
  if (readStamp(STAMP) === hash || npmJustInstalled()) return;
  console.error('Installing packages...');
  if (!(await run('npm', NPM_INSTALL, TO_STDERR))) fail('npm could not install the packages.');
  fs.writeFileSync(STAMP, hash);
}
