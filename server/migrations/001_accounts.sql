-- Users' requests run as this role, so row-level security decides what they reach. Roles belong to the whole
-- cluster: another database may have made this one already, or be making it now.
do $$ begin
  if to_regrole('beehive_user') is null then create role beehive_user nologin; end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$ begin
  set local role beehive_user;
  reset role;
exception when insufficient_privilege then grant beehive_user to current_user;
end $$;

create function current_user_id() returns uuid language sql stable
return nullif(current_setting('beehive.user_id', true), '')::uuid;

-- Times inside JSON that SQL builds, in the API's form.
create function iso_time(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  language text not null,
  created_at timestamptz not null
);
alter table users enable row level security;
grant select, update (language), delete on users to beehive_user;
create policy own on users using (id = current_user_id());

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);
alter table sessions enable row level security;

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);
alter table sign_in_codes enable row level security;

-- Counted here so that a limit holds across servers. Keys are hashed, as they name addresses.
create table rate_limits (
  key_hash text primary key,
  uses integer not null,
  expires_at timestamptz not null
);
alter table rate_limits enable row level security;
