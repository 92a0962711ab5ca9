import * as z from 'zod';
import { ensure } from '../errors.js';
import { LIMITS } from '../limits.js';
import { ANY_NEED, NEEDS } from '../needs.js';
import { CANCEL_CAUSES, MODES, REQUEST_STATES } from '../requests.js';
import { parseWeight, weightMayBeTonnes } from '../typed/weight.js';
import * as field from './fields.js';

const MAX_INTEGER = 2 ** 31 - 1;

const place = z.object({
  text: field.textUpTo(LIMITS.addressLength).default(''),
  placeId: field.placeId,
});

const terms = z.object({
  advancePct: field.wholeNumber(0, 100),
  balanceDays: field.wholeNumber(0, LIMITS.balanceDays),
  note: field.textUpTo(LIMITS.noteLength).default(''),
});

const oneIfEmptied = (count) => (count === '' || count === null ? 1 : count);

// A field added to one of these two is stored, edited, repeated and sent by the form with no more
// lists to join. server/test/requests/fields.test.js names each place that still needs it.

/** These can be edited until quoting closes. */
const details = {
  pickup: place,
  drop: place,
  productId: field.id,
  consigneeId: field.id,
  weightKg: field.typed(parseWeight),
  truckType: field.name,
  truckCount: z.preprocess(oneIfEmptied, field.wholeNumber(1, LIMITS.trucksPerRequest)).optional(),
  loadDate: field.day,
  expectedDelivery: field.optional(field.instantOrDay),
  terms,
  instructions: field.textUpTo(LIMITS.instructionsLength).optional(),
};

/** These are fixed by publishing. */
const aboutQuoting = {
  mode: z.enum(MODES),
  auctionMinutes: field.optional(field.wholeNumber(1, MAX_INTEGER)),
  minStep: field.optional(field.amount),
};

const stored = { ...details, ...aboutQuoting, deadline: field.instant };
const neededToPublish = Object.fromEntries(
  Object.entries(stored).filter(([, schema]) => !schema.safeParse(undefined).success),
);

export const DETAIL_FIELDS = Object.keys(details);
export const QUOTING_FIELDS = Object.keys(aboutQuoting);
export const REQUEST_FIELDS = Object.keys(stored);
export const FIELDS_NEEDED_TO_PUBLISH = Object.keys(neededToPublish);

/** What a stored request must hold to be published. */
export const completeRequestSchema = z.object(neededToPublish);

/** A draft may lack any field, and any part of one: an address may have no town yet. */
function unfinished(schema) {
  if (schema instanceof z.ZodDefault) return schema;
  if (!schema.shape) return field.optional(schema);
  const parts = Object.entries(schema.shape).map(([name, part]) => [name, unfinished(part)]);
  return field.optional(z.object(Object.fromEntries(parts)));
}

/** A draft or an edit: any of the fields. */
export const requestDraftSchema = z.object({
  ...stored,
  ...Object.fromEntries(
    Object.entries(neededToPublish).map(([name, schema]) => [name, unfinished(schema)]),
  ),
  invitedIds: field.idsUpTo(LIMITS.invitees).optional(),
  groupIds: field.idsUpTo(LIMITS.groups).optional(),
  publish: field.flag.optional(),
  revision: field.revision,
});

/** The whole form, as it must be to publish. */
export const requestSchema = requestDraftSchema.extend(neededToPublish);

const weightWithClearUnit = field.typed((typed) => {
  ensure(!weightMayBeTonnes(typed), 'weight_unit_unknown');
  return parseWeight(typed);
});

const hasInvitees = ({ invitedIds, groupIds }) => invitedIds.length + groupIds.length > 0;

// `when` reports it together with the other faults, not only once they are mended.
const NO_INVITEES = { message: 'no_invitees', path: ['invitedIds'], when: () => true };

/** The app's form, for a draft or to publish. Unlike the server it won't take '32' as 32 kg. */
export const requestFormSchema = z.discriminatedUnion('publish', [
  requestDraftSchema.extend({
    publish: z.literal(false),
    weightKg: field.optional(weightWithClearUnit),
  }),
  requestSchema
    .extend({ publish: z.literal(true), weightKg: weightWithClearUnit })
    .refine(hasInvitees, NO_INVITEES),
]);

export const deadlineSchema = requestSchema.pick({ deadline: true });

export const inviteesSchema = requestSchema
  .pick({ invitedIds: true, groupIds: true })
  .refine(hasInvitees, NO_INVITEES);

/** Everyone invited sees the `cause`. The `reason` stays with the shipper. */
export const cancelSchema = z.object({
  reason: field.note,
  cause: field.optional(z.enum(CANCEL_CAUSES)),
});

export const requestFilterSchema = field.page.extend({
  state: field.optional(z.enum(REQUEST_STATES)),
  need: field.optional(z.enum([ANY_NEED, ...NEEDS])),
  q: field.search,
});
