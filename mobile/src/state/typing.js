import { useEffect, useState } from 'react';
import { create } from 'zustand';

// A change of access mounts every screen afresh. While a form has been typed in, that waits, and
// `heldKey` is the access key under which the screens stay mounted.
const useTyping = create(() => ({ forms: 0, heldKey: null }));

function noteForm() {
  useTyping.setState(({ forms }) => ({ forms: forms + 1 }));
  return () =>
    useTyping.setState(({ forms, heldKey }) => ({
      forms: forms - 1,
      heldKey: forms > 1 ? heldKey : null,
    }));
}

/** From the first change until the form closes, so that emptying a field does not close it. */
export function useSurvivesAccessChange(isDirty) {
  const [wasTypedIn, setTypedIn] = useState(false);
  if (isDirty && !wasTypedIn) setTypedIn(true);
  useEffect(() => (wasTypedIn ? noteForm() : undefined), [wasTypedIn]);
}

/** Keeps the screens mounted if anything is typed, and says whether it did. */
export function holdScreens(accessKey) {
  const { forms, heldKey } = useTyping.getState();
  if (forms > 0) useTyping.setState({ heldKey: heldKey ?? accessKey });
  return forms > 0;
}

export const releaseScreens = () => useTyping.setState({ heldKey: null });

export const useHeldKey = () => useTyping(({ heldKey }) => heldKey);
