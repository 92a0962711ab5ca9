// What must hold of the stored records. Each query gives a `fault` for every record that breaks it.

const unknownSender = (table, column) => `select '${table} ' || row.id as fault from ${table} row
  left join users u on u.id = row.${column} and not row.is_by_driver
  left join drivers d on d.id = row.${column} and row.is_by_driver
  where u.id is null and d.id is null`;

/** `row` is the record, and `entry` an audit entry about it. */
const unaudited = (table, { when = 'true', entryShows = 'true' } = {}) =>
  `select '${table} ' || row.id as fault from ${table} row
   where ${when} and not exists (
     select from audit_entries entry where entry.entity_id = row.id and ${entryShows}
   )`;

const showing = (key, column = key) => ({
  entryShows: `entry.after ->> '${key}' = row.${column}::text`,
});
const changed = (when, action) => ({ when, entryShows: `entry.action = ${action}` });

const AUDITED = [
  ...['requests', 'invitations', 'trip_events', 'documents', 'month_sheets', 'users', 'invites'],
  ...['groups', 'products', 'consignees', 'trucks', 'drivers', 'auto_bids'],
];

const AUDIT_TRAIL = [
  ...AUDITED.map((table) => unaudited(table)),
  unaudited('quotes', showing('amountTotal', 'amount_total')),
  ...['awards', 'payments', 'transfers', 'claims'].map((table) =>
    unaudited(table, showing('amount')),
  ),
  unaudited('bills', showing('total')),
  unaudited('billing_details'),
  unaudited('adjustments', { when: `row.kind <> 'award_ended'`, ...showing('amount') }),
  unaudited('quotes', changed(`row.status = 'set_aside'`, `'quote.set_aside'`)),
  unaudited('awards', changed('row.ended_at is not null', `'award.' || row.end_kind`)),
  unaudited('payments', changed(`row.state = 'voided'`, `'payment.voided'`)),
  unaudited('transfers', changed(`row.state = 'voided'`, `'transfer.voided'`)),
  unaudited('claims', changed(`row.state <> 'open'`, `'claim.' || row.state`)),
  unaudited('bills', changed('row.cancelled_at is not null', `'bill.cancelled'`)),
  unaudited('documents', changed('row.removed', `'document.removed'`)),
].join(' union ');

