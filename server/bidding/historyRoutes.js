import {
  bidFilterSchema,
  routeFilterSchema,
  winRateFilterSchema,
} from '#domain/schemas/history.js';
import { read } from '../http/declare.js';
import * as views from '../views/history.js';
import { listBids } from './history.js';
import { describeRoute, winRates } from './routeHistory.js';

export const historyRoutes = [
  read('GET /bids', {
    summary: "A transporter's invitations, newest first, each with its outcome and own quotes",
    permission: 'quote',
    input: bidFilterSchema,
    run: listBids,
    view: views.bids,
  }),
  read('GET /win-rates', {
    summary:
      "A transporter's wins overall, and its quotes, wins, ranks and rates per tonne by route",
    permission: 'quote',
    input: winRateFilterSchema,
    heavy: true,
    run: winRates,
    view: views.winRates,
  }),
  read('GET /requests/:id/route', {
    summary: "A transporter's own quotes, wins, ranks and rates per tonne on that request's route",
    permission: 'quote',
    input: routeFilterSchema,
    heavy: true,
    run: describeRoute,
    view: views.route,
  }),
];
