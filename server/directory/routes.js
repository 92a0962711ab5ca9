import * as schemas from '#domain/schemas/directory.js';
import { plain, read, write } from '../http/declare.js';
import { listOf } from '../views/allow.js';
import * as views from '../views/company.js';
import { drivers, fleetOf, trucks } from './fleet.js';
import { consignees, products } from './masters.js';

/** List, add and edit, for the small lists that a company keeps. */
function listRoutes(noun, service, permission, listing) {
  const view = views[noun];
  return [
    read(`GET /${noun}s`, {
      summary: `Your ${noun}s`,
      permission,
      ...listing,
      run: service.list,
      view: listOf(view),
    }),
    write(`POST /${noun}s`, {
      summary: `Add a ${noun}`,
      permission,
      input: schemas[`${noun}Schema`],
      run: service.create,
      view,
    }),
    write(`PUT /${noun}s/:id`, {
      summary: `Edit a ${noun}; what is left out stays`,
      permission,
      input: schemas[`${noun}EditSchema`],
      run: service.edit,
      view,
    }),
  ];
}

const masterRoutes = (noun, service) => [
  ...listRoutes(noun, service, 'manageMasters', { input: schemas.listSchema }),
  plain(`GET /${noun}s/likely`, {
    summary: `A few ${noun}s that are probably this \`name\`, or without one each other's duplicates`,
    permission: 'manageMasters',
    input: schemas.likelySchema,
    run: service.likely,
    view: listOf(views.likely[noun]),
  }),
  write(`POST /${noun}s/merge`, {
    summary: `Merge a duplicate ${noun} into its keeper; this cannot be undone`,
    permission: 'manageMasters',
    input: schemas.mergeSchema,
    run: service.merge,
    view: views[noun],
  }),
];

const fleetRoutes = (noun, service) => [
  ...listRoutes(noun, service, 'manageFleet'),
  write(`DELETE /${noun}s/:id`, {
    summary: `Delete a ${noun}; past jobs keep its details`,
    permission: 'manageFleet',
    run: service.remove,
    view: views[noun],
  }),
];

export const directoryRoutes = [
  ...masterRoutes('product', products),
  ...masterRoutes('consignee', consignees),
  ...fleetRoutes('truck', trucks),
  ...fleetRoutes('driver', drivers),
  read('GET /fleet', {
    summary: 'Your trucks and drivers together',
    permission: 'manageFleet',
    run: fleetOf,
    view: views.fleet,
  }),
];
