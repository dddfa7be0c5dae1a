import type { Context } from '../feature';
import { claimMessages, removeMessages, wordMessage } from './claim';
import { appendPushes } from './stream';

/** Small enough that an urgent alert, or a report on the embedded engine, never waits long behind one batch. */
const BATCH_SIZE = 100;

/** Moves one batch from the outbox to its users' streams. It is one transaction, so each push is made exactly once. */
export function sendPushes({ database, clock, log }: Context): Promise<boolean> {
  return database.db.transaction().execute(async (db) => {
    const now = clock.now();
    const claimed = await claimMessages(db, 'push', BATCH_SIZE, now);
    if (claimed.length === 0) return false;
    const worded = claimed.flatMap((message) => {
      try {
        return { ...message, ...wordMessage(message) };
      } catch (err) {
        // It stays leased, so it is tried again later and holds up no other.
        log.error({ err }, `A ${message.type} push could not be worded`);
        return [];
      }
    });
    await appendPushes(
      db,
      worded.filter(({ isWelcome }) => isWelcome),
      now,
    );
    await removeMessages(db, worded);
    return claimed.length === BATCH_SIZE;
  });
}
