import type { Generated } from 'kysely';

import type { News, Push, PushType } from '@beehive/core/api/notification';
import type { Channel, Pref } from '@beehive/core/api/prefs';

export type NewPush = Omit<Push, 'cursor'> & { userId: string };

declare module '../database/tables' {
  interface Tables {
    notificationPrefs: Pref & { userId: string };
    news: News & { id: Generated<string>; createdAt: string };
    outbox: {
      id: Generated<string>;
      userId: string;
      channel: Channel;
      type: PushType;
      alertId: string | null;
      newsId: string | null;
      priority: number;
      createdAt: string;
      dueAt: string;
    };
    pushStreams: { userId: string; position: number };
    pushes: NewPush & { position: number };
    devices: { sessionHash: string; pushToken: string; platform: string; registeredAt: string };
  }
}
