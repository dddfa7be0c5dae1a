import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY_MS } from '@beehive/core/time';

import { startTestServer, type TestServer } from '../support/testServer';
import { iso, watchHive } from './support';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const step = fc.record({
  seconds: fc.constantFrom(10, 300, 300, 300, 900, 1800, 3604, 3660),
  grams: fc.constantFrom(-9000, -2000, -1999, -800, -800, -800, -50, 0, 300, 1000, 2000, 9000),
  /** How this reading travels: whether it ends an upload, and how that upload is sent. */
  endsUpload: fc.boolean(),
  overlap: fc.nat(3),
  isReversed: fc.boolean(),
  isRepeated: fc.boolean(),
  byBluetooth: fc.boolean(),
});

const recorded = async (hive: Awaited<ReturnType<typeof watchHive>>) =>
  (await hive.alerts()).map(({ type, payload, resolvedAt }) => ({ type, payload, resolvedAt }));

test('the same readings record the same loss alerts however they are batched or repeated', async () => {
  let alertCount = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
    let [at, grams] = [server.clock.now() - 1.5 * DAY_MS, 400_000];
    const readings = steps.map((next) => ({
      measuredAt: iso((at += next.seconds * 1000)),
      grossKg: (grams += next.grams) / 1000,
    }));
    const [whole, parted] = [await watchHive(server), await watchHive(server)];
    await whole.scale.report(readings);

    let start = 0;
    for (const [index, how] of steps.entries()) {
      if (!how.endsUpload && index < steps.length - 1) continue;
      const part = readings.slice(Math.max(0, start - how.overlap), index + 1);
      if (how.isReversed) part.reverse();
      const send = () =>
        how.byBluetooth
          ? parted.user.post(`${parted.scale.path}/backfill`, { readings: part })
          : parted.scale.report(part);
      const replies = await Promise.all(how.isRepeated ? [send(), send()] : [send()]);
      expect(replies.reduce((sum, { body }) => sum + body.stored, 0)).toBe(index + 1 - start);
      start = index + 1;
    }

    const alerts = await recorded(whole);
    expect(await recorded(parted)).toEqual(alerts);
    alertCount += alerts.length;

    // Every drop between consecutive readings has a sudden loss of at most two hours before.
    const raisedAt = alerts
      .filter(({ type }) => type === 'sudden_loss')
      .map(({ payload }) => Date.parse(payload.measuredAt));
    steps.forEach((next, index) => {
      if (index === 0 || next.grams > -2000 || next.seconds >= 3660) return;
      const minutesAfter = raisedAt.map(
        (raised) => (Date.parse(readings[index]!.measuredAt) - raised) / 60_000,
      );
      expect(minutesAfter.some((minutes) => minutes >= 0 && minutes < 121)).toBe(true);
    });
  });
  await fc.assert(property, { seed: 4, numRuns: 25 });
  expect(alertCount).toBeGreaterThan(25);
});
