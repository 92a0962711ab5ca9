import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../../errors.js';

const shown = (input) => String(JSON.stringify(input)).slice(0, 60);

/** One test for each `[expected, ...inputs]`. */
export function reads(parse, rows) {
  for (const [expected, ...inputs] of rows) {
    test(`reads ${shown(inputs[0])} and the like as ${shown(expected)}`, () => {
      for (const input of inputs) assert.deepEqual(parse(input), expected, shown(input));
    });
  }
}

/** One test for each `[code, ...inputs]`. */
export function refuses(parse, rows) {
  for (const [code, ...inputs] of rows) {
    test(`refuses ${shown(inputs[0])} and the like with ${code}`, () => {
      for (const input of inputs) assert.throws(() => parse(input), { code }, shown(input));
    });
  }
}

/** One test for each `[input, suggestion]`. The suggestion must itself be accepted. */
export function suggests(parse, rows) {
  for (const [input, suggestion] of rows) {
    test(`refuses ${shown(input)} and suggests ${suggestion}`, () => {
      assert.throws(() => parse(input), { params: { suggestion } });
      assert.doesNotThrow(() => parse(suggestion));
    });
  }
}

/** A seeded property test: the arbitraries, then the check. */
export function always(name, ...arbitrariesAndCheck) {
  test(name, () => fc.assert(fc.property(...arbitrariesAndCheck), { seed: 2027, numRuns: 500 }));
}

/** The parsed value, or undefined for a refusal. Any other failure is thrown on. */
export function unlessRefused(parse, input) {
  try {
    return parse(input);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export const anyAmount = fc
  .bigInt({ min: 1n, max: 10_000_000_000n })
  .map((paise) => String(paise).padStart(3, '0').replace(/\d\d$/, '.$&'));

export const anyInstant = fc
  .integer({ min: Date.UTC(2000, 0, 2), max: Date.UTC(2098, 0, 1) })
  .map((ms) => new Date(ms).toISOString());
