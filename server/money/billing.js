import { isDeepStrictEqual } from 'node:util';
import { can, isTransporter } from '#domain/access.js';
import { ensure } from '#domain/errors.js';
import { panOfGstin } from '#domain/typed/billing.js';
import { findPartners } from '../accounts/index.js';
import { nextRevision } from '../writes/revision.js';
import { findBillingDetails } from './bills.sql.js';

const BLANK = {
  address: null,
  pan: null,
  gstin: null,
  bank: null,
  bankChangedAt: null,
  revision: 0,
};

export const billingOf = async (tx, companyId) =>
  (await findBillingDetails(tx, companyId)) ?? { ...BLANK };

export const describeBilling = ({ tx, viewer }) => billingOf(tx, viewer.companyId);

/** Money goes where the account's number and branch say, whatever the name beside them. */
export const isOtherAccount = (bank, other) =>
  bank?.accountNumber !== other?.accountNumber || bank?.ifsc !== other?.ifsc;

async function tellShippers({ tx, unit, viewer }) {
  const params = { companyName: viewer.companyName, transporterId: viewer.companyId };
  for (const { id } of await findPartners(tx, viewer.companyId))
    unit.notify(id, 'bank_changed', params);
}

export async function saveBilling(context) {
  const { unit, viewer, input, now } = context;
  const saved = await describeBilling(context);
  const { address = saved.address, pan = saved.pan, gstin = saved.gstin } = input;
  const { bank: typed = saved.bank } = input;
  const bank = typed && { ...typed, accountName: typed.accountName ?? null };
  ensure(isDeepStrictEqual(bank, saved.bank) || can(viewer, 'changeBank'), 'forbidden', {
    field: 'bank',
  });
  const panInGstin = gstin && panOfGstin(gstin);
  ensure(!pan || !panInGstin || pan === panInGstin, 'pan_not_of_gstin', {
    field: 'pan',
    params: { suggestion: panInGstin },
  });

  // Taking the account away and then adding another is a change too; only the first is not.
  const isChange = isOtherAccount(bank, saved.bank) && Boolean(saved.bank || saved.bankChangedAt);
  const bankChangedAt = isChange ? now : saved.bankChangedAt;
  const values = { address, pan, gstin, bank, bankChangedAt, ...nextRevision(context, saved) };
  if (isChange && isTransporter(viewer)) await tellShippers(context);
  unit.companyChanged('billing');
  const audit = { action: 'billing.changed' };
  return saved.id
    ? unit.change('billing_details', saved, values, audit)
    : unit.create('billing_details', { ...values, companyId: viewer.companyId }, audit);
}
