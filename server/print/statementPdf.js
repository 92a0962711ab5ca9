import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { formatRate, formatRupees, isNegative } from '#domain/money.js';
import { MARGIN, newDocument, rowOf, WIDTH } from './pdfPage.js';
import { describeLine, WORDS } from './statementWords.js';

const COLUMNS = [
  { name: 'date', width: 62 },
  { name: 'load', width: 46 },
  { name: 'entry', width: 170 },
  { name: 'charged', width: 76, align: 'right' },
  { name: 'paid', width: 76, align: 'right' },
  { name: 'balance', width: 85, align: 'right' },
];
const FOOTER_HEIGHT = 45;

const dayFirst = (day) => day.split('-').reverse().join('-');
const figure = (amount) => amount && formatRate(amount);
const small = (text) => ({ text, size: 8, ink: 'muted' });

/** `parts` gives each column's paragraphs. */
const tableRow = (doc, parts, look = { ruled: true }) =>
  rowOf(
    doc,
    COLUMNS.map((column) => ({ ...column, parts: [parts[column.name]].flat() })),
    look,
  );

const boldRow = (doc, texts, look) =>
  tableRow(
    doc,
    Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, { text, bold: true }])),
    look,
  );

const wideRow = (doc, part, align) => rowOf(doc, [{ width: WIDTH, align, parts: [part] }]);

function lineRow(doc, line, language) {
  const { entry, route, note, charged, paid } = describeLine(line, language);
  const voided = line.type === 'voided' && { strike: true, ink: 'muted' };
  const load = line.type === 'freight' && [route, line.truckNumber].filter(Boolean).join(' · ');
  return tableRow(doc, {
    date: { text: dayFirst(line.day) },
    load: { text: `#${line.number}` },
    entry: [{ text: entry, ...voided }, small(load || note)],
    charged: { text: figure(charged) },
    paid: { text: figure(voided ? line.amount : paid), ...voided },
    balance: { text: figure(line.balance) },
  });
}

function drawHeading(doc, statement, words) {
  const period = words.between(dayFirst(statement.from), dayFirst(statement.to));
  const labelled = (pairs, size) =>
    pairs.map(([label, text]) => ({
      width: WIDTH / pairs.length,
      parts: [small(label), { text, size, bold: true }],
    }));
  const title = [
    { text: words.title, size: 18, bold: true, ink: 'accent' },
    { text: period, size: 11 },
  ];
  const parties = [
    [words.transporter, statement.transporterName],
    [words.shipper, statement.shipperName],
  ];
  const totals = ['opening', 'charged', 'paid', 'closing'].map((name) => [
    words[name],
    formatRupees(statement[name]),
  ]);
  rowOf(doc, [{ width: WIDTH, parts: title }]).draw();
  rowOf(doc, labelled(parties, 12)).draw();
  doc.moveDown(0.4);
  rowOf(doc, labelled(totals, 12), { filled: true }).draw();
  doc.moveDown();
}

function drawFooters(doc, statement, words) {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    doc.y = doc.page.height - MARGIN;
    const text = words.footer(dayFirst(statement.madeOn), page + 1, count);
    wideRow(doc, small(text), 'center').draw();
  }
}

export async function statementPdf(statement) {
  const { language, lines, from, to, opening, charged, paid, closing } = statement;
  const words = WORDS[language];
  const doc = await newDocument({ title: words.title, language });
  const columnNames = boldRow(doc, words, { filled: true });

  async function place(row) {
    if (doc.y + row.height > doc.page.height - FOOTER_HEIGHT) {
      // A long statement must not hold up an auction's bids.
      await letOthersRun();
      doc.addPage();
      columnNames.draw();
    }
    row.draw();
  }

  drawHeading(doc, statement, words);
  columnNames.draw();
  await place(
    boldRow(doc, { date: dayFirst(from), entry: words.opening, balance: figure(opening) }),
  );
  for (const line of lines) await place(lineRow(doc, line, language));
  if (lines.length === 0) await place(wideRow(doc, small(words.noEntries), 'center'));
  const totals = { charged: figure(charged), paid: figure(paid), balance: figure(closing) };
  await place(
    boldRow(doc, { date: dayFirst(to), entry: words.closing, ...totals }, { filled: true }),
  );
  if (isNegative(closing)) await place(wideRow(doc, small(words.belowZero)));
  drawFooters(doc, statement, words);
  doc.end();
  return buffer(doc);
}
