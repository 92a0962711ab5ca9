import * as z from 'zod';
import { ensure } from '../errors.js';
import { LIMITS } from '../limits.js';
import { parseTruckNumber } from '../typed/truckNumber.js';
import { parseWeight, weightMayBeTonnes } from '../typed/weight.js';
import * as field from './fields.js';

export const productSchema = z.object({ name: field.name });

/** A consignee is located by `placeId`, by `lat` and `lon`, or not at all. */
export const consigneeSchema = z.object({
  name: field.name,
  address: field.textUpTo(LIMITS.addressLength).default(''),
  placeId: field.optional(field.placeId),
  lat: field.optional(field.lat),
  lon: field.optional(field.lon),
});

/** An edit sends only what changed, and the revision that it was made on. */
const editOf = (fields) => z.object(fields).partial().extend({ revision: field.revision });

export const productEditSchema = editOf(productSchema.shape);
export const consigneeEditSchema = editOf({
  ...consigneeSchema.shape,
  address: field.textUpTo(LIMITS.addressLength).nullable(),
});

/** These lists give their longest page unless asked for less. */
export const listSchema = field.page.extend({
  q: field.search,
  limit: field.wholeNumber(1, LIMITS.maxPageSize).default(LIMITS.maxPageSize),
});
export const transporterListSchema = listSchema.extend({
  all: z.stringbool().optional(),
  status: field.optional(z.enum(['active', 'blocked'])),
});
export const groupListSchema = listSchema.extend({ brief: z.stringbool().optional() });
export const importSchema = z.object({ preview: z.stringbool().optional() });
export const likelySchema = z.object({ name: field.optional(field.name) });

export const mergeSchema = z
  .object({ keeperId: field.id, duplicateId: field.id })
  .refine(({ keeperId, duplicateId }) => keeperId !== duplicateId, {
    message: 'merge_with_itself',
    path: ['duplicateId'],
  });

export const groupSchema = z.object({
  name: field.name,
  memberIds: field.idsUpTo(LIMITS.invitees).default([]),
});

export const groupEditSchema = editOf({
  name: field.name,
  memberIds: field.idsUpTo(LIMITS.invitees),
});

export const linkSchema = z.object({ status: z.enum(['active', 'blocked']) });

export const truckSchema = z.object({
  number: field.typed(parseTruckNumber),
  type: field.name,
  capacityKg: field.typed(parseWeight),
});

export const truckEditSchema = editOf(truckSchema.shape);

// A truck that carries "9" carries 9 tonnes, so the form asks rather than saving 9 kg.
function parseCapacity(text) {
  const params = { suggestion: `${String(text).trim()} MT` };
  ensure(!weightMayBeTonnes(text), 'number_unclear', { params });
  return parseWeight(text);
}

export const truckFormSchema = truckSchema.extend({ capacityKg: field.typed(parseCapacity) });

export const driverSchema = z.object({ name: field.name, phone: field.phone });
export const driverEditSchema = editOf(driverSchema.shape);
