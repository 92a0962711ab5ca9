import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as BackgroundTask from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import { getInitialURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking } from 'react-native';
import { HOUR, later } from '#domain/time.js';
import '../src/background/task';
import { call } from '../src/services/api';
import { queuePaper, queueStatus } from '../src/services/outbox/entries';
import { signOut } from '../src/services/signOut';
import { saveSession, useSession } from '../src/state/session';
import { withPhoneUploads } from './support/phoneUploads';
import { withRealServer } from './support/realServer';
import { renderApp, untilLive } from './support/renderApp';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const real = withRealServer();
withPhoneUploads();
const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

const posted = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const news = () => posted().filter(({ trigger }) => !trigger.seconds);
const reminders = () => posted().filter(({ trigger }) => trigger.seconds);
const pathsOf = (requests) => requests.map(({ content }) => content.data.path);

/** As when the system starts the app with no screen: only what is on disk is there. */
async function closeAppOf({ user, accessToken, refreshToken }) {
  await saveSession({ user, accessToken, refreshToken });
  useSession.setState({ user: null, accessToken: null, refreshToken: null });
}

beforeEach(async () => {
  AppState.currentState = 'background';
  await Notifications.requestPermissionsAsync();
  Notifications.scheduleNotificationAsync.mockClear();
});

test('the closed app tells of a new load once, and sets its reminders', async () => {
  const world = await real.createWorld(real.server);
  const [transporter] = world.transporters;
  const answered = await world.publish();
  await real.quote(transporter, answered, '50000');
  const request = await world.publish({ deadline: later(await world.now(), 3 * HOUR) });
  await closeAppOf(transporter);

  expect(await Promise.all([runTask(), runTask()])).toEqual([Success, Success]);
  await runTask();
  const path = `/requests/${request.id}`;
  expect(pathsOf(news())).toEqual([path]);
  expect(pathsOf(reminders().slice(-2))).toEqual([path, path]);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('it sends waiting statuses in order, and shares one refresh with the app', async () => {
  const world = await real.createWorld(real.server);
  const request = await world.inTransit();
  const [transporter] = world.transporters;
  await saveSession(transporter);
  await queueStatus(request, { status: 'on_way' });
  await queueStatus(request, { status: 'reached' });
  await closeAppOf({ ...transporter, accessToken: 'expired' });
  const requests = jest.spyOn(axios.Axios.prototype, '_request');

  const running = runTask();
  await waitFor(() => expect(useSession.getState().user).toBeTruthy(), { interval: 1 });
  await call('/me');
  expect(await running).toBe(Success);
  expect(requests.mock.calls.filter(([{ url }]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  requests.mockRestore();
  const { tripEvents } = await world.detail(request);
  expect(tripEvents.map(({ status }) => status)).toEqual(['loaded', 'on_way', 'reached']);
});

test('it keeps a waiting paper while there is no signal, and then sends it once', async () => {
  const world = await real.createWorld(real.server);
  const request = await world.inTransit();
  const [transporter] = world.transporters;
  const picked = new File(Paths.cache, 'lr.pdf');
  picked.create({ overwrite: true });
  picked.write('%PDF-1.4\n%%EOF\n');
  await saveSession(transporter);
  await queuePaper(request, { kind: 'lr', lrNumber: '4512' }, picked.uri);
  await closeAppOf(transporter);
  const waiting = async () => (await AsyncStorage.getAllKeys()).filter((key) => /outbox/.test(key));

  // A server that does not answer as ours does is the same as no signal.
  process.env.EXPO_PUBLIC_SERVER_URL = `${real.server.url}/map/nowhere`;
  expect(await runTask()).toBe(Failed);
  process.env.EXPO_PUBLIC_SERVER_URL = real.server.url;
  expect(await waiting()).toHaveLength(1);

  expect(await Promise.all([runTask(), runTask()])).toEqual([Success, Success]);
  const { documents, award } = await world.detail(request);
  expect(documents).toMatchObject([{ kind: 'lr', contentType: 'application/pdf' }]);
  expect([award.lrNumber, await waiting()]).toEqual(['4512', []]);
});

test('a session that cannot be read on a locked phone is kept', async () => {
  await closeAppOf(await real.signUpDirector(real.server));
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Locked'));
  expect(await runTask()).toBe(Failed);
  expect(await SecureStore.getItemAsync('session')).toBeTruthy();
});

test('what the open app showed is not told again, and signing out wipes the phone', async () => {
  const world = await real.createWorld(real.server);
  const [transporter] = world.transporters;
  await world.publish();
  AppState.currentState = 'active';
  await renderApp('/profile', { as: transporter });
  await untilLive();
  await waitFor(async () => expect(await AsyncStorage.getItem('toldNews')).toBeTruthy());
  const request = await world.publish();
  await waitFor(() => expect(news()).toHaveLength(1));
  AppState.currentState = 'background';
  await runTask();
  expect(pathsOf(news())).toEqual([`/requests/${request.id}`]);

  BackgroundTask.unregisterTaskAsync.mockClear();
  Notifications.dismissAllNotificationsAsync.mockClear();
  await act(signOut);
  await waitFor(() => expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName));
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  const lastOrder = (mocked) => mocked.mock.invocationCallOrder.at(-1);
  expect(lastOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeGreaterThan(
    lastOrder(Notifications.scheduleNotificationAsync),
  );
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  const left = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(left).not.toMatch(new RegExp(`toldNews|Sample Mills|${request.id}`));
});

test('reminders wait for permission, and then ring in the open app too', async () => {
  const world = await real.createWorld(real.server);
  await world.publish();
  const { requestPermissionsAsync: ask, getPermissionsAsync } = Notifications;
  let allow;
  ask.mockImplementationOnce(() => new Promise((resolve) => (allow = resolve)));
  getPermissionsAsync.mockClear();
  const allowed = getPermissionsAsync.getMockImplementation();
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  AppState.currentState = 'active';
  await renderApp('/jobs', { as: world.transporters[0] });
  await screen.findByText(/Vapi/);
  await untilLive();
  await waitFor(() => expect(getPermissionsAsync.mock.calls.length).toBeGreaterThan(1));
  expect(reminders()).toEqual([]);
  getPermissionsAsync.mockImplementation(allowed);
  allow({ granted: true });
  await waitFor(() => expect(reminders()).not.toEqual([]));

  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  const ringing = await handleNotification({ request: reminders()[0] });
  expect(ringing).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  const quiet = await handleNotification({ request: { content: { data: {} } } });
  expect(quiet).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

test("a message's web link opens its load, at the start and in the running app", async () => {
  const world = await real.createWorld(real.server);
  const [first, second] = [await world.publish(), await world.publish()];
  const listening = jest.spyOn(Linking, 'addEventListener');
  getInitialURL.mockResolvedValueOnce((await world.detail(first)).link);
  await renderApp('/', { as: world.transporters[0] });
  const seenAt = async (request) => (await world.detail(request)).invitees[0].seenAt;
  await waitFor(async () => expect(await seenAt(first)).toBeTruthy());
  expect(await seenAt(second)).toBeNull();

  const { link: url } = await world.detail(second);
  act(() => listening.mock.lastCall[1]({ url }));
  await waitFor(async () => expect(await seenAt(second)).toBeTruthy());
});
