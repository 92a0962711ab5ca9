import { useState } from 'react';

/** The value, or while it is being fetched again under another filter, the one before. */
export function useLastKnown(value) {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}
