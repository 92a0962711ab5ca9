import { amountInWords } from '#domain/amountInWords.js';
import { groupBy } from '#domain/lists.js';
import { formatRate, formatRupees, groupDigits, isPositive, sum } from '#domain/money.js';
import { dayOf } from '#domain/time.js';
import { isTransporterId } from '#domain/typed/billing.js';
import {
  dayFirst,
  dotted,
  figure,
  printPages,
  sideBySide,
  small,
  tableRow,
  wideRow,
} from './pdfPage.js';
import { captioned, STRONG, titlePart } from './report.js';
import { labelled, routeText, WORDS } from './words.js';

const COLUMNS = [
  { name: 'date', width: 70 },
  { name: 'request', width: 137 },
  { name: 'rate', width: 86 },
  { name: 'charged', width: 78, align: 'right' },
  { name: 'received', width: 70, align: 'right' },
  { name: 'balance', width: 74, align: 'right' },
];

// What is missing is left as a blank to fill in by hand.
const field = (label, text) => ({ text: `${label}: ${text ?? '____________________'}` });

const partyParts = (label, { name, address, gstin }, words) => [
  ...captioned(label, name),
  address ? { text: address } : field(words.address),
  field(gstin && isTransporterId(gstin) ? 'Transporter ID' : 'GSTIN', gstin),
];

function rateParts({ basis, weightKg, rate }, words) {
  if (basis === 'truck') return [words.kg(groupDigits(weightKg)), small(words.wholeTruck)];
  return basis === 'kg'
    ? words.perKg(groupDigits(weightKg), `₹${formatRate(rate)}`)
    : words.perTonne(weightKg / 1000, formatRupees(rate));
}

/** How the freight came about, where it is not what was agreed. Adjustments of a kind are added up. */
function freightParts({ amount, adjustments }, words) {
  if (adjustments.length === 0) return [];
  const changes = [...groupBy(adjustments, ({ kind }) => [kind])].map(([kind, ofKind]) => {
    const total = sum(ofKind.map((one) => one.amount));
    return labelled(words.kinds[kind], `${isPositive(total) ? '+' : ''}${figure(total)}`);
  });
  return [labelled(words.freight, figure(amount)), ...changes].map((text) => ({ text, size: 8 }));
}

function rowOf(line, language) {
  const words = WORDS[language];
  return tableRow(COLUMNS, {
    date: [dayFirst(line.day), small(labelled(words.lr, line.lrNumber))],
    request: [
      `#${line.number} ${routeText(line, language)}`,
      small(dotted(line.truckNumber, line.productName)),
      small(line.consigneeName),
      ...freightParts(line, words),
    ],
    rate: rateParts(line, words),
    charged: figure(line.cost),
    received: figure(line.received),
    balance: figure(line.balance),
  });
}

function endingOf(bill, language) {
  const words = WORDS[language];
  const { total, received, balance } = bill;
  const { bank, name } = bill.transporter;
  const inWords = (label, amount) => ({
    text: words.inWords(label, amountInWords(amount, language)),
  });
  const sums = [
    [words.total, total],
    [words.advances, received],
    [words.balanceToPay, balance],
  ].map(([label, amount]) => captioned(label, formatRupees(amount)));
  const payTo = [
    small(words.payTo),
    { text: bank?.accountName ?? name, bold: true },
    field(words.account, bank?.accountNumber),
    field('IFSC', bank?.ifsc),
    bill.isBankChanged && { text: words.bankChanged, bold: true, ink: 'red' },
  ];
  return [
    sideBySide(sums),
    wideRow([
      inWords(words.total, total),
      isPositive(received) && inWords(words.balanceToPay, balance),
      { text: words.reverseCharge, bold: true },
    ]),
    sideBySide([payTo, [{ text: words.signedFor(name) }]]),
  ];
}

export function billPdf({ bill, language }) {
  const words = WORDS[language];
  const { number, issuedOn, transporter, cancelledAt } = bill;
  const name = labelled(words.bill, number);
  const cancelled = cancelledAt && words.cancelled(dayFirst(dayOf(cancelledAt)), bill.cancelReason);
  const totals = {
    charged: figure(bill.total),
    received: figure(bill.received),
    balance: figure(bill.balance),
  };
  return printPages({
    title: name,
    language,
    heading: [
      wideRow([
        titlePart(words.titles.bill),
        { text: dotted(name, labelled(words.date, dayFirst(issuedOn))), size: 11, bold: true },
        { text: cancelled, size: 12, bold: true, ink: 'red' },
      ]),
      sideBySide(
        [
          [...partyParts(words.billedBy, transporter, words), field('PAN', transporter.pan)],
          partyParts(words.billedTo, bill.shipper, words),
        ],
        { gap: 10 },
      ),
    ],
    columnNames: tableRow(COLUMNS, words, STRONG),
    rows: [
      ...bill.lines.map((line) => rowOf(line, language)),
      tableRow(COLUMNS, { request: words.total, ...totals }, { ...STRONG, gap: 8 }),
    ],
    ending: endingOf(bill, language),
    footer: (page) => dotted(name, words.footer(dayFirst(issuedOn), page)),
  });
}
