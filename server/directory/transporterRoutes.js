import { groupSchema, linkSchema } from '#domain/schemas/directory.js';
import { read, write } from '../http/declare.js';
import { everyone, listOf } from '../views/allow.js';
import * as views from '../views/company.js';
import * as transporters from './transporters.js';

export const transporterRoutes = [
  read('GET /transporters', {
    summary: 'Your transporters, groups and unused transporter invitations',
    permission: 'manageTransporters',
    run: transporters.listTransporters,
    view: listOf(views.transporter, [everyone, '', { groups: views.group, invites: views.invite }]),
  }),
  read('GET /transporters/:id', {
    summary: "A transporter's quotes, wins and deliveries with you",
    permission: 'manageTransporters',
    heavy: true,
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
