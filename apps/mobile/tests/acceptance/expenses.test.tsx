import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, expectText, openApp, press } from './support/app';
import { attachFiles, createExpense, fillExpenseForm, listExpenses } from './support/expenses';
import { createPdf, createPhoto } from './support/media';
import { addMember, createClass, getBalance } from './support/server';

test('AC07 an expense of 80.00 leaves 420.00, and its photo opens in the viewer', async () => {
  const { adapters } = await openApp((await createClass()).treasurer);

  await fillExpenseForm('80.00');
  await attachFiles(adapters, 'Take a photo');
  await press('Save expense');

  await expectText('420.00 PLN');
  await press(/1 attachment/);
  await press('Open receipt.jpg');
  expect(await screen.findByLabelText('receipt.jpg')).toBeOnTheScreen();
});

test('AC08 a parent gets the tab and its attachments only once the setting is on', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  await createExpense(school, { files: [createPdf()] });
  await openApp(parent, { location: '/expenses' });
  await screen.findByRole('tab', { name: 'Dues' });
  expect(screen.queryByRole('tab', { name: 'Expenses' })).toBeNull();
  screen.unmount();

  await openApp(school.treasurer, { location: '/class-settings' });
  fireEvent(await screen.findByLabelText('Parents see expenses'), 'valueChange', true);
  await expectText('Saved');
  screen.unmount();

  const { media } = (await openApp(parent)).adapters;
  await press('Expenses', 'tab');
  await press(/Paints/);
  await press('Open invoice.pdf');
  await press('Download');

  await expectText('File saved');
  const [[savedFile]] = media.saveFile.mock.calls;
  expect(savedFile.name).toBe('invoice.pdf');
  expect(media.readFile(savedFile).toString()).toBe('%PDF-1.4\nstartxref\n0\n%%EOF\n');
});

test('an expense of 500.05 against 500.00 shows a balance of -0.05', async () => {
  await openApp((await createClass()).treasurer);

  await fillExpenseForm('500,05');
  await press('Save expense');

  await expectText('-0.05 PLN');
});

test('search finds an expense without its diacritics', async () => {
  const school = await createClass();
  await createExpense(school, { title: 'Karma dla żółwia' });
  await createExpense(school, { title: 'Paints' });
  await openApp(school.treasurer, { location: '/expenses' });
  await expectText('Paints');

  await press('Search');
  await enterText('Title or note', 'zolw');

  await waitFor(() => expect(screen.queryAllByText('Paints').length).toBe(0));
  await expectText('Karma dla żółwia');
});

test('editing an expense replaces its title and attachment', async () => {
  const school = await createClass();
  const { id } = await createExpense(school, { files: [createPhoto()] });
  const { adapters } = await openApp(school.treasurer, { location: `/expense/${id}` });

  await press('Edit');
  await enterText('Title', 'Brushes');
  await press('Remove receipt.jpg');
  await attachFiles(adapters, 'Choose a file', [createPdf()]);
  await press('Save');

  await expectText('Brushes');
  expect(await listExpenses(school)).toMatchObject([
    { title: 'Brushes', attachments: [{ name: 'invoice.pdf' }] },
  ]);
});

test('voiding an expense restores the balance and shows the reason', async () => {
  const school = await createClass();
  const { id } = await createExpense(school);
  await openApp(school.treasurer, { location: `/expense/${id}` });

  await press('Void expense');
  await enterText('Reason', 'Entered twice');
  await press('Void expense');

  await expectText('Entered twice');
  expect(await getBalance(school)).toBe(500_00);
});
