import { enterText, expectText, openApp, press } from './support/app';
import { arrangeFamily, expectResponse } from './support/more';
import { callApi, createClass, createUser, getBalance } from './support/server';

async function confirmDeletion() {
  await press('Delete my account');
  await press('Delete for good');
  await expectText('Sign in with Google');
}

test('a user with no class deletes their account from the class picker', async () => {
  const user = await createUser('Karol Wiśniewski');
  await openApp(user);
  await expectText('Welcome to Skarbik');

  await press('More actions');
  await press('Delete account');
  await confirmDeletion();

  await expect(callApi(user, 'GET', '/me')).rejects.toThrow('401');
});

test('the last treasurer names a successor, who keeps the balance', async () => {
  const { school, parent } = await arrangeFamily();
  await openApp(school.treasurer, { location: '/more' });
  await press('Delete account');

  await press('Name a successor');
  await press('Piotr Dąbrowski');
  await press('Change role');
  await confirmDeletion();

  expect(await getBalance({ ...school, treasurer: parent })).toBe(500_00);
});

test('the last treasurer deletes the class, then the account', async () => {
  const { treasurer } = await createClass();
  await openApp(treasurer, { location: '/more' });
  await press('Delete account');

  await press('Delete class');
  await enterText('Type 3B to confirm', '3B');
  await press('Delete class for good');
  await confirmDeletion();

  await expect(callApi(treasurer, 'GET', '/me')).rejects.toThrow('401');
});

test('a changed name is shown and saved', async () => {
  const { parent } = await arrangeFamily();
  await openApp(parent, { location: '/more' });

  await press('Piotr Dąbrowski');
  await enterText('Full name', 'Piotr Lis');
  await press('Save');

  await expectText('Piotr Lis');
  await expectResponse(parent, '/me', { displayName: 'Piotr Lis' });
});

test('a language applies at once, and is saved for push and mail', async () => {
  const { parent } = await arrangeFamily();
  await openApp(parent, { location: '/more' });

  await press('Language');
  await press('Polski', 'radio');

  await expectText('Więcej');
  await expectResponse(parent, '/me', { language: 'pl' });
});

test("a theme applies to the system's dialogs too", async () => {
  const { adapters } = await openApp((await arrangeFamily()).parent, { location: '/more' });

  await press('Theme');
  await press('Dark', 'radio');

  expect(adapters.setColorScheme).toHaveBeenLastCalledWith('dark');
});
