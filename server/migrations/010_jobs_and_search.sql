-- A table cannot be altered while checks on its changed rows are waiting.
set constraints all immediate;

-- A quote whose award was taken back can be awarded again.
alter table awards drop constraint awards_quote_id_key;

-- The one-tap reason for a cancellation. Transporters see it, and never the typed one.
alter table requests add column cancel_cause text
  check (cancel_cause in ('order', 'notReady', 'mistake'));

update requests r set cancel_cause = tapped.cause
from (values
  ('order', array['The order was cancelled', 'ऑर्डर रद्द हो गया']),
  ('notReady', array['The goods are not ready', 'माल तैयार नहीं है']),
  ('mistake', array['Made by mistake', 'गलती से बना'])
) tapped (cause, sentences)
where r.cancel_reason = any(tapped.sentences);

-- A job that is delivered and paid in full waits for no paper.
update invitations i set tasks = '[]'
from awards a
where (a.request_id, a.transporter_company_id) = (i.request_id, i.transporter_company_id)
  and i.tasks <> '[]' and a.ended_at is null and a.delivered_at is not null and a.paid >= a.cost;

-- A quote that was already set aside or withdrawn when the load changed is void as well.
with voided as (
  update quotes q set outdated = true from invitations i
  where (q.request_id, q.transporter_company_id) = (i.request_id, i.transporter_company_id)
    and q.is_latest and not q.outdated and q.status in ('set_aside', 'withdrawn') and i.changed <> '{}'
  returning i.id
)
update invitations i set outcome = case r.state when 'open' then 'open' else 'missed' end
from voided, requests r
where i.id = voided.id and r.id = i.request_id and i.outcome in ('set_aside', 'withdrawn');

-- A restore loads its tables next, in any order.
set constraints all deferred;
