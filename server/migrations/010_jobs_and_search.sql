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

-- Search. Its indexes are on expressions, so there is no copy to keep in step or to back up, and a
-- bid, which changes none of these columns, does not touch them. See search/index.js.

create function search_words(words text) returns tsvector immutable
  return array_to_tsvector(array_remove(regexp_split_to_array(
    translate(lower(words), U&'०१२३४५६७८९\093C\200C\200D', '0123456789'), '[\s!-/:-@\[-`{-~।]+'
  ), ''));

-- Names are given by id, so that renaming one changes no request's keys.
create function request_keys(
  company_id uuid, number integer, pickup jsonb, "drop" jsonb, product_id uuid, consignee_id uuid
) returns text[] immutable
  return array[
    company_id::text, '#' || number::text, '<' || (pickup ->> 'placeId'),
    '>' || ("drop" ->> 'placeId'), product_id::text, consignee_id::text
  ];

-- The ways in which people write a number such as GJ05AB0123 or SR/0451, or the end of it.
create function number_spellings(number text) returns text immutable
  return array_to_string(array[
    number, regexp_replace(number, '[^A-Za-z0-9]', '', 'g'),
    substring(number from '\d.*'), substring(number from '[1-9].*'),
    substring(number from '[A-Za-z]+\d+$'), substring(number from '(\d{1,4})\D*$'),
    ltrim(substring(number from '(\d+)\D*$'), '0')
  ], ' ');

-- A job's words are found only together with the id of one of its two sides.
create function job_words(
  shipper_id uuid, transporter_id uuid, truck text, driver text, lr text, ended_at timestamptz
) returns tsvector immutable
  return case when ended_at is null then
    array_to_tsvector(array['@' || shipper_id::text, '@' || transporter_id::text])
    || search_words(number_spellings(truck) || ' ' || number_spellings(lr) || ' ' || coalesce(driver, ''))
  end;

-- The embedded engine has no autovacuum to empty a list of pending entries, so none is kept.
create index requests_search on requests
  using gin (request_keys(company_id, number, pickup, "drop", product_id, consignee_id))
  with (fastupdate = off);
create index awards_search on awards
  using gin (job_words(shipper_company_id, transporter_company_id, truck_number, driver_name, lr_number, ended_at))
  with (fastupdate = off);
create index products_search on products using gin (search_words(name)) with (fastupdate = off);
create index consignees_search on consignees using gin (search_words(name)) with (fastupdate = off);
create index companies_search on companies using gin (search_words(name)) with (fastupdate = off);

-- What a user has looked at since last opening the inbox. A topic is a request, or a notification
-- that is about none.
create table topics_read (
  user_id uuid not null references users initially deferred,
  topic_id uuid not null,
  up_to bigint not null,
  primary key (user_id, topic_id)
);

-- What a job costs its transporter. It is apart from the award, which the shipper reads.
create table job_costs (
  id uuid primary key,
  award_id uuid not null unique references awards initially deferred,
  hire numeric(14, 2) check (hire > 0),
  diesel numeric(14, 2) check (diesel > 0),
  other numeric(14, 2) check (other > 0),
  -- The sum of the three, or null if all have been cleared.
  spent numeric(14, 2) check (coalesce(spent, 0) = coalesce(hire, 0) + coalesce(diesel, 0) + coalesce(other, 0)),
  revision integer not null
);

-- A restore loads its tables next, in any order.
set constraints all deferred;
