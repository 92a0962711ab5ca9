/** Truck types are free text. These are the ones to offer: the user's own first, then the usual. */
export const truckTypesAfter = (used, t) => [
  ...new Set([...used, ...t('load.truckTypes', { returnObjects: true })].filter(Boolean)),
];
