// Events travel through the database, so they leave only on commit, in commit order, and reach
// the sockets of every server process alike.

const CHANNEL = 'freight_events';

// NOTIFY carries under 8,000 bytes, so a message goes in numbered pieces.
const PIECE = new Uint8Array(7900);
const encoder = new TextEncoder();

function piecesOf(text) {
  const pieces = [];
  for (let rest = text; rest;) {
    const { read } = encoder.encodeInto(rest, PIECE);
    pieces.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  return pieces;
}

export function publish(tx, events) {
  const pieces = events.length === 0 ? [] : piecesOf(JSON.stringify(events));
  const send = (piece, index) =>
    tx.query('select pg_notify($1, $2)', [CHANNEL, `${pieces.length - 1 - index} ${piece}`]);
  return Promise.all(pieces.map(send));
}

/** Each piece starts with the number of pieces still to come. */
export function subscribe(db, { onEvents, onLost, onBack }) {
  let pieces = [];
  function onMessage(payload) {
    pieces.push(payload.slice(payload.indexOf(' ') + 1));
    if (!payload.startsWith('0 ')) return;
    const text = pieces.join('');
    pieces = [];
    onEvents(JSON.parse(text));
  }
  function startAfresh() {
    pieces = [];
    onLost();
  }
  return db.listen(CHANNEL, { onMessage, onLost: startAfresh, onBack });
}
