import fs from 'node:fs';

import { exitOnStartupError, StartupError } from '../config/startupError.js';

const USAGE = `Usage: freight-bidding [command]

  serve          Run the server and the web app (the default).
  demo           Run them on sample data, in a data folder of its own.
  backup FILE    Write every record and paper to one file.
  restore FILE   Fill an empty database from a backup.
  check          Verify the stored records and papers.
  unlock PHONE   Lift the day's limits on a phone's sign-in codes.

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, TRUST_PROXY,
JWT_SECRET, OTP_SENDER_URL, SIGN_UP, NEW_NUMBER_CODES_PER_DAY, RATE_LIMIT_PER_MINUTE and
SIGN_IN_LIMIT_PER_HOUR.`;

// Loaded on demand: the server's modules take a second, and most commands need few of them.
const COMMANDS = {
  serve: { load: () => import('./serve.js') },
  demo: { load: () => import('./serve.js') },
  backup: { load: () => import('./backup.js'), takes: 'FILE' },
  restore: { load: () => import('./backup.js'), takes: 'FILE' },
  check: { load: () => import('./check.js') },
  unlock: { load: () => import('./unlock.js'), takes: 'PHONE' },
};

const version = () =>
  JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url), 'utf8')).version;

async function dispatch(words) {
  if (words.some((word) => ['help', '--help', '-h'].includes(word))) return console.log(USAGE);
  if (words.includes('--version')) return console.log(version());

  const [name = 'serve', ...rest] = words;
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new StartupError(`There is no command "${name}". See freight-bidding --help.`);
  }
  const { load, takes } = COMMANDS[name];
  if (rest.length !== (takes ? 1 : 0) || rest[0]?.startsWith('-')) {
    throw new StartupError(`Usage: freight-bidding ${name}${takes ? ` ${takes}` : ''}`);
  }
  return (await load())[name](process.env, ...rest);
}

export const runCommand = (words) => dispatch(words).catch(exitOnStartupError);
