import { screen, waitFor } from '@testing-library/react-native';

import { enterText, expectText, openApp, pickDate, press } from './support/app';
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

test('children of two families are refused, with the reason', async () => {
  const school = await createClass();
  await createDue(school);
  for (const child of school.children) await addMember(school, { children: [child] });
  await openApp(school.treasurer, { location: `/handover/new?childId=${school.children[0].id}` });

  await press('Add a sibling');
  await press('Child: Choose');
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
