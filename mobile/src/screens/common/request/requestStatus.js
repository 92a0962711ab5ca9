const TONES = {
  draft: 'neutral',
  open: 'info',
  closed: 'amber',
  awarded: 'primary',
  in_transit: 'info',
  delivered: 'good',
  cancelled: 'neutral',
};

/** A status pill's props. */
export function requestStatus({ state, live, tripStatus }, t) {
  if (live) return { label: t('load.live'), tone: 'red', icon: 'gavel' };
  if (tripStatus === 'delayed') return { label: t('trip.status.delayed'), tone: 'amber' };
  return { label: t(`load.states.${state}`), tone: TONES[state] };
}
