/** One-tap reasons from the sentences under `group`, then one in the user's own words. */
export const reasonsOf = (t, group, names) => [
  ...names.map((name) => ({ value: name, label: t(`${group}.${name}`) })),
  { value: 'other', label: t('inbox.declineReasons.other'), needsNote: true },
];
