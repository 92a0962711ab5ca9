import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** A status changes the buttons under the thumb, so they rest until a double tap has passed. */
export function useRest() {
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  return [isResting, () => setIsResting(true)];
}
