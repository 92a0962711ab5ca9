import { useState } from 'react';
import { Chips, isChosen, Segmented } from '../controls/Choices';
import { FieldButton } from '../controls/FieldButton';
import { PickerSheet } from '../overlays/PickerSheet';
import { Field } from './Field';
import { useField } from './useSchemaForm';

/** A few options in view: chips, or one `segmented` row. */
export function ChoiceField({ form, name, label, hideLabel, hint, segmented = false, ...choice }) {
  const { value, onChange, error } = useField(form, name);
  const Control = segmented ? Segmented : Chips;
  return (
    <Field label={hideLabel ? null : label} hint={hint} error={error}>
      <Control label={label} value={value} onChange={onChange} {...choice} />
    </Field>
  );
}

/** A field that opens a PickerSheet, whose props it takes. `text` names a value not in `options`. */
export function Picker({ label, hint, error, text, placeholder, grow, ref, ...picker }) {
  const [open, setOpen] = useState(false);
  const chosen = (picker.options ?? []).filter((option) => isChosen(option, picker));
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <FieldButton
        ref={ref}
        label={label}
        text={text ?? chosen.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet title={label} onClose={() => setOpen(false)} {...picker} />}
    </Field>
  );
}

/** A Picker bound to a form. `onPick(option)` is for filling other fields from the choice. */
export function PickerField({ form, name, onPick, ...picker }) {
  const { value, onChange, ref, error } = useField(form, name);
  function change(next, option) {
    onChange(next);
    onPick?.(option);
  }
  return <Picker ref={ref} value={value} error={error} onChange={change} {...picker} />;
}
