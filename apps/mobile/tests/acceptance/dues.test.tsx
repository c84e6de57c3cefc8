import { screen } from '@testing-library/react-native';

import { enterText, expectText, openApp, press, stopFetching } from './support/app';
import { callApi, createClass, createDue, recordPayment } from './support/server';

async function fillDueForm(amount, installmentAmounts) {
  await press('Dues', 'tab');
  await press('New due');
  await enterText('Title', 'Green school');
  await enterText('Amount per child', amount);
  await press('Add installment');
  await enterText('Installment 1', installmentAmounts[0]);
  await enterText('Installment 2', installmentAmounts[1]);
}

async function listDues(school) {
  return (await callApi(school.treasurer, 'GET', `${school.path}/dues`)).results;
}

test('AC02 a due of 120.00 in 60/60 shows 0/3 paid and two open installments a child', async () => {
  const school = await createClass();
  await openApp(school.treasurer);

  await fillDueForm('120.00', ['60', '60']);
  await press('Create due');

  await expectText('0/3 paid');
  await press('Green school');
  for (const child of school.children) {
    await press(child.name);
    expect(await screen.findAllByText(/^Installment \d · 60.00 PLN$/)).toHaveLength(2);
    // One badge for each of the three children, and one for each installment.
    expect(screen.getAllByText('Open')).toHaveLength(5);
    await press('Close');
  }
});

test('AC03 installments of 60 and 50 block saving a due of 120.00', async () => {
  const school = await createClass();
  await openApp(school.treasurer);

  await fillDueForm('120.00', ['60', '50']);
  await press('Create due');

  await expectText('The installments add up to 110.00 PLN, but the due is 120.00 PLN.');
  expect(await listDues(school)).toEqual([]);
});

test('typing one installment does not re-render the others', async () => {
  const { services } = await openApp((await createClass()).treasurer);
  await fillDueForm('120.00', ['60', '60']);
  await stopFetching(services);
  const { props } = screen.getByLabelText('Installment 2');

  await enterText('Installment 1', '65');

  await expectText('Total 125.00 PLN');
  expect(screen.getByLabelText('Installment 2').props).toBe(props);
});

test('AC11 a clone has the same amounts, a " (copy)" title and no payments', async () => {
  const school = await createClass();
  await recordPayment(
    school,
    school.children[0],
    await createDue(school, { amounts: [70_00, 50_00] }),
  );
  await openApp(school.treasurer);

  await press('Dues', 'tab');
  await press('Trip');
  await press('More actions');
  await press('Clone');
  await press('Create due');

  await expectText('Trip (copy)');
  const [{ id }] = await listDues(school);
  expect(await callApi(school.treasurer, 'GET', `${school.path}/dues/${id}`)).toMatchObject({
    title: 'Trip (copy)',
    amountPerChild: 120_00,
    installments: [{ amount: 70_00 }, { amount: 50_00 }],
    progress: { collectedAmount: 0, paidCount: 0 },
  });
});

test('a due of 30,30 in installments of 10,10 and 20,20 saves', async () => {
  const school = await createClass();
  await openApp(school.treasurer);

  await fillDueForm('30,30', ['10,10', '20,20']);
  await press('Create due');

  await expectText('30.30 PLN');
  expect(await listDues(school)).toMatchObject([{ amountPerChild: 30_30 }]);
});

test('an opt-in due bills only the ticked children', async () => {
  await openApp((await createClass()).treasurer);

  await fillDueForm('40', ['20', '20']);
  await press('Opt-in', 'radio');
  await press('Ola Lis', 'checkbox');
  await press('Create due');

  await expectText('0/1 paid');
});

test("an edit's effect on four children is listed on demand", async () => {
  const school = await createClass({ names: ['Jan Bąk', 'Ola Lis', 'Ewa Król', 'Adam Sowa'] });
  const due = await createDue(school);
  for (const child of school.children) await recordPayment(school, child, due);
  await openApp(school.treasurer, { location: `/due/${due.id}/edit` });
  await enterText('Amount per child', '50');
  await press('Save');
  await expectText(/^4 children/);
  expect(screen.queryByText('Ola Lis')).toBeNull();

  await press(/^4 children/);

  await expectText('Ola Lis');
});

test('the return key goes on from the title, and closes the keyboard before a date', async () => {
  await openApp((await createClass()).treasurer, { location: '/due/new' });

  const fields = [await screen.findByLabelText('Title'), screen.getByLabelText('Amount per child')];

  expect(fields.map((field) => field.props.returnKeyType)).toEqual(['next', 'done']);
});
