import { subtract, sum } from './money.js';

// A job's cost is what its transporter spends on it. No shipper ever sees it.

export const COST_PARTS = ['hire', 'diesel', 'other'];
export const MARGIN_GROUPS = ['job', 'route', 'shipper'];

export const NO_COST = { hire: null, diesel: null, other: null, spent: null, revision: 0 };

/** Null until a part is given, since a job with no cost noted has no margin rather than all of it. */
export function spentOn(cost) {
  const parts = COST_PARTS.map((part) => cost[part]).filter(Boolean);
  return parts.length > 0 ? sum(parts) : null;
}

export const marginOf = ({ earned, spent }) => spent && subtract(earned, spent);
