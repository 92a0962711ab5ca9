import { simplify } from './typed/plain.js';

const isSameOrUnknown = (a, b) => !a || !b || simplify(a) === simplify(b);

/** Whether two consignees may be at one place: nothing that both say of it differs. */
export const mayBeSamePlace = (a, b) =>
  isSameOrUnknown(a.placeId, b.placeId) && isSameOrUnknown(a.address, b.address);

/** What the keeper of a merge lacks of its address and takes from the duplicate. */
export function addressTakenOver(keeper, duplicate) {
  if (!mayBeSamePlace(keeper, duplicate)) return {};
  const { address, placeId, lat, lon } = duplicate;
  return {
    ...(!keeper.address && address && { address }),
    ...(!keeper.placeId && placeId && { placeId }),
    ...(keeper.lat === null && lat !== null && { lat, lon }),
  };
}
