create table scales (
  id uuid primary key default gen_random_uuid(),
  imei text not null constraint imei_has_one_owner unique,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  parent_scale_id uuid,
  time_zone text not null default 'UTC',
  tare_kg numeric(7, 3) not null default 0,
  target_kg numeric(7, 3),
  loss_threshold_kg numeric(7, 3) not null default 2 check (loss_threshold_kg > 0),
  loss_confirm_min integer not null default 0,
  cutoff_hour integer not null default 20 check (cutoff_hour between 0 and 23),
  home_lat double precision,
  home_lon double precision,
  alarm_radius_m integer not null default 200,
  check_period_min integer not null default 60,
  work_pause_until timestamptz,
  -- Readings from this time belong to earlier owners.
  owned_by_others tstzrange not null default 'empty',
  created_at timestamptz not null,
  unique (owner_id, id),
  constraint main_scale_has_same_owner foreign key (owner_id, parent_scale_id) references scales (owner_id, id)
    on delete set null (parent_scale_id)
);
create index on scales (parent_scale_id) where parent_scale_id is not null;

create table access (
  user_id uuid not null references users on delete cascade,
  scale_id uuid not null references scales on delete cascade,
  role text not null check (role in ('owner', 'viewer')),
  granted_at timestamptz not null,
  revoked_at timestamptz,
  primary key (user_id, scale_id)
);
create index on access (scale_id);

-- What every report rewrites, kept apart from the settings. The spare room lets updates stay on their page.
create table scale_status (
  scale_id uuid primary key references scales on delete cascade,
  latest_at timestamptz,
  last_report_at timestamptz,
  silent_after_s integer not null default 3600,
  firmware_version text,
  sim_expires_at date,
  fix_lat double precision,
  fix_lon double precision,
  fix_at timestamptz,
  alarm_active boolean not null default false
) with (fillfactor = 60);

-- A maker's key outlives an owner. Any other key ends with its scale.
create table device_keys (
  imei text primary key,
  key_hash text not null,
  from_maker boolean not null
);

-- A scale's memory outlives its removal, and its owner's account. This keeps it from the next owner.
create table released_scales (
  imei_hash text primary key,
  last_owner_id uuid references users on delete set null,
  first_used_at timestamptz not null,
  -- The last owner's own, for when they add the scale again.
  owned_by_others tstzrange not null
);
create index on released_scales (last_owner_id);

create function hash_imei(imei text) returns text language sql immutable return encode(sha256(imei::bytea), 'hex');

-- Policies use `scale_id in (select id from visible_scales)`, which PostgreSQL hashes once per query.
create view visible_scales as
select scale_id as id, role from access where user_id = current_user_id() and revoked_at is null;
grant select on visible_scales to beehive_user;

alter table scales enable row level security;
grant select, insert, delete on scales to beehive_user;
create policy readers on scales for select
  using (owner_id = current_user_id() or id in (select id from visible_scales));
create policy adders on scales for insert with check (owner_id = current_user_id());
-- A viewer's row passes USING and fails WITH CHECK, which raises an error instead of changing nothing.
create policy changers on scales for update
  using (id in (select id from visible_scales))
  with check (owner_id = current_user_id());
create policy removers on scales for delete using (id in (select id from visible_scales));
grant update (name, parent_scale_id, time_zone, tare_kg, target_kg, loss_threshold_kg, loss_confirm_min,
  cutoff_hour, home_lat, home_lon, alarm_radius_m, check_period_min, work_pause_until) on scales to beehive_user;

alter table access enable row level security;
grant select on access to beehive_user;
create policy own on access for select using (user_id = current_user_id());

alter table scale_status enable row level security;
grant select on scale_status to beehive_user;
create policy readers on scale_status for select using (scale_id in (select id from visible_scales));

alter table device_keys enable row level security;
alter table released_scales enable row level security;

create function require_role(scale uuid, owner_only boolean) returns void language plpgsql stable as $$
declare
  held text := (select role from visible_scales where id = scale);
begin
  if held is null then raise no_data_found; end if;
  if owner_only and held <> 'owner' then raise insufficient_privilege; end if;
end $$;

-- DELETE policies have no WITH CHECK, so this is what refuses a viewer aloud.
create function refuse_viewer_removal() returns trigger language plpgsql as $$
begin
  if current_user = 'beehive_user' and old.owner_id <> current_user_id() then raise insufficient_privilege; end if;
  return old;
end $$;
create trigger check_remover before delete on scales for each row execute function refuse_viewer_removal();

create function keep_groups_one_level() returns trigger language plpgsql
security definer set search_path from current as $$
begin
  -- One regrouping per account at a time, or two could each pass and nest together.
  perform from users where id = new.owner_id for no key update;
  if new.parent_scale_id = new.id or exists (
    select from scales
    where owner_id = new.owner_id
      and (parent_scale_id = new.id or (id = new.parent_scale_id and parent_scale_id is not null))
  ) then
    raise check_violation using constraint = 'groups_are_one_level';
  end if;
  return new;
end $$;
create trigger check_group before insert or update of parent_scale_id on scales
for each row when (new.parent_scale_id is not null) execute function keep_groups_one_level();

create function open_scale() returns trigger language plpgsql security definer set search_path from current as $$
begin
  insert into access (user_id, scale_id, role, granted_at) values (new.owner_id, new.id, 'owner', new.created_at);
  insert into scale_status (scale_id) values (new.id);
  update scales set owned_by_others = case when r.last_owner_id = new.owner_id then r.owned_by_others
    else tstzrange(least(r.first_used_at, new.created_at), new.created_at, '[]') end
  from released_scales r where scales.id = new.id and r.imei_hash = hash_imei(new.imei);
  return null;
end $$;
create trigger open_scale after insert on scales for each row execute function open_scale();

-- A scale with its maker's key may have stood in its owner's apiary long before it was added. Any other that never
-- gave a reading may have been a wrong claim.
create function release_scale() returns trigger language plpgsql
security definer set search_path from current as $$
begin
  insert into released_scales (imei_hash, last_owner_id, first_used_at, owned_by_others)
  select hash_imei(old.imei), (select id from users where id = old.owner_id),
    case when from_maker then 'epoch'
      else least(old.created_at, (select min(measured_at) from measurements where scale_id = old.id)) end,
    old.owned_by_others
  from device_keys, scale_status
  where imei = old.imei and scale_id = old.id and (from_maker or latest_at is not null)
  on conflict (imei_hash) do update
  set last_owner_id = excluded.last_owner_id, owned_by_others = excluded.owned_by_others,
    first_used_at = least(released_scales.first_used_at, excluded.first_used_at);
  delete from device_keys where imei = old.imei and not from_maker;
  return old;
end $$;
create trigger release_scale before delete on scales for each row execute function release_scale();

-- Gives the owner's scale a new key, unless its maker registered one.
create function set_device_key(scale uuid, new_hash text) returns boolean language plpgsql
security definer set search_path from current as $$
begin
  perform require_role(scale, true);
  insert into device_keys (imei, key_hash, from_maker) select imei, new_hash, false from scales where id = scale
  on conflict (imei) do update set key_hash = excluded.key_hash where not device_keys.from_maker;
  return found;
end $$;
