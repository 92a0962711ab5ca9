// Sooner than anyone reacts to a new screen.
const DELAY_MS = 200;

/** For an effect's chores that must not hold up the screen. Gives the way to call it off. */
export function afterDrawing(task) {
  const timer = setTimeout(task, DELAY_MS);
  return () => clearTimeout(timer);
}
