-- A transporter's colleague may be without price access. Its founder never is.
alter table users drop constraint users_check;
alter table users add constraint heads_see_prices
  check (can_see_prices or role = 'staff' or (role = 'transporter' and not is_founder));

alter table invites add column can_see_prices boolean not null default false;
update invites set can_see_prices = true where role = 'transporter';
