const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number as people type it, with a decimal comma or point. Anything else gives null, never 0. */
export function parseDecimal(value: unknown): number | null {
  if (typeof value === 'number') return Number.isFinite(value) ? value : null;
  if (typeof value !== 'string' || value.length > 40) return null;
  const text = value.trim().replace('\u2212', '-');
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
}

export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  // Adding zero turns −0 into 0.
  return Math.round(value * factor) / factor + 0;
}

/** Weights are compared and stored as whole grams, where 32.3 − 30.3 is exactly 2. */
export function toGrams(kg: number): number {
  return Math.round(kg * 1000) + 0;
}

export function toKg(grams: number): number {
  return grams / 1000;
}
