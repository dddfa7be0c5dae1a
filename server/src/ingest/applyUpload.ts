import type { DeviceCommand } from '@beehive/core/api/ingest';
import { MINUTE_MS } from '@beehive/core/time';

import type { AlertLog } from '../alerts/alertLog';
import { judgeReading, judgeReport, nextReviewAt, sendWhatHolds } from '../alerts/judge';
import { isRecent } from '../alerts/losses';
import type { WatchedScale } from '../alerts/watchedScale';
import { takeSilenceCommand } from './deviceReply';
import type { Batch } from './insertReadings';
import { type SortedReadings, sortReadings } from './sortReadings';
import type { Upload } from './upload';

const AWAIT_REST_MS = 10 * MINUTE_MS;

export interface AppliedUpload extends Batch, SortedReadings {
  scale: WatchedScale;
  upload: Upload;
  commands: DeviceCommand[];
}

/** Runs one upload through the rules, in memory. */
export function applyUpload(log: AlertLog, scale: WatchedScale, upload: Upload, now: number): AppliedUpload {
  const readings = sortReadings(upload.checked, scale);
  for (const reading of readings.fresh) judgeReading(log, scale, reading, now);

  const isReport = upload.source === 'gsm';
  if (isReport) {
    scale.firmwareVersion = upload.report.firmwareVersion ?? scale.firmwareVersion;
    scale.simExpiresAt = upload.report.simExpiresAt ?? scale.simExpiresAt;
    // With a broken sensor or clock the hive is as unwatched as with a dead battery, so that counts as silence.
    if (readings.validCount > 0 || readings.rejected.length === 0) judgeReport(log, scale, now);
  }
  // A phone sends a month in parts, oldest first, and the next part may undo what this one shows.
  const endsRecently = isRecent(scale.latestAt ?? 0, now);
  const isEarlyPart = !isReport && (upload.more || !endsRecently);
  scale.memory.restAwaitedUntil = isEarlyPart && endsRecently ? now + AWAIT_REST_MS : undefined;
  if (!isEarlyPart) sendWhatHolds(log, scale, now);
  scale.reviewAt = Math.min(scale.reviewAt, nextReviewAt(scale));

  const commands = isReport ? takeSilenceCommand(scale, readings) : [];
  return { ...readings, scale, upload, scaleId: scale.id, source: upload.source, commands };
}
