import Big from 'big.js';
import { ensure, Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { formatRupees, toMoney } from '../money.js';
import { dotMayBeComma, hasPlaces, readFigure, refuseIfMistyped } from './figure.js';
import { plainText } from './plain.js';
import { KG, QUINTAL, TONNE } from './units.js';

const RUPEES = '₹|₨|rupees?|rupa[iy]e?|inr|rs|\\bre|(?:रु|रू)(?:पये|पए|पया|॰)?';
const TRUCK = 'truck|trip|load|lorry|gaa?di|ट्रक|ट्रिप|गाडी';
const PER = '(?:/|per|प्रति) ?';

// The dot of 'Rs.500' belongs to the abbreviation, and is not a decimal point.
const LEAD = new RegExp(`^([-+]?) ?(?:(?:${RUPEES})\\.?(?: ?:-?)? ?)?([-+]?) ?`);
const FLOURISH = new RegExp(` ?(?:/ ?[-=]+|/|=|only|मात्र|केवल|${RUPEES})\\.?$`);
const UNIT = new RegExp(
  ` ?(?:(?:${PER})?(${KG})|(?:${PER})?(${TONNE}|${QUINTAL}|pmt)|(?:${PER}|full |whole |पूरा |पूरी )(${TRUCK}))\\.?$`,
);
const EXTRAS = /\d.*(\+|plus|extra|toll|gst|अलग|टोल)/;
const MAX_AMOUNT = new Big(LIMITS.maxAmount);

function withoutFlourishes(text) {
  const shorter = text.replace(FLOURISH, '');
  return shorter === text ? text : withoutFlourishes(shorter);
}

function splitAmount(text) {
  const [lead, signBefore, signAfter] = LEAD.exec(text);
  const body = withoutFlourishes(text.slice(lead.length));
  const [unit = '', perKg, perWeight, perTruck] = UNIT.exec(body) ?? [];
  const figure = withoutFlourishes(body.slice(0, body.length - unit.length));
  // In 'Rs .50' the dot may be either.
  ensure(!(/[^-+. ] \.\d/.test(text) && figure.startsWith('.')), 'amount_not_understood');
  return {
    isNegative: `${signBefore}${signAfter}`.includes('-'),
    figure,
    perKg,
    perWeight,
    perTruck,
  };
}

function refuseExtraPlaces(rate, weightKg) {
  ensure(weightKg > 0, 'amount_too_precise');
  const wholeTruck = toMoney(rate.times(weightKg));
  throw new Refusal('rate_too_precise', {
    params: { wholeTruck, wholeTruckRupees: formatRupees(wholeTruck) },
  });
}

export function ensureWithinLimit(amount, field) {
  if (MAX_AMOUNT.gte(amount)) return;
  throw new Refusal('amount_too_large', { field, params: { max: formatRupees(MAX_AMOUNT) } });
}

function readAmount(input, { basis, weightKg, allowNegative }) {
  const text = plainText(input);
  const { isNegative, figure, perKg, perWeight, perTruck } = splitAmount(text);
  ensure(allowNegative || !isNegative, 'number_negative');

  const value = readFigure(figure);
  if (!value || (basis !== 'kg' && dotMayBeComma(figure))) {
    refuseIfMistyped(figure, { before: isNegative ? '-' : '' });
    throw new Refusal(EXTRAS.test(text) ? 'amount_has_extras' : 'amount_not_understood');
  }
  ensure(!perWeight, 'amount_is_per_weight');
  ensure(!perKg || basis === 'kg', 'amount_is_per_kg');
  ensure(!perTruck || basis !== 'kg', 'amount_is_whole_truck');
  ensure(value.gt(0), 'amount_zero');
  ensureWithinLimit(value);
  if (!hasPlaces(value, 2)) refuseExtraPlaces(value, weightKg);
  if (dotMayBeComma(figure)) {
    throw new Refusal('number_unclear', { params: { suggestion: value.toFixed(2) } });
  }
  return (isNegative ? value.neg() : value).toFixed(2);
}

/** A sum of money that is not zero: '₹1,25,000/-' gives '125000.00'. */
export const parseAmount = (input, { allowNegative } = {}) => readAmount(input, { allowNegative });

/** A price for the whole truck or per kg. A unit typed beside it must agree with the basis. */
export const parseQuoteAmount = (input, { basis, weightKg } = {}) =>
  readAmount(input, { basis, weightKg: basis === 'kg' ? weightKg : undefined });

const LEAST_USUAL_TOTAL = 500;
const MOST_USUAL_TOTAL = 300_000;
const MOST_USUAL_RATE = 30;
const LEAST_TOTAL_TYPED_AS_RATE = 1000;

/** What a quote that looks like the other basis, or like a slip, probably meant; else null. */
export function likelySlip({ basis, amount }, weightKg) {
  const typed = new Big(amount);
  const isTooDearPerKg = typed.gt(MOST_USUAL_RATE) && typed.times(weightKg).gt(MOST_USUAL_TOTAL);
  const inThousands = { basis: 'truck', amount: toMoney(typed.times(1000)) };

  if (basis === 'truck') {
    if (typed.gte(LEAST_USUAL_TOTAL)) return null;
    return isTooDearPerKg ? inThousands : { basis: 'kg', amount: toMoney(typed) };
  }
  if (typed.gte(LEAST_TOTAL_TYPED_AS_RATE)) return { basis: 'truck', amount: toMoney(typed) };
  if (!isTooDearPerKg) return null;
  // 550 is 5.50 without its point; 45 is 45,000 without its zeros.
  return typed.gte(100) ? { basis: 'kg', amount: toMoney(typed.div(100)) } : inThousands;
}
