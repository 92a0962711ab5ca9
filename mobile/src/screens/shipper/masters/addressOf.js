import { dotted, formatTown, hasText } from '../../../format';

/** A consignee's address, with its town unless the address names it. A product has none. */
export const addressOf = ({ address, place }) =>
  dotted(address, place && !hasText(place.town, address) && formatTown(place));
