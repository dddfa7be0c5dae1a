import CRC32 from 'crc-32';

const CHECKSUM_BYTES = 4;

// A reply's checksum also covers its request, so that it can never pass for the reply to another.
function checksum(body: Uint8Array, request?: Uint8Array): number {
  return CRC32.buf(body, request && CRC32.buf(request.subarray(0, -CHECKSUM_BYTES)));
}

/** Appends a CRC-32. For a message, pass the request that it answers. */
export function seal(body: Uint8Array, request?: Uint8Array): Uint8Array {
  const sealed = new Uint8Array(body.length + CHECKSUM_BYTES);
  sealed.set(body);
  new DataView(sealed.buffer).setInt32(body.length, checksum(body, request));
  return sealed;
}

/** The body, or null if it was damaged or answers another request. */
export function unseal(sealed: Uint8Array, request?: Uint8Array): Uint8Array | null {
  const length = sealed.length - CHECKSUM_BYTES;
  if (length < 1) return null;
  const body = sealed.subarray(0, length);
  const sent = new DataView(sealed.buffer, sealed.byteOffset).getInt32(length);
  return sent === checksum(body, request) ? body : null;
}
