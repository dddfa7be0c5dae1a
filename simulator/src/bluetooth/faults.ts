import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** The chance, from 0 to 1, that each fault strikes a packet in either direction. */
export interface FaultRates {
  loss?: number;
  /** One bit flips. */
  corruption?: number;
  truncation?: number;
  repetition?: number;
  /** The packet arrives after the next one. */
  reordering?: number;
  /** The connection drops. */
  disconnect?: number;
}

/** Damages the packets that pass in one direction. The same seed gives the same damage. */
export class Interference {
  private readonly rates: FaultRates;
  private readonly random: ReturnType<typeof xoroshiro128plus>;
  private heldBack: Uint8Array[] = [];

  constructor(rates: FaultRates, seed: number) {
    this.rates = rates;
    this.random = xoroshiro128plus(seed);
    // Neighbouring seeds begin alike.
    this.random.jump();
  }

  /** What arrives when `packet` is sent. */
  pass(packet: Uint8Array): Uint8Array[] | 'disconnect' {
    if (this.strikes('disconnect')) return 'disconnect';
    if (this.strikes('loss')) return [];
    const anyByte = (): number => uniformInt(this.random, 0, packet.length - 1);
    let arriving = packet;
    if (this.strikes('corruption')) {
      const struck = anyByte();
      arriving = packet.map((byte, index) =>
        index === struck ? byte ^ (1 << uniformInt(this.random, 0, 7)) : byte,
      );
    }
    if (this.strikes('truncation')) arriving = arriving.slice(0, anyByte());
    if (this.strikes('reordering')) {
      this.heldBack.push(arriving);
      return [];
    }
    return [arriving, ...(this.strikes('repetition') ? [arriving] : []), ...this.heldBack.splice(0)];
  }

  private strikes(fault: keyof FaultRates): boolean {
    const rate = this.rates[fault];
    return rate !== undefined && uniformFloat64(this.random) < rate;
  }
}
