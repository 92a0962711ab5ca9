import { useEffect, useRef } from 'react';

const PAUSE_MS = 250;

/** Gives a text handler that calls `onPause(text)` once the typing pauses, or the text is cleared. */
export function useAfterPause(onPause) {
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);
  return (text) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onPause(text.trim()), text ? PAUSE_MS : 0);
  };
}
