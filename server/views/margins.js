import { allow, listOf, open, pricedTransporterSide } from './allow.js';

// What a job costs its transporter is for that company's eyes alone.

const town = open('town townHi');
const FIGURES = '₹earned ₹spent ₹margin jobCount costedCount';

export const jobCost = allow([pricedTransporterSide, '₹hire ₹diesel ₹other ₹spent revision']);

export const margins = listOf(
  allow([
    pricedTransporterSide,
    `id requestId number shipperName truckNumber earnedOn ${FIGURES}`,
    { pickup: town, drop: town },
  ]),
  [pricedTransporterSide, FIGURES],
);
