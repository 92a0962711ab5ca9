import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { HOUR, later } from '#domain/time.js';
import { Notifier } from '../src/services/notifier';
import { guardSignOut } from '../src/services/signOut';
import { serverNow } from '../src/state/serverClock';
import { withRealServer } from './support/realServer';
import { press, renderApp, type, untilLive } from './support/renderApp';

const real = withRealServer();
const posted = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

beforeEach(() => Notifications.scheduleNotificationAsync.mockClear());

test('a link waits through sign-up, and the tokens go only to secure storage', async () => {
  const phone = await real.newPhone();
  await renderApp('/notifications', { language: null });
  await press('English');
  await type('Mobile number', phone);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', await real.server.codeFor(phone));
  fireEvent.press(await screen.findByText('I send goods'));
  await type('Your name', 'Sample Director');
  await type('Company name', 'Sample Mills');
  await press('Create account');
  await screen.findByText('No notifications yet');

  const { refreshToken } = JSON.parse(await SecureStore.getItemAsync('session'));
  expect(refreshToken).toBeTruthy();
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toContain(refreshToken);
});

test('news raises a system notification with no amount in it, and a tap opens its screen', async () => {
  const world = await real.createWorld(real.server);
  const request = await world.awarded();
  await renderApp('/profile', { as: world.transporters[0] });
  await untilLive();
  await world.pay(request, '21347');

  await screen.findByText(/^Payment recorded/);
  const { content } = posted().find((sent) => sent.content.title === 'Payment recorded');
  expect(JSON.stringify(content)).not.toMatch(/21,?347/);

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() =>
    onTap({ notification: { request: { content: { data: { path: '/notifications' } } } } }),
  );
  await screen.findByText(/₹21,347/);
});

test('a tap that starts the app opens its screen, and permission is asked for', async () => {
  const content = { data: { path: '/notifications' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  Notifications.requestPermissionsAsync.mockClear();
  await renderApp('/', { as: await real.signUpDirector(real.server) });
  await screen.findByText('No notifications yet');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('reminders are set by server time, and those already past are left out', async () => {
  await Notifications.requestPermissionsAsync();
  const reminder = (id, offset) => ({
    id,
    title: id,
    path: '/jobs',
    at: later(serverNow(), offset),
  });
  await Notifier.setReminders([reminder('past', -HOUR), reminder('coming', HOUR)]);
  expect(posted()).toMatchObject([{ identifier: 'coming', trigger: { seconds: 3600 } }]);
});

test('signing out asks first when something is unsent', async () => {
  const discard = jest.fn();
  const stopGuarding = guardSignOut({ warning: () => '1 status is not sent.', discard });
  await renderApp('/more', { as: await real.signUpDirector(real.server) });
  await press('Sign out');
  await screen.findByText('1 status is not sent.');
  await press('Cancel');
  expect(discard).not.toHaveBeenCalled();

  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByLabelText('Mobile number');
  expect(discard).toHaveBeenCalledTimes(1);
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  stopGuarding();
});
