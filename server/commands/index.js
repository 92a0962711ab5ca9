import fs from 'node:fs';
import { parseArgs } from 'node:util';

import { exitOnStartupError, StartupError } from '../config/startupError.js';

const USAGE = `Usage: freight-bidding [command]

  serve          Run the server and the web app (the default).
  demo           Run them on sample data, in a data folder of its own.
  backup FILE    Write every record and paper to one file.
  restore FILE   Fill an empty database from a backup.
  check          Verify the stored records and papers.
  unlock PHONE   Lift the day's limits on a phone's sign-in codes.
  test-message PHONE
                 Send a sample through each gateway that is set.

Settings come from the environment: PORT, HOST, DATA_DIR, FREE_SPACE_FLOOR_MB, DATABASE_URL,
PUBLIC_URL, TRUST_PROXY, JWT_SECRET, OTP_SENDER_URL, GATEWAY_FILE, NOTICE_DELAY_SECONDS,
NOTICES_PER_COMPANY_PER_DAY, ANDROID_APP, IOS_APP, SIGN_UP, NEW_NUMBER_CODES_PER_DAY,
RATE_LIMIT_PER_MINUTE and SIGN_IN_LIMIT_PER_HOUR.`;

// Loaded on demand: the server's modules take a second, and most commands need few of them.
const COMMANDS = {
  serve: { load: () => import('./serve.js') },
  demo: { load: () => import('./serve.js') },
  backup: { load: () => import('./backup.js'), takes: 'FILE' },
  restore: { load: () => import('./backup.js'), takes: 'FILE' },
  check: { load: () => import('./check.js') },
  unlock: { load: () => import('./unlock.js'), takes: 'PHONE' },
  'test-message': { load: () => import('./testMessage.js'), takes: 'PHONE' },
};

const version = () =>
  JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url), 'utf8')).version;

function parse(args) {
  const options = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } };
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new StartupError(`${error.message.split('. ')[0]}. See freight-bidding --help.`);
  }
}

async function dispatch(words) {
  const { values, positionals } = parse(words);
  const [name = 'serve', ...rest] = positionals;
  if (values.help || name === 'help') return console.log(USAGE);
  if (values.version) return console.log(version());

  if (!Object.hasOwn(COMMANDS, name)) {
    throw new StartupError(`There is no command "${name}". See freight-bidding --help.`);
  }
  const { load, takes } = COMMANDS[name];
  if (rest.length !== (takes ? 1 : 0)) {
    throw new StartupError(`Usage: freight-bidding ${name}${takes ? ` ${takes}` : ''}`);
  }
  return (await load())[name](process.env, ...rest);
}

export const runCommand = (words) => dispatch(words).catch(exitOnStartupError);
