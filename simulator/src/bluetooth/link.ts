import { ATT_HEADER_BYTES, MIN_MTU } from '@beehive/core/bluetooth/gatt';
import type { Link, LinkListener } from '@beehive/core/bluetooth/link';

import { type FaultRates, Interference } from './faults';
import type { Peripheral } from './peripheral';

export interface LinkModel {
  mtu: number;
  /** The connection interval: packets cross only this often. */
  intervalMs: number;
  framesPerInterval: number;
  /** Added to every packet, each way. */
  latencyMs: number;
  faults: FaultRates;
  seed: number;
}

export const DEFAULT_LINK: LinkModel = {
  mtu: MIN_MTU,
  intervalMs: 30,
  framesPerInterval: 4,
  latencyMs: 15,
  faults: {},
  seed: 1,
};

/** A radio connection to a simulated scale, paced by timers, with the faults that its model names. */
export class SimulatedLink implements Link {
  /** While set, the connection stays up but nothing crosses it. */
  isStalled = false;
  /** Both directions, with each packet's ATT header. */
  bytesOnAir = 0;

  private readonly peripheral: Peripheral;
  private readonly model: LinkModel;
  private readonly toScale: Interference;
  private readonly toPhone: Interference;
  private listener: LinkListener | null;
  private reply: { request: string; frames: Iterator<Uint8Array> } | null = null;
  private pacer: ReturnType<typeof setInterval> | undefined;

  constructor(peripheral: Peripheral, listener: LinkListener, model: Partial<LinkModel> = {}) {
    this.peripheral = peripheral;
    this.listener = listener;
    this.model = { ...DEFAULT_LINK, ...model };
    this.toScale = new Interference(this.model.faults, this.model.seed * 2);
    this.toPhone = new Interference(this.model.faults, this.model.seed * 2 + 1);
  }

  write(request: Uint8Array): void {
    this.carry([request], this.toScale, (packet) => this.startReply(packet));
  }

  close(): void {
    this.listener = null;
    this.endReply();
  }

  /** Breaks the connection, as walking away does. */
  drop(): void {
    const { listener } = this;
    this.close();
    listener?.onLost('disconnected');
  }

  private carry(
    packets: Uint8Array[],
    interference: Interference,
    deliver: (packet: Uint8Array) => void,
  ): void {
    if (this.isStalled || !this.listener) return;
    for (const packet of packets) this.bytesOnAir += ATT_HEADER_BYTES + packet.length;
    const arrivals = packets.flatMap<Uint8Array | 'disconnect'>((packet) => interference.pass(packet));
    setTimeout(() => {
      for (const arrival of arrivals) {
        if (arrival === 'disconnect') this.drop();
        else if (this.listener) deliver(arrival);
      }
    }, this.model.latencyMs);
  }

  private startReply(packet: Uint8Array): void {
    const request = packet.join();
    const frames = request === this.reply?.request ? null : this.peripheral.answer(packet, this.model.mtu);
    if (!frames) return;
    this.reply = { request, frames };
    this.pacer ??= setInterval(() => this.sendSome(), this.model.intervalMs);
  }

  private sendSome(): void {
    const frames: Uint8Array[] = [];
    while (this.reply && frames.length < this.model.framesPerInterval) {
      const next = this.reply.frames.next();
      if (next.done) this.endReply();
      else frames.push(next.value);
    }
    this.carry(frames, this.toPhone, (frame) => this.listener?.onFrame(frame));
  }

  private endReply(): void {
    this.reply = null;
    clearInterval(this.pacer);
    this.pacer = undefined;
  }
}
