import { formatAmount } from '#domain/money.js';
import { DEFAULT_MIN_STEP } from '#domain/quoting.js';
import { DEFAULT_AUCTION_MINUTES } from '#domain/requests.js';
import { REQUEST_FIELDS } from '#domain/schemas/request.js';
import { formatKg } from '../../../../format';

/** What the form holds where the request has nothing. Any other field starts as empty text. */
const STARTS_AS = {
  pickup: null,
  drop: null,
  truckCount: 1,
  mode: 'sealed',
  auctionMinutes: DEFAULT_AUCTION_MINUTES,
  minStep: DEFAULT_MIN_STEP,
  terms: { advancePct: 0, balanceDays: 30, note: '' },
};
const blankOf = (name) => (name in STARTS_AS ? STARTS_AS[name] : '');

/** Those who were blocked, and groups that were deleted, since the request was saved drop out. */
function inviteesStillOffered({ invitedIds = [], groupIds = [] }, { goneIds }) {
  const isThere = (id) => !goneIds.includes(id);
  return { invitedIds: invitedIds.filter(isThere), groupIds: groupIds.filter(isThere) };
}

/** The form's starting values from a request, or for a new one from the last pickup and terms. */
export function valuesOf(request, choices) {
  const source = request ?? choices.last ?? {};
  const terms = source.terms ?? STARTS_AS.terms;
  return {
    ...Object.fromEntries(REQUEST_FIELDS.map((name) => [name, source[name] ?? blankOf(name)])),
    weightKg: source.weightKg ? formatKg(source.weightKg) : '',
    minStep: formatAmount(source.minStep ?? DEFAULT_MIN_STEP),
    terms: {
      ...terms,
      advancePct: `${terms.advancePct ?? ''}`,
      balanceDays: `${terms.balanceDays ?? ''}`,
    },
    ...(source.state === 'open'
      ? { invitedIds: source.invitedIds, groupIds: [] }
      : inviteesStillOffered(source, choices)),
    publish: true,
  };
}

/** A draft takes what the form filled in or dropped by itself, though the user never touched it. */
export const sentUntouched = (request) =>
  request.publishedAt
    ? ['publish']
    : [
        'publish',
        'invitedIds',
        'groupIds',
        ...Object.keys(STARTS_AS).filter((name) => !request[name]),
      ];
