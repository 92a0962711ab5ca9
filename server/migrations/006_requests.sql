-- Rises with each edit, so that one made on an older copy is refused. Quotes and bids leave it.
alter table requests add column revision integer not null default 1;

-- Several trucks at once: see domain/lots.js. `lot_id` is the request that was published, and is
-- set on it and on those split off it from the first award.
alter table requests
  add column truck_count integer not null default 1,
  add column trucks_elsewhere integer not null default 0,
  add column lot_id uuid references requests initially deferred,
  add constraint a_request_has_a_truck check (trucks_elsewhere between 0 and truck_count - 1);
create index requests_by_lot on requests (lot_id) where lot_id is not null;

alter table awards add column lot_id uuid;

alter table quotes
  add column truck_count integer not null default 1 check (truck_count > 0),
  drop constraint quotes_status_check,
  add constraint quotes_status_check check (
    status in ('active', 'replaced', 'set_aside', 'withdrawn', 'won', 'lost', 'allotted')
  );
