-- Only what a user has chosen. A type with no row follows the defaults.
create table notification_prefs (
  user_id uuid not null references users on delete cascade,
  type text not null,
  push boolean not null,
  email boolean not null,
  primary key (user_id, type)
);
alter table notification_prefs enable row level security;
grant select, insert, update on notification_prefs to beehive_user;
create policy own on notification_prefs using (user_id = current_user_id());

create table news (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  created_at timestamptz not null
);
alter table news enable row level security;

-- One row for each message still to send. A sender leases a row by moving `due_at` ahead.
create table outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  channel text not null check (channel in ('push', 'email')),
  type text not null,
  alert_id uuid references alerts on delete cascade,
  news_id uuid references news on delete cascade,
  priority smallint not null,
  created_at timestamptz not null,
  due_at timestamptz not null,
  unique (alert_id, user_id, channel)
);
create index on outbox (channel, priority, due_at);
create index on outbox (user_id);
alter table outbox enable row level security;

-- Whoever adds a push holds this row until the commit, so one user's positions commit in order.
create table push_streams (
  user_id uuid primary key references users on delete cascade,
  position bigint not null
);
alter table push_streams enable row level security;
grant select on push_streams to beehive_user;
create policy own on push_streams for select using (user_id = current_user_id());

create table pushes (
  user_id uuid not null references users on delete cascade,
  position bigint not null,
  id uuid not null,
  type text not null,
  scale_id uuid references scales on delete cascade,
  title text not null,
  body text not null,
  created_at timestamptz not null,
  primary key (user_id, position)
);
create index on pushes (scale_id);
create index on pushes (created_at);
alter table pushes enable row level security;
grant select on pushes to beehive_user;
create policy own on pushes for select
  using (user_id = current_user_id() and (scale_id is null or scale_id in (select id from visible_scales)));

-- A device is registered for as long as its session lasts.
create table devices (
  session_hash text primary key references sessions on delete cascade,
  push_token text not null,
  platform text not null,
  registered_at timestamptz not null
);
alter table devices enable row level security;

-- Makes every server look again at this user's sockets.
create function announce_session_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('push_stream', old.user_id::text);
  return null;
end $$;
create trigger announce_end after delete on sessions for each row execute function announce_session_end();
