import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { formatRate } from '#domain/money.js';
import { box, createTypesetter } from './pdfText.js';

// A row is `{ cells, filled, ruled, gap }`, a cell is `{ width, align, parts }`, and a part is a
// paragraph as in pdfText.js. Parts with no text are left out.

const MARGIN = 40;
export const WIDTH = 515;
const PADDING = 5;
const FOOTER_HEIGHT = 45;

export const dayFirst = (day) => day.split('-').reverse().join('-');
export const figure = (amount) => amount && formatRate(amount);
export const small = (text) => ({ text, size: 8, ink: 'muted' });
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Cells of equal width, each from a list of parts. */
export const sideBySide = (cells, look) => ({
  cells: cells.map((parts) => ({ width: WIDTH / cells.length, parts })),
  ...look,
});

export const wideRow = (parts, align) => ({ cells: [{ width: WIDTH, align, parts }] });

/** A row of the table with those `columns`. `parts` gives each one's text, part or parts, by name. */
export const tableRow = (columns, parts, { bold, ...look } = { ruled: true }) => ({
  cells: columns.map((column) => ({
    ...column,
    parts: [parts[column.name]]
      .flat()
      .map((part) => (typeof part === 'string' ? { text: part, bold } : part)),
  })),
  ...look,
});

function layOut(set, { cells, filled, ruled, gap = 0 }) {
  const columns = cells.map(({ width, align, parts }) => ({
    width,
    paragraphs: parts
      .filter((part) => part?.text)
      .map((part) => set(part, { width: width - 2 * PADDING, align })),
  }));
  const heightOf = ({ paragraphs }) => paragraphs.reduce((total, { height }) => total + height, 0);
  const height = Math.max(...columns.map(heightOf)) + 2 * PADDING;

  function draw(top) {
    let drawn = filled ? box('tint', MARGIN, top, WIDTH, height) : '';
    if (ruled) drawn += box('rule', MARGIN, top + height, WIDTH, 0.5);
    let left = MARGIN + PADDING;
    for (const { width, paragraphs } of columns) {
      let y = top + PADDING;
      for (const paragraph of paragraphs) {
        drawn += paragraph.draw(left, y);
        y += paragraph.height;
      }
      left += width;
    }
    return drawn;
  }
  return { height: height + gap, draw };
}

/**
 * An A4 document: `heading` rows, a table of `rows` under `columnNames` on each page, and `ending`
 * rows. `footer(page)` is each page's last line. A page is written out as the next begins, so
 * memory does not grow with their number.
 */
export function printPages({ title, language, heading, columnNames, rows, ending = [], footer }) {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    lang: language,
    info: { Title: title },
  });
  const { set, writePage } = createTypesetter(doc);
  const names = layOut(set, columnNames);
  let [page, y, drawn] = [1, MARGIN, ''];

  function put({ height, draw }) {
    drawn += draw(y);
    y += height;
  }

  function endPage() {
    const last = layOut(set, wideRow([small(footer(page))], 'center'));
    writePage(drawn + last.draw(doc.page.height - MARGIN));
    [page, y, drawn] = [page + 1, MARGIN, ''];
  }

  function place(row, isInTable) {
    const laidOut = layOut(set, row);
    if (y + laidOut.height > doc.page.height - FOOTER_HEIGHT) {
      endPage();
      doc.addPage();
      if (isInTable) put(names);
    }
    put(laidOut);
  }

  for (const row of heading) place(row);
  put(names);
  for (const row of rows) place(row, true);
  for (const row of ending) place(row);
  endPage();
  doc.end();
  return buffer(doc);
}
