import { type RawBuilder, sql } from 'kysely';

import type { News } from '@beehive/core/api/notification';
import { type Channel, defaultPref, PREF_TYPES, URGENT_TYPES } from '@beehive/core/api/prefs';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { inTransaction } from '../database/transaction';

/** Its payload is the channel that has new rows. */
export const OUTBOX_NOTICE = 'outbox';

function onByDefault(channel: Channel): string[] {
  return PREF_TYPES.filter((type) => defaultPref(type)[channel]);
}

/** Whether the recipient of `message`, a row with the outbox's `user_id`, `type` and `channel`, wants it now. */
export const isWanted = sql<boolean>`coalesce(
  (select case message.channel when 'push' then push else email end from notification_prefs
   where user_id = message.user_id and type = message.type),
  message.type = 'test' or message.type = any(
    case message.channel when 'push' then ${onByDefault('push')}::text[] else ${onByDefault('email')}::text[] end))`;

/** `recipients` selects user, type, alert and news. Returns how many users will get something. */
async function queue(db: Db, recipients: RawBuilder<unknown>, now: number): Promise<number> {
  const { rows } = await sql<{ users: number }>`
    with queued as (
      insert into outbox (user_id, type, alert_id, news_id, channel, priority, created_at, due_at)
      select message.*,
        case when type = any(${URGENT_TYPES}::text[]) then 0 when type = 'news' then 3
          when type = 'evening_report' then 2 else 1 end,
        ${isoTime(now)}::timestamptz, ${isoTime(now)}::timestamptz
      from (select * from (${recipients}) recipient, (values ('push'), ('email')) channel)
        as message (user_id, type, alert_id, news_id, channel)
      where ${isWanted}
      on conflict do nothing
      returning user_id, channel
    )
    select (select count(distinct user_id) from queued) as users, pg_notify(${OUTBOX_NOTICE}, channel)
    from queued group by channel
  `.execute(db);
  return rows[0]?.users ?? 0;
}

/**
 * Queues these alerts for everyone with access to their scales. Call it in the transaction that stores or
 * releases them: the senders on every server wake when it commits.
 */
export async function queueAlerts(db: Db, alertIds: readonly string[], now: number): Promise<void> {
  if (alertIds.length === 0) return;
  const recipients = sql`
    select access.user_id, alerts.type, alerts.id, null::uuid from alerts join access using (scale_id)
    where alerts.id = any(${alertIds}::uuid[]) and access.revoked_at is null`;
  await queue(db, recipients, now);
}

/** Queues news for everyone who has switched it on. Any process on the database may call this. */
export function queueNews(db: Db, news: News, now: number): Promise<{ id: string; recipients: number }> {
  return inTransaction(db, async (transaction) => {
    const { id } = await transaction
      .insertInto('news')
      .values({ ...news, createdAt: isoTime(now) })
      .returning('id')
      .executeTakeFirstOrThrow();
    const everyone = sql`select id, 'news', null::uuid, ${id}::uuid from users`;
    return { id, recipients: await queue(transaction, everyone, now) };
  });
}

/** Queues a test on both channels, whatever the user's preferences. */
export async function queueTest(db: Db, userId: string, now: number): Promise<void> {
  await queue(db, sql`select ${userId}::uuid, 'test', null::uuid, null::uuid`, now);
}
