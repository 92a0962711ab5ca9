import { can, isShipper } from '#domain/access.js';
import { ensure } from '#domain/errors.js';
import { formatPhone } from '#domain/formatPhone.js';
import { findRecord } from '../db/records.js';
import { nextRevision } from '../writes/revision.js';
import { findPartners, findUserByPhone } from './companies.sql.js';
import { spendCode } from './signInCodes.js';
import { announceAccess } from './team.js';

/** A transporter's shippers get the entry too, so that it cannot pass unnoticed for a rival. */
async function renameCompany(context, name) {
  const { unit, tx, viewer } = context;
  const company = await findRecord(tx, 'companies', viewer.companyId);
  const withCompany = () => ({ ...viewer, companyName: company.name, revision: company.revision });
  if (name === company.name) return withCompany();
  ensure(can(viewer, 'renameCompany'), 'forbidden');
  const revised = nextRevision(context, withCompany());
  const audit = { action: 'company.renamed', subject: `${company.name} → ${name}` };
  unit.change('companies', company, { name, ...revised }, audit);
  for (const { id } of isShipper(viewer) ? [] : await findPartners(tx, company.id)) {
    unit.audit('companies', company.id, { ...audit, companyId: id });
    unit.companyChanged('transporters', id);
  }
  return withCompany();
}

export async function changeProfile(context) {
  const { unit } = context;
  const { companyName, revision: _revision, ...input } = context.input;
  const viewer = companyName ? await renameCompany(context, companyName) : { ...context.viewer };
  if (Object.keys(input).length === 0) return viewer;
  // The push token is a credential, so it stays out of the audit entry.
  const { pushToken, ...shown } = input;
  if (pushToken !== undefined) unit.rows.update('users', viewer.id, { pushToken });
  return unit.change('users', viewer, shown, { action: 'user.profile_changed' });
}

/** The code comes first, so only the number's holder learns that it has an account. */
export async function changePhone(context) {
  const { unit, tx, viewer, input } = context;
  const { phone } = input;
  const wrongCode = await spendCode(context, input);
  if (wrongCode) return wrongCode;
  ensure(!(await findUserByPhone(tx, phone)), 'already_in_company', { field: 'phone' });
  const name = viewer.name === formatPhone(viewer.phone) ? formatPhone(phone) : viewer.name;
  // The log can never be changed, so it is given neither number.
  unit.audit('users', viewer.id, { action: 'user.phone_changed' });
  const user = unit.change('users', { ...viewer }, { phone, name });
  announceAccess(unit, user);
  return user;
}
