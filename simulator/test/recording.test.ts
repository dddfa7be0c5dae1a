import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkReadings } from '@beehive/core/reading';

import { InputError } from '../src/inputError';
import { readRecording } from '../src/replay/recording';

const CLEAN = 'measuredAt,grossKg,tempInC\n2026-06-01T10:00:00Z,41.25,34.5\n2026-06-01T10:10:00Z,41.3,\n';
const PARIS = { timeZone: 'Europe/Paris' };

const read = (text, options = {}) => readRecording(Buffer.from(text), options);

function valuesOf(text, options = {}) {
  const sent = read(text, options).readings.map((reading) => reading.sent);
  const { accepted } = checkReadings(sent, Date.UTC(2027, 0));
  return accepted.map(({ at, grossG, tempInC }) => [new Date(at).toISOString(), grossG, tempInC]);
}

describe('a file as people save it', () => {
  test.each([
    ['as exported', CLEAN],
    ['with a byte order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['in UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['with semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['with quoted decimal commas', CLEAN.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
    ['with its headings in words', CLEAN.replace(/.*/, 'MEASURED AT, Gross (kg), temp_in_c')],
    ['below a title', `sep=,\nHive "7", June; raw\n\n${CLEAN},,\n`],
    ['with an exponent', CLEAN.replace('34.5', '3.45E+01')],
    [
      'newest first',
      'grossKg,tempInC,measuredAt\n41.3,,2026-06-01 12:10+02\n41.25,34.5,2026-06-01T15:30+0530',
    ],
    ['in local time', CLEAN.replaceAll('T10', ' 12').replaceAll('Z', ''), PARIS],
    [
      'with the day first',
      CLEAN.replaceAll('2026-06-01T10', '01.06.2026 12').replaceAll(':00Z', ''),
      { ...PARIS, timeFormat: 'dd.MM.yyyy HH:mm' },
    ],
  ])('reads the same %s', (_, text, options = {}) => {
    expect(valuesOf(text, options)).toEqual([
      ['2026-06-01T10:00:00.000Z', 41_250, 34.5],
      ['2026-06-01T10:10:00.000Z', 41_300, null],
    ]);
  });

  test.each([false, true])('keeps both passes of a repeated hour (newest first: %s)', (newestFirst) => {
    const rows = ['01:30,1', '02:00,2', '02:30,3', '02:00,4', '02:30,5', '03:00,6'].map(
      (row) => `2023-10-29 ${row}`,
    );
    const values = valuesOf(
      ['measuredAt,grossKg', ...(newestFirst ? rows.toReversed() : rows)].join('\n'),
      PARIS,
    );
    expect(values.map(([time, grams]) => `${time.slice(11, 16)} ${grams / 1000}`)).toEqual([
      '23:30 1',
      '00:00 2',
      '00:30 3',
      '01:00 4',
      '01:30 5',
      '02:00 6',
    ]);
  });
});

describe('a faulty file', () => {
  test.each([
    ['', /no header row/],
    ['time,weight\n2026-06-01T10:00:00Z,41', /no header row/],
    ['measuredAt,grossKg\n', /no readings/],
    ['measuredAt,grossKg,Gross kg\n', /grossKg twice/],
    [CLEAN.replaceAll('Z', ''), /Line 2: .* --time-zone/],
    [CLEAN.replaceAll('2026-06-01T', '01/06/2026 '), /line 2 has "01\/06\/2026 10:00:00Z".*--time-format/],
    [CLEAN.replaceAll('.', ','), /line 2 has 5 cells where the header has 3/],
    [CLEAN.replace('41.3', '"41.3'), /broken after line 2/],
  ])('is refused whole: %j', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });

  test('names each bad row by its line, and keeps the others', () => {
    const recording = read(
      `Title\n\n${CLEAN},41.4,34\nTotal,82,\n2026-06-01T10:20:00Z,41.5,-127\n2026-06-01T10:30:00Z,4`,
    );
    expect(recording.readings.map(({ line }) => line)).toEqual([4, 5, 8]);
    expect(recording.rejected.map(({ line }) => line).sort()).toEqual([6, 7, 9]);
    expect([...recording.faultyValues]).toEqual([['tempInC', [8]]]);
  });

  test('names a time with no zone among zoned ones, and keeps the others', () => {
    const { readings, rejected } = read(`${CLEAN}2026-06-01T10:20:00,41.4,34\n`);
    expect(readings.map(({ line }) => line)).toEqual([2, 3]);
    expect(rejected).toEqual([{ line: 4, reason: 'measuredAt names no time zone: "2026-06-01T10:20:00"' }]);
  });

  test('does not let a time that the clocks skipped take the place of a real one', () => {
    const { readings, rejected } = read('measuredAt,grossKg\n2026-03-29 02:30,1\n2026-03-29 03:30,2', PARIS);
    expect(readings.map(({ sent }) => sent)).toEqual([
      { measuredAt: '2026-03-29T01:30:00.000Z', grossKg: '2' },
    ]);
    expect(rejected).toEqual([{ line: 2, reason: expect.stringContaining('skipped by a clock change') }]);
  });

  test('is read, or refused with a message, however it is damaged', () => {
    const damage = fc.string({ unit: fc.constantFrom(...'",;\t\r\n0-:TZé'), maxLength: 6 });
    fc.assert(
      fc.property(fc.nat(CLEAN.length), fc.nat(5), damage, (start, length, text) => {
        try {
          const { readings } = read(CLEAN.slice(0, start) + text + CLEAN.slice(start + length), PARIS);
          return readings.every(({ at }) => Number.isFinite(at));
        } catch (error) {
          return error instanceof InputError;
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
