const LOOKS = {
  open: { tone: 'info', icon: 'timer-sand' },
  won: { tone: 'good', icon: 'trophy-outline' },
  allotted: { tone: 'good', icon: 'trophy-outline' },
  lost: { tone: 'neutral', icon: 'flag-checkered' },
  set_aside: { tone: 'amber', icon: 'alert-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
  declined: { tone: 'neutral', icon: 'hand-back-left-outline' },
  missed: { tone: 'neutral', icon: 'clock-remove-outline' },
  backed_out: { tone: 'red', icon: 'exit-run' },
  taken_back: { tone: 'red', icon: 'arrow-u-left-top' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

/** A status pill's props for how an invitation stands or ended. */
export const outcomeStatus = (outcome, t) => ({
  label: t(`outcome.labels.${outcome}`),
  ...LOOKS[outcome],
});
