import { hash, randomBytes } from 'node:crypto';

/** A session token or device key: 192 random bits, in hex so that it is safe on any command line. */
export function createSecret(): string {
  return randomBytes(24).toString('hex');
}

/** Secrets are stored and compared only as this hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
