import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { enterText, expectText, openApp, press, setOnline, signIn } from './support/app';
import { attachFiles, fillExpenseForm } from './support/expenses';
import { createPdf } from './support/media';
import {
  buildExpense,
  listAll,
  openAppWithProxy,
  readStorage,
  restartApp,
  waitUntilCached,
  waitUntilSent,
} from './support/offline';
import { decodeRenderedQr } from './support/qr';
import {
  addMember,
  BANK_ACCOUNT,
  callApi,
  createClass,
  createDue,
  createUser,
  getBalance,
  getDay,
} from './support/server';

/** The board is the last list to be prefetched. */
async function openOffline(user) {
  const app = await openAppWithProxy(user);
  await waitUntilCached('announcements');
  await setOnline(false);
  return app;
}

async function enterDue(title) {
  await press('Dues', 'tab');
  await press('New due');
  await enterText('Title', title);
  await enterText('Amount per child', '60');
  await press('Create due');
}

async function enterPaymentForPendingDue(title) {
  await press(new RegExp(title));
  await press('Record payment');
  await press(/^Child/);
  await press('Ola Lis');
  await press('Save payment');
  await expectText('Payment: Ola Lis');
}

/** Leaves a refused due, a payment that needs it, and an unrelated expense that was sent. */
async function arrangeRefusedDue() {
  const school = await createClass();
  const { services, proxy } = await openOffline(school.treasurer);
  await enterDue('Zoo');
  await enterPaymentForPendingDue('Zoo');
  await services.queue.submit(buildExpense(school, 'Paint'));
  const faults = ['refused'];
  proxy.chooseFault = ({ method }) => (method === 'POST' ? faults.shift() : undefined);
  await setOnline(true);
  await waitFor(() => expect(services.queue.store.getState().records).toHaveLength(2));
  await press('1 entry could not be sent');
  return { school, services };
}

test('AC12 an offline expense is pending, outlives a restart, and syncs on reconnecting', async () => {
  const school = await createClass();
  const { adapters } = await openOffline(school.treasurer);
  await fillExpenseForm('80.00');
  await attachFiles(adapters, 'Take a photo');
  await press('Save expense');
  await expectText('Pending');

  const { services } = restartApp(adapters);
  await press('Expenses', 'tab');
  await expectText('Pending');
  await expectText('500.00 PLN');
  await setOnline(true);
  await waitUntilSent(services);

  await expectText('420.00 PLN');
  expect(screen.queryByText('Pending')).toBeNull();
  expect(await listAll(school, 'expenses')).toMatchObject([
    { amount: 80_00, attachments: [{ name: 'receipt.jpg' }] },
  ]);
});

describe('the queue', () => {
  test('a record whose file is missing fails by its name and does not block the next', async () => {
    const school = await createClass();
    const { services, adapters } = await openOffline(school.treasurer);
    await fillExpenseForm('80.00');
    await attachFiles(adapters, 'Take a photo');
    await press('Save expense');
    await expectText('Pending');
    await services.queue.submit(buildExpense(school, 'Glue'));
    adapters.media.contents.clear();

    await setOnline(true);

    await expectText(/“receipt.jpg” is no longer on this phone/);
    await waitFor(() => expect(services.queue.store.getState().records).toHaveLength(1));
    expect(await listAll(school, 'expenses')).toMatchObject([{ title: 'Glue' }]);
  });

  test('a payment against a due that is still queued arrives after it', async () => {
    const school = await createClass();
    const { services } = await openOffline(school.treasurer);
    await enterDue('Zoo');
    await enterPaymentForPendingDue('Zoo');
    await expectText('2 entries are waiting to be sent');

    await setOnline(true);
    await waitUntilSent(services);

    await expectText('1/3 paid');
    expect(await getBalance(school)).toBe(560_00);
  });

  test('a payment waits for its refused due, and an unrelated record goes on', async () => {
    const { school } = await arrangeRefusedDue();

    await expectText('Injected status 400');
    await expectText('It will be sent once you fix the entry it depends on.');
    expect(await getBalance(school)).toBe(490_00);
  });

  test('editing a refused due sends it, and then its payment', async () => {
    const { school, services } = await arrangeRefusedDue();

    await press(/Not sent/);
    await press('Edit and send');
    await screen.findByDisplayValue('Zoo');
    await enterText('Title', 'Zoo trip');
    await press('Create due');
    await waitUntilSent(services);

    expect(await listAll(school, 'dues')).toMatchObject([{ title: 'Zoo trip' }]);
    expect(await getBalance(school)).toBe(550_00);
  });

  test('retrying a refused due empties the list', async () => {
    await arrangeRefusedDue();

    await press(/Not sent/);
    await press('Try again');

    await expectText('Everything is sent');
  });

  test('a discarded record is never sent', async () => {
    const school = await createClass();
    const { services } = await openOffline(school.treasurer);
    await enterDue('Zoo');

    await press(/Zoo/);
    await press('Discard');
    await press('Discard entry');
    await waitUntilSent(services);
    await setOnline(true);

    expect(await listAll(school, 'dues')).toEqual([]);
  });

  test('a refusal while online stays in the open form', async () => {
    const school = await createClass();
    const { services, proxy } = await openAppWithProxy(school.treasurer);
    await expectText('500.00 PLN');
    proxy.chooseFault = ({ method }) => (method === 'POST' ? 'refused' : undefined);

    await enterDue('Zoo');

    await expectText('Injected status 400');
    expect(screen.getByDisplayValue('Zoo')).toBeOnTheScreen();
    expect(services.queue.store.getState().records).toEqual([]);
  });

  test('three expenses, a lost response and an expired token end as exactly three', async () => {
    const school = await createClass();
    const { adapters, services, proxy } = await openOffline(school.treasurer);
    for (const title of ['A', 'B', 'C']) await services.queue.submit(buildExpense(school, title));
    proxy.chooseFault = ({ method }) => (method === 'POST' ? 'dropResponse' : undefined);
    await setOnline(true);
    await waitFor(() => expect(proxy.acceptedKeys.size).toBe(1));

    await callApi(services.session.getState().session, 'POST', '/auth/logout');
    proxy.chooseFault = () => undefined;
    await expectText('Your session has ended. Sign in again.');
    await signIn(adapters, school.treasurer);

    await expectText('470.00 PLN');
    expect(await listAll(school, 'expenses')).toHaveLength(3);
  });
});

