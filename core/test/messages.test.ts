import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LANGUAGES } from '../src/languages';
import { textsFor } from '../src/messages/texts';
import { wordAlert } from '../src/messages/wordAlert';

const measuredAt = '2026-06-10T22:30:00Z';
const loss = { fromKg: 44.8, toKg: 41.75, lossKg: 3.05, minutes: 0 };
const word = (type, payload, scaleName = 'Hive 2', language = 'en', now = measuredAt) =>
  wordAlert(
    { type, payload: { measuredAt, ...payload }, scaleName, utcOffsetMin: 120 },
    language,
    Date.parse(now),
  );

test.each([
  ['sudden_loss', loss, 'Hive 2 lost 3.1 kg in 1 min, from 44.8 to 41.8 kg.'],
  ['moved', { distanceM: 850 }, 'Hive 2 is 850 m from home.'],
  ['target_reached', { netKg: 40.2, targetKg: 40 }, 'Hive 2 weighs 40.2 kg net. The target is 40.0 kg.'],
  ['low_battery', { batteryPct: 0 }, 'The battery of Hive 2 is at 0%.'],
  ['weak_signal', { signalDbm: -105 }, 'The mobile signal of Hive 2 is down to −105 dBm.'],
  [
    'sim_expiry',
    { simExpiresAt: '2026-06-24' },
    'The SIM subscription of Hive 2 is valid until 24 Jun 2026.',
  ],
  [
    'evening_report',
    { netKg: 34.2, yieldKg: 0.4, tempInC: null, tempOutC: 0 },
    'Hive 2: net 34.2 kg, yield +0.4 kg, outside 0.0 °C.',
  ],
  [
    'evening_report',
    { netKg: 34.2, yieldKg: -1, daysCovered: 3, tempInC: 35, tempOutC: 20 },
    'Hive 2: net 34.2 kg, yield −1.0 kg over 3 days, inside 35.0 °C, outside 20.0 °C.',
  ],
  ['evening_report', { netKg: null }, 'Hive 2 has no reading for this day.'],
])('%s gives its figures and the time at the scale', (type, payload, detail) => {
  const wording = word(type, payload);
  expect(wording.time).toMatch(/^Thu,? 11 Jun, 00:30$/);
  expect(wording).toMatchObject({ detail, body: `${detail} (${wording.time})` });
});

test('a silent scale names its last report', () => {
  expect(word('scale_silent', { lastReportAt: '2026-06-08T07:10:00Z' }).body).toMatch(/8 Jun, 09:10\.$/);
});

test("figures follow the recipient's language", () => {
  expect(word('sudden_loss', loss, 'Hive 2', 'de').body).toContain('44,8');
});

test('any name is kept as it is', () => {
  const name = fc.array(fc.oneof(fc.string(), fc.constantFrom('{{loss}}', '{{time}}', '$&', '$t(title)')));
  const parts = name.map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(parts, (scaleName) =>
      word('sudden_loss', loss, scaleName).body.startsWith(`${scaleName} lost 3.1`),
    ),
    { seed: 1 },
  );
});

test.each(LANGUAGES)('%s has the placeholders of English', (language) => {
  const placeholders = (texts) =>
    typeof texts === 'string'
      ? (texts.match(/\{\{\w+\}\}/g) ?? []).sort()
      : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholders(value)]));
  expect(placeholders(textsFor(language))).toEqual(placeholders(textsFor('en')));
});

test("a time has its year once the scale's own year has turned", () => {
  const silence = (now) => word('scale_silent', { lastReportAt: measuredAt }, 'Hive 2', 'en', now).body;
  expect(silence('2026-12-31T21:59:00Z')).toMatch(/since Thu,? 11 Jun, 00:30/);
  expect(silence('2026-12-31T22:00:00Z')).toContain('since 11 Jun 2026, 00:30');
});
