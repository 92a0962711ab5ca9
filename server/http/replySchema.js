import { AMOUNT, holdsList, typeOfField } from '../views/fieldTypes.js';

const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'].flat() });

/**
 * The JSON Schema of what a view can show. No field is required, since what a viewer may not see
 * is absent. A view that picks its fields by the record, as the audit log's does, is any object.
 */
export function replySchemaOf({ groups }) {
  if (!groups) return { type: 'object' };
  const plain = ({ name, isAmount }) => [name, orNull(isAmount ? AMOUNT : typeOfField(name))];
  function holding([name, view]) {
    const record = replySchemaOf(view);
    return [name, orNull(holdsList(name) ? { type: 'array', items: record } : record)];
  }
  const properties = groups.flatMap(({ fields, nested }) => [
    ...fields.map(plain),
    ...nested.map(holding),
  ]);
  return { type: 'object', properties: Object.fromEntries(properties) };
}
