/** A database error's message and detail can quote the row, so only its code and place are kept. */
export const loggable = (error) => ({
  name: error.name,
  code: error.code,
  constraint: error.constraint,
  message: error.severity ? undefined : error.message,
  at: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
});
