import { sql } from 'kysely';

import { MINUTE_MS } from '@beehive/core/time';

import { isoTime, systemClock } from '../clock';
import type { Db } from '../database/database';

const BEAT_MS = MINUTE_MS;
/** Shorter than this, an outage cannot make a scale miss an hour of reports. */
const OUTAGE_MS = 5 * MINUTE_MS;

/**
 * Returns a function that records that this server is up, and tells since when some server has been.
 * An outage is a time in which this process was stopped, asleep or cut off from the database, and no other beat.
 */
export function trackUptime(db: Db): (now: number) => Promise<number> {
  let last = { beatAt: -Infinity, machineTime: -Infinity, upSince: 0 };
  return async (now) => {
    if (Math.abs(now - last.beatAt) < BEAT_MS) return last.upSince;
    // The machine's time, since a caller that moves the clock ahead has not made the process miss anything.
    const machineTime = systemClock.now();
    const wasAway = machineTime - last.machineTime > OUTAGE_MS;
    const { rows } = await sql<{ upSince: number }>`
      insert into service_uptime as u (up_since, seen_at) values (${isoTime(now)}, ${isoTime(now)})
      on conflict (is_the_row) do update set seen_at = excluded.seen_at, up_since =
        case when ${wasAway} and u.seen_at < ${isoTime(now - OUTAGE_MS)} then excluded.up_since
        else least(u.up_since, excluded.up_since) end
      returning epoch_ms(up_since) as up_since
    `.execute(db);
    last = { beatAt: now, machineTime, upSince: rows[0]?.upSince ?? now };
    return last.upSince;
  };
}
