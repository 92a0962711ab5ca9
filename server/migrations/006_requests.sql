-- Rises with each edit, so that one made on an older copy is refused. Quotes and bids leave it.
alter table requests add column revision integer not null default 1;