describe('the cache', () => {
  test('after a cold start with no network a parent sees the QR and can claim once', async () => {
    const school = await createClass();
    const parent = await addMember(school, { children: [school.children[0]] });
    await createDue(school);
    const { adapters } = await openOffline(parent);

    restartApp(adapters);
    await expectText(/^No connection. Data from today, \d\d:\d\d$/);
    await press('Dues', 'tab');
    await press('Pay 60.00 PLN');
    await screen.findByLabelText('Transfer QR code');
    expect(decodeRenderedQr()).toBe(`|PL|${BANK_ACCOUNT}|006000|Anna Nowak|D1 Jan|||`);
    await press(/^I've paid/);
    await press('Yes, tell the treasurer');

    await expectText('Payment report');
    expect(screen.queryByText('Pay 60.00 PLN')).toBeNull();
  });

  test('a warm cache shows the Dashboard and every tab before any request returns', async () => {
    const school = await createClass();
    const post = (path, body) => callApi(school.treasurer, 'POST', `${school.path}/${path}`, body);
    await createDue(school, { title: 'Theatre' });
    await post('expenses', buildExpense(school, 'Paint').body);
    await post('announcements', { title: 'Welcome', body: 'Hello' });
    const times = { start: `${getDay(0)}T10:00:00Z`, end: `${getDay(1)}T10:00:00Z` };
    await post('events', { title: 'Open day', type: 'other', ...times });
    const { adapters, proxy } = await openAppWithProxy(school.treasurer);
    await waitUntilCached('announcements');
    proxy.chooseFault = () => 'stall';

    restartApp(adapters);

    await expectText('490.00 PLN');
    const titles = { Dues: 'Theatre', Expenses: 'Paint', Calendar: 'Open day', Board: 'Welcome' };
    for (const [tab, title] of Object.entries(titles)) {
      await press(tab, 'tab');
      await expectText(title);
    }
  });

  test('losing access to expenses removes them from the phone', async () => {
    const school = await createClass();
    const setVisibility = (version, parentsSeeExpenses) =>
      callApi(school.treasurer, 'PATCH', school.path, { version, parentsSeeExpenses });
    await setVisibility(1, true);
    await callApi(
      school.treasurer,
      'POST',
      `${school.path}/expenses`,
      buildExpense(school, 'Paint').body,
    );
    const { adapters } = await openApp(await addMember(school, { children: [school.children[0]] }));
    await waitUntilCached('expenses');

    await setVisibility(2, false);
    restartApp(adapters);

    await waitFor(async () => expect(await readStorage()).not.toMatch(/Paint|49000/));
  });

  test('leaving a class removes it from the phone', async () => {
    const school = await createClass();
    const parent = await addMember(school, { children: [school.children[0]] });
    const { adapters } = await openApp(parent);
    await waitUntilCached('announcements');

    await callApi(parent, 'POST', `${school.path}/leave`);
    restartApp(adapters);

    await waitFor(async () => expect(await readStorage()).not.toContain(school.id));
  });
});

describe('users of one phone', () => {
  test('sign-out warns about unsent records, then purges with the server stalled', async () => {
    const school = await createClass();
    const { adapters, services, proxy } = await openOffline(school.treasurer);
    const file = await adapters.media.writeFile(createPdf().bytes, createPdf());
    await services.queue.submit(buildExpense(school, 'Paint', [file]));
    proxy.chooseFault = () => 'stall';

    await press('More', 'tab');
    await press('Sign out');
    await expectText('1 unsent entry will be deleted from this phone for good.');
    await press('Sign out');

    await expectText('Sign in with Google');
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(school.treasurer.user.id);
    expect(adapters.media.contents.size).toBe(0);
  });

  test("a second user neither sees nor sends the first one's data", async () => {
    const school = await createClass();
    const { adapters, services, proxy } = await openOffline(school.treasurer);
    await services.queue.submit(buildExpense(school, 'Paint'));
    await callApi(services.session.getState().session, 'POST', '/auth/logout');
    await setOnline(true);
    await expectText('Your session has ended. Sign in again.');

    await signIn(adapters, await createUser('Piotr Lis'));

    await expectText('Create class');
    expect(screen.queryByText(/3B|Paint|500.00/)).toBeNull();
    expect(services.queue.store.getState().records).toEqual([]);
    expect(await readStorage()).not.toContain(BANK_ACCOUNT);
    expect(proxy.acceptedKeys.size).toBe(0);
  });
});
