import { isShipper } from '#domain/access.js';
import { SECOND } from '#domain/time.js';
import { useSession } from '../state/session';
import { LIVE_EVENT_TYPES, rememberLiveEvent, withLiveEvents } from './liveRequests';
import { changeCachedRequest, queryClient, refetchOnScreen } from './queryClient';

const REFETCH_GAP = SECOND;

const isUnder = (path, root) => path === root || path.startsWith(`${root}/`);
const isOwnFeed = (path) => ['/notifications', '/audit', '/places'].some((at) => isUnder(path, at));

/** A request's news can show in any list or total, but never on another request's own screen. */
const aboutRequest = ({ requestId }, path) =>
  path.startsWith('/requests/') ? isUnder(path, `/requests/${requestId}`) : !isOwnFeed(path);

/** Staff are sent no amounts over the socket, so they read the new ranking with a call. */
const lacksRanking = (event) => !event.ranking && isShipper(useSession.getState().user);

const AFFECTS_PATH = {
  'rank.updated': ({ requestId }, path) => path === `/requests/${requestId}`,
  'request.changed': aboutRequest,
  'quote.new': aboutRequest,
  'payment.changed': aboutRequest,
  'trip.event': aboutRequest,
  'auction.extended': (_event, path) => path === '/jobs' || path === '/requests',
  'notification.new': (_event, path) => isUnder(path, '/notifications'),
  'audit.new': (_event, path) => isUnder(path, '/audit'),
  'company.changed': (_event, path) => !isOwnFeed(path),
};

let waitingEvents = [];
let gapTimer = null;

// The first event refetches at once. Those that follow within the gap share one more refetch.
function refetchForWaitingEvents() {
  const events = waitingEvents;
  waitingEvents = [];
  gapTimer = events.length ? setTimeout(refetchForWaitingEvents, REFETCH_GAP) : null;
  refetchOnScreen((path) => events.some((event) => AFFECTS_PATH[event.type](event, path)));
}

function patchRequest(event) {
  rememberLiveEvent(event);
  changeCachedRequest(event.requestId, withLiveEvents);
}

/** Brings the cache in line with one socket event. */
export function applyEvent(event) {
  if (LIVE_EVENT_TYPES.includes(event.type)) patchRequest(event);
  if (!AFFECTS_PATH[event.type] || (event.type === 'rank.updated' && !lacksRanking(event))) return;
  waitingEvents.push(event);
  if (gapTimer) return;
  // It is most likely that write's own news, and its reply should have the signal first.
  if (queryClient.isMutating()) gapTimer = setTimeout(refetchForWaitingEvents, REFETCH_GAP);
  else refetchForWaitingEvents();
}
