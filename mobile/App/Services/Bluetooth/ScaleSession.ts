import { createStore } from 'zustand';

import type { DeviceSettings } from '@beehive/core/api/ingest';
import type { Scale } from '@beehive/core/api/scale';
import { ScaleClient, type ScaleVersion } from '@beehive/core/bluetooth/client';
import { type Failure, failureOf } from '@beehive/core/bluetooth/failure';
import { plausible } from '@beehive/core/bluetooth/plausible';
import type { Reading } from '@beehive/core/reading';

import { HistoryDownload, type HistoryState, type ReadingSink } from './HistoryDownload';
import type { ScaleRadio } from './ScaleRadio';

export type Command = 'measure' | 'version' | 'settings';

export type Reply =
  | { kind: 'measure'; reading: Reading; receivedAt: number }
  | { kind: 'version'; version: ScaleVersion }
  | { kind: 'settings'; settings: DeviceSettings | null }
  | { kind: 'failure'; command: Command; failure: Failure };

export type Connection = 'searching' | 'connecting' | 'connected' | Failure;

export interface SessionState {
  connection: Connection;
  /** How far the scale's clock is ahead of the phone's. */
  clockOffsetMs: number;
  asking: Command | null;
  reply: Reply | null;
  history: HistoryState | null;
  /** Which of the two the user asked for last. */
  latest: 'reply' | 'history';
}

/** A visit to one scale, from the first scan to leaving the screen. */
export class ScaleSession {
  readonly store = createStore<SessionState>(() => ({
    connection: 'searching',
    clockOffsetMs: 0,
    asking: null,
    reply: null,
    history: null,
    latest: 'reply',
  }));

  private readonly radio: ScaleRadio;
  private readonly scale: Scale;
  private readonly download: HistoryDownload;
  private client: ScaleClient | null = null;
  private attempt: AbortController | null = null;

  /** With no sink, as for a viewer, history is shown and goes nowhere. */
  constructor(radio: ScaleRadio, scale: Scale, sink: ReadingSink | null) {
    this.radio = radio;
    this.scale = scale;
    this.download = new HistoryDownload(sink, (history) => this.store.setState({ history }));
  }

  async connect(): Promise<void> {
    this.disconnect();
    const { signal } = (this.attempt = new AbortController());
    const show = (connection: Connection): void => {
      if (!signal.aborted) this.store.setState({ connection });
    };
    const fail = (failure: Failure): void => {
      if (signal.aborted) return;
      this.client?.close();
      this.client = null;
      show(failure);
      if (failure !== 'radio_off') return;
      const stopWaiting = this.radio.onSwitchedOn(() => void this.connect());
      signal.addEventListener('abort', stopWaiting);
    };

    show('searching');
    try {
      const client = await ScaleClient.connect(
        (listener) =>
          this.radio.connect({ scale: this.scale, listener, signal, onFound: () => show('connecting') }),
        fail,
      );
      if (signal.aborted) return client.close();
      this.client = client;
      await this.readVersion(client);
      show('connected');
      const { history } = this.store.getState();
      if (history && history.status !== 'whole' && history.status !== 'cancelled') this.fetchHistory();
    } catch (error) {
      fail(failureOf(error));
    }
  }

  /** Answers at once even during History, which gives way and then goes on. */
  async ask(command: Command): Promise<void> {
    if (!this.client) return;
    this.store.setState({ asking: command, latest: 'reply' });
    const reply = await this.replyTo(command, this.client).catch((error): Reply => ({
      kind: 'failure',
      command,
      failure: failureOf(error),
    }));
    if (reply.kind === 'failure' && reply.failure === 'cancelled') return;
    // A lost link is told where the connection is.
    this.store.setState({ asking: null, reply: this.client ? reply : null });
    this.continueHistory();
  }

  /** Resumes what was begun. After a whole download, it fetches what the scale has measured since. */
  fetchHistory(): void {
    if (!this.client) return;
    this.store.setState({ asking: null, latest: 'history' });
    void this.download.run(this.client);
  }

  cancelHistory(): void {
    if (!this.store.getState().asking) this.client?.cancel();
    this.download.stop('cancelled');
  }

  saveHistory(): void {
    this.download.saveAll();
  }

  /** Releases the scan or the connection. What had come of History is saved. */
  disconnect(): void {
    this.attempt?.abort();
    this.client?.close();
    this.client = null;
    this.store.setState({ asking: null });
    this.continueHistory();
    if (this.store.getState().history?.isUnsaved) this.saveHistory();
  }

  /** Picks up a download that gave way to another request, or stops it if the link has gone. */
  private continueHistory(): void {
    if (this.store.getState().history?.status !== 'running') return;
    if (this.client) void this.download.run(this.client);
    else this.download.stop('disconnected');
  }

  private async readVersion(client: ScaleClient): Promise<ScaleVersion> {
    const version = await client.version();
    this.store.setState({ clockOffsetMs: version.clock - Date.now() });
    return version;
  }

  private async replyTo(command: Command, client: ScaleClient): Promise<Reply> {
    if (command === 'version') return { kind: command, version: await this.readVersion(client) };
    if (command === 'settings') return { kind: command, settings: await client.settings() };
    const reading = plausible(await client.measure());
    return reading
      ? { kind: command, reading, receivedAt: Date.now() }
      : { kind: 'failure', command, failure: 'sensor_fault' };
  }
}
