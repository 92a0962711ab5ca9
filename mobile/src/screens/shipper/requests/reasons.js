/** A ReasonSheet's one-tap reasons, from the sentences under a key, and a last one in own words. */
export const reasonsUnder = (key, t) => [
  ...Object.entries(t(key, { returnObjects: true })).map(([value, label]) => ({ value, label })),
  { value: 'other', label: t('inbox.declineReasons.other'), needsNote: true },
];
