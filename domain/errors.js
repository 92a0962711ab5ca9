import { TYPED_INPUT_CODES } from './typed/codes.js';

/** Every refusal that the product gives, by HTTP status. The app holds a sentence for each code. */
const CODES_BY_STATUS = {
  400: [
    'required',
    'invalid',
    'too_long',
    'too_many',
    'too_small',
    'too_large',
    'malformed_request',
    ...TYPED_INPUT_CODES,
  ],
  401: ['unauthenticated'],
  403: ['forbidden'],
  404: ['not_found'],
  409: ['idempotency_key_reused'],
  413: ['body_too_large'],
  429: ['rate_limited'],
  500: ['internal'],
  503: ['database_unavailable'],
};

export const STATUS_OF_CODE = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

export class Refusal extends Error {
  constructor(code, { field, params } = {}) {
    super(code);
    if (!STATUS_OF_CODE.has(code)) throw new TypeError(`Unknown error code: ${code}`);
    this.name = 'Refusal';
    this.code = code;
    this.status = STATUS_OF_CODE.get(code);
    this.field = field;
    this.params = params;
  }

  toJSON() {
    return { code: this.code, field: this.field, params: this.params };
  }
}

export function ensure(condition, code, details) {
  if (!condition) throw new Refusal(code, details);
}

/** Another company's record must answer exactly as one that does not exist. */
export function found(record, field) {
  ensure(record, 'not_found', { field });
  return record;
}
