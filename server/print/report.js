import { formatRupees } from '#domain/money.js';
import { dayFirst, printPages, sideBySide, small, tableRow, wideRow } from './pdfPage.js';
import { WORDS } from './words.js';

export const titlePart = (text) => ({ text, size: 18, bold: true, ink: 'accent' });
export const STRONG = { bold: true, filled: true };

export const captioned = (label, text) => [small(label), { text, size: 12, bold: true }];

/** A table for a period, under its title, its parties and its `totals`, which are amounts by label. */
export function printReport(report, { kind, columns, totals, rows, ending }) {
  const { language, from, to, madeOn, transporterName: transporter, shipperName: shipper } = report;
  const words = WORDS[language];
  const title = words.titles[kind];
  const parties = Object.entries({ transporter, shipper })
    .filter(([, name]) => name)
    .map(([side, name]) => captioned(words[side], name));
  const sums = Object.keys(totals).map((key) => captioned(words[key], formatRupees(totals[key])));
  return printPages({
    title,
    language,
    heading: [
      wideRow([titlePart(title), { text: words.between(dayFirst(from), dayFirst(to)), size: 11 }]),
      sideBySide(parties, { gap: 6 }),
      sideBySide(sums, { filled: true, gap: 16 }),
    ],
    columnNames: tableRow(columns, words, STRONG),
    rows,
    ending: [
      report.lines.length === 0 && wideRow([small(words.noEntries)], 'center'),
      ending && wideRow([small(ending)]),
    ].filter(Boolean),
    footer: (page) => words.footer(dayFirst(madeOn), page),
  });
}
