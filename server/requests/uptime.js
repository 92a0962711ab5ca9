import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { outagesBetween } from '#domain/outage.js';
import { earliest, msBetween, SECOND } from '#domain/time.js';
import { endStretch, saveStretch } from './uptime.sql.js';

export const BEAT_EVERY = SECOND;

// A process that misses this many beats is taken for dead, and closes stop waiting for it.
const MOST_SILENCE = 5 * BEAT_EVERY;

const heardFor = (stretch, requestId) => earliest(stretch.heardUntil, stretch.waiting[requestId]);

/**
 * Each process keeps a row that says how far it has decided the quotes that reached it. The rows
 * tell any process when a request may close, and the gaps between them are the outages.
 */
export function createUptime({ db, clock, arrivals }) {
  const oneAtATime = pLimit(1);
  let own = { id: randomUUID() };
  let awakeAt = clock.now();
  let beatAt = performance.now();
  let peers = new Map();

  /** Ends the stretch where it was last saved. The next beat starts another. */
  function interrupt() {
    if (own.isSent) own = { id: randomUUID(), previousId: own.isSaved ? own.id : own.previousId };
  }

  /** A process that was suspended has heard nothing meanwhile. */
  function noteAwake() {
    const now = clock.now();
    if (msBetween(awakeAt, now) > clock.longestPause) interrupt();
    awakeAt = now;
    return now;
  }

  // Silence is counted in this process's own beats, so a database that stalls them all kills none.
  function silenceOf({ id, heardUntil }, { now, elapsed }) {
    const known = peers.get(id);
    if (!known) return db.engine === 'embedded' ? Infinity : msBetween(heardUntil, now);
    return known.heardUntil === heardUntil ? known.silence + Math.min(elapsed, BEAT_EVERY) : 0;
  }

  async function beat() {
    const now = noteAwake();
    const stretch = Object.assign(own, { isSent: true });
    const waiting = arrivals.earliest();
    const stretches = await saveStretch(db, { ...stretch, now, waiting }).catch((error) => {
      interrupt();
      throw error;
    });
    stretch.isSaved = true;

    const elapsed = performance.now() - beatAt;
    beatAt += elapsed;
    const others = stretches.filter(({ id, isRunning }) => isRunning && id !== stretch.id);
    peers = new Map(
      others.map((peer) => [peer.id, { ...peer, silence: silenceOf(peer, { now, elapsed }) }]),
    );
    const living = [...peers.values()].filter(({ silence }) => silence < MOST_SILENCE);
    const listeners = [{ heardUntil: now, waiting }, ...living];

    return (requestId) => ({
      heardUntil: earliest(...listeners.map((one) => heardFor(one, requestId))),
      outages: outagesBetween(
        stretches.map((one) => ({ from: one.startedAt, to: heardFor(one, requestId) })),
      ),
    });
  }

  return {
    /** Gives the function from a request's id to its `{ heardUntil, outages }`. */
    beat: () => oneAtATime(beat),
    stretchId: () => own.id,
    noteAwake,
    interrupt,
    end: () => oneAtATime(() => endStretch(db, own.id)),
  };
}
