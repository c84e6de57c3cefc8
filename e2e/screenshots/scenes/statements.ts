import type { Page } from 'playwright-core';

import { press } from '../../preview';
import type { Scene } from '../scene';

const STATEMENT_ROWS = [
  'EWA KOWALSKA;D4 R2 Zofia;60,00',
  'TOMASZ BĄK;D4 R2 Antoni;60,00',
  'MARTA LIS;D4 R2 Maja Ola;120,00',
  'ŁUKASZ GÓRSKI;zielona szkoła za Łucję;100,00',
  'RADA RODZICÓW SP 12;Dofinansowanie wycieczki;300,00',
  'SKLEP PAPIERNICZY;Zakup kartą;-24,99',
];

async function pickStatement(page: Page): Promise<void> {
  const today = new Date().toISOString().slice(0, 10);
  const lines = STATEMENT_ROWS.map((row) => `${today};${row}`);
  const buffer = Buffer.from(['Data operacji;Nadawca;Tytuł;Kwota', ...lines].join('\r\n'));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Wybierz plik'),
  ]);
  await chooser.setFiles({ name: 'historia.csv', mimeType: 'text/csv', buffer });
  await page.getByText('Sprawdź przelewy').waitFor();
}

function createReviewScene(name: string, controlNames: (string | RegExp)[]): Scene {
  return {
    name,
    login: 'treasurer',
    path: '/statements',
    async arrange(page) {
      await pickStatement(page);
      for (const controlName of controlNames) await press(page, controlName);
    },
  };
}

const PAST_IMPORT = {
  bookedCount: 22,
  bookedAmount: 1320_00,
  linkedCount: 2,
  createdAt: '2026-12-01T18:00:00Z',
  createdByName: 'Anna Nowak',
  firstDate: '2026-11-02',
  lastDate: '2026-11-30',
  undone: false,
  undoReason: '',
};

/** A scene must save nothing, so the list of imports is a mocked response. */
async function openPastImports(page: Page): Promise<void> {
  const results = [
    { ...PAST_IMPORT, id: 'booked' },
    { ...PAST_IMPORT, id: 'undone', undone: true, undoReason: 'Wyciąg innej klasy' },
  ];
  await page.route('**/classes/*/statements', (route) =>
    route.fulfill({ json: { results, nextCursor: null } }),
  );
  await press(page, /^Wyciąg$/);
  await page.getByText('Poprzednie importy').waitFor();
}

export const scenes: Scene[] = [
  { name: 'statements', login: 'treasurer', path: '/statements' },
  { name: 'statement-imports', login: 'treasurer', arrange: openPastImports },
  {
    name: 'statement-undo',
    login: 'treasurer',
    async arrange(page) {
      await openPastImports(page);
      await press(page, 'Cofnij import');
    },
  },
  createReviewScene('statement-review', []),
  createReviewScene('statement-menu', ['Łucja Górska']),
  createReviewScene('statement-payment', ['Łucja Górska', 'Wpłata za dziecko']),
  createReviewScene('statement-split', ['Maja Lis', 'Wpłata za dziecko']),
  createReviewScene('statement-link', ['Antoni Bąk', 'Połącz z istniejącą']),
  createReviewScene('statement-income', ['Łucja Górska', 'Inny wpływ']),
  createReviewScene('statement-confirm', [/^Zaksięguj/]),
];
