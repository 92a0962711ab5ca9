-- Totals over years of history read one table, or a small index, for each row that they cover.

-- Kept with the outcome, while that is won or lost.
alter table invitations add decided_route text, add decided_rate numeric;
update invitations i set decided_route = r.route_key, decided_rate = q.rate_per_tonne
from requests r join quotes q on q.request_id = r.id and q.is_latest
where i.outcome in ('won', 'lost')
  and (i.request_id, i.transporter_company_id) = (q.request_id, q.transporter_company_id);

create index quotes_used_up on quotes (request_id)
  where is_latest and not sealed and not outdated and status in ('withdrawn', 'allotted');

-- Not `> 0`, or a plan could read the whole of payments_with_tds for each award in its place.
create index payments_withholding on payments (award_id) where tds <> 0;
