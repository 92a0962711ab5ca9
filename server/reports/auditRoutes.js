import { auditFilterSchema } from '#domain/schemas/audit.js';
import { read } from '../http/declare.js';
import { everyone, listOf } from '../views/allow.js';
import { actor, auditEntries } from '../views/audit.js';
import { listAudit } from './audit.js';

export const auditRoutes = [
  read('GET /audit', {
    summary: "Every change to your company's records, newest first",
    permission: 'readAudit',
    input: auditFilterSchema,
    run: listAudit,
    view: listOf(auditEntries, [everyone, '', { people: actor }]),
  }),
];
