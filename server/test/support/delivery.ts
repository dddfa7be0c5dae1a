import { once } from 'node:events';

import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { queueAlerts } from '../../src/delivery/outbox';

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 30_000, interval: 10 });

export const LOSS = {
  measuredAt: '2026-06-10T11:55:00.000Z',
  fromKg: 44.8,
  toKg: 41.8,
  lossKg: 3,
  minutes: 5,
};

/** Stores and queues alerts as the rules do, on a database or inside a transaction. */
export async function raiseIn(
  db,
  now: number,
  scaleId: string,
  type = 'sudden_loss',
  payload: object = LOSS,
  count = 1,
) {
  const { rows } = await sql<{ id: string }>`
    insert into alerts (scale_id, type, payload, created_at)
    select ${scaleId}::uuid, ${type}, ${JSON.stringify(payload)}::text::jsonb, ${new Date(now).toISOString()}::timestamptz
    from generate_series(1, ${count}::int) returning id`.execute(db);
  const ids = rows.map(({ id }) => id);
  await queueAlerts(db, ids, now);
  return ids;
}

export function raise(server, scale: { id: string }, type?: string, payload?: object, count?: number) {
  return raiseIn(server.context.database.db, server.clock.now(), scale.id, type, payload, count);
}

/** Follows /push until the test ends. */
export async function openPushSocket(url: string, token: string, after = 0) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/push?after=${after}`, ['beehive.v1', token]);
  const pages: any[] = [];
  socket.on('message', (frame) => pages.push(JSON.parse(String(frame))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'message');
  onTestFinished(() => socket.terminate());
  return { socket, pages, closed, items: () => pages.flatMap((page) => page.items) };
}

/** A real SMTP server on loopback. `judge` may refuse an address with a code, or keep the sender waiting. */
export async function startSmtpServer() {
  const state = {
    mails: [] as any[],
    tries: [] as string[],
    isDown: false,
    judge: (_address: string): number | void | Promise<number | void> => {},
  };
  const refusal = (responseCode: number) => Object.assign(new Error('Refused'), { responseCode });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_from, _session, done) => done(state.isDown ? refusal(421) : undefined),
    async onRcptTo({ address }, _session, done) {
      state.tries.push(address);
      const code = await state.judge(address);
      done(code ? refusal(code) : undefined);
    },
    // A sender that is killed leaves half a message, which is no mail.
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => (state.mails.push(mail), done()), done),
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(smtp.server.address() as any).port}`,
    to: ({ email }: { email: string }) => state.mails.filter((mail) => mail.to.text === email),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  });
}
