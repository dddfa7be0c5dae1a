import { IncomingMessage } from 'node:http';

export const PUSH_PATH = '/push';

/**
 * Once a server takes WebSockets, Node hands it every request that offers any upgrade, without its body. Java's
 * client and `curl --http2` offer one with each plain request, so only the push socket's offer counts.
 */
export class RequestWithPushUpgrade extends IncomingMessage {
  get upgrade(): boolean {
    return this.headers.upgrade?.toLowerCase() === 'websocket' && this.url?.split('?')[0] === PUSH_PATH;
  }

  set upgrade(_offered: boolean) {}
}
