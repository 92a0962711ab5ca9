import { WebSocket, WebSocketServer } from 'ws';
import { Refusal } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { SECOND } from '#domain/time.js';
import { CLOSE, Hub } from './hub.js';

const SIGN_IN_WITHIN = 10 * SECOND;
const SWEEP_EVERY = 60 * SECOND;

export async function serveSockets(app, httpServer) {
  const hub = new Hub();
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/api/ws',
    maxPayload: LIMITS.socketMessageBytes,
  });
  const lifeSigns = new WeakMap();
  const notSignedIn = new Set();
  let isListening = true;

  const closeAll = (code) => sockets.clients.forEach((socket) => socket.close(code));

  async function signIn(socket, token) {
    let viewer;
    let changesSeen;
    while (changesSeen !== hub.accessChanges) {
      changesSeen = hub.accessChanges;
      viewer = await app.admission.admitUser(token);
    }
    if (!isListening) socket.close(CLOSE.tryAgain);
    if (socket.readyState !== WebSocket.OPEN) return;
    notSignedIn.delete(socket);
    hub.add({ socket, viewer });
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  /** A user's socket signs in at once, so the one that has waited longest makes room. */
  function awaitSignIn(socket) {
    notSignedIn.add(socket);
    socket.once('close', () => notSignedIn.delete(socket));
    if (notSignedIn.size <= LIMITS.socketsNotSignedIn) return;
    const [oldest] = notSignedIn;
    notSignedIn.delete(oldest);
    oldest.terminate();
  }

  function accept(socket) {
    awaitSignIn(socket);
    const life = { answered: true, messages: 0 };
    lifeSigns.set(socket, life);
    const impatience = setTimeout(() => socket.close(CLOSE.policy), SIGN_IN_WITHIN);
    let isFirst = true;

    async function onMessage(data) {
      life.messages += 1;
      if (life.messages > LIMITS.socketMessagesPerMinute) return socket.close(CLOSE.policy);
      const message = JSON.parse(data);
      if (isFirst) {
        isFirst = false;
        clearTimeout(impatience);
        return signIn(socket, message?.token);
      }
      if (message?.type !== 'ping') return undefined;
      return socket.send(JSON.stringify({ type: 'pong', now: app.clock.now() }));
    }

    socket.on('message', (data) => onMessage(data).catch((e) => socket.close(closeCodeFor(e))));
    socket.on('pong', () => (life.answered = true));
    socket.on('close', () => clearTimeout(impatience));
    socket.on('error', () => socket.close(CLOSE.policy));
  }

  function sweep() {
    for (const socket of sockets.clients) {
      const life = lifeSigns.get(socket);
      if (life.answered) socket.ping();
      else socket.terminate();
      Object.assign(life, { answered: false, messages: 0 });
    }
  }

  await app.channel.subscribe({
    onEvents: (events) => hub.deliver(events),
    // Events are being missed, so every phone must reconnect and fetch again.
    onLost() {
      isListening = false;
      closeAll(CLOSE.tryAgain);
    },
    onBack() {
      isListening = true;
      hub.accessChanges += 1;
    },
  });
  httpServer.on('upgrade', (req, stream, head) => sockets.handleUpgrade(req, stream, head, accept));
  const sweeper = setInterval(sweep, SWEEP_EVERY).unref();

  return {
    close() {
      clearInterval(sweeper);
      sockets.close();
      closeAll(CLOSE.goingAway);
    },
    terminate: () => sockets.clients.forEach((socket) => socket.terminate()),
  };
}

function closeCodeFor(error) {
  if (error instanceof Refusal && error.status === 401) return CLOSE.signedOut;
  return error instanceof SyntaxError ? CLOSE.policy : CLOSE.tryAgain;
}
