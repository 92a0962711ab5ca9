import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useWrite } from '../src/hooks/useWrite';
import { call } from '../src/services/api';
import { queryClient } from '../src/services/queryClient';

jest.mock('../src/services/api');

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const keysSent = () => call.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey);
const NO_ANSWER = { code: 'unreachable' };
let write;

const settle = (action, ms = 0) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(ms);
  });

beforeEach(() => {
  jest.useFakeTimers();
  call.mockReset().mockResolvedValue({ id: 'q1' });
  write = renderHook(() => useWrite('POST', '/quotes'), { wrapper }).result;
});
afterEach(() => jest.useRealTimers());

test('Retry, or the same body again, reuses the key of a write that got no answer', async () => {
  call.mockRejectedValueOnce(NO_ANSWER).mockRejectedValueOnce(NO_ANSWER);
  await settle(() => write.current.send({ amount: '500' }), 60_000);
  expect(write.current.error).toBe(NO_ANSWER);
  expect(call).toHaveBeenCalledTimes(1);

  await settle(() => write.current.retry());
  await settle(() => write.current.send({ amount: '500' }));
  expect(keysSent()).toEqual(Array(3).fill(keysSent()[0]));
});

test('a changed body takes a new key', async () => {
  call.mockRejectedValueOnce(NO_ANSWER);
  await settle(() => write.current.send({ amount: '500' }));
  await settle(() => write.current.send({ amount: '400' }));
  expect(new Set(keysSent()).size).toBe(2);
});

test('a double tap sends once, and the same thing meant again later is a new write', async () => {
  const send = () => write.current.send({ amount: '500' });
  await settle(() => [send(), send()], 200);
  await settle(send, 5000);
  expect(call).toHaveBeenCalledTimes(1);

  await settle(send);
  expect(new Set(keysSent()).size).toBe(2);
});
