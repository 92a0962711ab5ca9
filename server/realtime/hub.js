import { eventFor } from '../views/events.js';
import { Pacer } from './pacer.js';

export const CLOSE = { signedOut: 4401, tryAgain: 1013, policy: 1008, goingAway: 1001 };

/** This process's signed-in sockets, by company. A client is `{ socket, viewer }`. */
export class Hub {
  #byCompany = new Map();
  #pacer = new Pacer(send);
  /** Rises with each change of access, so that a sign-in racing one can be checked again. */
  accessChanges = 0;

  add(client) {
    const { companyId } = client.viewer;
    if (!this.#byCompany.has(companyId)) this.#byCompany.set(companyId, new Set());
    const clients = this.#byCompany.get(companyId).add(client);
    client.socket.once('close', () => {
      clients.delete(client);
      if (clients.size === 0) this.#byCompany.delete(companyId);
    });
  }

  deliver(events) {
    for (const event of events) this.#route(event);
    this.#pacer.release(events.flatMap(({ bidders = [] }) => bidders).length);
  }

  #route(event) {
    const isAboutAccess = event.type === 'access.changed' || event.type === 'sessions.ended';
    if (isAboutAccess) this.accessChanges += 1;
    for (const companyId of event.to) {
      for (const client of this.#byCompany.get(companyId) ?? []) {
        if (isAboutAccess) applyAccess(client, event);
        if (mayWait(event, companyId)) this.#pacer.hold(client, event);
        else this.#pacer.sendNow(client, event);
      }
    }
  }
}

/** A bidder is waiting for the answer to its own bid; everyone else needs only the newest state. */
const mayWait = ({ type, bidders }, companyId) =>
  type === 'audit.new' || (type === 'rank.updated' && !bidders.includes(companyId));

function send({ socket, viewer }, event) {
  const shown = eventFor(viewer, event);
  if (shown) socket.send(JSON.stringify(shown));
}

function applyAccess({ socket, viewer }, { user, sessionIds }) {
  if (user?.id === viewer.id) Object.assign(viewer, user);
  if (sessionIds?.includes(viewer.sessionId)) socket.close(CLOSE.signedOut);
}
