/** A share in whole percent. Only all of it reads as 100, and only none of it as 0. */
export function wholePercent(part, whole) {
  if (part === 0) return 0;
  return part === whole ? 100 : Math.min(99, Math.max(1, Math.round((100 * part) / whole)));
}
