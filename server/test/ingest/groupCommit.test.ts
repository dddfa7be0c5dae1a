import { setImmediate as nextTurn } from 'node:timers/promises';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { groupCommit } from '../../src/ingest/groupCommit';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

/** Items are named like `a1`: a key and a number. A commit lasts until the test ends it. */
function startQueue(mayBeOneItemsFault = true) {
  const commits: { items: string[]; pass(): void; fail(): void }[] = [];
  const submit = groupCommit<string, string>({
    concurrency: 2,
    maxSize: 3,
    sizeOf: () => 1,
    maxWaitMs: 1000,
    tooLate: new Error('too late'),
    keyOf: (item) => item[0]!,
    mayBeOneItemsFault: () => mayBeOneItemsFault,
    commit: (items) =>
      new Promise((resolve, reject) =>
        commits.push({ items, pass: () => resolve(items), fail: () => reject(new Error('failed')) }),
      ),
  });
  const groups = async () => (await nextTurn(), commits.map(({ items }) => items.join()));
  return { submit, commits, groups };
}

test('an item never overtakes one with its key, while other keys go ahead', async () => {
  const { submit, commits, groups } = startQueue();
  ['a1', 'b1', 'a2', 'a3', 'c1'].forEach(submit);
  expect(await groups()).toEqual(['a1,b1,a2', 'c1']);
  commits[1]!.pass();
  expect(await groups()).toHaveLength(2);
  commits[0]!.pass();
  expect((await groups()).at(-1)).toBe('a3');
});

test('a failure that no item can have caused is not tried again', async () => {
  const { submit, commits, groups } = startQueue(false);
  const results = Promise.allSettled(['a1', 'b1'].map(submit));
  await groups();
  commits[0]!.fail();
  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await groups()).toHaveLength(1);
});

test('an item that waits too long is refused and never committed, unlike one already under way', async () => {
  const { submit, commits, groups } = startQueue();
  const first = submit('a1');
  await groups();
  const second = submit('a2');
  vi.advanceTimersByTime(1000);
  await expect(second).rejects.toThrow('too late');
  commits[0]!.pass();
  expect(await first).toBe('a1');
  expect(await groups()).toEqual(['a1']);
});
