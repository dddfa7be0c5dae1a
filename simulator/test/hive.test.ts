import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { imeiFromSerial } from '@beehive/core/imei';
import { checkReadings } from '@beehive/core/reading';
import { toSentReading } from '@beehive/core/sentReading';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { Hive } from '../src/hive/hive';
import { SimulatedScale } from '../src/scale';

const IMEI = imeiFromSerial(1);
const NOON = Date.UTC(2026, 5, 10, 12);

describe('an undisturbed hive', () => {
  test('gives readings that the server stores unchanged, whatever was asked before', () => {
    const times = fc.integer({ min: Date.UTC(2016, 0), max: Date.UTC(2040, 0) });
    fc.assert(
      fc.property(fc.nat(), times, times, (serial, earlier, at) => {
        const used = new Hive(imeiFromSerial(serial));
        used.readingAt(earlier);
        const reading = used.readingAt(at);
        expect(reading).toEqual(new Hive(imeiFromSerial(serial)).readingAt(at));
        expect(checkReadings([toSentReading(reading)], at).accepted).toEqual([reading]);
      }),
      { seed: 1 },
    );
  });

  test.each([1, 2, 3])('number %i gives no cause for an alert in three years', (serial) => {
    const readings = new Hive(imeiFromSerial(serial)).readings(NOON - 1100 * DAY_MS, NOON, HOUR_MS);
    const steps = readings
      .slice(1)
      .map((reading, index) => Math.abs(reading.grossG - readings[index].grossG));
    expect(Math.max(...steps)).toBeLessThan(1000);
    expect(readings.every(({ grossG }) => grossG > 22_000 && grossG < 90_000)).toBe(true);
    expect(readings.every(({ batteryPct, signalDbm }) => batteryPct >= 30 && signalDbm > -95)).toBe(true);
  });

  test('has good days and days of loss', () => {
    const evenings = new Hive(IMEI).readings(NOON - 90 * DAY_MS, NOON, DAY_MS);
    const yields = evenings.slice(1).map((reading, index) => reading.grossG - evenings[index].grossG);
    expect(Math.max(...yields)).toBeGreaterThan(800);
    expect(Math.min(...yields)).toBeLessThan(-300);
  });
});

describe('events', () => {
  function change(type, minutes) {
    const at = NOON + minutes * MINUTE_MS;
    const calm = new Hive(IMEI).readingAt(at);
    const disturbed = new Hive(IMEI, [{ type, at: NOON }]).readingAt(at);
    return { grams: disturbed.grossG - calm.grossG, degrees: disturbed.lat - calm.lat };
  }

  test('a swarm leaves over some minutes and stays away', () => {
    expect([0, 4, 10, 1440].map((minutes) => change('swarm', minutes).grams)).toEqual([
      0, -1600, -3200, -3200,
    ]);
  });

  test('an inspection takes a super off and puts it back', () => {
    expect([0, 10, 30].map((minutes) => change('inspection', minutes).grams)).toEqual([0, -14_000, 0]);
  });

  test('a theft moves the scale', () => {
    expect(change('theft', 1).degrees).toBeGreaterThan(0.007);
  });
});

describe("the scale's memory", () => {
  test('holds 30 days on the grid', () => {
    const memory = new SimulatedScale({ imei: IMEI, clock: () => NOON + 1234 }).memory();
    expect(memory).toHaveLength(4320);
    expect(memory.at(-1).at).toBe(NOON);
  });

  test('keeps a measurement on request, once and in order', () => {
    let now = NOON + 61_500;
    const scale = new SimulatedScale({ imei: IMEI, clock: () => now, installedAt: NOON });
    scale.measure();
    const measured = scale.measure();
    now = NOON + 10 * MINUTE_MS;
    scale.measure();
    expect(scale.memory().map(({ at }) => at - NOON)).toEqual([0, 61_000, 600_000]);
    expect(scale.memory(NOON)[0]).toEqual(measured);
  });

  test('is not rewritten by an event', () => {
    const scale = new SimulatedScale({ imei: IMEI, clock: () => NOON });
    const before = scale.memory();
    scale.start('inspection');
    expect(scale.memory()).toEqual(before);
  });
});
