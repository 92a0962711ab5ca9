import { Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { simplify } from '#domain/typed/plain.js';
import { findTransportersByPhone, makeInvite } from '../../accounts/index.js';
import { drivers, trucks } from '../fleet.js';
import { addGroup, changeGroup } from '../groups.js';
import { findGroupsNamed, summariseGroup } from '../groups.sql.js';
import { consignees, products } from '../masters.js';
import { findMastersNamed } from '../masters.sql.js';
import { findInvitesToPhones } from '../transporters.sql.js';

// For each kind: `findSaved` gives the stored records that some of these may be, and `add` stages
// new ones, just as the forms do.

const mastersIn = (table, service) => ({
  findSaved: ({ tx, viewer }, records) => findMastersNamed(tx, table, viewer.companyId, records),
  add: (context, records) => records.forEach((input) => service.create({ ...context, input })),
});

const fleetOf = (service, valuesOf) => ({
  findSaved: service.findSaved,
  add: (context, records) => records.forEach((record) => service.add(context, valuesOf(record))),
});

const phonesOf = (records) => records.map(({ phone }) => phone);

async function findSavedTransporters({ tx, viewer, now }, records) {
  const [known, invites] = await Promise.all([
    findTransportersByPhone(tx, viewer.companyId, phonesOf(records)),
    findInvitesToPhones(tx, viewer.companyId, phonesOf(records), now),
  ]);
  return [...known.filter(({ hasJoined }) => hasJoined), ...invites];
}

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

async function putInGroups(context, invited) {
  const wanted = new Map();
  for (const { groupNames, transporter } of invited) {
    for (const name of groupNames) {
      if (!wanted.has(simplify(name))) wanted.set(simplify(name), { name, members: new Set() });
      wanted.get(simplify(name)).members.add(transporter);
    }
  }
  const names = [...wanted.values()].map(({ name }) => name);
  const saved = await findGroupsNamed(context.tx, context.viewer.companyId, names);
  for (const [key, { name, members }] of wanted) {
    const group = saved.find((one) => simplify(one.name) === key);
    const joined = [...members];
    if (group) changeGroup(context, group, { revision: group.revision + 1 }, { joined });
    else addGroup(context, name, joined);
  }
}

async function inviteTransporters(context, records) {
  const { tx, viewer } = context;
  const lapsed = await findTransportersByPhone(tx, viewer.companyId, phonesOf(records));
  const invited = records.map((record) => {
    const known = lapsed.find(({ phone }) => phone === record.phone);
    return { ...record, transporter: makeInvite(context, record, known).transporter };
  });
  await putInGroups(context, invited);
}

export const KINDS = {
  consignees: mastersIn('consignees', consignees),
  products: mastersIn('products', products),
  transporters: { findSaved: findSavedTransporters, add: inviteTransporters },
  trucks: fleetOf(trucks, ({ number, type, capacityKg }) => ({ number, type, capacityKg })),
  drivers: fleetOf(drivers, ({ name, phone }) => ({ name, phone })),
};
