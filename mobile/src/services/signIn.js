import { later, SECOND } from '#domain/time.js';
import { SIGN_IN_CODE_VALID_FOR } from '#domain/typed/signInCode.js';
import { serverNow } from '../state/serverClock';
import { saveSession } from '../state/session';
import { useSettings } from '../state/settings';
import { callPublic } from './http';
import { newIdempotencyKey } from './idempotencyKey';

const RESEND_WHEN_CROWDED_SECONDS = 30;

const post = (path, data) =>
  callPublic(path, {
    method: 'POST',
    data: { ...data, language: useSettings.getState().language },
  });

/** Has a code sent, and resolves to the instant from which another may be asked for. */
export async function sendCode(phone) {
  const seconds = await post('/auth/otp/request', { phone }).then(
    (reply) => reply.resendAfterSeconds,
    (failure) => {
      // A code went out a moment ago, perhaps for a call whose reply was lost. It still works.
      if (failure.code === 'code_too_soon') return failure.params.seconds;
      // Others on this network have used up its calls, but a user's code is sent all the same.
      if (failure.code === 'rate_limited') return RESEND_WHEN_CROWDED_SECONDS;
      throw failure;
    },
  );
  return later(serverNow(), seconds * SECOND);
}

/** `sendCode` for signing in, which the app remembers if it is closed meanwhile. */
export async function requestCode(phone) {
  const resendAt = await sendCode(phone);
  useSettings.setState({ awaitedCode: { phone, resendAt, attemptId: newIdempotencyKey() } });
  return resendAt;
}

export const stopAwaitingCode = () => void useSettings.setState({ awaitedCode: null });

/** `{phone, resendAt}` of a code that was sent to this phone and may still work. */
export function awaitedCode() {
  const awaited = useSettings.getState().awaitedCode;
  return awaited && serverNow() < later(awaited.resendAt, SIGN_IN_CODE_VALID_FOR) ? awaited : null;
}

/** `beforeEntering()` runs once the server has agreed, before the signed-in screens appear. */
export async function signIn(answers, beforeEntering) {
  // With it, the same code works again if the reply is lost.
  const { attemptId } = useSettings.getState().awaitedCode ?? {};
  const session = await post('/auth/otp/verify', { ...answers, attemptId });
  stopAwaitingCode();
  beforeEntering?.();
  await saveSession(session);
}
