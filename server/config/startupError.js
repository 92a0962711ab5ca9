/** A fault that the operator can mend. Commands print its message as one line and exit with 1. */
export class StartupError extends Error {
  name = 'StartupError';
}

export class FolderLockedError extends StartupError {}

export function exitOnStartupError(error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
