import { randomBytes } from 'node:crypto';
import { canInvite, isShipper } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { DAY, later } from '#domain/time.js';
import { inviteCodeFromBytes } from '#domain/typed/inviteCode.js';
import { findOwn } from '../writes/ownership.js';
import {
  findAwaitedInvites,
  findCopiesOf,
  findInvitesMadeBy,
  findInvitesTo,
  findMakers,
} from './invites.sql.js';
import { standInFor } from './standIns.js';
import { findTransportersByPhone } from './standIns.sql.js';

const VALID_FOR = 14 * DAY;
const ROLES = ['staff', 'transporter'];
const REVOKED_AT_ONCE = 100;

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
  if (!transporter?.hasJoined) {
    const readerId = transporter?.id ?? made.id;
    unit.queueMessage({ kind: 'join', companyId: viewer.companyId, readerId });
  }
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

function revoke({ unit, now }, invitation) {
  const audit = { action: 'invite.revoked', subject: invitation.phone };
  return unit.change('invites', invitation, { revokedAt: now }, audit);
}

/** A phone that was invited twice has two codes, and both end together. */
export async function endCopiesOf({ unit, tx }, invitation, patch) {
  for (const copy of await findCopiesOf(tx, invitation)) unit.change('invites', copy, patch);
}

export async function revokeInvite(context) {
  const { unit, tx, viewer, now } = context;
  const invitation = await findOwn(context, 'invites');
  ensure(canInvite(viewer, invitation.role), 'forbidden');
  found(!invitation.revokedAt);
  ensure(!invitation.usedAt, 'invite_used');
  unit.companyChanged(listChangedBy(viewer, invitation));
  await endCopiesOf({ unit, tx }, invitation, { revokedAt: now });
  return revoke(context, invitation);
}

function revokeAll(context, invitations) {
  for (const invitation of invitations) {
    context.unit.companyChanged(listChangedBy(context.viewer, invitation));
    revoke(context, invitation);
  }
}

/** A spare code that was sent to a member must not let them back in after they have gone. */
export async function revokeInvitesTo(context, { companyId, phone }) {
  const all = phone ? await findInvitesTo(context.tx, phone) : [];
  const own = all.filter((one) => one.companyId === companyId);
  revokeAll(context, own);
}

/** An invitation holds only while whoever made it could make it again. */
export const isBackedBy = (maker, role) => !maker.removedAt && canInvite(maker, role);

async function revokeSomeUnbacked(context) {
  const { tx, viewer, now } = context;
  const unbacked = (await findMakers(tx, viewer.companyId)).flatMap((maker) =>
    ROLES.filter((role) => !isBackedBy(maker, role)).map((role) => ({ id: maker.id, role })),
  );
  const some = await findInvitesMadeBy(tx, unbacked, { now, limit: REVOKED_AT_ONCE });
  revokeAll(context, some);
  return { mayBeMore: some.length === REVOKED_AT_ONCE };
}

/**
 * The `inParts` of a write that takes access away. The member's invitations stop working with that
 * write. They may be thousands, so they are then revoked in short writes, between which quotes go.
 */
export async function thenRevokeUnbacked(command) {
  const { app, viewer } = command;
  const record = await app.write(command);
  const part = { app, viewer, action: { run: revokeSomeUnbacked } };
  while ((await app.write(part)).mayBeMore);
  return record;
}

export async function awaitedInvites({ app, tx, viewer, now }, role, limit) {
  if (!canInvite(viewer, role)) return undefined;
  const awaited = await findAwaitedInvites(tx, viewer.companyId, { role, now, limit });
  return awaited.map((one) => withLink(app, one));
}
