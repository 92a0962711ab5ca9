import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';

/** For Excel: marked as UTF-8, with users' formulas kept as text and negative amounts as numbers. */
export function csvOf(rows, words, textColumns, amountColumns) {
  const records = rows.map((row) => ({
    ...row,
    ...Object.fromEntries(amountColumns.map((key) => [key, row[key] && new Big(row[key])])),
  }));
  const text = stringify(records, {
    bom: true,
    header: true,
    columns: [...textColumns, ...amountColumns].map((key) => ({ key, header: words[key] })),
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { object: (amount) => ({ value: amount.toFixed(2), escape_formulas: false }) },
  });
  return Buffer.from(text);
}
