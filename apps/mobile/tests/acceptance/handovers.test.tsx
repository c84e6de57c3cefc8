import { screen, waitFor } from '@testing-library/react-native';

import { enterText, expectText, openApp, pickDate, press, stopFetching } from './support/app';
import {
  addMember,
  callApi,
  createClass,
  createDue,
  getBalance,
  getDay,
  setServerClock,
} from './support/server';

const SystemDate = Date;
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(async () => {
  globalThis.Date = SystemDate;
  await setServerClock(null);
});

/** Move the server's clock and the app's date. Jest's fake timers would outrun the real server. */
async function advanceClocksByOneDay() {
  const getNow = () => SystemDate.now() + DAY_MS;
  await setServerClock(new Date(getNow()).toISOString());
  // Date.now stays real: restoring it would leave the cache's throttle waiting for a day.
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getNow()], newTarget),
  });
}

function createHandover(school, child, { dayOffset = 0 } = {}) {
  return callApi(school.treasurer, 'POST', `${school.path}/handovers`, {
    giverName: 'Halina Lis',
    date: getDay(dayOffset),
    payments: [{ childId: child.id, installmentIds: [], amount: 60_00 }],
  });
}

test('AC06 a handover dated tomorrow counts once confirmed, and its receipt shares', async () => {
  const school = await createClass();
  await createDue(school);
  await openApp(school.treasurer, { location: '/handovers' });

  await press('Receive cash');
  await press(/^Child:/);
  await press('Ola Lis');
  await enterText('Giver’s full name', 'Halina Lis');
  await pickDate('Handover date', getDay(1));
  await press('Schedule · 60.00 PLN');
  await expectText(/^You can confirm it from/);
  await expectText('Scheduled');
  expect(await getBalance(school)).toBe(500_00);
  screen.unmount();

  await advanceClocksByOneDay();
  const { media } = (await openApp(school.treasurer, { location: '/handovers' })).adapters;
  await press(/Ola Lis/);
  await press('Confirm receipt of cash');
  await press('Show receipt');
  await screen.findByLabelText('PDF document');
  await press('Share');

  expect(await getBalance(school)).toBe(560_00);
  const [[sharedFile]] = media.shareFile.mock.calls;
  expect(sharedFile.name).toMatch(/K.\d{4}.0001\.pdf$/);
  expect(media.readFile(sharedFile).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('one handover covers siblings, with their guardian as the giver', async () => {
  const school = await createClass();
  await createDue(school);
  await addMember(school, { children: school.children.slice(0, 2) });
  await openApp(school.treasurer, { location: `/handover/new?childId=${school.children[0].id}` });

  await press('Add a sibling');
  await press('Receive · 120.00 PLN');

  await expectText('Confirmed');
  const { results } = await callApi(school.treasurer, 'GET', `${school.path}/handovers`);
  expect(results).toMatchObject([
    {
      giverName: 'Piotr Dąbrowski',
      receiverName: 'Anna Nowak',
      payments: [
        { childName: 'Jan Dąbrowski', amount: 60_00 },
        { childName: 'Ola Lis', amount: 60_00 },
      ],
    },
  ]);
});

test('a handover covers only the installments that stay checked', async () => {
  const school = await createClass();
  await createDue(school);
  await createDue(school, { title: 'Theatre', amounts: [35_00] });
  await openApp(school.treasurer, { location: `/handover/new?childId=${school.children[0].id}` });

  await press(/^For what:/);
  await press(/Trip/, 'checkbox');
  await press('Done · 35.00 PLN');

  await expectText('Receive · 35.00 PLN');
});

test('removing the first child of a handover keeps the sibling', async () => {
  const school = await createClass();
  await createDue(school);
  await addMember(school, { children: school.children.slice(0, 2) });
  await openApp(school.treasurer, { location: `/handover/new?childId=${school.children[0].id}` });
  await press('Add a sibling');

  await press('Delete: Child 1');

  expect(await screen.findByRole('button', { name: 'Child: Ola Lis' })).toBeOnTheScreen();
  await expectText('Receive · 60.00 PLN');
});

test('typing one child’s amount does not re-render the sibling’s fields', async () => {
  const school = await createClass();
  await createDue(school);
  await addMember(school, { children: school.children.slice(0, 2) });
  const location = `/handover/new?childId=${school.children[0].id}`;
  const { services } = await openApp(school.treasurer, { location });
  await press('Add a sibling');
  await enterText('Amount for child 1', '5');
  await stopFetching(services);
  const { props } = screen.getByLabelText('Amount for child 2');

  await enterText('Amount for child 1', '50');

  await expectText('Receive · 110.00 PLN');
  expect(screen.getByLabelText('Amount for child 2').props).toBe(props);
});

test('children of two families are refused, with the reason', async () => {
  const school = await createClass();
  await createDue(school);
  for (const child of school.children) await addMember(school, { children: [child] });
  await openApp(school.treasurer, { location: `/handover/new?childId=${school.children[0].id}` });

  await press('Add a sibling');
  await press('Child 2: Choose');
  await press('Ola Lis');
  await press('Receive · 120.00 PLN');

  await expectText(/^These children have no guardian in common/);
});

test('cancelling a scheduled handover leaves the balance unchanged', async () => {
  const school = await createClass();
  const { id } = await createHandover(school, school.children[0], { dayOffset: 3 });
  await openApp(school.treasurer, { location: `/handover/${id}` });

  await press('Cancel handover');
  await expectText('Cancel this handover?');
  await press('Cancel handover');

  await expectText('Cancelled');
  expect(await getBalance(school)).toBe(500_00);
});

test('a parent sees and shares only their own family’s receipt', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  await createHandover(school, school.children[0]);
  await createHandover(school, school.children[1]);
  const { media } = (await openApp(parent, { location: '/handovers' })).adapters;

  await expectText('Jan Dąbrowski');
  expect(screen.queryByText('Ola Lis')).toBeNull();
  await press(/Jan Dąbrowski/);
  await press('Share');

  await waitFor(() =>
    expect(media.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mime: 'application/pdf' }),
    ),
  );
});
