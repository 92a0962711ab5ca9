import { analyticsRoutes } from './analyticsRoutes.js';
import { auditRoutes } from './auditRoutes.js';

export const routes = [...analyticsRoutes, ...auditRoutes];
