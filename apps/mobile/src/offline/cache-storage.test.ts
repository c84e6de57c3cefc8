import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { ApiError, NetworkError } from '@/api/errors';
import { createQueryClient, getClassKey } from '@/api/query-client';

import { persistCache } from './cache-storage';

const CLASS_ID = randomUUID();
const DASHBOARD_KEY = getClassKey(CLASS_ID, 'dashboard');

const createList = (length, createItem) => Array.from({ length }, createItem);

async function openCache(userId = 'anna', controller = new AbortController()) {
  const queryClient = createQueryClient();
  await persistCache(queryClient, userId, controller.signal);
  return queryClient;
}

async function restartApp(userId = 'anna') {
  await jest.advanceTimersByTimeAsync(3000);
  return openCache(userId);
}

function failRefetch(queryClient, error) {
  const queryFn = () => Promise.reject(error);
  return queryClient.prefetchQuery({ queryKey: DASHBOARD_KEY, queryFn, staleTime: 0, retry: 0 });
}

/** A usual class has 28 children and 15 dues of 3 installments. This one has 150, all unpaid. */
function fillLargeClass(queryClient) {
  const childIds = createList(28, () => randomUUID());
  const debt = { remainingAmount: 60_00, claimId: null };
  queryClient.setQueryData(
    getClassKey(CLASS_ID, 'unpaid-installments'),
    createList(450, () => ({
      installment: { id: randomUUID(), dueId: randomUUID(), dueTitle: 'Żółć'.repeat(15) },
      debts: childIds.map((childId) => ({ childId, ...debt })),
    })),
  );
  for (const dueId of createList(150, () => randomUUID())) {
    const line = { installmentId: randomUUID(), amount: 60_00, status: 'open', ...debt };
    const participants = childIds.map((childId) => ({
      childId,
      childName: 'Łucja Żółć-Dąbrowska',
      installments: [line, line, line],
    }));
    queryClient.setQueryData(getClassKey(CLASS_ID, 'due', dueId), { participants });
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test('data is restored with its age, however old', async () => {
  (await openCache()).setQueryData(DASHBOARD_KEY, { balance: 500 }, { updatedAt: 1000 });

  const state = (await restartApp()).getQueryState(DASHBOARD_KEY);

  expect(state).toMatchObject({ data: { balance: 500 }, dataUpdatedAt: 1000, isInvalidated: true });
});

test("another user's cache is empty", async () => {
  (await openCache('anna')).setQueryData(DASHBOARD_KEY, { balance: 500 });

  expect((await restartApp('piotr')).getQueryCache().getAll()).toEqual([]);
});

test('data outlives a failed refetch', async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(DASHBOARD_KEY, { balance: 500 });
  await failRefetch(queryClient, new NetworkError());

  const state = (await restartApp()).getQueryState(DASHBOARD_KEY);

  expect(state).toMatchObject({ data: { balance: 500 }, status: 'success', error: null });
});

test('data that the server now refuses is not stored', async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(DASHBOARD_KEY, { balance: 500 });
  await failRefetch(queryClient, new ApiError(403, { code: 'forbidden', fields: {} }));

  expect((await restartApp()).getQueryData(DASHBOARD_KEY)).toBeUndefined();
});

test('an unreadable cache is dropped', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem('skarbik.cache.anna', '{"clientSta');

  await openCache();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a throttled write is dropped when the session ends', async () => {
  const controller = new AbortController();
  (await openCache('anna', controller)).setQueryData(DASHBOARD_KEY, { balance: 500 });

  controller.abort();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a long list is stored up to its fourth page', async () => {
  const pages = [1, 2, 3, 4, 5, 6];
  (await openCache()).setQueryData(['list'], { pages, pageParams: pages });

  const data = (await restartApp()).getQueryData(['list']);

  expect(data).toEqual({ pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] });
});

test("ten times a usual class fits Android's row limit, with lists kept before details", async () => {
  fillLargeClass(await openCache());

  const restored = await restartApp();

  const row = await AsyncStorage.getItem('skarbik.cache.anna');
  expect(Buffer.byteLength(row)).toBeLessThan(1_900_000);
  expect(restored.getQueryData(getClassKey(CLASS_ID, 'unpaid-installments'))).toHaveLength(450);
  const details = restored.getQueriesData({ queryKey: getClassKey(CLASS_ID, 'due') });
  expect(details.length).toBeGreaterThanOrEqual(20);
});

test('data that replaces stored data is the one restored', async () => {
  const queryClient = await openCache();
  queryClient.setQueryData(DASHBOARD_KEY, { balance: 500 });
  await jest.advanceTimersByTimeAsync(3000);

  queryClient.setQueryData(DASHBOARD_KEY, { balance: 420 });

  expect((await restartApp()).getQueryData(DASHBOARD_KEY)).toEqual({ balance: 420 });
});
