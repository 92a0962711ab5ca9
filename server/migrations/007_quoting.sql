alter table quotes
  drop constraint quotes_basis_check,
  add constraint quotes_basis_check check (basis in ('truck', 'tonne', 'kg')),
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
