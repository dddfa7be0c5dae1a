import { describe, expect, test, vi } from 'vitest';

import { ScaleClient } from '@beehive/core/bluetooth/client';
import { toFrames } from '@beehive/core/bluetooth/frames';
import { HistoryTransfer } from '@beehive/core/bluetooth/historyTransfer';
import { type Message, REFUSAL } from '@beehive/core/bluetooth/message';
import { checkReadings } from '@beehive/core/reading';
import { toSentReading } from '@beehive/core/sentReading';
import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { Peripheral } from '../../src/bluetooth/peripheral';
import { connect, makeScale, NOW, outcomeOf, useVirtualClock } from './support';

useVirtualClock();

/** A scale that answers every request with these messages, passed through `tamper`. */
function scripted(messages: Message[], { delayMs = 10, tamper = (frames: Uint8Array[]) => frames } = {}) {
  return ScaleClient.connect(async (listener) => ({
    write: (request) =>
      void setTimeout(() => tamper([...toFrames(request, messages, 23)]).forEach(listener.onFrame), delayMs),
    close: () => undefined,
  }));
}

describe('short requests', () => {
  test('Measure, Version and Settings each answer within a quarter of a second at MTU 23', async () => {
    const scale = makeScale();
    scale.settings = { ...scale.settings, tareKg: 20.125, homeLat: -46.341201, homeLon: 14.1735 };
    const { client } = await connect(new Peripheral(scale));

    expect(await outcomeOf(client.measure())).toEqual(makeScale({ clock: () => NOW }).measure());
    expect(await outcomeOf(client.version())).toEqual({
      firmwareVersion: '1.4.2',
      protocolVersion: 1,
      clock: NOW,
    });
    expect(await outcomeOf(client.settings())).toEqual(scale.settings);
    expect(Date.now() - NOW).toBeLessThan(3 * 250);
  });

  test('ten seconds of silence is a timeout, and the next request works', async () => {
    const { client, link } = await connect(new Peripheral(makeScale()));
    link.isStalled = true;
    expect(await outcomeOf(client.measure())).toBe('timeout');
    expect(Date.now() - NOW).toBe(10_000);
    link.isStalled = false;
    expect(await outcomeOf(client.measure())).toHaveProperty('grossG');
  });

  test('a first request that is lost while notifications are being enabled is repeated', async () => {
    const { client, link } = await connect(new Peripheral(makeScale()));
    link.isStalled = true;
    setTimeout(() => (link.isStalled = false), 300);
    expect(await outcomeOf(client.version())).toHaveProperty('firmwareVersion', '1.4.2');
  });

  test('a scale that takes eight seconds to weigh is waited for', async () => {
    const reading = makeScale().measure();
    const client = await scripted([{ kind: 'measurement', reading }], { delayMs: 8000 });
    expect(await outcomeOf(client.measure())).toEqual(reading);
  });

  test('a late reply is never taken for the answer to a later request', async () => {
    const { client } = await connect(new Peripheral(makeScale()), { latencyMs: 1500 });
    const first = client.measure().catch((error) => error.failure);
    vi.advanceTimersByTime(2000);
    expect(await outcomeOf(client.measure())).toHaveProperty('at', NOW + 3000);
    expect(await first).toBe('cancelled');
  });

  test('each refusal has its name', async () => {
    const peripheral = new Peripheral(makeScale());
    peripheral.hasSensorFault = true;
    expect(await outcomeOf((await connect(peripheral)).client.measure())).toBe('sensor_fault');

    const refusal = { kind: 'refusal', reason: REFUSAL.notUnderstood } as const;
    expect(await outcomeOf((await scripted([{ ...refusal, protocolVersion: 2 }])).version())).toBe(
      'newer_protocol',
    );
    expect(await outcomeOf((await scripted([{ ...refusal, protocolVersion: 1 }])).version())).toBe('refused');
  });

  test('a scale that keeps answering something else is garbled', async () => {
    const client = await scripted([{ kind: 'settings', settings: null }]);
    expect(await outcomeOf(client.measure())).toBe('garbled');
  });

  test('nothing can be asked after the link is lost or closed', async () => {
    const { client, link } = await connect(new Peripheral(makeScale()));
    const measuring = client.measure();
    link.drop();
    expect(await outcomeOf(measuring)).toBe('disconnected');
    expect(await outcomeOf(client.version())).toBe('disconnected');
  });
});

