import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { filesUnder, hashOfFiles, inProject, readStamp } from './project.js';
import { writeServiceWorker } from './serviceWorker.js';
import { writeSmallFonts } from './smallFonts.js';
import { bundleApp } from './webBundle.js';

const WEB_DIR = inProject('web');
const STAMP = '.sources-hash';
const NOT_SOURCES = /^(\.expo|node_modules|test|android|ios)$/;
const COMPRESSIBLE = /\.(m?js|css|json)$/;
const COPIED = [
  'mobile/assets/favicon.png',
  'mobile/assets/icon.png',
  'node_modules/maplibre-gl/dist/maplibre-gl.css',
  'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
];

const ENCODERS = {
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }),
  br: (bytes) => promisify(zlib.brotliCompress)(bytes),
};

const sourcesHash = () =>
  hashOfFiles([
    ...filesUnder(inProject('mobile'), NOT_SOURCES),
    ...filesUnder(inProject('domain'), NOT_SOURCES),
    inProject('package-lock.json'),
    ...filesUnder(inProject('scripts/lib')),
  ]);

/** A quick build leaves out brotli, which is slow to make. */
export async function buildWebIfStale({ quick }) {
  const full = sourcesHash();
  const wanted = quick ? `${full} quick` : full;
  if ([full, wanted].includes(readStamp(path.join(WEB_DIR, STAMP)))) return;

  console.error('Building the web app...');
  // Built aside, so that a failed or interrupted build leaves the last one in place.
  const draft = inProject(`.cache/web-${process.pid}`);
  process.once('exit', () => fs.rmSync(draft, { recursive: true, force: true }));
  fs.cpSync(inProject('mobile/public'), draft, { recursive: true });
  for (const file of COPIED)
    fs.copyFileSync(inProject(file), path.join(draft, path.basename(file)));
  const tags = await bundleApp(draft, { smallFiles: await writeSmallFonts() });
  const page = path.join(draft, 'index.html');
  const [head, body] = fs.readFileSync(page, 'utf8').split('</head>');
  fs.writeFileSync(page, [head, ...tags, '</head>', body].join(''));
  await writeServiceWorker(draft);
  await precompress(draft, quick ? ['gz'] : ['gz', 'br']);
  fs.writeFileSync(path.join(draft, STAMP), wanted);
  fs.rmSync(WEB_DIR, { recursive: true, force: true });
  fs.renameSync(draft, WEB_DIR);
}

function precompress(folder, extensions) {
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  const compress = async (file, extension) =>
    fs.writeFileSync(`${file}.${extension}`, await ENCODERS[extension](fs.readFileSync(file)));
  return Promise.all(files.flatMap((file) => extensions.map((kind) => compress(file, kind))));
}
