import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';

import {
  afterSchema,
  PUSH_CLOSE_SIGNED_OUT,
  PUSH_HEARTBEAT_MS,
  PUSH_PROTOCOL,
  type PushPage,
} from '@beehive/core/api/notification';
import { SECOND_MS } from '@beehive/core/time';

import { findSessionUser } from '../accounts/sessions';
import type { App, Context, Feature } from '../feature';
import { bearerToken } from '../http/callers';
import { ApiError } from '../http/errors';
import { readPushes, STREAM_NOTICE } from './stream';
import { PUSH_PATH } from './upgrades';
import { Worker } from './worker';

export const MAX_SOCKETS_PER_ACCOUNT = 50;
const CLOSE_SERVER_ERROR = 1011;

function tokenOf(request: FastifyRequest): string {
  const [protocol, token] = request.headers['sec-websocket-protocol']?.split(/ *, */) ?? [];
  return protocol === PUSH_PROTOCOL && token ? token : bearerToken(request);
}

/** Sends one socket its user's stream from a cursor on, for as long as the session lasts. */
class Follower {
  private readonly worker = new Worker(() => this.sendPage());
  private readonly heartbeat = setInterval(() => this.beat(), PUSH_HEARTBEAT_MS);
  private hasAnswered = true;
  private hasGreeted = false;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
    private readonly token: string,
    private cursor: number,
  ) {
    socket.on('pong', () => (this.hasAnswered = true));
  }

  wake(): void {
    this.worker.drain().catch((err: unknown) => {
      // The client reconnects with its cursor, so nothing is missed.
      this.socket.close(CLOSE_SERVER_ERROR);
      this.context.log.warn({ err }, 'A push socket was closed after a failure');
    });
  }

  stop(): Promise<void> {
    clearInterval(this.heartbeat);
    return this.worker.stop();
  }

  private async sendPage(): Promise<boolean> {
    const { database } = this.context;
    const userId = await findSessionUser(database.db, this.token);
    if (!userId) {
      this.socket.close(PUSH_CLOSE_SIGNED_OUT, 'Sign in again');
      return false;
    }
    const page = await readPushes(database, userId, this.cursor);
    this.cursor = page.cursor;
    if (page.items.length > 0 || !this.hasGreeted) await this.send(page);
    this.hasGreeted = true;
    return page.more;
  }

  /** Resolves once the page has left, so a slow reader has only one waiting. */
  private send(page: PushPage): Promise<unknown> {
    return new Promise((resolve) => this.socket.send(JSON.stringify(page), resolve));
  }

  private beat(): void {
    if (!this.hasAnswered) return this.socket.terminate();
    this.hasAnswered = false;
    this.socket.ping();
    // Scripts cannot see pings, so they get an empty page.
    void this.send({ items: [], cursor: this.cursor, more: false });
  }
}

export const pushSocket: Feature = async (app, context) => {
  const followers = new Map<string, Set<Follower>>();

  await context.database.listen(STREAM_NOTICE, (userId) => {
    const woken = userId === null ? [...followers.values()] : [followers.get(userId)];
    for (const ofUser of woken) ofUser?.forEach((follower) => follower.wake());
  });

  async function admit(request: FastifyRequest): Promise<void> {
    const userId = await findSessionUser(context.database.db, tokenOf(request));
    if (!userId) throw new ApiError(401, 'unauthorized', 'Sign in again');
    if ((followers.get(userId)?.size ?? 0) >= MAX_SOCKETS_PER_ACCOUNT) {
      throw new ApiError(429, 'rate_limited', `At most ${MAX_SOCKETS_PER_ACCOUNT} sockets per account`);
    }
    request.userId = userId;
  }

  // In a scope of its own, so that the plugin's hooks cost the other routes nothing.
  await app.register(async (scope: App) => {
    const options = { maxPayload: 1024, closeTimeout: 2 * SECOND_MS };
    await scope.register(websocket, { options });
    scope.get(
      PUSH_PATH,
      {
        websocket: true,
        config: { caller: 'anyone' },
        schema: { summary: 'The stream of pushes as a WebSocket', querystring: afterSchema },
        onRequest: admit,
      },
      (socket, request) => {
        const { userId, query } = request;
        const follower = new Follower(context, socket, tokenOf(request), query.after);
        const ofUser = followers.get(userId) ?? new Set();
        followers.set(userId, ofUser.add(follower));
        socket.once('close', () => {
          void follower.stop();
          ofUser.delete(follower);
          if (ofUser.size === 0) followers.delete(userId);
        });
        follower.wake();
      },
    );
  });

  app.addHook('onClose', async () => {
    await Promise.all([...followers.values()].flatMap((ofUser) => [...ofUser].map((each) => each.stop())));
  });
};
