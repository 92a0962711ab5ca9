import { first } from './sql.js';

// `table` is always a name from our own code, never from a caller.

export const findRecord = (tx, table, id) =>
  first(tx.query(`select * from ${table} where id = $1`, [id]));
