import { screen, waitFor } from '@testing-library/react-native';

import { expectText, openApp, pickDate, press } from './support/app';
import { getAccount } from './support/ledger';
import {
  addMember,
  callApi,
  createClass,
  createDue,
  getBalance,
  getDay,
  recordPayment,
} from './support/server';

async function createClassWithPayment(amount = 60_00) {
  const school = await createClass();
  const due = await createDue(school);
  await recordPayment(school, school.children[0], due, amount);
  return { ...school, due };
}

test('the summary gives the balance and the spending as text', async () => {
  const school = await createClassWithPayment();
  const expense = { title: 'Coach', amount: 200_00, date: getDay(0), category: 'trip' };
  await callApi(school.treasurer, 'POST', `${school.path}/expenses`, expense);

  await openApp(school.treasurer, { location: '/reports' });

  expect(await screen.findByLabelText(/^Opening: 500.00.PLN;.*: 360.00.PLN$/)).toBeOnTheScreen();
  await expectText('100%');
});

test("a parent opens the class report, and is offered none of the treasurer's tools", async () => {
  const school = await createClassWithPayment();
  await callApi(school.treasurer, 'PATCH', school.path, { version: 1, parentsSeeExpenses: true });
  await openApp(await addMember(school, { children: [school.children[0]] }), {
    location: '/reports',
  });

  await press('Class report (PDF)');
  expect(screen.queryByText(/Who has paid|Export to Excel/)).toBeNull();
  await press('Open report');

  expect(await screen.findByLabelText('PDF document')).toBeOnTheScreen();
});

test('a report period cannot end before it starts', async () => {
  await openApp((await createClass()).treasurer, { location: '/reports' });
  await press('Class report (PDF)');

  await pickDate('From', getDay(-1));
  await pickDate('To', getDay(-2));

  await expectText('The period cannot end before it starts.');
});

test('the ledger is shared as a workbook', async () => {
  const { adapters } = await openApp((await createClass()).treasurer, { location: '/reports' });

  await press(/Export to Excel/);

  await waitFor(() => expect(adapters.media.shareFile).toHaveBeenCalled());
  expect(adapters.media.shareFile.mock.calls[0][0].name).toMatch(/3B.*\.xlsx$/);
});

test('the overview narrows to the children who owe', async () => {
  await openApp((await createClassWithPayment()).treasurer, { location: '/reports' });
  await press(/Who has paid/);

  await press('Owing 2', 'radio');

  expect(screen.getAllByLabelText(/^Trip: Open, 60.00/)).toHaveLength(2);
  expect(screen.queryByText('Jan Dąbrowski')).toBeNull();
});

test('the overview shows the dues of its second page', async () => {
  const school = await createClass();
  for (let number = 1; number <= 41; number++) await createDue(school, { title: `Trip ${number}` });

  await openApp(school.treasurer, { location: '/reports/overview' });

  await expectText('Trip 41');
});

test("the next year raises the label and waives a leaving child's debt", async () => {
  const school = await createClassWithPayment();
  await openApp(school.treasurer, { location: '/school-year' });

  await press(/Ola Lis/, 'checkbox');
  await press(/Waive 60.00/, 'checkbox');
  await press('Start 2027/28');
  await press(/^Start the year$/);

  await expectText('2027/28 has started');
  expect(await callApi(school.treasurer, 'GET', '/classes')).toMatchObject([{ label: '4B' }]);
  expect((await getAccount(school, school.children[1])).owedAmount).toBe(0);
  expect((await getAccount(school, school.children[2])).owedAmount).toBe(60_00);
});

test('the next year warns while the current one is still running', async () => {
  const school = await createClass();
  const path = `${school.path}/school-years/next`;
  const { version } = await callApi(school.treasurer, 'GET', path);
  await callApi(school.treasurer, 'POST', path, { version, label: '4B' });

  await openApp(school.treasurer, { location: '/school-year' });

  await expectText(/^The year 2027\/28 has not ended yet/);
});

test('the settlement warns that its equal shares ignore arrears', async () => {
  const school = await createClassWithPayment();

  await openApp(school.treasurer, { location: '/school-year/settlement' });

  await expectText(/^Open dues still lack 120.00/);
});

test("a past year's closed dues stay readable", async () => {
  const school = await createClassWithPayment();
  const path = `${school.path}/school-years/next`;
  const { version } = await callApi(school.treasurer, 'GET', path);
  const body = { version, label: '4B', closedDueIds: [school.due.id] };
  await callApi(school.treasurer, 'POST', path, body);
  await openApp(school.treasurer, { location: '/reports' });

  await press('2026/27 · 3B', 'radio');
  await press('Closed dues');

  await expectText('1/3 paid');
});

test('the settlement refunds credit and brings the balance to zero', async () => {
  const school = await createClassWithPayment(70_00);
  await openApp(school.treasurer, { location: '/school-year' });
  await press(/Is the class ending/);
  await expectText('Includes 10.00 PLN of credit');

  await press(/^Record payouts · 570.00/);
  await press(/^Record$/);

  await expectText('The balance is zero');
  expect(await getBalance(school)).toBe(0);
});
