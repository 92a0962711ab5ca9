import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DAY } from '#domain/time.js';
import { accessKeyOf, onAccessChange, useSession } from '../state/session';
import { holdScreens, releaseScreens } from '../state/typing';
import { useUnread } from '../state/unread';
import { forgetLiveEvents } from './liveRequests';
import { patchCachedRequest, queryClient } from './queryClient';

const STORAGE_KEY = 'serverData';
const MOST_QUERIES = 60;
const SAVE_AFTER_MS = 600;

/** What is worth reading with no signal. Nothing else is written to the phone. */
const STORED_PATHS =
  /^\/(jobs|bids|money(\/adjustments)?|bills|claims|(bills|transfers)\/[^/]+|win-rates|earnings|margins|fleet|notifications|payments(\/totals)?|requests(\/[^/]+)?)$/;

function shouldDehydrateQuery({ queryKey: [path, params], state }) {
  const isRefused = [403, 404].includes(state.error?.status);
  return STORED_PATHS.test(path) && !params?.q && state.data !== undefined && !isRefused;
}

const firstPageOf = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

function withoutFailures({ state, ...query }) {
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null };
  return { ...query, state: { ...state, ...settled, data: firstPageOf(state.data) } };
}

/** Under this key are the stamps of the loads that must open with no signal, by their ids. */
export const KEPT_REQUESTS = ['/jobs', {}, 'kept'];

function serialize({ clientState, ...stored }) {
  const keptIds = Object.keys(queryClient.getQueryData(KEPT_REQUESTS) ?? {});
  const keptPaths = new Set(['/jobs', ...keptIds.map((id) => `/requests/${id}`)]);
  const isKept = ({ queryKey: [path] }) => keptPaths.has(path);
  const latestOthers = clientState.queries
    .filter((query) => !isKept(query))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_QUERIES);
  const queries = [...clientState.queries.filter(isKept), ...latestOthers].map(withoutFailures);
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

const currentAccessKey = () => accessKeyOf(useSession.getState().user);

let stopStoring;
let storeNow;

function startStoring(accessKey) {
  // A save can fall due after the cache that it holds has been wiped.
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem: (key, value) => accessKey === currentAccessKey() && AsyncStorage.setItem(key, value),
  };
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize,
      throttleTime: 0,
    }),
    buster: accessKey,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
  // The library discards a cache that it cannot read, and the screens then fetch afresh.
  const restored = persistQueryClientRestore({ ...options, maxAge: 30 * DAY }).catch(() => {});
  // On a full phone they do too.
  const store = () => restored.then(() => persistQueryClientSave(options)).catch(() => {});

  // The library's own watcher saves at the first change, which is while a tap is being answered.
  let timer;
  const stop = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type.startsWith('observer')) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      store();
    }, SAVE_AFTER_MS);
  });
  storeNow = store;
  stopStoring = () => {
    stop();
    clearTimeout(timer);
  };
  return restored;
}

/** Loads the signed-in user's stored data. What was stored under other access is discarded. */
export function restoreCache() {
  stopStoring?.();
  const accessKey = currentAccessKey();
  return accessKey ? startStoring(accessKey) : AsyncStorage.removeItem(STORAGE_KEY);
}

/** Patches a job and saves it at once, so that closing the app cannot bring its last step back. */
export async function patchStoredRequest(id, patch) {
  await patchCachedRequest(id, patch);
  await storeNow?.();
}

function wipeCache() {
  releaseScreens();
  queryClient.clear();
  useUnread.setState({ ids: [] });
  restoreCache();
}

/** Under a form that is being typed in: what is on screen is replaced in place, and the rest goes. */
async function renewCache(accessKey) {
  AsyncStorage.removeItem(STORAGE_KEY);
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.cancelQueries();
  const renewal = queryClient.refetchQueries({ type: 'active' }, { throwOnError: true });
  const next = await renewal.then(
    () => restoreCache,
    () => wipeCache,
  );
  if (accessKey === currentAccessKey()) next();
}

onAccessChange((user, before) => {
  stopStoring?.();
  forgetLiveEvents();
  const isSamePerson = user?.id === before?.id;
  if (isSamePerson && holdScreens(accessKeyOf(before))) renewCache(accessKeyOf(user));
  else wipeCache();
});
