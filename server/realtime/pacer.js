const UNNOTICED_MS = 50;

// The more bids came since the last sending, the longer the rest. A quiet server sends at once. A
// saturated one spends at most a tenth of its time here, and its phones skip outdated ranks.
const restAfter = (sendingMs, bids) =>
  Math.min(sendingMs * (1 + bids), Math.max(sendingMs * 9, UNNOTICED_MS));

/** Holds events that a newer one of the same kind makes worthless, and sends only the newest. */
export class Pacer {
  #held = new Map();
  #isResting = false;
  #send;
  #bids = 0;

  constructor(send) {
    this.#send = send;
  }

  hold(client, event) {
    if (!this.#held.has(client)) this.#held.set(client, new Map());
    this.#held.get(client).set(event.type + event.requestId, event);
  }

  /** What is held for that client goes first, so that events keep their order. */
  sendNow(client, event) {
    const held = this.#held.get(client);
    this.#held.delete(client);
    held?.delete(event.type + event.requestId);
    for (const earlier of held?.values() ?? []) this.#send(client, earlier);
    this.#send(client, event);
  }

  release(newBids = 0) {
    this.#bids += newBids;
    if (this.#isResting || this.#held.size === 0) return;
    const startedAt = performance.now();
    for (const [client, events] of this.#held) {
      for (const event of events.values()) this.#send(client, event);
    }
    this.#held.clear();
    this.#isResting = true;
    const rest = restAfter(performance.now() - startedAt, this.#bids);
    this.#bids = 0;
    setTimeout(() => {
      this.#isResting = false;
      this.release();
    }, rest);
  }
}
