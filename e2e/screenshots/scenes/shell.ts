import type { Page } from 'playwright-core';

import { enterText } from '../../preview';
import type { Scene } from '../scene';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

/** The Dashboard throws while it renders a response that has none of its fields. */
async function crashDashboard(page: Page): Promise<void> {
  await page.route('**/dashboard', (route) => route.fulfill({ json: {} }));
  await page.reload();
  await page.getByText('Coś poszło nie tak').waitFor();
}

async function editOffline(page: Page): Promise<void> {
  await enterText(page, 'Szkoła', 'Szkoła Podstawowa nr 12');
  await page.context().setOffline(true);
}

export const scenes: Scene[] = [
  { name: 'shell-crash', login: 'treasurer', isFailure: true, arrange: crashDashboard },
  { name: 'shell-missing-record', login: 'parent', isFailure: true, path: `/due/${MISSING_ID}` },
  {
    name: 'shell-offline-form',
    login: 'treasurer',
    isFailure: true,
    path: '/class-details',
    arrange: editOffline,
  },
];
