import { found } from '#domain/errors.js';
import { findContact, findLink, findLinks, pendingInvites } from '../accounts/index.js';
import { wholeList } from '../db/sql.js';
import { findOwn } from '../writes/ownership.js';
import { findGroups, findTransporterRecord } from './transporters.sql.js';

/** Callers know a transporter by its company's id, which is what `invitedIds` takes. */
export const transporterOf = (link) => ({ ...link, id: link.transporterCompanyId });

export async function listTransporters(context) {
  const { tx, viewer } = context;
  const [links, groups, invites] = await Promise.all([
    findLinks(tx, viewer.companyId),
    findGroups(tx, viewer.companyId),
    pendingInvites(context, 'transporter'),
  ]);
  return { ...wholeList(links.map(transporterOf)), groups, invites };
}

export async function describeTransporter({ tx, viewer, id }) {
  const link = found(await findLink(tx, viewer.companyId, id));
  const [record, contact, groups] = await Promise.all([
    findTransporterRecord(tx, viewer.companyId, id),
    findContact(tx, id),
    findGroups(tx, viewer.companyId),
  ]);
  const ownGroups = groups.filter((group) => link.groupIds.includes(group.id));
  return { ...transporterOf(link), ...record, contact, groups: ownGroups };
}

/** Blocking stops future invitations and nothing else: Staff must not be able to remove a bid. */
export async function setTransporterStatus({ unit, tx, viewer, id, input: { status } }) {
  const link = found(await findLink(tx, viewer.companyId, id));
  if (link.status === status) return transporterOf(link);
  const action = status === 'blocked' ? 'link.blocked' : 'link.unblocked';
  unit.change('transporter_links', link, { status }, { action, subject: link.name });
  if (status === 'blocked' && viewer.role === 'staff') {
    const params = { actorName: viewer.name, companyName: link.name };
    unit.notify(viewer.companyId, 'staff_blocked_transporter', params);
  }
  unit.companyChanged('transporters');
  return transporterOf(link);
}

async function setMembers({ unit, tx, viewer }, group, memberIds) {
  const links = await findLinks(tx, viewer.companyId);
  for (const id of memberIds)
    found(
      links.some((link) => link.transporterCompanyId === id),
      'memberIds',
    );
  for (const link of links) {
    const belongs = memberIds.includes(link.transporterCompanyId);
    if (belongs === link.groupIds.includes(group.id)) continue;
    const others = link.groupIds.filter((id) => id !== group.id);
    unit.change('transporter_links', link, { groupIds: belongs ? [...others, group.id] : others });
  }
  unit.companyChanged('transporters');
  return { ...group, memberIds };
}

export const listGroups = async ({ tx, viewer }) =>
  wholeList(await findGroups(tx, viewer.companyId));

export function createGroup(context) {
  const { unit, viewer, input } = context;
  const values = { shipperCompanyId: viewer.companyId, name: input.name };
  const group = unit.create('groups', values, { action: 'group.created', subject: input.name });
  return setMembers(context, group, input.memberIds);
}

export async function editGroup(context) {
  const { name, memberIds } = context.input;
  const group = await findOwn(context, 'groups');
  context.unit.change('groups', group, { name }, { action: 'group.edited', subject: name });
  return setMembers(context, group, memberIds);
}

export async function deleteGroup(context) {
  const group = await findOwn(context, 'groups');
  const audit = { action: 'group.deleted', subject: group.name };
  context.unit.change('groups', group, { deletedAt: context.now }, audit);
  return setMembers(context, group, []);
}
