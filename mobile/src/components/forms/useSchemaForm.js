import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { refusalOfIssue } from '#domain/schemas/validate.js';
import { useSurvivesAccessChange } from '../../state/typing';
import { changesOf, differencesIn, typedOver } from './edits';

/** Where a failure goes when no field on the screen is its cause. */
export const WHOLE_FORM = 'wholeForm';

/** A refusal of 'pickup.placeId' belongs to the field 'pickup'. */
const ownerOf = (path, shownFields) =>
  [...shownFields].find((name) => `${path}.`.startsWith(`${name}.`)) ?? WHOLE_FORM;

// Of an issue, zodResolver keeps only the message. So that holds the params too, which an error's
// sentence and suggestion need.
const messageOf = ({ code = 'internal', params }) => JSON.stringify({ code, params });

/** The `{code, params}` of one of a form's errors. */
export const failureOf = (fieldError) => fieldError?.message && JSON.parse(fieldError.message);

/** The same rules, with each issue moved to the field that will show it. */
const forShownFields = (schema, shownFields) =>
  z.unknown().transform((values, context) => {
    const { data, error } = schema.safeParse(values);
    for (const refusal of error?.issues.map(refusalOfIssue) ?? []) {
      context.addIssue({
        path: [ownerOf(refusal.field, shownFields)],
        message: messageOf(refusal),
      });
    }
    return data;
  });

/**
 * react-hook-form on one of the schemas that the server uses too. `form.submit(save)` gives a press
 * handler that calls `save(cleanValues)`. If that throws, the failure shows beside its field or in
 * the FormNotice, and what was typed stays.
 *
 * With `edits` (see edits.js) it starts from a stored record, and `save` gets only what changed.
 * If a colleague saved first, the form takes in those changes and says what they were; the next
 * save then goes through. `form.record` is the copy that the form stands on.
 */
export function useSchemaForm(schema, defaults, edits) {
  const [shownFields] = useState(() => new Set());
  const [record, setRecord] = useState(edits?.record);
  const resolver = zodResolver(forShownFields(schema, shownFields));
  const form = useForm({ defaultValues: record ? edits.valuesOf(record) : defaults, resolver });
  useSurvivesAccessChange(useFormState({ control: form.control }).isDirty);

  async function saveChanges(save, clean, edit) {
    try {
      await save(changesOf(edit, form.getValues(), clean));
    } catch (failure) {
      const current = failure.code === 'changed_meanwhile' && failure.params?.current;
      if (!current) throw failure;
      const values = typedOver(current, edit, form.getValues(), [...shownFields]);
      setRecord(current);
      form.reset(edit.valuesOf(current), { keepFieldsRef: true });
      form.reset(values, { keepFieldsRef: true, keepDefaultValues: true });
      throw Object.assign(failure, { params: { differences: differencesIn(current, edit) } });
    }
  }

  const submit = (save) =>
    form.handleSubmit(async (values) => {
      try {
        await (record ? saveChanges(save, values, { ...edits, record }) : save(values));
      } catch (failure) {
        if (!failure.code) console.error(failure);
        const error = { message: messageOf(failure) };
        form.setError(ownerOf(failure.field, shownFields), error, { shouldFocus: true });
      }
    });

  /** Sets a field as the user would: it counts as unsaved, and an error that it mends goes. */
  const fill = (name, value) =>
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });

  return { ...form, record, shownFields, submit, fill };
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
  return { ...field, error: failureOf(fieldState.error) };
}
