import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import { patchResponse } from '../patch-response';
import { pressRow } from '../press-buttons';
import type { Scene } from '../scene';

const treasurerList = { login: 'treasurer', path: '/expenses' } as const;

const openExpense = (...names: (string | RegExp)[]) => pressRow('Papier ksero i markery', ...names);

/** The seed hides expenses from parents, so a treasurer's list is shown with a parent's role. */
async function showAsParent(page: Page): Promise<void> {
  await patchResponse<object[]>(page, /classes$/, (classes) =>
    classes.map((schoolClass) => ({ ...schoolClass, role: 'parent' })),
  );
}

async function openVoidedExpense(page: Page): Promise<void> {
  const change = { voided: true, voidReason: 'Wpisany dwa razy' };
  await openExpense()(page);
  await patchResponse<object>(page, /expenses\/[\w-]+$/, (expense) => ({ ...expense, ...change }));
  await page.getByText(change.voidReason).waitFor();
}

export const scenes: Scene[] = [
  { name: 'expenses', ...treasurerList },
  {
    name: 'expenses-search',
    ...treasurerList,
    async arrange(page) {
      await press(page, 'Szukaj');
      await press(page, 'Prezenty', 'radio');
    },
  },
  { name: 'expense', ...treasurerList, arrange: openExpense() },
  { name: 'expense-edit', ...treasurerList, arrange: openExpense('Edytuj') },
  {
    name: 'expense-void',
    ...treasurerList,
    arrange: openExpense('Anuluj wydatek'),
  },
  { name: 'expense-photo', ...treasurerList, arrange: openExpense(/^Otwórz/) },
  {
    name: 'expense-new',
    login: 'treasurer',
    path: '/expense/new',
    async arrange(page) {
      await enterText(page, 'Nazwa', 'Brystol i farby');
      await enterText(page, 'Kwota', '80');
      const buffer = await page.screenshot();
      const fileChooser = page.waitForEvent('filechooser');
      await press(page, 'Dodaj załącznik');
      await press(page, 'Wybierz plik');
      await (
        await fileChooser
      ).setFiles([
        { name: 'zrzut.png', mimeType: 'image/png', buffer },
        { name: 'Faktura 12.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') },
        { name: 'lista.txt', mimeType: 'text/plain', buffer: Buffer.from('Farby') },
      ]);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'expense-attach',
    login: 'treasurer',
    path: '/expense/new',
    arrange: (page) => press(page, 'Dodaj załącznik'),
  },
  {
    name: 'expenses-no-match',
    ...treasurerList,
    async arrange(page) {
      await press(page, 'Szukaj');
      await enterText(page, 'Nazwa lub notatka', 'żyrafa');
      await page.getByText('Nic nie znaleziono').waitFor();
    },
  },
  { name: 'expenses-parent', ...treasurerList, arrange: showAsParent },
  { name: 'expense-voided', ...treasurerList, arrange: openVoidedExpense },
];
