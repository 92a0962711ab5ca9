export { statementCsv } from './statementCsv.js';
export { statementPdf } from './statementPdf.js';
