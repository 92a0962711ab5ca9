import { findOwn } from '../writes/ownership.js';
import { nextRevision } from '../writes/revision.js';
import { emptyGroup, findGroups, summariseGroup } from './groups.sql.js';
import { namedTransporters } from './invitees.js';
import { findMembers } from './transporters.sql.js';

/** Each with how many it holds and the first few names, which tell two of one name apart. */
export async function summarised({ tx, viewer, now }, groups, { brief }) {
  const summaries = await Promise.all(
    groups.map(({ id }) => summariseGroup(tx, viewer.companyId, id, { now, brief })),
  );
  return groups.map((group, at) => ({ ...group, ...summaries[at] }));
}

export async function listGroups(context) {
  const { tx, viewer, input } = context;
  const page = await findGroups(tx, viewer.companyId, input);
  return { ...page, items: await summarised(context, page.items, input) };
}

const withMembers = (group, members) => ({
  ...group,
  members,
  memberIds: members.map(({ id }) => id),
  memberCount: members.length,
});

export async function describeGroup(context) {
  const { tx, viewer, now } = context;
  const group = await findOwn(context, 'groups');
  return withMembers(group, await findMembers(tx, viewer.companyId, [group.id], { now }));
}

const without = (transporters, others) =>
  transporters.filter(({ id }) => !others.some((other) => other.id === id));
const namesOf = (transporters) => transporters.map(({ name }) => name);

function moveMembers({ unit }, group, { joined, left }) {
  function setGroups(member, groupIds) {
    unit.change('transporter_links', { id: member.linkId }, { groupIds });
    Object.assign(member, { groupIds });
  }
  const otherGroupsOf = ({ groupIds }) => groupIds.filter((id) => id !== group.id);
  for (const member of joined) setGroups(member, [...otherGroupsOf(member), group.id]);
  for (const member of left) setGroups(member, otherGroupsOf(member));
  unit.companyChanged('transporters');
}

/** Stages a group with its first members, who are transporters as transporters.sql.js gives them. */
export function addGroup(context, name, members) {
  const { unit, viewer } = context;
  const group = unit.create('groups', { shipperCompanyId: viewer.companyId, name, revision: 1 });
  const after = { ...group, joinedNames: namesOf(members) };
  unit.audit('groups', group.id, { action: 'group.created', subject: name, after });
  moveMembers(context, group, { joined: members, left: [] });
  return withMembers(group, members);
}

export async function createGroup(context) {
  const { name, memberIds } = context.input;
  return addGroup(context, name, await namedTransporters(context, memberIds, 'memberIds'));
}

/** Stages an edit, with the names of those who joined and left for the audit log. */
export function changeGroup(context, group, patch, { joined, left = [] }) {
  const { unit } = context;
  const { name = group.name } = patch;
  unit.audit('groups', group.id, {
    action: 'group.edited',
    subject: name,
    before: { name: group.name },
    after: { name, joinedNames: namesOf(joined), leftNames: namesOf(left) },
  });
  unit.change('groups', group, patch);
  moveMembers(context, group, { joined, left });
}

export async function editGroup(context) {
  const group = await describeGroup(context);
  const { name = group.name, memberIds } = context.input;
  const patch = { name, ...nextRevision(context, group) };
  const members = memberIds
    ? await namedTransporters(context, memberIds, 'memberIds')
    : group.members;
  const moves = { joined: without(members, group.members), left: without(group.members, members) };
  changeGroup(context, group, patch, moves);
  return withMembers(group, members);
}

export async function deleteGroup(context) {
  const { unit, tx, now } = context;
  const group = await findOwn(context, 'groups');
  await emptyGroup(tx, group.id);
  const audit = { action: 'group.deleted', subject: group.name };
  unit.change('groups', group, { deletedAt: now }, audit);
  unit.companyChanged('transporters');
  return withMembers(group, []);
}
