import { formatTruckType } from '../../../format';

/**
 * Truck types are free text. These are the options to offer: the user's own first, then the usual.
 * A type keeps the text that it was saved with, since any other would count as a change of truck.
 */
export function truckTypesAfter(used, t) {
  const types = [...used, ...t('load.truckTypes', { returnObjects: true })].filter(Boolean);
  const labels = types.map(formatTruckType);
  return types
    .map((value, index) => ({ value, label: labels[index] }))
    .filter(({ label }, index) => labels.indexOf(label) === index);
}
