import { can, isLastDirector, isPermanent, isShipper, needsPriceGrant } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { wholeList } from '../db/sql.js';
import { findTeam } from './companies.sql.js';
import { pendingInvites, revokeInvitesOf, teamRoleOf } from './invites.js';
import { findPartners } from './partners.sql.js';
import { endSessions } from './sessions.js';
import { findOpenSessions } from './signIn.sql.js';

export async function listTeam(context) {
  const { tx, viewer } = context;
  const [members, invites] = await Promise.all([
    findTeam(tx, viewer.companyId),
    pendingInvites(context, teamRoleOf(viewer)),
  ]);
  return { ...wholeList(members), invites };
}

async function findMember({ tx, viewer, id }) {
  const team = await findTeam(tx, viewer.companyId);
  const member = found(team.find((user) => user.id === id));
  return { member, team };
}

export async function changeAccess(context) {
  const { unit, viewer, input } = context;
  const { member, team } = await findMember(context);
  ensure(!input.role || can(viewer, 'changeRoles'), 'forbidden');
  const role = input.role ?? member.role;
  ensure(role === 'director' || !isLastDirector(member, team), 'last_director');
  const isHead = !needsPriceGrant({ ...member, role });
  ensure(!isHead || input.canSeePrices !== false, 'director_sees_prices');
  const keepsPrices = role === member.role && member.canSeePrices;
  const canSeePrices = isHead || (input.canSeePrices ?? keepsPrices);
  if (role === member.role && canSeePrices === member.canSeePrices) return member;

  const priceAction = canSeePrices ? 'user.prices_granted' : 'user.prices_revoked';
  const action = role === member.role ? priceAction : `user.made_${role}`;
  unit.change('users', member, { role, canSeePrices }, { action, subject: member.name });
  unit.emit([member.companyId], { type: 'access.changed', user: member });
  unit.companyChanged('team');
  return member;
}

export async function removeMember(context) {
  const { unit, tx, now } = context;
  const { member, team } = await findMember(context);
  ensure(!isLastDirector(member, team), 'last_director');
  ensure(!isPermanent(member), 'founder_stays');
  endSessions(unit, member, await findOpenSessions(tx, member.id));
  await revokeInvitesOf(context, member);
  unit.companyChanged('team');
  const audit = { action: 'user.removed', subject: member.name };
  return unit.change('users', member, { removedAt: now, pushToken: null }, audit);
}

/** A transporter's shippers get the entry too, so that it cannot pass unnoticed for a rival. */
async function renameCompany({ unit, tx, viewer }, name) {
  ensure(can(viewer, 'renameCompany'), 'forbidden');
  const company = { id: viewer.companyId, name: viewer.companyName };
  const audit = { action: 'company.renamed', subject: `${company.name} → ${name}` };
  unit.change('companies', company, { name }, audit);
  for (const { id } of isShipper(viewer) ? [] : await findPartners(tx, company.id)) {
    unit.audit('companies', company.id, { ...audit, companyId: id });
    unit.companyChanged('transporters', id);
  }
}

export async function changeProfile(context) {
  const { unit } = context;
  const { companyName = context.viewer.companyName, ...input } = context.input;
  if (companyName !== context.viewer.companyName) await renameCompany(context, companyName);
  const viewer = { ...context.viewer, companyName };
  if (Object.keys(input).length === 0) return viewer;
  // The push token is a credential, so it stays out of the audit entry.
  const { pushToken, ...shown } = input;
  if (pushToken !== undefined) unit.rows.update('users', viewer.id, { pushToken });
  return unit.change('users', viewer, shown, { action: 'user.profile_changed' });
}
