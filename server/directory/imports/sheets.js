import { finished } from 'node:stream/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { parse } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import readWorkbook from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';

// A sheet is `{ name, top, readRows }`, with its first few rows and a way to get them all. A row is
// `{ number, cells }`: its number in a spreadsheet, and its cells as text. Empty rows and ruled
// lines are left out.

const SEPARATORS = [',', ';', '\t', '|'];
/** Titles and notes may take this many rows above the headings. */
const MOST_ROWS_ABOVE = 30;
/** Leaves room for titles, totals and repeated headings. A file that reaches it must be refused. */
export const MOST_ROWS_READ = LIMITS.importRows * 2;

const rowOf = (cells, number) => {
  const texts = cells.map((cell) => String(cell ?? '').trim());
  return texts.some((text) => /[\p{L}\d]/u.test(text)) ? { number, cells: texts } : null;
};

const unreadable = (params) => new Refusal('import_unreadable', { field: 'file', params });

function rowsOfText(text, delimiter, most) {
  const rows = [];
  let count = 0;
  const enough = new Error('Enough rows');
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record(cells) {
        const row = rowOf(cells, (count += 1));
        if (row && rows.push(row) >= most) throw enough;
        return null;
      },
    });
  } catch (error) {
    if (error !== enough) return { rows, brokenAt: count + 1 };
  }
  return { rows };
}

/** The text as each separator would part it. Only the one whose headings fit is read to the end. */
function sheetsOfText(text) {
  if (text.includes('\0')) throw unreadable();
  return SEPARATORS.map((separator) => ({
    name: '',
    top: rowsOfText(text, separator, MOST_ROWS_ABOVE).rows,
    readRows() {
      const { rows, brokenAt } = rowsOfText(text, separator, MOST_ROWS_READ);
      ensure(!brokenAt, 'import_open_quote', { field: 'file', params: { row: brokenAt } });
      return rows;
    },
  }));
}

/** Unpacks to nowhere first, which fails as soon as a part proves longer than it claims. */
async function ensureUnpacksSmall(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes, { lazyEntries: true });
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    ensure(size <= LIMITS.importUnpackedBytes && zip.entryCount < 1000, 'import_too_large', {
      field: 'file',
      params: { limit: LIMITS.importUnpackedBytes / MEGABYTE },
    });
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function sheetsOfWorkbook(bytes) {
  try {
    await ensureUnpacksSmall(bytes);
    return (await readWorkbook(bytes)).map(({ sheet: name, data }) => {
      const rows = data.map((cells, at) => rowOf(cells, at + 1)).filter(Boolean);
      return { name, top: rows.slice(0, MOST_ROWS_ABOVE), readRows: () => rows };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

/** The sheets that a CSV file or an Excel workbook holds, whatever the file is called. */
export async function sheetsOf(bytes) {
  const type = (await fileTypeFromBuffer(bytes))?.ext;
  if (['cfb', 'pdf', 'ods', 'xml'].includes(type)) throw unreadable();
  if (['xlsx', 'xlsm', 'zip'].includes(type)) return sheetsOfWorkbook(bytes);
  return sheetsOfText(legacyHookDecode(bytes, 'utf-8'));
}
