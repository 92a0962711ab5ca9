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
  if (quote?.status === 'lost') return 'lost';
  if (invitation.declineReason) return 'declined';
  if (request.state === 'cancelled') return 'cancelled';
  if (!quote || quote.outdated) return request.state === 'open' ? 'open' : 'missed';
  return quote.status === 'active' ? 'open' : quote.status;
}
