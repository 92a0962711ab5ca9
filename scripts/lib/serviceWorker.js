import { inProject } from './project.js';
import { bundle } from './webBundle.js';

/** Bundles mobile/serviceWorker.js into a finished web build, with the list of files that it keeps. */
export async function writeServiceWorker(folder) {
  const { getManifest } = await import('workbox-build');
  const { manifestEntries } = await getManifest({
    globDirectory: folder,
    globPatterns: ['index.html', 'static/*.{js,woff2}'],
    // The map is large, and of no use without its tiles.
    globIgnores: ['static/browserMap-*'],
    dontCacheBustURLsMatching: /^static\//,
  });
  await bundle(folder, (rspack) => ({
    entry: inProject('mobile/serviceWorker.js'),
    output: { filename: 'serviceWorker.js' },
    plugins: [new rspack.DefinePlugin({ APP_FILES: JSON.stringify(manifestEntries) })],
  }));
}
