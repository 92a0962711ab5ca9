import { analyticsFilterSchema } from '#domain/schemas/analytics.js';
import { read } from '../http/declare.js';
import { analytics } from '../views/analytics.js';
import { describeAnalytics } from './analytics.js';

export const analyticsRoutes = [
  read('GET /analytics', {
    summary: 'On-time share and quotes per request; with price access, spend and rates too',
    permission: 'readAnalytics',
    input: analyticsFilterSchema,
    heavy: true,
    run: describeAnalytics,
    view: analytics,
  }),
];
