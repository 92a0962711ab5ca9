import { nothing } from '#domain/schemas/fields.js';

/**
 * What every service receives. A `plain` route's has only the first four.
 * @typedef {object} Context
 * @property {object} app The server's parts: `config`, `db`, `clock`, `write` and so on.
 * @property {object} [viewer] The caller, with `id`, `companyId`, `role` and `canSeePrices`.
 * @property {string} [id] The path's `:id`.
 * @property {object} input The query or body, cleaned by the route's schema.
 * @property {{ query: Function }} tx The transaction. A service never uses `app.db` inside it.
 * @property {string} now The one instant of this call.
 * @property {import('../writes/unit.js').Unit} [unit] In a write: stages rows, audit and events.
 * @property {import('../writes/tender.js').EditableTender} [tender] In a write `about` a request.
 * @property {Function} [adopt] In a write: makes another locked or new tender editable.
 * @property {*} [prepared] What the action's `prepare` read for its batch.
 */

/**
 * A route is data, from which the router, the OpenAPI file and the access tests are all made.
 *
 * - `summary`: one line for the API reference.
 * - `permission`: a name from domain/access.js, or `'public'` for no token.
 * - `input`: the zod schema of the query (reads) or the body (writes).
 * - `run(context)`: gives the record. See writes/writer.js for a write's options.
 * - `view(viewer, record)`: the allow-list that the record passes through. A read that gives a
 *   file has `download: true`, and its view gives `{ type, name, content }`, or a `path`
 *   for the content.
 * - `upload`: for a write that takes a file; see middleware/upload.js.
 * - `heavy`: `true`, or a test of the input, for a read that grows with history. It gives way to
 *   other calls between its queries, so it is no snapshot. See db/slices.js.
 * - `inTime`: for a write on `/requests/:id` that counts if it arrived before the close. Its
 *   `context.now` is when it arrived, and the close waits for it.
 * - `inParts(command)`: for a write too long for one transaction. It makes several, the last with
 *   the command itself.
 * - `about`: for a write on a request, the table that the path's `:id` is in. That request is
 *   locked, and is `context.tender`.
 */
function declare(kind, line, options) {
  const [method, path] = line.split(' ');
  if (!options.permission || !options.view || !options.summary) {
    throw new TypeError(`${line} must declare its summary, permission and view`);
  }
  return { kind, method, path, input: nothing, ...options };
}

export const read = (line, options) => declare('read', line, options);
export const write = (line, options) => declare('write', line, options);

/** Runs outside any transaction, for routes that need no database or that call out. */
export const plain = (line, options) => declare('plain', line, options);
