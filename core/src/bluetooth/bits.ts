// A difference of two 32-bit values needs more bits than JavaScript's shifts have, hence the arithmetic.
const MAX_GOLOMB_BITS = 40;

/** 0, −1, 1, −2, … become 0, 1, 2, 3, … */
export function zigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

export function unzigzag(code: number): number {
  return code % 2 === 0 ? code / 2 : -(code + 1) / 2;
}

export function bitLength(value: number): number {
  return value < 2 ** 32 ? 32 - Math.clz32(value) : 32 + bitLength(Math.floor(value / 2 ** 32));
}

/** Writes numbers with the most significant bit first, and pads the last byte with zeros. */
export class BitWriter {
  private readonly written: number[] = [];
  private position = 0;

  unsigned(value: number, width: number): this {
    if (!Number.isInteger(value) || value < 0 || bitLength(value) > width) {
      throw new RangeError(`${value} does not fit ${width} bits`);
    }
    for (let place = width - 1; place >= 0; place--) {
      const bit = (place < 32 ? value >>> place : (value / 2 ** 32) >>> (place - 32)) & 1;
      const index = this.position >> 3;
      this.written[index] = (this.written[index] ?? 0) | (bit << (7 - (this.position++ & 7)));
    }
    return this;
  }

  int32(value: number): this {
    if ((value | 0) !== value) throw new RangeError(`${value} does not fit 32 bits`);
    return this.unsigned(value >>> 0, 32);
  }

  /** An exponential Golomb code, which is short for values up to about 2^order. */
  golomb(value: number, order: number): this {
    const shifted = value + 2 ** order;
    const width = bitLength(shifted);
    return this.unsigned(0, width - order - 1).unsigned(shifted, width);
  }

  bytes(): Uint8Array {
    return Uint8Array.from(this.written);
  }
}

/** Reads what `BitWriter` wrote. Throws a `RangeError` where the bytes run out or make no sense. */
export class BitReader {
  private readonly source: Uint8Array;
  private position = 0;

  constructor(source: Uint8Array) {
    this.source = source;
  }

  bit(): number {
    const byte = this.source[this.position >> 3];
    if (byte === undefined) throw new RangeError('the message ends early');
    return (byte >> (7 - (this.position++ & 7))) & 1;
  }

  unsigned(width: number): number {
    return this.extend(0, width);
  }

  int32(): number {
    return this.unsigned(32) | 0;
  }

  golomb(order: number): number {
    let width = order;
    while (this.bit() === 0) {
      if (++width > MAX_GOLOMB_BITS) throw new RangeError('a number is too long');
    }
    return this.extend(1, width) - 2 ** order;
  }

  private extend(start: number, width: number): number {
    let value = start;
    for (let left = width; left > 0; left--) value = value * 2 + this.bit();
    return value;
  }
}
