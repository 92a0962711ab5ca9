import { done, open } from './allow.js';
import { monthSheet } from './payables.js';
import { consignee, group, inviteWithoutCode, product, user } from './company.js';
import { adjustment, award, paper, payment, tripEvent } from './jobs.js';
import { invitation, quote } from './quotes.js';
import { request } from './requests.js';

const VIEW_OF_ENTITY = {
  adjustment,
  award,
  consignee,
  document: paper,
  group,
  invitation,
  invite: inviteWithoutCode,
  link: open('transporterCompanyId status'),
  monthSheet,
  payment,
  product,
  quote,
  request,
  tripEvent,
  user,
};

const heading = open(
  'id companyId actorId actorName action entity entityId requestId requestNumber subject at',
);

/** `before` and `after` pass through the same view as the record itself, as things stand today. */
function entry(viewer, record) {
  const view = VIEW_OF_ENTITY[record.entity] ?? done;
  const shown = (values) => values && view(viewer, { ...values, sealed: record.sealed });
  return { ...heading(viewer, record), before: shown(record.before), after: shown(record.after) };
}

export const auditEntries = (viewer, records) => records.map((record) => entry(viewer, record));
export const actor = open('id name companyName');
