import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import {
  fail,
  filesUnder,
  hashOfFiles,
  inProject,
  readStamp,
  runExpo,
  TO_STDERR,
} from './project.js';
import { writeServiceWorker } from './serviceWorker.js';
import { writeSmallFonts } from './smallFonts.js';

const WEB_DIR = inProject('web');
const STAMP = '.sources-hash';
const NOT_SOURCES = /^(\.expo|node_modules|test|android|ios|smallFonts)$/;
const COMPRESSIBLE = /\.(m?js|css|json|svg|ttf|ico)$/;
const MAP_WORKER = 'maplibre-gl-worker.mjs';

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
  const exported = await runExpo(['export', '--platform', 'web', '--output-dir', draft], {
    ...TO_STDERR,
    env: { NODE_ENV: 'production', SMALL_FONTS_DIR: await writeSmallFonts() },
  });
  if (!exported) fail('The web app did not build.');

  fs.copyFileSync(
    inProject('node_modules/maplibre-gl/dist', MAP_WORKER),
    path.join(draft, MAP_WORKER),
  );
  writeServiceWorker(draft);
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
