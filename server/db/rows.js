import pg from 'pg';

const { builtins, getTypeParser } = pg.types;

const asText = (text) => text;

// Sessions run in UTC, so the text is "2027-01-06 06:01:15.12+00" and needs no Date.
function asInstant(text) {
  const fraction = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${fraction}Z`;
}

const ARRAY_OF = { TEXT: 1009, INT8: 1016, DATE: 1182, TIMESTAMPTZ: 1185, NUMERIC: 1231 };
const asTexts = getTypeParser(ARRAY_OF.TEXT);
const listOf = (parse) => (text) => asTexts(text).map((item) => item && parse(item));

const PARSERS = new Map([
  [builtins.INT8, Number],
  [builtins.DATE, asText],
  [builtins.TIMESTAMPTZ, asInstant],
  [ARRAY_OF.INT8, listOf(Number)],
  [ARRAY_OF.DATE, asTexts],
  [ARRAY_OF.TIMESTAMPTZ, listOf(asInstant)],
  [ARRAY_OF.NUMERIC, asTexts],
]);

const camelCase = (name) => name.replace(/_([a-z0-9])/g, (_, letter) => letter.toUpperCase());

/** Makes the function that turns one row of PostgreSQL's text values into an object. */
export function rowReader(fields) {
  const keys = fields.map(({ name }) => camelCase(name));
  const parsers = fields.map(
    ({ dataTypeID }) => PARSERS.get(dataTypeID) ?? getTypeParser(dataTypeID),
  );
  const blank = Object.fromEntries(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...blank };
    for (let column = 0; column < keys.length; column += 1) {
      if (values[column] !== null) row[keys[column]] = parsers[column](values[column]);
    }
    return row;
  };
}
