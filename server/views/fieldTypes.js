// A field's name means one type throughout the API, and most names say which.

const text = { type: 'string' };
const id = { type: 'string', format: 'uuid' };
const listOf = (items) => ({ type: 'array', items });
const words = (list) => new RegExp(`^(${list.trim().split(/\s+/).join('|')})$`);

/** The first row whose pattern fits gives the type. */
const TYPES = [
  [words('placeId townId id'), text],
  [words('\\w+Id \\w+By mergedInto'), id],
  [words('\\w+Ids'), listOf(id)],
  [words('at \\w+At \\w+Until deadline expectedDelivery'), { ...text, format: 'date-time' }],
  [words('\\w+On \\w+Date \\w+Since day from to'), { ...text, format: 'date' }],
  [
    words(
      `(is|can|has)[A-Z]\\w+ byShipper corrected live outdated read removed revised showsPrice`,
    ),
    { type: 'boolean' },
  ],
  [
    words(`\\w+(Count|Days|Hours|Minutes|Seconds|Rank|Year|Km) count days decided ended jobs
      movedRequests quotesSent rank revision seq size version won year`),
    { type: 'integer' },
  ],
  [words('\\w+(Kg|Pct) lat lon quotesPerRequest'), { type: 'number' }],
  // A request's is a whole number, and a truck's is its plate.
  [words('number requestNumber'), { type: ['integer', 'string'] }],
  [words('alerts changed needs nextStatuses truckTypes'), listOf(text)],
  [words('route'), listOf(listOf({ type: 'number' }))],
  [
    words(`\\w+(Name|Hi|Reason|Note|Type|Kind|Status|Phone|Number|Token|Url|Key|Ref|Cursor)
      action address basis choice code codeDelivery entity instructions kind language link method
      mode month monthToChoose name note outcome phone reason reference role state status subject
      text town type`),
    text,
  ],
];

export const AMOUNT = { ...text, pattern: '^-?\\d+\\.\\d\\d$' };

export const typeOfField = (name) => TYPES.find(([pattern]) => pattern.test(name))?.[1];

/** Whether a field that holds records holds a list of them. */
export const holdsList = (name) =>
  /^(ranking|people)$/.test(name) || (name.endsWith('s') && !/^(terms|params)$/.test(name));
