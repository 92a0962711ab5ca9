/** Faults that the operator must mend. Each is logged when it begins, and named by `/health`. */
export function createAlerts(logger) {
  const raised = new Set();
  return {
    raise(alert, message) {
      if (!raised.has(alert)) logger.error({ alert }, message);
      raised.add(alert);
    },
    clear(alert) {
      if (raised.delete(alert)) logger.info({ alert }, 'It is mended.');
    },
    list: () => [...raised].sort(),
  };
}
