import { open } from './allow.js';

export const place = open('text placeId town townHi state stateHi lat lon');
export const town = open('id name nameHi state stateHi lat lon isCertain');
export const contact = open('name phone');
export const partner = open('id name');

const townName = open('town townHi');
/** The two ends of a request, where a list needs only their towns. */
export const ROUTE = { pickup: townName, drop: townName };

export const user = open(
  'id companyId companyName role name phone language canSeePrices isFounder',
);
export const tokens = open('accessToken refreshToken', { user });

const INVITE = 'id phone role canSeePrices createdAt expiresAt revokedAt';
export const invite = open(`${INVITE} code link`);
export const inviteWithoutCode = open(INVITE);

export const group = open('id shipperCompanyId name memberIds');
export const transporter = open(
  `id transporterCompanyId name status groupIds createdAt
   invitedCount quoteCount winCount deliveredCount onTimeCount`,
  { contact, groups: group },
);

export const product = open('id companyId name mergedInto movedRequests');
export const consignee = open(
  'id companyId name address placeId lat lon mergedInto movedRequests',
  { place },
);

export const truck = open('id companyId number type capacityKg');
export const driver = open('id companyId name phone');
export const fleet = open('', { trucks: truck, drivers: driver });
