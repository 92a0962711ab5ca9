import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import * as schemas from '#domain/schemas/trip.js';
import { read, write } from '../http/declare.js';
import * as views from '../views/driver.js';
import { endDriverLink, makeDriverLink } from './driverLinks.js';
import { addProof, describeTrip, onOwnJob, undoOwnStatus } from './driving.js';
import { paperUpload } from './papers.js';
import { reportPosition, reportStatus } from './trips.js';

const HINDI_FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
);

/** The page holds nothing about any job: it asks for that with its link's code. */
export const serveDriverPage = () =>
  express
    .Router()
    .use(compression(), express.static(fileURLToPath(new URL('./driverPage', import.meta.url))))
    .get('/hindi.ttf', (_req, res) =>
      res.sendFile(HINDI_FONT, { dotfiles: 'allow', maxAge: '30d' }),
    );

const byLink = (line, { run, ...options }) =>
  write(line, { permission: 'drive', about: 'requests', run: onOwnJob(run), ...options });

export const driverRoutes = [
  write('PUT /requests/:id/driver-link', {
    summary: "Make the link for a job's driver, or give the one that stands",
    permission: 'runTrips',
    about: 'requests',
    run: makeDriverLink,
    view: views.link,
  }),
  write('DELETE /requests/:id/driver-link', {
    summary: "End the driver's link",
    permission: 'runTrips',
    about: 'requests',
    run: endDriverLink,
    view: views.link,
  }),
  read('GET /driver/trip', {
    summary: "The job of a driver's link, whose code is the bearer token under /driver",
    permission: 'drive',
    run: describeTrip,
    view: views.trip,
  }),
  byLink('POST /driver/trip-events', {
    summary: 'Report a trip status as the driver',
    input: schemas.driverEventSchema,
    run: reportStatus,
    view: views.event,
  }),
  byLink('POST /driver/trip-events/:id/undo', {
    summary: "Take back the driver's own last status",
    about: 'trip_events',
    run: undoOwnStatus,
    view: views.event,
  }),
  byLink('PUT /driver/position', {
    summary: "Report the truck's position as the driver",
    input: schemas.positionSchema,
    run: reportPosition,
    audited: false,
    view: views.position,
  }),
  byLink('POST /driver/proof', {
    summary: 'Add a photo of the proof of delivery as the driver',
    upload: paperUpload,
    input: schemas.driverProofSchema,
    run: addProof,
    view: views.proof,
  }),
];
