create table alerts (
  id uuid primary key default gen_random_uuid(),
  scale_id uuid not null references scales on delete cascade,
  type text not null,
  payload jsonb not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  held_until timestamptz
);
create index on alerts (scale_id, created_at);
alter table alerts enable row level security;
grant select on alerts to beehive_user;
create policy readers on alerts for select using (scale_id in (select id from visible_scales));
