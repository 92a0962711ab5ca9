-- A transporter's colleague may be without price access. Its founder never is.
alter table users drop constraint users_check;
alter table users add constraint heads_see_prices
  check (can_see_prices or role = 'staff' or (role = 'transporter' and not is_founder));

alter table invites add column can_see_prices boolean not null default false;
update invites set can_see_prices = true where role = 'transporter';
create index invites_by_phone on invites (phone);

-- A phone's row outlives its code, to count the day's codes and wrong tries.
alter table sign_in_codes
  alter column code_hash drop not null,
  add column sent_times timestamptz[] not null default '{}',
  add column wrong_times timestamptz[] not null default '{}',
  -- Set by the sign-in that used the code, so that its sender can repeat it after a lost reply.
  add column receipt_hash text;

-- Messages asked for to unknown numbers, by Indian day, the withheld ones included.
create table new_number_messages (
  day date primary key,
  asked integer not null
);

alter table companies add column closed_at timestamptz;
