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
  await runExpo(['start'], { env: { EXPO_PUBLIC_SERVER_PORT: new URL(server.url).port } });
}

await start().catch(exitOnStartupError);
// Expo has quit, so the server stops as it does on any signal.
process.kill(process.pid, 'SIGTERM');
