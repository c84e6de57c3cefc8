import type { Page } from 'playwright-core';

import { patchResponse } from '../patch-response';
import type { Scene } from '../scene';

async function removeEvents(page: Page): Promise<void> {
  await patchResponse<object>(page, /dashboard$/, (body) => ({ ...body, nextEvents: [] }));
}

async function removeInstallments(page: Page): Promise<void> {
  await patchResponse<object>(page, /dashboard$/, (body) => ({ ...body, familyInstallments: [] }));
}

async function showPendingChildLink(page: Page): Promise<void> {
  await patchResponse<object[]>(page, /classes$/, (classes) =>
    classes.map((schoolClass) => ({ ...schoolClass, ownChildren: [], pendingChildCount: 1 })),
  );
  await page.getByText('zatwierdzi Twój dostęp').waitFor();
}

export const scenes: Scene[] = [
  { name: 'dashboard-treasurer', login: 'treasurer' },
  { name: 'dashboard-parent', login: 'parent' },
  { name: 'dashboard-twins', login: 'twinsParent' },
  { name: 'dashboard-teacher', login: 'teacher' },
  { name: 'dashboard-teacher-no-events', login: 'teacher', arrange: removeEvents },
  { name: 'dashboard-parent-paid', login: 'parent', arrange: removeInstallments },
  {
    name: 'dashboard-treasurer-end',
    login: 'treasurer',
    arrange: (page) =>
      page.getByText('Składki, wpłaty i zwroty').evaluate((row) => row.scrollIntoView()),
  },
  { name: 'dashboard-parent-unlinked', login: 'parent', arrange: showPendingChildLink },
];
