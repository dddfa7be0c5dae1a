import { sql } from 'kysely';

import type { AlertPayload, AlertType } from '@beehive/core/api/alert';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { queueAlerts } from '../delivery/outbox';

export interface AlertRow {
  id: string;
  scaleId: string;
  eventId: string | null;
  type: AlertType;
  payload: AlertPayload;
  heldUntil?: number | null;
}

/** Collects what the rules decide for any number of scales, and writes it in at most three statements. */
export class AlertLog {
  private readonly rows = new Map<string, AlertRow>();
  private readonly endings = new Map<string, { scaleId: string; eventId: string; at: number }>();
  private readonly toSend: string[] = [];

  /** Adds an open alert, in place of any with this id. */
  record(row: AlertRow): void {
    this.rows.set(row.id, row);
    this.endings.delete(row.id);
  }

  resolve(scaleId: string, eventId: string, at: number): void {
    this.endings.set(eventId, { scaleId, eventId, at });
  }

  send(alertId: string): void {
    this.toSend.push(alertId);
  }

  async write(db: Db, now: number): Promise<void> {
    if (this.rows.size > 0) {
      await sql`
        insert into alerts (id, scale_id, event_id, type, payload, held_until, created_at)
        select id, "scaleId", "eventId", type, payload, from_epoch_ms("heldUntil"), ${isoTime(now)}
        from json_to_recordset(${JSON.stringify([...this.rows.values()])}::json)
          as (id uuid, "scaleId" uuid, "eventId" uuid, type text, payload jsonb, "heldUntil" float8)
        on conflict (id) do update set payload = excluded.payload, held_until = excluded.held_until, resolved_at = null
      `.execute(db);
    }
    if (this.endings.size > 0) {
      await sql`
        update alerts set resolved_at = from_epoch_ms(ending.at), held_until = null
        from json_to_recordset(${JSON.stringify([...this.endings.values()])}::json)
          as ending ("scaleId" uuid, "eventId" uuid, at float8)
        where scale_id = ending."scaleId" and event_id = ending."eventId" and resolved_at is null
      `.execute(db);
    }
    await queueAlerts(db, this.toSend, now);
  }
}
