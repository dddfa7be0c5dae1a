import { checkReadings, type Reading } from '../reading';
import { toSentReading } from '../sentReading';

/**
 * A reading's values as the server would store them: −127 °C becomes null, and an impossible weight gives no reading.
 * The time stays unjudged, since a scale with a wrong clock still weighs right.
 */
export function plausible(reading: Reading): Reading | null {
  return (
    checkReadings([{ ...toSentReading(reading), measuredAt: undefined }], reading.at).accepted[0] ?? null
  );
}
