import { toNestErrors } from '@hookform/resolvers';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { refusalOfIssue } from '../../../../domain/schemas/validate.js';

/** Where a failure goes when no field on the screen is its cause. */
export const WHOLE_FORM = 'wholeForm';

/** A refusal of 'pickup.placeId' belongs to the field 'pickup'. */
const ownerOf = (path, shownFields) =>
  [...shownFields].find((name) => `${path}.`.startsWith(`${name}.`)) ?? WHOLE_FORM;

const toFieldError = ({ code = 'internal', params }) => ({ type: code, code, params });

// zodResolver would drop the params that an error's sentence and suggestion need.
const resolverFor = (schema, shownFields) => (values, _context, options) => {
  const { success, data, error } = schema.safeParse(values, { reportInput: true });
  if (success) return { values: data, errors: {} };

  const errors = {};
  for (const refusal of error.issues.map(refusalOfIssue)) {
    errors[ownerOf(refusal.field, shownFields)] ??= toFieldError(refusal);
  }
  return { values: {}, errors: toNestErrors(errors, options) };
};

/**
 * react-hook-form on one of the schemas that the server uses too. `form.submit(save)` gives a press
 * handler that calls `save(cleanValues)`. If that throws, the failure shows beside its field or in
 * the FormNotice, and what was typed stays.
 */
export function useSchemaForm(schema, defaultValues) {
  const [shownFields] = useState(() => new Set());
  const form = useForm({ defaultValues, resolver: resolverFor(schema, shownFields) });

  const submit = (save) =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (failure) {
        if (!failure.code) console.error(failure);
        form.setError(ownerOf(failure.field, shownFields), toFieldError(failure), {
          shouldFocus: true,
        });
      }
    });
  return { ...form, shownFields, submit };
}

/** Binds a control to a form: `{value, onChange, onBlur, ref, error}`. */
export function useField({ control, shownFields }, name) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);
  return { ...field, error: fieldState.error };
}
