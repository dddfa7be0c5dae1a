import type { DeviceCommand, FirmwareProgress } from '@beehive/core/api/ingest';
import { MINUTE_MS } from '@beehive/core/time';

export type FirmwareCommand = Extract<DeviceCommand, { type: 'update_firmware' }>;

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns why the image can't be used, or null if it came whole. */
async function downloadFault({ url, sha256 }: FirmwareCommand): Promise<string | null> {
  let image: ArrayBuffer;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) return `The download failed with HTTP ${response.status}`;
    image = await response.arrayBuffer();
  } catch {
    return 'The download got no answer, or broke off';
  }
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', image));
  const hex = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex === sha256.toLowerCase() ? null : 'The SHA-256 of the download does not match';
}

/** The steps of one update, each to be reported. The last is `done` or `failed`. */
export async function* updateSteps(
  command: FirmwareCommand,
  failInstall: boolean,
): AsyncGenerator<FirmwareProgress, void> {
  const { id } = command;
  yield { id, state: 'downloading', progressPct: 0 };
  const error = await downloadFault(command);
  if (error !== null) return yield { id, state: 'failed', error };
  yield { id, state: 'downloading', progressPct: 100 };
  yield { id, state: 'installing', progressPct: 50 };
  yield failInstall
    ? { id, state: 'failed', error: 'Writing the new firmware failed' }
    : { id, state: 'done', progressPct: 100 };
}
