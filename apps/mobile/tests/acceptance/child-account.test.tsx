import { screen } from '@testing-library/react-native';

import { enterText, expectText, openApp, press } from './support/app';
import { arrangeDue, callAsTreasurer, getAccount } from './support/ledger';
import { addMember, createDue, getBalance, recordPayment } from './support/server';

const PAYMENT_ROW = /· transfer/;

function openAccount(school, child) {
  return openApp(school.treasurer, { location: `/child/${child.id}` });
}

test("a guardian reads the child's account, and is offered no correction", async () => {
  const { school, due, child } = await arrangeDue({ paidAmount: 80_00 });
  await openApp(await addMember(school, { children: [child] }), { location: `/due/${due.id}` });

  await press("Child's account");
  await expectText('40.00 PLN left');
  await press(PAYMENT_ROW);

  await expectText('Installment 2 of 2');
  expect(screen.queryByText('Void payment')).toBeNull();
});

test("a parent cannot open another family's account", async () => {
  const { school, child } = await arrangeDue();
  const parent = await addMember(school, { children: [school.children[1]] });

  await openApp(parent, { location: `/child/${child.id}` });

  await expectText('This is no longer here');
  expect(screen.queryByText('Jan Dąbrowski')).toBeNull();
});

test('voiding a payment lowers the balance and keeps its reason', async () => {
  const { school, child } = await arrangeDue({ paidAmount: 50_00 });
  await openAccount(school, child);

  await press(PAYMENT_ROW);
  await press('Void payment');
  await enterText('Reason', 'Recorded twice');
  await press('Void payment');

  await expectText('120.00 PLN left');
  expect(await getBalance(school)).toBe(500_00);
  expect((await getAccount(school, child)).payments).toMatchObject([{ reason: 'Recorded twice' }]);
});

test("a payment's note is edited after the child has left the class", async () => {
  const { school, child } = await arrangeDue({ paidAmount: 50_00 });
  await callAsTreasurer(school, 'POST', `/children/${child.id}/deactivate`, {});
  await openAccount(school, child);

  await press(PAYMENT_ROW);
  await press('Edit note');
  await enterText('Note', 'From grandma');
  await press('Save');

  await expectText('Saved');
  expect((await getAccount(school, child)).payments).toMatchObject([
    { amount: 50_00, note: 'From grandma' },
  ]);
});

test('credit is applied to an open installment', async () => {
  const { school, child } = await arrangeDue({ paidAmount: 150_00 });
  await createDue(school, { title: 'Theatre', amounts: [35_00] });
  await openAccount(school, child);

  await press('Apply credit');
  await press('Apply credit');

  await expectText('5.00 PLN left');
});

test('a refund above the credit is refused on its field', async () => {
  const { school, child } = await arrangeDue({ paidAmount: 150_00 });
  await openAccount(school, child);

  await press('Record refund');
  await enterText('Amount', '30,01');
  await press('Record refund');

  await expectText('A refund cannot exceed the credit of 30.00 PLN.');
  expect(await getBalance(school)).toBe(650_00);
});

test('a payout lowers the balance', async () => {
  const { school, child } = await arrangeDue();
  await openAccount(school, child);

  await press('More actions');
  await press('Record payout');
  await enterText('Amount', '16,67');
  await press('Record payout');

  await expectText('-16.67 PLN');
  expect(await getBalance(school)).toBe(483_33);
});

test('a child opened from the Children list is renamed', async () => {
  await openApp((await arrangeDue()).school.treasurer, { location: '/children' });

  await press('Ola Lis');
  await press('More actions');
  await press('Rename');
  await enterText('Name', 'Aleksandra Lis');
  await press('Save');

  await expectText('Aleksandra Lis');
});

test("a rename does not overwrite another treasurer's newer one", async () => {
  const { school, child } = await arrangeDue();
  await openAccount(school, child);
  await press('More actions');
  await press('Rename');
  await callAsTreasurer(school, 'PATCH', `/children/${child.id}`, { name: 'Janek Dąbrowski' });

  await enterText('Name', 'Jan Dąb');
  await press('Save');

  await expectText(/^Someone changed this/);
  expect((await getAccount(school, child)).summary.childName).toBe('Janek Dąbrowski');
});

test('the oldest of eleven payments is in the full list', async () => {
  const { school, due, child } = await arrangeDue({ paidAmount: 7_77 });
  for (let index = 0; index < 10; index += 1) await recordPayment(school, child, due, 1_00);
  await openAccount(school, child);

  await press('All payments');

  await expectText('7.77 PLN');
});

test("a child's dues are listed on their own screen", async () => {
  const { school, child } = await arrangeDue();

  await openApp(school.treasurer, { location: `/child/${child.id}/dues` });

  await expectText('Dues · Jan Dąbrowski');
  await expectText('120.00 PLN left');
});

test('deactivating a child waives only the ticked installment', async () => {
  const { school, child } = await arrangeDue();
  await openAccount(school, child);

  await press('More actions');
  await press('Remove from class');
  await press(/Installment 2 of 2/, 'checkbox');
  await press('Remove from class');

  await expectText(/^This child has left the class/);
  expect((await getAccount(school, child)).owedAmount).toBe(60_00);
});

test('an inactive child is listed apart, and can return', async () => {
  const { school, child } = await arrangeDue();
  await callAsTreasurer(school, 'POST', `/children/${child.id}/deactivate`, {});
  await openApp(school.treasurer, { location: '/children' });
  await expectText('Ola Lis');
  expect(screen.queryByText('Jan Dąbrowski')).toBeNull();

  await press('Left 1', 'radio');
  await press('Jan Dąbrowski');
  await press('More actions');
  await press('Return to class');

  await expectText('Back in the class');
  expect((await getAccount(school, child)).summary.active).toBe(true);
});

test('a guardian is unlinked from the account', async () => {
  const { school, child } = await arrangeDue();
  await addMember(school, { children: [child] });
  await openAccount(school, child);

  await press('Piotr Dąbrowski');
  await press('Unlink Piotr Dąbrowski');
  await press('Unlink');

  await expectText('No guardian in the app');
});

test('a child added mid-year owes only the ticked dues', async () => {
  const { school } = await arrangeDue();
  await createDue(school, { title: 'Theatre', amounts: [35_00] });
  await openApp(school.treasurer, { location: '/children/add' });

  await enterText('Names', 'Nadia Sowa');
  await press('Theatre', 'checkbox');
  await press('Add to class');

  await expectText('Added 1 child');
  const children = await callAsTreasurer(school, 'GET', '/children');
  const newChild = children.find(({ name }) => name === 'Nadia Sowa');
  expect((await getAccount(school, newChild)).dues).toMatchObject([{ title: 'Theatre' }]);
});
