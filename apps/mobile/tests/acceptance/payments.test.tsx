import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { getClassKey } from '@/api/query-client';

import { enterText, expectText, openApp, press } from './support/app';
import { decodeRenderedQr } from './support/qr';
import {
  addMember,
  BANK_ACCOUNT,
  callApi,
  createClaim,
  createClass,
  createDue,
  getBalance,
} from './support/server';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function arrangeParent({ childCount = 1 } = {}) {
  const school = await createClass();
  const parent = await addMember(school, { children: school.children.slice(0, childCount) });
  const due = await createDue(school, { title: 'Trip', amounts: [60_00] });
  return { school, parent, due };
}

async function arrangeClaim() {
  const { school, parent, due } = await arrangeParent();
  await createClaim(school, parent, school.children[0], due);
  return { school, parent, due };
}

test('AC04 two dues in the basket give one QR with their sum and a combined title', async () => {
  const { school, parent } = await arrangeParent();
  await createDue(school, { title: 'Theatre', amounts: [35_00] });
  await openApp(parent);
  await press('Trip');
  await press('Pay 60.00 PLN');

  await press('Theatre', 'checkbox');

  await expectText('95.00 PLN');
  expect(decodeRenderedQr()).toBe(`|PL|${BANK_ACCOUNT}|009500|Anna Nowak|D1, D2 Jan|||`);
});

test('AC05 confirming a claim pays the installment, raises the balance and notifies', async () => {
  const { school, parent } = await arrangeParent();
  await openApp(parent);
  await press('Pay');
  await press(/^I've paid/);
  await press('Yes, tell the treasurer');
  await expectText('Your payment is waiting for the treasurer.');
  screen.unmount();

  await openApp(school.treasurer);
  await expectText('500.00 PLN');
  await press('1 payment to confirm');
  await press('Confirm');
  await expectText('Everything is confirmed');
  await press('Back');
  await expectText('560.00 PLN');
  screen.unmount();

  await openApp(parent);
  await press('Dues', 'tab');
  await expectText('Paid');
  const notifications = await callApi(parent, 'GET', '/notifications');
  expect(notifications.results[0].kind).toBe('claim_confirmed');
});

test('one tap from the Dashboard shows a QR for everything that twins owe', async () => {
  await openApp((await arrangeParent({ childCount: 2 })).parent);

  await press('Pay');

  await screen.findByLabelText('Transfer QR code');
  expect(decodeRenderedQr()).toBe(`|PL|${BANK_ACCOUNT}|012000|Anna Nowak|D1 Jan Ola|||`);
});

test('a basket of four items is collapsed, and changed in a sheet', async () => {
  const { school, parent } = await arrangeParent({ childCount: 2 });
  await createDue(school, { title: 'Theatre', amounts: [35_00] });
  await openApp(parent, { location: '/pay' });

  await press(/4 of 4 selected/);
  await press('Select none');
  await press('Theatre', 'checkbox');
  await press('Done · 35.00 PLN');

  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(decodeRenderedQr()).toBe(`|PL|${BANK_ACCOUNT}|003500|Anna Nowak|D2 Ola|||`);
});

test.each([
  ['Copy amount', '60,00'],
  ['Copy account number', BANK_ACCOUNT],
  ['Copy title', 'D1 Jan'],
])('"%s" copies %s', async (label, expectedText) => {
  await openApp((await arrangeParent()).parent);
  await press('Pay');

  await press(new RegExp(label));

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test('a rejected claim shows its reason to the parent', async () => {
  const { school, parent, due } = await arrangeClaim();
  await openApp(school.treasurer, { location: '/claims' });
  await press('Reject');
  await enterText('Reason', 'Nothing arrived');
  await press('Reject report');
  await expectText('Everything is confirmed');
  screen.unmount();

  await openApp(parent, { location: `/due/${due.id}` });

  await expectText(/Nothing arrived/);
});

test('a claim is confirmed with the amount that the bank shows', async () => {
  const { school } = await arrangeClaim();
  await openApp(school.treasurer, { location: '/claims' });

  await press('Other amount or date');
  await enterText('Jan Dąbrowski', '45,50');
  await press('Confirm payment');

  await expectText('Everything is confirmed');
  expect(await getBalance(school)).toBe(545_50);
});

test('a withdrawn claim can be paid again', async () => {
  const { parent, due } = await arrangeClaim();
  await openApp(parent, { location: `/due/${due.id}` });

  await press('Withdraw');
  await press('Withdraw report');

  await expectText('Pay 60.00 PLN');
});

test('a treasurer records a partial payment for one child', async () => {
  const { school, due } = await arrangeParent();
  await openApp(school.treasurer, { location: `/due/${due.id}` });

  await press('Ola Lis');
  await press('Record payment');
  await enterText('Amount', '20');
  await press('Save payment');
  await expectText('Payment recorded');

  expect(await getBalance(school)).toBe(520_00);
});

test('the payment form starts from current debts when the cached ones are outdated', async () => {
  const school = await createClass();
  const due = await createDue(school);
  const { services } = await openApp(school.treasurer, { location: `/due/${due.id}` });
  const queryKey = getClassKey(school.id, 'unpaid-installments');
  await waitFor(() => expect(services.queryClient.getQueryData(queryKey)).toHaveLength(1));
  await press('Ola Lis');
  services.queryClient.setQueryData(queryKey, []);
  await services.queryClient.invalidateQueries({ queryKey, refetchType: 'none' });

  await press('Record payment');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('60.00');
});

test('a treasurer records many payments at once, leaving out an open claim', async () => {
  const { school, due } = await arrangeClaim();
  await openApp(school.treasurer, { location: `/due/${due.id}` });

  await press('Record payment');
  await expectText(/1 payment is already reported/);
  await press('Select all');
  await press('Save payments · 120.00 PLN');
  await expectText('2 payments recorded');

  expect(await getBalance(school)).toBe(620_00);
});

test('the payment form leads to recording one due for many children', async () => {
  const { school } = await arrangeParent();
  await createDue(school, { title: 'Theatre', amounts: [35_00] });
  await openApp(school.treasurer, { location: '/payment/new' });

  await press(/Many children at once/);
  await press(/Theatre/);
  await press('Select all');
  await press('Save payments · 105.00 PLN');
  await expectText('3 payments recorded');

  expect(await getBalance(school)).toBe(605_00);
});

test.each(['/payment/new', '/handover/new'])(
  '%s asks for children first in a class without any',
  async (location) => {
    const school = await createClass({ names: [] });
    await openApp(school.treasurer, { location });

    await press('Add children');

    expect(await screen.findByRole('button', { name: 'Add to class' })).toBeOnTheScreen();
  },
);
