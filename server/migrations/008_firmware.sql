create table firmware_releases (
  version text primary key,
  url text not null,
  sha256 text not null,
  notes text not null
);
alter table firmware_releases enable row level security;
grant select (version, notes) on firmware_releases to beehive_user;
create policy everyone on firmware_releases for select using (true);

-- A scale's latest attempt. Each has a new id, so that word of an earlier one is ignored.
create table firmware_updates (
  scale_id uuid primary key references scales on delete cascade,
  id uuid not null default gen_random_uuid(),
  version text not null references firmware_releases,
  state text not null default 'waiting' check (state in ('waiting', 'downloading', 'installing', 'done', 'failed')),
  progress_pct real,
  failure text,
  error text,
  -- With no progress by then, the attempt counts as failed.
  due_at timestamptz not null
);
alter table firmware_updates enable row level security;
grant select on firmware_updates to beehive_user;
create policy readers on firmware_updates for select using (scale_id in (select id from visible_scales));

-- Only reports of a scale with this flag look at its update.
alter table scale_status add column firmware_pending boolean not null default false;

-- False while another attempt is under way.
create function start_firmware_update(scale uuid, wanted text, now timestamptz) returns boolean language plpgsql
security definer set search_path from current as $$
declare
  patience_s integer;
begin
  perform require_role(scale, true);
  -- The status row first, as a report takes it, so that neither can deadlock the other.
  update scale_status set firmware_pending = true where scale_id = scale returning silent_after_s into patience_s;
  delete from firmware_updates where scale_id = scale and (state in ('done', 'failed') or due_at <= now);
  insert into firmware_updates (scale_id, version, due_at)
  values (scale, wanted, now + make_interval(secs => patience_s))
  on conflict do nothing;
  return found;
end $$;
