import type { Channel } from '@beehive/core/api/prefs';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Feature } from '../feature';
import { OUTBOX_NOTICE } from './outbox';
import { sendNextMail } from './sendMail';
import { sendPushes } from './sendPushes';
import { Worker } from './worker';

/** A mail server that is slow about one address holds up only one of these. */
const MAIL_SENDERS = 4;
/** A commit wakes the senders at once. This turn is for retries and lapsed leases. */
const TURN_MS = 5 * SECOND_MS;
export const KEEP_PUSHES_MS = 30 * DAY_MS;

export const senders: Feature = async (app, context) => {
  const { database, scheduler, clock, mailer, log } = context;
  const workers: Record<Channel, Worker[]> = {
    push: [new Worker(() => sendPushes(context))],
    email: Array.from({ length: MAIL_SENDERS }, () => new Worker(() => sendNextMail(context))),
  };
  const channels = Object.keys(workers) as Channel[];
  const drain = async (channel: Channel): Promise<void> =>
    void (await Promise.all(workers[channel].map((worker) => worker.drain())));

  for (const channel of channels) {
    scheduler.add({ name: `send ${channel}`, everyMs: TURN_MS, run: () => drain(channel) });
  }
  await database.listen(OUTBOX_NOTICE, (named) => {
    for (const channel of channels.filter((each) => named === null || named === each)) {
      drain(channel).catch((err: unknown) => log.error({ err }, `Sending ${channel} failed`));
    }
  });

  scheduler.add({
    name: 'drop old pushes and news',
    everyMs: HOUR_MS,
    async run() {
      const oldest = isoTime(clock.now() - KEEP_PUSHES_MS);
      for (const table of ['pushes', 'news'] as const) {
        await database.db.deleteFrom(table).where('createdAt', '<', oldest).execute();
      }
    },
  });

  app.addHook('onClose', async () => {
    await Promise.all([...workers.push, ...workers.email].map((worker) => worker.stop()));
    mailer.close();
  });
};
