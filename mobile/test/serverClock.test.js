import { HOUR, later, MINUTE, SECOND } from '#domain/time.js';
import { hearServerTime, serverNow } from '../src/state/serverClock';
import { setAppState } from './support/appState';

const NOON = '2030-01-08T06:30:00.000Z';

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
  hearServerTime(NOON, performance.now());
});
afterEach(() => jest.useRealTimers());

test("runs on from the server's time, whatever the phone's clock says", () => {
  jest.advanceTimersByTime(MINUTE);
  jest.setSystemTime(Date.now() - 5 * HOUR);
  expect(serverNow()).toBe(later(NOON, MINUTE));
});

test('counts the time that the phone slept', () => {
  setAppState('background');
  jest.setSystemTime(Date.now() + 210 * SECOND);
  setAppState('active');
  expect(serverNow()).toBe(later(NOON, 210 * SECOND));
});

test('is not set back by a reply that was slow to arrive', () => {
  const sentAt = performance.now();
  jest.advanceTimersByTime(10 * SECOND);
  hearServerTime(later(NOON, SECOND), sentAt);
  expect(serverNow()).toBe(later(NOON, 10 * SECOND));
});

test('is not set back by a reply that waited while the phone slept', () => {
  const sentAt = performance.now();
  jest.advanceTimersByTime(SECOND);
  setAppState('background');
  jest.setSystemTime(Date.now() + 210 * SECOND);
  setAppState('active');
  hearServerTime(NOON, sentAt);
  expect(serverNow()).toBe(later(NOON, 211 * SECOND));
});
