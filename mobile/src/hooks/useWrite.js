import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { SECOND } from '#domain/time.js';
import { call } from '../services/api';
import { newIdempotencyKey } from '../services/idempotencyKey';
import { refetchOnScreen } from '../services/queryClient';

const DOUBLE_TAP_MS = SECOND;

/**
 * A write that is sent now or fails now: it never waits for a signal. `path` may be a function of
 * what is given to `send`, and `body` picks the body out of that. Sending the same thing again
 * after a failure, or by a double tap, reuses the idempotency key, so it is stored once.
 *
 * `send` and `retry` resolve to the reply or reject with the failure. A caller that shows `error`,
 * or has an `onError`, need not await them. `refetch: false` is for a write whose result arrives
 * over the socket.
 */
export function useWrite(
  method,
  path,
  { body = (input) => input, onSuccess, onError, refetch = true } = {},
) {
  const last = useRef(null);
  const mutation = useMutation({
    mutationFn: ({ url, data, idempotencyKey }) => call(url, { method, data, idempotencyKey }),
    onSuccess: (data, { input }) => void onSuccess?.(data, input),
    onError: (error, { input }) => void onError?.(error, input),
    // A refusal often means that the screen is out of date, so it refetches too.
    onSettled(_data, error) {
      if (error ? error.code !== 'unreachable' : refetch) refetchOnScreen();
    },
  });

  function start(write) {
    const attempt = { write, reply: mutation.mutateAsync(write), repeatsUntil: Infinity };
    attempt.reply.then(
      () => (attempt.repeatsUntil = performance.now() + DOUBLE_TAP_MS),
      () => (attempt.hasFailed = true),
    );
    last.current = attempt;
    return attempt.reply;
  }

  const retry = () => (last.current.hasFailed ? start(last.current.write) : last.current.reply);

  function send(input) {
    const url = typeof path === 'function' ? path(input) : path;
    const data = body(input) ?? (method === 'DELETE' ? undefined : {});
    const signature = JSON.stringify([url, data]);
    const isRepeat =
      last.current?.write.signature === signature && performance.now() < last.current.repeatsUntil;
    if (isRepeat) return retry();
    return start({ input, url, data, signature, idempotencyKey: newIdempotencyKey() });
  }

  /** What is sent after this is a new write, even if it is the same as the last. */
  function reset() {
    last.current = null;
    mutation.reset();
  }

  const { data, error, isPending, isSuccess, variables } = mutation;
  return { send, retry, reset, data, error, isPending, isSuccess, input: variables?.input };
}
