import { screen, waitFor } from '@testing-library/react-native';

import { enterText, expectText, openApp, press } from './support/app';
import { confirmChild, createTrip, getEvent, getInstant, signUpChild } from './support/events';
import { setSwitch } from './support/more';
import { addMember, callApi, createClass, getDay, recordPayment } from './support/server';

async function listRegistrationStates(school, trip) {
  return (await getEvent(school, trip)).trip.registrations.map(({ state }) => state);
}

test('AC09 a confirmed sign-up makes the child a participant with open installments', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const trip = await createTrip(school);

  await openApp(parent);
  await press('Zoo');
  await press('Sign up a child');
  await press('Send sign-up');
  await expectText('Your sign-ups');
  screen.unmount();

  await openApp(school.treasurer);
  await press('Zoo');
  await press('Confirm 1 sign-up');
  await expectText('Seat confirmed');
  await press('100.00 PLN per child');

  await expectText('Open');
  await expectText('Jan Dąbrowski');
  const due = await callApi(school.treasurer, 'GET', `${school.path}/dues/${trip.due.id}`);
  expect(due.participants).toMatchObject([
    { childId: school.children[0].id, installments: [{ status: 'open' }, { status: 'open' }] },
  ]);
});

test('a trip creates its opt-in due in the same form', async () => {
  const school = await createClass();
  await openApp(school.treasurer, { location: '/event/new' });

  await enterText('Title', 'Toruń');
  await enterText('Seats', '20');
  await press('New', 'radio');
  await enterText('Amount per child', '47,50');
  await press('Add event');

  await expectText(/0 of 20 seats/);
  expect((await callApi(school.treasurer, 'GET', `${school.path}/dues`)).results).toMatchObject([
    { title: 'Toruń', amountPerChild: 47_50, mode: 'optIn' },
  ]);
});

test("a trip's new due is split into equal installments", async () => {
  const school = await createClass();
  await openApp(school.treasurer, { location: '/event/new' });

  await enterText('Title', 'Toruń');
  await press('New', 'radio');
  await enterText('Amount per child', '100');
  await press(/^Installments/);
  await press('3 installments');
  await press('Add event');

  await press('Calendar', 'tab');
  const [{ id }] = (await callApi(school.treasurer, 'GET', `${school.path}/dues`)).results;
  const { installments } = await callApi(school.treasurer, 'GET', `${school.path}/dues/${id}`);
  expect(installments).toMatchObject([
    { amount: 33_34, dueDate: getDay(3) },
    { amount: 33_33, dueDate: getDay(5) },
    { amount: 33_33, dueDate: getDay(7) },
  ]);
});

test.each([
  [1, 'Going: Maja'],
  [2, 'Going: Maja, Ola'],
])('with %i of two twins confirmed, the trip says "%s"', async (confirmedCount, expectedLabel) => {
  const school = await createClass({ names: ['Maja Lis', 'Ola Lis'] });
  const parent = await addMember(school, { children: school.children });
  const trip = await createTrip(school);
  for (const child of school.children.slice(0, confirmedCount))
    await confirmChild(school, trip, child);

  await openApp(parent);

  await expectText(expectedLabel);
});

test('a sign-up for a full trip shows its waiting position', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const trip = await createTrip(school, { capacity: 1 });
  await confirmChild(school, trip, school.children[1]);
  await openApp(parent, trip);

  await press('Sign up a child');
  await press('Send sign-up');

  await expectText('Waiting list: 1');
});

test('a trip past its sign-up deadline offers no sign-up', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const trip = await createTrip(school, { signupDeadline: getInstant(-1, '20:00') });

  await openApp(parent, trip);

  await expectText('Sign-ups have closed');
  expect(screen.queryByRole('button', { name: 'Sign up a child' })).toBeNull();
});

test('a parent withdraws a child', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const trip = await createTrip(school);
  await confirmChild(school, trip, school.children[0]);
  await openApp(parent, trip);

  await press('Withdraw: Jan Dąbrowski');
  await press('Withdraw');

  await expectText('Withdrawn');
});

test('confirming all requests leaves out those beyond the capacity', async () => {
  const school = await createClass();
  const trip = await createTrip(school, { capacity: 2 });
  for (const child of school.children) await signUpChild(school, trip, child);
  await openApp(school.treasurer, trip);

  await press('Confirm 2 sign-ups');

  await expectText('2 of 2 seats taken');
  expect(await listRegistrationStates(school, trip)).toEqual([
    'confirmed',
    'confirmed',
    'requested',
  ]);
});

test('the treasurer declines a request', async () => {
  const school = await createClass();
  const trip = await createTrip(school);
  await signUpChild(school, trip, school.children[1]);
  await openApp(school.treasurer, trip);

  await press('Ola Lis');
  await press('Decline');
  await expectText('Decline the sign-up of Ola Lis?');
  await press('Decline');

  await expectText('Declined');
});

test('the treasurer is warned of a withdrawn child who has paid', async () => {
  const school = await createClass();
  const trip = await createTrip(school);
  const registrationId = await confirmChild(school, trip, school.children[1]);
  await recordPayment(school, school.children[1], trip.due);
  await callApi(school.treasurer, 'POST', `${trip.path}/registrations/${registrationId}/withdraw`);

  await openApp(school.treasurer);

  await expectText('Still in the due: Zoo');
  await press('Zoo');
  await expectText(/^Ola Lis is not going but is still in the due/);
});

async function openCancellation() {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const trip = await createTrip(school);
  for (const child of school.children.slice(0, 2)) {
    await confirmChild(school, trip, child);
    await recordPayment(school, child, trip.due);
  }
  await openApp(school.treasurer, trip);
  await press('More actions');
  await press('Cancel event');
  await expectText('Refunds to families');
  return { parent };
}

test('an edited refund of a cancelled trip reaches the family’s Dashboard', async () => {
  const { parent } = await openCancellation();

  await press('Jan Dąbrowski');
  await enterText('Refund', '70');
  await press('Done');
  await press('Cancel event');
  await expectText('This event has been cancelled.');
  screen.unmount();

  await openApp(parent);
  await waitFor(() => expect(screen.getByRole('button', { name: '70.00 PLN' })).toBeOnTheScreen());
});

test('a refund above the payment is refused', async () => {
  await openCancellation();

  await press('Jan Dąbrowski');
  await enterText('Refund', '100.01');
  await press('Done');

  await expectText('A refund cannot be more than what was paid.');
});

test('one refund amount is applied to every family', async () => {
  await openCancellation();

  await press('Jan Dąbrowski');
  await enterText('Refund', '70');
  await setSwitch('Same amount for everyone', true);
  await press('Done');

  await expectText('140.00 PLN');
});
