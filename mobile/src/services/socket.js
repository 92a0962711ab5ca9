import { SECOND } from '#domain/time.js';
import { hearServerTime } from '../state/serverClock';
import { useSession } from '../state/session';
import { renewToken } from './api';
import { apiUrl } from './http';

const TOKEN_REFUSED = 4401;
const CONNECT_TIMEOUT = 15 * SECOND;
const PING_EVERY = 8 * SECOND;
const PONG_TIMEOUT = 7 * SECOND;
const LONGEST_BACKOFF = 15 * SECOND;

// The random share keeps phones from all returning at once after the server restarts.
const backoff = (failures) =>
  Math.min(SECOND * 2 ** failures, LONGEST_BACKOFF) * (0.5 + Math.random() / 2);

/** Holds a socket open until `close()`. A dead one is found by its heartbeat and replaced. */
export function openSocket({ onReady, onEvent, onDown }) {
  let socket = null;
  let timer;
  let failures = 0;
  let pingSentAt;

  function after(delay, task) {
    clearTimeout(timer);
    timer = setTimeout(task, delay);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
    onDown();
  }

  function retryLater() {
    close();
    after(backoff(failures++), connect);
  }

  function ping() {
    pingSentAt = performance.now();
    socket.send(JSON.stringify({ type: 'ping' }));
    after(PONG_TIMEOUT, retryLater);
  }

  function receive(message) {
    if (message.type === 'ready') {
      failures = 0;
      after(PING_EVERY, ping);
      onReady();
    } else if (message.type === 'pong') {
      hearServerTime(message.now, pingSentAt);
      after(PING_EVERY, ping);
    } else {
      onEvent(message);
    }
  }

  function connect() {
    close();
    let token;
    socket = new WebSocket(apiUrl('/ws').replace(/^http/, 'ws'));
    socket.onopen = () => {
      token = useSession.getState().accessToken;
      socket.send(JSON.stringify({ token }));
    };
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      retryLater();
      // If the refresh gets no answer, the next attempt is refused too and asks again.
      if (code === TOKEN_REFUSED) renewToken(token).catch(() => {});
    };
    after(CONNECT_TIMEOUT, retryLater);
  }

  connect();
  return { close, retryLater, reconnect: connect };
}
