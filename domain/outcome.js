export const OUTCOMES = [
  'open',
  'won',
  'lost',
  'set_aside',
  'withdrawn',
  'declined',
  'missed',
  'backed_out',
  'taken_back',
  'cancelled',
];

/** How an invitation stands or ended. `award` is this transporter's latest, if it has had one. */
export function outcomeOf(request, { invitation, quote }, award) {
  if (award && award.quoteId === quote.id) return award.endKind ?? 'won';
  if (['lost', 'allotted'].includes(quote?.status)) return quote.status;
  if (invitation.declineReason) return 'declined';
  if (request.state === 'cancelled') return 'cancelled';
  const isAsked = request.state === 'open' && !invitation.isLeftOut;
  if (!quote || quote.outdated) return isAsked ? 'open' : 'missed';
  return quote.status === 'active' ? 'open' : quote.status;
}

/** A quote that was priced on another load, or followed by "Can't do", is no longer an offer. */
export const isVoid = (quote, outcome) => quote.outdated || outcome === 'declined';

/**
 * What became of one of a transporter's quotes. Its stored status is that of the last award, so
 * the latest quote takes the invitation's outcome if the award or the load has ended since.
 */
export function fateOf(quote, { isLatest, outcome }) {
  if (quote.status === 'set_aside') return quote.status;
  if (quote.outdated) return 'outdated';
  const hasEnded = ['cancelled', 'taken_back', 'backed_out'].includes(outcome);
  return isLatest && hasEnded ? outcome : quote.status;
}

/** Why a closed request would have nothing to award. `award` is its latest. */
export function whyNoQuote({ state, lastTurn }, award) {
  if (state !== 'closed') return undefined;
  return award?.endKind ?? (lastTurn > 0 ? 'none_left' : 'none_sent');
}
