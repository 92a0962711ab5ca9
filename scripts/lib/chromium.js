import fs from 'node:fs';
import path from 'node:path';

import { StartupError } from '../../server/config/startupError.js';

// The headless shell comes first: it runs the tests in two thirds of the time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const ON_MACOS = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const FLAGS = [
  '--disable-quic',
  // Software WebGL lets the map draw on a machine with no graphics card.
  '--enable-unsafe-swiftshader',
  // The headless shell would widen text by hinting it, which no phone does.
  '--font-render-hinting=none',
];

/** What to give Playwright's `chromium.launch`. */
export const launchOptions = () => ({ executablePath: findChromium(), args: FLAGS });

export function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const onPath = NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((dir) => path.join(dir, name)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ON_MACOS]).find(fs.existsSync);
  if (found) return found;
  throw new StartupError(
    'This needs Chromium. Install it (Debian: apt-get install chromium), or set CHROMIUM_PATH to it.',
  );
}
