import { screen } from '@testing-library/react-native';

import { enterText, expectText, openApp, press } from './support/app';
import { arrangeDue, callAsTreasurer, recordIncome, recordRefund } from './support/ledger';
import {
  addMember,
  callApi,
  createClaim,
  createClass,
  getBalance,
  recordPayment,
} from './support/server';

test('money to refund is listed before overpayments', async () => {
  const { school, due } = await arrangeDue({ paidAmount: 150_00 });
  const removedChild = school.children[1];
  await recordPayment(school, removedChild, due);
  const removalPath = `/dues/${due.id}/participants/${removedChild.id}/remove`;
  await callAsTreasurer(school, 'POST', removalPath, { confirmed: true });

  await openApp(school.treasurer, { location: '/credits' });

  const labels = await screen.findAllByText(/^(To refund|Overpayments|Ola Lis|Jan Dąbrowski)$/);
  expect(labels.map((label) => label.props.children)).toEqual([
    'To refund',
    'Ola Lis',
    'Overpayments',
    'Jan Dąbrowski',
  ]);
});

test('refunding an overpayment lowers the balance and clears the credit', async () => {
  const { school } = await arrangeDue({ paidAmount: 150_00 });
  await openApp(school.treasurer, { location: '/credits' });

  await press('Jan Dąbrowski');
  await press('Record refund');
  await press('Record refund');

  await expectText('No child has credit.');
  expect(await getBalance(school)).toBe(620_00);
});

test('a voided refund returns to "To refund"', async () => {
  const { school, child } = await arrangeDue({ paidAmount: 150_00 });
  await recordRefund(school, child, 30_00);
  await openApp(school.treasurer, { location: '/credits' });

  await press('Jan Dąbrowski');
  await press('Void refund');
  await enterText('Reason', 'The transfer bounced');
  await press('Void refund');

  await expectText('To refund');
  expect(await getBalance(school)).toBe(650_00);
});

test('other income raises the balance', async () => {
  const school = await createClass();
  await openApp(school.treasurer, { location: '/incomes' });

  await press('Add income');
  await enterText('Source', 'Cake fair');
  await enterText('Amount', '215,50');
  await press('Save income');

  await expectText('Cake fair');
  expect(await getBalance(school)).toBe(715_50);
});

test('voided income stays listed and leaves the balance', async () => {
  const school = await createClass();
  await recordIncome(school, 'Cake fair', 215_50);
  await openApp(school.treasurer, { location: '/incomes' });

  await press('Cake fair');
  await press('Void income');
  await enterText('Reason', 'Recorded twice');
  await press('Void income');

  await expectText('Voided');
  expect(await getBalance(school)).toBe(500_00);
});

test('History shows who changed an amount, with its old and new value', async () => {
  const { school, due, child } = await arrangeDue();
  const amountPath = `/dues/${due.id}/participants/${child.id}/amount`;
  await callAsTreasurer(school, 'PUT', amountPath, { amount: 45_00 });

  await openApp(school.treasurer, { location: '/history' });
  await press('Amount changed');

  await expectText('120.00 PLN → 45.00 PLN');
  await expectText(/^Anna Nowak · .*, \d\d:\d\d$/);
});

test('a History entry leads to its due', async () => {
  await openApp((await arrangeDue()).school.treasurer, { location: '/history' });

  await press(/Due created/);
  await press('Open the due');

  await expectText('Collected');
});

test('History names a deleted actor "Deleted account"', async () => {
  const { school, due, child } = await arrangeDue();
  const parent = await addMember(school, { children: [child] });
  await createClaim(school, parent, child, due);
  await callApi(parent, 'DELETE', '/me');

  await openApp(school.treasurer, { location: '/history' });
  await press(/Payment reported/);

  await expectText(/^Deleted account · /);
});
