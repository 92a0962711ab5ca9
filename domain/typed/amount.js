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
  ` ?(?:(?:${PER})?(${KG})|(?:${PER})?(${TONNE}|pmt)|(?:${PER})?(${QUINTAL})|(?:${PER}|full |whole |पूरा |पूरी )(${TRUCK}))\\.?$`,
);
const EXTRAS = /\d.*(\+|plus|extra|toll|gst|अलग|टोल)/;
const QUINTALS_IN_A_TONNE = 10;
const WRONG_UNIT = {
  truck: 'amount_is_whole_truck',
  tonne: 'amount_is_per_weight',
  kg: 'amount_is_per_kg',
};
const MAX_AMOUNT = new Big(LIMITS.maxAmount);

function withoutFlourishes(text) {
  const shorter = text.replace(FLOURISH, '');
  return shorter === text ? text : withoutFlourishes(shorter);
}

function splitAmount(text) {
  const [lead, signBefore, signAfter] = LEAD.exec(text);
  const body = withoutFlourishes(text.slice(lead.length));
  const [unit = '', perKg, perTonne, perQuintal, perTruck] = UNIT.exec(body) ?? [];
  const figure = withoutFlourishes(body.slice(0, body.length - unit.length));
  // In 'Rs .50' the dot may be either.
  ensure(!(/[^-+. ] \.\d/.test(text) && figure.startsWith('.')), 'amount_not_understood');
  return {
    isNegative: `${signBefore}${signAfter}`.includes('-'),
    figure,
    unit: (perKg && 'kg') || ((perTonne || perQuintal) && 'tonne') || (perTruck && 'truck'),
    scale: perQuintal ? QUINTALS_IN_A_TONNE : 1,
  };
}

function refuseExtraPlaces(rate, weightKg) {
  ensure(weightKg > 0, 'amount_too_precise');
  const wholeTruck = toMoney(rate.times(weightKg));
  throw new Refusal('rate_too_precise', {
    params: { perTonne: toMoney(rate.times(1000)), wholeTruck },
  });
}

export function ensureWithinLimit(amount, field) {
  if (MAX_AMOUNT.gte(amount)) return;
  throw new Refusal('amount_too_large', { field, params: { max: formatRupees(MAX_AMOUNT) } });
}

function readAmount(input, { basis = 'truck', weightKg, allowNegative }) {
  const text = plainText(input);
  const { isNegative, figure, unit = basis, scale } = splitAmount(text);
  ensure(allowNegative || !isNegative, 'number_negative');

  const value = readFigure(figure)?.times(scale);
  if (!value || (basis !== 'kg' && dotMayBeComma(figure))) {
    refuseIfMistyped(figure, { before: isNegative ? '-' : '' });
    throw new Refusal(EXTRAS.test(text) ? 'amount_has_extras' : 'amount_not_understood');
  }
  ensure(unit === basis, WRONG_UNIT[unit]);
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

/** A price for the whole truck, a tonne or a kg. A unit typed beside it must agree with the basis. */
export const parseQuoteAmount = (input, { basis, weightKg } = {}) =>
  readAmount(input, { basis, weightKg: basis === 'kg' ? weightKg : undefined });

/** The basis that a unit typed beside the figure names, if there is one: '1500/ton' gives 'tonne'. */
export function basisTypedIn(input) {
  try {
    return splitAmount(plainText(input)).unit;
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}
