import { sql } from 'kysely';

import { DAY_MS, MINUTE_MS } from '@beehive/core/time';

import { isoTime, systemClock } from '../clock';
import type { Db } from '../database/database';
import { MISSED_REPORTS } from './rules/scaleSilent';

const BEAT_MS = MINUTE_MS;
/** Shorter than this, an outage cannot make a scale miss an hour of reports. */
const OUTAGE_MS = 5 * MINUTE_MS;
/** Fewer may share an apiary, and lose all of their scales to one flood or thief. */
const UNRELATED_ACCOUNTS = 10;
/** Whatever the cause, after this long the beekeepers must learn that their hives are unwatched. */
const LONGEST_SHUT_OUT_MS = DAY_MS;

export interface Uptime {
  /** Records that this server is up, and tells since when reports could have reached some server. */
  beat(now: number): Promise<number>;
  /** This server has turned a report away through its own fault, such as a full disk. */
  noteRefusal(now: number): void;
}

/** No report has been stored of late, although one was refused or many are overdue, as behind a dead proxy. */
async function areReportsShutOut(db: Db, now: number, hasRefused: boolean): Promise<boolean> {
  const lately = isoTime(now - OUTAGE_MS);
  const { rows } = await sql`
    select from (select max(last_report_at) as at from scale_status) heard
    where heard.at between ${isoTime(now - LONGEST_SHUT_OUT_MS)} and ${lately}
      and (${hasRefused} or ${UNRELATED_ACCOUNTS} <= (
        select count(distinct owner_id) from scale_status join scales on id = scale_id
        where last_report_at + make_interval(secs => silent_after_s / ${MISSED_REPORTS})
          between heard.at and ${lately}))
  `.execute(db);
  return rows.length > 0;
}

/**
 * An outage is a time in which reports were shut out, or in which this process was stopped, asleep or cut off from the
 * database and no other beat.
 */
export function trackUptime(db: Db): Uptime {
  let last = { beatAt: -Infinity, machineTime: -Infinity, upSince: 0 };
  let refusedAt = Infinity;
  return {
    noteRefusal: (now) => void (refusedAt = Math.min(refusedAt, now)),
    async beat(now) {
      if (Math.abs(now - last.beatAt) < BEAT_MS) return last.upSince;
      // The machine's time, since a caller that moves the clock ahead has not made the process miss anything.
      const machineTime = systemClock.now();
      const wasAway = machineTime - last.machineTime > OUTAGE_MS;
      const hasRefused = now - refusedAt >= OUTAGE_MS;
      const isShutOut = await areReportsShutOut(db, now, hasRefused);
      const { rows } = await sql<{ upSince: number }>`
        insert into service_uptime as u (up_since, seen_at) values (${isoTime(now)}, ${isoTime(now)})
        on conflict (is_the_row) do update set seen_at = excluded.seen_at, up_since =
          case when ${isShutOut} or ${wasAway} and u.seen_at < ${isoTime(now - OUTAGE_MS)} then excluded.up_since
          else least(u.up_since, excluded.up_since) end
        returning epoch_ms(up_since) as up_since
      `.execute(db);
      last = { beatAt: now, machineTime, upSince: rows[0]?.upSince ?? now };
      if (hasRefused) refusedAt = Infinity;
      return last.upSince;
    },
  };
}
