-- A row is one unbroken stretch in which a server process took calls and reached the database.
-- Time that no row covers was an outage. Backups leave this table out.
create table uptime (
  id uuid primary key,
  started_at timestamptz not null,
  -- Every quote that reached the process before this has been decided, but for those in `waiting`.
  heard_until timestamptz not null,
  -- For each request with quotes still under way, when the first of them arrived.
  waiting jsonb not null,
  is_running boolean not null
);

create index idempotency_by_age on idempotency_records (created_at);
