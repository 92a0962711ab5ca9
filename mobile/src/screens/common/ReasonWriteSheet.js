import { ReasonSheet, toast } from '../../components';
import { useWrite } from '../../hooks';

/**
 * Asks why something is cancelled, removed or undone, and posts the answer to `path` as `reason`.
 * `doneText` follows as a toast, and `bodyOf(tappedReason)` adds to what is sent.
 */
export function ReasonWriteSheet({ path, doneText, onDone, bodyOf, ...sheet }) {
  const { send } = useWrite('POST', path, {
    body: ({ text, reason }) => ({ reason: text, ...bodyOf?.(reason) }),
    onSuccess(reply) {
      if (doneText) toast(doneText);
      onDone?.(reply);
    },
  });
  return <ReasonSheet destructive onSubmit={send} {...sheet} />;
}
