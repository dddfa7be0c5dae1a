import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Session } from '@beehive/core/api/account';
import { PUSH_HEARTBEAT_MS, PUSH_PROTOCOL, type PushPage } from '@beehive/core/api/notification';
import { SECOND_MS } from '@beehive/core/time';
import { useSession } from 'App/Services/session';

import type { PushChannel, PushHandler } from './PushChannel';
import { type Inbox, inboxOf } from './inbox';

const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 30 * SECOND_MS;
/** A mobile network can lose a connection without either end being told. */
export const SILENCE_LIMIT_MS = 2 * PUSH_HEARTBEAT_MS + 10 * SECOND_MS;

/** Keeps one socket open on the inbox's cursor until stopped. */
class Connection {
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Goes up with each hang-up, so that whatever an earlier try still reports is ignored. */
  private attempt = 0;
  private failures = 0;
  private heardAt = 0;

  constructor(
    private readonly inbox: Inbox,
    private readonly handler: PushHandler,
  ) {}

  /** For moments when a socket may have died unnoticed, or a retry need wait no longer. */
  ensure(): void {
    if (Date.now() - this.heardAt > PUSH_HEARTBEAT_MS) void this.connect();
  }

  hangUp(): void {
    this.attempt += 1;
    this.heardAt = 0;
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
  }

  private async connect(): Promise<void> {
    this.hangUp();
    const { attempt } = this;
    const isCurrent = (): boolean => attempt === this.attempt;
    const fail = (): void => void (isCurrent() && this.retryLater());
    try {
      // This also finds out that the session has ended, which a refused socket cannot tell.
      const cursor = await this.inbox.register();
      if (!isCurrent()) return;
      const url = `${useSession.getState().serverUrl.replace(/^http/, 'ws')}/push?after=${cursor}`;
      this.socket = new WebSocket(url, [PUSH_PROTOCOL, this.inbox.session.token]);
      this.socket.onclose = fail;
      this.socket.onmessage = ({ data }) => void (isCurrent() && this.hear(data).catch(fail));
      this.connectAfter(SILENCE_LIMIT_MS);
    } catch {
      fail();
    }
  }

  private async hear(frame: string): Promise<void> {
    this.heardAt = Date.now();
    this.connectAfter(SILENCE_LIMIT_MS);
    await this.inbox.take(JSON.parse(frame) as PushPage, this.handler);
    this.failures = 0;
  }

  private retryLater(): void {
    this.hangUp();
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    // Spread out, so that a restarted server is not met by every phone at once.
    this.connectAfter(longest * (0.5 + Math.random() / 2));
  }

  private connectAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.connect(), delayMs);
  }
}

/** The account's pushes, over our own server's socket. */
export function createSocketChannel(session: Session): PushChannel {
  const inbox = inboxOf(session);
  return {
    async register() {
      await inbox.register();
      return inbox.pushToken;
    },
    onMessage(handler) {
      const connection = new Connection(inbox, handler);
      const waking = AppState.addEventListener(
        'change',
        (state) => state === 'active' && connection.ensure(),
      );
      const stopWatching = onlineManager.subscribe((isOnline) => isOnline && connection.ensure());
      connection.ensure();
      return () => {
        waking.remove();
        stopWatching();
        connection.hangUp();
      };
    },
  };
}
