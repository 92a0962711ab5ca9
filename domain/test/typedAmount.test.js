import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { formatAmount, formatRupees, negate, priceOf } from '../money.js';
import { likelySlip } from '../slips.js';
import { basisTypedIn, parseAmount, parseQuoteAmount } from '../typed/amount.js';
import { always, anyAmount, reads, refuses, suggests, unlessRefused } from './support/tables.js';

describe('an amount', () => {
  reads(parseAmount, [
    ['50000.00', '50,000', ' 50 000 ', '50\u00a0000', '50\u202f000', 50000, '50000.', '50000.000'],
    ['50000.50', '50000.5', '50,000.50', 50000.5],
    ['125000.00', '₹1,25,000/-', '125,000', 'INR 1,25,000/=', '₹ 1,25,000 only', '1.250 lakh'],
    ['48500.00', 'Rs. 48500', 'Rs.48500', 'rs48500', 'Rs: 48,500', '₹.48500', '48500 Rs.'],
    ['48500.00', 'रु. 48500', 'रू 48,500/- मात्र', '48500 रुपये', '\u200e48,500\u200f', '+48500'],
    ['45000.00', '४५०००', '૪૫૦૦૦', '৪৫,০০০', '௪௫௦௦௦', '۴۵۰۰۰', '４５，０００'],
    ['45000.00', '45k', '45 K', '45 हज़ार', '45 हजार', '45 ह\u095bार', '45 thousand', '45 hazar'],
    ['120000.00', '1.2 lakh', '1.2L', '1.2 lacs', '1.2 लाख', '1 lakh 20 thousand', '1 लाख 20 हज़ार'],
    ['20000000.00', '2 cr', '2 crore', '2 Cr.', '2 करोड़'],
    ['0.50', '.5', '0.5', '₹0.50'],
    ['100000000.00', '10,00,00,000'],
  ]);

  suggests(parseAmount, [
    ['50.000', '50,000'],
    ['Rs. 1.25.000', '1,25,000'],
    ['50.000,50', '50,000.50'],
    ['5,50', '5.50'],
    ['5,0000', '50,000'],
    ['1, 25, 000', '1,25,000'],
    ['45OOO', '45,000'],
    ['5e4', '50,000'],
  ]);

  refuses(parseAmount, [
    ['amount_has_extras', '45000+toll', '45000 + GST', '45000 toll extra', '45000 टोल अलग'],
    ['number_negative', '-500', '−₹500', '₹-500', -500],
    ['amount_zero', '0', '0.00', 0, '₹0/-'],
    ['required', '', '  ', '\u200b', null, undefined],
    ['amount_too_large', '100000000.01', '11 cr', 1e21],
    ['amount_too_precise', '5000.555', 0.1 + 0.2, 1e-7],
    ['amount_not_understood', 'abc', '₹', '45000-46000', '45000/46000', '45 50', '5²', '1½'],
    ['amount_not_understood', '1 lakh 20', '20 thousand 1 lakh', 'Rs .50', '$500', '0x10', '(500)'],
    ['amount_is_per_kg', '5/kg'],
    ['too_long', '1'.repeat(100_000)],
    ['invalid', true, ['5'], {}, NaN, Infinity],
  ]);

  always('printed in rupees reads back the same', anyAmount, fc.boolean(), (amount, isNegative) => {
    const signed = isNegative ? negate(amount) : amount;
    assert.equal(parseAmount(formatRupees(signed), { allowNegative: true }), signed);
  });

  always('in western groups reads back the same', anyAmount, (amount) => {
    assert.equal(parseAmount(amount.replace(/\B(?=(\d{3})+\.)/g, ',')), amount);
  });

  always(
    'of digits and separators is refused, or keeps every digit in its place',
    fc.string({ unit: fc.constantFrom(...'1205,. '), maxLength: 9 }),
    (text) => {
      const amount = unlessRefused(parseAmount, text);
      if (amount) assert.equal(Number(amount), Number(text.trim().replace(/[, ]|\.$/g, '')));
    },
  );

  test('keeps its minus sign in a suggestion', () => {
    assert.throws(() => parseAmount('-1.500', { allowNegative: true }), {
      params: { suggestion: '-1,500' },
    });
  });
});

