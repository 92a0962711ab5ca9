// After sending for 1 ms, rest for this many. A quiet server sends at once; a busy one spends at
// most a tenth of its time here, and its phones skip ranks that are already out of date.
const REST_PER_MS_SENDING = 9;

/** Holds events that a newer one of the same kind makes worthless, and sends only the newest. */
export class Pacer {
  #held = new Map();
  #isResting = false;
  #send;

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

  release() {
    if (this.#isResting || this.#held.size === 0) return;
    const startedAt = performance.now();
    for (const [client, events] of this.#held) {
      for (const event of events.values()) this.#send(client, event);
    }
    this.#held.clear();
    this.#isResting = true;
    const rest = (performance.now() - startedAt) * REST_PER_MS_SENDING;
    setTimeout(() => {
      this.#isResting = false;
      this.release();
    }, rest);
  }
}
