import type { Push } from '@beehive/core/api/notification';

export type PushMessage = Pick<Push, 'id' | 'type' | 'scaleId' | 'title' | 'body'>;

/** Gets the messages that arrived together, oldest first. They count as delivered once it ends, so it must not reject. */
export type PushHandler = (messages: PushMessage[]) => Promise<void>;

/** A way for alerts to reach this device. */
export interface PushChannel {
  /** Makes this device known to the sender, and gives its token. */
  register(): Promise<string>;
  /** Returns the way to stop listening. */
  onMessage(handler: PushHandler): () => void;
}
