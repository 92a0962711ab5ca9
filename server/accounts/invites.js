import { randomBytes } from 'node:crypto';
import { canInvite, isShipper } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { DAY, later } from '#domain/time.js';
import { inviteCodeFromBytes } from '#domain/typed/inviteCode.js';
import { findOwn } from '../writes/ownership.js';
import { findAwaitedInvites, findCopiesOf, findUsableInvites } from './invites.sql.js';
import { standInFor } from './standIns.js';
import { findTransportersByPhone } from './standIns.sql.js';

const VALID_FOR = 14 * DAY;

export const withLink = (app, invite) => ({
  ...invite,
  link: `${app.publicUrl}/join/${invite.code}`,
});
/** The role of an invitation that adds someone to this user's own company. */
export const teamRoleOf = (user) => (isShipper(user) ? 'staff' : 'transporter');

const listChangedBy = (viewer, { role }) =>
  isShipper(viewer) && role === 'transporter' ? 'transporters' : 'team';

/** Stages an invitation. For a shipper's transporter, `known` is as in `standInFor`. */
export function makeInvite(context, { phone, role, name, canSeePrices = role !== 'staff' }, known) {
  const { unit, viewer, now } = context;
  const made = unit.create(
    'invites',
    {
      companyId: viewer.companyId,
      phone,
      role,
      name,
      canSeePrices,
      code: inviteCodeFromBytes(randomBytes(8)),
      createdBy: viewer.id,
      createdAt: now,
      expiresAt: later(now, VALID_FOR),
    },
    { action: 'invite.created', subject: phone },
  );
  const list = listChangedBy(viewer, made);
  unit.companyChanged(list);
  const transporter = list === 'transporters' ? standInFor(context, made, known) : undefined;
  return { ...made, transporter, transporterCompanyId: transporter?.id };
}

/** It looks the phone up only among the caller's own transporters, so it tells of no other account. */
export async function invite(context) {
  const { app, unit, tx, viewer, input } = context;
  const { phone, role } = input;
  ensure(canInvite(viewer, role), 'forbidden');
  ensure(phone !== viewer.phone, 'own_number', { field: 'phone' });
  const [known] = await findTransportersByPhone(tx, viewer.companyId, [phone]);
  if (viewer.role === 'staff') {
    unit.notify(viewer.companyId, 'staff_invited_transporter', { actorName: viewer.name, phone });
  }
  const made = makeInvite(context, input, known);
  // An earlier code still works, unless it would give other access than is meant now.
  for (const earlier of await findCopiesOf(tx, made)) {
    if (earlier.canSeePrices !== made.canSeePrices) revoke(context, earlier);
  }
  return withLink(app, made);
}

function revoke({ unit, now }, pending) {
  const audit = { action: 'invite.revoked', subject: pending.phone };
  return unit.change('invites', pending, { revokedAt: now }, audit);
}

/** A phone that was invited twice has two codes, and both end together. */
export async function endCopiesOf({ unit, tx }, invitation, patch) {
  for (const copy of await findCopiesOf(tx, invitation)) unit.change('invites', copy, patch);
}

export async function revokeInvite(context) {
  const { unit, tx, viewer, now } = context;
  const pending = await findOwn(context, 'invites');
  ensure(canInvite(viewer, pending.role), 'forbidden');
  found(!pending.revokedAt);
  ensure(!pending.usedAt, 'invite_used');
  unit.companyChanged(listChangedBy(viewer, pending));
  await endCopiesOf({ unit, tx }, pending, { revokedAt: now });
  return revoke(context, pending);
}

/** Revokes the company's unused invitations that `isToGo` picks. */
export async function revokeInvites(context, isToGo) {
  const { unit, tx, viewer, now } = context;
  for (const pending of (await findUsableInvites(tx, viewer.companyId, now)).filter(isToGo)) {
    unit.companyChanged(listChangedBy(viewer, pending));
    revoke(context, pending);
  }
}

/** A spare code, sent to a member or made by them, must not let anyone in after they have gone. */
export const revokeInvitesOf = (context, member) =>
  revokeInvites(context, (one) => one.phone === member.phone || one.createdBy === member.id);

/** Those that a member made, and could not make with the access that they have now. */
export const revokeInvitesBeyond = (context, member) =>
  revokeInvites(context, (one) => one.createdBy === member.id && !canInvite(member, one.role));

export async function pendingInvites({ app, tx, viewer, now }, role, limit) {
  if (!canInvite(viewer, role)) return undefined;
  const pending = await findAwaitedInvites(tx, viewer.companyId, { role, now, limit });
  return pending.map((one) => withLink(app, one));
}
