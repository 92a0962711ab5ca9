import { paymentsCsv, paymentsPdf, requestsCsv, requestsPdf } from './lists.js';
import { statementCsv, statementPdf } from './statement.js';

export { billPdf } from './bill.js';

const REPORTS = {
  statement: { pdf: statementPdf, csv: statementCsv },
  loads: { pdf: requestsPdf, csv: requestsCsv },
  payments: { pdf: paymentsPdf, csv: paymentsCsv },
};

/** Its lines come as `parts`, each a JSON list. */
export const report = ({ kind, format, parts, ...heading }) =>
  REPORTS[kind][format]({ ...heading, lines: parts.flatMap((part) => JSON.parse(part)) });
