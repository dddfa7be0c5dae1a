import { CsvError, type Options, parse } from 'csv-parse/sync';

import { InputError } from '../inputError';

export const SENSOR_COLUMNS = [
  'tempInC',
  'tempOutC',
  'humidityPct',
  'batteryPct',
  'signalDbm',
  'lat',
  'lon',
] as const;
const REQUIRED_COLUMNS = ['measuredAt', 'grossKg'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, ...SENSOR_COLUMNS];
const DELIMITERS = [',', ';', '\t'];
const MAX_LINES_ABOVE_HEADER = 50;

type Column = (typeof COLUMNS)[number];

export interface Row {
  line: number;
  cells: Partial<Record<Column, string>>;
}

export interface RejectedRow {
  line: number;
  reason: string;
}

export interface Table {
  rows: Row[];
  rejected: RejectedRow[];
  unusedColumns: string[];
}

interface Line {
  line: number;
  cells: string[];
}

/** `Gross (kg)` and `gross_kg` both name `grossKg`. */
function columnNamed(heading: string): Column | undefined {
  const letters = heading.toLowerCase().replace(/[^a-z\d]/g, '');
  return COLUMNS.find((column) => column.toLowerCase() === letters);
}

function isHeader({ cells }: Line): boolean {
  const columns = cells.map(columnNamed);
  return REQUIRED_COLUMNS.every((column) => columns.includes(column));
}

function parseLines(file: Buffer, options: Options): Line[] {
  const lines: Line[] = [];
  try {
    parse(file, {
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      trim: true,
      on_record: (cells, { lines: line }) => void lines.push({ line, cells }),
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`The CSV is broken after line ${lines.at(-1)?.line ?? 0}. ${error.message}`);
  }
  return lines;
}

function findHeader(file: Buffer): Line & { delimiter: string } {
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to_line: MAX_LINES_ABOVE_HEADER + 1, skip_records_with_error: true };
    const header = parseLines(file, options).find(isHeader);
    if (header) return { ...header, delimiter };
  }
  throw new InputError('Found no header row that names the columns measuredAt and grossKg.');
}

/** Reads a CSV in the export's columns, in any order and below any title rows. */
export function readTable(file: Buffer): Table {
  const header = findHeader(file);
  const columns = header.cells.map(columnNamed);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new InputError(`Line ${header.line} names the column ${repeated} twice.`);

  const table: Table = {
    rows: [],
    rejected: [],
    unusedColumns: header.cells.filter((heading) => heading !== '' && !columnNamed(heading)),
  };
  for (const { line, cells } of parseLines(file, { delimiter: header.delimiter })) {
    if (line <= header.line) continue;
    if (cells.length === columns.length) {
      const named = columns.flatMap((column, index) => (column ? [[column, cells[index]]] : []));
      table.rows.push({ line, cells: Object.fromEntries(named) as Row['cells'] });
    } else {
      // An unquoted decimal comma or a line that was cut off would otherwise give wrong values.
      table.rejected.push({
        line,
        reason: `has ${cells.length} cells where the header has ${columns.length}`,
      });
    }
  }
  return table;
}
