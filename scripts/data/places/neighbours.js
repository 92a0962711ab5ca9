import { groupBy } from '#domain/lists.js';

const NEIGHBOURS = 12;
const districtOf = (pin) => String(pin).slice(0, 3);

/** For each PIN, those nearest in number that share its sorting district: the first three digits. */
export function neighboursOfPins(pins) {
  const byDistrict = groupBy(pins, (pin) => [districtOf(pin)]);
  const nearest = (pin) =>
    byDistrict
      .get(districtOf(pin))
      .filter((other) => other !== pin)
      .sort((a, b) => Math.abs(a - pin) - Math.abs(b - pin))
      .slice(0, NEIGHBOURS);
  return new Map(pins.map((pin) => [pin, nearest(pin)]));
}
