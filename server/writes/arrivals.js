/** The calls that count by when they arrived, and that this process has not yet decided. */
export function createArrivals(clock) {
  const underWay = new Set();
  return {
    /** Runs `decide(arrivedAt)`. Until it ends, no process closes that request as of a later time. */
    async track(requestId, decide) {
      const arrival = { requestId, at: clock.now() };
      underWay.add(arrival);
      try {
        return await decide(arrival.at);
      } finally {
        underWay.delete(arrival);
      }
    },

    /** When the first of them arrived, by request. */
    earliest() {
      const byRequest = {};
      for (const { requestId, at } of underWay) byRequest[requestId] ??= at;
      return byRequest;
    },
  };
}
