import { toFrames } from '@beehive/core/bluetooth/frames';
import { PROTOCOL_VERSION } from '@beehive/core/bluetooth/gatt';
import { type Message, REFUSAL } from '@beehive/core/bluetooth/message';
import { MAX_BLOCK_READINGS } from '@beehive/core/bluetooth/readingBlock';
import { decodeRequest, type HistoryRequest, type Request } from '@beehive/core/bluetooth/request';
import type { Reading } from '@beehive/core/reading';

import { MEMORY_MS, type SimulatedScale } from '../scale';

export type BluetoothScale = Pick<
  SimulatedScale,
  'clock' | 'firmwareVersion' | 'settings' | 'measure' | 'memory'
>;

/** The Bluetooth half of a scale's firmware: it turns a request into the frames of its reply. */
export class Peripheral {
  /** While set, Measure is refused, as when the load cell's cable is off. */
  hasSensorFault = false;

  private readonly scale: BluetoothScale;
  private memoryId = 1;
  private ring: Reading[] = [];
  /** The running number of the oldest reading in `ring`. */
  private oldest = 0;
  private newestAt = 0;

  constructor(scale: BluetoothScale) {
    this.scale = scale;
  }

  /** Null for a damaged request, which leaves a reply in progress running. */
  answer(bytes: Uint8Array, mtu: number): Generator<Uint8Array> | null {
    const received = decodeRequest(bytes);
    return received && toFrames(bytes, this.messages(received.request), mtu);
  }

  /** Forgets every reading so far, and numbers the next from zero. */
  wipeMemory(): void {
    this.memoryId++;
    this.ring = [];
    this.oldest = 0;
    this.newestAt = this.scale.clock();
  }

  private messages(request: Request | null): Iterable<Message> {
    const { scale } = this;
    const protocolVersion = PROTOCOL_VERSION;
    switch (request?.command) {
      case undefined:
        return [{ kind: 'refusal', protocolVersion, reason: REFUSAL.notUnderstood }];
      case 'stop':
        return [];
      case 'version':
        return [
          { kind: 'version', protocolVersion, clock: scale.clock(), firmwareVersion: scale.firmwareVersion },
        ];
      case 'measure':
        return this.hasSensorFault
          ? [{ kind: 'refusal', protocolVersion, reason: REFUSAL.sensorFault }]
          : [{ kind: 'measurement', reading: scale.measure() }];
      case 'settings':
        return [{ kind: 'settings', settings: scale.settings }];
      case 'history':
        return this.history(request);
    }
  }

  private *history(request: HistoryRequest): Generator<Message> {
    this.turnRing();
    const { memoryId, ring, oldest } = this;
    const wanted = request.memoryId === memoryId ? request.from - oldest : 0;
    const start = Math.min(Math.max(wanted, 0), ring.length);
    const blockSize = Math.min(Math.max(request.blockSize, 1), MAX_BLOCK_READINGS);
    yield { kind: 'range', memoryId, from: oldest + start, count: ring.length - start };
    for (let index = start; index < ring.length; index += blockSize) {
      yield { kind: 'block', from: oldest + index, readings: ring.slice(index, index + blockSize) };
    }
  }

  /** Takes in what the scale has measured since the last look, and drops what is over 30 days old. */
  private turnRing(): void {
    const all = this.ring.concat(this.scale.memory(this.newestAt));
    const limit = this.scale.clock() - MEMORY_MS;
    const firstKept = all.findIndex(({ at }) => at > limit);
    const dropped = firstKept < 0 ? all.length : firstKept;
    this.ring = all.slice(dropped);
    this.oldest += dropped;
    this.newestAt = all[all.length - 1]?.at ?? this.newestAt;
  }
}
