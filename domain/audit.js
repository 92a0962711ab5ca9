/** The audit log's filter by kind, and the entities that each kind covers. */
export const AUDIT_KINDS = {
  requests: ['request', 'invitation'],
  quotes: ['quote'],
  awards: ['award'],
  trips: ['tripEvent', 'document'],
  money: ['payment', 'transfer', 'adjustment', 'claim', 'bill', 'billing', 'monthSheet'],
  transporters: ['link', 'invite', 'group'],
  masters: ['product', 'consignee'],
  team: ['company', 'user', 'invite', 'session'],
};

/** An invitation to join is filed by whom it is for. */
export const INVITED_ROLE_OF_KIND = { transporters: 'transporter', team: 'staff' };

export const auditKindOf = ({ entity, invitedRole }) =>
  Object.keys(AUDIT_KINDS).find(
    (kind) =>
      AUDIT_KINDS[kind].includes(entity) &&
      (entity !== 'invite' || INVITED_ROLE_OF_KIND[kind] === invitedRole),
  );

/** The fields of an entry's `after` that hold the words of whoever made the change. */
export const AUDIT_REASONS = [
  'setAsideReason',
  'voidReason',
  'answerReason',
  'endReason',
  'cancelReason',
  'undoReason',
  'removedReason',
  'declineNote',
  'note',
  'reason',
];

const VERBS_IN_A_SHIPPERS_LOG = {
  request:
    'created split edited published extended auction_extended postponed reminded opened closed cancelled',
  invitation:
    'sent seen declined decline_taken_back offered offer_withdrawn offer_accepted offer_declined',
  quote: 'sent bid carried withdrawn outdated set_aside',
  award: 'made confirmed assigned backed_out taken_back cancelled',
  trip: 'reported marked_delivered undone',
  document: 'added marked numbered removed',
  payment: 'recorded voided corrected refunded',
  transfer: 'recorded voided corrected not_received received',
  adjustment: 'made',
  claim: 'made accepted refused withdrawn',
  bill: 'issued cancelled',
  billing: 'changed',
  monthSheet: 'chosen',
  link: 'joined blocked unblocked',
  group: 'created edited deleted',
  product: 'created edited merged',
  consignee: 'created edited merged',
  company: 'renamed closed',
  invite: 'created revoked',
  user: `joined removed left profile_changed phone_changed prices_granted prices_revoked
    made_director made_staff`,
  session: 'started ended token_reused',
};

/** Every action that a shipper can read. The app holds a sentence for each. */
export const AUDIT_ACTIONS = Object.entries(VERBS_IN_A_SHIPPERS_LOG).flatMap(([noun, verbs]) =>
  verbs.split(/\s+/).map((verb) => `${noun}.${verb}`),
);