export const RULES = {
  'An awarded request has one winner, and no other request has any': `
    select 'request ' || r.id as fault
    from requests r
    left join awards a on a.request_id = r.id and a.ended_at is null
    left join quotes won on won.request_id = r.id and won.status = 'won'
    where case
      when r.state in ('awarded', 'in_transit', 'delivered') then
        a.id is null or (a.quote_id, a.transporter_company_id, a.amount)
          is distinct from (won.id, won.transporter_company_id, won.amount_total)
      else a.id is not null or (won.id is not null and r.state <> 'cancelled')
    end`,

  // A bid that was set aside or withdrawn is not "replaced", and the next one may be higher.
  "Each auction bid is lower than its bidder's last": `
    select 'quote ' || id as fault from (
      select q.id, q.amount_total, lag(q.amount_total) over own as earlier_total,
        lag(q.status) over own as earlier_status
      from quotes q join requests r on r.id = q.request_id and r.mode = 'auction'
      window own as (partition by q.request_id, q.transporter_company_id order by q.turn)
    ) bids
    where earlier_status = 'replaced' and amount_total >= earlier_total`,

  // A linked request holds copies of its lot's quotes, which are checked there.
  'No quote came after the close, but for a set-aside one revised or an accepted offer': `
    select 'quote ' || q.id as fault
    from quotes q join requests r on r.id = q.request_id
    where q.created_at >= coalesce(r.auction_ends_at, r.deadline) and coalesce(r.lot_id, r.id) = r.id
      and not (q.turn_before_offer is not null and q.amount_total < q.revised_from)
      and (q.revised_from is null or not exists (
        select from quotes earlier
        where (earlier.request_id, earlier.transporter_company_id) = (q.request_id, q.transporter_company_id)
          and earlier.status = 'set_aside' and earlier.turn < q.turn
      ))`,

  'Quote counts match the rankings': `
    select 'request ' || r.id as fault
    from requests r
    left join quotes q on q.request_id = r.id and q.status in ('active', 'won', 'lost')
    group by r.id
    having r.quote_count <> count(q.id)`,

  'A won or lost invitation keeps its route and rate, and no other does': `
    select 'invitation ' || i.id as fault
    from invitations i
    left join quotes q on (q.request_id, q.transporter_company_id) = (i.request_id, i.transporter_company_id)
      and q.is_latest and i.outcome in ('won', 'lost')
    left join requests r on r.id = q.request_id
    where (i.decided_route, i.decided_rate) is distinct from (r.route_key, q.rate_per_tonne)`,

  'A request for several trucks accounts for each': `
    select 'request ' || lot.id as fault
    from requests lot
    where lot.lot_id = lot.id
      and lot.trucks_elsewhere + 1 <> (select count(*) from requests where lot_id = lot.id)`,

  'Ledgers add up': `
    select 'award ' || a.id as fault
    from awards a
    left join (select award_id, sum(amount) from adjustments group by award_id) adjusted
      on adjusted.award_id = a.id
    left join (select award_id, sum(amount) from payments where state = 'valid' group by award_id) paid
      on paid.award_id = a.id
    where a.cost <> a.amount + coalesce(adjusted.sum, 0) or a.paid <> coalesce(paid.sum, 0)`,

  'Payments match their award, and a corrected one is voided': `
    select 'payment ' || p.id as fault
    from payments p
    join awards a on a.id = p.award_id
    left join payments original on original.id = p.replaces_id
    where (p.request_id, p.payer_company_id, p.payee_company_id)
        <> (a.request_id, a.shipper_company_id, a.transporter_company_id)
      or original.state = 'valid' or original.award_id <> p.award_id`,

  'A transfer is the sum of its lines, which stand or fall with it': `
    select 'transfer ' || t.id as fault
    from transfers t
    left join payments p on p.transfer_id = t.id
    left join transfers original on original.id = t.replaces_id
    group by t.id, original.state
    having (t.amount, t.tds, t.line_count) is distinct from (sum(p.amount), sum(p.tds), count(p.id))
      or bool_or((p.state, p.paid_on, p.payer_company_id, p.payee_company_id)
        <> (t.state, t.paid_on, t.shipper_company_id, t.transporter_company_id))
      or original.state = 'valid'`,

  'An accepted claim has its adjustment': `
    select 'claim ' || c.id as fault
    from claims c
    join awards a on a.id = c.award_id
    left join adjustments j on j.id = c.adjustment_id
    where (c.request_id, c.shipper_company_id, c.transporter_company_id)
        <> (a.request_id, a.shipper_company_id, a.transporter_company_id)
      or (c.state = 'accepted' and (j.award_id, j.amount) is distinct from (c.award_id, c.accepted_amount))`,

  'A bill adds up, and holds its loads until it is cancelled': `
    select 'bill ' || b.id as fault
    from bills b, lateral (
      select sum(cost) as total, count(*) as line_count, array_agg("awardId" order by "awardId") as ids
      from jsonb_to_recordset(b.content -> 'lines') as line ("awardId" uuid, cost numeric)
    ) printed
    where (b.total, b.line_count) is distinct from (printed.total, printed.line_count)
      or array(select id from awards where bill_id = b.id order by id)
        <> case when b.cancelled_at is null then printed.ids else '{}' end`,

  'Bill numbers have no gaps': `
    select 'bill ' || id as fault from (
      select id, serial - lag(serial) over (
        partition by transporter_company_id, year, series order by serial) as step
      from bills
    ) numbered where step <> 1`,

  'Each status and paper was sent by a user or a driver': `
    ${unknownSender('trip_events', 'created_by')}
    union all ${unknownSender('documents', 'uploaded_by')}`,

  'Each change has its audit entry': AUDIT_TRAIL,
};
