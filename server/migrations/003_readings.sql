create table measurements (
  scale_id uuid not null references scales on delete cascade,
  measured_at timestamptz not null,
  lat double precision,
  lon double precision,
  gross_g integer not null,
  temp_in_c real,
  temp_out_c real,
  humidity_pct real,
  battery_pct smallint,
  signal_dbm smallint,
  source text not null check (source in ('gsm', 'ble_backfill')),
  primary key (scale_id, measured_at)
);
alter table measurements enable row level security;
grant select on measurements to beehive_user;
create policy readers on measurements for select using (scale_id in (select id from visible_scales));
