import fc from 'fast-check';
import { expect, test } from 'vitest';

import { seal } from '../../src/bluetooth/checksum';
import { ReplyReader, toFrames } from '../../src/bluetooth/frames';
import { decodeMessage, encodeMessage, type Message } from '../../src/bluetooth/message';
import { decodeRequest, encodeRequest } from '../../src/bluetooth/request';
import { checkReadings } from '../../src/reading';
import { toSentReading } from '../../src/sentReading';

const seeded = { seed: 20260610, numRuns: 300 };
const INT32 = { min: -(2 ** 31), max: 2 ** 31 - 1 };
const steps = (perUnit: number, range: { min: number; max: number }) =>
  fc.option(
    fc.integer(range).map((value) => value / perUnit),
    { freq: 3 },
  );
const reading = fc.record(
  {
    at: fc.integer({ min: 0, max: 4e9 / 2 }).map((half) => half * 2000),
    grossG: fc.integer(INT32),
    tempInC: steps(100, { min: -12_700, max: 8500 }),
    tempOutC: steps(100, INT32),
    humidityPct: steps(100, { min: 0, max: 10_000 }),
    batteryPct: steps(1, { min: 0, max: 100 }),
    signalDbm: steps(1, { min: -150, max: 99 }),
    lat: steps(1e6, { min: -90e6, max: 90e6 }),
    lon: steps(1e6, { min: -180e6, max: 180e6 }),
  },
  { noNullPrototype: true },
);
const block = (maxLength: number) =>
  fc
    .array(reading, { minLength: 1, maxLength, size: 'max' })
    .map((readings): Message => ({ kind: 'block', from: 7, readings }));
const request = encodeRequest(9, { command: 'history', memoryId: 1, from: 7, blockSize: 128 });

/** The messages that a phone would take from these frames. */
function receive(frames: Uint8Array[], answering = request) {
  const reader = new ReplyReader(answering);
  const messages: Message[] = [];
  for (const frame of frames) {
    const outcome = reader.read(frame);
    if (outcome === 'broken') break;
    if (typeof outcome === 'object') messages.push(outcome);
  }
  return messages;
}

test('any readings, however wild, come back exactly at any MTU', () => {
  fc.assert(
    fc.property(block(128), fc.integer({ min: 23, max: 517 }), (message, mtu) => {
      const frames = [...toFrames(request, [message], mtu)];
      expect(Math.max(...frames.map(({ length }) => length))).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
      expect(receive(frames)).toEqual([message]);
    }),
    { ...seeded, numRuns: 100 },
  );
});

test('at the MTU of 517 that Android 14 asks for, a frame has 512 bytes', () => {
  const [message] = fc.sample(block(128), seeded).filter((sample) => encodeMessage(sample).length > 1000);
  expect([...toFrames(request, [message], 517)][0]).toHaveLength(512);
});

test('every reading that the server takes by GSM in whole seconds is the same by Bluetooth', () => {
  const now = Date.UTC(2098, 0, 1);
  const anyIn = (min: number, max: number) =>
    fc.oneof(
      fc.constantFrom(min, max, 0, -0),
      fc.double({ min, max, noNaN: true }),
      fc.nat(1e9).map((part) => min + ((max - min) * part) / 1e9),
    );
  const sent = fc.record({
    measuredAt: fc
      .integer({ min: 0, max: (now - Date.UTC(2015, 0, 1)) / 1000 })
      .map((secondsAgo) => new Date(now - secondsAgo * 1000).toISOString()),
    grossKg: anyIn(-50, 1000),
    tempInC: fc.option(anyIn(-60, 84.99)),
    tempOutC: fc.option(anyIn(-127, 85)),
    humidityPct: fc.option(anyIn(0, 100)),
    batteryPct: fc.option(anyIn(0, 100)),
    signalDbm: fc.option(anyIn(-150, -1)),
    lat: fc.option(anyIn(-90, 90)),
    lon: fc.option(anyIn(-180, 180)),
  });
  fc.assert(
    fc.property(fc.array(sent, { minLength: 1 }), (byGsm) => {
      const { accepted } = checkReadings(byGsm, now);
      const [came] = receive([...toFrames(request, [{ kind: 'block', from: 7, readings: accepted }], 23)]);
      const byBluetooth = came.kind === 'block' ? came.readings.map(toSentReading) : [];
      expect(checkReadings(byBluetooth, now).accepted).toEqual(accepted);
    }),
    seeded,
  );
});

