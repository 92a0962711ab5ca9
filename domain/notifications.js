/**
 * What the inbox can hold. A notification about a request has the params `number`, `pickup` and
 * `drop` (each `{ town, townHi }`) and `companyName` (the other side); any further ones are listed.
 */
export const NOTIFICATION_PARAMS = {
  // To a transporter
  invited: [],
  request_changed: ['changed'],
  quote_again: ['changed'],
  quote_voided: ['changed'],
  deadline_extended: [],
  deadline_soon: [],
  auction_live: [],
  outbid: [],
  auto_bid_at_floor: [],
  auto_bid_stopped: [],
  offer_made: ['amount'],
  set_aside: ['reason'],
  won: ['changed'],
  lost: ['rank'],
  requote_ended: [],
  quote_active_again: [],
  award_taken_back: ['reason'],
  request_cancelled: ['cancelCause'],
  trip_corrected: ['reason'],
  payment_recorded: ['amount'],
  payment_corrected: ['amount', 'reason'],
  payment_removed: ['amount', 'reason'],
  cost_adjusted: ['amount', 'kind', 'reason'],
  refund_recorded: ['amount', 'reason'],
  transfer_recorded: ['transferId', 'amount'],
  transfer_corrected: ['transferId', 'amount', 'reason'],
  transfer_removed: ['transferId', 'amount', 'reason'],
  claim_accepted: ['amount', 'kind', 'reason'],
  claim_refused: ['amount', 'kind', 'reason'],

  // To a shipper
  quote_received: [],
  declined: ['declineReason'],
  offer_accepted: ['amount'],
  offer_declined: ['amount'],
  deadline_near: ['quoteCount'],
  request_closed: ['quoteCount'],
  awarded: ['actorId', 'actorName'],
  job_confirmed: [],
  backed_out: ['reason'],
  trip_status: ['status'],
  trip_undone: ['status'],
  truck_changed: [],
  transporter_joined: ['companyName'],

  // To either side
  close_postponed: [],
  paper_added: ['kind'],
  paper_removed: ['kind', 'reason'],

  // To Directors only
  staff_imported_transporters: ['actorName'],
  staff_invited_transporter: ['actorName', 'phone'],
  staff_blocked_transporter: ['actorName', 'companyName'],
  claim_made: ['amount', 'kind', 'reason'],
  bill_issued: ['billId', 'amount'],
  bill_cancelled: ['billId', 'amount', 'reason'],
  bank_changed: ['transporterId'],
  transfer_not_received: ['transferId', 'amount'],
  transfer_received: ['transferId', 'amount'],
};

export const isForDirectorsOnly = (type) =>
  /^(staff_|bill_|bank_|claim_made|transfer_(not_)?received)/.test(type);

/** All that a dispatcher is told of: its jobs, and nothing of quotes or money. */
export const FOR_DISPATCHERS = [
  'won',
  'award_taken_back',
  'request_cancelled',
  'trip_corrected',
  'paper_added',
  'paper_removed',
];

/** What goes by the operator's gateway if it stays unseen, and as which text. */
export const MESSAGE_KINDS = {
  invited: 'invited',
  quote_again: 'quote_again',
  set_aside: 'quote_again',
  won: 'won',
};

/** The bell counts topics, each a request or a notification that is about none. */
export const topicOf = ({ id, requestId }) => requestId ?? id;

/** What the bell leaves out. The inbox has it all the same. */
export const BELL = {
  never: ['lost', 'requote_ended', 'awarded'],
  onceAnswered: ['invited', 'quote_again', 'set_aside', 'deadline_extended', 'deadline_soon'],
  onceOver: ['auction_live', 'outbid', 'auto_bid_at_floor', 'auto_bid_stopped'],
  afterDays: 7,
};
