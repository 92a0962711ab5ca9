import * as z from 'zod';
import { AUDIT_KINDS } from '../audit.js';
import { parseWholeNumber } from '../typed/number.js';
import { plainText } from '../typed/plain.js';
import * as field from './fields.js';

const NO_REQUEST = 0;

/** '#1042' is 1042. A longer number than any request's, such as a phone's, simply finds nothing. */
const requestNumber = field.typed((value) => {
  const text = plainText(value).replace(/^#/, '');
  return text.replace(/\D/g, '').length > 9 ? NO_REQUEST : parseWholeNumber(text);
});

export const auditFilterSchema = field.page.extend({
  actorId: field.optional(field.id),
  kind: field.optional(z.enum(Object.keys(AUDIT_KINDS))),
  requestId: field.optional(field.id),
  number: field.optional(requestNumber),
  from: field.optional(field.day),
  to: field.optional(field.day),
});
