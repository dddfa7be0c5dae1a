import { DateTime } from 'luxon';

import { parseInstant } from '@beehive/core/reading';

import { InputError } from '../inputError';
import type { Row } from './table';

export interface TimeOptions {
  /** The IANA zone of times that name none. */
  timeZone?: string;
  /** A Luxon format, for times that are not ISO 8601. */
  timeFormat?: string;
}

// A bare `12:00` or `2026` is valid ISO 8601 too, but no time of a reading.
const STARTS_WITH_DAY = /^\d{4}-\d\d-\d\d/;

/** One instant; two in the hour that a clock change repeats; none if the text is no time. */
function possibleInstants({ line, cells }: Row, { timeZone, timeFormat }: TimeOptions): number[] {
  const text = cells.measuredAt ?? '';
  const instant = parseInstant(text);
  if (instant !== null) return [instant];
  if (!timeFormat && !STARTS_WITH_DAY.test(text)) return [];

  const options = { zone: timeZone ?? 'system', setZone: true, locale: 'en' };
  const time = timeFormat
    ? DateTime.fromFormat(text, timeFormat, options)
    : DateTime.fromISO(text.replace(' ', 'T'), options);
  if (!time.isValid) return [];
  if (time.zone.type === 'system') {
    throw new InputError(
      `Line ${line}: "${text}" names no time zone. Give the file's zone, like --time-zone Europe/Paris or --time-zone UTC.`,
    );
  }
  return time.getPossibleOffsets().map((possible) => possible.toMillis());
}

/** Each row's instant, or null. In a repeated hour, the order of the rows tells the first pass from the second. */
export function readTimes(rows: readonly Row[], options: TimeOptions): (number | null)[] {
  const possible = rows.map((row) => possibleInstants(row, options));
  const readable = possible.flat();
  if (rows[0] && readable.length === 0) {
    const expected = options.timeFormat ?? '2026-06-01T12:00:00Z';
    throw new InputError(
      `No time in the file is written like ${expected}; line ${rows[0].line} has "${rows[0].cells.measuredAt}". ` +
        'Say how they are written, like --time-format "dd.MM.yyyy HH:mm".',
    );
  }

  const direction = (readable[0] ?? 0) <= (readable.at(-1) ?? 0) ? 1 : -1;
  let previous = -direction * Infinity;
  return possible.map((instants) => {
    const inFileOrder = instants.toSorted((a, b) => direction * (a - b));
    const at =
      inFileOrder.find((instant) => direction * (instant - previous) > 0) ?? inFileOrder.at(-1) ?? null;
    previous = at ?? previous;
    return at;
  });
}
