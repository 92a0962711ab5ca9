const BEGIN_SNAPSHOT = 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY';

const ignore = () => {};

/**
 * Runs `work` in a transaction on a connection that nobody else is using. The connection gives
 * `query(sql, params)` -> rows, and `script(sql)` -> the command tag of a statement.
 */
export async function runTransaction(connection, work, { readOnlySnapshot = false } = {}) {
  let isOpen = true;
  // A branch of a failed Promise.all may run on after the connection has gone to someone else.
  const whileOpen = (send) => (sql, params) =>
    isOpen ? send(sql, params) : Promise.reject(new Error('The transaction has ended.'));
  const tx = { query: whileOpen(connection.query), script: whileOpen(connection.script) };

  // Not awaited, so that it travels with the first queries. If it fails, so do they.
  connection.script(readOnlySnapshot ? BEGIN_SNAPSHOT : 'BEGIN').catch(ignore);
  let result;
  try {
    result = await work(tx);
  } catch (error) {
    isOpen = false;
    await connection.script('ROLLBACK').catch(ignore);
    throw error;
  }
  isOpen = false;
  if ((await connection.script('COMMIT')) !== 'COMMIT') {
    throw new Error('The transaction was rolled back, because one of its queries failed.');
  }
  return result;
}
