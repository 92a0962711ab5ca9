import { ensure } from '#domain/errors.js';
import { wholeList } from '../db/sql.js';
import { findOwn } from '../writes/ownership.js';
import { findDrivers, findTrucks } from './fleet.sql.js';

/** Trucks and drivers are kept alike. Deleting hides one; jobs keep their own copy of its details. */
function fleetIn(table, entity, { findAll, labelOf, check }) {
  function audited({ unit }, verb, record) {
    unit.companyChanged('fleet');
    return { action: `${entity}.${verb}`, subject: labelOf(record) };
  }

  return {
    list: async ({ tx, viewer }) => wholeList(await findAll(tx, viewer.companyId)),

    async create(context) {
      const { unit, viewer, input } = context;
      await check?.(context);
      return unit.create(
        table,
        { companyId: viewer.companyId, ...input },
        audited(context, 'created', input),
      );
    },

    async edit(context) {
      const { unit, input } = context;
      const record = await findOwn(context, table);
      await check?.(context);
      return unit.change(table, record, input, audited(context, 'edited', input));
    },

    async remove(context) {
      const { unit, now } = context;
      const record = await findOwn(context, table);
      return unit.change(table, record, { deletedAt: now }, audited(context, 'deleted', record));
    },
  };
}

export const trucks = fleetIn('trucks', 'truck', {
  findAll: findTrucks,
  labelOf: ({ number }) => number,
  async check({ tx, viewer, id, input }) {
    const saved = await findTrucks(tx, viewer.companyId);
    const twin = saved.find((truck) => truck.number === input.number && truck.id !== id);
    ensure(!twin, 'truck_exists', { field: 'number', params: { id: twin?.id } });
  },
});

export const drivers = fleetIn('drivers', 'driver', {
  findAll: findDrivers,
  labelOf: ({ name }) => name,
});

export async function fleetOf({ tx, viewer }) {
  const [saved, driving] = await Promise.all([
    findTrucks(tx, viewer.companyId),
    findDrivers(tx, viewer.companyId),
  ]);
  return { trucks: saved, drivers: driving };
}
