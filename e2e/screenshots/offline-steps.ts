import type { Page } from 'playwright-core';

/** Later writes never reach the server. */
export async function goOffline(page: Page): Promise<void> {
  // The board is the last list to be prefetched.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('announcements'));
  await page.context().setOffline(true);
  await page.route('**/classes/**', (route) => route.abort());
}

export async function waitForToastToEnd(page: Page): Promise<void> {
  await page.getByText('Do wysłania').last().waitFor();
  await page.getByText('Zapisano w telefonie').waitFor({ state: 'detached' });
}
