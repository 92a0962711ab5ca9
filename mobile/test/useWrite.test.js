import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useWrite } from '../src/hooks/useWrite';
import { call } from '../src/services/api';
import { queryClient } from '../src/services/queryClient';
import { useLastWrites } from '../src/services/writes';

jest.mock('../src/services/api');

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const callsTo = (wanted) =>
  call.mock.calls.filter(([path]) => path === wanted).map(([, options]) => options);
const keysSent = () => callsTo('/quotes').map(({ idempotencyKey }) => idempotencyKey);
const open = (method = 'POST') => renderHook(() => useWrite(method, '/quotes'), { wrapper });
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
  write = open().result;
  useLastWrites.setState({}, true);
});
afterEach(() => jest.useRealTimers());

test('Retry, or the same body again, reuses the key of a write that got no answer', async () => {
  call.mockRejectedValueOnce(NO_ANSWER).mockRejectedValueOnce(NO_ANSWER);
  await settle(() => write.current.send({ amount: '500' }), 60_000);
  expect(write.current.error).toMatchObject({ code: 'unconfirmed' });
  expect(call).toHaveBeenCalledTimes(1);

  await settle(() => write.current.retry());
  await settle(() => write.current.send({ amount: '500' }));
  expect(keysSent()).toEqual(Array(3).fill(keysSent()[0]));
});

test('a changed body takes a new key, once the first is known not to be stored', async () => {
  call.mockRejectedValueOnce(NO_ANSWER).mockRejectedValueOnce(NO_ANSWER);
  await settle(() => write.current.send({ amount: '500' }));
  await settle(() => write.current.send({ amount: '400' }));
  expect(write.current.error).toBe(NO_ANSWER);
  expect(keysSent()).toHaveLength(1);

  call.mockResolvedValueOnce({ isStored: false });
  await settle(() => write.current.retry());
  expect(callsTo('/writes/settle').at(-1).data).toEqual({ key: keysSent()[0] });
  expect(new Set(keysSent()).size).toBe(2);
});

test.each([
  ['POST', 1, 'earlier_saved'],
  ['PATCH', 2, undefined],
])('a %s from a reopened sheet learns that the first was stored', async (method, sent, code) => {
  const first = open(method);
  call.mockRejectedValueOnce(NO_ANSWER).mockResolvedValueOnce({ isStored: true });
  await settle(() => first.result.current.send({ amount: '500' }));
  first.unmount();
  const { result } = open(method);
  await settle(() => result.current.send({ amount: '500' }));
  expect([keysSent().length, result.current.error?.code]).toEqual([sent, code]);

  await settle(() => result.current.send({ amount: '500' }));
  expect(new Set(keysSent()).size).toBe(sent + 1);
});

test('a sheet that is reopened during a slow save does not add a second record', async () => {
  call.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, {})));
  await settle(() => write.current.send({ amount: '500' }));
  const { result } = open();
  await settle(() => result.current.send({ amount: '400' }), 6000);
  expect([keysSent().length, result.current.error.code]).toEqual([1, 'earlier_saved']);
});

test('the same thing joins the call under way, and meant again later is a new write', async () => {
  const send = () => write.current.send({ amount: '500' });
  await settle(() => [send(), send()], 200);
  expect(call).toHaveBeenCalledTimes(1);

  await settle(send);
  expect(new Set(keysSent()).size).toBe(2);
});