test('frames that are lost, cut, flipped, repeated, moved or random never give a message that was not sent', () => {
  const damage = fc.tuple(
    fc.constantFrom('lose', 'cut', 'flip', 'repeat', 'move', 'random'),
    fc.nat(),
    fc.nat(),
    fc.uint8Array({ maxLength: 20 }),
  );
  fc.assert(
    fc.property(
      fc.array(block(3), { minLength: 2, maxLength: 4 }),
      fc.array(damage, { maxLength: 4 }),
      (sent, damages) => {
        const frames = [...toFrames(request, sent, 23)];
        for (const [kind, where, how, noise] of damages) {
          const index = where % frames.length;
          const frame = frames[index] ?? noise;
          if (kind === 'lose') frames.splice(index, 1);
          if (kind === 'cut') frames[index] = frame.slice(0, how % 20);
          if (kind === 'flip')
            frames[index] = frame.map((byte, at) => (at === how % 20 ? byte ^ (1 << (where % 8)) : byte));
          if (kind === 'repeat') frames.splice(how % frames.length, 0, frame);
          if (kind === 'move') frames.splice(how % frames.length, 0, ...frames.splice(index, 1));
          if (kind === 'random') frames.splice(index, 0, Uint8Array.of(9, index, ...noise));
        }
        const received = receive(frames);
        expect(received).toEqual(sent.slice(0, received.length));
      },
    ),
    { ...seeded, numRuns: 1000 },
  );
});

test('random bytes under a right checksum decode to nothing or to finite values', () => {
  fc.assert(
    fc.property(fc.nat(7), fc.uint8Array({ maxLength: 200, size: 'max' }), (kind, bytes) => {
      JSON.stringify(decodeMessage(Uint8Array.of(kind, ...bytes)), (_key, value) => {
        if (typeof value === 'number') expect(Number.isFinite(value)).toBe(true);
        return value;
      });
      expect(decodeRequest(seal(Uint8Array.of(kind, ...bytes)))).toHaveProperty('id', kind);
    }),
    { ...seeded, numRuns: 3000 },
  );
});

test('a message that is cut anywhere is no message', () => {
  fc.assert(
    fc.property(block(5), fc.nat(), (message, cut) => {
      const body = encodeMessage(message);
      expect(decodeMessage(body.slice(0, cut % body.length))).toBeNull();
    }),
    seeded,
  );
});

test('a reply does not pass for that of another request with the same id', () => {
  const frames = [...toFrames(request, [{ kind: 'settings', settings: null }], 23)];
  expect(receive(frames)).toHaveLength(1);
  expect(receive(frames, encodeRequest(9, { command: 'settings' }))).toEqual([]);
});

test('a message without an end is given up', () => {
  const reader = new ReplyReader(request);
  const outcomes = Array.from({ length: 700 }, (_, number) =>
    reader.read(Uint8Array.of(9, number % 128, ...new Uint8Array(18))),
  );
  expect(outcomes).toContain('broken');
});

test('a scale ignores a damaged request, and knows the id of one from a newer version', () => {
  expect(decodeRequest(request.map((byte, index) => (index === 5 ? byte ^ 4 : byte)))).toBeNull();
  expect(decodeRequest(seal(Uint8Array.of(9, 2, 1)))).toEqual({ id: 9, request: null });
});

test('fields that later firmware appends are skipped', () => {
  const message: Message = { kind: 'version', protocolVersion: 2, clock: 0, firmwareVersion: '2.0.0-rc.1' };
  expect(decodeMessage(Uint8Array.of(...encodeMessage(message), 1, 2, 3))).toEqual(message);
});
