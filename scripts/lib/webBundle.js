// Metro bundles the phone apps. It drops no unused code and loads all shared code up front, which
// nearly doubles what a browser must fetch, so the same sources go through esbuild for the web.
import fs from 'node:fs';
import path from 'node:path';

import { inProject } from './project.js';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
export const BROWSERS = ['chrome90', 'safari15', 'firefox90'];

/** Takes a file of `folder` in place of any import that ends in its name. */
const preferFilesOf = (folder) => ({
  name: 'prefer-files',
  setup(build) {
    for (const file of fs.readdirSync(folder)) {
      const filter = new RegExp(`(^|/)${file.replaceAll('.', '\\.')}$`);
      build.onResolve({ filter }, () => ({ path: path.join(folder, file) }));
    }
  },
});

// The app refuses a number of any other country, so it need not know how those are written.
const indianPhonesOnly = {
  name: 'indian-phones-only',
  setup(build) {
    build.onLoad({ filter: /libphonenumber-js.metadata\.min\.json\.js$/ }, async (file) => {
      const { version, countries } = (await import(file.path)).default;
      const india = { countries: { IN: countries.IN }, country_calling_codes: { 91: ['IN'] } };
      return { contents: JSON.stringify({ version, nonGeographic: {}, ...india }), loader: 'json' };
    });
  },
};

/** The files that `file` needs before it can run. */
function staticImportsOf(outputs, file) {
  const direct = outputs[file].imports.filter(({ kind }) => kind === 'import-statement');
  return [...new Set(direct.flatMap(({ path: one }) => [one, ...staticImportsOf(outputs, one)]))];
}

/** Bundles the app into `folder`/static, and gives the tags that load it. */
export async function bundleApp(folder, { smallFiles }) {
  // Imported here, because on a fresh clone this file loads before anything is installed.
  const { build } = await import('esbuild');
  const { metafile } = await build({
    absWorkingDir: folder,
    entryPoints: [inProject('mobile/index.js')],
    outdir: 'static',
    publicPath: '/static',
    entryNames: 'app-[hash]',
    chunkNames: '[name]-[hash]',
    assetNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: BROWSERS,
    charset: 'utf8',
    jsx: 'automatic',
    logLevel: 'error',
    loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'file', '.woff2': 'file' },
    resolveExtensions: [...EXTENSIONS.map((one) => `.web${one}`), ...EXTENSIONS, '.json'],
    mainFields: ['browser', 'module', 'main'],
    alias: {
      'react-native': inProject('node_modules/react-native-web'),
      // Its ready-made build is CommonJS, which would bring in all of React Native.
      '@shopify/flash-list': inProject('node_modules/@shopify/flash-list/src'),
    },
    // Paper tries for this icon set, and does without it. The app draws none of Paper's icons.
    external: ['@expo/vector-icons/MaterialCommunityIcons'],
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
      'process.env': '{}',
    },
    plugins: [preferFilesOf(smallFiles), indianPhonesOnly],
  });

  const { outputs } = metafile;
  const entry = Object.keys(outputs).find((file) => /^static\/app-\w+\.js$/.test(file));
  return [
    `<style>${fs.readFileSync(path.join(folder, outputs[entry].cssBundle), 'utf8')}</style>`,
    ...staticImportsOf(outputs, entry).map((file) => `<link rel="modulepreload" href="/${file}">`),
    `<script type="module" src="/${entry}"></script>`,
  ];
}
