import { Platform } from 'react-native';

import type { Session } from '@beehive/core/api/account';
import { cursorSchema, type PushPage } from '@beehive/core/api/notification';
import { http } from 'App/Services/http';
import { onSignOut, useSession } from 'App/Services/session';

import type { PushHandler } from './PushChannel';
import { pushStore } from './store';

const cursorKey = ({ userId }: Session): string => `cursor.v1.${userId}`;

/** This device's place in the account's stream. The socket and the background check share it, so neither repeats the other. */
export class Inbox {
  readonly pushToken = `${Platform.OS}-${Math.random().toString(36).slice(2)}`;
  // Read from storage only once: each tab of a browser shows its own banners.
  private cursor: number | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(readonly session: Session) {}

  /** Registers the device and gives the cursor to read from. A new device starts after the pushes so far. */
  async register(): Promise<number> {
    const { data } = await http.post('/devices', { pushToken: this.pushToken, platform: Platform.OS });
    const latest = cursorSchema.parse(data).cursor;
    return this.inTurn(async () => {
      if (this.cursor !== undefined) return this.cursor;
      const saved = await pushStore.getItem(cursorKey(this.session)).catch(() => null);
      return this.moveTo(saved === null ? latest : Number(saved));
    });
  }

  /** Hands on what is new in a page, and only then moves past it, so that a crash loses nothing. */
  take({ items, cursor }: PushPage, handler: PushHandler): Promise<void> {
    return this.inTurn(async () => {
      const fresh = items.filter((push) => push.cursor > (this.cursor ?? Infinity));
      if (fresh.length === 0 || !this.isOpen) return;
      await handler(fresh);
      await this.moveTo(cursor);
    });
  }

  private get isOpen(): boolean {
    return useSession.getState().session === this.session;
  }

  private async moveTo(cursor: number): Promise<number> {
    this.cursor = cursor;
    // A full disk may cause a repeat after a restart, but must not stop alerts.
    if (this.isOpen) await pushStore.setItem(cursorKey(this.session), String(cursor)).catch(() => {});
    return cursor;
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }
}

let current: Inbox | undefined;

export function inboxOf(session: Session): Inbox {
  if (current?.session !== session) current = new Inbox(session);
  return current;
}

// Someone who was signed out against their will gets what they missed when they come back.
onSignOut(async (ended, reason) => {
  if (reason !== 'expired') await pushStore.removeItem(cursorKey(ended));
});
