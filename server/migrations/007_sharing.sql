-- A share is an open code until it is redeemed, and from then on stands for its viewer.
create table shares (
  id uuid primary key default gen_random_uuid(),
  scale_id uuid not null references scales on delete cascade,
  code text not null unique,
  valid_days integer not null check (valid_days in (7, 30)),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  redeemed_by uuid references users on delete cascade
);
create index on shares (scale_id);
create index on shares (redeemed_by);

alter table shares enable row level security;
grant select, insert (scale_id, code, valid_days, created_at, expires_at) on shares to beehive_user;
create policy owners on shares using (scale_id in (select id from visible_scales where role = 'owner'));

-- The one place where a user reads another's address.
create view viewers with (security_barrier) as
select s.id, s.scale_id, u.email, a.granted_at
from shares s
join users u on u.id = s.redeemed_by
join access a on a.user_id = u.id and a.scale_id = s.scale_id
where s.scale_id in (select id from visible_scales where role = 'owner');
grant select on viewers to beehive_user;

-- Gives the scale, or why not. A refused code stays good for someone else.
create function redeem_share(typed text, now timestamptz, out scale uuid, out refusal text) language plpgsql
security definer set search_path from current as $$
declare
  wanted shares;
begin
  -- Of two people with one code, the second waits here and then finds it used.
  select * into wanted from shares where code = typed and redeemed_by is null and expires_at > now for update;
  if not found then
    refusal := 'invalid_share_code';
    return;
  end if;

  insert into access (user_id, scale_id, role, granted_at) values (current_user_id(), wanted.scale_id, 'viewer', now)
  on conflict (user_id, scale_id) do update set granted_at = now, revoked_at = null
  where access.revoked_at is not null;
  if found then
    update shares set redeemed_by = current_user_id() where id = wanted.id;
    scale := wanted.scale_id;
  else
    select case role when 'owner' then 'own_scale' else 'already_shared' end into refusal
    from visible_scales where id = wanted.scale_id;
  end if;
end $$;

-- False for a share whose scale the caller cannot see.
create function revoke_share(share_id uuid, now timestamptz) returns boolean language plpgsql
security definer set search_path from current as $$
declare
  ended shares;
begin
  delete from shares where id = share_id and scale_id in (select id from visible_scales) returning * into ended;
  if not found then return false; end if;
  perform require_role(ended.scale_id, true);
  update access set revoked_at = now where user_id = ended.redeemed_by and scale_id = ended.scale_id;
  return true;
end $$;
