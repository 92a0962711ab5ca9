import assert from 'node:assert/strict';
import { z } from 'zod';
import { replySchemaOf } from '../../../http/replySchema.js';
import { paperForm } from '../../support/world.js';

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** The JSON Schema of each field of a route's query or body. */
export const fieldsOf = ({ input }) =>
  z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }).properties;

/** A query or a form holds only text, and a list is its name given several times. */
export const asPairs = (input) =>
  Object.entries(input).flatMap(([name, value]) =>
    [value ?? []]
      .flat()
      .map((one) => [name, typeof one === 'object' ? JSON.stringify(one) : `${one}`]),
  );

export function pathOf(route, { id, input = {} }) {
  const query = route.method === 'GET' ? String(new URLSearchParams(asPairs(input))) : '';
  return route.path.replace(':id', id) + (query && `?${query}`);
}

function bodyOf(route, { input = {}, file }) {
  if (route.method === 'GET') return undefined;
  if (!route.upload) return input;
  const form = paperForm({}, file);
  for (const [name, value] of asPairs(input)) form.append(name, value);
  return form;
}

const replyCheckers = new Map();

function assertFitsItsSchema(route, body) {
  if (!replyCheckers.has(route))
    replyCheckers.set(route, z.fromJSONSchema(replySchemaOf(route.view)));
  const { error } = replyCheckers.get(route).safeParse(body);
  assert.ok(
    !error,
    `${nameOf(route)} is not as the API describes it: ${error && z.prettifyError(error)}`,
  );
}

/** Makes a call, `{ id?, input?, file? }`, on a declared route, and gives `{ status, body }`. */
export async function send(client, route, call, headers) {
  const path = pathOf(route, call);
  const { status, body } = await client.call(route.method, path, bodyOf(route, call), headers);
  if (status === 200 && !route.download) assertFitsItsSchema(route, body);
  return { status, body };
}
