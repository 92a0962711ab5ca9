import { bidFilterSchema, winRateFilterSchema } from '#domain/schemas/history.js';
import { read } from '../http/declare.js';
import * as views from '../views/history.js';
import { listBids, winRates } from './history.js';

export const historyRoutes = [
  read('GET /bids', {
    summary: "A transporter's invitations, newest first, each with its outcome and own quotes",
    permission: 'quote',
    input: bidFilterSchema,
    run: listBids,
    view: views.bids,
  }),
  read('GET /win-rates', {
    summary: 'How many of its decided bids a transporter won, overall and by route',
    permission: 'quote',
    input: winRateFilterSchema,
    heavy: true,
    run: winRates,
    view: views.winRates,
  }),
];
