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

-- Each process remembers a live auction, with its names, until its version moves, so a new name moves it.
-- An auction that is not yet live is only locked, so that it cannot start with the old name.
create function outdate_auctions() returns trigger language plpgsql as $$
begin
  update requests r set version = version + (opened_at is not null)::int
  where due_at is not null and mode = 'auction' and (company_id = new.id or (
    select true from invitations where request_id = r.id and transporter_company_id = new.id
  ));
  return null;
end $$;

create trigger a_new_name_outdates_auctions after update of name on companies
  for each row when (old.name <> new.name) execute function outdate_auctions();
