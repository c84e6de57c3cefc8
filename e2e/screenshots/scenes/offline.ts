import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import type { Scene } from '../scene';

/** The writes of these scenes never reach the server. */
async function goOffline(page: Page): Promise<void> {
  // The board is the last list to be prefetched.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('announcements'));
  await page.context().setOffline(true);
  await page.route('**/classes/**', (route) => route.abort());
}

async function waitForToastToEnd(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /na wysłanie$/ })
    .first()
    .waitFor();
  await page.getByText('Zapisano w telefonie').waitFor({ state: 'detached' });
}

async function queueDueAndPayment(page: Page): Promise<void> {
  await goOffline(page);
  await press(page, 'Nowa składka');
  await enterText(page, 'Nazwa', 'Wyjście do kina');
  await enterText(page, 'Kwota od dziecka', '25');
  await press(page, 'Utwórz składkę');
  await press(page, /Wyjście do kina/);
  await press(page, 'Dodaj wpłatę');
  await press(page, /^Dziecko/);
  await page.getByRole('dialog').getByRole('button').nth(3).click();
  await press(page, 'Zapisz wpłatę');
  await waitForToastToEnd(page);
}

async function queueExpense(page: Page): Promise<void> {
  await goOffline(page);
  await press(page, 'Dodaj wydatek');
  await enterText(page, 'Nazwa', 'Brystol i farby');
  await enterText(page, 'Kwota', '80');
  await press(page, 'Zapisz wydatek');
  await waitForToastToEnd(page);
}

async function openRefusedDue(page: Page): Promise<void> {
  await queueDueAndPayment(page);
  const json = { code: 'invalid', message: 'Termin tej składki już minął.', fields: {} };
  await page.route('**/dues', (route) => route.fulfill({ status: 400, json }));
  await page.context().setOffline(false);
  await page.getByText('Nie udało się wysłać').click();
}

export const scenes: Scene[] = [
  { name: 'unsent-empty', login: 'treasurer', path: '/unsent' },
  { name: 'unsent-expense', login: 'treasurer', path: '/expenses', arrange: queueExpense },
  { name: 'unsent-pending', login: 'treasurer', path: '/dues', arrange: queueDueAndPayment },
  { name: 'unsent-failed', login: 'treasurer', path: '/dues', arrange: openRefusedDue },
  {
    name: 'unsent-actions',
    login: 'treasurer',
    path: '/dues',
    async arrange(page) {
      await openRefusedDue(page);
      await press(page, /Nie wysłano/);
    },
  },
];
