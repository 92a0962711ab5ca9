import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { TapShield } from '../basics/tapShield';
import { ConfirmDialog } from './confirm';
import { Toast } from './toast';

let lastId = 0;
const nextId = () => ++lastId;

const useWindows = create(() => ({ ids: [] }));

export const hasOpenSheet = () => useWindows.getState().ids.length > 1;

/** An open sheet is a window of its own that covers the app's. True for the newest window. */
export function useIsTopWindow() {
  // Numbered at the first render, which reaches a parent before its child, as effects do not.
  const [id] = useState(nextId);
  useEffect(() => {
    useWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useWindows.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useWindows(({ ids }) => ids.every((other) => other <= id));
}

/** Drawn by the top window only, where they can be seen. */
export const Overlays = ({ overSheet = false }) => (
  <>
    <Toast atTop={overSheet} />
    <ConfirmDialog />
    <TapShield />
  </>
);
