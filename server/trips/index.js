import { tripRoutes } from './routes.js';

export { findDocuments, findTripEvents } from './jobRecords.sql.js';
export { fleetForJob } from './fleetUse.js';
export { isPaperFor } from './papers.js';

export const routes = [...tripRoutes];
