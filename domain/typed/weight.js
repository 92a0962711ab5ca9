import { ensure, Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { groupDigits } from '../money.js';
import { dotMayBeComma, hasPlaces, readFigure, refuseIfMistyped } from './figure.js';
import { plainText, simplify } from './plain.js';
import { KG, QUINTAL, TONNE } from './units.js';

const WEIGHT = new RegExp(`^(.*?) ?(?:(?:${KG})|(${QUINTAL})|(${TONNE}))?\\.?$`);
const FIGURE_THEN_WORD = /^[\d,. ]*\d ?[^\d]+$/;
// After an amount 'L' is lakh, but after a load it is litres.
const LITRES = /\d ?l\.?$/;
const MOST_TONNES_ON_A_TRUCK = 100;

function splitWeight(text) {
  const [, figure, quintals, tonnes] = WEIGHT.exec(text);
  if (tonnes) return { figure, kgEach: 1000, unit: ' MT' };
  if (quintals) return { figure, kgEach: 100, unit: ' qtl' };
  return { figure, kgEach: 1, unit: figure === text ? '' : ' kg' };
}

/** Whole kilograms: '9.5 टन' gives 9500. A figure with no unit is in kg. */
export function parseWeight(input) {
  const text = plainText(input);
  ensure(!text.startsWith('-'), 'number_negative');
  const { figure, kgEach, unit } = splitWeight(text);

  ensure(!LITRES.test(figure), 'weight_unit_unknown');
  const value = readFigure(figure);
  // Weighbridges print tonnes as '9.500', so the dot is in doubt only for kg.
  if (!value || (kgEach === 1 && dotMayBeComma(figure))) {
    refuseIfMistyped(figure, { after: unit });
    const hasOtherUnit = FIGURE_THEN_WORD.test(text);
    throw new Refusal(hasOtherUnit ? 'weight_unit_unknown' : 'weight_not_understood');
  }

  const kg = value.times(kgEach);
  ensure(kg.gt(0), 'weight_zero');
  ensure(kg.lte(LIMITS.maxWeightKg), 'weight_too_large', {
    params: { max: groupDigits(LIMITS.maxWeightKg) },
  });
  if (!hasPlaces(kg, 0)) {
    const suggestion =
      weightMayBeTonnes(text) && hasPlaces(kg, 3)
        ? `${kg.toFixed()} MT`
        : `${groupDigits(Math.max(1, kg.round().toNumber()))} kg`;
    throw new Refusal('weight_not_whole', { params: { suggestion } });
  }
  return kg.toNumber();
}

/** True for a small figure with no unit, such as '32', about which the form asks. */
export function weightMayBeTonnes(input) {
  const text = simplify(String(input ?? ''));
  return /^\d*\.?\d+$/.test(text) && Number(text) > 0 && Number(text) <= MOST_TONNES_ON_A_TRUCK;
}
