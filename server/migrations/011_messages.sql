-- A table cannot be altered while checks on its changed rows are waiting.
set constraints all immediate;

alter table users add column wants_messages boolean not null default true;

-- News for the operator's gateway. A row that is dropped unsent is deleted. See notices/courier.js.
create table messages (
  id uuid primary key,
  kind text not null check (kind in ('join', 'invited', 'quote_again', 'won')),
  -- Whose daily cap it counts against.
  company_id uuid not null,
  -- Rows with one reader go as one message: a transporter or its stand-in, else the invite itself.
  reader_id uuid not null,
  request_id uuid,
  notification_id uuid,
  state text not null default 'waiting' check (state in ('waiting', 'sending', 'sent')),
  -- When to look at it next. While it is being sent, when its sender counts as dead.
  due_at timestamptz not null,
  phone text,
  tried_at timestamptz,
  try_count integer not null default 0,
  -- Whether the gateway said that it took it. One that stayed silent may or may not have.
  is_taken boolean not null default false
);
create index messages_due on messages (due_at) where state <> 'sent';
create index messages_by_reader on messages (reader_id) where state <> 'sent';
create index messages_by_request on messages (request_id) where state = 'sent';
create index messages_by_phone on messages (phone, tried_at) where phone is not null;
create index messages_by_company on messages (company_id, tried_at) where state <> 'waiting';
create index messages_by_age on messages (due_at) where state = 'sent';

set constraints all deferred;
