-- A table cannot be altered while the checks of its updated rows are deferred.
set constraints all immediate;

alter table documents
  add file_name text,
  add lr_number text,
  -- `created_at` is the phone's time, so a day's uploads are counted by this one.
  add received_at timestamptz,
  add removed_by uuid references users initially deferred,
  add removed_at timestamptz;

-- An invoice and an e-way bill state what the goods are worth, and often the freight.
update documents
  set received_at = created_at, shows_price = shows_price or kind in ('invoice', 'eway_bill');

update documents d set removed_by = e.actor_id, removed_at = e.at
  from audit_entries e
  where d.removed and e.request_id = d.request_id and e.entity_id = d.id
    and e.action = 'document.removed';

alter table trip_events add reason text check (
  reason in ('traffic', 'breakdown', 'checkpost', 'queue', 'other')
);

-- A one-tap reason used to be stored as its sentence, in the note that is now withheld.
update trip_events e set reason = tapped.reason, note = null
  from (values
    ('traffic', 'Traffic or road closed', 'जाम है या रास्ता बंद है'),
    ('breakdown', 'Truck broke down', 'गाड़ी खराब हो गई'),
    ('checkpost', 'Held at a checkpost', 'नाके पर रुकी है'),
    ('queue', 'Waiting to load or unload', 'भरने या खाली करने का इंतज़ार')
  ) tapped (reason, english, hindi)
  where e.status = 'delayed' and e.note in (tapped.english, tapped.hindi);

alter table awards
  -- Worked out by the domain at delivery, and stored so that no query repeats the rule.
  add on_time boolean,
  -- That of the job's latest LR.
  add lr_number text,
  add position_heard_at timestamptz;

update awards a set on_time = a.delivered_at <= r.expected_delivery
  from requests r where r.id = a.request_id and a.delivered_at is not null;

alter table documents alter received_at set not null;
create index documents_by_uploader on documents (uploader_company_id, received_at);

create index awards_with_truck on awards (transporter_company_id, seq) where truck_id is not null;
create index awards_under_way on awards (transporter_company_id, seq)
  where truck_id is not null and delivered_at is null and ended_at is null;

-- The link by which a driver, who has no account, reports on one job.
alter table awards
  add driver_link_code text,
  add driver_link_by uuid references users initially deferred;
create unique index awards_by_driver_link on awards (driver_link_code)
  where driver_link_code is not null;

-- These now name a user or a driver, which `check` holds them to.
alter table trip_events
  drop constraint trip_events_created_by_fkey,
  drop constraint trip_events_undone_by_fkey,
  add is_by_driver boolean not null default false;
alter table documents
  drop constraint documents_uploaded_by_fkey,
  add is_by_driver boolean not null default false;
create index audit_driver_renamings on audit_entries (entity_id, seq)
  where action = 'driver.edited' and before ->> 'name' is not null;
