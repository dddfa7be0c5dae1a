/** The portal has no scanner, so the IMEI is typed. */
export function QrScanner(): null {
  return null;
}
