import { expectText, openTab, pressInSheet, signIn, submitForm } from '../actions';
import { expectBalance, parent, preview, teacher, testStep, treasurer } from './journey';

testStep('the next school year raises the label and keeps the balance', async () => {
  await preview.setClock('2026-07-06T08:00:00Z');
  await openTab(treasurer, 'Więcej', 'Nowy rok szkolny', 'Rozpocznij rok 2026/27');
  await submitForm(treasurer, /^Rozpocznij$/);

  await expectText(parent, 'Klasa 2A');
  await expectBalance('965,00');
});

testStep('the teacher leaves the class', async () => {
  await openTab(teacher, 'Więcej', 'Opuść klasę');
  await pressInSheet(teacher, 'Opuść klasę');

  await expectText(teacher, 'Witaj w Skarbiku');
});

testStep("deleting the parent's account keeps the money and drops the name", async () => {
  await openTab(parent, 'Więcej', 'Usuń konto', 'Usuń moje konto');
  await pressInSheet(parent, 'Usuń na zawsze');
  await expectText(parent, 'Zaloguj się przez Google');

  await expectBalance('965,00');
  await openTab(treasurer, 'Tablica', 'Strój na WF');
  await expectText(treasurer, 'Konto usunięte');
});

testStep('the treasurer finds the class again after signing out', async () => {
  await openTab(treasurer, 'Więcej', 'Wyloguj się');
  await pressInSheet(treasurer, 'Wyloguj się');

  await signIn(treasurer, 'Karol Wiśniewski');

  await expectBalance('965,00');
});
