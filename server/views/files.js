import { setImmediate as letOthersRun } from 'node:timers/promises';
import { print } from '../print/index.js';
import { priced } from './allow.js';
import { wholeBill } from './bills.js';
import { ROUTE } from './company.js';

// A file is printed from what its view allows, and from nothing else.

const LINES_AT_A_TIME = 500;

const heading = priced('language from to madeOn shipperName transporterName ₹opening');

/** A year can have 40,000 lines. Other calls run between the parts, and threads share a Blob. */
async function asJsonParts(viewer, view, lines) {
  const parts = [];
  for (let at = 0; at < lines.length; at += LINES_AT_A_TIME) {
    parts.push(new Blob([JSON.stringify(view(viewer, lines.slice(at, at + LINES_AT_A_TIME)))]));
    await letOthersRun();
  }
  return parts;
}

function reportFile(kind, lineFields) {
  const line = priced(`requestId day ${lineFields}`, ROUTE);
  return async function file(viewer, report) {
    const { format, from, to } = report;
    const parts = await asJsonParts(viewer, line, report.lines);
    const content = await print('report', { ...heading(viewer, report), kind, format, parts });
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
