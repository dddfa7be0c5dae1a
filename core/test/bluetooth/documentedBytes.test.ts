import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { BitWriter } from '../../src/bluetooth/bits';
import { ReplyReader, toFrames } from '../../src/bluetooth/frames';
import { REPLY_UUID, REQUEST_UUID, SERVICE_UUID } from '../../src/bluetooth/gatt';
import type { Message } from '../../src/bluetooth/message';
import { decodeRequest, encodeRequest, type Request } from '../../src/bluetooth/request';

const page = readFileSync(new URL('../../../docs/bluetooth-protocol.md', import.meta.url), 'utf8');
const documented = [...page.matchAll(/```text\r?\n([^`]+)```/g)].map(([, lines]) =>
  lines
    .trim()
    .split('\n')
    .map((line) => Uint8Array.from(Buffer.from(line.replace(/[<>\s]/g, ''), 'hex'))),
);

const at = Date.parse('2026-06-10T12:00:00Z');
const noSensors = {
  tempOutC: null,
  humidityPct: null,
  batteryPct: null,
  signalDbm: null,
  lat: null,
  lon: null,
};
const sensors = {
  tempOutC: 21.3,
  humidityPct: 58,
  batteryPct: 82,
  signalDbm: -87,
  lat: 46.3412,
  lon: 14.1735,
};
const settings = {
  tareKg: 20,
  cutoffHour: 20,
  alarmRadiusM: 200,
  checkPeriodMin: 60,
  homeLat: 46.3412,
  homeLon: 14.1735,
};
const readings = [
  { at, grossG: 55_400, tempInC: 34.6, ...noSensors },
  { at: at + 600_000, grossG: 55_420, tempInC: null, ...noSensors },
  { at: at + 1_200_000, grossG: 55_410, tempInC: 34.5, ...noSensors },
  { at: at + 1_800_000, grossG: 55_460, tempInC: 34.7, ...noSensors },
];
const examples: [id: number, Request, Message[]][] = [
  [1, { command: 'version' }, [{ kind: 'version', protocolVersion: 1, clock: at, firmwareVersion: '1.4.2' }]],
  [2, { command: 'measure' }, [{ kind: 'measurement', reading: { ...readings[0], ...sensors } }]],
  [3, { command: 'settings' }, [{ kind: 'settings', settings }]],
  [
    4,
    { command: 'history', memoryId: 7, from: 1000, blockSize: 128 },
    [
      { kind: 'range', memoryId: 7, from: 1000, count: 4 },
      { kind: 'block', from: 1000, readings },
    ],
  ],
  [5, { command: 'measure' }, [{ kind: 'refusal', protocolVersion: 1, reason: 2 }]],
  [6, { command: 'stop' }, []],
];

test.each(examples)(
  'example %i of the protocol page is what both sides write and read',
  (id, request, messages) => {
    const [written, ...frames] = documented[id - 1];
    expect(encodeRequest(id, request)).toEqual(written);
    expect(decodeRequest(written)).toEqual({ id, request });
    expect([...toFrames(written, messages, 23)]).toEqual(frames);
    const reader = new ReplyReader(written);
    expect(frames.map((frame) => reader.read(frame)).filter((outcome) => outcome !== 'partial')).toEqual(
      messages,
    );
  },
);

test('the page has no other example, and names the right UUIDs and Golomb codes', () => {
  expect(documented).toHaveLength(examples.length);
  for (const uuid of [SERVICE_UUID, REQUEST_UUID, REPLY_UUID]) expect(page).toContain(uuid);
  expect(page).toContain('G₀(0) is `1`, G₀(3) is `00100` and G₂(5) is `01001`');
  expect([...new BitWriter().golomb(0, 0).golomb(3, 0).golomb(5, 2).bytes()]).toEqual([
    0b1_00100_01, 0b001_00000,
  ]);
});
