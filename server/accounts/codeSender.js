import { SECOND } from '#domain/time.js';
import { callGateway, messageOf } from '../notices/index.js';

const GATEWAY_TIMEOUT = 8 * SECOND;

export function codeDeliveryOf({ demo, gateways }) {
  if (demo) return 'demo';
  return gateways.code ? 'sms' : 'terminal';
}

/** Gives `async ({ phone, code, language })`, which throws if the code did not go. */
export function codeSenderFor(config) {
  // The demo's one code is on its sign-in screen.
  if (config.demo) return async () => {};
  const call = config.gateways.code;
  if (!call) return async ({ phone, code }) => console.log(`Sign-in code for ${phone}: ${code}`);
  return (parts) =>
    callGateway(call, messageOf('code', parts), AbortSignal.timeout(GATEWAY_TIMEOUT));
}
