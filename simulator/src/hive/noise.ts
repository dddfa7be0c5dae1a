/** From 0 up to 1, and always the same for the same whole numbers, so any moment can be asked for on its own. */
export function chance(seed: number, index: number): number {
  let bits = Math.imul(seed, 0x9e3779b1) ^ index;
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** From −1 to 1. */
export function jitter(seed: number, index: number): number {
  return chance(seed, index) * 2 - 1;
}

/** Rises smoothly from 0 at `from` to 1 at `to`. */
export function ramp(value: number, from: number, to: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

/** A smooth curve through the values that `valueAt` gives for whole numbers. */
export function glide(position: number, valueAt: (index: number) => number): number {
  const index = Math.floor(position);
  const start = valueAt(index);
  return start + (valueAt(index + 1) - start) * ramp(position, index, index + 1);
}
