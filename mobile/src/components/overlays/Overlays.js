import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './confirm';
import { Toast } from './toast';

const useLayers = create(() => ({ layers: [] }));

/**
 * The dialog and the toast. An open sheet is a window of its own that covers the app's, so each
 * window has one of these, and only the newest draws.
 */
export function Overlays() {
  const id = useId();
  const isTop = useLayers(({ layers }) => layers[layers.length - 1] === id);
  useEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () =>
      useLayers.setState(({ layers }) => ({ layers: layers.filter((other) => other !== id) }));
  }, [id]);
  if (!isTop) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
