-- A table cannot be altered while checks on its changed rows are waiting.
set constraints all immediate;

alter table groups add column revision integer not null default 1;
alter table products add column revision integer not null default 1;
alter table consignees add column revision integer not null default 1;
alter table trucks add column revision integer not null default 1;
alter table drivers add column revision integer not null default 1;

-- Lists are read a page at a time, by name.
drop index groups_by_company, products_by_company, consignees_by_company, drivers_by_company;
create index groups_by_name on groups (shipper_company_id, lower(name), id);
create index products_by_name on products (company_id, lower(name), id);
create index consignees_by_name on consignees (company_id, lower(name), id);
create index drivers_by_phone on drivers (company_id, phone);

-- A truck's number has one spelling: see domain/typed/truckNumber.js.
create function zero_padded(number text) returns text language sql immutable as $$
  select coalesce(
    part[1] || lpad(part[2], 2, '0') || part[3] || lpad(part[4], 4, '0'), number
  ) from regexp_match(number, '^([A-Z]{2})(\d{1,2})([A-Z]{1,3}|(?=\d{4}$))(\d{1,4})$') part
$$;
create function one_spelling(number text) returns text language sql immutable as $$
  select regexp_replace(zero_padded(number), '^DL0(?=\d[A-Z])', 'DL')
$$;

-- Of a truck saved in two spellings, the one that last had a job stays and takes the other's jobs.
with spellings as (
  select t.id, first_value(t.id) over (
    partition by t.company_id, one_spelling(t.number) order by jobs.last_seq desc nulls last, t.id
  ) as keeper_id
  from trucks t
  left join (select truck_id, max(seq) as last_seq from awards group by truck_id) jobs
    on jobs.truck_id = t.id
  where t.deleted_at is null
), hidden as (
  update trucks t set deleted_at = now() from spellings s where t.id = s.id and s.id <> s.keeper_id
)
update awards a set truck_id = s.keeper_id from spellings s
where a.truck_id = s.id and s.id <> s.keeper_id;

update trucks set number = one_spelling(number) where number <> one_spelling(number);
update awards set truck_number = one_spelling(truck_number)
where truck_number <> one_spelling(truck_number);
drop function one_spelling, zero_padded;

-- A stand-in is a company with no users, which holds an invited transporter's place in groups and
-- on requests. See accounts/standIns.js.
alter table companies
  add column invited_phone text,
  add column joined_as uuid references companies initially deferred;
create index companies_standing_in on companies (invited_phone) where invited_phone is not null;
alter table invites add column name text;
alter table transporter_links add column stand_in_id uuid references companies initially deferred;

-- A copy of the transporter's name, so that a page of the list needs no sorting.
alter table transporter_links add column name text not null default '';
update transporter_links l set name = c.name from companies c where c.id = l.transporter_company_id;
create index links_by_name on transporter_links (shipper_company_id, lower(name), transporter_company_id);
create function name_key(name text) returns text language sql immutable as $$
  select regexp_replace(lower(name), '[\s.,/&\u00a0\u093c\u200b-\u200f-]+', '', 'g')
$$;
create index links_by_name_key on transporter_links (shipper_company_id, name_key(name));
create index links_by_group on transporter_links using gin (group_ids) with (fastupdate = off);

create function rename_links() returns trigger language plpgsql as $$
begin
  update transporter_links set name = new.name where transporter_company_id = new.id;
  return null;
end $$;
create trigger links_follow_the_name after update of name on companies
  for each row execute function rename_links();

create index invites_pending_by_time on invites (company_id, created_at)
  where used_at is null and revoked_at is null;

with invited as materialized (
  select gen_random_uuid() as id, i.company_id, i.phone, min(i.created_at) as created_at,
    regexp_replace(i.phone, '^(\+91)(\d{5})', '\1 \2 ') as name
  from invites i join companies shipper on shipper.id = i.company_id and shipper.type = 'shipper'
  where i.role = 'transporter' and i.used_at is null and i.revoked_at is null and not exists (
    select from users u join transporter_links l on l.transporter_company_id = u.company_id
    where u.phone = i.phone and u.removed_at is null and l.shipper_company_id = i.company_id
  )
  group by i.company_id, i.phone
), stand_ins as (
  insert into companies (id, name, type, created_at, invited_phone)
  select id, name, 'transporter', created_at, phone from invited
)
insert into transporter_links (id, shipper_company_id, transporter_company_id, status, created_at, name)
select gen_random_uuid(), company_id, id, 'active', created_at, name from invited;

-- A restore loads its tables next, in any order.
set constraints all deferred;
