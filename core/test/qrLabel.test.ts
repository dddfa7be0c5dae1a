import fc from 'fast-check';
import { expect, test } from 'vitest';

import { imeiCheckDigit, isValidImei } from '../src/imei';
import { imeiInLabel } from '../src/qrLabel';

const IMEI = '490154203237518';
const OTHER = '352099001761481';
const SEEDED = { seed: 6, numRuns: 500 };

test.each([
  IMEI,
  ` ${IMEI}\r\n`,
  '49-015420-323751-8',
  `P/N:S2-1058U;SN:MP0620401A2B3C4;IMEI:${IMEI};SW:1418B05`,
  `SN:${OTHER};IMEI:${IMEI}`,
  `IMEI2:${OTHER};IMEI1:${IMEI}`,
  'imei = 49 015420 323751 8',
  `IMEI${IMEI}`,
  `${IMEI};MP0620401A2B3C4`,
  `${IMEI} 8938641000012345678`,
  `{"sn": "${OTHER}", "imei": "${IMEI}"}`,
  `https://scales.example.org/${IMEI}?id=${IMEI}`,
])('finds the IMEI in %j', (label) => {
  expect(imeiInLabel(label)).toBe(IMEI);
});

test.each([
  '',
  'https://example.org/honey',
  '490154203237519',
  `${IMEI}0`,
  `IMEI:${IMEI}0`,
  `SN:MP${IMEI}`,
  `${IMEI};${OTHER}`,
  `IMEI:490154203237519;SN:${OTHER}`,
])('finds none in %j', (label) => {
  expect(imeiInLabel(label)).toBeNull();
});

const imeis = fc.stringMatching(/^\d{14}$/).map((body) => body + imeiCheckDigit(body));
const fields = fc.array(
  fc.oneof(
    fc.stringMatching(/^[A-H/]{2,3}:[A-H\d-]{1,20}$/),
    imeis.map((sn) => `SN:${sn}`),
  ),
);

test('a labelled IMEI is found among any other fields', () => {
  const separators = fc.constantFrom(';', ',', '\n', ' ');
  fc.assert(
    fc.property(fields, imeis, fields, separators, (before, imei, after, separator) => {
      expect(imeiInLabel([...before, `IMEI:${imei}`, ...after].join(separator))).toBe(imei);
    }),
    SEEDED,
  );
});

test('whatever is found in any text is a valid IMEI whose digits stand there in a row', () => {
  const pieces = fc.oneof(imeis, fc.string({ unit: 'binary' }), fc.constantFrom('IMEI', ':', '1', ' ', '-'));
  fc.assert(
    fc.property(fc.array(pieces), (parts) => {
      const text = parts.join('');
      const found = imeiInLabel(text);
      return found === null || (isValidImei(found) && text.replace(/\D/g, '').includes(found));
    }),
    SEEDED,
  );
});
