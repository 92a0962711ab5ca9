import { SECOND } from '#domain/time.js';

const GATEWAY_TIMEOUT = 8 * SECOND;

export function codeDeliveryOf({ demo, otpSenderUrl }) {
  if (demo) return 'demo';
  return otpSenderUrl ? 'sms' : 'terminal';
}

async function postToGateway(address, message) {
  // fetch refuses an address that holds a user name and password, so they go in the header.
  const url = new URL(address);
  const headers = { 'Content-Type': 'application/json' };
  if (url.username) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.Authorization = `Basic ${Buffer.from(login).toString('base64')}`;
    Object.assign(url, { username: '', password: '' });
  }
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: JSON.stringify(message),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
}

/** Gives `async ({ phone, code, language })`, which throws if the code did not go. */
export function codeSenderFor(config) {
  // The demo's one code is on its sign-in screen.
  if (config.demo) return async () => {};
  if (codeDeliveryOf(config) === 'sms')
    return (message) => postToGateway(config.otpSenderUrl, message);
  return async ({ phone, code }) => console.log(`Sign-in code for ${phone}: ${code}`);
}
