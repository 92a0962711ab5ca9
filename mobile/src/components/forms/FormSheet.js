import { useFormState } from 'react-hook-form';
import { Sheet } from '../overlays/Sheet';
import { FormNotice, SubmitButton } from './FormActions';
import { EnterContext } from './TextField';
import { useSchemaForm } from './useSchemaForm';

/**
 * A small form in a sheet; `children(form)` draws its fields. It closes once `onSubmit(values)`
 * resolves, unless to false, and stays open with the failure if that throws. `edits` is for a
 * stored record, as in `useSchemaForm`.
 */
export function FormSheet({
  schema,
  defaults,
  edits,
  onSubmit,
  submitLabel,
  submitHint,
  disabled,
  destructive,
  onClose,
  actions,
  children,
  ...sheet
}) {
  const form = useSchemaForm(schema, defaults, edits);
  const { isDirty } = useFormState({ control: form.control });

  async function save(values) {
    if ((await onSubmit(values)) !== false) onClose();
  }
  const footer = (
    <>
      <FormNotice form={form} />
      <SubmitButton
        form={form}
        onSubmit={save}
        label={submitLabel}
        hint={submitHint}
        disabled={disabled}
        tone={destructive ? 'red' : 'primary'}
      />
      {actions}
    </>
  );
  return (
    <Sheet dirty={isDirty} footer={footer} onClose={onClose} {...sheet}>
      <EnterContext value={form.submit(save)}>{children(form)}</EnterContext>
    </Sheet>
  );
}
