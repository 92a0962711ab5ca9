import { open } from './allow.js';

export const place = open('text placeId town townHi state stateHi lat lon');
export const town = open('id name nameHi state stateHi lat lon isCertain');
export const contact = open('name phone');
export const partner = open('id name');

const townName = open('town townHi');
/** The two ends of a request, where a list needs only their towns. */
export const ROUTE = { pickup: townName, drop: townName };

/** `revision` is that of the company's name, which is the one part that several people can edit. */
export const user = open(
  'id companyId companyName revision role name phone language canSeePrices isFounder wantsMessages',
);
export const tokens = open('accessToken refreshToken', { user });

const INVITE = 'id phone name transporterCompanyId role canSeePrices createdAt expiresAt revokedAt';
export const invite = open(`${INVITE} code link`);
export const inviteWithoutCode = open(INVITE);

const TRANSPORTER = 'id transporterCompanyId name phone status hasJoined';
export const group = open(
  'id shipperCompanyId name revision memberIds memberCount firstNames joinedNames leftNames',
  { members: open(TRANSPORTER) },
);
export const transporter = open(
  `${TRANSPORTER} standInId groupIds createdAt
   invitedCount quoteCount winCount deliveredCount onTimeCount`,
  { contact, invite, groups: open('id name') },
);

const PRODUCT = 'id companyId name revision mergedInto movedRequests';
const CONSIGNEE = `${PRODUCT} address placeId lat lon`;
export const product = open(PRODUCT);
export const consignee = open(CONSIGNEE, { place });
export const likely = {
  product: open(PRODUCT, { original: product }),
  consignee: open(CONSIGNEE, { place, original: consignee }),
};

export const truck = open('id companyId number type capacityKg revision');
export const driver = open('id companyId name phone revision');
export const fleet = open('', { trucks: truck, drivers: driver });
