/** Sets a field as the user would: it counts as unsaved, and an error that it mends goes. */
export const fill = (form, name, value) =>
  form.setValue(name, value, {
    shouldDirty: true,
    shouldValidate: form.getFieldState(name).invalid,
  });
