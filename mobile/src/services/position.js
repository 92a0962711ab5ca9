import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { MINUTE, msBetween } from '#domain/time.js';
import { askForLocation, locate } from '../platform/location';
import { serverNow } from '../state/serverClock';
import { useSession } from '../state/session';
import { call } from './api';
import { guardSignOut } from './signOut';

const EVERY = 2 * MINUTE;
const FRESH_FOR = 5 * MINUTE;
const NOT_SHARING = { requestIds: [], fix: null, isLost: false, sentAt: {} };

/** The jobs whose truck this phone is with. `isLost` says that it cannot tell where it is. */
export const usePosition = create(() => NOT_SHARING);
const state = usePosition.getState;

const storageKey = () => `withTruck:${useSession.getState().user?.id}`;

function shareWith(requestIds) {
  usePosition.setState({ requestIds });
  return AsyncStorage.setItem(storageKey(), JSON.stringify(requestIds));
}

export const leaveTruck = (requestId) =>
  shareWith(state().requestIds.filter((id) => id !== requestId));

async function send(requestId, fix) {
  try {
    await call(`/requests/${requestId}/position`, { method: 'PUT', data: fix });
    usePosition.setState({ sentAt: { ...state().sentAt, [requestId]: fix.at } });
  } catch (failure) {
    // The trip is over. After any other failure the next position replaces this one.
    if ([404, 409].includes(failure.status)) await leaveTruck(requestId);
  }
}

async function report(options) {
  if (state().requestIds.length === 0) return;
  const place = await locate(options);
  const fix = place && { ...place, at: serverNow() };
  usePosition.setState({ fix, isLost: !fix });
  if (fix) await Promise.all(state().requestIds.map((id) => send(id, fix)));
}

/** Resolves to false if the user does not allow location. */
export async function joinTruck(requestId) {
  if (!(await askForLocation())) return false;
  await shareWith([...new Set([...state().requestIds, requestId])]);
  report({ mayAsk: true });
  return true;
}

/** `{lat, lon}` to go with a status, if the user is with that truck. It never waits for GPS. */
export function placeOfTruck(requestId) {
  const { requestIds, fix } = state();
  const isKnown = requestIds.includes(requestId) && fix;
  return isKnown && msBetween(fix.at, serverNow()) < FRESH_FOR
    ? { lat: fix.lat, lon: fix.lon }
    : {};
}

/** Sends positions while the app is open, until the returned function is called. */
export function startSharingPosition() {
  const key = storageKey();
  AsyncStorage.getItem(key).then((stored) => {
    if (!stored || key !== storageKey()) return;
    usePosition.setState({ requestIds: JSON.parse(stored) });
    report();
  });
  const timer = setInterval(() => report(), EVERY);
  const appState = AppState.addEventListener('change', (now) => now === 'active' && report());
  const unguard = guardSignOut({ warning: () => null, discard: () => shareWith([]) });
  return () => {
    clearInterval(timer);
    appState.remove();
    unguard();
    usePosition.setState(NOT_SHARING);
  };
}
