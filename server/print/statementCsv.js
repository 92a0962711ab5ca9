import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import { describeLine, WORDS } from './statementWords.js';

const TEXT_COLUMNS = ['date', 'shipper', 'transporter', 'load', 'route', 'truck', 'entry', 'note'];
const AMOUNT_COLUMNS = ['charged', 'paid', 'balance'];

/** For Excel: marked as UTF-8, with users' formulas kept as text and negative amounts as numbers. */
export function statementCsv(statement) {
  const { language, from, to, opening, closing } = statement;
  const words = WORDS[language];
  const rows = [
    { date: from, entry: words.opening, balance: opening },
    ...statement.lines.map((line) => ({
      ...describeLine(line, language),
      date: line.day,
      load: line.number,
      truck: line.truckNumber,
      balance: line.balance,
    })),
    { date: to, entry: words.closing, balance: closing },
  ];
  const records = rows.map((row) => ({
    ...row,
    ...Object.fromEntries(AMOUNT_COLUMNS.map((key) => [key, row[key] && new Big(row[key])])),
    shipper: statement.shipperName,
    transporter: statement.transporterName,
  }));
  const text = stringify(records, {
    bom: true,
    header: true,
    columns: [...TEXT_COLUMNS, ...AMOUNT_COLUMNS].map((key) => ({ key, header: words[key] })),
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { object: (amount) => ({ value: amount.toFixed(2), escape_formulas: false }) },
  });
  return Buffer.from(text);
}
