import { sql } from 'kysely';

import type { News, PushType } from '@beehive/core/api/notification';
import type { Channel } from '@beehive/core/api/prefs';
import type { Language } from '@beehive/core/languages';
import { textsFor } from '@beehive/core/messages/texts';
import { type NamedAlert, wordAlert } from '@beehive/core/messages/wordAlert';
import { type ScaleNow, wordLatest } from '@beehive/core/messages/wordLatest';
import { MINUTE_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { lastFixJson, latestJson } from '../scales/listScales';
import { isWanted } from './outbox';

/** Longer than a mail server may keep a sender waiting. If the sender dies, another takes over after this. */
export const LEASE_MS = MINUTE_MS;

export interface Message {
  id: string;
  userId: string;
  email: string;
  language: Language;
  type: PushType;
  scaleId: string | null;
  alert: (NamedAlert & { isResolved: boolean }) | null;
  /** Only while the alert's cause lasts. */
  scaleNow: ScaleNow | null;
  news: News | null;
  createdAt: string;
  /** False if the recipient has since lost access to the scale or switched this type off. */
  isWelcome: boolean;
}

/**
 * Leases the most urgent messages that are due. It never waits for a lock: it passes over rows that another
 * sender holds, and those of an account or scale that is being deleted.
 */
export async function claimMessages(
  db: Db,
  channel: Channel,
  limit: number,
  now: number,
): Promise<Message[]> {
  const { rows } = await sql<Message>`
    with due as materialized (
      select id, user_id, alert_id from outbox where channel = ${channel} and due_at <= ${isoTime(now)}
      order by priority, due_at limit ${limit} for update skip locked
    ), message as (
      update outbox set due_at = ${isoTime(now + LEASE_MS)} where id = any(array(
        select id from due
        where exists (select from users where id = due.user_id for key share skip locked)
          and (alert_id is null or exists (
            select from scales where id = (select scale_id from alerts where id = due.alert_id)
            for key share skip locked))))
      returning *
    )
    select message.id, message.user_id, email, language, message.type, scale_id, message.created_at,
      case when alerts.id is not null then json_build_object(
        'type', alerts.type, 'payload', payload, 'scaleName', scales.name, 'isResolved', resolved_at is not null,
        'utcOffsetMin', alert_offset_min(payload, time_zone)
      ) end as alert,
      (
        select json_build_object('latest', ${latestJson}, 'lastFix', ${lastFixJson}, 'homeLat', s.home_lat,
          'homeLon', s.home_lon)
        from scales s join scale_status t on t.scale_id = s.id
        where s.id = alerts.scale_id and event_id is not null and resolved_at is null
      ) as scale_now,
      case when news.id is not null then json_build_object('title', title, 'body', body) end as news,
      ${isWanted} and (alert_id is null or exists (
        select from access where user_id = message.user_id and scale_id = scales.id and revoked_at is null
      )) as is_welcome
    from message
    join users on users.id = message.user_id
    left join news on news.id = message.news_id
    left join alerts on alerts.id = message.alert_id
    left join scales on scales.id = alerts.scale_id
    order by message.created_at, payload ->> 'measuredAt', priority
  `.execute(db);
  return rows;
}

export async function removeMessages(db: Db, messages: Message[]): Promise<void> {
  await sql`delete from outbox where id = any(${messages.map(({ id }) => id)}::uuid[])`.execute(db);
}

export function wordMessage(message: Message): { title: string; body: string } {
  const { alert, scaleNow, news, language } = message;
  const texts = textsFor(language);
  if (!alert) return news ?? { title: texts.title.test, body: texts.detail.test };
  const now = Date.parse(message.createdAt);
  const { title, body } = wordAlert(alert, language, now);
  const latest = scaleNow && wordLatest(alert, scaleNow, language, now);
  return { title, body: latest ? `${body}\n${latest}` : body };
}
