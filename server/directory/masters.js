import { ensure, found } from '#domain/errors.js';
import { wholeList } from '../db/sql.js';
import { placeAt } from '../places/placeAt.js';
import { findOwn } from '../writes/ownership.js';
import { findMasters, holdMaster, repointToKeeper } from './masters.sql.js';

/** Products and consignees are kept alike, and differ only in their fields. */
function mastersIn(table, entity, { columnsOf, describe }) {
  async function findUnmerged(context, id, field) {
    const master = await findOwn(context, table, id, field);
    ensure(!master.mergedInto, 'already_merged', { field });
    return master;
  }

  const all = async ({ tx, viewer }) =>
    (await findMasters(tx, table, viewer.companyId)).map(describe);

  return {
    all,
    list: async (context) => wholeList(await all(context)),

    create({ unit, viewer, input }) {
      const values = { companyId: viewer.companyId, ...columnsOf(input), mergedInto: null };
      unit.companyChanged('masters');
      return describe(
        unit.create(table, values, { action: `${entity}.created`, subject: input.name }),
      );
    },

    async edit(context) {
      const { unit, input } = context;
      const master = await findUnmerged(context);
      unit.companyChanged('masters');
      const audit = { action: `${entity}.edited`, subject: input.name };
      return describe(unit.change(table, master, columnsOf(input), audit));
    },

    async merge(context) {
      const { unit, tx, viewer, input } = context;
      const keeper = await findUnmerged(context, input.keeperId, 'keeperId');
      const duplicate = await findUnmerged(context, input.duplicateId, 'duplicateId');
      const movedRequests = await repointToKeeper(tx, table, {
        companyId: viewer.companyId,
        ...input,
      });
      unit.audit(table, duplicate.id, {
        action: `${entity}.merged`,
        subject: duplicate.name,
        before: { mergedInto: null },
        after: { mergedInto: keeper.id, name: keeper.name, movedRequests },
      });
      unit.companyChanged('masters');
      return { ...describe(keeper), movedRequests };
    },

    /** A form opened before a merge may still name the duplicate; it means the keeper. */
    async resolve({ tx, viewer }, id) {
      const master = found(await holdMaster(tx, table, viewer.companyId, id), `${entity}Id`);
      return master.mergedInto ?? master.id;
    },
  };
}

export const products = mastersIn('products', 'product', {
  columnsOf: ({ name }) => ({ name }),
  describe: (product) => product,
});

export const consignees = mastersIn('consignees', 'consignee', {
  columnsOf({ name, address, placeId = null, lat, lon }) {
    const town = placeId && placeAt({ placeId }, 'placeId');
    return { name, address, placeId, lat: lat ?? town?.lat ?? null, lon: lon ?? town?.lon ?? null };
  },
  describe: (consignee) => ({
    ...consignee,
    place: consignee.placeId && placeAt({ placeId: consignee.placeId, text: consignee.address }),
  }),
});
