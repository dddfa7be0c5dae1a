/** Drops the spaces, dashes, dots and slashes that stickers print and people type. */
export function compactImei(typed: string): string {
  return typed.replace(/[\s./\u2010-\u2015-]/g, '');
}

/** The Luhn digit that completes an IMEI's first 14 digits. */
export function imeiCheckDigit(body: string): number {
  let sum = 0;
  for (let index = 0; index < 14; index++) {
    const value = Number(body[index]) * (index % 2 === 0 ? 1 : 2);
    sum += value > 9 ? value - 9 : value;
  }
  return (10 - (sum % 10)) % 10;
}

export function hasImeiShape(text: string): boolean {
  return /^\d{15}$/.test(text);
}

export function isValidImei(text: string): boolean {
  return hasImeiShape(text) && imeiCheckDigit(text) === Number(text[14]);
}

/** A valid IMEI for a made-up scale. */
export function imeiFromSerial(serial: number): string {
  const body = `35${String(serial).padStart(12, '0')}`;
  return `${body}${imeiCheckDigit(body)}`;
}
