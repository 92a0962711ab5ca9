import { pageOf } from '../db/sql.js';
import { findActors, findAuditEntries } from './audit.sql.js';

export async function listAudit({ tx, viewer, input }) {
  const [rows, people] = await Promise.all([
    findAuditEntries(tx, viewer.companyId, input),
    input.cursor ? undefined : findActors(tx, viewer.companyId),
  ]);
  return { ...pageOf(rows, input.limit, ({ seq }) => seq), people };
}