describe('history', () => {
  async function interrupted(peripheral: Peripheral) {
    const transfer = new HistoryTransfer();
    const { client, link } = await connect(peripheral);
    setTimeout(() => link.drop(), 2000);
    expect(await outcomeOf(client.history(transfer))).toBe('disconnected');
    expect(transfer.readings.length).toBeGreaterThan(500);
    expect(transfer.readings.length).toBeLessThan(3000);
    return transfer;
  }

  async function resume(peripheral: Peripheral, transfer: HistoryTransfer) {
    const { client, link } = await connect(peripheral);
    expect(await outcomeOf(client.history(transfer))).toBeUndefined();
    expect(transfer.total).toBe(transfer.readings.length);
    return link;
  }

  test.each([23, 24, 185, 247, 517])('at MTU %i is what the server stores from GSM', async (mtu) => {
    const scale = makeScale({
      events: [{ type: 'outage', at: NOW - 50 * HOUR_MS, durationMs: 48 * HOUR_MS }],
    });
    const transfer = new HistoryTransfer();
    await outcomeOf((await connect(new Peripheral(scale), { mtu })).client.history(transfer));
    expect(transfer.readings).toHaveLength(4320);
    expect(transfer.readings).toEqual(checkReadings(scale.memory().map(toSentReading), NOW).accepted);
  });

  test('takes at most 10 bytes a reading on the air at MTU 23', async () => {
    const link = await resume(new Peripheral(makeScale()), new HistoryTransfer());
    expect(link.bytesOnAir / 4320).toBeLessThanOrEqual(10);
  });

  test('brings 43,200 readings', async () => {
    const scale = makeScale({ intervalMs: MINUTE_MS, clock: () => NOW });
    const transfer = new HistoryTransfer();
    await outcomeOf((await connect(new Peripheral(scale), { mtu: 247 })).client.history(transfer));
    expect(transfer.readings).toHaveLength(43_200);
    expect(JSON.stringify(transfer.readings)).toBe(JSON.stringify(scale.memory()));
  });

  test('of an empty memory is whole at once', async () => {
    const transfer = new HistoryTransfer();
    await resume(new Peripheral(makeScale({ installedAt: NOW })), transfer);
    expect(transfer.total).toBe(0);
  });

  test.each([0, 1, 700, 'last'])('is whole when 20-byte notification %s is lost', async (lost) => {
    const scale = makeScale();
    const peripheral = new Peripheral(scale);
    const answer = peripheral.answer.bind(peripheral);
    vi.spyOn(peripheral, 'answer').mockImplementationOnce((request, mtu) => {
      const frames = [...(answer(request, mtu) as Generator<Uint8Array>)];
      expect(frames.splice(lost === 'last' ? -1 : Number(lost), 1)[0]?.length).toBeLessThanOrEqual(20);
      return frames.values();
    });
    const transfer = new HistoryTransfer();
    await resume(peripheral, transfer);
    expect(transfer.readings).toEqual(scale.memory());
  });

  test('times out on a stall half-way, and a retry fetches only the rest', async () => {
    const scale = makeScale({ clock: () => NOW });
    const { client, link } = await connect(new Peripheral(scale));
    const transfer: HistoryTransfer = new HistoryTransfer(() => {
      link.isStalled = transfer.readings.length === 2176 && Date.now() < NOW + 10_000;
    });
    expect(await outcomeOf(client.history(transfer))).toBe('timeout');
    expect([transfer.readings.length, transfer.total]).toEqual([2176, 4320]);

    const firstHalf = link.bytesOnAir;
    link.isStalled = false;
    expect(await outcomeOf(client.history(transfer))).toBeUndefined();
    expect(transfer.readings).toEqual(scale.memory());
    expect(link.bytesOnAir).toBeLessThan(firstHalf * 2.1);
  });

  test('Cancel stops the scale sending', async () => {
    const { client, link } = await connect(new Peripheral(makeScale()));
    setTimeout(() => client.cancel(), 300);
    expect(await outcomeOf(client.history(new HistoryTransfer()))).toBe('cancelled');
    expect(link.bytesOnAir).toBeLessThan(1500);
  });

  test('resumes without a gap or a repeat after the memory has moved on by some hours', async () => {
    const scale = makeScale();
    const before = scale.memory();
    const peripheral = new Peripheral(scale);
    const transfer = await interrupted(peripheral);
    vi.setSystemTime(NOW + 5 * HOUR_MS);
    await resume(peripheral, transfer);
    expect(transfer.readings).toEqual([...before, ...scale.memory(NOW)]);
    expect(transfer.missed).toBe(0);
  });

  test('counts the readings that were overwritten before the resume', async () => {
    const scale = makeScale();
    const peripheral = new Peripheral(scale);
    const transfer = await interrupted(peripheral);
    const fetched = [...transfer.readings];
    vi.setSystemTime(NOW + (fetched.length + 7) * 10 * MINUTE_MS);
    await resume(peripheral, transfer);
    expect(transfer.readings).toEqual([...fetched, ...scale.memory()]);
    expect(transfer.missed).toBe(7);
  });

  test('keeps what it has when the memory is wiped, and starts the new memory from its beginning', async () => {
    const scale = makeScale();
    const peripheral = new Peripheral(scale);
    const transfer = await interrupted(peripheral);
    const fetched = [...transfer.readings];
    peripheral.wipeMemory();
    vi.setSystemTime(NOW + HOUR_MS);
    await resume(peripheral, transfer);
    expect(transfer.readings).toEqual([...fetched, ...scale.memory(NOW)]);
    expect(transfer.missed).toBe(4320 - fetched.length);
  });

  test('loses nothing where the clock was set back', async () => {
    const scale = makeScale();
    const taken = scale
      .memory()
      .map((reading, index) => (index < 400 ? reading : { ...reading, at: reading.at - 1e7 }));
    vi.spyOn(scale, 'memory').mockReturnValue([]).mockReturnValueOnce(taken);
    const peripheral = new Peripheral(scale);
    const transfer = await interrupted(peripheral);
    await resume(peripheral, transfer);
    expect(transfer.readings).toEqual(taken);
  });

  test.each<[string, (readings: any[]) => Message[]]>([
    ['ends short of its count', () => [{ kind: 'range', memoryId: 1, from: 0, count: 9 }]],
    ['announces four billion readings', () => [{ kind: 'range', memoryId: 1, from: 0, count: 4e9 }]],
    ['sends a block with no range', (readings) => [{ kind: 'block', from: 0, readings }]],
    [
      'skips a block',
      (readings) => [
        { kind: 'range', memoryId: 1, from: 0, count: 6 },
        { kind: 'block', from: 3, readings },
      ],
    ],
    [
      'sends more than its count',
      (readings) => [
        { kind: 'range', memoryId: 1, from: 0, count: 2 },
        { kind: 'block', from: 0, readings },
      ],
    ],
  ])('from a scale that %s is never called whole', async (_name, script) => {
    const client = await scripted(script(makeScale().memory().slice(0, 3)));
    const transfer = new HistoryTransfer();
    expect(await outcomeOf(client.history(transfer))).toBe('garbled');
    expect(transfer.readings).toEqual([]);
  });
});
