import { isRunning } from './trip.js';

export const PAPER_KINDS = ['lr', 'pod', 'freight_bill', 'invoice', 'eway_bill', 'photo', 'other'];

/** Stored as they came, since every browser shows them. */
export const SHOWN_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'];
/** What iPhones and office scanners save. The server stores them as a JPEG or a PDF. */
export const CONVERTED_TYPES = ['image/heic', 'image/heif', 'image/tiff'];
export const PAPER_TYPES = [...SHOWN_TYPES, ...CONVERTED_TYPES];

export const showsPriceByDefault = (kind) => !['pod', 'photo'].includes(kind);

/** The goods' own papers, which the driver must show at a checkpost. They always state a value. */
export const travelsWithTruck = (kind) => ['invoice', 'eway_bill'].includes(kind);

/**
 * Whether the transporter with these awards has the paper. One added while the load had no winner
 * may be a rival's offer, so only the goods' own papers and plain photos go to the winner.
 */
export function isTransportersPaper(awards, { awardId, kind, showsPrice }) {
  if (awardId) return awards.some(({ id }) => id === awardId);
  const isPlainPhoto = !showsPriceByDefault(kind) && !showsPrice;
  return (travelsWithTruck(kind) || isPlainPhoto) && awards.some(isRunning);
}

export const paperKindsOf = (papers) => [
  ...new Set(papers.filter((paper) => !paper.removed).map(({ kind }) => kind)),
];

/** The number on the latest LR that has one. */
export const lrNumberOf = (papers) =>
  papers.filter((paper) => !paper.removed && paper.lrNumber).pop()?.lrNumber ?? null;

export const isPhoto = ({ contentType }) => contentType.startsWith('image/');
