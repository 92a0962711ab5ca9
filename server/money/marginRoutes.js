import { jobCostSchema, marginFilterSchema } from '#domain/schemas/history.js';
import { read, write } from '../http/declare.js';
import * as views from '../views/margins.js';
import { listMargins, noteJobCost } from './margins.js';

export const marginRoutes = [
  write('PATCH /requests/:id/cost', {
    summary: 'Note what a job costs its transporter, which no shipper sees',
    permission: 'readEarnings',
    about: 'requests',
    input: jobCostSchema,
    run: noteJobCost,
    view: views.jobCost,
  }),
  read('GET /margins', {
    summary: "A transporter's freight less its own costs in a period, `by` job, route or shipper",
    permission: 'readEarnings',
    input: marginFilterSchema,
    heavy: true,
    run: listMargins,
    view: views.margins,
  }),
];
