// A field's name means one type throughout the API, and most names say which.

const text = { type: 'string' };
const id = { type: 'string', format: 'uuid' };
export const AMOUNT = { ...text, pattern: '^-?\\d+\\.\\d\\d$' };
const listOf = (items) => ({ type: 'array', items });
const words = (list) => new RegExp(`^(${list.trim().split(/\s+/).join('|')})$`);

/** The first row whose pattern fits gives the type. */
const TYPES = [
  [words('placeId id'), text],
  // The shipper's own setting, and so no look at a price.
  [words('minStep'), AMOUNT],
  [words('\\w+Id \\w+By mergedInto'), id],
  [words('\\w+Ids'), listOf(id)],
  [words('at \\w+At \\w+Until deadline expectedDelivery'), { ...text, format: 'date-time' }],
  [words('\\w+On \\w+Date \\w+Since day from to'), { ...text, format: 'date' }],
  [
    words(
      `(is|can|has|wants)[A-Z]\\w+ byShipper corrected live outdated read removed revised showsPrice`,
    ),
    { type: 'boolean' },
  ],
  [words('\\w+(Kg|Pct) averageRank lat lon quotesPerRequest'), { type: 'number' }],
  [
    words(`\\w+(Count|Days|Hours|Minutes|Seconds|Rank|Year|Km) count days decided ended jobs
      movedRequests quarter quotesSent rank revision row seq size version won year`),
    { type: 'integer' },
  ],
  // A request's is a whole number, and a truck's is its plate.
  [words('number requestNumber'), { type: ['integer', 'string'] }],
  [words('limit max'), { type: ['number', 'string'] }],
  [words('info paths components'), { type: 'object' }],
  [words('servers'), listOf({ type: 'object' })],
  [words('\\w+Names alerts changed needs nextStatuses truckTypes'), listOf(text)],
  [words('route'), listOf(listOf({ type: 'number' }))],
  [
    words(`\\w+(Name|Hi|Reason|Note|Type|Kind|Status|Phone|Number|Token|Url|Key|Ref|Cursor|Cause)
      action address basis choice code codeDelivery entity instructions kind language link method
      mode month monthToChoose name note outcome phone reason reference role state status subject
      text town type field gstin ifsc openapi pan stamp suggestion whyNoQuote`),
    text,
  ],
];

export function typeOfField(name) {
  const row = TYPES.find(([pattern]) => pattern.test(name));
  if (!row) throw new TypeError(`Give "${name}" a type in fieldTypes.js, or mark it as an amount`);
  return row[1];
}

/** Whether a field that holds records holds a list of them. */
export const holdsList = (name) =>
  /^(ranking|people|takenBack|ongoing)$/.test(name) ||
  (name.endsWith('s') && !/^(ages|params|terms)$/.test(name));
