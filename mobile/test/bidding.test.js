import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { HOUR, later } from '../../domain/time.js';
import { withRealServer } from './support/realServer';
import { press, renderApp, type, untilLive } from './support/renderApp';

jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const real = withRealServer();

/** The titles of the reminders that would still ring. */
function reminders() {
  const cancelledAt = Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
  const { calls, invocationCallOrder } = Notifications.scheduleNotificationAsync.mock;
  return calls
    .filter(
      ([{ trigger }], index) => trigger.seconds && invocationCallOrder[index] > cancelledAt.at(-1),
    )
    .map(([{ content }]) => content.title);
}

test('an invitation sets reminders, and sending the quote clears them', async () => {
  const world = await real.createWorld(real.server);
  await world.publish({ deadline: later(await world.now(), 3 * HOUR) });
  await renderApp('/jobs', { as: world.transporters[0] });
  await waitFor(() =>
    expect(reminders()).toEqual(['Send quote · 1 h left', 'Send quote · 10 min left']),
  );

  await press(/Vapi → Indore/);
  await type('Your price', '50000');
  await screen.findByText('= ₹5.00/kg');
  await press(/^Send quote$/);
  await screen.findByText(/^Received/);
  await waitFor(() => expect(reminders()).toEqual([]));
});

test('a live auction keeps the screen awake, and a bid and a lost place are felt', async () => {
  const world = await real.createWorld(real.server);
  const [bidder, rival] = world.transporters;
  const request = await world.auction();
  await real.quote(bidder, request, '48500');
  await renderApp(`/requests/${request.id}`, { as: bidder });
  await untilLive();
  await screen.findByLabelText('You are #1 of 1');
  expect(useKeepAwake).toHaveBeenCalled();

  await real.quote(rival, request, '48000');
  await screen.findByLabelText('You are #2 of 2');
  await waitFor(() => expect(notificationAsync).toHaveBeenLastCalledWith('warning'));

  await press('Lower by 1,000 to ₹47,500');
  await screen.findByLabelText('You are #1 of 2');
  await waitFor(() => expect(notificationAsync).toHaveBeenLastCalledWith('success'));
});
