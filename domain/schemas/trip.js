import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { PAPER_KINDS } from '../papers.js';
import { TRIP_STATUSES } from '../trip.js';
import * as field from './fields.js';

const at = field.optional(field.instant);

/** Shown again to the sender alone, whose phone can then tell what arrived when a reply is lost. */
const senderRef = field.optional(field.textUpTo(LIMITS.idempotencyKeyLength));

export const assignmentSchema = z.object({ truckId: field.id, driverId: field.id });

export const tripEventSchema = z
  .object({
    status: z.enum(TRIP_STATUSES),
    note: field.note,
    at,
    senderRef,
    lat: field.optional(field.lat),
    lon: field.optional(field.lon),
  })
  .refine(({ status, note }) => status !== 'delayed' || note, {
    path: ['note'],
    message: 'required',
  });

export const positionSchema = z.object({ lat: field.lat, lon: field.lon, at });
export const undoStatusSchema = z.object({ reason: field.note });
export const markDeliveredSchema = z.object({ reason: field.reason, at });

/** The text fields of the multipart form whose `file` field holds the paper. */
export const paperSchema = z.object({
  kind: z.enum(PAPER_KINDS),
  showsPrice: field.optional(z.stringbool()),
  at,
  senderRef,
});

export const paperMarkSchema = z.object({ showsPrice: field.flag });
