import { waitFor } from '@testing-library/react-native';

import { expectText, openApp } from './support/app';
import { arrangeFamily } from './support/more';
import { callApi, createDue } from './support/server';

/** Connecting refetches everything once; a later change can arrive by an event only. */
async function openConnectedApp(user, location) {
  const { services } = await openApp(user, { location });
  const invalidateQueries = jest.spyOn(services.queryClient, 'invalidateQueries');
  await waitFor(() => expect(invalidateQueries).toHaveBeenCalledWith({ queryKey: undefined }));
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
}

async function getMemberPath(school, member) {
  const [{ membershipId }] = await callApi(member, 'GET', '/classes');
  return `${school.path}/members/${membershipId}`;
}

test("a new due appears on a parent's open screen", async () => {
  const { school, parent } = await arrangeFamily();
  await openConnectedApp(parent, '/dues');

  await createDue(school, { title: 'Theatre' });

  await expectText('Theatre');
});

test("a promoted parent gets the treasurer's menu without restarting", async () => {
  const { school, parent } = await arrangeFamily();
  await openConnectedApp(parent, '/more');

  const memberPath = await getMemberPath(school, parent);
  await callApi(school.treasurer, 'PATCH', memberPath, { role: 'treasurer' });

  await expectText('Class settings');
});

test('a removed member returns to the class picker', async () => {
  const { school, parent } = await arrangeFamily();
  await openConnectedApp(parent, '/');

  await callApi(school.treasurer, 'DELETE', await getMemberPath(school, parent));

  await expectText('Welcome to Skarbik');
});

test('an account deleted on another phone returns this one to Sign-in', async () => {
  const { parent } = await arrangeFamily();
  await openConnectedApp(parent, '/');

  await callApi(parent, 'DELETE', '/me');

  await expectText('Your session has ended. Sign in again.');
});
