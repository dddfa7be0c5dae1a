import type { DeviceSettings } from '../api/ingest';
import type { Reading } from '../reading';
import { Exchange, type Question, type Wire } from './exchange';
import { BluetoothError, type LinkFailure } from './failure';
import type { HistoryTransfer } from './historyTransfer';
import type { Link, OpenLink } from './link';
import type { Message } from './message';
import { encodeRequest } from './request';

export interface ScaleVersion {
  firmwareVersion: string;
  protocolVersion: number;
  /** The scale's clock, in milliseconds since 1970. */
  clock: number;
}

/**
 * The phone's side of a connection. Every call ends in its answer or in a `BluetoothError`. A scale answers one
 * request at a time, so a new call cancels the one before.
 */
export class ScaleClient {
  private link: Link | null = null;
  private exchange: Exchange | null = null;
  private lastId = 0;
  private readonly wire: Wire = {
    encode: (request) => encodeRequest((this.lastId = (this.lastId + 1) % 256), request),
    write: (bytes) => this.link?.write(bytes),
  };

  static async connect(open: OpenLink, onLost?: (failure: LinkFailure) => void): Promise<ScaleClient> {
    const client = new ScaleClient();
    client.link = await open({
      onFrame: (frame) => client.exchange?.receive(frame),
      onLost: (failure) => {
        client.link = null;
        client.exchange?.end(failure);
        onLost?.(failure);
      },
    });
    return client;
  }

  async version(): Promise<ScaleVersion> {
    const { kind, ...version } = await this.askOnce('version', 'version');
    return version;
  }

  async measure(): Promise<Reading> {
    return (await this.askOnce('measure', 'measurement')).reading;
  }

  /** Null from a scale that has never reached the server. */
  async settings(): Promise<DeviceSettings | null> {
    return (await this.askOnce('settings', 'settings')).settings;
  }

  /** Resolves when `transfer` is whole. After a failure, pass the same one to resume. */
  history(transfer: HistoryTransfer): Promise<void> {
    return this.ask(transfer);
  }

  cancel(): void {
    if (!this.exchange) return;
    this.exchange.end('cancelled');
    this.wire.write(this.wire.encode({ command: 'stop' }));
  }

  close(): void {
    this.exchange?.end('cancelled');
    this.link?.close();
    this.link = null;
  }

  private askOnce<Kind extends Message['kind']>(
    command: 'version' | 'measure' | 'settings',
    kind: Kind,
  ): Promise<Extract<Message, { kind: Kind }>> {
    return new Promise((resolve, reject) => {
      this.ask({
        request: () => ({ command }),
        take: (message) => {
          if (message.kind !== kind) return 'unexpected';
          resolve(message as Extract<Message, { kind: Kind }>);
          return 'done';
        },
      }).catch(reject);
    });
  }

  private ask(question: Question): Promise<void> {
    if (!this.link) return Promise.reject(new BluetoothError('disconnected'));
    this.exchange?.end('cancelled');
    return new Promise((resolve, reject) => {
      this.exchange = new Exchange(question, this.wire, (error) => {
        this.exchange = null;
        if (error) reject(error);
        else resolve();
      });
    });
  }
}
