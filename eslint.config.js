import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const onPhones = ['domain/**/*.js', 'mobile/**/*.js'];
const tests = ['**/test/**', '**/*.test.js'];

const missingFromHermes = ['toSorted', 'toSpliced', 'toLocaleString', 'toLocaleDateString'].map(
  (property) => ({ property, message: 'Missing from Hermes, or differs from phone to phone.' }),
);

// Rules that read every imported file, or run React's compiler: see .oxlintrc.json.
const leftToOxlint = Object.fromEntries(
  [
    ...['named', 'default', 'export', 'namespace'].map((rule) => `import/${rule}`),
    ...['import/no-named-as-default', 'import/no-named-as-default-member'],
    ...Object.keys(Object.assign({}, ...expo.map(({ rules }) => rules))).filter((rule) =>
      /^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/.test(rule),
    ),
  ].map((rule) => [rule, 'off']),
);

// The app's folders, lowest first. Each imports only from those before it.
const APP_LAYERS = [
  'platform',
  'state',
  'theme',
  'locales',
  'format',
  'services',
  'hooks',
  'components',
  'screens',
  'navigation',
  'background',
].map((layer) => `./mobile/src/${layer}`);
const appLayerZones = APP_LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(index + 1),
}));

const screensOf = (...sides) => sides.map((side) => `./mobile/src/screens/${side}`);
const screenZones = [
  { target: screensOf('auth', 'common', 'transporter'), from: screensOf('shipper') },
  { target: screensOf('auth', 'common', 'shipper'), from: screensOf('transporter') },
  { target: screensOf('common', 'shipper', 'transporter'), from: screensOf('auth') },
];

// The server's subjects, lowest first. Each imports only from those before it, and from outside a
// subject only its index.js may be imported.
const SUBJECTS = 'notices accounts directory money bidding trips requests reports'.split(' ');
const subjectZones = SUBJECTS.slice(0, -1).map((subject, index) => ({
  target: `./server/${subject}`,
  from: SUBJECTS.slice(index + 1).map((higher) => `./server/${higher}`),
}));
const insideASubject = {
  regex: `^\\.[./]*/(${SUBJECTS.join('|')})/(?!index\\.js$)`,
  message: "Import it from the subject's index.js.",
};
const climbToDomain = { regex: '^\\.[./]*/domain/', message: 'Import it as #domain/….' };

export default defineConfig([
  globalIgnores(['web/', 'data/', 'demo-data/', '.cache/', 'mobile/{android,ios,.expo}/']),
  js.configs.recommended,
  { files: ['mobile/**/*.js'], extends: [expo], rules: leftToOxlint },
  {
    ignores: ['mobile/**', 'domain/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/**', '**/driverPage/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/serviceWorker.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['mobile/*.js', 'mobile/test/**'], languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  { ignores: ['mobile/**'], plugins: { import: importPlugin } },
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './domain', from: ['./server', './mobile'] },
            { target: './server', from: './mobile' },
            { target: './mobile/src', from: './server' },
            ...subjectZones,
            ...appLayerZones,
            ...screenZones,
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    rules: {
      // oxlint checks the names imported from there.
      'import/no-unresolved': ['error', { ignore: ['^#domain/'] }],
      'no-restricted-imports': ['error', { patterns: [climbToDomain] }],
    },
  },
  {
    files: ['server/**/*.js'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [climbToDomain, insideASubject] }] },
  },
  {
    files: onPhones,
    ignores: tests,
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Differs from phone to phone.' }],
    },
  },
  {
    files: ['domain/**/*.js'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain has no clock: take the time as an argument.',
        },
      ],
    },
  },
]);
