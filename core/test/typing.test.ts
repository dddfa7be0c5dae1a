import fc from 'fast-check';
import { expect, test } from 'vitest';

import { emailSchema, signInCodeSchema } from '../src/api/account';
import { imeiSchema } from '../src/api/fields';
import { scaleChangeSchema } from '../src/api/scale';
import { imeiFromSerial, isValidImei } from '../src/imei';

test.each([20.5, '20,5', ' 20.5 ', '+20,500'])('tare typed as %j is 20.5', (tareKg) => {
  expect(scaleChangeSchema.parse({ tareKg })).toEqual({ tareKg: 20.5 });
});

test.each([
  ['tareKg', ''],
  ['tareKg', '20,5,1'],
  ['tareKg', '1e2'],
  ['tareKg', -1],
  ['cutoffHour', 24],
  ['cutoffHour', 7.5],
  ['checkPeriodMin', '1.000'],
  ['name', ' \n '],
])('%s of %j is refused by name', (field, value) => {
  expect(scaleChangeSchema.safeParse({ [field]: value }).error.issues[0].path).toEqual([field]);
});

test('a name stays one line of text', () => {
  expect(scaleChangeSchema.parse({ name: ' <b>"A"</b>\r\n\u0000🐝 ' }).name).toBe('<b>"A"</b> 🐝');
});

test('an IMEI, an address and a code are read as people type them', () => {
  expect(imeiSchema.parse(' 49-015420 323751/8')).toBe('490154203237518');
  expect(emailSchema.parse(' Keeper@Example.ORG ')).toBe('keeper@example.org');
  expect(signInCodeSchema.parse('012 345')).toBe('012345');
});

test('the Luhn check catches any one mistyped digit', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(14), fc.integer({ min: 1, max: 9 }), (serial, place, slip) => {
      const digits = [...imeiFromSerial(serial)].map(Number);
      expect(isValidImei(digits.join(''))).toBe(true);
      digits[place] = (digits[place] + slip) % 10;
      expect(isValidImei(digits.join(''))).toBe(false);
    }),
    { seed: 3 },
  );
});
