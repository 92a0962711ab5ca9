import { ensureMayLeave } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { dayOf } from '#domain/time.js';
import { formatPhone } from '#domain/typed/phone.js';
import { findRecord } from '../db/records.js';
import { findLinksToShippers, findNumberUnderWay, forgetPhone } from './closing.sql.js';
import { findTeam } from './companies.sql.js';
import { revokeInvites } from './invites.js';
import { dismiss } from './team.js';

/** Its records stay, since they are the other side's too. Its shippers can no longer invite it. */
async function closeCompany(context, lastMember) {
  const { unit, tx, now } = context;
  const company = await findRecord(tx, 'companies', lastMember.companyId);
  const number = await findNumberUnderWay(tx, company, dayOf(now));
  ensure(!number, 'work_under_way', { params: { number } });
  const audit = { action: 'company.closed', subject: company.name };
  unit.change('companies', company, { closedAt: now }, audit);
  await revokeInvites(context, ({ createdBy }) => createdBy !== lastMember.id);
  for (const link of await findLinksToShippers(tx, company.id)) {
    const companyId = link.shipperCompanyId;
    unit.change('transporter_links', link, { status: 'blocked' }, { ...audit, companyId });
    unit.companyChanged('transporters', companyId);
  }
}

/** The company closes with its last member. Until then a head must hand over first. */
export async function closeAccount(context) {
  const { unit, tx, viewer } = context;
  const team = await findTeam(tx, viewer.companyId);
  const member = found(team.find(({ id }) => id === viewer.id));
  if (team.length === 1) await closeCompany(context, member);
  else ensureMayLeave(member, team);

  // Someone who never gave a name goes by their number.
  const { phone } = member;
  if (member.name === formatPhone(phone)) {
    unit.change('users', member, { name: `…${phone.slice(-4)}` });
  }
  await dismiss(context, member, 'user.left');
  await forgetPhone(tx, member);
  unit.change('users', member, { phone: null });
}
