import { checkReadings } from '@beehive/core/reading';

import { InputError } from '../inputError';
import { readTable, type RejectedRow, type Row, SENSOR_COLUMNS } from './table';
import { readTimes, type TimeOptions } from './times';

/** A row as it will be sent. The server judges its values, as it does a real scale's. */
export interface RecordedReading {
  line: number;
  at: number;
  sent: Record<string, string | number>;
}

export interface Recording {
  /** Oldest first, because the server's rules skip readings that are older than its newest. */
  readings: RecordedReading[];
  rejected: RejectedRow[];
  unusedColumns: string[];
  /** By column, the lines whose reading will be stored without that faulty value. */
  faultyValues: Map<string, number[]>;
}

const EXPONENT_FORM = /^[+-]?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

function toSent({ measuredAt: _, ...values }: Row['cells'], at: number): RecordedReading['sent'] {
  const sent: RecordedReading['sent'] = { measuredAt: new Date(at).toISOString() };
  for (const [column, text] of Object.entries(values)) {
    if (text !== '')
      sent[column] = EXPONENT_FORM.test(text) ? Number(text.replace(',', '.')) : text.slice(0, 50);
  }
  return sent;
}

function findFaultyValues(readings: readonly RecordedReading[]): Recording['faultyValues'] {
  const faulty = new Map<string, number[]>(SENSOR_COLUMNS.map((column) => [column, []]));
  for (const { line, at, sent } of readings) {
    const [checked] = checkReadings([sent], at).accepted;
    for (const column of SENSOR_COLUMNS) {
      if (column in sent && checked?.[column] === null) faulty.get(column)?.push(line);
    }
  }
  return new Map([...faulty].filter(([, lines]) => lines.length > 0));
}

/** Throws an `InputError` if the file as a whole can't be read, so that nothing is sent. */
export function readRecording(file: Buffer, options: TimeOptions = {}): Recording {
  const { rows, rejected, unusedColumns } = readTable(file);
  if (rows.length === 0) {
    const cause = rejected[0] ? `: line ${rejected[0].line} ${rejected[0].reason}` : '';
    throw new InputError(`The file has no readings below its header${cause}.`);
  }

  const times = readTimes(rows, options);
  const readings: RecordedReading[] = [];
  rows.forEach(({ line, cells }, index) => {
    const at = times[index];
    if (typeof at === 'number') readings.push({ line, at, sent: toSent(cells, at) });
    else
      rejected.push({
        line,
        reason: `measuredAt ${at}: ${JSON.stringify(cells.measuredAt?.slice(0, 40))}`,
      });
  });
  const faultyValues = findFaultyValues(readings);
  return { readings: readings.sort((a, b) => a.at - b.at), rejected, unusedColumns, faultyValues };
}
