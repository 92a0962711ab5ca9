import { allow, open, transporterSide } from './allow.js';

export { position } from './jobs.js';

export const link = allow([transporterSide, 'driverUrl']);

// A link can be passed on, so it shows no amount, no note or instructions, and no paper.
const place = open('text town townHi');

export const event = open('id status reason at');
export const proof = open('id createdAt');

export const trip = open(
  `number shipperName consigneeName loadDate expectedDelivery truckNumber driverName tripStatus
   nextStatuses canUndo isUnderWay canSendProof proofCount`,
  { pickup: place, drop: place, lastEvent: event },
);
