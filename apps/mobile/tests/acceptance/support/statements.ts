import { getToday } from '@/lib/dates';

import { openApp, press } from './app';

/** Each row is `[sender, title, amount as the bank writes it]`. */
export function createStatement(rows) {
  const lines = rows.map((row) => [getToday(), ...row].join(';'));
  const text = ['Data operacji;Nadawca;Tytuł;Kwota', ...lines].join('\r\n');
  return { name: 'historia.csv', mime: 'text/csv', bytes: Buffer.from(text) };
}

export async function pickFile(adapters, file) {
  adapters.media.selectFiles(file);
  await press('Choose file');
}

export async function openReview(school, rows) {
  const app = await openApp(school.treasurer);
  await press('Statement');
  await pickFile(app.adapters, createStatement(rows));
  return app;
}

export async function bookSelection() {
  await press(/^Book \d+ transfer/);
  await press(/^Book$/);
}
