import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { amountInWords } from '../amountInWords.js';
import { add, compare, formatRupees, percentOf, priceOf, subtract, sum } from '../money.js';
import { always, anyAmount, reads } from './support/tables.js';

const paiseOf = (amount) => BigInt(amount.replace('.', ''));
const halfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
const anyWeight = fc.integer({ min: 1, max: 1_000_000 });

describe('money', () => {
  reads(formatRupees, [
    ['₹12,34,567.50', '1234567.50'],
    ['₹50,000', '50000.00'],
    ['₹0.05', '0.05'],
    ['−₹1,500', '-1500.00'],
  ]);

  test('₹50,000 for 9,000 kg shows 5.56 per kg and stays ₹50,000', () => {
    assert.deepEqual(priceOf({ basis: 'truck', amount: '50000.00' }, 9000), {
      amountTotal: '50000.00',
      ratePerTonne: '5555.56',
      ratePerKg: '5.56',
    });
  });

  always('adds up to the paisa', fc.array(anyAmount), (amounts) => {
    const expected = amounts.map(paiseOf).reduce((a, b) => a + b, 0n);
    assert.equal(paiseOf(sum(amounts)), expected);
  });

  always('subtracts and compares by value', anyAmount, anyAmount, (a, b) => {
    assert.equal(add(subtract(a, b), b), a);
    assert.equal(compare(a, b), Math.sign(Number(paiseOf(a) - paiseOf(b))));
  });

  always('rounds a percentage half up', anyAmount, fc.nat(100), (amount, percent) => {
    const expected = halfUp(paiseOf(amount) * BigInt(percent), 100n);
    assert.equal(paiseOf(percentOf(amount, percent)), expected);
  });

  always('keeps the typed figure and derives the other', anyAmount, anyWeight, (amount, kg) => {
    const whole = priceOf({ basis: 'truck', amount }, kg);
    const perKg = priceOf({ basis: 'kg', amount }, kg);
    assert.deepEqual([whole.amountTotal, perKg.ratePerKg], [amount, amount]);
    assert.equal(paiseOf(whole.ratePerKg), halfUp(paiseOf(amount), BigInt(kg)));
    assert.equal(paiseOf(perKg.amountTotal), paiseOf(amount) * BigInt(kg));
  });
});

describe('an amount in words', () => {
  const inBoth = (amount) => `${amountInWords(amount, 'en')} | ${amountInWords(amount, 'hi')}`;

  reads(inBoth, [
    ['Fifty thousand rupees | पचास हज़ार रुपये', '50000.00'],
    ['Forty-eight thousand five hundred rupees | अड़तालीस हज़ार पाँच सौ रुपये', '48500.00'],
    ['One lakh nineteen rupees | एक लाख उन्नीस रुपये', '100019.00'],
    ['One hundred crore ninety-nine lakh rupees | एक सौ करोड़ निन्यानवे लाख रुपये', '1009900000'],
    ['Five rupees and fifty-six paise | पाँच रुपये छप्पन पैसे', '5.56'],
    ['Minus one rupee and one paisa | माइनस एक रुपया एक पैसा', '-1.01'],
    ['Seventy-five paise | पचहत्तर पैसे', '0.75'],
    ['Zero rupees | शून्य रुपये', '0.00'],
  ]);

  test('has its own word for each number under a hundred', () => {
    for (const language of ['en', 'hi']) {
      const words = Array.from({ length: 100 }, (_, number) => amountInWords(number, language));
      assert.equal(new Set(words).size, 100);
      assert.doesNotMatch(words.join(), /undefined/i);
    }
  });
});
