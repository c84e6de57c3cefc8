import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, expectText, openApp, press, setOnline } from './support/app';
import { arrangeFamily, expectResponse, getLatestNotification, setSwitch } from './support/more';
import { addMember, callApi, createClass, createInvitationCode } from './support/server';

const OTHER_ACCOUNT = '27 1140 2004 0000 3002 0135 5387';

async function openMemberSheet() {
  const { school, parent } = await arrangeFamily();
  await openApp(school.treasurer, { location: '/members' });
  await press('Piotr Dąbrowski');
  return { school, parent };
}

describe('members', () => {
  test('a treasurer promotes a parent', async () => {
    const { parent } = await openMemberSheet();

    await press('Make treasurer');
    await press('Change role');

    await expectText('Treasurers 2');
    await expectResponse(parent, '/classes', [{ role: 'treasurer' }]);
  });

  test('a treasurer links a second child to a parent', async () => {
    await openMemberSheet();

    await press('Link a child');
    await press(/^Child/);
    await press('Ola Lis');
    await press('Save');

    await expectText('Jan Dąbrowski, Ola Lis');
  });

  test('a treasurer removes a member', async () => {
    const { parent } = await openMemberSheet();

    await press('Remove from class');
    await press('Remove from class');

    await expectText('Parents 0');
    expect(await callApi(parent, 'GET', '/classes')).toEqual([]);
  });

  test('the only treasurer is not offered another role', async () => {
    await openApp((await createClass()).treasurer, { location: '/members' });

    await press(/^Anna Nowak/);

    await expectText('You can change your role once the class has another treasurer.');
    expect(screen.queryByText(/^Make /)).toBeNull();
  });

  test('a treasurer mails an invitation', async () => {
    const school = await createClass();
    await createInvitationCode(school);
    await openApp(school.treasurer, { location: '/invitations' });

    await press('More actions');
    await press('Send by email');
    await enterText('Email address', ' ewa@example.com ');
    await press('Send invitation');

    await expectText('Invitation sent');
  });
});

describe('the class', () => {
  test('a setting is saved when its switch moves', async () => {
    const { school, parent } = await arrangeFamily();
    await openApp(school.treasurer, { location: '/more' });
    await press('Class settings');

    await setSwitch('Parents see expenses', true);

    await expectResponse(parent, '/classes', [{ permissions: { canSeeExpenses: true } }]);
  });

  test('a switch moved while another is saving is saved too', async () => {
    const school = await createClass();
    await openApp(school.treasurer, { location: '/class-settings' });
    const switches = await screen.findAllByLabelText(/^(Parents see|Teachers can post)/);

    act(() => switches.forEach((control) => fireEvent(control, 'valueChange', true)));

    await expectResponse(school.treasurer, '/classes', [
      { settings: { parentsSeeExpenses: true, parentsSeeAllPayments: true, teacherCanPost: true } },
    ]);
  });

  test('a treasurer links their own child from More', async () => {
    const school = await createClass();
    await openApp(school.treasurer, { location: '/more' });

    await press('Add your child');
    await press('Child: Choose');
    await press('Zofia Kowalska');
    await press('Save');

    await expectResponse(school.treasurer, '/classes', [
      { ownChildren: [{ name: 'Zofia Kowalska' }] },
    ]);
  });

  test("hiding expenses returns a parent's open Expenses tab to the Dashboard", async () => {
    const { school, parent } = await arrangeFamily();
    const saveSetting = (version, parentsSeeExpenses) =>
      callApi(school.treasurer, 'PATCH', school.path, { version, parentsSeeExpenses });
    await saveSetting(1, true);
    const { services } = await openApp(parent);
    await press('Expenses', 'tab');

    await saveSetting(2, false);
    await act(() => services.queryClient.invalidateQueries({ queryKey: ['classes'] }));

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('a new account number notifies a parent, who can read it', async () => {
    const { school, parent } = await arrangeFamily();
    await openApp(school.treasurer, { location: '/class-details' });

    await enterText('Bank account', OTHER_ACCOUNT);
    await press('Save and notify everyone');
    await expectResponse(parent, '/notifications/unread-count', { unreadCount: 1 });
    screen.unmount();

    const { adapters } = await openApp(parent);
    adapters.push.tap(await getLatestNotification(parent));
    await expectText(OTHER_ACCOUNT);
  });

  test("editing the details keeps another treasurer's change", async () => {
    const school = await createClass();
    const { services } = await openApp(school.treasurer, { location: '/more' });
    await press('Class details');
    await enterText('Starting budget', '620,50');
    await callApi(school.treasurer, 'PATCH', school.path, { version: 1, label: '4B' });
    await act(() => services.queryClient.invalidateQueries());
    await screen.findByText('Class 4B', { includeHiddenElements: true });

    await press('Save');

    await expectResponse(school.treasurer, '/classes', [{ label: '4B', startingBudget: 620_50 }]);
  });

  test("a parent's class details give their age while offline", async () => {
    await openApp((await arrangeFamily()).parent, { location: '/class-details' });
    await expectText('Your role: Parent');

    await setOnline(false);

    await expectText(/^No connection. Data from today/);
  });

  test('a parent leaves the class', async () => {
    await openApp((await arrangeFamily()).parent, { location: '/more' });

    await press('Leave class');
    await press('Leave class');

    await expectText('Welcome to Skarbik');
  });

  test('the only treasurer names a successor, then leaves', async () => {
    const { school, parent } = await arrangeFamily();
    await openApp(school.treasurer, { location: '/more' });

    await press('Leave class');
    await press('Name a successor');
    await press('Piotr Dąbrowski');
    await press('Change role');
    await expectText('Leave class 3B?');
    await press('Leave class');

    await expectText('Welcome to Skarbik');
    await expectResponse(parent, '/classes', [{ role: 'treasurer' }]);
  });

  test('the only member is told why they cannot leave, and invites a treasurer', async () => {
    const school = await createClass();
    await openApp(school.treasurer, { location: '/more' });

    await press('Leave class');
    await expectText(/^Class 3B has no other treasurer/);
    await press('Invite a new treasurer');
    await press('Create code');

    await expectResponse(school.treasurer, `${school.path}/invitations`, [{ role: 'treasurer' }]);
  });

  test('typing an account number does not render the other fields again', async () => {
    await openApp((await createClass()).treasurer, { location: '/class-details' });
    await enterText('Bank account', '27');
    const schoolProps = screen.getByLabelText('School').props;

    await enterText('Bank account', '271');

    expect(screen.getByLabelText('School').props).toBe(schoolProps);
  });

  test('a class is not deleted unless its label is typed', async () => {
    await openApp((await createClass()).treasurer, { location: '/more' });
    await press('Delete class');

    await enterText('Type 3B to confirm', '3A');
    await press('Delete class for good');

    await expectText('That is not the name of this class.');
  });

  test('a treasurer deletes the class', async () => {
    await openApp((await createClass()).treasurer, { location: '/more' });
    await press('Delete class');

    await enterText('Type 3B to confirm', '3b');
    await press('Delete class for good');

    await expectText('Welcome to Skarbik');
  });

  test("a teacher's More has no money and no administration", async () => {
    await openApp(await addMember(await createClass(), { role: 'teacher' }), { location: '/more' });

    await expectText('Class details');

    expect(screen.queryByText(/^(Money|Members|Class settings|Delete class)$/)).toBeNull();
  });
});
