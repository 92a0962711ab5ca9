import { paymentsCsv, paymentsPdf, requestsCsv, requestsPdf } from './lists.js';
import { statementCsv, statementPdf } from './statement.js';

export { billPdf } from './bill.js';

const REPORTS = {
  statement: { pdf: statementPdf, csv: statementCsv },
  loads: { pdf: requestsPdf, csv: requestsCsv },
  payments: { pdf: paymentsPdf, csv: paymentsCsv },
};

/** Its lines come as `parts`, each a Blob that holds a JSON list. */
export async function report({ kind, format, parts, ...heading }) {
  const lines = [];
  for (const part of parts) lines.push(...JSON.parse(await part.text()));
  return REPORTS[kind][format]({ ...heading, lines });
}
