import type { SentReading } from './api/ingest';
import { toKg } from './decimal';
import type { Reading } from './reading';

/** A reading as it goes to the server, whether by GSM or through a phone. */
export function toSentReading({ at, grossG, ...sensors }: Reading): SentReading {
  return { measuredAt: new Date(at).toISOString(), grossKg: toKg(grossG), ...sensors };
}
