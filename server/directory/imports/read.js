import { readFile } from 'node:fs/promises';
import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { readTownOf } from '../../places/index.js';
import { fieldsOf, readHeadings, wordsOfHeading } from './headings.js';
import { RECORD_OF_ROW } from './records.js';
import { recordSet } from './sameness.js';
import { MOST_ROWS_READ, sheetsOf } from './sheets.js';

const TOTAL = /^((grand )?total|कुल|कुल योग|योग)( \d+)?$/;
// Not UTF-8, or letters that Excel lost when it saved plain CSV.
const LOST_LETTERS = /\ufffd|\?\?/;
const NOTHING = /^(-+|n\/?a|n\.a\.?|nil|null|#n\/a)$/i;

/** The row of headings that fits best, in any sheet. A row of one cell is more likely a title. */
function findHeadings(kind, sheets) {
  const candidates = sheets.flatMap((sheet) => {
    const isNamedSo = wordsOfHeading(sheet.name).includes(kind.slice(0, -1));
    return sheet.top.map((row, at) => {
      const { score, ...reading } = readHeadings(kind, row.cells);
      const filled = row.cells.filter(Boolean).length;
      return {
        ...reading,
        sheet,
        row,
        at,
        score: score && score + isNamedSo * 50 + Math.min(filled, 2) * 10,
      };
    });
  });
  const fit = ({ missing, score }) => (missing.length > 0 ? score - 10_000 : score);
  const [best = readHeadings(kind, [])] = candidates.sort((a, b) => fit(b) - fit(a));
  ensure(best.missing.length === 0, 'import_column_missing', {
    field: 'file',
    params: { columns: best.missing },
  });
  return best;
}

/** A cell as its writer meant it: `="0123"` and `'0123` keep a number as text. */
const textOf = (cell = '') =>
  NOTHING.test(cell) ? '' : cell.replace(/^="(.*)"$|^'(?=[\d+=@-])/, '$1').replace(/\s+/g, ' ');

function fieldsOfRow(kind, places, cells) {
  const valueOf = (field) => {
    const texts = (places[field] ?? []).map((at) => textOf(cells[at])).filter(Boolean);
    return ['address', 'groups'].includes(field) ? texts.join(', ') : (texts[0] ?? '');
  };
  return Object.fromEntries(fieldsOf(kind).map((field) => [field, valueOf(field)]));
}

function remembering(read) {
  const answers = new Map();
  return (query, options) => {
    const key = `${Boolean(options)} ${query}`;
    if (!answers.has(key)) answers.set(key, read(query, options));
    return answers.get(key);
  };
}

function recordOf(kind, { fields, cells }, { width, ...context }) {
  try {
    // A separator inside a name that is not in quotes pushes the rest into the wrong columns.
    ensure(!cells.slice(width).some(Boolean), 'import_extra_cells');
    const lost = Object.keys(fields).find((field) => LOST_LETTERS.test(fields[field]));
    ensure(!lost, 'import_lost_letters', { field: lost });
    return RECORD_OF_ROW[kind](fields, context);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const name = Object.values(fields).find(Boolean)?.slice(0, LIMITS.nameLength);
    return { name, fault: error.toJSON(), isUnread: true };
  }
}

/** Marks each record that an earlier row has already given. A transporter gathers their groups. */
function markRepeats(kind, records) {
  const earlier = recordSet(kind);
  for (const record of records.filter(({ fault }) => !fault)) {
    const first = earlier.find(record);
    if (!first) earlier.add(record);
    else record.isRepeat = true;
    first?.groupNames?.push(...record.groupNames);
  }
  return records;
}

/** The file's records, each with its `row` number, and with its `fault` if it has one. */
export async function readImport({ kind, path, ownPhone }) {
  const {
    sheet,
    places,
    row: headingRow,
    at,
  } = findHeadings(kind, await sheetsOf(await readFile(path)));
  const headings = fieldsOfRow(kind, places, headingRow.cells.map(wordsOfHeading));
  const width = headingRow.cells.length;

  // Long lists repeat their headings on each page, and end with a total.
  const isRecord = ({ cells, fields }, index) => {
    const [first] = cells.filter(Boolean).map(wordsOfHeading);
    const mayBeHeadings = index === 0 || cells.join() === headingRow.cells.join();
    const isHeadings = mayBeHeadings && readHeadings(kind, cells).missing.length === 0;
    return Object.values(fields).some(Boolean) && !isHeadings && !TOTAL.test(first);
  };
  const all = sheet.readRows();
  const rows = all
    .slice(at + 1, MOST_ROWS_READ)
    .map((row) => ({ ...row, fields: fieldsOfRow(kind, places, row.cells) }))
    .filter(isRecord);
  ensure(rows.length <= LIMITS.importRows && all.length < MOST_ROWS_READ, 'import_too_many_rows', {
    field: 'file',
    params: { limit: LIMITS.importRows },
  });

  const context = { headings, width, ownPhone, readTown: remembering(readTownOf) };
  return markRepeats(
    kind,
    rows.map((row) => ({ row: row.number, ...recordOf(kind, row, context) })),
  );
}
