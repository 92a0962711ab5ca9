import { allow, listOf, open, priceAccess, pricedTransporterSide } from './allow.js';
import { contact, partner, ROUTE } from './company.js';
import { adjustmentFields, claimFields, ledger, paymentFields } from './jobs.js';

export const BALANCE = '₹owed ₹toReturn ₹due ₹overdue unpaidSince ageDays jobCount';

const JOB = [priceAccess, 'number shipperName transporterName', ROUTE];

/** A payment, or a whole transfer. */
const passbookRow = allow(paymentFields, JOB, [
  priceAccess,
  'corrected ₹net lineCount notReceivedAt',
]);

export const money = listOf(passbookRow, [
  pricedTransporterSide,
  `${BALANCE} openClaimCount`,
  {
    ages: open('₹notDue ₹upTo30 ₹upTo60 ₹older'),
    shippers: open(`id name ${BALANCE}`),
    shipper: partner,
    contact,
    jobs: open(
      'id requestId number truckNumber billNumber ₹amount ₹cost ₹paid deliveredAt endKind',
      {
        ...ROUTE,
        ledger,
      },
    ),
  },
]);

export const adjustments = listOf(allow(adjustmentFields, JOB));

export const openClaims = listOf(allow(claimFields, JOB));
