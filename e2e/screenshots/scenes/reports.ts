import type { Page } from 'playwright-core';

import { press } from '../../preview';
import type { Scene } from '../scene';

const LARGE_CLASS = { childCount: 60, dueCount: 20 };

function repeatItems<Item>(items: Item[], count: number): Item[] {
  return Array.from({ length: count }, () => items)
    .flat()
    .slice(0, count);
}

/** Repeats the seed's rows and columns up to the size of `LARGE_CLASS`. */
async function openLargeOverview(page: Page): Promise<void> {
  const { childCount, dueCount } = LARGE_CLASS;
  await page.route('**/classes/*/reports/overview*', async (route) => {
    const response = await route.fetch();
    const overview: { dues: object[]; children: { cells: unknown[] }[] } = await response.json();
    const dues = repeatItems(overview.dues, dueCount).map((due, id) => ({ ...due, id }));
    const children = repeatItems(overview.children, childCount).map((row, index) => ({
      ...row,
      id: String(index),
      cells: repeatItems(row.cells, dueCount),
    }));
    await route.fulfill({ response, json: { dues, children, nextCursor: null } });
  });
  await press(page, 'Kto zapłacił');
  await page.getByText('Fundusz klasowy').last().scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'reports', login: 'treasurer', path: '/reports' },
  {
    name: 'reports-spending',
    login: 'treasurer',
    path: '/reports',
    arrange: (page) => page.getByText(/\d%$/).last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'reports-period',
    login: 'treasurer',
    path: '/reports',
    arrange: (page) => press(page, 'Raport klasy'),
  },
  { name: 'reports-overview', login: 'treasurer', path: '/reports/overview' },
  {
    name: 'reports-overview-scrolled',
    login: 'treasurer',
    path: '/reports/overview',
    arrange: (page) => page.getByText('Fundusz klasowy').scrollIntoViewIfNeeded(),
  },
  {
    name: 'reports-overview-large',
    login: 'treasurer',
    path: '/reports',
    arrange: openLargeOverview,
  },
  { name: 'reports-closed-dues', login: 'treasurer', path: '/reports/closed-dues' },
  { name: 'school-year', login: 'treasurer', path: '/school-year' },
  { name: 'school-year-settlement', login: 'treasurer', path: '/school-year/settlement' },
];
