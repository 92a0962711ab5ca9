import fs from 'node:fs';
import { z } from 'zod';

import { StartupError } from './startupError.js';

export const PLACEHOLDER = /\{([A-Za-z]\w*)\}/g;

const PLACEHOLDERS =
  'phone phone10 phone12 code text link language template templateId company route time count'.split(
    ' ',
  );

const scalar = z.union([z.string(), z.number(), z.boolean()]).transform(String);

const placeholdersOf = ({ url, headers, json, form }) =>
  [...JSON.stringify([url, headers, json, form]).matchAll(PLACEHOLDER)].map(([, name]) => name);

function areHeaders(headers) {
  try {
    return Boolean(new Headers(headers));
  } catch {
    return false;
  }
}

function faultOf(call) {
  const names = placeholdersOf(call);
  const unknown = names.find((name) => !PLACEHOLDERS.includes(name));
  if (unknown) return `{${unknown}} is not one of {${PLACEHOLDERS.join('} {')}}`;
  if (new URL(call.url).host.includes('{')) return "the url's host cannot hold a placeholder";
  if (!names.some((name) => name.startsWith('phone'))) return 'it never uses {phone} or {phone10}';
  if (call.json && call.form) return 'give json or form, not both';
  if (call.method === 'GET' && (call.json || call.form)) return 'a GET cannot have json or form';
  if (!areHeaders(call.headers)) return 'a header has a character that HTTP does not allow';
  if (names.includes('templateId') && !call.templateIds) return '{templateId} needs templateIds';
  return null;
}

const CALL = z
  .strictObject({
    url: z.url({ protocol: /^https?$/, error: 'must start with https:// or http://', abort: true }),
    method: z
      .string()
      .toUpperCase()
      .pipe(z.enum(['GET', 'POST', 'PUT']))
      .optional(),
    headers: z.record(z.string(), scalar).optional(),
    json: z.union([z.record(z.string(), z.json()), z.array(z.json())]).optional(),
    form: z.record(z.string(), scalar).optional(),
    templateIds: z.record(z.string(), scalar).optional(),
    expect: z.string().min(1).optional(),
  })
  .superRefine((call, context) => {
    const message = faultOf(call);
    if (message) context.addIssue({ code: 'custom', message });
  });

const carriesCode = (call) => placeholdersOf(call).some((name) => /^(code|text)$/.test(name));

const FILE = z.strictObject({
  code: CALL.refine(carriesCode, 'it never uses {code} or {text}').optional(),
  notice: CALL.optional(),
});

/** Errors never quote the file, which holds a key. */
function readGatewayFile(file) {
  const refusal = (why) => new StartupError(`GATEWAY_FILE (${file}) ${why}.`);
  let written;
  try {
    written = JSON.parse(new TextDecoder().decode(fs.readFileSync(file)));
  } catch (error) {
    throw refusal(error.code ? `cannot be read (${error.code})` : 'is not valid JSON');
  }
  const { data, error } = FILE.safeParse(written, { error: z.locales.en().localeError });
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw refusal(`is wrong at ${path.join('.') || 'the top'}: ${message}`);
}

/** The calls that carry sign-in codes and notices, as `{ code?, notice? }`. */
export function readGateways({ GATEWAY_FILE, OTP_SENDER_URL }) {
  const json = { phone: '{phone}', code: '{code}', language: '{language}' };
  return {
    code: OTP_SENDER_URL && { url: OTP_SENDER_URL, json },
    ...(GATEWAY_FILE && readGatewayFile(GATEWAY_FILE)),
  };
}
