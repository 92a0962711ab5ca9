import {
  can,
  ensureMayLeave,
  isLastDirector,
  isPermanent,
  needsPriceGrant,
} from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { wholeList } from '../db/sql.js';
import { findTeam } from './companies.sql.js';
import { awaitedInvites, revokeInvitesTo, teamRoleOf } from './invites.js';
import { endSessions } from './sessions.js';
import { findOpenSessions } from './signIn.sql.js';

export async function listTeam(context) {
  const { tx, viewer } = context;
  const [members, invites] = await Promise.all([
    findTeam(tx, viewer.companyId),
    awaitedInvites(context, teamRoleOf(viewer)),
  ]);
  return { ...wholeList(members), invites };
}

async function findMember({ tx, viewer, id }) {
  const team = await findTeam(tx, viewer.companyId);
  const member = found(team.find((user) => user.id === id));
  return { member, team };
}

export function announceAccess(unit, user) {
  unit.emit([user.companyId], { type: 'access.changed', user });
  unit.companyChanged('team');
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
  announceAccess(unit, member);
  return member;
}

/** Ends all that a member's place in the company gave them. */
export async function dismiss(context, member, action) {
  const { unit, tx, now } = context;
  endSessions(unit, member, await findOpenSessions(tx, member.id));
  await revokeInvitesTo(context, member);
  unit.companyChanged('team');
  const audit = { action, subject: member.name };
  return unit.change('users', member, { removedAt: now, pushToken: null }, audit);
}

export async function removeMember(context) {
  const { member, team } = await findMember(context);
  ensureMayLeave(member, team);
  return dismiss(context, member, 'user.removed');
}

/** The founder stays on as a colleague with price access. */
export async function handOver(context) {
  const { unit, viewer } = context;
  const { member, team } = await findMember(context);
  const founder = team.find(isPermanent);
  ensure(founder.id === viewer.id, 'forbidden');
  if (member === founder) return member;
  const audit = { action: 'user.made_founder', subject: member.name };
  unit.change('users', founder, { isFounder: false });
  unit.change('users', member, { isFounder: true, canSeePrices: true }, audit);
  [founder, member].forEach((user) => announceAccess(unit, user));
  return member;
}
