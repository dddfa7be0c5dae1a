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

const NO_TIME = 'is not a time';
const NO_ZONE = 'names no time zone';

/** One instant, or two in the hour that a clock change repeats, or why there is none. */
function possibleInstants(text: string, { timeZone, timeFormat }: TimeOptions): number[] | string {
  const instant = parseInstant(text);
  if (instant !== null) return [instant];
  if (!timeFormat && !STARTS_WITH_DAY.test(text)) return NO_TIME;

  const readIn = (zone: string): DateTime => {
    const options = { zone, setZone: true, locale: 'en' };
    return timeFormat
      ? DateTime.fromFormat(text, timeFormat, options)
      : DateTime.fromISO(text.replace(' ', 'T'), options);
  };
  const time = readIn(timeZone ?? 'system');
  if (!time.isValid) return NO_TIME;
  if (time.zone.type === 'system') return NO_ZONE;
  // Luxon moves a skipped time an hour on, where it would take the place of a real reading.
  if (time.hour !== readIn('utc').hour) return `is skipped by a clock change in ${timeZone}`;
  return time.getPossibleOffsets().map((possible) => possible.toMillis());
}

/** Refuses a file that needs an option, as opposed to one with some bad rows. */
function checkOptionsSuffice(
  rows: readonly Row[],
  possible: (number[] | string)[],
  { timeFormat }: TimeOptions,
): void {
  const readable = possible.filter((instants) => Array.isArray(instants)).length;
  const zoneless = rows.filter((_, index) => possible[index] === NO_ZONE);
  if (zoneless[0] && zoneless.length > readable) {
    throw new InputError(
      `Line ${zoneless[0].line}: "${zoneless[0].cells.measuredAt}" ${NO_ZONE}. Give the file's zone, like --time-zone Europe/Paris or --time-zone UTC.`,
    );
  }
  if (rows[0] && possible.every((instants) => instants === NO_TIME)) {
    throw new InputError(
      `No time in the file is written like ${timeFormat ?? '2026-06-01T12:00:00Z'}; line ${rows[0].line} has "${rows[0].cells.measuredAt}". ` +
        'Say how they are written, like --time-format "dd.MM.yyyy HH:mm".',
    );
  }
}

/** Each row's instant, or why it has none. In a repeated hour, the order of the rows tells the two passes apart. */
export function readTimes(rows: readonly Row[], options: TimeOptions): (number | string)[] {
  const possible = rows.map(({ cells }) => possibleInstants(cells.measuredAt ?? '', options));
  checkOptionsSuffice(rows, possible, options);

  const readable = possible.filter((instants) => Array.isArray(instants)).flat();
  const direction = (readable[0] ?? 0) <= (readable.at(-1) ?? 0) ? 1 : -1;
  let previous = -direction * Infinity;
  return possible.map((instants) => {
    if (typeof instants === 'string') return instants;
    const inFileOrder = instants.toSorted((a, b) => direction * (a - b));
    previous =
      inFileOrder.find((instant) => direction * (instant - previous) > 0) ?? inFileOrder.at(-1) ?? previous;
    return previous;
  });
}
