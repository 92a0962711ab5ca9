import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createApiClient } from '../../http/apiClient.js';

const EVENT_WAIT_MS = 10_000;

/** An API client that can also read a whole list and open a socket. */
export function createClient(url, session) {
  const client = createApiClient(url, session);

  /** Every item of a list, page after page. */
  client.all = async (path) => {
    const items = [];
    const join = path.includes('?') ? '&' : '?';
    for (let cursor = ''; cursor !== null;) {
      const page = await client.get(`${path}${join}cursor=${encodeURIComponent(cursor)}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  };

  client.connect = () => connect(url, client.accessToken);
  return client;
}

/** The same person, calling another server. */
export const callingAt = (url, { accessToken, companyId, user }) =>
  createClient(url, { accessToken, companyId, user });

/** A signed-in socket. `events` holds all that came; `next` waits for one not yet taken. */
async function connect(url, token) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/api/ws`);
  const events = [];
  const taken = new Set();
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.once('close', resolve));

  async function next(type, isWanted = () => true) {
    const signal = AbortSignal.timeout(EVENT_WAIT_MS);
    for (;;) {
      const event = events.find((one) => one.type === type && !taken.has(one) && isWanted(one));
      if (event) {
        taken.add(event);
        return event;
      }
      assert.ok(
        socket.readyState !== WebSocket.CLOSED,
        `The socket closed before any ${type} event`,
      );
      const message = once(socket, 'message', { signal });
      await Promise.race([message, closed]).catch(() => assert.fail(`No ${type} event came`));
    }
  }

  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await next('ready');
  return { socket, events, next, closed };
}

/** Asserts that a call is refused with that code, and any other details given. */
export const refused = (call, code, details) => assert.rejects(call, { code, ...details });
