import { requestRoutes } from './routes.js';

export { startScheduler } from './scheduler.js';

export const routes = [...requestRoutes];
