import { compactImei, hasImeiShape, isValidImei } from './imei';

// `IMEI:490154203237518`, `imei=49 015420 323751 8` or `"IMEI1": "4901…"`, but not a second SIM slot's IMEI2.
const LABELLED = /imei(?:1(?=\W))?["'\s:=#]{0,8}((?:\d[ ./-]?){14}\d)(?!\d)/i;

/** The IMEI in a QR code's text: the labelled one, or else the only 15 digits that pass the Luhn check. */
export function imeiInLabel(text: string): string | null {
  const whole = compactImei(LABELLED.exec(text)?.[1] ?? text);
  // A labelled IMEI that is wrong must not give way to a serial number that happens to pass.
  if (hasImeiShape(whole)) return isValidImei(whole) ? whole : null;
  const [only, another] = new Set(text.split(/[^\da-z]/i).filter(isValidImei));
  return only && !another ? only : null;
}
