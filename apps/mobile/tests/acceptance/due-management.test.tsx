import { screen } from '@testing-library/react-native';

import { enterText, expectText, openApp, press } from './support/app';
import { arrangeDue, callAsTreasurer, createTrip, getAccount, getDue } from './support/ledger';
import { addMember, callApi, createClass, createDue, getBalance, getDay } from './support/server';

function openDue(school, due) {
  return openApp(school.treasurer, { location: `/due/${due.id}` });
}

async function chooseFromMenu(action) {
  await press('More actions');
  await press(action);
}

test('a paid row shows the payment method', async () => {
  const { school, due } = await arrangeDue({ paidAmount: 120_00 });

  await openDue(school, due);

  await expectText('120.00 PLN · transfer');
});

test('a removed child can be added to the due again', async () => {
  const { school, due, child } = await arrangeDue();
  await callAsTreasurer(school, 'POST', `/dues/${due.id}/participants/${child.id}/remove`, {});
  await openDue(school, due);

  await chooseFromMenu('Add participants');
  await press('Jan Dąbrowski', 'checkbox');
  await press('Add to due');

  await expectText('All 3');
});

test('removing a child who paid names the money, and lists it under "To refund"', async () => {
  const { school, due, child } = await arrangeDue({ paidAmount: 80_00 });
  await openDue(school, due);

  await press('Jan Dąbrowski');
  await press('Remove from due');
  await expectText(/80.00 PLN will be listed under “To refund”/);
  await press('Remove from due');

  await expectText('All 2');
  expect((await getAccount(school, child)).summary).toMatchObject({
    credit: 80_00,
    toRefund: true,
  });
});

test('removing a child with a scheduled handover asks again and names its amount', async () => {
  const { school, due, child } = await arrangeDue();
  await callAsTreasurer(school, 'POST', '/handovers', {
    giverName: 'Maria Dąbrowska',
    date: getDay(1),
    payments: [{ childId: child.id, installmentIds: [due.installments[0].id], amount: 60_00 }],
  });
  await openDue(school, due);

  await press('Jan Dąbrowski');
  await press('Remove from due');
  await press('Remove from due');
  await expectText(/Payments for this child total 60.00/);
  await press('Remove from due');

  await expectText('All 2');
});

test('a private amount lowers what one child owes', async () => {
  const { school, due } = await arrangeDue();
  await openDue(school, due);

  await press('Ola Lis');
  await press('Private amount');
  await enterText('Amount for this child', '45');
  await press('Save');

  await expectText('45.00 PLN left · reduced');
});

test('credit from another due is applied from the participant sheet', async () => {
  const { school } = await arrangeDue({ paidAmount: 150_00 });
  await openDue(school, await createDue(school, { title: 'Theatre', amounts: [35_00] }));

  await press('Jan Dąbrowski');
  await press('Apply credit');
  await expectText(/30.00 PLN will be applied/);
  await press('Apply credit');

  await expectText('5.00 PLN left');
  expect(await getBalance(school)).toBe(650_00);
});

test('lowering a paid due shows the effect first, and keeps its installment ids', async () => {
  const { school, due } = await arrangeDue({ paidAmount: 120_00 });
  await openDue(school, due);

  await chooseFromMenu('Edit');
  await enterText('Amount per child', '100');
  await press('Save');
  await expectText('20.00 PLN of credit');
  expect((await getDue(school, due)).amountPerChild).toBe(120_00);
  await press('Save changes');

  await expectText('Saved');
  expect((await getDue(school, due)).installments).toMatchObject([
    { id: due.installments[0].id, amount: 50_00 },
    { id: due.installments[1].id, amount: 50_00 },
  ]);
});

test('an edit of a stale version loads the current one, which can then be saved', async () => {
  const { school, due } = await arrangeDue();
  await openDue(school, due);
  await chooseFromMenu('Edit');
  await enterText('Amount per child', '100');
  const { version } = await getDue(school, due);
  await callAsTreasurer(school, 'PUT', `/dues/${due.id}`, { ...due, title: 'Camp', version });

  await press('Save');
  await press('Load current version');
  await screen.findByDisplayValue('Camp');
  await enterText('Amount per child', '90');
  await press('Save');

  await expectText('Saved');
  expect(await getDue(school, due)).toMatchObject({ title: 'Camp', amountPerChild: 90_00 });
});

test('a new due is linked to the chosen event', async () => {
  const school = await createClass();
  await createTrip(school);
  await openApp(school.treasurer, { location: '/due/new' });

  await enterText('Title', 'Tickets');
  await enterText('Amount per child', '30');
  await press(/^Event:/);
  await press('Zoo');
  await press('Create due');
  await press('Tickets');

  await expectText('Linked event');
});

test('an event linked in the editor is shown to a parent', async () => {
  const { school, due, child } = await arrangeDue();
  const parent = await addMember(school, { children: [child] });
  await createTrip(school);
  await openDue(school, due);
  await chooseFromMenu('Edit');
  await press(/^Event:/);
  await press('Zoo');
  await press('Save');
  await expectText('Saved');
  screen.unmount();

  await openApp(parent, { location: `/due/${due.id}` });

  await expectText('Zoo');
});

test('a closed due says so and offers no reminder until it is reopened', async () => {
  const { school, due } = await arrangeDue();
  await openDue(school, due);

  await chooseFromMenu('Close due');
  await expectText(/the unpaid 360.00 PLN is no longer owed/);
  await press('Close due');
  await expectText('Due closed');
  await expectText(/^This due is closed/);
  expect(screen.queryByText('Remind')).toBeNull();

  await chooseFromMenu('Reopen due');
  await expectText('Remind');
});

test('a due without payments is deleted', async () => {
  const { school, due } = await arrangeDue();
  await openDue(school, due);

  await chooseFromMenu('Delete due');
  await press('Delete due');

  await expectText('Due deleted');
  expect((await callAsTreasurer(school, 'GET', '/dues')).results).toEqual([]);
});

test('deleting a due with payments offers to close it instead', async () => {
  const { school, due } = await arrangeDue({ paidAmount: 60_00 });
  await openDue(school, due);

  await chooseFromMenu('Delete due');
  await press('Close due');

  await expectText('Due closed');
  expect((await getDue(school, due)).status).toBe('closed');
});

test('"Remind" notifies the family that owes', async () => {
  const { school, due, child } = await arrangeDue();
  const parent = await addMember(school, { children: [child] });
  await openDue(school, due);

  await press('Remind');
  await press('Send reminder');

  await expectText('Reminded 1 person');
  expect((await callApi(parent, 'GET', '/notifications')).results[0].kind).toBe('payment_reminder');
});
