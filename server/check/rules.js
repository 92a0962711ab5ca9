import { MONEY_RULES } from './moneyRules.js';

// What must hold of the stored records. Each query gives a `fault` for every record that breaks it.

const ONE_WINNER = `select 'request ' || r.id as fault
  from requests r
  left join awards a on a.request_id = r.id and a.ended_at is null
  left join quotes won on won.request_id = r.id and won.status = 'won'
  where case
    when r.state in ('awarded', 'in_transit', 'delivered') then
      a.id is null or (a.quote_id, a.transporter_company_id, a.amount)
        is distinct from (won.id, won.transporter_company_id, won.amount_total)
    else a.id is not null or (won.id is not null and r.state <> 'cancelled')
  end`;

// A bid that was set aside or withdrawn is not "replaced", and the next one may be higher.
const FALLING_BIDS = `select 'quote ' || id as fault from (
    select q.id, q.amount_total, lag(q.amount_total) over own as earlier_total,
      lag(q.status) over own as earlier_status
    from quotes q join requests r on r.id = q.request_id and r.mode = 'auction'
    window own as (partition by q.request_id, q.transporter_company_id order by q.turn)
  ) bids
  where earlier_status = 'replaced' and amount_total >= earlier_total`;

// A linked request holds copies of its lot's quotes, which are checked there.
const NONE_AFTER_THE_CLOSE = `select 'quote ' || q.id as fault
  from quotes q join requests r on r.id = q.request_id
  where q.created_at >= coalesce(r.auction_ends_at, r.deadline) and coalesce(r.lot_id, r.id) = r.id
    and not (q.turn_before_offer is not null and q.amount_total < q.revised_from)
    and (q.revised_from is null or not exists (
      select from quotes earlier
      where (earlier.request_id, earlier.transporter_company_id) = (q.request_id, q.transporter_company_id)
        and earlier.status = 'set_aside' and earlier.turn < q.turn
    ))`;

const QUOTE_COUNTS = `select 'request ' || r.id as fault
  from requests r
  left join quotes q on q.request_id = r.id and q.status in ('active', 'won', 'lost')
  group by r.id
  having r.quote_count <> count(q.id)`;

const LOTS = `select 'request ' || lot.id as fault
  from requests lot
  where lot.lot_id = lot.id
    and lot.trucks_elsewhere + 1 <> (select count(*) from requests where lot_id = lot.id)`;

const LEDGERS = `select 'award ' || a.id as fault
  from awards a
  left join (select award_id, sum(amount) from adjustments group by award_id) adjusted
    on adjusted.award_id = a.id
  left join (select award_id, sum(amount) from payments where state = 'valid' group by award_id) paid
    on paid.award_id = a.id
  where a.cost <> a.amount + coalesce(adjusted.sum, 0) or a.paid <> coalesce(paid.sum, 0)`;

const PAYMENTS = `select 'payment ' || p.id as fault
  from payments p
  join awards a on a.id = p.award_id
  left join payments original on original.id = p.replaces_id
  where (p.request_id, p.payer_company_id, p.payee_company_id)
      <> (a.request_id, a.shipper_company_id, a.transporter_company_id)
    or original.state = 'valid' or original.award_id <> p.award_id`;

const unknownSender = (table, column) => `select '${table} ' || row.id as fault from ${table} row
  left join users u on u.id = row.${column} and not row.is_by_driver
  left join drivers d on d.id = row.${column} and row.is_by_driver
  where u.id is null and d.id is null`;

const SENDERS = `${unknownSender('trip_events', 'created_by')}
  union all ${unknownSender('documents', 'uploaded_by')}`;

/** `row` is the record, and `entry` an audit entry about it. */
const unaudited = (table, { when = 'true', entryShows = 'true' } = {}) =>
  `select '${table} ' || row.id as fault from ${table} row
   where ${when} and not exists (
     select from audit_entries entry where entry.entity_id = row.id and ${entryShows}
   )`;

const withAmount = (key, column) => `entry.after ->> '${key}' = row.${column}::text`;
const changed = (when, action) => ({ when, entryShows: `entry.action = ${action}` });

const AUDITED = [
  ...['requests', 'invitations', 'trip_events', 'documents', 'month_sheets', 'users', 'invites'],
  ...['groups', 'products', 'consignees', 'trucks', 'drivers', 'auto_bids'],
];

const AUDIT_TRAIL = [
  ...AUDITED.map((table) => unaudited(table)),
  unaudited('quotes', { entryShows: withAmount('amountTotal', 'amount_total') }),
  unaudited('awards', { entryShows: withAmount('amount', 'amount') }),
  unaudited('payments', { entryShows: withAmount('amount', 'amount') }),
  unaudited('transfers', { entryShows: withAmount('amount', 'amount') }),
  unaudited('claims', { entryShows: withAmount('amount', 'amount') }),
  unaudited('bills', { entryShows: withAmount('total', 'total') }),
  unaudited('billing_details'),
  unaudited('adjustments', {
    when: `row.kind <> 'award_ended'`,
    entryShows: withAmount('amount', 'amount'),
  }),
  unaudited('quotes', changed(`row.status = 'set_aside'`, `'quote.set_aside'`)),
  unaudited('awards', changed('row.ended_at is not null', `'award.' || row.end_kind`)),
  unaudited('payments', changed(`row.state = 'voided'`, `'payment.voided'`)),
  unaudited('transfers', changed(`row.state = 'voided'`, `'transfer.voided'`)),
  unaudited('claims', changed(`row.state <> 'open'`, `'claim.' || row.state`)),
  unaudited('bills', changed('row.cancelled_at is not null', `'bill.cancelled'`)),
  unaudited('documents', changed('row.removed', `'document.removed'`)),
].join(' union ');

export const RULES = {
  'An awarded request has one winner, and no other request has any': ONE_WINNER,
  "Each auction bid is lower than its bidder's last": FALLING_BIDS,
  'No quote came after the close, but for a set-aside one revised or an accepted offer':
    NONE_AFTER_THE_CLOSE,
  'Quote counts match the rankings': QUOTE_COUNTS,
  'A request for several trucks accounts for each': LOTS,
  'Ledgers add up': LEDGERS,
  'Payments match their award, and a corrected one is voided': PAYMENTS,
  ...MONEY_RULES,
  'Each status and paper was sent by a user or a driver': SENDERS,
  'Each change has its audit entry': AUDIT_TRAIL,
};
