import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { expectText, openTab, pressInSheet, signIn, submitForm } from '../actions';
import { enterText, press } from '../preview';
import { decodeVisibleQr } from '../qr';
import { enableSetting, expectBalance, parent, teacher, testStep, treasurer } from './journey';

let parentCode: string;

async function enterCode(page: Page, code: string) {
  await press(page, 'Dołącz z kodem');
  await enterText(page, 'Kod zaproszenia', code);
  await press(page, 'Dalej');
}

testStep('a new treasurer creates a class with a starting budget', async () => {
  await signIn(treasurer, 'Karol Wiśniewski');
  await press(treasurer, 'Załóż klasę');
  await enterText(treasurer, 'Szkoła', 'SP 7');
  await enterText(treasurer, 'Klasa', '1A');
  await enterText(treasurer, 'Numer konta', 'PL27 1140 2004 0000 3002 0135 5387');
  await enterText(treasurer, 'Saldo początkowe', '500');
  await press(treasurer, 'Załóż klasę');

  await expectText(treasurer, 'Pierwsze kroki');
  await expectBalance('500,00');
});

testStep('the guide leads to adding children from a pasted list', async () => {
  await press(treasurer, /Wklej listę klasy/);
  await enterText(treasurer, 'Imiona i nazwiska', '1. Łucja Sowa\n2. Ola Sowa\n3. Jan Bąk');
  await submitForm(treasurer, 'Dodaj do klasy');

  await openTab(treasurer, 'Więcej', /^Dzieci/);
  await expectText(treasurer, 'Jan Bąk');
});

testStep('the guide leads to an invitation for the parents', async () => {
  await openTab(treasurer, 'Start', 'Zaproś rodziców');
  await pressInSheet(treasurer, 'Utwórz kod');

  parentCode = await treasurer.getByText(/^\w{4}-\w{4}$/).innerText();
  await expectText(treasurer, 'Ważne do 22 września');
});

testStep('the guide leads to a first due in two installments', async () => {
  await openTab(treasurer, 'Start', 'Utwórz pierwszą składkę');
  await enterText(treasurer, 'Nazwa', 'Fundusz klasowy');
  await enterText(treasurer, 'Kwota od dziecka', '120');
  await press(treasurer, 'Dodaj ratę');
  await press(treasurer, 'Utwórz składkę');

  await expectText(treasurer, 'Zapłacone: 0/3');
});

testStep('a parent of twins joins and sees what both owe', async () => {
  await enterCode(parent, parentCode);
  await press(parent, 'Łucja Sowa', 'checkbox');
  await press(parent, 'Ola Sowa', 'checkbox');
  await press(parent, 'Dołącz do klasy');

  await expectText(parent, '240,00 zł');
});

testStep('one QR code pays for both twins', async () => {
  await press(parent, /^Zapłać$/);

  assert.equal(
    await decodeVisibleQr(parent),
    '|PL|27114020040000300201355387|024000|Karol Wiśniewski|D1 Lucja Ola|||',
  );
});

testStep('a reported transfer counts once the treasurer confirms it', async () => {
  await press(parent, /^Zgłoś wpłatę/);
  await pressInSheet(parent, 'Tak, zgłoś wpłatę');
  await expectText(parent, 'Twoja wpłata czeka na potwierdzenie');
  await expectBalance('500,00');

  await press(treasurer, '1 wpłata do potwierdzenia');
  await press(treasurer, /^Potwierdź/);

  await expectText(parent, 'Wszystko zapłacone');
  await expectBalance('740,00');
});

testStep('a teacher joins and gets no tab with money', async () => {
  await openTab(treasurer, 'Więcej', 'Zaproszenia', 'Nowe zaproszenie');
  await press(treasurer, 'Nauczyciel', 'radio');
  await pressInSheet(treasurer, 'Utwórz kod');
  const code = treasurer.getByText(/^\w{4}-\w{4}$/).filter({ hasNotText: parentCode });

  await enterCode(teacher, await code.innerText());
  await press(teacher, 'Dołącz do klasy');

  await teacher.getByRole('tablist').waitFor();
  assert.equal(await teacher.getByRole('tab', { name: /Składki|Wydatki/ }).count(), 0);
});

testStep('the teacher posts once the class settings allow it', async () => {
  await enableSetting('Nauczyciel dodaje ogłoszenia');

  await openTab(teacher, 'Tablica', 'Nowe ogłoszenie');
  await enterText(teacher, 'Tytuł', 'Strój na WF');
  await enterText(teacher, 'Treść', 'Biała koszulka i ciemne spodenki.');
  await press(teacher, 'Opublikuj');

  await expectText(parent, 'Strój na WF');
});

testStep("the parent's comment reaches the teacher", async () => {
  await openTab(parent, 'Tablica', 'Strój na WF');
  await enterText(parent, 'Napisz komentarz', 'Czy buty też białe?');
  await press(parent, 'Wyślij komentarz');

  await openTab(teacher, 'Tablica', 'Strój na WF');
  await expectText(teacher, 'Czy buty też białe?');
});
