import { rowReader } from './rows.js';

// SQL that is put together at run time must not fill every connection with prepared statements.
const MOST_PREPARED = 1000;

// Starts a query whose best plan depends on its values, and which must therefore keep none.
const PLAN_AFRESH = '/* plan afresh */';

/** Gives each SQL text its prepared name and its row reader, both worked out once. */
export function createStatements() {
  const byText = new Map();
  return function statementFor(text) {
    const known = byText.get(text);
    if (known) return known;
    const isPrepared = byText.size < MOST_PREPARED && !text.startsWith(PLAN_AFRESH);
    const name = isPrepared ? `s${byText.size}` : '';
    let readRow;
    const toRows = (fields, rows) => rows.map((readRow ??= rowReader(fields)));
    const statement = { name, toRows };
    if (name) byText.set(text, statement);
    return statement;
  };
}
