import { addressTakenOver } from '#domain/consignees.js';
import { ensure, found } from '#domain/errors.js';
import { wholeList } from '../db/sql.js';
import { placeAt, readTownOf } from '../places/index.js';
import { findOwn } from '../writes/ownership.js';
import { nextRevision } from '../writes/revision.js';
import {
  findMasterNames,
  findMasters,
  findMastersById,
  holdMaster,
  repointToKeeper,
} from './masters.sql.js';
import { inWorker } from './worker.js';

/** Products and consignees are kept alike, and differ only in their fields. */
function mastersIn(table, entity, { columnsOf, takenOver, describe, townsMeantBy }) {
  async function findUnmerged(context, id, field) {
    const master = await findOwn(context, table, id, field);
    ensure(!master.mergedInto, 'already_merged', { field });
    return master;
  }

  function audited({ unit }, verb, { name }) {
    unit.companyChanged('masters');
    return { action: `${entity}.${verb}`, subject: name };
  }

  const withIds = async ({ tx, viewer }, ids) =>
    (await findMastersById(tx, table, viewer.companyId, ids)).map(describe);

  return {
    withIds,

    async list({ tx, viewer, input }) {
      const filter = { ...input, placeIds: input.q && townsMeantBy?.(input.q) };
      const page = await findMasters(tx, table, viewer.companyId, filter);
      return { ...page, items: page.items.map(describe) };
    },

    /** Those that are probably `name` written another way, or else each other. */
    async likely({ app, viewer, input: { name } }) {
      const tx = app.heavyRead(viewer.companyId);
      const records = await findMasterNames(tx, table, viewer.companyId);
      const likely = await inWorker('likelyAmong', { records, name });
      const whole = await withIds({ tx, viewer }, likely.flat());
      const items = likely
        .map((ids) => ids.map((id) => whole.find((record) => record.id === id)))
        .filter((pair) => pair.every(Boolean))
        .map(([record, original]) => ({ ...record, original }));
      return wholeList(items);
    },

    create(context) {
      const { unit, viewer, input } = context;
      const values = { companyId: viewer.companyId, name: input.name, ...columnsOf?.(input, {}) };
      const row = { ...values, mergedInto: null, revision: 1 };
      return describe(unit.create(table, row, audited(context, 'created', row)));
    },

    async edit(context) {
      const { unit, input } = context;
      const master = await findUnmerged(context);
      const revised = nextRevision(context, describe(master));
      const patch = { ...revised, name: input.name ?? master.name, ...columnsOf?.(input, master) };
      return describe(unit.change(table, master, patch, audited(context, 'edited', patch)));
    },

    async merge(context) {
      const { unit, tx, viewer, input } = context;
      const keeper = await findUnmerged(context, input.keeperId, 'keeperId');
      const duplicate = await findUnmerged(context, input.duplicateId, 'duplicateId');
      const movedRequests = await repointToKeeper(tx, table, viewer.companyId, input);
      const gained = takenOver?.(keeper, duplicate) ?? {};
      if (Object.keys(gained).length > 0) {
        const audit = audited(context, 'edited', keeper);
        unit.change(table, keeper, { ...gained, revision: keeper.revision + 1 }, audit);
      }
      unit.audit(table, duplicate.id, {
        ...audited(context, 'merged', duplicate),
        before: { mergedInto: null },
        after: { mergedInto: keeper.id, name: keeper.name, movedRequests },
      });
      return { ...describe(keeper), movedRequests };
    },

    /** A form opened before a merge may still name the duplicate; it means the keeper. */
    async resolve({ tx, viewer }, id) {
      const master = found(await holdMaster(tx, table, viewer.companyId, id), `${entity}Id`);
      return master.mergedInto ?? master.id;
    },
  };
}

export const products = mastersIn('products', 'product', { describe: (product) => product });

/** The town belongs to the address: a new address that comes without one has none. */
function addressColumns(input, saved) {
  const address = input.address === undefined ? saved.address : (input.address ?? '');
  if (address === saved.address && !['placeId', 'lat', 'lon'].some((key) => key in input))
    return {};
  const { placeId = null, lat, lon } = input;
  const town = placeId && placeAt({ placeId }, 'placeId');
  return { address, placeId, lat: lat ?? town?.lat ?? null, lon: lon ?? town?.lon ?? null };
}

export const consignees = mastersIn('consignees', 'consignee', {
  columnsOf: addressColumns,
  takenOver: addressTakenOver,
  describe: (consignee) => ({
    ...consignee,
    place: consignee.placeId && placeAt({ placeId: consignee.placeId, text: consignee.address }),
  }),
  // With more words the search is for a name, of which the town may be only a part.
  townsMeantBy: (q) => (/\s/.test(q) ? [] : readTownOf(q).named.map(({ id }) => id)),
});
