import { Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { simplify } from '#domain/typed/plain.js';
import { findGroupsNamed, summariseGroup } from '../groups.sql.js';

/**
 * A group holds no more than a request can invite. Gives `takeRoom(record)`, which counts a new
 * transporter into its groups, or gives its row's fault if one of them is full.
 */
export async function roomInGroups({ tx, viewer: { companyId }, now }, records) {
  const names = [...new Set(records.flatMap(({ groupNames = [] }) => groupNames))];
  const sizes = new Map();
  for (const { id, name } of names.length > 0 ? await findGroupsNamed(tx, companyId, names) : []) {
    const { memberCount } = await summariseGroup(tx, companyId, id, { now, brief: true });
    if (!sizes.has(simplify(name))) sizes.set(simplify(name), memberCount);
  }

  return function takeRoom({ groupNames = [] }) {
    const limit = LIMITS.invitees;
    const name = groupNames.find((one) => sizes.get(simplify(one)) >= limit);
    if (name) return new Refusal('group_full', { params: { name, limit } }).toJSON();
    for (const key of new Set(groupNames.map(simplify))) sizes.set(key, (sizes.get(key) ?? 0) + 1);
    return undefined;
  };
}
