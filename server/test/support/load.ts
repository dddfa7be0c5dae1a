import { setTimeout as pause } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect } from 'vitest';

import { HOUR_MS, SECOND_MS } from '@beehive/core/time';

import type { Database } from '../../src/database/database';
import { eventually } from './delivery';
import type { Fleet, FleetScale } from './fleet';
import { httpClient } from './testServer';

/** Each scale loses 5 kg at every fourth reading and has it back at the next. */
const isDrop = (turn: number) => turn % 4 === 2;

/** Every scale reports without pause and, like a real one, repeats a reading until some server acknowledges it. */
export function startLoad(fleet: Fleet, ...urls: string[]) {
  const start = Date.now() - 12 * HOUR_MS;
  const timeOf = (turn: number) => new Date(start + turn * SECOND_MS).toISOString();
  const acknowledged = new Map(fleet.scales.map(({ id }) => [id, 0]));
  const refusals = new Set<string>();
  let isStopped = false;

  async function keepReporting({ id, imei, deviceKey }: FleetScale) {
    for (let tries = 0; !isStopped; tries++) {
      const turn = acknowledged.get(id)!;
      const readings = [{ measuredAt: timeOf(turn), grossKg: isDrop(turn) ? 35 : 40 }];
      const reply = await httpClient(urls[tries % urls.length], deviceKey)
        .post('/ingest', { imei, readings })
        .catch(() => undefined);
      if (reply?.status === 200) acknowledged.set(id, turn + 1);
      else await pause(50);
      if (reply && reply.status !== 200) refusals.add(`${reply.status} ${reply.body.code}`);
    }
  }
  const running = Promise.all(fleet.scales.map(keepReporting));
  const count = () => [...acknowledged.values()].reduce((sum, turns) => sum + turns);

  return {
    refusals,
    count,
    /** Resolves once this many more reports have been acknowledged. */
    async progress(reports = 100) {
      const wanted = count() + reports;
      await eventually(() => expect(count()).toBeGreaterThanOrEqual(wanted));
    },
    async stop() {
      isStopped = true;
      await running;
    },
    /** Each acknowledged reading is stored, and each stored drop has one alert, pushed or queued exactly once. */
    async expectNothingLost({ db }: Database) {
      const { rows } = await sql<Record<string, any>>`
        select id,
          array(select iso_time(measured_at) from measurements where scale_id = s.id order by 1) as readings,
          array(select payload ->> 'measuredAt' from alerts
            where scale_id = s.id and type = 'sudden_loss' order by 1) as alerts,
          (select count(*) from pushes where scale_id = s.id and type = 'sudden_loss') +
          (select count(*) from outbox o join alerts a on a.id = alert_id
            where scale_id = s.id and channel = 'push' and a.type = 'sudden_loss') as pushes
        from scales s`.execute(db);
      expect(rows).toHaveLength(fleet.scales.length);
      for (const { id, readings, alerts, pushes } of rows) {
        // The last reading may have been stored with its reply lost.
        expect([0, 1]).toContain(readings.length - acknowledged.get(id)!);
        expect(readings).toEqual(readings.map((_: string, turn: number) => timeOf(turn)));
        expect(alerts).toEqual(readings.filter((_: string, turn: number) => isDrop(turn)));
        expect(pushes).toBe(alerts.length);
      }
      return { readings: count(), alerts: rows.reduce((sum, { alerts }) => sum + alerts.length, 0) };
    },
  };
}
