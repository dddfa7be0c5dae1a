import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { queryClient } from 'App/Queries/client';
import { keepCacheSaved, MAX_CACHE_CHARS, restoreSavedCache } from 'App/Queries/savedCache';
import { endSession, startSession } from 'App/Services/session';

const ANNA = { token: 'anna', userId: '11111111-1111-4111-8111-111111111111' };
const BEN = { token: 'ben', userId: '22222222-2222-4222-8222-222222222222' };
const storage = createAsyncStorage('saved-cache');

const stored = async () => Object.values(await storage.getMany(await storage.getAllKeys())).join('');
const cachedKeys = () => queryClient.getQueriesData({}).map(([key]) => key.join('/'));
const finishWrites = () => jest.advanceTimersByTimeAsync(5000);

async function saveThenRestartAs(session: typeof ANNA, fill: () => unknown) {
  await startSession(ANNA);
  const stop = keepCacheSaved();
  await fill();
  await finishWrites();
  stop();
  queryClient.clear();
  await startSession(session);
  await restoreSavedCache();
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => endSession('requested'));

test('past its limit the cache keeps the list, however old, and the newest answers', async () => {
  await saveThenRestartAs(ANNA, () => {
    queryClient.setQueryData(['scales'], [], { updatedAt: 1 });
    for (const chart of [1, 2, 3, 4, 5]) {
      queryClient.setQueryData(['scale', 'a', chart], 'x'.repeat(MAX_CACHE_CHARS * 0.4), {
        updatedAt: 10 + chart,
      });
    }
  });

  expect(cachedKeys()).toEqual(['scales', 'scale/a/5', 'scale/a/4']);
  expect((await stored()).length).toBeLessThan(MAX_CACHE_CHARS);
});

test('an answer survives a refresh that failed', async () => {
  await saveThenRestartAs(ANNA, async () => {
    queryClient.setQueryData(['scales'], ['Linden'], { updatedAt: 1 });
    await queryClient.prefetchQuery({
      queryKey: ['scales'],
      queryFn: () => Promise.reject(new Error('down')),
      retry: false,
    });
  });

  expect(queryClient.getQueryState(['scales'])).toMatchObject({
    data: ['Linden'],
    dataUpdatedAt: 1,
    error: null,
  });
});

test("another account's cache is deleted unread", async () => {
  await saveThenRestartAs(BEN, () => queryClient.setQueryData(['scales'], ['Linden']));

  expect(cachedKeys()).toEqual([]);
  expect(await stored()).toBe('');
});

test('a write that comes due after sign-out saves nothing', async () => {
  await startSession(ANNA);
  const stop = keepCacheSaved();
  queryClient.setQueryData(['scales'], ['Linden']);
  await jest.advanceTimersByTimeAsync(1);
  queryClient.setQueryData(['scales'], ['Acacia']);
  stop();

  await endSession('requested');
  await finishWrites();

  expect(await stored()).toBe('');
});
