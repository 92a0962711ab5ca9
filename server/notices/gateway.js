import { unescape } from 'node:querystring';
import { PLACEHOLDER } from '../config/gatewayFile.js';

const forHeader = (value) => value.replace(/[^ -~]+/g, encodeURIComponent);

/** One pass, so a value that looks like a placeholder stays as it is. */
function fill(shape, values, escape = (value) => value) {
  if (typeof shape === 'string') {
    return shape.replace(PLACEHOLDER, (_, name) => escape(`${values[name] ?? ''}`.toWellFormed()));
  }
  if (Array.isArray(shape)) return shape.map((one) => fill(one, values, escape));
  if (!shape || typeof shape !== 'object') return shape;
  return Object.fromEntries(fill(Object.entries(shape), values, escape));
}

function requestFor(call, message) {
  const values = { ...message, templateId: call.templateIds?.[message.template] };
  const url = new URL(fill(call.url, values, encodeURIComponent));
  const headers = new Headers(fill(call.headers, values, forHeader));
  // fetch refuses an address that holds a user name and password, so they go in the header.
  if (url.username) {
    const login = unescape(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    Object.assign(url, { username: '', password: '' });
  }
  if (call.json && !headers.has('Content-Type')) headers.set('Content-Type', 'application/json');
  const body = call.form
    ? new URLSearchParams(fill(call.form, values))
    : JSON.stringify(fill(call.json, values));
  return { url, method: call.method ?? (body ? 'POST' : 'GET'), headers, body };
}

/** Gives the gateway's answer, or throws. An error's `answer` may echo the key, so is never logged. */
export async function callGateway(call, message, signal) {
  const { url, ...options } = requestFor(call, message);
  const response = await fetch(url, { ...options, redirect: 'error', signal });
  const answer = await response.text().catch(() => '');
  if (response.ok && answer.includes(call.expect ?? '')) return answer;
  const lacking = response.ok ? ' without the expected text' : '';
  throw Object.assign(new Error(`The gateway answered ${response.status}${lacking}`), { answer });
}
