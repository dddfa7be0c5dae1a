import { textsFor } from '@beehive/core/messages/texts';
import { currentLanguage } from 'App/Locales';

import type { PushChannel, PushHandler, PushMessage } from './PushChannel';

const handlers = new Set<PushHandler>();

/** Needs no server, so it shows what an alert looks like even out of coverage. */
export const localChannel: PushChannel & { emitTestAlert(): Promise<void> } = {
  register: async () => 'local',
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async emitTestAlert() {
    const { title, detail } = textsFor(currentLanguage());
    const id = `local-${Date.now()}`;
    const message: PushMessage = { id, type: 'test', scaleId: null, title: title.test, body: detail.test };
    await Promise.all([...handlers].map((handler) => handler([message])));
  },
};
