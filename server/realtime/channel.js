// Events travel through the database, so they leave only on commit, in commit order, and reach
// the sockets of every server process alike.

const CHANNEL = 'freight_events';

// NOTIFY carries under 8,000 bytes, so a message goes in numbered pieces.
const PIECE_LENGTH = 7900;

export function publish(tx, events) {
  if (events.length === 0) return undefined;
  const text = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  const pieces = Array.from({ length: count }, (_, index) => {
    const piece = text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH);
    return tx.query('select pg_notify($1, $2)', [CHANNEL, `${count - 1 - index} ${piece}`]);
  });
  return Promise.all(pieces);
}

/** Each piece starts with the number of pieces still to come. */
export function subscribe(db, { onEvents, onLost, onBack }) {
  let pieces = [];
  function onMessage(payload) {
    const [toCome, piece] = payload.split(' ');
    pieces.push(piece);
    if (toCome !== '0') return;
    const text = Buffer.from(pieces.join(''), 'base64').toString();
    pieces = [];
    onEvents(JSON.parse(text));
  }
  function startAfresh() {
    pieces = [];
    onLost();
  }
  return db.listen(CHANNEL, { onMessage, onLost: startAfresh, onBack });
}
