import { can } from '#domain/access.js';
import { hideAmounts } from '#domain/typed/hideAmounts.js';
import {
  after,
  allow,
  everyone,
  open,
  orAuthor,
  priceAccess,
  pricedShipperSide,
  pricedTransporterSide,
  shipperSide,
  transporterSide,
} from './allow.js';
import { consignee, contact, fleet, group, place, product, transporter } from './company.js';
import { adjustment, award, claim, fleetUse, paper, payment, task, tripEvent } from './jobs.js';
import { jobCost } from './margins.js';
import { autoBid, decline, invitee, offer, quote, rankingRow } from './quotes.js';

const terms = allow([everyone, 'advancePct balanceDays'], [priceAccess, 'note']);

const bidder = open('transporterCompanyId deliveredCount onTimeCount backOutCount contactPhone');

// A transporter's record is built from its own seat and awards alone; see requestRecord.js.
const requestFields = allow(
  [
    everyone,
    `id companyId shipperName number state mode live version
     productId productName consigneeId consigneeName distanceKm weightKg truckType truckCount loadDate
     expectedDelivery instructions deadline auctionMinutes auctionStartsAt auctionEndsAt closesAt
     createdAt publishedAt closedAt cancelledAt cancelCause
     awardedQuoteId tripStatus deliveredAt latenessHours`,
    {
      pickup: place,
      drop: place,
      terms,
      contact,
      award,
      earlierAwards: award,
      tripEvents: tripEvent,
      documents: paper,
      linkedRequests: open('requestId number state transporterName truckNumber'),
    },
  ],
  [
    priceAccess,
    'minStep ₹purchaseCost ₹owed',
    { payments: payment, adjustments: adjustment, claims: claim },
  ],
  [
    shipperSide,
    'needs revision lotId unawardedCount createdBy invitedIds groupIds quoteCount openedAt transporterName truckNumber whyNoQuote canReopen link',
    {
      ranking: rankingRow,
      takenBack: rankingRow,
      invitees: invitee,
      bidders: bidder,
      draftInvitees: open('name'),
    },
  ],
  [orAuthor(pricedShipperSide, 'cancelledBy'), 'cancelReason'],
  [pricedShipperSide, '', { usualRate: open('₹amountTotal ₹ratePerTonne loadCount') }],
  [
    (viewer) => can(viewer, 'seePriceViewers'),
    '',
    { priceViewers: open('userId name role firstAt') },
  ],
  [
    transporterSide,
    'outcome driverUrl',
    { tasks: task, fleet, otherJobs: fleetUse, lastPairs: fleetUse },
  ],
  [
    pricedTransporterSide,
    'myRank bidderCount changed quoteUntil',
    {
      myQuote: quote,
      myQuotes: quote,
      myDecline: decline,
      myCost: jobCost,
      autoBid,
      offer,
      returnTruck: open('truckNumber unloadsOn hasArrived distanceKm', {
        drop: open('town townHi'),
      }),
      lastOnRoute: open(
        'requestId basis ₹amountTotal ₹ratePerTonne ₹ratePerKg weightKg outcome createdAt',
      ),
      daysToPay: open('days jobs ₹overdue'),
    },
  ],
);

const withoutTypedAmounts = (record, viewer) =>
  record.instructions && !priceAccess(viewer)
    ? { ...record, instructions: hideAmounts(record.instructions) }
    : record;

export const request = after(withoutTypedAmounts, requestFields);

export const requestChoices = open(
  'truckTypes goneIds productCount consigneeCount transporterCount groupCount',
  {
    products: product,
    consignees: consignee,
    transporters: transporter,
    groups: group,
    last: open('', { pickup: place, terms }),
  },
);
