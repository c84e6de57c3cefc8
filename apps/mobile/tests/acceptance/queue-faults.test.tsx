/** The real queue and client, without screens, against the real server behind a faulty network. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { getToday } from '@/lib/dates';
import { createServices } from '@/services/create-services';

import { createTestAdapters } from './support/adapters';
import { createPhoto } from './support/media';
import { buildExpense, buildRecord, listAll, waitUntilSent } from './support/offline';
import { FAULTS, startProxy } from './support/proxy';
import { callApi, createClass, getBalance, getDay } from './support/server';

const SEED = 20_270_110;
const FAULT_RATE = 0.25;
const RESTART_RATE = 0.08;

/** The Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

let stopApp = () => {};
afterEach(() => stopApp());

/** Start the app's services, in place of the ones that were running. */
async function startServices(adapters, { token, user }) {
  stopApp();
  const services = createServices(adapters, { getRetryDelay: () => 5, requestTimeoutMs: 700 });
  stopApp = services.start();
  await services.restoreState();
  services.session.setState({ session: { token, user } });
  return services;
}

async function arrangePhone() {
  const school = await createClass();
  const proxy = await startProxy();
  const adapters = { ...createTestAdapters(), apiUrl: proxy.url };
  return { school, proxy, adapters, services: await startServices(adapters, school.treasurer) };
}

function writeFile({ media }, file) {
  return media.writeFile(file.bytes, file);
}

/** Return eight records, of which the payments, the comment and the answer need an earlier one. */
function buildRound(school, title, file) {
  const installment = { id: randomUUID(), amount: 30_00, dueDate: getDay(20) };
  const buildPayments = (child, amount) => ({
    date: getToday(),
    payments: [{ id: randomUUID(), childId: child.id, installmentIds: [installment.id], amount }],
  });
  const terms = { title, amountPerChild: 30_00, deadline: getDay(20), installments: [installment] };
  const times = { start: `${getDay(5)}T17:00:00Z`, end: `${getDay(5)}T18:00:00Z` };
  const event = buildRecord(school, 'event', { title, type: 'meeting', ...times });
  const announcement = buildRecord(school, 'announcement', { title, body: title });
  const [jan, ola] = school.children;
  return [
    buildRecord(school, 'due', terms),
    announcement,
    buildRecord(school, 'payment', { ...buildPayments(jan, 30_00), method: 'cash' }),
    event,
    buildExpense(school, title, [file]),
    buildRecord(school, 'comment', { body: title }, { ids: { announcementId: announcement.id } }),
    buildRecord(school, 'handover', {
      ...buildPayments(ola, 7_00),
      date: getDay(1),
      giverName: 'Ewa',
    }),
    buildRecord(school, 'attendance', { answer: 'yes' }, { ids: { eventId: event.id } }),
  ];
}

async function countServerRecords(school) {
  const announcements = await listAll(school, 'announcements');
  const expenses = await listAll(school, 'expenses');
  const range = `startDate=${getDay(0)}&endDate=${getDay(9)}`;
  return {
    dues: (await listAll(school, 'dues')).length,
    handovers: (await listAll(school, 'handovers')).length,
    events: (await callApi(school.treasurer, 'GET', `${school.path}/events?${range}`)).length,
    announcements: announcements.length,
    comments: announcements.reduce((sum, { commentCount }) => sum + commentCount, 0),
    expenses: expenses.length,
    attachments: expenses.flatMap(({ attachments }) => attachments).length,
  };
}

test('200 writes through faults and restarts reach the server once each, in order', async () => {
  const { school, proxy, adapters, ...phone } = await arrangePhone();
  let { services } = phone;
  const photo = createPhoto();
  const records = [];
  for (let round = 1; round <= 25; round += 1) {
    // Kept already, because each restart clears the file cache.
    const file = await adapters.media.keepFile(await writeFile(adapters, photo));
    records.push(...buildRound(school, `Round ${round}`, file));
  }
  const faultRandom = createRandom(SEED);
  const restartRandom = createRandom(SEED + 1);
  const injectedFaults = new Set();
  proxy.chooseFault = ({ url }) => {
    if (faultRandom() > FAULT_RATE) return undefined;
    const fault = FAULTS[Math.floor(faultRandom() * FAULTS.length)];
    // An upload's timeout belongs to the phone's system, which the test adapter does not imitate.
    if (fault === 'stall' && url === '/files') return 'dropResponse';
    injectedFaults.add(fault);
    return fault;
  };

  const isSignedOut = () => !services.session.getState().session;
  for (const record of records) {
    if (isSignedOut() || restartRandom() < RESTART_RATE) {
      services = await startServices(adapters, school.treasurer);
    }
    await services.queue.submit(record);
    await sleep(20);
  }
  while (isSignedOut() || services.queue.store.getState().records.length > 0) {
    expect(services.queue.store.getState().records.filter((item) => item.failureMessage)).toEqual(
      [],
    );
    if (isSignedOut() || restartRandom() < RESTART_RATE) {
      services = await startServices(adapters, school.treasurer);
    }
    await sleep(100);
  }

  expect([...injectedFaults].sort()).toEqual([...FAULTS].sort());
  expect([...proxy.acceptedKeys]).toEqual(records.map(({ id }) => id));
  expect(await countServerRecords(school)).toEqual({
    dues: 25,
    handovers: 25,
    events: 25,
    announcements: 25,
    comments: 25,
    expenses: 25,
    attachments: 25,
  });
  expect(await getBalance(school)).toBe(1000_00);
  const actions = (await listAll(school, 'history')).map(({ action }) => action).reverse();
  const roundActions = [
    'due_created',
    'payment_recorded',
    'expense_recorded',
    'handover_scheduled',
  ];
  expect(actions).toEqual(['class_created', ...Array(25).fill(roundActions).flat()]);
  expect([...adapters.media.contents.keys()].filter((uri) => uri.includes('documents'))).toEqual(
    [],
  );
});

test('a failed photo upload and its retry give one expense with one photo', async () => {
  const { school, proxy, adapters, services } = await arrangePhone();
  const faults = ['dropRequest', 'dropResponse'];
  proxy.chooseFault = () => faults.shift();

  await services.queue.submit(
    buildExpense(school, 'Paint', [await writeFile(adapters, createPhoto())]),
  );
  await waitUntilSent(services);

  expect(await listAll(school, 'expenses')).toMatchObject([
    { attachments: [{ name: 'receipt.jpg' }] },
  ]);
});

test('a file that the server no longer knows is uploaded again', async () => {
  const { school, adapters, services } = await arrangePhone();
  // An upload that seems to succeed and stores nothing equals one that has since been deleted.
  adapters.media.postFile.mockResolvedValueOnce({ status: 201, body: '{}' });

  await services.queue.submit(
    buildExpense(school, 'Paint', [await writeFile(adapters, createPhoto())]),
  );
  await waitUntilSent(services);

  expect(await listAll(school, 'expenses')).toMatchObject([
    { attachments: [{ name: 'receipt.jpg' }] },
  ]);
});
