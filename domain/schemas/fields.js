import * as z from 'zod';
import { ensure, Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { endOfDay, toInstant } from '../time.js';
import { parseAmount } from '../typed/amount.js';
import { parseDay } from '../typed/day.js';
import { parseWholeNumber } from '../typed/number.js';
import { parsePhone } from '../typed/phone.js';
import { cleanText } from '../typed/text.js';

const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');

function codeOfIssue({ code, origin, input }) {
  if (isBlank(input)) return 'required';
  if (code === 'too_big') return { string: 'too_long', array: 'too_many' }[origin] ?? 'too_large';
  if (code === 'too_small') return origin === 'number' ? 'too_small' : 'required';
  return 'invalid';
}

// Every issue's message is an error code, which the app turns into a sentence in the user's language.
z.config({ customError: codeOfIssue });

/** Lets a function that throws refusals serve as a zod transform. */
export const refusing =
  (parse, path = []) =>
  (value, context) => {
    try {
      return parse(value);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      context.addIssue({ code: 'custom', message: error.code, params: error.params, path });
      return z.NEVER;
    }
  };

export const typedValue = z.union([z.string(), z.number()]);
export const typed = (parse) => typedValue.transform(refusing(parse));

/** An empty form field counts as left out. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? undefined : value), schema.optional()).optional();

export const textUpTo = (length) => z.string().max(length).transform(refusing(cleanText));
const requiredTextUpTo = (length) => textUpTo(length).pipe(z.string().min(1));

export const name = requiredTextUpTo(LIMITS.nameLength);
export const note = optional(textUpTo(LIMITS.noteLength));
export const reason = requiredTextUpTo(LIMITS.noteLength);
export const id = z.guid().toLowerCase();
export const idsUpTo = (count) =>
  z
    .array(id)
    .max(count)
    .transform((ids) => [...new Set(ids)]);
export const placeId = requiredTextUpTo(LIMITS.nameLength);
export const flag = z.boolean();
export const language = z.enum(['hi', 'en']);
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);
export const amount = typed(parseAmount);
export const phone = typed(parsePhone);
export const day = typed(parseDay);
export const month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

export const wholeNumber = (min, max) => typed(parseWholeNumber).pipe(z.number().min(min).max(max));

/** Of the record that an edit was made on; see server/writes/revision.js. */
export const revision = optional(z.int().min(0));

// Instants compare as text, which holds only while the year has four digits.
export const instant = z.iso.datetime({ offset: true }).transform(
  refusing((text) => {
    ensure(text >= '1000' && text < '9000', 'invalid');
    return toInstant(text);
  }),
);

/** A bare day means the end of that day. */
export const instantOrDay = z.preprocess(
  (value) => (z.iso.date().safeParse(value).success ? endOfDay(value) : value),
  instant,
);

export const nothing = z.object({});
export const withReason = z.object({ reason });
export const search = optional(textUpTo(LIMITS.addressLength));

export const page = z.object({
  cursor: optional(
    z
      .string()
      .max(LIMITS.noteLength)
      .regex(/^[ -~]+$/),
  ),
  limit: wholeNumber(1, LIMITS.maxPageSize).default(LIMITS.pageSize),
});
