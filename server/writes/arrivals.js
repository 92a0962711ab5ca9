import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_INTAKE_MS = 500;

/** The calls that count by when they arrived, and that this process has not yet decided. */
export function createArrivals(clock) {
  const underWay = new Set();
  let isConnecting = false;
  let intake;

  // Node accepts one connection in each turn of its loop. In a rush, deciding the first calls would
  // leave the last unread, and so unstamped, until after the close.
  async function takeInTheRest() {
    const until = performance.now() + LONGEST_INTAKE_MS;
    await nextTurn();
    do {
      isConnecting = false;
      await nextTurn();
    } while (isConnecting && performance.now() < until);
    intake = undefined;
  }

  return {
    noteConnection: () => (isConnecting = true),

    /** Runs `decide(arrivedAt)`. Until it ends, no process closes that request as of a later time. */
    async track(requestId, decide) {
      const arrival = { requestId, at: clock.now() };
      underWay.add(arrival);
      try {
        if (isConnecting) intake ??= takeInTheRest();
        await intake;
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
