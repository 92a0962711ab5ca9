-- A table cannot be altered while checks of its changed rows are waiting.
set constraints all immediate;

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
alter table companies add column revision integer not null default 1;

-- Blocked when the request asked again, and so not asked.
alter table invitations add column is_left_out boolean not null default false;

-- An entry's actor is named as they were then, which is what their next renaming started from.
create index audit_renamings on audit_entries (entity_id, seq)
  where action = 'user.profile_changed' and before ->> 'name' is not null;

-- Who typed each reason, since they may always read it.
alter table requests add column cancelled_by uuid;
alter table quotes add column set_aside_by uuid;
alter table awards add column awarded_by uuid, add column ended_by uuid;

update requests r set cancelled_by = e.actor_id from audit_entries e
  where r.cancel_reason is not null and e.request_id = r.id and e.action = 'request.cancelled';
update quotes q set set_aside_by = e.actor_id from audit_entries e
  where q.set_aside_reason is not null and e.request_id = q.request_id and e.entity_id = q.id
    and e.action = 'quote.set_aside';
update awards a set awarded_by = e.actor_id from audit_entries e
  where a.reason is not null and e.request_id = a.request_id and e.entity_id = a.id
    and e.action = 'award.made';
update awards a set ended_by = e.actor_id from audit_entries e
  where a.end_reason is not null and e.request_id = a.request_id and e.entity_id = a.id
    and e.action = 'award.' || a.end_kind;

-- A closed account keeps its name, for the records that it made, and gives up its number.
alter table users
  alter column phone drop not null,
  add constraint members_have_phones check (phone is not null or removed_at is not null);
alter table invites alter column phone drop not null;

create function masked(words text, spellings text[], ending text) returns text
  language sql immutable as $$
  select replace(replace(words, spellings[1], ending), spellings[2], ending)
$$;
create index notifications_with_phone on notifications (company_id) where params::text like '%+91%';
create index audit_by_phone on audit_entries (subject) where subject like '+91%';

-- The one change that the log takes, and only through this function.
create function mask_in_audit(company_ids uuid[], spellings text[], ending text) returns void
  language plpgsql as $$
begin
  perform set_config('audit.masking', 'on', true);
  update audit_entries set subject = masked(subject, spellings, ending),
    before = masked(before::text, spellings, ending)::jsonb,
    after = masked(after::text, spellings, ending)::jsonb
  where seq = any(array(
    select seq from audit_entries
    where subject like '+91%' and subject = any(spellings) and company_id = any(company_ids)
    union
    select seq from audit_entries, concat(subject, before, after) words
    where company_id = any(company_ids) and entity in ('user', 'company', 'group')
      and words <> masked(words, spellings, ending)
  ));
  perform set_config('audit.masking', '', true);
end $$;

drop trigger audit_is_append_only on audit_entries;
create trigger audit_is_append_only before update or delete or truncate on audit_entries
  for each statement when (current_setting('audit.masking', true) is distinct from 'on')
  execute function refuse_audit_change();

create index invites_pending_by_maker on invites (created_by, role, expires_at)
  where used_at is null and revoked_at is null;

-- Spare codes of those who have joined, and the codes of those who were removed.
update invites i set used_at = used.used_at from invites used
  where i.used_at is null and i.revoked_at is null and used.used_at >= i.created_at
    and (used.company_id, used.phone, used.role) = (i.company_id, i.phone, i.role);
update invites i set revoked_at = u.removed_at from users u
  where i.used_at is null and i.revoked_at is null and u.removed_at >= i.created_at
    and u.company_id = i.company_id and (u.id = i.created_by or u.phone = i.phone);

set constraints all deferred;
