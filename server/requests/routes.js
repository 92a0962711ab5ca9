import * as z from 'zod';
import { id, optional, search, withReason } from '#domain/schemas/fields.js';
import { awardSchema, trucksAwardSchema } from '#domain/schemas/quote.js';
import { cancelSchema, requestDraftSchema, requestFilterSchema } from '#domain/schemas/request.js';
import { awardTruck, awardTrucks, takeBackAward } from '../bidding/index.js';
import { wholeList } from '../db/sql.js';
import { plain, read, write } from '../http/declare.js';
import { searchPlaces } from '../places/index.js';
import { listOf, open, shipperSide } from '../views/allow.js';
import { town } from '../views/company.js';
import { shipment } from '../views/jobs.js';
import * as views from '../views/requests.js';
import { describeRequest, noteFirstLook } from './detail.js';
import { cancelRequest, createRequest, editRequest } from './editing.js';
import { listRequests, listShipments, requestChoices } from './lists.js';

export const routes = [
  read('GET /requests', {
    summary: "A shipper's requests, or those that a transporter was invited to, newest first",
    permission: 'readRequests',
    input: requestFilterSchema,
    run: listRequests,
    view: listOf(views.request, [shipperSide, 'monthToChoose', { needCounts: open('kind count') }]),
  }),
  read('GET /requests/:id', {
    summary: 'A request with its quotes, trip, papers and money, as far as the caller may see them',
    permission: 'readRequests',
    input: z.object({ prefetch: z.stringbool().optional() }),
    run: describeRequest,
    afterwards: noteFirstLook,
    view: views.request,
  }),
  read('GET /request-choices', {
    summary: 'What the request form offers: the first of each list, and the last terms used',
    permission: 'manageRequests',
    input: z.object({ from: optional(id) }),
    heavy: true,
    run: requestChoices,
    view: views.requestChoices,
  }),
  write('POST /requests', {
    summary: 'Save a draft, or with `publish` send the invitations',
    permission: 'manageRequests',
    input: requestDraftSchema,
    run: createRequest,
    view: views.request,
  }),
  write('PATCH /requests/:id', {
    summary: 'Edit or publish a draft; edit an open request, extend its deadline or add invitees',
    permission: 'manageRequests',
    about: 'requests',
    input: requestDraftSchema,
    run: editRequest,
    view: views.request,
  }),
  write('POST /requests/:id/cancel', {
    summary: 'Cancel a request that has not been loaded',
    permission: 'manageRequests',
    about: 'requests',
    input: cancelSchema,
    run: cancelRequest,
    view: views.request,
  }),
  write('POST /requests/:id/award', {
    summary: 'Award a closed request',
    permission: 'award',
    about: 'requests',
    input: awardSchema,
    run: awardTruck,
    view: views.request,
  }),
  write('POST /requests/:id/award-trucks', {
    summary: 'Award several trucks of a closed request. Each but the last becomes a linked request',
    permission: 'award',
    about: 'requests',
    input: trucksAwardSchema,
    run: awardTrucks,
    view: views.request,
  }),
  write('POST /requests/:id/take-back', {
    summary: 'Take back an award before loading',
    permission: 'award',
    about: 'requests',
    input: withReason,
    run: takeBackAward,
    view: views.request,
  }),
  read('GET /shipments', {
    summary: 'The loads in transit, each with its planned line and last position',
    permission: 'watchShipments',
    run: listShipments,
    view: listOf(shipment),
  }),
  plain('GET /places', {
    summary: 'Find towns by name in English or Hindi, by PIN, or within an address',
    permission: 'useAccount',
    input: z.object({ q: search }),
    run: ({ input: { q } }) => wholeList(q ? searchPlaces(q) : []),
    view: listOf(town),
  }),
];
