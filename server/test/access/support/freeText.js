import { LIMITS } from '#domain/limits.js';
import { routes } from '../../../routes.js';
import { fieldsOf, nameOf } from './routes.js';

/** The paths of the fields in which people write freely. Names and addresses are not among them. */
function freeTextIn(fields = {}) {
  return Object.entries(fields).flatMap(([name, schema]) =>
    (schema.anyOf ?? [schema]).flatMap(({ properties, maxLength }) => {
      if (properties) return freeTextIn(properties).map((path) => [name, ...path]);
      const isFree = maxLength >= LIMITS.noteLength || name === 'reference';
      return isFree && name !== 'pushToken' ? [[name]] : [];
    }),
  );
}

const valueAt = (body, path) =>
  body instanceof FormData ? body.get(path[0]) : path.reduce((part, name) => part?.[name], body);

/** Each free text of each write, and whether one of the `sent` calls gave it a value that `fits`. */
export const freeTextsIn = (sent, fits) =>
  routes
    .filter(({ method }) => method !== 'GET')
    .flatMap((route) => {
      const pattern = new RegExp(`^${nameOf(route).replace(':id', '[^/]+')}$`);
      const calls = sent.filter((call) => pattern.test(nameOf(call)));
      return freeTextIn(fieldsOf(route)).map((path) => ({
        name: `${nameOf(route)} ${path.join('.')}`,
        wasSent: calls.some(({ body }) => fits(valueAt(body, path))),
      }));
    });
