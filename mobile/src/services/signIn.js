import { later, SECOND } from '#domain/time.js';
import { SIGN_IN_CODE_VALID_FOR } from '#domain/typed/signInCode.js';
import { serverNow } from '../state/serverClock';
import { saveSession } from '../state/session';
import { useSettings } from '../state/settings';
import { callPublic } from './http';

const post = (path, data) =>
  callPublic(path, {
    method: 'POST',
    data: { ...data, language: useSettings.getState().language },
  });

/** Has a code sent, and resolves to the instant from which another may be asked for. */
export async function requestCode(phone) {
  const seconds = await post('/auth/otp/request', { phone }).then(
    (reply) => reply.resendAfterSeconds,
    (failure) => {
      // A code went out a moment ago, perhaps for a call whose reply was lost. It still works.
      if (failure.code === 'code_too_soon') return failure.params.seconds;
      throw failure;
    },
  );
  const resendAt = later(serverNow(), seconds * SECOND);
  useSettings.setState({ awaitedCode: { phone, resendAt } });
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
  const session = await post('/auth/otp/verify', answers);
  stopAwaitingCode();
  beforeEntering?.();
  await saveSession(session);
}
