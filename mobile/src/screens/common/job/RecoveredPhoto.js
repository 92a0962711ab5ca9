import { useEffect, useState } from 'react';
import { takeAwaitedPhoto } from '../../../services/awaitedPhoto';
import { toastFailure } from '../toastFailure';
import { AddPaperSheet } from './AddPaperSheet';

/** Carries on with a paper whose photo was taken while the system had closed the app. */
export function RecoveredPhoto() {
  const [recovered, setRecovered] = useState(null);
  useEffect(() => void takeAwaitedPhoto().then(setRecovered, toastFailure), []);
  return recovered && <AddPaperSheet {...recovered} onClose={() => setRecovered(null)} />;
}
