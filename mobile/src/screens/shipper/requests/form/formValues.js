import { DEFAULT_AUCTION_MINUTES } from '#domain/requests.js';
import { FIELDS_NEEDED_TO_PUBLISH } from '#domain/schemas/request.js';
import { formatWeight } from '../../../../format';

const FIRST_TERMS = { advancePct: 0, balanceDays: 30, note: '' };

/** Those who were blocked, and groups that were deleted, since the request was saved drop out. */
function inviteesStillOffered({ invitedIds = [], groupIds = [] }, { transporters, groups }) {
  return {
    invitedIds: invitedIds.filter((id) => transporters.some((t) => t.transporterCompanyId === id)),
    groupIds: groupIds.filter((id) => groups.some((group) => group.id === id)),
  };
}

/** The form's starting values from a request, or for a new one from the last pickup and terms. */
export function valuesOf(request, choices) {
  const source = request ?? choices.last ?? {};
  const terms = source.terms ?? FIRST_TERMS;
  return {
    pickup: source.pickup ?? null,
    drop: source.drop ?? null,
    productId: source.productId ?? '',
    consigneeId: source.consigneeId ?? '',
    weightKg: source.weightKg ? formatWeight(source.weightKg) : '',
    truckType: source.truckType ?? '',
    loadDate: source.loadDate ?? '',
    expectedDelivery: source.expectedDelivery ?? '',
    mode: source.mode ?? 'sealed',
    deadline: source.deadline ?? '',
    auctionMinutes: source.auctionMinutes ?? DEFAULT_AUCTION_MINUTES,
    terms: { ...terms, advancePct: `${terms.advancePct}`, balanceDays: `${terms.balanceDays}` },
    instructions: source.instructions ?? '',
    ...(source.state === 'open'
      ? { invitedIds: source.invitedIds, groupIds: [] }
      : inviteesStillOffered(source, choices)),
    publish: true,
  };
}

/** The same load again, with its dates left to choose. */
export const repeatOf = (request) => ({
  ...request,
  state: 'draft',
  loadDate: null,
  expectedDelivery: null,
  deadline: null,
});

/** An empty field is sent as null, so that a draft forgets what was there. */
export const bodyOf = (values) => ({
  ...values,
  ...Object.fromEntries(FIELDS_NEEDED_TO_PUBLISH.map((name) => [name, values[name] ?? null])),
});
