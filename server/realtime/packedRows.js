// A ranking crosses the database with every bid. Without its repeated keys it is half the size.

export const pack = (records) => ({
  columns: Object.keys(records[0] ?? {}),
  rows: records.map(Object.values),
});

function recordOf(columns, row) {
  const record = {};
  columns.forEach((column, index) => (record[column] = row[index]));
  return record;
}

export const unpack = ({ columns, rows }) => rows.map((row) => recordOf(columns, row));

export function findPacked({ columns, rows }, column, value) {
  const index = columns.indexOf(column);
  const row = rows.find((one) => one[index] === value);
  return row && recordOf(columns, row);
}
