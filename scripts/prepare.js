// Installs the packages and, with --web, builds the web app, each only if it is stale.
// It runs on a fresh clone, so it and its imports use nothing but Node.
import '../bin/requirePlatform.js';

import { installIfStale } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

const flags = process.argv.slice(2);

installIfStale().then(async () => {
  if (flags.includes('--web')) await buildWebIfStale({ quick: flags.includes('--quick') });
});
