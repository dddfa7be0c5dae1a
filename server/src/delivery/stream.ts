import { sql } from 'kysely';

import type { PushPage } from '@beehive/core/api/notification';

import { asUser } from '../database/asUser';
import type { Database, Db } from '../database/database';
import type { NewPush } from './tables';

/** Its payload is the user whose stream has grown, or one of whose sessions has ended. */
export const STREAM_NOTICE = 'push_stream';

export const PAGE_SIZE = 200;

/**
 * Each user's counter stays locked until the commit, so no reader sees a position before the lower ones. It also
 * keeps up with the clock, so phones' cursors still lie behind it after a backup is restored.
 */
export async function appendPushes(db: Db, pushes: NewPush[], now: number): Promise<void> {
  await sql`
    with fresh as (
      select * from rows from (json_to_recordset(${JSON.stringify(pushes)}::text::json) as (
        "userId" uuid, id uuid, type text, "scaleId" uuid, title text, body text, "createdAt" timestamptz
      )) with ordinality as push (user_id, id, type, scale_id, title, body, created_at, place)
    ), advanced as (
      insert into push_streams as stream (user_id, position)
      select user_id, ${now}::bigint + count(*) from fresh group by user_id order by user_id
      on conflict (user_id) do update
      set position = excluded.position + greatest(0, stream.position - ${now}::bigint)
      returning user_id, position
    ), added as (
      insert into pushes (user_id, position, id, type, scale_id, title, body, created_at)
      select user_id, position + 1 - row_number() over (partition by user_id order by place desc),
        id, type, scale_id, title, body, created_at
      from fresh join advanced using (user_id)
    )
    select pg_notify(${STREAM_NOTICE}, user_id::text) from advanced
  `.execute(db);
}

export async function readPushes(database: Database, userId: string, after: number): Promise<PushPage> {
  const items = await asUser(database, userId, (db) =>
    db
      .selectFrom('pushes')
      .select(['id', 'type', 'scaleId', 'title', 'body', 'createdAt', 'position as cursor'])
      .where('position', '>', after)
      .orderBy('position')
      .limit(PAGE_SIZE)
      .execute(),
  );
  return { items, cursor: items.at(-1)?.cursor ?? after, more: items.length === PAGE_SIZE };
}

/** The cursor from which only later pushes are read. */
export async function readLatestCursor(database: Database, userId: string): Promise<number> {
  const stream = await asUser(database, userId, (db) =>
    db.selectFrom('pushStreams').select('position').executeTakeFirst(),
  );
  return stream?.position ?? 0;
}
