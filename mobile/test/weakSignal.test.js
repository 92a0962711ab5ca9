import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { useServerData } from '../src/hooks';
import { afterSending, quotePlaceOf } from '../src/screens/transporter/quoting/sentQuotes';
import { useQuoteSender } from '../src/screens/transporter/quoting/useQuoteSender';
import { call } from '../src/services/api';
import { CallFailure } from '../src/services/http';
import { queryClient, refetchOnScreen } from '../src/services/queryClient';
import { settleLastWrite, useLastWrites } from '../src/services/writes';
import { saveSession } from '../src/state/session';
import { withRealServer } from './support/realServer';
import './support/renderApp';

jest.mock('../src/services/api');
jest.mock('../src/hooks/useIsOnScreen', () => ({ useIsOnScreen: () => true }));

const real = withRealServer();
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

/** Stands between the app and the real server. `fate` is what the next quote's call meets. */
function weakSignal() {
  const { call: reachServer } = jest.requireActual('../src/services/api');
  const signal = { isUp: true, fate: 'answered', delayed: [] };
  call.mockImplementation(async (path, options) => {
    const deliver = () => reachServer(path, options).catch(() => {});
    const fate = path.endsWith('/quotes') ? signal.fate : 'answered';
    if (signal.isUp && fate === 'answered') return reachServer(path, options);
    if (signal.isUp && fate === 'replyLost') await deliver();
    if (signal.isUp && fate === 'delayed') signal.delayed.push(deliver);
    signal.isUp &&= !signal.dropsAfter;
    throw new CallFailure({ code: 'unreachable' });
  });
  return signal;
}

function useScreen(id) {
  const { data: request } = useServerData(`/requests/${id}`);
  return { request, sender: useQuoteSender(id, request) };
}

const sending = (kind) =>
  fc.record({
    kind: fc.constant(kind),
    fate: fc.constantFrom('answered', 'replyLost', 'delayed', 'lost'),
    dropsAfter: fc.boolean(),
  });
const anyStep = fc.oneof(
  { weight: 3, arbitrary: sending('send') },
  { weight: 2, arbitrary: sending('retry') },
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constantFrom('arriveLate', 'reconnect', 'reconnect', 'settle', 'cancel', 'reopen'),
    }),
  },
);

async function play(world, steps) {
  const request = await world.publish();
  const signal = weakSignal();
  const open = () => renderHook(() => useScreen(request.id), { wrapper });
  let screen = open();
  await waitFor(() => expect(screen.result.current.request).toBeDefined());
  const saidUnsent = new Set();
  let amount = 40_000;

  function send(quote, conditions) {
    Object.assign(signal, conditions);
    saidUnsent.delete(quote.amount);
    return screen.result.current.sender.send(quote);
  }
  const ACTIONS = {
    send: (step) => send({ basis: 'truck', amount: `${(amount += 1000)}.00` }, step),
    retry(step) {
      const quote = screen.result.current.sender.news?.retry;
      return quote && send(quote, step);
    },
    arriveLate: () => signal.delayed.shift()?.(),
    reconnect() {
      signal.isUp = true;
      return refetchOnScreen();
    },
    settle: () => settleLastWrite(quotePlaceOf(request.id)).catch(() => {}),
    cancel: () => screen.result.current.sender.forget(),
    reopen() {},
  };

  for (const step of [...steps, ...steps.map(() => ({ kind: 'arriveLate' })).slice(0, 2)]) {
    if (step.kind === 'reopen') {
      screen.unmount();
      screen = open();
    }
    await act(async () => ACTIONS[step.kind](step));
    await waitFor(
      () => {
        expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
        const { request: shown, sender } = screen.result.current;
        expect(shown).toBe(queryClient.getQueryData([`/requests/${request.id}`, {}]));
        expect(sender.isSending).toBe(false);
      },
      { interval: 2 },
    );

    const { myQuotes } = await world.detail(request, world.transporters[0]);
    const stored = myQuotes.map(({ amountTotal }) => amountTotal);
    const { request: shown, sender } = screen.result.current;
    const { received, unconfirmed, unsent } = sender.news ?? {};
    if (unsent) saidUnsent.add(unsent);

    // Each once, and never an earlier one over a later one.
    expect(stored).toEqual([...new Set(stored)].sort());
    expect(stored.filter((total) => saidUnsent.has(total))).toEqual([]);
    if (received) expect(stored).toContain(received);
    if (stored.length === 0) continue;
    expect([shown.myQuote?.amountTotal, received, unconfirmed]).toContain(stored.at(-1));
    // Jobs, as read before any of this, says no plain "Send quote" unless the load itself shows one.
    const [task] = afterSending({ requestId: request.id }, useLastWrites.getState(), 0);
    expect(!task || task.sent === 'unconfirmed' || Boolean(shown.myQuote)).toBe(true);
  }
  screen.unmount();
}

test('through lost replies, late arrivals and reconnections, the screen never contradicts the server', async () => {
  const world = await real.createWorld(real.server, { transporters: 1 });
  await saveSession(world.transporters[0]);
  const anySteps = fc.array(anyStep, { minLength: 3, maxLength: 10 });
  const property = fc.asyncProperty(anySteps, (steps) => play(world, steps));
  await fc.assert(property, { seed: 2027, numRuns: 40 });
}, 180_000);
