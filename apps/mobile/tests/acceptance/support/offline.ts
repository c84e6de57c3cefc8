import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getToday } from '@/lib/dates';

import { createTestAdapters } from './adapters';
import { launchApp, openApp } from './app';
import { startProxy } from './proxy';
import { callApi } from './server';

/** Sign in on a phone whose requests pass through a proxy. */
export async function openAppWithProxy(user, options = {}) {
  const proxy = await startProxy();
  const adapters = { ...createTestAdapters(), apiUrl: proxy.url };
  return { proxy, ...(await openApp(user, { adapters, ...options })) };
}

export function restartApp(adapters) {
  screen.unmount();
  return launchApp({ adapters });
}

export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Wait until the stored cache holds a query with this name in its key. */
export function waitUntilCached(queryName) {
  return waitFor(async () => expect(await readStorage()).toContain(`,\\"${queryName}\\"`), {
    interval: 250,
  });
}

export function waitUntilSent({ queue }) {
  return waitFor(() => expect(queue.store.getState().records).toEqual([]));
}

/** Return what a form would submit to the queue. */
export function buildRecord(school, kind, body, { ids = {}, files = [] } = {}) {
  const id = randomUUID();
  const summary = { title: body.title ?? kind };
  return { kind, id, classId: school.id, ids, body: { id, ...body }, files, summary };
}

export function buildExpense(school, title, files = []) {
  const body = { title, amount: 10_00, date: getToday(), category: 'other' };
  return buildRecord(school, 'expense', body, { files });
}

/** Return every item of a paged list. */
export async function listAll(school, listPath, cursor = undefined) {
  const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  const page = await callApi(school.treasurer, 'GET', `${school.path}/${listPath}${query}`);
  const laterItems = page.nextCursor ? await listAll(school, listPath, page.nextCursor) : [];
  return [...page.results, ...laterItems];
}
