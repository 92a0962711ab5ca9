/** A control's options, each labelled by the sentence `group.value`. */
export const optionsOf = (t, group, values) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`) }));

/** The same for a list's filter, with "All" first. */
export const filterOptionsOf = (t, group, values) => [
  { value: '', label: t('common.all') },
  ...optionsOf(t, group, values),
];

/** One-tap reasons, then one in the user's own words. */
export const reasonsOf = (t, group, values) => [
  ...optionsOf(t, group, values),
  { value: 'other', label: t('inbox.declineReasons.other'), needsNote: true },
];

/** Each whole number from `least` to `most`. */
export const countOptions = (least, most) =>
  Array.from({ length: most - least + 1 }, (_, at) => ({
    value: least + at,
    label: `${least + at}`,
  }));
