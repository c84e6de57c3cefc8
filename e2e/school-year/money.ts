import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { expectText, openTab, pickDay, pressInSheet, selectOption } from '../actions';
import { enterText, press } from '../preview';
import {
  enableSetting,
  expectBalance,
  parent,
  preview,
  recordPayment,
  teacher,
  testStep,
  treasurer,
} from './journey';

async function enterExpense(title: string, amount: string) {
  await openTab(treasurer, 'Wydatki', 'Dodaj wydatek');
  await enterText(treasurer, 'Nazwa', title);
  await enterText(treasurer, 'Kwota', amount);
}

testStep('cash dated tomorrow is scheduled and counts nothing', async () => {
  await openTab(treasurer, 'Więcej', 'Gotówka i pokwitowania', 'Przyjmij gotówkę');
  await selectOption(treasurer, 'Dziecko', 'Jan Bąk');
  await enterText(treasurer, 'Kwota', '120');
  await enterText(treasurer, 'Imię i nazwisko osoby wpłacającej', 'Halina Bąk');
  await pickDay(treasurer, 'Data przekazania', '2025-09-09');
  await press(treasurer, /^Zaplanuj/);

  await expectText(treasurer, 'Odbiór potwierdzisz od 9 września');
  await expectBalance('740,00');
});

testStep('on its date the cash is confirmed and gets a numbered PDF receipt', async () => {
  await preview.setClock('2025-09-09T08:00:00Z');
  await openTab(treasurer, 'Więcej', 'Gotówka i pokwitowania', 'Jan Bąk');
  await press(treasurer, 'Potwierdź odbiór gotówki');
  await press(treasurer, /^Pokwitowanie$/);
  await treasurer.getByTitle('PDF').waitFor();

  const [receipt] = await Promise.all([
    // The headless browser also downloads the PDF that it cannot show, under a random name.
    treasurer.waitForEvent('download', (file) =>
      /K.2025.0001\.pdf$/.test(file.suggestedFilename()),
    ),
    press(treasurer, 'Udostępnij'),
  ]);

  assert.match(await readFile(await receipt.path(), 'latin1'), /^%PDF-/);
  await expectBalance('860,00');
});

testStep('a cloned due has the same amount and no payments', async () => {
  await openTab(treasurer, 'Składki', 'Fundusz klasowy', 'Więcej działań');
  await pressInSheet(treasurer, 'Powiel');
  await press(treasurer, 'Utwórz składkę');

  await expectText(treasurer, 'Fundusz klasowy (kopia)');
  await expectText(treasurer, 'Zapłacone: 0/3');
});

testStep('an expense with a photo lowers the balance', async () => {
  await enterExpense('Brystol i farby', '80');
  const photo = { name: 'paragon.png', mimeType: 'image/png', buffer: await teacher.screenshot() };
  const fileChooser = treasurer.waitForEvent('filechooser');
  await press(treasurer, 'Dodaj załącznik');
  await pressInSheet(treasurer, 'Wybierz z galerii');
  await (await fileChooser).setFiles(photo);
  await treasurer.getByRole('button', { name: /^Usuń .*paragon/ }).waitFor();
  await press(treasurer, 'Zapisz wydatek');

  await expectText(treasurer, '1 załącznik');
  await expectBalance('780,00');
});

testStep('the parent gets the photo only once the class settings allow it', async () => {
  await openTab(parent, 'Start');
  assert.equal(await parent.getByRole('tab', { name: 'Wydatki' }).count(), 0);
  await enableSetting('Rodzice widzą wydatki');

  await openTab(parent, 'Wydatki', 'Brystol i farby', /^Otwórz .*paragon/);
  const [photo] = await Promise.all([parent.waitForEvent('download'), press(parent, 'Pobierz')]);

  assert.match(photo.suggestedFilename(), /^paragon\./);
});

testStep('a voided expense returns to the balance', async () => {
  await openTab(treasurer, 'Wydatki', 'Brystol i farby', 'Anuluj wydatek');
  await enterText(treasurer, 'Powód', 'Zwrot do sklepu');
  await pressInSheet(treasurer, 'Anuluj wydatek');

  await expectBalance('860,00');
});

testStep('an expense entered offline waits, and is sent on reconnecting', async () => {
  await treasurer.context().setOffline(true);
  await enterExpense('Kwiaty', '60');
  await press(treasurer, 'Zapisz wydatek');
  await expectText(treasurer, 'Do wysłania');
  await expectBalance('860,00');

  await treasurer.context().setOffline(false);

  await expectBalance('800,00');
});

testStep('an overpayment becomes credit', async () => {
  await recordPayment('Fundusz klasowy (kopia)', 'Jan Bąk', '150');

  await openTab(treasurer, 'Więcej', 'Nadpłaty i zwroty');
  await treasurer.getByRole('button', { name: /Jan Bąk.*30,00/ }).waitFor();
});

testStep('refunding the credit lowers the balance', async () => {
  await press(treasurer, 'Jan Bąk');
  await pressInSheet(treasurer, 'Zapisz zwrot');
  await pressInSheet(treasurer, 'Zapisz zwrot');

  await expectBalance('920,00');
});

testStep('a voided payment leaves the balance', async () => {
  await recordPayment('Fundusz klasowy (kopia)', 'Ola Sowa', '60');
  await expectBalance('980,00');

  await openTab(treasurer, 'Więcej', /^Dzieci/, 'Ola Sowa', /kopia.*przelew.*60,00/);
  await pressInSheet(treasurer, 'Anuluj wpłatę');
  await enterText(treasurer, 'Powód', 'Pomyłka');
  await pressInSheet(treasurer, 'Anuluj wpłatę');

  await expectBalance('920,00');
});

testStep('History lists the void', async () => {
  await openTab(treasurer, 'Więcej', 'Historia zmian');

  await expectText(treasurer, /Anulowano wpłatę/);
});
