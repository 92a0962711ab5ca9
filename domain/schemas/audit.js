import * as z from 'zod';
import { AUDIT_KINDS } from '../audit.js';
import * as field from './fields.js';

const MAX_REQUEST_NUMBER = 2 ** 31 - 1;
const withoutHash = (value) => (typeof value === 'string' ? value.replace(/^\s*#/, '') : value);

export const auditFilterSchema = field.page.extend({
  actorId: field.optional(field.id),
  kind: field.optional(z.enum(Object.keys(AUDIT_KINDS))),
  requestId: field.optional(field.id),
  number: field.optional(z.preprocess(withoutHash, field.wholeNumber(0, MAX_REQUEST_NUMBER))),
  from: field.optional(field.day),
  to: field.optional(field.day),
});
