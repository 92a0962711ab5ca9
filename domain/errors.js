import { TYPED_INPUT_CODES } from './typed/codes.js';

/** Every refusal that the product gives, by HTTP status. The app holds a sentence for each code. */
const CODES_BY_STATUS = {
  400: [
    'required',
    'invalid',
    'too_long',
    'too_many',
    'group_full',
    'too_small',
    'too_large',
    'malformed_request',
    'wrong_code',
    'code_expired',
    'invite_invalid',
    'own_number',
    'unknown_place',
    'deadline_passed',
    'deadline_shortened',
    'load_date_passed',
    'delivery_before_loading',
    'no_invitees',
    'one_truck_per_auction',
    'too_many_trucks',
    'reason_required',
    'future_date',
    'period_reversed',
    'cost_below_zero',
    'lines_do_not_add_up',
    'listed_twice',
    'other_shipper',
    'other_transporter',
    'pan_not_of_gstin',
    'above_claim',
    'above_deduction',
    'weighed_no_more',
    'merge_with_itself',
    'import_unreadable',
    'import_open_quote',
    'import_column_missing',
    'import_too_many_rows',
    'import_extra_cells',
    'import_lost_letters',
    'import_rounded',
    'file_changed',
    'town_unclear',
    'pin_not_understood',
    'unsupported_file',
    'empty_file',
    'too_many_pages',
    ...TYPED_INPUT_CODES,
  ],
  401: ['unauthenticated'],
  403: ['forbidden', 'sign_up_closed'],
  404: ['not_found'],
  409: [
    'idempotency_key_reused',
    'signup_required',
    'already_in_company',
    'invite_used',
    'last_director',
    'founder_stays',
    'work_under_way',
    'director_sees_prices',
    'transporter_blocked',
    'blocked_by_shipper',
    'company_closed',
    'already_merged',
    'truck_exists',
    'driver_exists',
    'changed_meanwhile',
    'not_editable',
    'mode_is_fixed',
    'cannot_cancel',
    'quoting_closed',
    'load_changed',
    'not_lower',
    'step_too_small',
    'bid_first',
    'offer_not_lower',
    'offer_not_open',
    'offer_changed',
    'low_quote',
    'bid_is_binding',
    'quote_not_active',
    'not_declined',
    'not_closed',
    'already_awarded',
    'no_truck_to_spare',
    'not_awarded',
    'job_ended',
    'already_confirmed',
    'confirm_first',
    'assign_first',
    'load_first',
    'already_loaded',
    'already_delivered',
    'not_last_status',
    'undo_too_late',
    'paper_removed',
    'overpayment',
    'duplicate_payment',
    'early_payment',
    'refund_above_paid',
    'refund_stands',
    'part_of_transfer',
    'owed_changed',
    'not_delivered',
    'already_billed',
    'bill_number_gap',
    'bill_cancelled',
    'claim_closed',
    'already_voided',
  ],
  413: ['body_too_large', 'import_too_large', 'file_too_large', 'paper_quota'],
  429: [
    'rate_limited',
    'daily_paper_quota',
    'code_too_soon',
    'too_many_tries',
    'too_many_codes',
    'phone_locked',
  ],
  500: ['internal'],
  503: ['database_unavailable', 'disk_full', 'code_not_sent'],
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
