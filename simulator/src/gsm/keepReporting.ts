import { setTimeout as sleep } from 'node:timers/promises';

import { ServerError } from '../client';
import type { SimulatedScale } from '../scale';
import type { Exchange, Modem } from './modem';

const UPDATE_STEP_MS = 2000;

export interface Reporting {
  everyMs: number;
  signal: AbortSignal;
  /** Null during an outage. After an error the readings are kept for the next report. */
  onReport?: (outcome: Exchange | ServerError | null) => void;
}

/** Measures and reports in real time until the signal aborts or `onReport` throws. */
export async function keepReporting(
  scale: SimulatedScale,
  modem: Modem,
  reporting: Reporting,
): Promise<void> {
  const { everyMs, signal, onReport } = reporting;
  while (!signal.aborted) {
    scale.measure();
    const outcome = await modem.report().catch((error: unknown) => {
      if (error instanceof ServerError) return error;
      throw error;
    });
    onReport?.(outcome);
    const pauseMs = modem.isUpdating ? Math.min(everyMs, UPDATE_STEP_MS) : everyMs;
    await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
  }
}
