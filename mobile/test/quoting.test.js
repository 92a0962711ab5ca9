import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { HOUR, later, MINUTE } from '#domain/time.js';
import { Text } from '../src/components';
import { i18n } from '../src/locales';
import { queryClient } from '../src/services/queryClient';
import { withRealServer } from './support/realServer';
import { press, renderApp, type, untilLive } from './support/renderApp';

jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// Every part of a screen draws some Text, so these calls show which parts were rendered.
jest.mock('../src/components/basics/Text', () => {
  const actual = jest.requireActual('../src/components/basics/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});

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

describe('a ticking clock renders only itself', () => {
  async function openRequest(world, request) {
    await renderApp(`/requests/${request.id}`, { as: world.transporters[0] });
    await untilLive();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  /** The texts that are rendered again while the clock that reads like `face` moves on. */
  async function renderedInOneTick(face) {
    const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
    const read = () => textOf(screen.getByText(face));
    async function tick() {
      const before = read();
      await waitFor(() => expect(read()).not.toBe(before));
    }
    await tick();
    await tick();
    Text.mockClear();
    await tick();
    return Text.mock.calls.map(([{ children }]) => children);
  }

  test('in a live auction', async () => {
    const world = await real.createWorld(real.server);
    const request = await world.auction({ deadline: later(await world.now(), 30 * MINUTE) });
    await real.quote(world.transporters[0], request, '48500');
    await openRequest(world, request);

    const face = /^\d\d:\d\d$/;
    const rendered = await renderedInOneTick(face);
    expect(new Set(rendered.filter((text) => !face.test(text)))).toEqual(
      new Set([i18n.t('auction.clock.calm')]),
    );
  });

  test('on an invitation in its last minute', async () => {
    const world = await real.createWorld(real.server);
    await openRequest(world, await world.publish({ deadline: later(await world.now(), MINUTE) }));
    expect(await renderedInOneTick(/closes in \d+ s/)).toEqual([]);
  });
});
