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

/** `before` and `after` pass through the same view as the record itself, as things stand today. */
const values = (viewer, { entity, fields }, requestId) =>
  fields && (VIEW_OF_ENTITY[entity] ?? done)(viewer, fields, requestId);

function withValues(entry) {
  const { entity, sealed } = entry;
  const valuesOf = (stored) => ({ entity, fields: stored && { ...stored, sealed } });
  return { ...entry, before: valuesOf(entry.before), after: valuesOf(entry.after) };
}

export const auditEntries = after(
  withValues,
  open('id companyId actorId actorName action entity entityId requestId requestNumber subject at', {
    before: values,
    after: values,
  }),
);
export const actor = open('id name companyName');
