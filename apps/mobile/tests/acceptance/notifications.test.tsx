import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createTestAdapters } from './support/adapters';
import { enterText, expectText, launchApp, openApp, press } from './support/app';
import { arrangeFamily, expectResponse, getLatestNotification, setSwitch } from './support/more';
import {
  callApi,
  createClaim,
  createClass,
  createDue,
  createInvitationCode,
  getDay,
  setServerClock,
} from './support/server';

afterEach(() => setServerClock(null));

/** A parent in 3B, whose second class has a new due. */
async function arrangeDueInSecondClass() {
  const { school, parent } = await arrangeFamily();
  const secondSchool = await createClass({ names: ['Maja Dąbrowska'] });
  await callApi(secondSchool.treasurer, 'PATCH', secondSchool.path, { version: 1, label: '7A' });
  await callApi(parent, 'POST', '/invitations/accept', {
    code: await createInvitationCode(secondSchool),
    childIds: [secondSchool.children[0].id],
  });
  await createDue(secondSchool, { title: 'Theatre', amounts: [35_00] });
  return { school, parent };
}

function createAdaptersWithPermission(permission) {
  const adapters = createTestAdapters();
  adapters.push.permission = permission;
  return adapters;
}

test("AC05 a confirmed claim reaches the parent's notifications, and leads to the paid due", async () => {
  const { school, parent } = await arrangeFamily();
  await createClaim(school, parent, school.children[0], await createDue(school));
  await openApp(school.treasurer);
  await expectText('500.00 PLN');
  await press('More', 'tab');
  await press('Notifications');
  await press('Payment to confirm');
  await press('Confirm');
  await expectText('Everything is confirmed');
  await press('Back');
  await press('Back');
  await press('Home', 'tab');
  await expectText('560.00 PLN');
  screen.unmount();

  await openApp(parent, { location: '/notifications' });
  await expectText('Your payment of 60.00 PLN has arrived. Thank you!');
  await press('Payment confirmed');

  await expectText('Paid');
  await expectResponse(parent, '/notifications/unread-count', { unreadCount: 1 });
});

test('notifications are grouped by day', async () => {
  await setServerClock(`${getDay(-1)}T12:00:00Z`);
  const { school, parent } = await arrangeFamily();
  await createDue(school);
  await setServerClock(null);
  await createDue(school);
  await createDue(school);

  await openApp(parent, { location: '/notifications' });

  await expectText('3 new');
  const headings = screen.getAllByRole('heading', { name: /^(today|yesterday)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['today', 'yesterday']);
});

test('marking all as read clears every unread mark', async () => {
  const { school, parent } = await arrangeFamily();
  await createDue(school);
  await createDue(school);
  await openApp(parent, { location: '/notifications' });
  await expectText('2 new');

  await press('Mark all as read');

  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
});

test('a notification of another class switches to that class and opens the due', async () => {
  await openApp((await arrangeDueInSecondClass()).parent);
  await expectText('Class 3B');
  await press('More', 'tab');
  await press('Notifications');

  await press('New due');

  await expectText('Pay 35.00 PLN');
  await press('Back');
  await expectText('Class 7A');
});

test('a push of another class does not discard a form with unsaved input', async () => {
  const { parent, school } = await arrangeDueInSecondClass();
  const notification = await getLatestNotification(parent);
  const announcement = { id: randomUUID(), title: 'Costumes', body: 'Fairy tales' };
  await callApi(school.treasurer, 'POST', `${school.path}/announcements`, announcement);
  const { adapters } = await openApp(parent, { location: `/announcement/${announcement.id}` });
  await enterText('Write a comment', 'We have a dragon');

  await act(async () => adapters.push.tap(notification));

  await expectText('This notification is about another class. Save or close the form first.');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('We have a dragon');
});

test('a push of another class does not discard a sheet with unsaved input', async () => {
  const { parent } = await arrangeDueInSecondClass();
  const notification = await getLatestNotification(parent);
  const { adapters } = await openApp(parent, { location: '/more' });
  await press('Piotr Dąbrowski');
  await enterText('Full name', 'Piotr Lis');

  await act(async () => adapters.push.tap(notification));

  await expectText('This notification is about another class. Save or close the form first.');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Piotr Lis');
});

test('a push tapped while signed out opens its due after signing in', async () => {
  const { parent } = await arrangeDueInSecondClass();
  const adapters = createTestAdapters();
  adapters.push.tap(await getLatestNotification(parent));

  await openApp(parent, { adapters });

  await expectText('Pay 35.00 PLN');
});

test('a push that launches the app opens its due above the Dashboard', async () => {
  const { school, parent } = await arrangeFamily();
  const { adapters } = await openApp(parent);
  await expectText('Class 3B');
  screen.unmount();
  await createDue(school);
  adapters.push.tap(await getLatestNotification(parent));

  launchApp({ adapters });

  await expectText('Pay 60.00 PLN');
  await press('Back');
  await expectText('Class 3B');
});

test("a push for someone else's class opens nothing", async () => {
  const notification = await getLatestNotification((await arrangeDueInSecondClass()).parent);
  const { adapters } = await openApp((await createClass()).treasurer);
  await expectText('Class balance');

  await act(async () => adapters.push.tap(notification));

  await expectText('It was removed, or you do not have access to it.');
});

test("accepting the reason asks the system, and registers the device's token", async () => {
  const adapters = createAdaptersWithPermission('requestable');
  const { services } = await openApp((await arrangeFamily()).parent, { adapters });
  const responses = [];
  services.api.use({
    onResponse: ({ schemaPath, response }) => void responses.push([schemaPath, response.status]),
  });
  await expectText('Turn on notifications?');

  await press('Continue');

  await waitFor(() => expect(responses).toContainEqual(['/me/push-token', 204]));
});

test('after "Not now", More still offers to turn notifications on', async () => {
  const adapters = createAdaptersWithPermission('requestable');
  await openApp((await arrangeFamily()).parent, { adapters });
  await press('Not now');
  await press('More', 'tab');

  await press('Turn on notifications');

  expect(adapters.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('denied notifications show a banner in More that opens the system settings', async () => {
  const adapters = createAdaptersWithPermission('denied');
  await openApp((await arrangeFamily()).parent, { adapters, location: '/more' });

  await press('Open phone settings');

  expect(adapters.push.openSettings).toHaveBeenCalledTimes(1);
});

test('turning on mail for a group is saved', async () => {
  const { parent } = await arrangeFamily();
  await openApp(parent, { location: '/notification-settings' });

  await setSwitch('Board', true);

  await waitFor(async () =>
    expect(await callApi(parent, 'GET', '/me/notification-preferences')).toContainEqual({
      group: 'board',
      push: true,
      mail: true,
    }),
  );
});
