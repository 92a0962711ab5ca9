import { isTransporter } from '#domain/access.js';
import { ensure, Refusal } from '#domain/errors.js';
import { formatPhone } from '#domain/formatPhone.js';
import { findNewestSeq } from '../notices/index.js';
import { findLink, isFirstCompany } from './companies.sql.js';
import { endCopiesOf, isBackedBy } from './invites.js';
import { findInvite, findInvitesTo, lockInvite } from './invites.sql.js';
import { takeOverStandIn } from './standIns.js';

const linksCompanies = (invite) =>
  invite.companyType === 'shipper' && invite.role === 'transporter';
const isUsable = (invite, now) =>
  invite &&
  !invite.usedAt &&
  !invite.revokedAt &&
  invite.expiresAt > now &&
  isBackedBy(invite.maker, invite.role);

/** `place` is what an invitation says of the company and of the user's access to it. */
function createUser({ unit, input, now }, place) {
  const { companyId, role, canSeePrices, isFounder = false, readNotificationsTo = 0 } = place;
  const user = unit.create('users', {
    companyId,
    role,
    name: input.name ?? formatPhone(input.phone),
    phone: input.phone,
    language: input.language ?? 'en',
    canSeePrices,
    isFounder,
    wantsMessages: true,
    readNotificationsTo,
    createdAt: now,
  });
  unit.actor = user;
  unit.audit('users', user.id, { action: 'user.joined', subject: user.name, after: { role } });
  unit.companyChanged('team');
  return { ...user, companyName: place.companyName, revision: place.companyRevision };
}

function foundCompany(context, type, role, invitedAs) {
  const { unit, input, now } = context;
  const name = input.companyName ?? invitedAs ?? input.name ?? formatPhone(input.phone);
  const company = unit.create('companies', { name, type, revision: 1, createdAt: now });
  const place = { companyId: company.id, companyName: name, companyRevision: company.revision };
  return createUser(context, { ...place, role, isFounder: true, canSeePrices: true });
}

async function linkToShipper(context, user, invite) {
  const { unit, tx, now } = context;
  const { companyId: shipperCompanyId } = invite;
  const { companyId: transporterCompanyId, companyName } = user;
  const audit = { action: 'link.joined', companyId: shipperCompanyId, subject: companyName };
  unit.companyChanged('transporters', shipperCompanyId);
  const standing = await findLink(tx, shipperCompanyId, transporterCompanyId);
  // A second invitation must not get around a block.
  ensure(standing?.status !== 'blocked', 'blocked_by_shipper');
  if (standing) {
    unit.audit('invites', invite.id, audit);
    await takeOverStandIn(context, user, invite, standing);
    return;
  }
  const values = { shipperCompanyId, transporterCompanyId, status: 'active', createdAt: now };
  const link = unit.create('transporter_links', { ...values, name: companyName }, audit);
  await takeOverStandIn(context, user, invite, link);
  unit.notify(shipperCompanyId, 'transporter_joined', { companyName });
}

const mayFoundShipper = ({ app, tx }) => app.config.signUp === 'open' || isFirstCompany(tx);

/**
 * Keeps an invited phone from founding a shipper by mistake. It never says by whom: the number may
 * have been mistyped, and only the code shows that the invitation was meant for this person.
 */
async function signUpRequired(context) {
  const { tx, input, now } = context;
  const invites = (await findInvitesTo(tx, input.phone)).filter((one) => isUsable(one, now));
  const invitedAs = invites.some(linksCompanies) ? 'owner' : 'member';
  const params = {
    ...(invites.length > 0 && { invitedAs }),
    ...(!(await mayFoundShipper(context)) && { needsInvitation: true }),
  };
  return new Refusal('signup_required', Object.keys(params).length > 0 ? { params } : {});
}

export async function signUp(context) {
  const { tx, input, now } = context;
  if (!input.inviteCode && !input.companyName) throw await signUpRequired(context);
  if (!input.inviteCode) {
    ensure(await mayFoundShipper(context), 'sign_up_closed');
    return foundCompany(context, 'shipper', 'director');
  }

  const invite = await lockInvite(tx, input.inviteCode, input.phone);
  ensure(isUsable(invite, now), 'invite_invalid', { field: 'inviteCode' });
  await endCopiesOf(context, invite, { usedAt: now });
  if (!linksCompanies(invite)) {
    return createUser(context, { ...invite, readNotificationsTo: await findNewestSeq(tx, invite) });
  }
  const founder = foundCompany(context, 'transporter', 'transporter', invite.name);
  await linkToShipper(context, founder, invite);
  return founder;
}

async function joinAnotherShipper(context, user, invite, field) {
  ensure(!invite?.usedAt, 'invite_used', { field });
  ensure(isUsable(invite, context.now), 'invite_invalid', { field });
  ensure(isTransporter(user) && linksCompanies(invite), 'already_in_company', { field });
  await linkToShipper(context, user, invite);
  await endCopiesOf(context, invite, { usedAt: context.now });
}

export async function joinAtSignIn(context, user) {
  const invite = await lockInvite(context.tx, context.input.inviteCode, user.phone);
  // Someone who signs in again through their old WhatsApp link should simply get in.
  if (!invite?.usedAt) await joinAnotherShipper(context, user, invite, 'inviteCode');
}

/** Empty for a code that would not work. Accepting it says why. */
export async function previewInvite({ tx, viewer, input, now }) {
  const invite = input.code && (await findInvite(tx, input.code, viewer.phone));
  return invite?.usedAt || isUsable(invite, now) ? invite : {};
}

export async function acceptInvite(context) {
  const { tx, viewer, input } = context;
  const invite = await lockInvite(tx, input.code, viewer.phone);
  await joinAnotherShipper(context, viewer, invite, 'code');
  return { shipperCompanyId: invite.companyId, companyName: invite.companyName };
}
