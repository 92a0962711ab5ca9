import { found } from '#domain/errors.js';
import { findGroupsById } from './groups.sql.js';
import { findMembers, findTransportersById } from './transporters.sql.js';

// Only those who are named are read, so the cost does not grow with the shipper's lists.

const distinct = (transporters) => [...new Map(transporters.map((one) => [one.id, one])).values()];

/** The shipper's transporters with these ids. Any other id is refused. */
export async function namedTransporters({ tx, viewer }, ids, field) {
  if (ids.length === 0) return [];
  const named = await findTransportersById(tx, viewer.companyId, ids, { hold: true });
  found(named.length === ids.length, field);
  return distinct(named);
}

/** Those of the ids whose group has not been deleted. */
export const standingGroupIds = async ({ tx, viewer }, ids) =>
  ids.length === 0 ? [] : (await findGroupsById(tx, viewer.companyId, ids)).map(({ id }) => id);

/** Those named and the groups' members, joined or not. Blocked members of a group are left out. */
export async function resolveInvitees(context, { invitedIds = [], groupIds = [] }) {
  const { tx, viewer, now } = context;
  found((await standingGroupIds(context, groupIds)).length === groupIds.length, 'groupIds');
  const [named, members] = await Promise.all([
    namedTransporters(context, invitedIds, 'invitedIds'),
    groupIds.length === 0 ? [] : findMembers(tx, viewer.companyId, groupIds, { now, hold: true }),
  ]);
  return distinct([...named, ...members.filter(({ status }) => status === 'active')]);
}
