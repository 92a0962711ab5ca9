alter table quotes
  drop constraint quotes_basis_check,
  add constraint quotes_basis_check check (basis in ('truck', 'tonne', 'kg')),
  -- Marks an accepted offer. With `revised_from`, it is the place that rivals go on seeing.
  add column turn_before_offer integer,
  add column rate_per_tonne numeric(14, 2) check (rate_per_tonne >= 0);

-- A quote that was priced on another weight no longer agrees with the request's.
update quotes q set rate_per_tonne = case
    when round(q.amount_total / r.weight_kg, 2) = q.rate_per_kg then q.amount_total * 1000 / r.weight_kg
    else q.rate_per_kg * 1000
  end
  from requests r where r.id = q.request_id;
set constraints all immediate;
alter table quotes alter column rate_per_tonne set not null;

-- The least that an auction bid must fall.
alter table requests add column min_step numeric(14, 2) not null default 100 check (min_step > 0);

update requests set version = 0 where state = 'open' and opened_at is null;

-- The last low bid that this transporter was asked about and confirmed.
alter table invitations add column confirmed_low numeric(14, 2);

-- The Director's latest offer of a lower price; see domain/offers.js.
alter table invitations add column offer jsonb;

create table auto_bids (
  id uuid primary key,
  request_id uuid not null,
  transporter_company_id uuid not null,
  floor numeric(14, 2) not null check (floor > 0),
  step numeric(14, 2) not null check (step > 0),
  state text not null check (state in ('on', 'at_floor', 'stopped', 'off')),
  set_by uuid not null references users initially deferred,
  unique (request_id, transporter_company_id),
  foreign key (request_id, transporter_company_id)
    references invitations (request_id, transporter_company_id) initially deferred
);
