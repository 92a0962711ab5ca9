import { MINUTE, SECOND } from '#domain/time.js';
import { i18n } from '../../locales';
import { useConnection } from '../../state/connection';
import { refetchOnScreen } from '../queryClient';
import { guardSignOut } from '../signOut';
import { deliver, ENTRY_TYPES, takeBack } from './delivery';
import {
  changeEntry,
  currentOf,
  dropEntry,
  entriesNow,
  isStored,
  isWaiting,
  loadEntries,
  useOutbox,
} from './entries';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = MINUTE;

/** Anything else (no answer, a busy server, an expired token) may pass on another try. */
const isRefusal = ({ status }) => [400, 403, 404, 409, 413].includes(status);

/** These pass too, but not soon, so the paper says why it waits. */
const NO_ROOM = ['disk_full', 'daily_paper_quota'];

const setProgress = ({ id }, share) =>
  useOutbox.setState(({ progress }) => ({ progress: { ...progress, [id]: share } }));

/** Resolves to false if the entry has to be tried again later. */
async function attempt(entry, signal) {
  const wasTakenBackMeanwhile = () => !entry.isTakenBack && currentOf(entry)?.isTakenBack;
  const onUploadProgress = ({ progress = 0 }) => setProgress(entry, progress);
  setProgress(entry, 0);
  try {
    const carryOut = entry.isTakenBack ? takeBack : deliver;
    if (await isStored(entry)) await carryOut(entry, { signal, onUploadProgress });
    if (!wasTakenBackMeanwhile()) await dropEntry(entry);
  } catch (failure) {
    if (wasTakenBackMeanwhile()) return true;
    const isHeld = NO_ROOM.includes(failure.code);
    if (isHeld && !entry.isHeld) await changeEntry(entry, { isHeld });
    if (!isRefusal(failure)) return false;
    await changeEntry(entry, { refusal: { code: failure.code, params: failure.params } });
  } finally {
    setProgress(entry, undefined);
  }
  refetchOnScreen();
  return true;
}

const attempts = new Map();

/** The open app and the background task may reach one entry together. */
function attemptOnce(entry, signal) {
  if (!attempts.has(entry.id)) {
    const ended = () => attempts.delete(entry.id);
    attempts.set(entry.id, attempt(entry, signal).finally(ended));
  }
  return attempts.get(entry.id);
}

const nextOf = (type) => entriesNow().find((one) => one.type === type && !one.refusal);

/** One pass, for the closed app. It ends at the first entry that must be tried again later. */
export async function sendWaiting(type) {
  await loadEntries();
  let isSettled = true;
  while (isSettled && nextOf(type)) isSettled = await attemptOnce(nextOf(type));
}

/** Sends the entries of one type, one at a time and oldest first. */
function openLane(type) {
  let underWay = null;
  let timer = null;
  let pause = FIRST_PAUSE;
  let isClosed = false;

  async function send() {
    if (underWay || isClosed) return;
    clearTimeout(timer);
    const entry = nextOf(type);
    if (!entry) return;
    underWay = { entry, upload: new AbortController() };
    const isSettled = await attemptOnce(entry, underWay.upload.signal);
    underWay = null;
    if (isSettled) {
      pause = FIRST_PAUSE;
      send();
    } else if (!isClosed) {
      timer = setTimeout(send, pause);
      pause = Math.min(2 * pause, LONGEST_PAUSE);
    }
  }

  function wake() {
    pause = FIRST_PAUSE;
    const current = underWay && currentOf(underWay.entry);
    if (!current || current.isTakenBack) underWay?.upload.abort();
    send();
  }

  function close() {
    isClosed = true;
    clearTimeout(timer);
    underWay?.upload.abort();
  }
  return { wake, close };
}

function signOutWarning() {
  const count = entriesNow().filter(isWaiting).length;
  return count > 0 ? i18n.t('outbox.signOutWarning', { count }) : null;
}

/** Sends what waits on this phone, until the returned function is called. */
export function startOutbox() {
  // Statuses have a lane of their own, so that a slow photo never holds up "Reached".
  const lanes = ENTRY_TYPES.map(openLane);
  const wake = () => lanes.forEach((lane) => lane.wake());
  const stops = [
    ...lanes.map((lane) => lane.close),
    useOutbox.subscribe(({ entries }, before) => entries !== before.entries && wake()),
    useConnection.subscribe(({ isLive }) => isLive && wake()),
    guardSignOut({
      warning: signOutWarning,
      discard() {
        lanes.forEach((lane) => lane.close());
        return Promise.all(entriesNow().map(dropEntry));
      },
    }),
  ];
  loadEntries();
  return () => stops.forEach((stop) => stop());
}
