-- A cut-off that a clock change skips falls at the change. One that it repeats falls at the second time.
create function cutoff_time(s scales, day date) returns timestamptz language sql immutable
return (day + make_interval(hours => s.cutoff_hour)) at time zone s.time_zone;

-- The only place where yield is worked out: the weight at the day's cut-off less the weight at the one before.
-- Gives one row. Without a reading between the two cut-offs, all but `cutoff_at` is null.
-- Plain SQL, so that it is inlined and a query over many scales checks row-level security once.
create function daily_yield(s scales, day date) returns table (
  yield_kg numeric, net_kg numeric, days_covered integer,
  cutoff_at timestamptz, measured_at timestamptz, compared_with_at timestamptz
) language sql stable as $$
  select (closing.gross_g - opening.gross_g) * 0.001, closing.gross_g * 0.001 - s.tare_kg,
    day - opening.local_day - (opening.measured_at > cutoff_time(s, opening.local_day))::integer,
    span.ends, closing.measured_at, opening.measured_at
  -- OFFSET 0 makes these plain values. Under row-level security an index is not searched by an expression.
  from (select s.id, cutoff_time(s, day - 1) as starts, cutoff_time(s, day) as ends offset 0) span
  left join lateral (
    select m.measured_at, m.gross_g from measurements m
    where m.scale_id = span.id and m.measured_at <= span.ends order by m.measured_at desc limit 1
  ) closing on closing.measured_at > span.starts
  left join lateral (
    -- The step back keeps a reading with its day when a clock change has moved the cut-off to midnight.
    select m.measured_at, m.gross_g,
      ((m.measured_at - interval '1 microsecond') at time zone s.time_zone)::date as local_day
    from measurements m
    where m.scale_id = span.id and m.measured_at <= span.starts order by m.measured_at desc limit 1
  ) opening on closing.gross_g is not null
$$;
