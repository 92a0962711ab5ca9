-- Money is numeric(14, 2), in rupees. `seq` orders rows that may share an instant.
-- References are checked at commit, so a transaction may write its rows in any order.

create table companies (
  id uuid primary key,
  name text not null,
  type text not null check (type in ('shipper', 'transporter')),
  last_request_number integer not null default 1000,
  created_at timestamptz not null
);

create table users (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  role text not null check (role in ('director', 'staff', 'transporter')),
  name text not null,
  phone text not null,
  language text not null check (language in ('hi', 'en')),
  can_see_prices boolean not null check (can_see_prices or role = 'staff'),
  is_founder boolean not null,
  push_token text,
  read_notifications_to bigint not null default 0,
  created_at timestamptz not null,
  removed_at timestamptz
);
create unique index users_one_per_phone on users (phone) where removed_at is null;
create index users_by_company on users (company_id);

create table sign_in_codes (
  phone text primary key,
  code_hash text not null,
  sent_at timestamptz not null,
  wrong_tries integer not null default 0
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users initially deferred,
  -- The newest refresh token that has been used; it and its successor both work.
  used_generation integer not null default 0,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index sessions_by_user on sessions (user_id);

create table invites (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  phone text not null,
  role text not null check (role in ('staff', 'transporter')),
  code text not null unique,
  created_by uuid not null references users initially deferred,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  used_at timestamptz,
  revoked_at timestamptz
);
create index invites_pending on invites (company_id) where used_at is null and revoked_at is null;

create table transporter_links (
  id uuid primary key,
  shipper_company_id uuid not null references companies initially deferred,
  transporter_company_id uuid not null references companies initially deferred,
  status text not null check (status in ('active', 'blocked')),
  group_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  unique (shipper_company_id, transporter_company_id)
);
create index links_by_transporter on transporter_links (transporter_company_id);

create table groups (
  id uuid primary key,
  shipper_company_id uuid not null references companies initially deferred,
  name text not null,
  deleted_at timestamptz
);
create index groups_by_company on groups (shipper_company_id);

create table products (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  name text not null,
  merged_into uuid references products initially deferred
);
create index products_by_company on products (company_id);

create table consignees (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  name text not null,
  address text not null,
  place_id text,
  lat double precision,
  lon double precision,
  merged_into uuid references consignees initially deferred
);
create index consignees_by_company on consignees (company_id);

create table trucks (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  number text not null,
  type text not null,
  capacity_kg integer not null check (capacity_kg > 0),
  deleted_at timestamptz
);
create unique index trucks_one_per_number on trucks (company_id, number) where deleted_at is null;

create table drivers (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  name text not null,
  phone text not null,
  deleted_at timestamptz
);
create index drivers_by_company on drivers (company_id);

-- A request holds no amounts: they live on its quotes and awards.
create table requests (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  number integer not null,
  state text not null check (
    state in ('draft', 'open', 'closed', 'awarded', 'in_transit', 'delivered', 'cancelled')
  ),
  product_id uuid references products initially deferred,
  consignee_id uuid references consignees initially deferred,
  -- Each end is { text, placeId, town, townHi, state, lat, lon }.
  pickup jsonb,
  "drop" jsonb,
  route_key text,
  weight_kg integer check (weight_kg > 0),
  truck_type text,
  load_date date,
  expected_delivery timestamptz,
  instructions text not null,
  terms jsonb,
  mode text check (mode in ('sealed', 'auction')),
  deadline timestamptz,
  auction_minutes integer check (auction_minutes > 0),
  auction_starts_at timestamptz,
  auction_ends_at timestamptz,
  -- Whom a draft will invite. Publishing turns these into invitations.
  draft_invited_ids uuid[] not null,
  draft_group_ids uuid[] not null,
  quote_count integer not null,
  -- Numbers the quotes in the order that they came.
  last_turn integer not null,
  -- Rises with each change to an auction, so that a phone can tell a stale ranking from a new one.
  version integer not null,
  remind_at timestamptz,
  -- The next instant at which the clock alone changes the request.
  due_at timestamptz,
  created_by uuid not null references users initially deferred,
  created_at timestamptz not null,
  published_at timestamptz,
  -- When the shipper could first see amounts.
  opened_at timestamptz,
  closed_at timestamptz,
  cancelled_at timestamptz,
  cancel_reason text,
  unique (company_id, number),
  constraint published_requests_are_whole check (
    (published_at is null and state in ('draft', 'cancelled'))
    or num_nulls(
      published_at, product_id, consignee_id, pickup, "drop", route_key, weight_kg, truck_type,
      load_date, expected_delivery, terms, mode, deadline
    ) = 0
  )
);
create index requests_by_state on requests (company_id, state, number);
create index requests_closed on requests (company_id, closed_at) where closed_at is not null;
create index requests_due on requests (due_at) where due_at is not null;

create table invitations (
  id uuid primary key,
  seq bigint generated by default as identity,
  request_id uuid not null references requests initially deferred,
  shipper_company_id uuid not null references companies initially deferred,
  transporter_company_id uuid not null references companies initially deferred,
  created_at timestamptz not null,
  seen_at timestamptz,
  decline_reason text check (
    decline_reason in ('no_truck', 'rate_too_low', 'route_not_served', 'date_clash', 'other')
  ),
  decline_note text,
  declined_at timestamptz,
  -- What the shipper changed since this transporter last quoted.
  changed text[] not null,
  requote_until timestamptz,
  outbid_at timestamptz,
  -- Digests of the amounts that were compared with the route's median; see services/lowQuote.js.
  comparisons text[] not null,
  -- The last four are worked out by the domain on every write, and stored to keep lists quick.
  outcome text not null,
  final_rank integer,
  tasks jsonb not null,
  ongoing text,
  unique (request_id, transporter_company_id)
);
create index invitations_history on invitations (transporter_company_id, seq);
create index invitations_by_outcome on invitations (transporter_company_id, outcome, seq);
create index invitations_by_shipper on invitations (transporter_company_id, shipper_company_id, seq);
create index invitations_by_time on invitations (transporter_company_id, created_at);
create index invitations_with_tasks on invitations (transporter_company_id) where tasks <> '[]';
create index invitations_ongoing on invitations (transporter_company_id) where ongoing is not null;

create table quotes (
  id uuid primary key,
  request_id uuid not null,
  transporter_company_id uuid not null,
  basis text not null check (basis in ('truck', 'kg')),
  amount_total numeric(14, 2) not null check (amount_total > 0),
  rate_per_kg numeric(14, 2) not null check (rate_per_kg >= 0),
  status text not null check (
    status in ('active', 'replaced', 'set_aside', 'withdrawn', 'won', 'lost')
  ),
  set_aside_reason text,
  -- Hidden from the shipper. Only quotes that stand at the opening are ever unsealed.
  sealed boolean not null,
  -- Priced on details that the shipper has since changed.
  outdated boolean not null,
  -- For a quote sent after the close: the total that was set aside.
  revised_from numeric(14, 2),
  is_latest boolean not null check (is_latest or status in ('replaced', 'set_aside', 'withdrawn')),
  turn integer not null,
  reached_turn integer not null,
  created_by uuid not null,
  created_at timestamptz not null,
  foreign key (request_id, transporter_company_id)
    references invitations (request_id, transporter_company_id) initially deferred
);
-- Only a transporter's latest quote can be active, so this allows it one active quote.
create unique index quotes_one_latest on quotes (request_id, transporter_company_id) where is_latest;
create unique index quotes_one_winner on quotes (request_id) where status = 'won';
create index quotes_in_order on quotes (request_id, transporter_company_id, turn);

-- An award carries the job: its truck, its trip and its ledger.
create table awards (
  id uuid primary key,
  seq bigint generated by default as identity,
  request_id uuid not null references requests initially deferred,
  quote_id uuid not null unique references quotes initially deferred,
  shipper_company_id uuid not null references companies initially deferred,
  transporter_company_id uuid not null references companies initially deferred,
  route_key text not null,
  amount numeric(14, 2) not null check (amount > 0),
  rate_per_kg numeric(14, 2) not null,
  advance_pct integer not null check (advance_pct between 0 and 100),
  balance_days integer not null check (balance_days >= 0),
  -- The amount plus the adjustments, and the sum of the valid payments.
  cost numeric(14, 2) not null check (cost >= 0),
  paid numeric(14, 2) not null check (paid >= 0),
  earned_on date,
  reason text,
  awarded_at timestamptz not null,
  confirmed_at timestamptz,
  -- Copied from the fleet, so that editing or deleting a truck or driver leaves past jobs alone.
  truck_id uuid references trucks initially deferred,
  truck_number text,
  driver_id uuid references drivers initially deferred,
  driver_name text,
  driver_phone text,
  trip_status text,
  loaded_at timestamptz,
  delivered_at timestamptz,
  position jsonb,
  paper_kinds text[] not null,
  ended_at timestamptz,
  end_kind text check (end_kind in ('backed_out', 'taken_back', 'cancelled')),
  end_reason text,
  check ((ended_at is null) = (end_kind is null))
);
create unique index awards_one_running on awards (request_id) where ended_at is null;
create index awards_by_request on awards (request_id);
create index awards_by_shipper on awards (shipper_company_id, seq);
create index awards_by_route on awards (shipper_company_id, route_key, awarded_at) where ended_at is null;
create index awards_earned on awards (transporter_company_id, earned_on);
create index awards_between on awards (transporter_company_id, shipper_company_id, seq);
create index awards_by_time on awards (shipper_company_id, awarded_at);
create index awards_delivered on awards (shipper_company_id, delivered_at) where delivered_at is not null;
create index awards_unsettled_by_shipper on awards (shipper_company_id, coalesce(earned_on, 'infinity'), seq)
  where cost <> paid;
create index awards_paid_by_shipper on awards (shipper_company_id, seq) where cost = paid and cost > 0;
create index awards_unsettled_by_transporter on awards (transporter_company_id) where cost <> paid;

create table trip_events (
  id uuid primary key,
  seq bigint generated by default as identity,
  request_id uuid not null references requests initially deferred,
  award_id uuid not null references awards initially deferred,
  status text not null check (status in ('loaded', 'on_way', 'reached', 'delayed')),
  note text,
  lat double precision,
  lon double precision,
  at timestamptz not null,
  received_at timestamptz not null,
  by_shipper boolean not null,
  sender_ref text,
  created_by uuid not null references users initially deferred,
  undone_at timestamptz,
  undone_by uuid references users initially deferred,
  undo_reason text
);
create index trip_events_by_request on trip_events (request_id, seq);

create table documents (
  id uuid primary key,
  request_id uuid not null references requests initially deferred,
  award_id uuid references awards initially deferred,
  kind text not null,
  content_type text not null,
  size integer not null,
  shows_price boolean not null,
  sender_ref text,
  uploaded_by uuid not null references users initially deferred,
  uploader_company_id uuid not null references companies initially deferred,
  created_at timestamptz not null,
  removed boolean not null,
  removed_reason text check (removed = (removed_reason is not null))
);
create index documents_by_request on documents (request_id);

create table payments (
  id uuid primary key,
  seq bigint generated by default as identity,
  request_id uuid not null references requests initially deferred,
  award_id uuid not null references awards initially deferred,
  payer_company_id uuid not null references companies initially deferred,
  payee_company_id uuid not null references companies initially deferred,
  amount numeric(14, 2) not null check (amount > 0),
  paid_on date not null,
  method text not null check (method in ('bank', 'upi', 'cash', 'cheque', 'tds')),
  reference text,
  state text not null check (state in ('valid', 'voided')),
  replaces_id uuid unique references payments initially deferred,
  recorded_by uuid not null references users initially deferred,
  created_at timestamptz not null,
  voided_by uuid references users initially deferred,
  voided_at timestamptz,
  void_reason text check ((state = 'voided') = (void_reason is not null))
);
create index payments_by_request on payments (request_id, seq);
create index payments_by_payee on payments (payee_company_id, seq);
create index payments_between on payments (payee_company_id, payer_company_id, seq);
create index payments_by_payer on payments (payer_company_id, paid_on);

create table adjustments (
  id uuid primary key,
  seq bigint generated by default as identity,
  request_id uuid not null references requests initially deferred,
  award_id uuid not null references awards initially deferred,
  transporter_company_id uuid not null references companies initially deferred,
  -- `award_ended` is written by the server, to bring the cost to zero.
  kind text not null check (
    kind in ('detention', 'shortage', 'weighbridge', 'cancellation_charge', 'other', 'award_ended')
  ),
  amount numeric(14, 2) not null check (amount <> 0),
  reason text,
  created_by uuid not null references users initially deferred,
  created_at timestamptz not null
);
create index adjustments_by_time on adjustments (created_at);
create index adjustments_by_request on adjustments (request_id, seq);
create index adjustments_by_transporter on adjustments (transporter_company_id, seq);

create table month_sheets (
  id uuid primary key,
  company_id uuid not null references companies initially deferred,
  month text not null,
  carry_over numeric(14, 2) not null check (carry_over >= 0),
  choice text not null check (choice in ('carry', 'fresh')),
  created_at timestamptz not null,
  unique (company_id, month)
);

create table notifications (
  id uuid primary key,
  seq bigint generated by default as identity,
  company_id uuid not null,
  directors_only boolean not null,
  type text not null,
  request_id uuid,
  params jsonb not null,
  created_at timestamptz not null
);
create index notifications_by_company on notifications (company_id, seq);

create table price_views (
  request_id uuid not null references requests initially deferred,
  user_id uuid not null references users initially deferred,
  first_at timestamptz not null,
  primary key (request_id, user_id)
);

create table audit_entries (
  seq bigint generated by default as identity primary key,
  id uuid not null,
  company_id uuid not null,
  -- Null when the clock acted.
  actor_id uuid,
  action text not null,
  entity text not null,
  entity_id uuid not null,
  request_id uuid,
  -- The name of whom or what the entry is about, as it was then.
  subject text,
  before jsonb,
  after jsonb,
  at timestamptz not null
);
create index audit_by_company on audit_entries (company_id, at, seq);
create index audit_by_entity on audit_entries (company_id, entity, at, seq);
create index audit_by_actor on audit_entries (company_id, actor_id, at, seq);
create index audit_by_request on audit_entries (request_id, at, seq);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'audit entries are append-only';
end $$;

create trigger audit_is_append_only before update or delete or truncate on audit_entries
  for each statement execute function refuse_audit_change();

create table idempotency_records (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  result json not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);

-- Rate limits, shared by all server processes. Losing them in a crash does no harm.
create unlogged table call_counts (
  key text primary key,
  calls integer not null,
  resets_at timestamptz not null
);
