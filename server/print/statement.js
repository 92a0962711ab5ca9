import { add, formatRupees, isNegative, subtract, sum } from '#domain/money.js';
import { merged } from '../merged.js';
import { csvOf } from './csv.js';
import { dayFirst, dotted, figure, small, tableRow } from './pdfPage.js';
import { printReport, STRONG } from './report.js';
import { numbersText, routeText, WORDS } from './words.js';

const CHARGES = ['freight', 'adjustment'];

const byText = (a, b) => Number(a > b) - Number(a < b);
const inOrder = (a, b) =>
  byText(a.day, b.day) || byText(a.at, b.at) || a.step - b.step || a.seq - b.seq;

/** The entries in order and in words, as both formats print them, each with its running balance. */
function linesOf({ lines, opening, language }) {
  const words = WORDS[language];
  let balance = opening;
  return lines.toSorted(inOrder).map((line) => {
    const { type, kind, amount, reason } = line;
    const charged = CHARGES.includes(type) ? amount : null;
    const paid = type === 'payment' ? amount : null;
    balance = charged ? add(balance, charged) : subtract(balance, paid ?? 0);
    const note = dotted(
      line.ratePerTonne && words.perTonne(line.weightKg / 1000, formatRupees(line.ratePerTonne)),
      line.reference && words.ref(line.reference),
      line.numbers && numbersText(line.numbers),
      type === 'voided' ? words.voided(formatRupees(amount), line.voidedByName, reason) : reason,
    );
    return {
      date: line.day,
      ...{ type, amount, charged, paid, balance, note },
      request: line.number,
      truck: line.truckNumber,
      route: line.pickup && routeText(line, language),
      entry: charged ? (words.kinds[kind] ?? words.freight) : words.methods[kind],
    };
  });
}

const closingOf = (statement, lines) => lines.at(-1)?.balance ?? statement.opening;

export function statementCsv(statement) {
  const { language, from, to, opening, shipperName, transporterName } = statement;
  const words = WORDS[language];
  const lines = linesOf(statement);
  const rows = [
    { date: from, entry: words.opening, balance: opening },
    ...lines,
    { date: to, entry: words.closing, balance: closingOf(statement, lines) },
  ];
  return csvOf(
    rows.map((row) => merged(row, { shipper: shipperName, transporter: transporterName })),
    words,
    ['date', 'shipper', 'transporter', 'request', 'route', 'truck', 'entry', 'note'],
    ['charged', 'paid', 'balance'],
  );
}

const COLUMNS = [
  { name: 'date', width: 62 },
  { name: 'request', width: 50 },
  { name: 'entry', width: 160 },
  { name: 'charged', width: 78, align: 'right' },
  { name: 'paid', width: 78, align: 'right' },
  { name: 'balance', width: 87, align: 'right' },
];

function lineRow(line) {
  const { type, date, request, entry, route, truck, note, charged, paid, amount, balance } = line;
  const voided = type === 'voided' && { strike: true, ink: 'muted' };
  return tableRow(COLUMNS, {
    date: dayFirst(date),
    request: request && `#${request}`,
    entry: [
      { text: entry, ...voided },
      small(type === 'freight' ? dotted(route, truck, note) : note),
    ],
    charged: figure(charged),
    paid: { text: figure(voided ? amount : paid), ...voided },
    balance: figure(balance),
  });
}

export function statementPdf(statement) {
  const { language, from, to, opening } = statement;
  const words = WORDS[language];
  const lines = linesOf(statement);
  const [charged, paid] = ['charged', 'paid'].map((name) =>
    sum(lines.map((line) => line[name] ?? 0)),
  );
  const closing = closingOf(statement, lines);

  function* rows() {
    const first = { date: dayFirst(from), entry: words.opening, balance: figure(opening) };
    yield tableRow(COLUMNS, first, { bold: true, ruled: true });
    for (const line of lines) yield lineRow(line);
    const totals = { charged: figure(charged), paid: figure(paid), balance: figure(closing) };
    yield tableRow(COLUMNS, { date: dayFirst(to), entry: words.closing, ...totals }, STRONG);
  }
  return printReport(statement, {
    kind: 'statement',
    columns: COLUMNS,
    totals: { opening, charged, paid, closing },
    rows: rows(),
    ending: isNegative(closing) && words.belowZero,
  });
}
