export { createScheduler } from './scheduler.js';
export { routes } from './routes.js';
