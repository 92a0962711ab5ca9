import { hash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { filesUnder, inProject } from './project.js';

// Each needs those before it.
const WORKBOX_PARTS = ['core', 'routing', 'strategies', 'precaching'];
// The map is left out: it is large, and of no use without its tiles.
const NEEDED_TO_OPEN = /^\/(assets\/.*\.ttf|_expo\/.*\.css|_expo\/.*\/index-\w+\.js)$/;

const workboxPart = (name) =>
  fs
    .readFileSync(inProject(`node_modules/workbox-${name}/build/workbox-${name}.prod.js`), 'utf8')
    .replace(/^\/\/# sourceMappingURL.*/m, '');

/** Completes mobile/public/serviceWorker.js in a finished web build. */
export function writeServiceWorker(folder) {
  const page = fs.readFileSync(path.join(folder, 'index.html'));
  // These have a hash in their names, and so need no revision.
  const hashed = filesUnder(folder)
    .map((file) => `/${path.relative(folder, file)}`)
    .filter((url) => NEEDED_TO_OPEN.test(url))
    .map((url) => ({ url, revision: null }));
  const files = [{ url: '/index.html', revision: hash('sha256', page) }, ...hashed];

  const worker = path.join(folder, 'serviceWorker.js');
  const parts = [
    ...WORKBOX_PARTS.map(workboxPart),
    `const APP_FILES = ${JSON.stringify(files)};`,
    fs.readFileSync(worker, 'utf8'),
  ];
  fs.writeFileSync(worker, parts.join('\n'));
}
