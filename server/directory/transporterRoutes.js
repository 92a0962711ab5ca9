import * as schemas from '#domain/schemas/directory.js';
import { read, write } from '../http/declare.js';
import { everyone, listOf } from '../views/allow.js';
import * as views from '../views/company.js';
import * as groups from './groups.js';
import * as transporters from './transporters.js';

export const transporterRoutes = [
  read('GET /transporters', {
    summary: 'Your transporters; with `all`, also those invited who have not joined',
    permission: 'manageTransporters',
    input: schemas.transporterListSchema,
    heavy: true,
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
    input: schemas.linkSchema,
    run: transporters.setTransporterStatus,
    view: views.transporter,
  }),
  read('GET /groups', {
    summary: 'Your groups of transporters; with `brief`, without their `memberIds`',
    permission: 'manageTransporters',
    input: schemas.groupListSchema,
    heavy: true,
    run: groups.listGroups,
    view: listOf(views.group),
  }),
  read('GET /groups/:id', {
    summary: 'A group with its members',
    permission: 'manageTransporters',
    run: groups.describeGroup,
    view: views.group,
  }),
  write('POST /groups', {
    summary: 'Create a group',
    permission: 'manageTransporters',
    input: schemas.groupSchema,
    run: groups.createGroup,
    view: views.group,
  }),
  write('PUT /groups/:id', {
    summary: "Set a group's name or members",
    permission: 'manageTransporters',
    input: schemas.groupEditSchema,
    run: groups.editGroup,
    view: views.group,
  }),
  write('DELETE /groups/:id', {
    summary: 'Delete a group',
    permission: 'manageTransporters',
    run: groups.deleteGroup,
    view: views.group,
  }),
];
