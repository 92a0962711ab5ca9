import { QueryObserver } from '@tanstack/react-query';
import { later, SECOND } from '#domain/time.js';
import { call, renewToken } from '../src/services/api';
import { forgetLiveEvents } from '../src/services/liveRequests';
import { startLiveUpdates } from '../src/services/liveUpdates';
import { queryClient } from '../src/services/queryClient';
import { useConnection } from '../src/state/connection';
import { useSession } from '../src/state/session';
import { setAppState } from './support/appState';
import { installFakeSocket } from './support/fakeSocket';

jest.mock('../src/services/api');
process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1:1';

const END = '2030-01-08T06:30:00.000Z';
const LATER_END = later(END, 120 * SECOND);
const REQUEST = { id: 'r1', version: 1, myRank: 1, auctionEndsAt: END };
const ranked = (version, rank, auctionEndsAt = END) => ({
  type: 'rank.updated',
  requestId: 'r1',
  version,
  rank,
  auctionEndsAt,
  bidderCount: 5,
});

const sockets = installFakeSocket();
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const isLive = () => useConnection.getState().isLive;
const cached = () => queryClient.getQueryData(['/requests/r1', {}]);
let stops;

async function show(path, reply) {
  const queryFn = jest.fn(async () => reply);
  stops.push(new QueryObserver(queryClient, { queryKey: [path, {}], queryFn }).subscribe(() => {}));
  await pass();
  queryFn.mockClear();
  return queryFn;
}

beforeEach(async () => {
  jest.useFakeTimers();
  useSession.setState({
    user: { id: 'u1', role: 'transporter', canSeePrices: true },
    accessToken: 'token',
  });
  call.mockImplementation(async (path) =>
    path === '/notifications' ? { items: [] } : useSession.getState().user,
  );
  renewToken.mockResolvedValue();
  stops = [startLiveUpdates()];
  sockets[0].accept();
  await pass();
});

afterEach(async () => {
  stops.forEach((stop) => stop());
  await pass(2 * SECOND);
  queryClient.clear();
  forgetLiveEvents();
  jest.useRealTimers();
});

test('a rank is patched in without a call, and an older event is ignored', async () => {
  const fetch = await show('/requests/r1', REQUEST);
  sockets[0].play(ranked(3, 3), ranked(2, 2));
  await pass(2 * SECOND);
  expect(cached()).toMatchObject({ version: 3, myRank: 3, bidderCount: 5 });
  expect(fetch).not.toHaveBeenCalled();
});

test('an extension does not hide the rank that shares its version', async () => {
  await show('/requests/r1', REQUEST);
  sockets[0].play({
    type: 'auction.extended',
    requestId: 'r1',
    version: 2,
    auctionEndsAt: LATER_END,
  });
  expect(cached().closesAt).toBe(LATER_END);
  sockets[0].play(ranked(2, 4, LATER_END));
  expect(cached()).toMatchObject({ myRank: 4, closesAt: LATER_END });
});

test('a reply older than an event keeps the newer rank, even on first load', async () => {
  sockets[0].play(ranked(2, 2));
  await show('/requests/r1', REQUEST);
  expect(cached()).toMatchObject({ version: 2, myRank: 2 });
});

test('Staff, who are sent no ranking, fetch it', async () => {
  useSession.setState({ user: { id: 'u1', role: 'staff' } });
  const fetch = await show('/requests/r1', REQUEST);
  sockets[0].play(ranked(2));
  await pass();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a burst of events costs two refetches, of only what they concern', async () => {
  const list = await show('/jobs', { items: [] });
  const other = await show('/requests/r2', { id: 'r2' });
  for (let sent = 0; sent < 50; sent += 1) {
    sockets[0].play({ type: 'quote.new', requestId: 'r1' });
    await pass(10);
  }
  await pass(3 * SECOND);
  expect(list).toHaveBeenCalledTimes(2);
  expect(other).not.toHaveBeenCalled();
});

test('a drop is stale at once, and live again only after catching up', async () => {
  const fetch = await show('/requests/r1', REQUEST);
  expect(isLive()).toBe(true);
  sockets[0].drop();
  expect(isLive()).toBe(false);

  fetch.mockResolvedValue({ ...REQUEST, version: 9, myRank: 3 });
  await pass(SECOND);
  sockets[1].accept();
  expect(isLive()).toBe(false);
  await pass();
  expect([isLive(), cached().myRank]).toEqual([true, 3]);
});

test('a socket that dies silently is found by the heartbeat', async () => {
  await pass(16 * SECOND);
  expect(sockets[0]).toMatchObject({
    sent: [{ token: 'token' }, { type: 'ping' }],
    isClosed: true,
  });
  expect([isLive(), sockets.length]).toEqual([false, 2]);
});

test('returning to the app replaces the socket and fetches again', async () => {
  const fetch = await show('/requests/r1', REQUEST);
  setAppState('active');
  await pass();
  expect([sockets[0].isClosed, sockets.length]).toEqual([true, 2]);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a refused token is renewed', () => {
  sockets[0].drop(4401);
  expect(renewToken).toHaveBeenCalledWith('token');
});
