import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText, expectText, launchApp, openApp, press, signIn } from './support/app';
import {
  addMember,
  BANK_ACCOUNT,
  callApi,
  createClass,
  createDue,
  createInvitationCode,
  createUser,
  getDay,
  setServerClock,
} from './support/server';

afterEach(() => setServerClock(null));

async function fillClassForm(values = {}) {
  await press('Create class');
  const defaults = { School: 'SP 12', Class: '3B', 'Bank account': `PL ${BANK_ACCOUNT}` };
  for (const [label, text] of Object.entries({ ...defaults, ...values })) {
    await enterText(label, text);
  }
}

test('AC01 a new class with a starting budget of 500.00 shows that balance', async () => {
  await openApp(await createUser('Anna Nowak'));

  await fillClassForm({ 'Starting budget': '500.00' });
  await press('Create class');

  await expectText('Class balance');
  await expectText('500.00 PLN');
});

test('AC10 an expired invite code shows "Invite no longer valid"', async () => {
  const code = await createInvitationCode(await createClass());
  await setServerClock(`${getDay(15)}T12:00:00Z`);
  await openApp(await createUser('Ewa Kowalska'));

  await press('Join with code');
  await enterText('Invite code', code);
  await press('Continue');

  await expectText('Invite no longer valid');
  await expectText(/ask the treasurer for a new one/);
});

test('names beyond the twentieth carry over, and are added in one tap', async () => {
  await openApp(await createUser('Anna Nowak'));
  const names = Array.from({ length: 28 }, (_, index) => `${index + 1}. Child Number${index}`);

  await fillClassForm({ Names: names.join('\n') });
  await press('Create class');
  await press('Add to class');
  await press('Add the children');

  await expectText('28 children');
});

test("the server's error is shown on its field, and the form keeps its input", async () => {
  await openApp(await createUser('Anna Nowak'));

  await fillClassForm({ 'School year': '2026/29' });
  await press('Create class');

  await expectText('Enter the school year like 2026/27.');
  expect(screen.getByLabelText('School')).toHaveDisplayValue('SP 12');
});

test('leaving a form with unsaved input asks first', async () => {
  await openApp(await createUser('Anna Nowak'));
  await fillClassForm();

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('School')).toHaveDisplayValue('SP 12');
});

test("an invitation link opened while signed out leads to the child's dues", async () => {
  const school = await createClass();
  await createDue(school, { amounts: [35_00] });
  const location = `/join?code=${(await createInvitationCode(school)).toLowerCase()}`;
  await openApp(await createUser('Ewa Kowalska'), { location });

  await press('Zofia Kowalska', 'checkbox');
  await press('Join class');

  await expectText('To pay · Zofia');
  await expectText('35.00 PLN');
});

test('an invitation link launches a signed-in app at the invited class', async () => {
  const location = `/join?code=${await createInvitationCode(await createClass())}`;
  const { adapters } = await openApp(await createUser('Ewa Kowalska'));
  await expectText('Welcome to Skarbik');
  screen.unmount();

  launchApp({ adapters, location });

  await expectText('Your role: Parent');
});

test('a user without a name gives one, and then reaches the invitation', async () => {
  const location = `/join?code=${await createInvitationCode(await createClass())}`;
  await openApp(await createUser(''), { location });

  await enterText('Full name', 'Ewa Kowalska');
  await press('Continue');

  await expectText('Your role: Parent');
});

test('a second invitation link replaces the one on screen', async () => {
  const location = `/join?code=${await createInvitationCode(await createClass())}`;
  const code = await createInvitationCode(await createClass(), 'teacher');
  await openApp(await createUser('Ewa Kowalska'), { location });
  await expectText('Your role: Parent');

  await act(async () => router.navigate(`/join?code=${code}`));

  await expectText('Your role: Teacher');
});

test('a treasurer approves the second guardian of a child', async () => {
  const school = await createClass();
  await addMember(school, { children: [school.children[0]] });
  const secondGuardian = await addMember(school, { children: [school.children[0]] });
  await openApp(school.treasurer);

  await press('1 access request');
  await press('Approve');

  await expectText('Guardian linked');
  const [schoolClass] = await callApi(secondGuardian, 'GET', '/classes');
  expect(schoolClass.ownChildren.map((child) => child.name)).toEqual(['Jan Dąbrowski']);
});

test('a shared invitation has its code and link', async () => {
  const { adapters } = await openApp((await createClass()).treasurer);

  await press('Invite the parents');
  await press('Create code');
  await press('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/code: (\w{4})-(\w{4})\nskarbik:\/\/join\?code=\1\2$/),
  );
});

test('the first steps lead to a code that already exists, without the form', async () => {
  const school = await createClass();
  await createInvitationCode(school);
  await openApp(school.treasurer);

  await press('Invite the parents');

  await expectText('Share');
  expect(screen.queryByText('Create code')).toBeNull();
});

test('the first steps of an empty class open the form for names', async () => {
  await openApp((await createClass({ names: [] })).treasurer);

  await press('Add the children');

  expect(await screen.findByLabelText('Names')).toBeOnTheScreen();
});

test('a teacher has no money tabs', async () => {
  await openApp(await addMember(await createClass(), { role: 'teacher' }));

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Home',
    'Calendar',
    'Board',
    'More',
  ]);
});

test('a link to Dues leads a teacher to the Dashboard', async () => {
  await openApp(await addMember(await createClass(), { role: 'teacher' }), { location: '/dues' });

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { adapters } = await openApp((await createClass()).treasurer);
  await expectText('Class balance');

  screen.unmount();
  launchApp({ adapters });

  await expectText('Class balance');
});

test('a refused token returns to Sign-in', async () => {
  const { services } = await openApp((await createClass()).treasurer);
  await expectText('Class balance');
  await callApi(services.session.getState().session, 'POST', '/auth/logout');

  await press('Dues', 'tab');

  await expectText('Your session has ended. Sign in again.');
});

test('after signing out, the next user sees nothing of the first', async () => {
  const { adapters } = await openApp((await createClass()).treasurer);
  await press('More', 'tab');
  await press('Sign out');
  await press('Sign out');

  await signIn(adapters, await createUser('Karol Wiśniewski'));

  await expectText('Welcome to Skarbik');
  expect(screen.queryByText('Class 3B')).toBeNull();
});
