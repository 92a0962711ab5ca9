import { directoryRoutes } from './routes.js';
import { transporterRoutes } from './transporterRoutes.js';

export { fleetOf } from './fleet.js';
export { consignees, products } from './masters.js';
export { transporterOf } from './transporters.js';
export { findGroups } from './transporters.sql.js';

export const routes = [...directoryRoutes, ...transporterRoutes];
