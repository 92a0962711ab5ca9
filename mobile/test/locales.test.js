import fs from 'node:fs';
import path from 'node:path';
import { STATUS_OF_CODE } from '#domain/errors.js';
import { NOTIFICATION_PARAMS } from '#domain/notifications.js';
import { DECLINE_REASONS } from '#domain/quoting.js';
import { CHANGEABLE_DETAILS } from '#domain/requestChanges.js';
import { i18n, SENTENCES } from '../src/locales';

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const en = new Map(flatten(SENTENCES.en));
const hi = new Map(flatten(SENTENCES.hi));

// A key names a sentence, a plural or a list.
const missing = (keys) =>
  keys.filter((key) => ![key, `${key}_other`, `${key}.0`].some((form) => en.has(form)));
const placeholdersIn = (sentence) => [...new Set(sentence.match(/{{.*?}}/g))].sort();

const SRC = path.join(__dirname, '../src');
const source = fs
  .readdirSync(SRC, { recursive: true })
  .filter((file) => /\.js(on)?$/.test(file) && !file.startsWith('locales'))
  .map((file) => fs.readFileSync(path.join(SRC, file), 'utf8'))
  .join('\n');
const inSource = (pattern) => [...source.matchAll(pattern)].map(([, found]) => found);

test('both languages have the same keys', () => {
  expect([...hi.keys()].sort()).toEqual([...en.keys()].sort());
});

test('both languages use the same placeholders', () => {
  const differ = ([key, sentence]) =>
    `${placeholdersIn(sentence)}` !== `${placeholdersIn(hi.get(key) ?? '')}`;
  expect([...en].filter(differ)).toEqual([]);
});

test('Hindi is written with the digits 0-9', () => {
  expect([...hi].filter(([, sentence]) => /[०-९]/.test(sentence))).toEqual([]);
});

test('every error code has a sentence', () => {
  const codes = [...STATUS_OF_CODE.keys(), 'unreachable'];
  expect(missing(codes.map((code) => `errors.${code}`))).toEqual([]);
});

test('every notification has a sentence', () => {
  const keys = [
    ...Object.keys(NOTIFICATION_PARAMS).map((type) => `inbox.titles.${type}`),
    ...CHANGEABLE_DETAILS.map((detail) => `inbox.changed.${detail}`),
    ...DECLINE_REASONS.map((reason) => `inbox.declineReasons.${reason}`),
  ];
  expect(missing(keys)).toEqual([]);
});

test('every key that the source names has a sentence', () => {
  const keys = inSource(/\bt\(\s*'([^']+)'/g);
  expect(keys).toContain('auth.sendCode');
  expect(missing(keys)).toEqual([]);
});

test('every sentence is named in the source: whole, by a template, or by its group', () => {
  const names = inSource(/['"`]([a-zA-Z]+\.(?:[\w.]|\$\{.*?\})+)['"`]/g);
  const patterns = names.map((name) => name.replace(/\$\{.*?\}/g, '[\\w.]+'));
  const named = new RegExp(`^(${patterns.join('|')})($|\\.|_(zero|one|other)$|Title$|Hint$)`);
  expect(named.test('auth.noSuchSentence')).toBe(false);
  expect([...en.keys()].filter((key) => !named.test(key))).toEqual([]);
});

// Separate areas drift towards separate words for one thing.
test.each([
  ['लॉग इन, लॉग आउट', /साइन (इन|आउट)/],
  ['इजाज़त', /अनुमति/],
  ['नेटवर्क', /सिग्नल/],
  ['लिस्ट', /सूची/],
  ['पेमेंट', /भुगतान/],
  ['बोली हटाना', /अलग रख/],
  ['रैंक', /(आपका|अपना) नंबर:|नंबर \{\{rank/],
  ['तारीख निकल गई', /\{\{(amount|overdue)\}\} लेट|पेमेंट लेट/],
  ['गाड़ी', /ट्रक|वाहन/],
  ['व्हाट्सऐप', /WhatsApp/],
  ['सीलबंद बोली', /(?<!सील)बंद बोली/],
])('Hindi always says %s', (_, otherWord) => {
  expect([...hi].filter(([, sentence]) => otherWord.test(sentence))).toEqual([]);
});

test("users' text stays as typed", () => {
  const companyName = '<b>A&B</b> {{x}} $t(app.appName)';
  expect(i18n.t('inbox.titles.transporter_joined', { companyName })).toBe(
    `${companyName} has joined`,
  );
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const rules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  i18n.services.pluralResolver.pluralRulesCache = {};
  const closed = (count) => i18n.t('inbox.titles.request_closed', { count });
  expect([0, 1, 2].map(closed)).toEqual([
    'Closed with no quotes',
    'Closed with 1 quote',
    'Closed with 2 quotes',
  ]);
  rules.mockRestore();
});
