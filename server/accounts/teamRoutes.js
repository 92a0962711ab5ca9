import { acceptInviteSchema, accessSchema, inviteSchema } from '../../domain/schemas/account.js';
import { groupSchema, linkSchema } from '../../domain/schemas/directory.js';
import { read, write } from '../http/declare.js';
import { invite, revokeInvite } from './invites.js';
import { acceptInvite, previewInvite } from './joining.js';
import { changeAccess, listTeam, removeMember } from './team.js';
import * as transporters from '../directory/transporters.js';
import { everyone, listOf, open } from '../views/allow.js';
import * as views from '../views/company.js';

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
    run: changeAccess,
    view: views.user,
  }),
  write('DELETE /team/:id', {
    summary: 'Remove a user',
    permission: 'manageTeam',
    run: removeMember,
    view: views.user,
  }),
  read('GET /transporters', {
    summary: 'Your transporters, groups and unused transporter invitations',
    permission: 'manageTransporters',
    run: transporters.listTransporters,
    view: listOf(views.transporter, [everyone, '', { groups: views.group, invites: views.invite }]),
  }),
  read('GET /transporters/:id', {
    summary: "A transporter's quotes, wins and deliveries with you",
    permission: 'manageTransporters',
    run: transporters.describeTransporter,
    view: views.transporter,
  }),
  write('PATCH /transporters/:id', {
    summary: 'Block or unblock a transporter',
    permission: 'manageTransporters',
    input: linkSchema,
    run: transporters.setTransporterStatus,
    view: views.transporter,
  }),
  read('GET /groups', {
    summary: 'Your groups of transporters',
    permission: 'manageTransporters',
    run: transporters.listGroups,
    view: listOf(views.group),
  }),
  write('POST /groups', {
    summary: 'Create a group',
    permission: 'manageTransporters',
    input: groupSchema,
    run: transporters.createGroup,
    view: views.group,
  }),
  write('PUT /groups/:id', {
    summary: "Set a group's name and members",
    permission: 'manageTransporters',
    input: groupSchema,
    run: transporters.editGroup,
    view: views.group,
  }),
  write('DELETE /groups/:id', {
    summary: 'Delete a group',
    permission: 'manageTransporters',
    run: transporters.deleteGroup,
    view: views.group,
  }),
];
