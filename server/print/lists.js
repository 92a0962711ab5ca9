import { formatRupees, subtract, sum } from '#domain/money.js';
import { merged } from '../merged.js';
import { csvOf } from './csv.js';
import { dayFirst, dotted, figure, small, tableRow } from './pdfPage.js';
import { printReport } from './report.js';
import { labelled, numbersText, routeText, WORDS } from './words.js';

// A period's requests, and its payments, one row each. A PDF has room for fewer columns than a CSV.

const parties = (line) => ({
  date: line.day,
  shipper: line.shipperName,
  transporter: line.transporterName,
});

function requestsOf({ lines, language }) {
  const words = WORDS[language];
  return lines.map((line) =>
    merged(line, parties(line), {
      request: line.number,
      lr: labelled(words.lr, line.lrNumber),
      bill: labelled(words.bill, line.billNumber),
      route: routeText(line, language),
      truck: line.truckNumber,
      goods: line.productName,
      reference: line.references.map(words.ref).join(', '),
      freight: line.amount,
      adjustments: subtract(line.cost, line.amount),
      charged: line.cost,
    }),
  );
}

/** A voided entry is listed without amounts, so that a column's sum is right. */
function paymentsOf({ lines, language }) {
  const words = WORDS[language];
  return lines.map((line) => {
    const { amount, tds, voidReason } = line;
    return merged(
      parties(line),
      {
        method: words.methods[line.method],
        reference: line.reference && words.ref(line.reference),
        requests: numbersText(line.numbers),
        note: voidReason
          ? words.voided(formatRupees(amount), line.voidedByName, voidReason)
          : dotted(line.reason, line.notReceivedAt && words.notReceived),
      },
      !voidReason && { amount, tds, net: subtract(amount, tds) },
    );
  });
}

const FIRST_COLUMNS = ['date', 'shipper', 'transporter'];

export function requestsCsv(list) {
  const texts = ['request', 'lr', 'bill', 'route', 'truck', 'goods', 'weightKg', 'reference'];
  const amounts = ['freight', 'adjustments', 'charged', 'received', 'tds', 'owed', 'toReturn'];
  return csvOf(requestsOf(list), WORDS[list.language], [...FIRST_COLUMNS, ...texts], amounts);
}

export function paymentsCsv(list) {
  const texts = [...FIRST_COLUMNS, 'method', 'reference', 'requests', 'note'];
  return csvOf(paymentsOf(list), WORDS[list.language], texts, ['amount', 'tds', 'net']);
}

/** `entryOf(row)` gives a row's main line and the small one under it. */
function printList(list, kind, rows, amounts, entryOf) {
  const columns = [
    { name: 'date', width: 62 },
    { name: 'entry', width: 219 },
    ...amounts.map((name) => ({ name, width: 78, align: 'right' })),
  ];
  const byAmount = (valueOf) => Object.fromEntries(amounts.map((name) => [name, valueOf(name)]));
  function* tableRows() {
    for (const row of rows) {
      const [main, detail] = entryOf(row);
      const party = dotted(
        !list.shipperName && row.shipper,
        !list.transporterName && row.transporter,
      );
      const entry = [main, small(dotted(party, detail))];
      yield tableRow(columns, {
        date: dayFirst(row.date),
        entry,
        ...byAmount((name) => figure(row[name])),
      });
    }
  }
  const totals = byAmount((name) => sum(rows.map((row) => row[name] ?? 0)));
  return printReport(list, { kind, columns, totals, rows: tableRows() });
}

export const requestsPdf = (list) =>
  printList(list, 'loads', requestsOf(list), ['charged', 'received', 'owed'], (row) => [
    `#${row.request} ${row.route}`,
    dotted(row.truck, row.lr, row.bill),
  ]);

export const paymentsPdf = (list) =>
  printList(list, 'payments', paymentsOf(list), ['amount', 'tds', 'net'], (row) => [
    dotted(row.method, row.reference),
    dotted(row.requests, row.note),
  ]);
