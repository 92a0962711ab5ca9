import { hashKey } from '@tanstack/react-query';
import { get, set } from 'react-hook-form';

// A form that edits a stored record is given `edits`:
// - `record`: as the server gave it, with its `revision`.
// - `valuesOf(record)`: the form's values for it.
// - `describe(record)`: `{label: text}`, from which the user is shown what a colleague changed.
// - `always(record)`: optional, the names of values to send even if they were not touched.

const isSame = (a, b) => hashKey([a]) === hashKey([b]);

/** The clean values that differ from the record's, with its revision. An emptied one is null. */
export function changesOf({ record, valuesOf, always }, typed, clean) {
  const saved = valuesOf(record);
  const changed = Object.keys(typed).filter((name) => !isSame(typed[name], saved[name]));
  const names = [...changed, ...(always?.(record) ?? [])];
  const changes = Object.fromEntries(names.map((name) => [name, clean[name] ?? null]));
  return { ...changes, revision: record.revision };
}

/** Of a list, both sides' additions and removals hold. Of anything else, what was typed. */
function merge(was, typed, current) {
  if (!Array.isArray(typed)) return typed;
  const isRemoved = (item) => was.includes(item) && !typed.includes(item);
  const added = typed.filter((item) => !was.includes(item));
  return [...new Set([...current.filter((item) => !isRemoved(item)), ...added])];
}

/** The values of the `current` record, with the user's own changes laid over them field by field. */
export function typedOver(current, { record, valuesOf }, typed, fieldNames) {
  const was = valuesOf(record);
  const values = JSON.parse(JSON.stringify(valuesOf(current)));
  const partsOf = (name) => fieldNames.filter((field) => field.startsWith(`${name}.`));
  const names = Object.keys(typed).flatMap((name) => (partsOf(name)[0] ? partsOf(name) : name));
  for (const name of names) {
    const [before, own] = [get(was, name), get(typed, name)];
    if (!isSame(before, own)) set(values, name, merge(before, own, get(values, name)));
  }
  return values;
}

/** `[label, text]` for each part of the record that reads differently now. */
export function differencesIn(current, { record, describe }) {
  const was = describe(record);
  return Object.entries(describe(current)).filter(([label, text]) => text !== was[label]);
}
