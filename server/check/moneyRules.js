// The rules of rules.js that are about bills, transfers and claims.

const TRANSFERS = `select 'transfer ' || t.id as fault
  from transfers t
  left join payments p on p.transfer_id = t.id
  left join transfers original on original.id = t.replaces_id
  group by t.id, original.state
  having (t.amount, t.tds, t.line_count) is distinct from (sum(p.amount), sum(p.tds), count(p.id))
    or bool_or((p.state, p.paid_on, p.payer_company_id, p.payee_company_id)
      <> (t.state, t.paid_on, t.shipper_company_id, t.transporter_company_id))
    or original.state = 'valid'`;

const CLAIMS = `select 'claim ' || c.id as fault
  from claims c
  join awards a on a.id = c.award_id
  left join adjustments j on j.id = c.adjustment_id
  where (c.request_id, c.shipper_company_id, c.transporter_company_id)
      <> (a.request_id, a.shipper_company_id, a.transporter_company_id)
    or (c.state = 'accepted' and (j.award_id, j.amount) is distinct from (c.award_id, c.accepted_amount))`;

const BILLS = `select 'bill ' || b.id as fault
  from bills b, lateral (
    select sum(cost) as total, count(*) as line_count, array_agg("awardId" order by "awardId") as ids
    from jsonb_to_recordset(b.content -> 'lines') as line ("awardId" uuid, cost numeric)
  ) printed
  where (b.total, b.line_count) is distinct from (printed.total, printed.line_count)
    or array(select id from awards where bill_id = b.id order by id)
      <> case when b.cancelled_at is null then printed.ids else '{}' end`;

const BILL_NUMBERS = `select 'bill ' || id as fault from (
    select id, serial - lag(serial) over (
      partition by transporter_company_id, year, series order by serial) as step
    from bills
  ) numbered where step <> 1`;

export const MONEY_RULES = {
  'A transfer is the sum of its lines, which stand or fall with it': TRANSFERS,
  'An accepted claim has its adjustment': CLAIMS,
  'A bill adds up, and holds its loads until it is cancelled': BILLS,
  'Bill numbers have no gaps': BILL_NUMBERS,
};
