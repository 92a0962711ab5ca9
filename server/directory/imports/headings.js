import { simplify } from '#domain/typed/plain.js';

/** A heading's words with nothing else: 'Mob. No.' gives 'mob no', and "Driver's name" 'driver name'. */
export const wordsOfHeading = (text) =>
  (
    simplify(text.slice(0, 100))
      .replace(/['’]s\b/g, '')
      .match(/[\p{L}\p{M}]+|\d+/gu) ?? []
  ).join(' ');

const whole = (pattern) => new RegExp(`^(?:${simplify(pattern).replaceAll(' ', ' ?')})$`);

const NUMBER = '( (no|nos|num|number|नंबर|नम्बर|नं|संख्या))?';
const OF = '( (का|की|के))?';
const NAME = '(name|नाम)';

/** 'Party', 'Party name', 'Name of the party' and 'पार्टी का नाम'. */
const nameOf = (things) => [
  `(${things})s?${OF} ${NAME}|name of (the )?(${things})s?`,
  `(${things})s?`,
];

const CONSIGNEE = 'consignee|कंसाइनी|(माल )?पाने वाल[ाे]|प्राप्तकर्ता|ship to( party)?';
const PARTY = 'party|parties|customer|buyer|client|dealer|पार्टी|ग्राहक|खरीदार|व्यापारी';
const FIRM = 'company|firm|ledger|account|vendor|particular|कंपनी|कम्पनी|फर्म';
const PRODUCT = 'product|item|stock item|good|material|commodity|माल|सामान|उत्पाद|वस्तु|आइटम|प्रोडक्ट';
const TRANSPORTER = 'transport|transporter|transport company|carrier|roadline|ट्रा(ं|न्)सपोर्ट(र)?';
const TRUCK = '(truck|vehicle|veh|lorry|gadi|gaadi|गाडी|ट्रक|वाहन)s?';
const DRIVER = '(driver|ड्राइवर|ड्रायवर|चालक)';
const MOBILE = `(mobile|mob|mo|m|cell|whatsapp|मोबाइल|मोबाईल|मो)( phone)?${NUMBER}( 1)?`;
const PHONE = `(phone|ph|contact|tel|telephone|फोन|संपर्क)${NUMBER}( 1)?`;
const WHOSE = `((${CONSIGNEE}|${PARTY}|delivery|shipping|drop|डिलीवरी)${OF} )?`;
const UNIT = '( (in )?(kgs?|mt|t|tons?|tonnes?|qtl|quintals?|किलो|टन|क्विंटल)( में)?)?';

const phoneOf = (owner) => [`(${owner})${OF} (${MOBILE}|${PHONE})`, MOBILE, PHONE, 'number|नंबर'];

/** Each kind's columns, with the headings that they go by, the surest first. `!` marks a needed one. */
const HEADINGS = {
  consignees: {
    'name!': [...nameOf(CONSIGNEE), ...nameOf(PARTY), ...nameOf(FIRM), NAME],
    address: [`${WHOSE}(full |street )?(address|addr|add|पता)( line)?( \\d)?`],
    town: [
      `${WHOSE}(city|town|city town|town city|शहर|नगर)( name)?`,
      'place|station|destination|location|स्थान|जगह',
      'district|जिला',
    ],
    state: [`${WHOSE}(state|राज्य|प्रदेश)( name)?`],
    pin: [`${WHOSE}(pin|postal|post|zip|पिन)( code| कोड)?${NUMBER}`],
  },
  products: {
    'name!': [...nameOf(PRODUCT), NAME, `((${PRODUCT})s? )?(description|particulars|विवरण)`],
  },
  transporters: {
    name: [...nameOf(TRANSPORTER), ...nameOf(FIRM), ...nameOf(PARTY), NAME],
    'phone!': phoneOf(`${TRANSPORTER}|owner|contact`),
    groups: [...nameOf('group|ग्रुप|समूह'), 'zone|region|category'],
  },
  trucks: {
    'number!': [
      `${TRUCK}${OF}( reg| regn| registration)?${NUMBER}`,
      `(reg|regn|registration|plate|number plate|rc|रजिस्ट्रेशन)${NUMBER}`,
      'number|नंबर',
    ],
    'type!': [
      `${TRUCK}${OF} (type|प्रकार|टाइप)|type of ${TRUCK}`,
      'type|प्रकार|टाइप',
      'body( type)?|size|model',
    ],
    'capacityKg!': [
      `((${TRUCK}|load|loading|carrying|भार) )?(capacity|payload|क्षमता)${UNIT}`,
      `(passing|weight|tonnage|वजन)${UNIT}`,
    ],
  },
  drivers: { 'name!': [...nameOf(DRIVER), NAME], 'phone!': phoneOf(DRIVER) },
};

const COLUMNS = Object.fromEntries(
  Object.entries(HEADINGS).map(([kind, columns]) => [
    kind,
    Object.entries(columns).map(([name, patterns]) => ({
      field: name.replace('!', ''),
      isNeeded: name.endsWith('!'),
      patterns: patterns.map(whole),
    })),
  ]),
);

export const fieldsOf = (kind) => COLUMNS[kind].map(({ field }) => field);

/**
 * Reads a row as headings. `places` has each field's column numbers, `missing` the needed fields
 * that it lacks, and `score` rises with how many it has and how sure they are.
 */
export function readHeadings(kind, cells) {
  const headings = cells.map(wordsOfHeading);
  const reading = { places: {}, missing: [], score: 0 };
  for (const { field, isNeeded, patterns } of COLUMNS[kind]) {
    const rank = patterns.findIndex((pattern) => headings.some((text) => pattern.test(text)));
    if (rank >= 0) {
      reading.places[field] = headings.flatMap((text, at) => (patterns[rank].test(text) ? at : []));
      reading.score += 100 - rank;
    } else if (isNeeded) reading.missing.push(field);
  }
  return reading;
}
