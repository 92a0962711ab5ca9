import { driverRoutes } from './driverRoutes.js';
import { tripRoutes } from './routes.js';

export { findTripEvents } from './jobRecords.sql.js';
export { driverLinkOf, findDriver } from './driverLinks.js';
export { serveDriverPage } from './driverRoutes.js';
export { fleetForJob } from './fleetUse.js';
export { papersOf } from './papers.js';

export const routes = [...tripRoutes, ...driverRoutes];
