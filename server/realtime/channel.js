import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';

const CHANNEL = 'freight_events';

// NOTIFY carries under 8,000 bytes, so a message goes in numbered pieces.
const PIECE = new Uint8Array(7900);
const encoder = new TextEncoder();

// Far more than can be committing at once. Only what was rolled back is ever pushed out.
const MOST_UNHEARD = 1000;

function piecesOf(text) {
  const pieces = [];
  for (let rest = text; rest;) {
    const { read } = encoder.encodeInto(rest, PIECE);
    pieces.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  return pieces;
}

/** Each piece starts with the number of pieces still to come. */
function notify(tx, message) {
  const pieces = piecesOf(JSON.stringify(message));
  const send = (piece, index) =>
    tx.query('select pg_notify($1, $2)', [CHANNEL, `${pieces.length - 1 - index} ${piece}`]);
  return Promise.all(pieces.map(send));
}

/**
 * Events travel through the database, so they leave only on commit, in commit order, and reach
 * the sockets of every server process alike. A process that has heard from no other sends only
 * their number, and keeps the events themselves.
 */
export function createChannel(db) {
  const self = randomUUID();
  const unheard = new LRUCache({ max: MOST_UNHEARD });
  let published = 0;
  let hasPeers = false;

  const greet = (isNew) => notify(db, { from: self, isNew });

  function publish(tx, events) {
    if (events.length === 0) return undefined;
    const number = (published += 1);
    unheard.set(number, events);
    return notify(tx, { from: self, number, events: hasPeers ? events : undefined });
  }

  /** Events are missed between `onLost` and `onBack`. */
  async function subscribe({ onEvents, onLost, onBack }) {
    let pieces = [];

    function hear({ from, isNew, number, events }) {
      if (from !== self) hasPeers = true;
      if (from !== self && isNew) greet(false).catch(() => {});
      if (!number) return;
      const heard = from === self ? unheard.get(number) : events;
      if (from === self) unheard.delete(number);
      if (heard) onEvents(heard);
      else missedOne();
    }

    /** Its sender had not yet heard of this process. */
    function missedOne() {
      onLost();
      onBack();
      greet(false).catch(() => {});
    }

    await db.listen(CHANNEL, {
      onMessage(payload) {
        pieces.push(payload.slice(payload.indexOf(' ') + 1));
        if (payload.startsWith('0 ')) hear(JSON.parse(pieces.splice(0).join('')));
      },
      onLost() {
        pieces = [];
        onLost();
      },
      onBack() {
        onBack();
        greet(true).catch(() => {});
      },
    });
    await greet(true);
  }

  return { publish, subscribe };
}
