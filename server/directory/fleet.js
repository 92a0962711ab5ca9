import { ensure } from '#domain/errors.js';
import { simplify } from '#domain/typed/plain.js';
import { wholeList } from '../db/sql.js';
import { findOwn } from '../writes/ownership.js';
import { nextRevision } from '../writes/revision.js';
import { findFleet, findTwins } from './fleet.sql.js';

/**
 * Trucks and drivers are kept alike. Deleting hides one; jobs keep their own copy of its details.
 * No two of a company's have the same `key`.
 */
function fleetIn(table, entity, { key, labelOf, isRepeat }) {
  function audited({ unit }, verb, record) {
    unit.companyChanged('fleet');
    return { action: `${entity}.${verb}`, subject: labelOf(record) };
  }

  const findSaved = ({ tx, viewer }, records) =>
    findTwins(tx, table, viewer.companyId, key, records);

  function refuseTwin(twin) {
    const params = twin && { id: twin.id, name: labelOf(twin) };
    ensure(!twin, `${entity}_exists`, { field: key, params });
  }

  function add(context, values) {
    const row = { companyId: context.viewer.companyId, ...values, revision: 1 };
    return context.unit.create(table, row, audited(context, 'created', values));
  }

  return {
    findSaved,
    add,
    list: async ({ tx, viewer }) => wholeList(await findFleet(tx, table, viewer.companyId)),

    async create(context) {
      const [twin] = await findSaved(context, [context.input]);
      if (twin && isRepeat?.(twin, context.input)) return twin;
      refuseTwin(twin);
      return add(context, context.input);
    },

    async edit(context) {
      const record = await findOwn(context, table);
      const edited = { ...record, ...context.input };
      const patch = { ...context.input, ...nextRevision(context, record) };
      if (edited[key] !== record[key]) refuseTwin((await findSaved(context, [edited]))[0]);
      return context.unit.change(table, record, patch, audited(context, 'edited', edited));
    },

    async remove(context) {
      const { unit, now } = context;
      const record = await findOwn(context, table);
      return unit.change(table, record, { deletedAt: now }, audited(context, 'deleted', record));
    },
  };
}

export const trucks = fleetIn('trucks', 'truck', {
  key: 'number',
  labelOf: ({ number }) => number,
});

export const drivers = fleetIn('drivers', 'driver', {
  key: 'phone',
  labelOf: ({ name }) => name,
  // The same driver again is no mistake, and gives the one that is saved.
  isRepeat: (saved, { name }) => simplify(saved.name) === simplify(name),
});

export async function fleetOf({ tx, viewer }) {
  const [saved, driving] = await Promise.all([
    findFleet(tx, 'trucks', viewer.companyId),
    findFleet(tx, 'drivers', viewer.companyId),
  ]);
  return { trucks: saved, drivers: driving };
}
