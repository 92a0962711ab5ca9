import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { keptFiles } from '../../platform/keptFiles';
import { serverNow } from '../../state/serverClock';
import { useSession } from '../../state/session';
import { newIdempotencyKey } from '../idempotencyKey';

/**
 * The signed-in user's statuses and papers that the server has not yet taken, oldest first. An
 * entry is `{id, userId, order, type, requestId, number, shipperName, body}`, and may gain `refusal`, `isHeld` or
 * `isTakenBack`. `progress` holds, by id, how much of each call under way has gone.
 */
export const useOutbox = create(() => ({ entries: [], progress: {} }));

export const entriesNow = () => useOutbox.getState().entries;
export const currentOf = (entry) => entriesNow().find(({ id }) => id === entry.id);

export const isWaiting = (entry) => !entry.refusal && !entry.isTakenBack;

const userId = () => useSession.getState().user?.id;
const prefixOf = (id) => `outbox:${id}:`;

// A key to each entry, so that two browser tabs never overwrite each other's.
const keyOf = (entry) => prefixOf(entry.userId) + entry.id;
const store = (entry) => AsyncStorage.setItem(keyOf(entry), JSON.stringify(entry));

/** False once another browser tab has sent or discarded it. */
export const isStored = async (entry) => Boolean(await AsyncStorage.getItem(keyOf(entry)));

const othersThan = (entries) =>
  entriesNow().filter((one) => !entries.some(({ id }) => id === one.id));

function show(entries) {
  const all = [...othersThan(entries), ...entries].filter((entry) => entry.userId === userId());
  useOutbox.setState({ entries: all.sort((a, b) => a.order - b.order) });
}

async function storedEntriesOf(id) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(id)));
  if (keys.length === 0) return [];
  return (await AsyncStorage.multiGet(keys)).map(([, stored]) => JSON.parse(stored));
}

export async function loadEntries() {
  const stored = await storedEntriesOf(userId());
  if (stored.length > 0) show(stored);
}

let lastOrder = 0;

async function addEntry(type, request, body, fileUri) {
  const id = newIdempotencyKey();
  // The clock may be put back, so it alone cannot keep the order.
  lastOrder = Math.max(Date.now(), lastOrder + 1, ...entriesNow().map(({ order }) => order + 1));
  const entry = {
    id,
    userId: userId(),
    order: lastOrder,
    type,
    requestId: request.id,
    number: request.number,
    shipperName: request.shipperName,
    body: { ...body, at: serverNow(), senderRef: id },
  };
  try {
    if (fileUri) await keptFiles.keep(id, fileUri);
    await store(entry);
  } catch (cause) {
    throw Object.assign(new Error('Not stored', { cause }), { code: 'phone_full' });
  }
  show([entry]);
}

// Both resolve once the entry is on disk. Sending follows by itself.
export const queueStatus = (request, body) => addEntry('status', request, body);
export const queuePaper = (request, body, fileUri) => addEntry('paper', request, body, fileUri);

export async function changeEntry(entry, changes) {
  if (!currentOf(entry)) return;
  const changed = { ...currentOf(entry), ...changes };
  show([changed]);
  await store(changed);
}

export async function dropEntry(entry) {
  useOutbox.setState({ entries: othersThan([entry]) });
  await AsyncStorage.removeItem(keyOf(entry));
  if (entry.type === 'paper') await keptFiles.discard(entry.id);
}

// Entries stay on disk when a session ends unasked, and go out once that user signs in again.
// Someone who was removed never will, and their papers are their company's.
useSession.subscribe(({ user, wasRemoved }, before) => {
  if (user?.id === before.user?.id) return;
  useOutbox.setState({ entries: [], progress: {} });
  if (before.user && wasRemoved) {
    storedEntriesOf(before.user.id).then((stored) => stored.forEach(dropEntry));
  }
});
