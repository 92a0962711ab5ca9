import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { newIdempotencyKey } from '../services/idempotencyKey';
import { refetchOnScreen } from '../services/queryClient';
import { sendWrite } from '../services/writes';

const NO_ANSWER = ['unreachable', 'unconfirmed'];

/** For a POST that does no harm twice, such as one that marks or withdraws. */
export const REPEATABLE = { mayFollow: () => true };

/**
 * A write that is sent now or fails now: it never waits for a signal. `path` may be a function of
 * what is given to `send`, and `body` picks the body out of that. The same thing sent again after a
 * failure is stored once. Before anything else is sent, the fate of the first is found out, and a
 * POST that would add a second record is refused once; see services/writes.js.
 *
 * `send` and `retry` resolve to the reply or reject with the failure. A caller that shows `error`,
 * or has an `onError`, need not await them. `refetch: false` is for a write whose result is
 * shown in another way. `keepsInput` keeps the input on the phone beside the write's fate.
 */
export function useWrite(
  method,
  path,
  {
    body = (input) => input,
    mayFollow = (earlier) => method !== 'POST' || earlier.isTold,
    keepsInput = false,
    onSuccess,
    onError,
    refetch = true,
  } = {},
) {
  const last = useRef(null);
  const mutation = useMutation({
    mutationFn: ({ id, url, data, input }) =>
      sendWrite({
        ...{ id, method, url, data },
        input: keepsInput ? input : undefined,
        mayFollow: (earlier) => mayFollow(earlier, input),
      }),
    onSuccess: (data, { input }) => void onSuccess?.(data, input),
    onError: (error, { input }) => void onError?.(error, input),
    // A refusal often means that the screen is out of date, so it refetches too.
    onSettled(_data, error) {
      if (error ? !NO_ANSWER.includes(error.code) : refetch) refetchOnScreen();
    },
  });

  function start(write) {
    const attempt = { write, reply: mutation.mutateAsync(write) };
    attempt.reply.then(
      () => (attempt.isDone = true),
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
    if (last.current?.write.signature === signature && !last.current.isDone) return retry();
    return start({ id: newIdempotencyKey(), input, url, data, signature });
  }

  /** Clears the failure. What is sent after this is a new write, even if it is the same as the last. */
  function reset() {
    last.current = null;
    mutation.reset();
  }

  const { data, error, isPending, isSuccess, variables } = mutation;
  return { send, retry, reset, data, error, isPending, isSuccess, input: variables?.input };
}
