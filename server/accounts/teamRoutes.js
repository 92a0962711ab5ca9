import { acceptInviteSchema, accessSchema, inviteSchema } from '#domain/schemas/account.js';
import { read, write } from '../http/declare.js';
import { everyone, listOf, open } from '../views/allow.js';
import * as views from '../views/company.js';
import { invite, revokeInvite, thenRevokeUnbacked } from './invites.js';
import { acceptInvite, previewInvite } from './joining.js';
import { changeAccess, handOver, listTeam, removeMember } from './team.js';

export const teamRoutes = [
  write('POST /invites', {
    summary: 'Invite Staff, a transporter or a colleague by phone',
    permission: 'invite',
    input: inviteSchema,
    run: invite,
    view: views.invite,
  }),
  read('GET /invites/preview', {
    summary: 'Who sent you this invitation code, and whether you have used it',
    permission: 'joinShippers',
    input: acceptInviteSchema.partial(),
    run: previewInvite,
    view: open('companyName usedAt'),
  }),
  write('POST /invites/accept', {
    summary: 'Join another shipper by its invitation code',
    permission: 'joinShippers',
    input: acceptInviteSchema,
    run: acceptInvite,
    view: open('shipperCompanyId companyName'),
  }),
  write('DELETE /invites/:id', {
    summary: 'Revoke an unused invitation',
    permission: 'invite',
    run: revokeInvite,
    view: views.inviteWithoutCode,
  }),
  read('GET /team', {
    summary: "Your company's users and its unused invitations",
    permission: 'readTeam',
    run: listTeam,
    view: listOf(views.user, [everyone, '', { invites: views.invite }]),
  }),
  write('PATCH /team/:id', {
    summary: "Change a user's price access or role",
    permission: 'manageAccess',
    input: accessSchema,
    inParts: thenRevokeUnbacked,
    run: changeAccess,
    view: views.user,
  }),
  write('POST /team/:id/hand-over', {
    summary: "Make a colleague the transporter's owner in your place",
    permission: 'handOver',
    inParts: thenRevokeUnbacked,
    run: handOver,
    view: views.user,
  }),
  write('DELETE /team/:id', {
    summary: 'Remove a user',
    permission: 'manageTeam',
    inParts: thenRevokeUnbacked,
    run: removeMember,
    view: views.user,
  }),
];
