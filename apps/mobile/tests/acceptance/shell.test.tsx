import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getClassKey } from '@/api/query-client';

import { enterText, expectText, openApp, press, setOnline } from './support/app';
import { callApi, createClass } from './support/server';

const OFFLINE_NOTICE = 'This needs a connection. What you type stays here.';

async function editSchoolOffline() {
  const school = await createClass();
  await openApp(school.treasurer, { location: '/class-details' });
  await enterText('School', 'SP 99');
  await setOnline(false);
  return school;
}

test('an edit form says that it needs a connection before it is submitted', async () => {
  await editSchoolOffline();

  await expectText(OFFLINE_NOTICE);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('text typed offline is saved after reconnecting', async () => {
  const school = await editSchoolOffline();

  await setOnline(true);
  await press('Save');

  await expectText('Saved');
  expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
  expect(await callApi(school.treasurer, 'GET', '/classes')).toMatchObject([{ school: 'SP 99' }]);
});

test('a link to a deleted record says that it is gone', async () => {
  const school = await createClass();

  await openApp(school.treasurer, { location: `/due/${randomUUID()}` });

  await expectText('This is no longer here');
});

test('retrying after a crash replaces the cached response that caused it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const school = await createClass();
  const { services } = await openApp(school.treasurer);
  await expectText('500.00 PLN');
  await act(async () =>
    services.queryClient.setQueryData(getClassKey(school.id, 'dashboard'), { treasurer: null }),
  );

  await press('Try again');

  await expectText('500.00 PLN');
  consoleError.mockRestore();
});
