import { clockUrgency } from '#domain/quoting.js';
import { msBetween, SECOND } from '#domain/time.js';
import { useNow } from '../../../hooks';

const TONES = { calm: 'primary', amber: 'amber', red: 'red' };

/** Time left by the server's clock. It looks twice a second, so that no second is skipped. */
export function useCountdown(until) {
  const msLeft = Math.max(0, msBetween(useNow(SECOND / 2), until));
  const urgency = clockUrgency(msLeft);
  return { msLeft, urgency, tone: TONES[urgency] };
}
