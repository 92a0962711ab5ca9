import { withReason } from '#domain/schemas/fields.js';
import {
  autoBidSchema,
  declineSchema,
  offerAnswerSchema,
  offerSchema,
  quoteSchemaFor,
} from '#domain/schemas/quote.js';
import { write } from '../http/declare.js';
import { done } from '../views/allow.js';
import * as views from '../views/quotes.js';
import { setAutoBid, turnOffAutoBid } from './autoBids.js';
import { loadMedians } from './lowQuote.js';
import { answerOffer, makeOffer, withdrawOffer } from './offers.js';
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
  write('PUT /requests/:id/auto-bid', {
    summary: 'Have your bid lowered by a step, down to a private floor, whenever it is not first',
    permission: 'quote',
    about: 'requests',
    input: autoBidSchema,
    inTime: true,
    run: setAutoBid,
    view: views.autoBid,
  }),
  write('DELETE /requests/:id/auto-bid', {
    summary: 'Turn your auto-bid off',
    permission: 'quote',
    about: 'requests',
    inTime: true,
    run: turnOffAutoBid,
    view: done,
  }),
  write('PUT /quotes/:id/offer', {
    summary: 'After the close, offer one transporter a lower price than its quote',
    permission: 'award',
    about: 'quotes',
    input: offerSchema,
    run: makeOffer,
    view: views.offer,
  }),
  write('DELETE /quotes/:id/offer', {
    summary: 'Withdraw an offer that has not been answered',
    permission: 'award',
    about: 'quotes',
    run: withdrawOffer,
    view: views.offer,
  }),
  write('POST /requests/:id/answer-offer', {
    summary: "Accept the shipper's offer, which revises your quote, or decline it",
    permission: 'quote',
    about: 'requests',
    input: offerAnswerSchema,
    run: answerOffer,
    view: views.offer,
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
