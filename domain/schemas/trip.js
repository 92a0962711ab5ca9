import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { PAPER_KINDS } from '../papers.js';
import { DELAY_REASONS, TRIP_STATUSES } from '../trip.js';
import { plainText } from '../typed/plain.js';
import { cleanText } from '../typed/text.js';
import * as field from './fields.js';

const at = field.optional(field.instant);

/** Shown again to the sender alone, whose phone can then tell what arrived when a reply is lost. */
const senderRef = field.optional(field.textUpTo(LIMITS.idempotencyKeyLength));

const delayReason = field.optional(z.enum([...DELAY_REASONS, 'other']));

export const assignmentSchema = z.object({ truckId: field.id, driverId: field.id });

export const tripEventSchema = z
  .object({
    status: z.enum(TRIP_STATUSES),
    reason: delayReason,
    note: field.note,
    at,
    senderRef,
    lat: field.optional(field.lat),
    lon: field.optional(field.lon),
  })
  .refine(({ status, reason, note }) => status !== 'delayed' || reason || note, {
    path: ['note'],
    message: 'required',
  });

/** A driver types nothing. */
export const driverEventSchema = z
  .object({ status: z.enum(TRIP_STATUSES), reason: delayReason, at })
  .refine(({ status, reason }) => status !== 'delayed' || reason, {
    path: ['reason'],
    message: 'required',
  });
export const driverProofSchema = z.object({ at });

export const positionSchema = z.object({ lat: field.lat, lon: field.lon, at });
export const undoStatusSchema = z.object({ reason: field.note });
export const markDeliveredSchema = z.object({ reason: field.reason, at });

/** Transporters number their LRs as they please, so only the case and the digits are made alike. */
const lrNumber = field.typed((typed) =>
  plainText(cleanText(typed), LIMITS.lrNumberLength).toUpperCase(),
);

export const lrNumberSchema = z.object({ lrNumber });

/** The text fields of the multipart form whose `file` field holds the paper. */
export const paperSchema = z.object({
  kind: z.enum(PAPER_KINDS),
  showsPrice: field.optional(z.stringbool()),
  lrNumber: field.optional(lrNumber),
  /** In place of the name of the form's file. */
  fileName: field.optional(field.textUpTo(LIMITS.noteLength)),
  at,
  senderRef,
});

export const paperChoicesSchema = paperSchema.pick({ kind: true, lrNumber: true });

export const paperEditSchema = z
  .object({ showsPrice: field.flag.optional(), lrNumber: field.optional(lrNumber) })
  .refine((edit) => edit.showsPrice !== undefined || edit.lrNumber, {
    path: ['showsPrice'],
    message: 'required',
  });
