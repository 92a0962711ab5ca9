import { LEDGER_WORDS } from '#domain/ledgerWords.js';
import { formatRupees } from '#domain/money.js';

export const WORDS = {
  en: {
    title: 'Statement of account',
    shipper: 'Shipper',
    transporter: 'Transporter',
    date: 'Date',
    load: 'Load',
    route: 'Route',
    truck: 'Truck',
    entry: 'Entry',
    note: 'Note',
    charged: 'Freight',
    paid: 'Paid',
    balance: 'Balance',
    opening: 'Opening balance',
    closing: 'Closing balance',
    freight: 'Freight agreed',
    noEntries: 'There are no entries in this period.',
    belowZero: 'A balance below zero was paid ahead, or is to be returned to the shipper.',
    between: (from, to) => `${from} to ${to}`,
    reference: (text) => `Ref. ${text}`,
    perTonne: (tonnes, rate) => `${tonnes} t at ${rate} a tonne`,
    voided: (amount, name, reason) => `${amount} crossed out by ${name}: ${reason}`,
    footer: (day, page, pages) =>
      `Amounts in rupees, as recorded on ${day} · Page ${page} of ${pages}`,
  },
  hi: {
    title: 'खाते का हिसाब',
    shipper: 'पार्टी',
    transporter: 'ट्रांसपोर्टर',
    date: 'तारीख',
    load: 'लोड',
    route: 'रूट',
    truck: 'गाड़ी',
    entry: 'ब्योरा',
    note: 'नोट',
    charged: 'भाड़ा',
    paid: 'जमा',
    balance: 'बाकी',
    opening: 'पिछला बाकी',
    closing: 'कुल बाकी',
    freight: 'तय भाड़ा',
    noEntries: 'इन तारीखों में कोई एंट्री नहीं है।',
    belowZero: 'माइनस में बाकी का मतलब: रकम पहले मिल गई, या पार्टी को लौटानी है।',
    between: (from, to) => `${from} से ${to}`,
    reference: (text) => `रेफ़रेंस ${text}`,
    perTonne: (tonnes, rate) => `${tonnes} टन, ${rate} प्रति टन`,
    voided: (amount, name, reason) => `${amount} की एंट्री ${name} ने काटी: ${reason}`,
    footer: (day, page, pages) => `रकम रुपयों में, ${day} तक दर्ज · पन्ना ${page} / ${pages}`,
  },
};

/** One line in words, as both formats print it. */
export function describeLine(line, language) {
  const words = WORDS[language];
  const { methods, kinds } = LEDGER_WORDS[language];
  const { type, kind, amount, reason } = line;
  const townOf = (place) => (language === 'hi' && place.townHi) || place.town;
  const isCharge = type === 'freight' || type === 'adjustment';
  const why =
    type === 'voided' ? words.voided(formatRupees(amount), line.voidedByName, reason) : reason;
  const rate =
    line.ratePerTonne && words.perTonne(line.weightKg / 1000, formatRupees(line.ratePerTonne));
  return {
    entry: isCharge ? (kinds[kind] ?? words.freight) : methods[kind],
    route: words.between(townOf(line.pickup), townOf(line.drop)),
    // The label also stops a spreadsheet from rounding a long bank reference as a number.
    note: [rate, line.reference && words.reference(line.reference), why]
      .filter(Boolean)
      .join(' · '),
    charged: isCharge ? amount : null,
    paid: type === 'payment' ? amount : null,
  };
}