describe('a quote per kg', () => {
  const perKg = (text) => parseQuoteAmount(text, { basis: 'kg', weightKg: 10_000 });

  reads(perKg, [['5.50', '5.5', '5.50/kg', '₹5.50 per kg', '5.50 रु प्रति किलो', '5.50/- per Kg.']]);
  suggests(perKg, [['1.500', '1.50']]);
  refuses(perKg, [
    ['amount_is_whole_truck', '50000 per truck', '50000/trip'],
    ['amount_is_per_weight', '1500/ton', '1500 PMT', '150 प्रति क्विंटल'],
  ]);

  test('with three places is refused with the rate per tonne that it makes', () => {
    assert.throws(() => perKg('1.565'), {
      code: 'rate_too_precise',
      params: { perTonne: '1565.00', wholeTruck: '15650.00' },
    });
    assert.throws(() => parseQuoteAmount('1.565', { basis: 'kg' }), { code: 'amount_too_precise' });
  });
});

describe('a quote per tonne', () => {
  const perTonne = (text) => parseQuoteAmount(text, { basis: 'tonne' });
  const priced = (weightKg) => (text) =>
    priceOf({ basis: 'tonne', amount: perTonne(text) }, weightKg);

  reads(priced(18_000), [
    [
      { amountTotal: '63000.00', ratePerTonne: '3500.00', ratePerKg: '3.50' },
      ...['3500', '3,500/MT', '₹3500 प्रति टन', '3500 pmt', '350/qtl', '350 प्रति क्विंटल'],
    ],
  ]);
  reads(priced(9250), [
    [{ amountTotal: '14476.25', ratePerTonne: '1565.00', ratePerKg: '1.57' }, '1565'],
  ]);
  suggests(perTonne, [['1.565', '1,565']]);
  refuses(perTonne, [
    ['amount_is_per_kg', '3.50/kg'],
    ['amount_is_whole_truck', '63000 full truck'],
  ]);
});

describe('a unit beside the figure', () => {
  reads(basisTypedIn, [
    ['tonne', '1500/ton', '150 प्रति क्विंटल'],
    ['kg', '5/kg'],
    ['truck', '50000 per trip'],
    [undefined, '45 thousand', '45k', '', 'Rs .50'],
  ]);
});

describe('a quote for the whole truck', () => {
  const whole = (text) => parseQuoteAmount(text, { basis: 'truck', weightKg: 10_000 });

  reads(whole, [['50000.00', '50,000 per truck', '50k full truck', '50000 पूरी गाड़ी']]);
  suggests(whole, [['1.565', '1,565']]);
  refuses(whole, [
    ['amount_is_per_kg', '5/kg', '5 kg'],
    ['amount_too_precise', '50000.555'],
  ]);
});

describe('a likely slip', () => {
  const meant = ([basis, amount, weightKg, distanceKm = 480]) => {
    const slip = likelySlip({ basis, amount }, { weightKg, distanceKm });
    return slip && `${formatAmount(slip.amount)} ${slip.basis}`;
  };

  reads(meant, [
    ['45,000 truck', ['truck', '45.00', 10_000], ['kg', '45.00', 32_000]],
    ['45 kg', ['truck', '45.00', 500]],
    ['5.50 kg', ['truck', '5.50', 10_000], ['kg', '550.00', 10_000]],
    ['50,000 truck', ['kg', '50000.00', 10_000]],
    [null, ['truck', '50000.00', 10_000], ['truck', '1500.00', 500], ['kg', '5.00', 100_000]],
    [null, ['kg', '60.00', 500]],
    ['3,500 tonne', ['truck', '3500.00', 18_000, 900], ['kg', '3500.00', 18_000, 900]],
    ['63,000 truck', ['tonne', '63000.00', 18_000, 900]],
    ['3.50 kg', ['tonne', '3.50', 18_000, 900]],
    [null, ['truck', '3500.00', 18_000, 20], ['tonne', '3500.00', 18_000, 900]],
  ]);
});
