import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { HistoryTransfer } from '@beehive/core/bluetooth/historyTransfer';
import { DAY_MS } from '@beehive/core/time';

import { Peripheral } from '../../src/bluetooth/peripheral';
import { connect, makeScale, NOW, outcomeOf, useVirtualClock } from './support';

useVirtualClock();

const rate = fc.constantFrom(0, 0, 0.001, 0.003, 0.01, 0.03, 0.1);
const links = fc.record({
  mtu: fc.constantFrom(23, 23, 64, 185, 247),
  latencyMs: fc.constantFrom(0, 15, 100, 400),
  framesPerInterval: fc.integer({ min: 2, max: 8 }),
  faults: fc.record({
    loss: fc.oneof({ weight: 20, arbitrary: rate }, fc.constantFrom(0.6, 1)),
    corruption: rate,
    truncation: rate,
    repetition: rate,
    reordering: rate,
    disconnect: fc.constantFrom(0, 0, 0, 0.001, 0.005),
  }),
});

test('1,000 seeded transfers with faults each end whole or in a named error, and a retry makes them whole', async () => {
  const scale = makeScale({ clock: () => NOW, installedAt: NOW - 2 * DAY_MS });
  const truth = scale.memory().map((reading) => JSON.stringify(reading));
  const peripheral = new Peripheral(scale);
  const endings: Record<string, number> = {};

  for (const [seed, model] of fc.sample(links, { seed: 5, numRuns: 1000, unbiased: true }).entries()) {
    const transfer = new HistoryTransfer();
    const received = () => transfer.readings.map((reading) => JSON.stringify(reading)).join();
    const ending =
      (await outcomeOf((await connect(peripheral, { ...model, seed })).client.history(transfer))) ?? 'whole';
    endings[ending] = (endings[ending] ?? 0) + 1;
    expect(vi.getTimerCount()).toBe(0);

    if (ending !== 'whole') {
      expect(received(), `seed ${seed}`).toBe(truth.slice(0, transfer.readings.length).join());
      await outcomeOf((await connect(peripheral)).client.history(transfer));
    }
    expect(received(), `seed ${seed}`).toBe(truth.join());
  }

  expect(Object.keys(endings).sort()).toEqual(['disconnected', 'garbled', 'timeout', 'whole']);
  expect(endings.whole).toBeGreaterThan(600);
}, 180_000);

test('a month comes whole in one try over 20-byte notifications of which one in twenty is lost', async () => {
  const scale = makeScale({ clock: () => NOW });
  const transfer = new HistoryTransfer();
  const { client } = await connect(new Peripheral(scale), { faults: { loss: 0.05 } });
  expect(await outcomeOf(client.history(transfer))).toBeUndefined();
  expect(transfer.readings).toEqual(scale.memory());
});
