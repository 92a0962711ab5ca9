import path from 'node:path';

import { inProject } from './project.js';
import { BROWSERS } from './webBundle.js';

/** Bundles mobile/serviceWorker.js into a finished web build, with the list of files that it keeps. */
export async function writeServiceWorker(folder) {
  const [{ build }, { getManifest }] = await Promise.all([
    import('esbuild'),
    import('workbox-build'),
  ]);
  const { manifestEntries } = await getManifest({
    globDirectory: folder,
    globPatterns: ['index.html', 'static/*.{js,woff2}'],
    // The map is large, and of no use without its tiles.
    globIgnores: ['static/browserMap-*'],
    dontCacheBustURLsMatching: /^static\//,
  });
  await build({
    entryPoints: [inProject('mobile/serviceWorker.js')],
    outfile: path.join(folder, 'serviceWorker.js'),
    bundle: true,
    minify: true,
    target: BROWSERS,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
}
