import { jobFilterSchema } from '#domain/schemas/history.js';
import { withReason } from '#domain/schemas/fields.js';
import * as schemas from '#domain/schemas/trip.js';
import { backOut, confirmJob } from '../bidding/index.js';
import { read, write } from '../http/declare.js';
import * as views from '../views/jobs.js';
import { listJobs } from './jobs.js';
import { addPaper, editPaper, openPaper, paperUpload, removePaper } from './papers.js';
import { assignTruck, markDelivered, reportPosition, reportStatus, undoStatus } from './trips.js';

export const tripRoutes = [
  write('POST /requests/:id/confirm', {
    summary: 'Confirm a won job',
    permission: 'runTrips',
    about: 'requests',
    run: confirmJob,
    view: views.award,
  }),
  write('POST /requests/:id/back-out', {
    summary: 'Back out of a won job before loading',
    permission: 'runTrips',
    about: 'requests',
    input: withReason,
    run: backOut,
    view: views.award,
  }),
  write('PUT /requests/:id/assignment', {
    summary: 'Pick the truck and driver, or change either',
    permission: 'runTrips',
    about: 'requests',
    input: schemas.assignmentSchema.partial(),
    run: assignTruck,
    view: views.award,
  }),
  write('POST /requests/:id/trip-events', {
    summary: 'Report a trip status',
    permission: 'runTrips',
    about: 'requests',
    input: schemas.tripEventSchema,
    run: reportStatus,
    view: views.tripEvent,
  }),
  write('PUT /requests/:id/position', {
    summary: "Report the truck's position",
    permission: 'runTrips',
    about: 'requests',
    input: schemas.positionSchema,
    run: reportPosition,
    audited: false,
    view: views.position,
  }),
  write('POST /trip-events/:id/undo', {
    summary: 'Take back the last trip status',
    permission: 'undoTripStatus',
    about: 'trip_events',
    input: schemas.undoStatusSchema,
    run: undoStatus,
    view: views.tripEvent,
  }),
  write('POST /requests/:id/deliver', {
    summary: 'Mark a load delivered for a transporter who has gone silent',
    permission: 'correctTrips',
    about: 'requests',
    input: schemas.markDeliveredSchema,
    run: markDelivered,
    view: views.tripEvent,
  }),
  write('POST /requests/:id/documents', {
    summary: 'Add a paper: a JPEG, PNG, WebP, HEIC, TIFF or PDF',
    permission: 'handlePapers',
    about: 'requests',
    upload: paperUpload,
    input: schemas.paperSchema,
    run: addPaper,
    view: views.paper,
  }),
  read('GET /documents/:id/file', {
    summary: 'Download a paper',
    permission: 'handlePapers',
    download: true,
    run: openPaper,
    view: views.paperFile,
  }),
  write('PATCH /documents/:id', {
    summary: "Say whether a paper shows a price, or correct an LR's number",
    permission: 'handlePapers',
    about: 'documents',
    input: schemas.paperEditSchema,
    run: editPaper,
    view: views.paper,
  }),
  write('POST /documents/:id/remove', {
    summary: 'Remove a paper; its row and the reason stay',
    permission: 'handlePapers',
    about: 'documents',
    input: withReason,
    run: removePaper,
    view: views.paper,
  }),
  read('GET /jobs', {
    summary: "A transporter's tasks, soonest first, and its auctions and trips under way",
    permission: 'runTrips',
    input: jobFilterSchema,
    run: listJobs,
    view: views.jobs,
  }),
];
