import pg from 'pg';

import { ConnectionError } from './errors.js';

/** Queries are sent without waiting for earlier answers, and values come back as text. */
export const CLIENT_OPTIONS = { pipeline: true, types: { getTypeParser: () => (text) => text } };

export function throwAsConnectionError(error) {
  throw new ConnectionError(error.message || error.code, { cause: error });
}

function throwQueryError(error) {
  if (error instanceof pg.DatabaseError) throw error;
  throwAsConnectionError(error);
}

/** What `runTransaction` needs of a pg client, on either engine. */
export function connectionOf(client, statementFor) {
  // Queries issued in one turn of the event loop leave in one packet.
  function send(query) {
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query(query);
  }
  return {
    query(text, values = []) {
      const { name, toRows } = statementFor(text);
      return send({ name, text, values, rowMode: 'array' }).then(
        ({ fields, rows }) => toRows(fields, rows),
        throwQueryError,
      );
    },
    script: (text) => send(text).then(({ command }) => command, throwQueryError),
  };
}
