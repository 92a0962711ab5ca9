export { billPdf } from './bill.js';
export { loadsCsv, loadsPdf, paymentsCsv, paymentsPdf } from './lists.js';
export { statementCsv, statementPdf } from './statement.js';
