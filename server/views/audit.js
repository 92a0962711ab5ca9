import { AUDIT_REASONS, auditKindOf } from '#domain/audit.js';
import { merged } from '../merged.js';
import { after, done, open } from './allow.js';
import { bill } from './bills.js';
import { transfer } from './transfers.js';
import { monthSheet } from './payables.js';
import { consignee, group, inviteWithoutCode, product, user } from './company.js';
import { adjustment, auditedPaper, award, claim, payment, tripEvent } from './jobs.js';
import { invitation, quote } from './quotes.js';
import { request } from './requests.js';

const VIEW_OF_ENTITY = {
  adjustment,
  award,
  bill,
  claim,
  consignee,
  document: auditedPaper,
  group,
  invitation,
  invite: inviteWithoutCode,
  link: open('transporterCompanyId status'),
  monthSheet,
  payment,
  product,
  quote,
  request,
  transfer,
  tripEvent,
  user,
};

const reasons = open(AUDIT_REASONS.join(' '));

/**
 * `before` and `after` pass through the same view as the record itself, as things stand today.
 * Whoever made the change also gets the reason that they gave.
 */
const values = (viewer, { entity, fields, isOwn }, requestId) =>
  fields && {
    ...(VIEW_OF_ENTITY[entity] ?? done)(viewer, fields, requestId),
    ...(isOwn && reasons(viewer, fields)),
  };

function withValues(entry, viewer) {
  const { entity, sealed } = entry;
  const valuesOf = (stored) => ({ entity, fields: stored && merged(stored, { sealed }) });
  return merged(entry, {
    kind: auditKindOf(entry),
    before: valuesOf(entry.before),
    after: merged(valuesOf(entry.after), { isOwn: entry.actorId === viewer.id }),
  });
}

export const auditEntries = after(
  withValues,
  open(
    'id companyId actorId actorName action kind entity entityId requestId requestNumber subject at',
    {
      before: values,
      after: values,
    },
  ),
);
export const actor = open('id name companyName');
