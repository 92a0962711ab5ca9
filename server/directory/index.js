import { importRoutes } from './imports/routes.js';
import { directoryRoutes } from './routes.js';
import { transporterRoutes } from './transporterRoutes.js';

export { firstChoices } from './choices.js';
export { fleetOf } from './fleet.js';
export { resolveInvitees, standingGroupIds } from './invitees.js';
export { consignees, products } from './masters.js';
export { notJoinedAmong } from './transporters.js';

export const routes = [...directoryRoutes, ...transporterRoutes, ...importRoutes];
