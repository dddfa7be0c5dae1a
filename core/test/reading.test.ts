import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkReadings, parseInstant } from '../src/reading';

const now = Date.parse('2026-06-10T12:00:00Z');
const measuredAt = '2026-06-10T11:00:00Z';
const check = (reading: unknown) => checkReadings([reading], now);

describe('checkReadings', () => {
  test.each([
    [{ measuredAt, tempInC: 34 }, 'grossKg is missing'],
    [{ measuredAt, grossKg: '' }, 'grossKg is missing'],
    [{ measuredAt, grossKg: 'error' }, 'grossKg is not a number: "error"'],
    [{ measuredAt, grossKg: true }, 'grossKg is not a number: true'],
    [{ measuredAt, grossKg: -2147483.648 }, 'grossKg is outside -50 to 1000 kg: -2147483.648'],
    [{ measuredAt: '1970-01-01T00:00:00Z', grossKg: 5 }, 'before 2015'],
    [{ measuredAt: '2026-06-10T12:10:01Z', grossKg: 5 }, 'over 10 minutes ahead'],
    [{ measuredAt: '2026-06-10T11:00:00', grossKg: 5 }, 'not a time with a zone'],
    [{ measuredAt: '2026-02-30T11:00:00Z', grossKg: 5 }, 'not a time with a zone'],
    [null, 'must be an object'],
  ])('rejects %j', (reading, reason) => {
    expect(check(reading)).toMatchObject({
      accepted: [],
      rejected: [{ index: 0, reason: expect.stringContaining(reason) }],
    });
  });

  test('keeps the weight when side values are faulty', () => {
    const faulty = {
      tempInC: 85,
      tempOutC: -127,
      humidityPct: 101,
      batteryPct: 'x',
      signalDbm: 99,
      lat: 0,
      lon: 0,
    };
    const nulls = Object.fromEntries(Object.keys(faulty).map((field) => [field, null]));
    expect(check({ measuredAt, grossKg: 55.4, ...faulty }).accepted).toEqual([
      { at: Date.parse(measuredAt), grossG: 55_400, ...nulls },
    ]);
  });

  test('takes zero as a value', () => {
    const zeros = { tempOutC: 0, humidityPct: 0, batteryPct: 0, lat: 51.5, lon: 0 };
    expect(check({ measuredAt, grossKg: 0, ...zeros }).accepted).toMatchObject([{ grossG: 0, ...zeros }]);
  });

  test('stamps a single reading without a time, but not one of several', () => {
    expect(check({ grossKg: 5 })).toMatchObject({ accepted: [{ at: now }], stampedByServer: true });
    expect(checkReadings([{ grossKg: 5 }, { measuredAt, grossKg: 6 }], now)).toMatchObject({
      accepted: [{ grossG: 6000 }],
      rejected: [{ index: 0 }],
      stampedByServer: false,
    });
  });

  test('keeps every weight exact to the gram, as a number or as typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: -50_000, max: 1_000_000 }), (grossG) => {
        const typed = ` ${(grossG / 1000).toFixed(3).replace('.', ',')} `;
        for (const grossKg of [grossG / 1000, typed]) {
          expect(check({ grossKg }).accepted[0].grossG).toBe(grossG);
        }
      }),
      { seed: 1 },
    );
  });

  test('accounts for every item of any JSON list', () => {
    const reading = fc.record({ measuredAt: fc.jsonValue(), grossKg: fc.jsonValue(), lat: fc.jsonValue() });
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.jsonValue(), reading)), (items) => {
        const { accepted, rejected } = checkReadings(items, now);
        expect(accepted.length + rejected.length).toBe(items.length);
      }),
      { seed: 2 },
    );
  });
});

test.each([
  '2026-06-10T11:00:00Z',
  '2026-06-10t11:00z',
  ' 2026-06-10 13:00:00+02 ',
  '2026-06-10T16:30:00.000000+0530',
  '2026-06-10 04:00:00 -07:00',
])('parseInstant reads %j', (text) => {
  expect(parseInstant(text)).toBe(Date.parse(measuredAt));
});
