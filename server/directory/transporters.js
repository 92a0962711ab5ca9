import { ensure, found } from '#domain/errors.js';
import { findContact, awaitedInvites, withLink } from '../accounts/index.js';
import { findRecord } from '../db/records.js';
import { listGroups } from './groups.js';
import { findGroupsById } from './groups.sql.js';
import {
  findInvitesToPhones,
  findStandIns,
  findTransporterRecord,
  findTransporters,
  findTransportersById,
} from './transporters.sql.js';

// Callers know a transporter by its company's id, which is what `invitedIds` takes.

/** By phone, the invitation that still works, with its link. */
async function invitesTo({ app, tx, viewer, now }, phones) {
  if (phones.length === 0) return new Map();
  const invites = await findInvitesToPhones(tx, viewer.companyId, phones, now);
  return new Map(invites.map((invite) => [invite.phone, withLink(app, invite)]));
}

/** Each with its groups' names, and with its invitation until it has joined. */
async function described(context, transporters) {
  const phones = transporters.filter(({ hasJoined }) => !hasJoined).map(({ phone }) => phone);
  const groupIds = [...new Set(transporters.flatMap((transporter) => transporter.groupIds))];
  const [invites, groups] = await Promise.all([
    invitesTo(context, phones),
    findGroupsById(context.tx, context.viewer.companyId, groupIds),
  ]);
  return transporters.map((transporter) => ({
    ...transporter,
    invite: invites.get(transporter.phone),
    groups: groups.filter(({ id }) => transporter.groupIds.includes(id)),
  }));
}

/** Beside the first page of those who have joined come those of the groups and the invitations. */
async function besideTransporters(context) {
  const { input } = context;
  if (input.all || input.cursor) return {};
  const [groups, invites] = await Promise.all([
    listGroups({ ...context, input: { limit: input.limit } }),
    awaitedInvites(context, 'transporter', input.limit),
  ]);
  return { groups: groups.items, invites };
}

export async function listTransporters(context) {
  const { tx, viewer, input, now } = context;
  const page = await findTransporters(tx, viewer.companyId, { ...input, now });
  const items = await described(context, page.items);
  return { ...page, items, ...(await besideTransporters(context)) };
}

/** By id, those of the transporters that have not joined, with their invitation while it works. */
export async function notJoinedAmong(context, ids) {
  const standIns = await findStandIns(context.tx, ids);
  const phones = standIns.map(({ invitedPhone }) => invitedPhone);
  const invites = await invitesTo(context, phones);
  return new Map(
    standIns.map((one) => [one.id, { hasJoined: false, invite: invites.get(one.invitedPhone) }]),
  );
}

async function findJoined({ tx, viewer, id }) {
  const [transporter] = await findTransportersById(tx, viewer.companyId, [id]);
  return found(transporter?.hasJoined && transporter);
}

export async function describeTransporter(context) {
  const { tx, viewer } = context;
  const [transporter] = await described(context, [await findJoined(context)]);
  const [record, contact] = await Promise.all([
    findTransporterRecord(tx, viewer.companyId, transporter.id),
    findContact(tx, transporter.id),
  ]);
  return { ...transporter, ...record, contact };
}

/** Blocking stops future invitations and nothing else: Staff must not be able to remove a bid. */
export async function setTransporterStatus(context) {
  const { unit, viewer } = context;
  const { status } = context.input;
  const transporter = await findJoined(context);
  if (transporter.status === status) return transporter;
  const { closedAt } = await findRecord(context.tx, 'companies', transporter.id);
  ensure(!closedAt, 'company_closed');
  const action = status === 'blocked' ? 'link.blocked' : 'link.unblocked';
  const audit = { action, subject: transporter.name };
  unit.change('transporter_links', { ...transporter, id: transporter.linkId }, { status }, audit);
  if (status === 'blocked' && viewer.role === 'staff') {
    const params = { actorName: viewer.name, companyName: transporter.name };
    unit.notify(viewer.companyId, 'staff_blocked_transporter', params);
  }
  unit.companyChanged('transporters');
  return { ...transporter, status };
}
