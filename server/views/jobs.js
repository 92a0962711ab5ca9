import { canOpenPaper } from '#domain/access.js';
import {
  after,
  allow,
  everyone,
  listOf,
  open,
  orAuthor,
  priceAccess,
  pricedShipperSide,
} from './allow.js';
import { place } from './company.js';

export const position = open('lat lon at');

/** Typed text may hold a price, so it is for those with price access and for whoever typed it. */
const typedBy = (field) => orAuthor(priceAccess, field);

export const tripEvent = allow(
  [
    everyone,
    `id requestId awardId status reason lat lon at receivedAt byShipper isByDriver createdByName
     undoneAt undoneByName`,
  ],
  // On a status that the Director set, the note is the Director's reason.
  [typedBy('createdBy'), 'note'],
  [typedBy('undoneBy'), 'undoReason'],
  [(viewer, event) => event.createdBy === viewer.id, 'senderRef'],
);

const paperFields = allow(
  [
    everyone,
    `id requestId awardId kind contentType size showsPrice lrNumber uploadedBy uploadedByName
     uploaderCompanyId isByDriver createdAt removed removedByName removedAt`,
  ],
  [typedBy('removedBy'), 'removedReason'],
  [canOpenPaper, 'fileUrl fileName'],
  [(viewer, record) => record.uploadedBy === viewer.id, 'senderRef'],
);

const withUrl = (record) =>
  record.id ? { ...record, fileUrl: `/api/documents/${record.id}/file` } : record;

export const paper = after(withUrl, paperFields);

/** An audit entry has the mark of its time. The paper may be priced by now, and so may its name. */
export const auditedPaper = after(({ fileName: _name, ...record }) => record, paper);

export function paperFile(viewer, { paper: { requestId, contentType, showsPrice }, name, path }) {
  if (showsPrice) viewer.looks?.add(requestId);
  return { type: contentType, name, path };
}

const PAYMENT = `id requestId awardId payeeCompanyId ₹amount paidOn method reference state replacesId
  ₹tds reason transferId recordedByName createdAt voidedBy voidedByName voidedAt voidReason`;

export const paymentFields = [priceAccess, PAYMENT];
export const payment = allow(paymentFields, [
  priceAccess,
  '',
  { replacement: allow(paymentFields) },
]);

export const adjustmentFields = [
  priceAccess,
  'id requestId awardId kind ₹amount reason createdByName createdAt',
];
export const adjustment = allow(adjustmentFields);

export const claimFields = [
  priceAccess,
  `id requestId awardId kind ₹amount reason weighedKg documentId deductionId state createdByName
   createdAt answeredByName answeredAt answerReason ₹acceptedAmount adjustmentId`,
];
export const claim = allow(claimFields);

export const ledger = allow([
  priceAccess,
  '₹owed ₹toReturn ₹advance ₹due ₹overdue advanceDueOn balanceDueOn unpaidSince ageDays',
]);

// What was typed to cancel a load is for the shipper's own records, and may hold a rival's price.
const mayReadEndReason = (viewer, { endKind }) =>
  (endKind === 'cancelled' ? pricedShipperSide : priceAccess)(viewer);

export const award = allow(
  [
    everyone,
    `id requestId quoteId transporterCompanyId transporterName awardedAt confirmedAt
     truckId truckNumber driverId driverName driverPhone lrNumber tripStatus loadedAt deliveredAt
     endedAt endKind`,
    { position, tripEvents: tripEvent },
  ],
  [
    priceAccess,
    '₹amount ₹ratePerKg ₹cost ₹paid billId billNumber',
    { ledger, payments: payment, adjustments: adjustment, claims: claim },
  ],
  [orAuthor(mayReadEndReason, 'endedBy'), 'endReason'],
  // Why this quote was preferred may name a rival or its price.
  [orAuthor(pricedShipperSide, 'awardedBy'), 'reason'],
);

export const fleetUse = open('truckId driverId number shipperName');

const REQUEST = `requestId number shipperName productName weightKg truckType truckCount loadDate mode
  auctionStartsAt closesAt expectedDelivery outcome truckNumber driverName tripStatus stamp`;

export const task = open(`${REQUEST} type paperKind dueAt`, { pickup: place, drop: place });
const ongoing = open(`${REQUEST} type`, { pickup: place, drop: place });

export const jobs = listOf(task, [
  everyone,
  'quoteCount tripCount paperCount overduePaperCount',
  { ongoing, shippers: open('id name') },
]);

export const shipment = open(
  'id number transporterName truckNumber tripStatus expectedDelivery route',
  {
    pickup: place,
    drop: place,
    position,
  },
);
