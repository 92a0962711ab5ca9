import { isRunning } from './trip.js';

export const PAPER_KINDS = ['lr', 'pod', 'freight_bill', 'invoice', 'eway_bill', 'photo', 'other'];

/** Stored as they came, since every browser shows them. */
export const SHOWN_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'];
/** What iPhones and office scanners save. The server stores them as one of those. */
const CONVERTED_TYPES = ['image/heic', 'image/heif', 'image/tiff'];
export const PAPER_TYPES = [...SHOWN_TYPES, ...CONVERTED_TYPES];

export const showsPriceByDefault = (kind) => !['pod', 'photo'].includes(kind);

/** The goods' own papers, which the driver must show at a checkpost. They always state a value. */
export const travelsWithTruck = (kind) => ['invoice', 'eway_bill'].includes(kind);

/**
 * Whether the winner, present or to come, has the paper. One added while there was no winner may
 * be a rival's offer, so of those it gets only the goods' own papers and plain photos.
 */
export function reachesWinner(award, { awardId, kind, showsPrice }) {
  if (awardId) return awardId === award?.id && isRunning(award);
  return travelsWithTruck(kind) || (!showsPriceByDefault(kind) && !showsPrice);
}

/** A paper of a lot is for each truck that is awarded after it was added, and not only for the last. */
export const reachesLinkedTruck = (award, paper) =>
  isRunning(award) && paper.receivedAt <= award.awardedAt && reachesWinner(award, paper);

/** A transporter keeps the papers of a job that has ended. */
export const isTransportersPaper = (awards, paper) =>
  awards.some(
    (award) => award.id === paper.awardId || (isRunning(award) && reachesWinner(award, paper)),
  );

export const paperKindsOf = (papers) => [
  ...new Set(papers.filter((paper) => !paper.removed).map(({ kind }) => kind)),
];

/** The number on the latest LR that has one. */
export const lrNumberOf = (papers) =>
  papers.filter((paper) => !paper.removed && paper.lrNumber).pop()?.lrNumber ?? null;

export const isPhoto = ({ contentType }) => contentType.startsWith('image/');
