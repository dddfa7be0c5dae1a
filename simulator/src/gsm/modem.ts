import type { DeviceCommand, FirmwareProgress, StoreResult } from '@beehive/core/api/ingest';
import { MAX_READINGS_PER_REQUEST } from '@beehive/core/limits';
import type { Reading } from '@beehive/core/reading';
import { toSentReading } from '@beehive/core/sentReading';

import { sendReport, type Uplink } from '../client';
import type { SimulatedScale } from '../scale';
import { updateSteps } from './firmware';

export interface ModemOptions extends Uplink {
  /** `YYYY-MM-DD` */
  simExpiresAt?: string;
}

/** What one call to the server did. */
export interface Exchange extends StoreResult {
  /** The newest reading that was sent. */
  latest: Reading | null;
  commands: DeviceCommand[];
  firmwareUpdate: FirmwareProgress | null;
}

interface RunningUpdate {
  version: string;
  steps: AsyncGenerator<FirmwareProgress, void>;
}

/** A scale's GSM side. It speaks only the public protocol, and sends whatever the server has not acknowledged. */
export class Modem {
  /** Makes the next firmware update fail while installing. */
  failNextUpdate = false;

  private readonly scale: SimulatedScale;
  private readonly options: ModemOptions;
  private acknowledgedUntil = 0;
  private update: RunningUpdate | null = null;
  private unsentProgress: FirmwareProgress | null = null;
  private readonly startedUpdates = new Set<string>();

  constructor(scale: SimulatedScale, options: ModemOptions) {
    this.scale = scale;
    this.options = options;
  }

  /** An update moves on by one step with each report, so report again soon while this holds. */
  get isUpdating(): boolean {
    return this.update !== null || this.unsentProgress !== null;
  }

  /** Null during an outage. Throws a `ServerError` if the server fails; the next report then sends it all again. */
  async report(): Promise<Exchange | null> {
    if (!this.scale.hasCoverage) return null;
    this.unsentProgress ??= await this.advanceUpdate();
    const waiting = this.scale.memory(this.acknowledgedUntil);
    const exchange: Exchange = {
      stored: 0,
      duplicates: 0,
      rejected: [],
      latest: waiting.at(-1) ?? null,
      commands: [],
      firmwareUpdate: this.unsentProgress,
    };
    do await this.send(waiting.splice(0, MAX_READINGS_PER_REQUEST), exchange);
    while (waiting.length > 0);
    return exchange;
  }

  private async send(readings: Reading[], exchange: Exchange): Promise<void> {
    const reply = await sendReport(this.options, {
      imei: this.scale.imei,
      readings: readings.map(toSentReading),
      firmwareVersion: this.scale.firmwareVersion,
      simExpiresAt: this.options.simExpiresAt,
      firmwareUpdate: this.unsentProgress ?? undefined,
    });
    // A rejected reading counts as acknowledged: sending it again would change nothing.
    this.acknowledgedUntil = readings.at(-1)?.at ?? this.acknowledgedUntil;
    this.unsentProgress = null;
    this.scale.settings = reply.settings;

    exchange.stored += reply.stored;
    exchange.duplicates += reply.duplicates;
    exchange.rejected.push(...reply.rejected);
    exchange.commands.push(...reply.commands.filter((command) => this.obey(command)));
  }

  /** False for an update that the server repeats, or sends while another runs. */
  private obey(command: DeviceCommand): boolean {
    if (command.type === 'silence_alarm') {
      this.scale.sirenOn = false;
      return true;
    }
    if (this.update || this.startedUpdates.has(command.id)) return false;
    this.startedUpdates.add(command.id);
    this.update = { version: command.version, steps: updateSteps(command, this.failNextUpdate) };
    this.failNextUpdate = false;
    return true;
  }

  private async advanceUpdate(): Promise<FirmwareProgress | null> {
    if (!this.update) return null;
    const { value: progress } = await this.update.steps.next();
    if (progress?.state === 'done') this.scale.firmwareVersion = this.update.version;
    if (progress?.state === 'done' || progress?.state === 'failed') this.update = null;
    return progress ?? null;
  }
}
