/** A fault that the operator can mend. Commands print its message as one line and exit with 1. */
export class StartupError extends Error {
  name = 'StartupError';
}
