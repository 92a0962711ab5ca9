import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './confirm';
import { Toast } from './toast';

const useWindows = create(() => ({ ids: [] }));

/** An open sheet is a window of its own that covers the app's. True for the newest window. */
export function useIsTopWindow() {
  const id = useId();
  useEffect(() => {
    useWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useWindows.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useWindows(({ ids }) => ids[ids.length - 1] === id);
}

/** Drawn by the top window only, where they can be seen. */
export const Overlays = ({ overSheet = false }) => (
  <>
    <Toast atTop={overSheet} />
    <ConfirmDialog />
  </>
);
