/**
 * Replaces WebSocket for the calling suite with one that plays scripted events. Gives the list of
 * sockets that the app has opened in the current test, oldest first.
 */
export function installFakeSocket() {
  const sockets = [];

  class FakeSocket {
    sent = [];
    isClosed = false;

    constructor() {
      sockets.push(this);
    }

    send(text) {
      this.sent.push(JSON.parse(text));
    }

    close() {
      this.isClosed = true;
    }

    /** Opens, takes the app's token and answers as the server would. */
    accept() {
      this.onopen();
      this.play({ type: 'ready' });
    }

    play(...events) {
      for (const event of events) this.onmessage({ data: JSON.stringify(event) });
    }

    drop(code = 1006) {
      this.onclose({ code });
    }
  }

  const RealSocket = globalThis.WebSocket;
  beforeEach(() => {
    sockets.length = 0;
    globalThis.WebSocket = FakeSocket;
  });
  afterAll(() => {
    globalThis.WebSocket = RealSocket;
  });
  return sockets;
}
