// Serves on the local network, then starts Expo, whose QR code opens the app on a phone.
import os from 'node:os';

import { serve } from '../server/commands/serve.js';
import { readSettings } from '../server/config/settings.js';
import { exitOnStartupError } from '../server/config/startupError.js';
import { fail, runExpo } from './lib/project.js';

const network = Object.values(os.networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
if (!network) fail('This computer is on no network that a phone could join.');

async function start() {
  const { PORT, PUBLIC_URL = `http://${network.address}:${PORT}` } = readSettings(process.env);
  const server = await serve({ ...process.env, HOST: '0.0.0.0', PUBLIC_URL });
  console.log(`In any phone's browser, on this network: ${PUBLIC_URL}
The QR code below needs Expo Go for SDK 57, and the stores have a later one: see docs/phone.md.`);
  // Offline, Expo cannot use your account, and an iPhone's Expo Go opens no project without one.
  const { EXPO_OFFLINE = '0' } = process.env;
  const env = {
    EXPO_OFFLINE,
    // The lock file fixes the versions, so starting need not wait for Expo's servers.
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    EXPO_PUBLIC_SERVER_PORT: new URL(server.url).port,
  };
  await runExpo(['start'], { env });
}

await start().catch(exitOnStartupError);
// Expo has quit, so the server stops as it does on any signal.
process.kill(process.pid, 'SIGTERM');
