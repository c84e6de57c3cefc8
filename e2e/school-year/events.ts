import { expectText, openTab, pressInSheet, submitForm } from '../actions';
import { enterText, press } from '../preview';
import {
  expectBalance,
  parent,
  preview,
  recordPayment,
  teacher,
  testStep,
  treasurer,
} from './journey';

testStep('a parent answers a meeting, and the teacher sees who comes', async () => {
  await preview.setClock('2025-12-01T08:00:00Z');
  await openTab(treasurer, 'Kalendarz', 'Nowe wydarzenie');
  await press(treasurer, 'Zebranie', 'radio');
  await enterText(treasurer, 'Nazwa', 'Wywiadówka');
  await submitForm(treasurer, 'Dodaj wydarzenie');

  await openTab(parent, 'Start', 'Wywiadówka');
  await press(parent, /^Będę$/);

  await openTab(teacher, 'Kalendarz');
  await press(teacher, 'Nadchodzące', 'radio');
  await press(teacher, 'Wywiadówka');
  await expectText(teacher, 'Będzie: 1');
});

testStep('a parent signs both twins up for a trip', async () => {
  await preview.setClock('2026-03-16T08:00:00Z');
  await openTab(treasurer, 'Kalendarz', 'Nowe wydarzenie');
  await enterText(treasurer, 'Nazwa', 'Wyjazd do zoo');
  await press(treasurer, 'Nowa', 'radio');
  await enterText(treasurer, 'Kwota od dziecka', '45');
  await submitForm(treasurer, 'Dodaj wydarzenie');

  await openTab(parent, 'Start', 'Wyjazd do zoo', 'Zapisz dziecko');
  await press(parent, 'Łucja Sowa', 'checkbox');
  await press(parent, 'Ola Sowa', 'checkbox');
  await pressInSheet(parent, 'Wyślij zgłoszenie');

  await expectText(parent, 'Twoje zgłoszenia');
});

testStep("confirming the sign-ups adds the twins to the trip's due", async () => {
  await openTab(treasurer, 'Start', 'Wyjazd do zoo', 'Potwierdź 2 zgłoszenia');
  await expectText(treasurer, 'Jadą');

  await openTab(treasurer, 'Składki');
  await expectText(treasurer, 'Zapłacone: 0/2');
});

testStep('cancelling the trip lists the paid amount as a refund', async () => {
  await recordPayment('Wyjazd do zoo', 'Ola Sowa', '45');

  await openTab(treasurer, 'Start', 'Wyjazd do zoo', 'Więcej działań');
  await pressInSheet(treasurer, 'Odwołaj wydarzenie');
  await submitForm(treasurer, 'Odwołaj wydarzenie');

  await openTab(parent, 'Start');
  await parent.getByRole('button', { name: /Czeka na zwrot.*45,00/ }).waitFor();
  await expectBalance('965,00');
});
