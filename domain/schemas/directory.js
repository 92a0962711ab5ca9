import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { parseTruckNumber } from '../typed/truckNumber.js';
import { parseWeight } from '../typed/weight.js';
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

export const linkSchema = z.object({ status: z.enum(['active', 'blocked']) });

export const truckSchema = z.object({
  number: field.typed(parseTruckNumber),
  type: field.name,
  capacityKg: field.typed(parseWeight),
});

export const driverSchema = z.object({ name: field.name, phone: field.phone });
