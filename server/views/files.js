import { print } from '../print/index.js';
import { open, priced } from './allow.js';
import { wholeBill } from './bills.js';
import { ROUTE } from './company.js';

// A file is printed from what its view allows, and from nothing else.

function reportFile(kind, lineFields) {
  const view = priced('language from to madeOn shipperName transporterName ₹opening', {
    lines: open(`requestId day ${lineFields}`, ROUTE),
  });
  return async function file(viewer, report) {
    const { format, from, to } = report;
    const writer = kind + { pdf: 'Pdf', csv: 'Csv' }[format];
    const content = await print(writer, view(viewer, report));
    return { type: format, name: `${kind}-${from}-to-${to}.${format}`, content };
  };
}

export const statementFile = reportFile(
  'statement',
  `at step seq number numbers truckNumber type kind ₹amount weightKg ₹ratePerTonne reference reason
   voidedByName`,
);

export const loadsFile = reportFile(
  'loads',
  `shipperName transporterName number lrNumber billNumber truckNumber productName weightKg
   references ₹amount ₹cost ₹received ₹tds ₹owed ₹toReturn`,
);

export const paymentsFile = reportFile(
  'payments',
  `shipperName transporterName numbers method reference reason notReceivedAt voidReason
   voidedByName ₹amount ₹tds`,
);

export async function billFile(viewer, { language, ...record }) {
  const bill = wholeBill(viewer, record);
  const name = `bill-${bill.number.replaceAll('/', '-')}.pdf`;
  return { type: 'pdf', name, content: await print('billPdf', { bill, language }) };
}
