import { requestRoutes } from './routes.js';

export { createScheduler } from './scheduler.js';

export const routes = [...requestRoutes];
