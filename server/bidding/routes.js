import { withReason } from '#domain/schemas/fields.js';
import { declineSchema, quoteSchemaFor } from '#domain/schemas/quote.js';
import { write } from '../http/declare.js';
import { done } from '../views/allow.js';
import * as views from '../views/quotes.js';
import { loadMedians } from './lowQuote.js';
import { decline, placeQuote, setAside, takeBackDecline, withdrawQuote } from './quotes.js';

export const quoteRoutes = [
  write('POST /requests/:id/quotes', {
    summary: 'Send a sealed quote or an auction bid',
    permission: 'quote',
    about: 'requests',
    input: quoteSchemaFor(),
    together: true,
    prepare: loadMedians,
    inTime: true,
    run: placeQuote,
    view: views.quote,
  }),
  write('POST /requests/:id/withdraw', {
    summary: 'Withdraw your sealed quote',
    permission: 'quote',
    about: 'requests',
    inTime: true,
    run: withdrawQuote,
    view: views.quote,
  }),
  write('POST /requests/:id/decline', {
    summary: 'Decline a load, with a reason that the shipper sees',
    permission: 'quote',
    about: 'requests',
    input: declineSchema,
    inTime: true,
    run: decline,
    view: views.decline,
  }),
  write('DELETE /requests/:id/decline', {
    summary: 'Take back a decline',
    permission: 'quote',
    about: 'requests',
    inTime: true,
    run: takeBackDecline,
    view: done,
  }),
  write('POST /quotes/:id/set-aside', {
    summary: 'Take a quote out of the ranking',
    permission: 'award',
    about: 'quotes',
    input: withReason,
    run: setAside,
    view: views.quote,
  }),
];
