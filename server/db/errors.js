const DEADLOCK = '40P01';
const SERIALIZATION_FAILURE = '40001';
const UNIQUE_VIOLATION = '23505';

// Connection exceptions, shutdown and start-up, too many connections, a session ended for idling.
const SESSION_ENDED = /^(08(?!P01)|57P0|53300|25P03)/;

/** Stands for any failure to reach the database that is not an answer from it. */
export class ConnectionError extends Error {
  name = 'ConnectionError';
}

/** The connection was lost or refused. A commit that was under way may or may not have happened. */
export const isUnavailable = (error) =>
  error instanceof ConnectionError || SESSION_ENDED.test(error?.code);

/** The transaction lost a race and was rolled back, so running it again is safe. */
export const isRetryable = (error) =>
  [DEADLOCK, SERIALIZATION_FAILURE, UNIQUE_VIOLATION].includes(error?.code);
