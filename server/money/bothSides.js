import { found } from '#domain/errors.js';
import { ledgerOf } from '#domain/ledger.js';
import { dayOf } from '#domain/time.js';
import { findPartners } from '../accounts/index.js';
import { withNamesApart } from '../db/namesakes.js';
import { pageOf } from '../db/sql.js';
import { merged } from '../merged.js';
import { accountOf } from './parts.sql.js';

// What the shipper and the transporter of an account both reach.

export const withLedgers = (awards, now) =>
  awards.map((award) => merged(award, { ledger: ledgerOf(award, dayOf(now)) }));

/** A company that the viewer's works with, as `{ id, name }`. */
export const partnerOf = async ({ tx, viewer }, id, field) =>
  found(
    (await findPartners(tx, viewer.companyId)).find((one) => one.id === id),
    field,
  );

/** A bill, transfer or claim answers 404 to all but its two parties. */
export const ofEitherSide = ({ viewer }, record, field) =>
  found(
    [record?.shipperCompanyId, record?.transporterCompanyId].includes(viewer.companyId) && record,
    field,
  );

/** A service that gives a page of `find(tx, account, page)`, newest first. */
export const listInAccount =
  (find) =>
  async ({ tx, viewer, input }) => {
    const rows = await find(tx, accountOf(viewer, input.partyId), input);
    return pageOf(await withNamesApart({ tx, viewer }, rows), input.limit, ({ seq }) => seq);
  };

/** Tells the other side of a bill or transfer once, and has both sides' screens look again. */
export function tellOtherSide({ unit, viewer }, record, type, params) {
  const sides = [record.shipperCompanyId, record.transporterCompanyId];
  const other = sides.find((id) => id !== viewer.companyId);
  unit.notify(other, type, { companyName: viewer.companyName, ...params });
  for (const companyId of sides) unit.companyChanged('money', companyId);
}

/** The `audit` argument for a bill or transfer. It goes to the shipper's log, as a request's does. */
export const entryFor = (record, action, subject) => ({
  action,
  subject,
  companyId: record.shipperCompanyId,
});
