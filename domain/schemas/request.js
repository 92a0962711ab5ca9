import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { MODES, REQUEST_STATES } from '../requests.js';
import { parseWeight } from '../typed/weight.js';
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

const neededToPublish = {
  pickup: place,
  drop: place,
  productId: field.id,
  consigneeId: field.id,
  weightKg: field.typed(parseWeight),
  truckType: field.name,
  loadDate: field.day,
  mode: z.enum(MODES),
  deadline: field.instant,
  terms,
};

export const FIELDS_NEEDED_TO_PUBLISH = Object.keys(neededToPublish);

/** A draft or an edit: any of the fields. */
export const requestDraftSchema = z.object({
  ...Object.fromEntries(
    Object.entries(neededToPublish).map(([name, schema]) => [name, field.optional(schema)]),
  ),
  auctionMinutes: field.optional(field.wholeNumber(1, MAX_INTEGER)),
  expectedDelivery: field.optional(field.instantOrDay),
  instructions: field.textUpTo(LIMITS.instructionsLength).optional(),
  invitedIds: field.idsUpTo(LIMITS.invitees).optional(),
  groupIds: field.idsUpTo(LIMITS.groups).optional(),
  publish: field.flag.optional(),
});

/** The whole form, as it must be to publish. */
export const requestSchema = requestDraftSchema.extend(neededToPublish);

export const cancelSchema = z.object({ reason: field.note });

export const requestFilterSchema = field.page.extend({
  state: field.optional(z.enum(REQUEST_STATES)),
  q: field.search,
});
