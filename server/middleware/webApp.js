import fs from 'node:fs';
import path from 'node:path';

import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const HASHED_NAME = /-[0-9a-f]{12}\./;
// A missing script or picture must be a 404, not the app's page.
const APP_PATH = /^(?!\/api(\/|$))[^.]*$/;
const NO_BUILD = 'The API is running, but the web app is not built. Run "npm run build:web".\n';

function setCacheControl(res, file) {
  const isHashed = HASHED_NAME.test(path.basename(file));
  res.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the app's web build, and its page for any path that may be one of its screens. */
export function serveWebApp({ webDir }) {
  const files = serveCompressed(webDir, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { redirect: false, setHeaders: setCacheControl },
  });

  function sendPage(_req, res) {
    res.set('Cache-Control', 'no-cache');
    if (fs.existsSync(path.join(webDir, 'index.html')))
      res.sendFile('index.html', { root: webDir });
    else res.type('text').send(NO_BUILD);
  }

  return Router()
    .get(APP_PATH, sendPage)
    .get(/^(?!\/api\/)/, files);
}
