import * as schemas from '#domain/schemas/directory.js';
import { read, write } from '../http/declare.js';
import { listOf } from '../views/allow.js';
import * as views from '../views/company.js';
import { drivers, fleetOf, trucks } from './fleet.js';
import { consignees, products } from './masters.js';

/** List, add and edit, for the small lists that a company keeps. */
function listRoutes(noun, service, permission, input) {
  const view = views[noun];
  return [
    read(`GET /${noun}s`, {
      summary: `Your ${noun}s`,
      permission,
      run: service.list,
      view: listOf(view),
    }),
    write(`POST /${noun}s`, {
      summary: `Add a ${noun}`,
      permission,
      input,
      run: service.create,
      view,
    }),
    write(`PUT /${noun}s/:id`, {
      summary: `Edit a ${noun}`,
      permission,
      input,
      run: service.edit,
      view,
    }),
  ];
}

const masterRoutes = (noun, service, input) => [
  ...listRoutes(noun, service, 'manageMasters', input),
  write(`POST /${noun}s/merge`, {
    summary: `Merge a duplicate ${noun} into its keeper; this cannot be undone`,
    permission: 'manageMasters',
    input: schemas.mergeSchema,
    run: service.merge,
    view: views[noun],
  }),
];

const fleetRoutes = (noun, service, input) => [
  ...listRoutes(noun, service, 'manageFleet', input),
  write(`DELETE /${noun}s/:id`, {
    summary: `Delete a ${noun}; past jobs keep its details`,
    permission: 'manageFleet',
    run: service.remove,
    view: views[noun],
  }),
];

export const directoryRoutes = [
  ...masterRoutes('product', products, schemas.productSchema),
  ...masterRoutes('consignee', consignees, schemas.consigneeSchema),
  ...fleetRoutes('truck', trucks, schemas.truckSchema),
  ...fleetRoutes('driver', drivers, schemas.driverSchema),
  read('GET /fleet', {
    summary: 'Your trucks and drivers together',
    permission: 'manageFleet',
    run: fleetOf,
    view: views.fleet,
  }),
];
