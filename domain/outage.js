import { closesAt } from './requests.js';
import { earliest, later, latest, MINUTE, msBetween, toInstant } from './time.js';

/** An outage moves a close that falls in it, or of whose `lastStretch` it took more than `mostLost`. */
export const OUTAGE = { lastStretch: 5 * MINUTE, mostLost: MINUTE, timeGiven: 10 * MINUTE };

export const EVER = toInstant(0);

/** The gaps before and between the spans `{ from, to }` in which some server was up, in order. */
export function outagesBetween(spans) {
  const outages = [];
  let upUntil = EVER;
  for (const { from, to } of [...spans].sort((a, b) => msBetween(b.from, a.from))) {
    if (from > upUntil) outages.push({ from: upUntil, to: from });
    upUntil = latest(upUntil, from, to);
  }
  return outages;
}

function timeLost(outages, from, to) {
  const overlapOf = (outage) => msBetween(latest(outage.from, from), earliest(outage.to, to));
  return outages.reduce((total, outage) => total + Math.max(0, overlapOf(outage)), 0);
}

/** When an open request closes, given that an outage must not decide it. */
export const closeAfterOutages = (request, outages) =>
  outages.reduce((close, { from, to }, index) => {
    const lastStretchFrom = latest(later(close, -OUTAGE.lastStretch), request.publishedAt);
    const lost = timeLost(outages.slice(0, index + 1), lastStretchFrom, close);
    const isSpoiled = (from < close && close <= to) || lost > OUTAGE.mostLost;
    return isSpoiled ? later(to, OUTAGE.timeGiven) : close;
  }, closesAt(request));
