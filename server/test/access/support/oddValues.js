import fc from 'fast-check';

const SEED = 4;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

// NUL, half an emoji each way round, and what SQL, LIKE, array and JSON literals treat specially.
export const AWKWARD_TEXT = `a\0b \ud800 \udc00 \\u0000 '; -- $1 %_ {"x",NULL} \u202e 🚛 \\`;

const WRONG_TYPES = [
  null,
  true,
  false,
  [],
  [[]],
  [null],
  ['a', 'b'],
  {},
  { toString: 1, length: 1 },
];
export const ODD_TEXTS = [AWKWARD_TEXT, '', '\0', '\ud800', '__proto__', 'x'.repeat(3000)];
const NUMBERS = [0, -1, 0.001, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308];
const FIGURES = ['NaN', '1e400', '9'.repeat(15), '9'.repeat(64), '-10 crore', '100000000.01'];
const DAYS = ['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31', '2999-12'];
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00+23:59',
  '8999-12-31T23:59:59.999999999-23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
];

export const ODD_VALUES = [
  ...ODD_TEXTS,
  UNKNOWN_ID,
  ...INSTANTS,
  ...DAYS,
  ...NUMBERS,
  ...FIGURES,
  ...WRONG_TYPES,
  ...fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), { seed: SEED, numRuns: 40 }),
];

/** The path to every field in these JSON Schema properties, within objects and lists too. */
export const pathsIn = (properties = {}) =>
  Object.entries(properties).flatMap(([name, schema]) => [
    [name],
    ...pathsIn(schema.items ? { 0: schema.items } : schema.properties).map((rest) => [
      name,
      ...rest,
    ]),
  ]);

export function withValue(input, [name, ...rest], value) {
  const inner = rest.length > 0 ? withValue(input?.[name], rest, value) : value;
  return name === '0' ? [inner] : { ...input, [name]: inner };
}
