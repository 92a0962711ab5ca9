import { open, priced } from './allow.js';
import { partner, ROUTE } from './company.js';

export const bank = open('accountName accountNumber ifsc');

export const billing = priced('address pan gstin bankChangedAt revision', { bank });

const BILL = `id number shipperCompanyId shipperName transporterCompanyId transporterName issuedOn
  ₹total ₹owed lineCount createdAt cancelledAt cancelledByName cancelReason`;

export const bill = priced(BILL);

const party = open('name address gstin pan', { bank });

export const wholeBill = priced(`${BILL} ₹received ₹balance isOutdated isBankChanged`, {
  shipper: party,
  transporter: party,
  lines: open(
    `requestId awardId number day lrNumber truckNumber consigneeName productName weightKg basis ₹rate
     ₹amount ₹cost ₹received ₹balance`,
    { ...ROUTE, adjustments: open('kind ₹amount') },
  ),
});

export const billChoices = priced('nextNumber hasDetails', {
  shippers: open('id name jobCount ₹cost'),
  shipper: partner,
  items: open('id requestId number lrNumber truckNumber earnedOn ₹cost ₹paid', ROUTE),
});
