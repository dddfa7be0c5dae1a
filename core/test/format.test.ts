import { expect, test } from 'vitest';

import { distanceM } from '../src/distance';
import { formatterFor } from '../src/format';

test.each([
  [1.2, '+1.2'],
  [1.15, '+1.2'],
  [-1.15, '−1.2'],
  [0.04, '0.0'],
  [-0.04, '0.0'],
])('a yield of %d reads %s', (kg, text) => {
  expect(formatterFor('en').signed(kg)).toBe(text);
});

test('numbers and dates follow the language', () => {
  expect(formatterFor('de').number(1234.56)).toBe('1.234,6');
  expect(formatterFor('en').day('2026-06-09', 'weekdayDayMonth')).toBe('Tue 9 Jun');
  expect(formatterFor('sr').day('2026-06-09', 'weekday')).toBe('uto');
});

test("a time is shown on the scale's wall clock", () => {
  expect(formatterFor('en').localTime('2026-06-09T18:35:00Z', 330, 'time')).toBe('00:05');
});

test('distance is right along a meridian and across the date line', () => {
  expect(distanceM({ lat: 48, lon: 11 }, { lat: 48.007644, lon: 11 })).toBe(850);
  expect(distanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBe(222);
});
