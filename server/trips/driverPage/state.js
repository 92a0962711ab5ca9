// What the page knows, and keeping that in step with the server.
import { call, linkCode, newKey, proofForm, serverNow, shrink } from './calls.js';

const RETRY_AFTER = 5000;
const REPORT_EVERY = 120_000;
const STORAGE_KEY = `driver:${linkCode}`;

/** What outlives the page. `unsent` holds the statuses and photos that wait, oldest first. */
export const kept = { language: 'hi', isSharing: false, trip: null, unsent: [] };
export const shown = { problem: null, isDelaying: false, positionAt: null, hasNoPosition: false };

let onChange;

function withStorage(use) {
  try {
    use(localStorage);
  } catch {
    // With storage full or forbidden, the page still works for as long as it is open.
  }
}

export function change(state, changes) {
  Object.assign(state, changes);
  if (state === kept) withStorage((storage) => storage.setItem(STORAGE_KEY, JSON.stringify(kept)));
  onChange();
}

function end() {
  change(kept, { trip: null, unsent: [], isSharing: false });
  withStorage((storage) => storage.removeItem(STORAGE_KEY));
  change(shown, { problem: 'ended' });
}

function problemOf({ path }, refusal) {
  if (path !== 'proof') return 'notTaken';
  return refusal === 'too_many' ? refusal : 'badPhoto';
}

/** Sends one thing that waits, a status before a photo, and fetches the trip. False if there was no answer. */
async function exchange() {
  const entry = kept.unsent.find(({ path }) => path !== 'proof') ?? kept.unsent[0];
  const body = entry && (entry.path === 'proof' ? await proofForm(entry.body) : entry.body);
  const sent = entry ? await call('POST', entry.path, body, entry.key) : { reply: true };
  const { reply: trip, refusal } = sent.reply || sent.refusal ? await call('GET', 'trip') : {};
  if (refusal) end();
  if (!trip) return Boolean(refusal);
  if (sent.refusal) shown.problem = problemOf(entry, sent.refusal);
  else if (shown.problem === 'unreachable') shown.problem = null;
  change(kept, { trip, unsent: kept.unsent.filter((one) => one !== entry) });
  return true;
}

let isExchanging = false;
let retry;

async function catchUp() {
  if (isExchanging || shown.problem === 'ended') return;
  clearTimeout(retry);
  isExchanging = true;
  let wasAnswered;
  do wasAnswered = await exchange();
  while (wasAnswered && kept.unsent.length > 0);
  isExchanging = false;
  if (wasAnswered) return;
  change(shown, { problem: 'unreachable' });
  retry = setTimeout(catchUp, RETRY_AFTER);
}

export function send(path, what, body) {
  Object.assign(shown, { problem: null, isDelaying: false });
  change(kept, { unsent: [...kept.unsent, { path, what, body, key: newKey() }] });
  catchUp();
}

export const report = (status, reason) =>
  send('trip-events', status, { status, reason, at: serverNow() });

export const sendPhoto = (file) =>
  shrink(file).then(
    (photo) => send('proof', 'proof', { photo, at: serverNow() }),
    () => change(shown, { problem: 'badPhoto' }),
  );

export function sendPosition() {
  if (!kept.isSharing || !kept.trip.isUnderWay) return;
  async function onFound({ coords }) {
    const at = serverNow();
    const { reply } = await call('PUT', 'position', {
      lat: coords.latitude,
      lon: coords.longitude,
      at,
    });
    if (reply) change(shown, { positionAt: at, hasNoPosition: false });
  }
  const onFailure = () => change(shown, { hasNoPosition: true });
  navigator.geolocation.getCurrentPosition(onFound, onFailure, { timeout: REPORT_EVERY / 2 });
}

function wake() {
  if (document.hidden) return;
  catchUp();
  sendPosition();
}

/** Calls `draw` now and after every change. */
export function start(draw) {
  onChange = draw;
  withStorage((storage) => Object.assign(kept, JSON.parse(storage.getItem(STORAGE_KEY))));
  draw();
  wake();
  setInterval(wake, REPORT_EVERY);
  addEventListener('online', wake);
  document.addEventListener('visibilitychange', wake);
}
